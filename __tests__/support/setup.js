// A warning fails the test that caused it.
let complaints;

beforeEach(() => {
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(parts.join(' ')));
  }
});

afterEach(() => expect(complaints).toEqual([]));
