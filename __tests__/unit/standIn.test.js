import { startStandIn } from '../../tools/standIn/server';

let standIn;
beforeEach(async () => (standIn = await startStandIn()));
afterEach(() => standIn.stop());

const get = (query, init) => fetch(`${standIn.url}/44.27,-71.3?${query}`, init);

test('it sends only the elements asked for, gzipped if that is accepted', async () => {
  const reply = await get('elements=datetime,temp');
  const { days } = await reply.json();
  expect(reply.headers.get('content-encoding')).toBe('gzip');
  expect(Object.keys(days[0])).toEqual(['datetime', 'temp', 'hours']);
  expect(Object.keys(days[0].hours[0])).toEqual(['datetime', 'temp']);

  const plain = await get('', { headers: { 'Accept-Encoding': 'identity' } });
  expect(plain.headers.get('content-encoding')).toBeNull();
  expect((await plain.json()).days[0]).toHaveProperty('humidity');
});

test('showers appear only in the larger icon set', async () => {
  standIn.behaviour.dayCount = 60;
  expect(await (await get('elements=icon&iconSet=icons2')).text()).toContain('showers');
  expect(await (await get('elements=icon')).text()).not.toMatch(/showers|thunder/);
});
