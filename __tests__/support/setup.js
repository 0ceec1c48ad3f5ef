// Jest lays nothing out, so a list would never get past its first rows. This phone is very tall;
// the browser tests scroll real lists.
jest.mock('react-native/Libraries/Lists/FlatList', () => {
  const { default: FlatList } = jest.requireActual('react-native/Libraries/Lists/FlatList');
  return { __esModule: true, default: props => <FlatList {...props} initialNumToRender={500} /> };
});

// React's development build takes a stack trace for each element, only to enrich its warnings.
// That is a fifth of a test's time. It stops once this count is high; the warnings still come.
Object.defineProperty(
  require('react').__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);

// A warning fails the test that caused it.
let complaints;

beforeEach(() => {
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(parts.join(' ')));
  }
});

afterEach(() => expect(complaints).toEqual([]));
