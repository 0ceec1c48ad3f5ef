import { VARIABLES } from '../../src/store/sources/openMeteo/parser';
import { PLACES } from '../../src/store/trail/places';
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

describe('as Open-Meteo', () => {
  const ask = (count, rest = `hourly=${VARIABLES}&forecast_days=10`) => {
    const places = PLACES.slice(200, 200 + count);
    return fetch(
      `${standIn.noaa.url}?latitude=${places.map(({ lat }) => lat)}&longitude=${places.map(({ lon }) => lon)}&${rest}`,
    );
  };

  test('its replies are no smaller than real ones', async () => {
    for (const count of [1, 7]) await (await ask(count)).text();
    const [one, seven] = standIn.noaa.requests.map(({ bytes }) => bytes);
    expect(one).toBeGreaterThanOrEqual(3000);
    expect(seven).toBeGreaterThanOrEqual(3000 + 6 * 2200);
  });

  test('it refuses uneven lists, unknown variables, a sixth request and the 601st call', async () => {
    expect((await ask(2, 'elevation=nan')).status).toBe(400);
    expect((await ask(1, 'hourly=mood')).status).toBe(400);
    standIn.reset({ delayMs: 300 });
    const six = await Promise.all([1, 1, 1, 1, 1, 1].map(count => ask(count, '')));
    expect(six.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);
    standIn.reset({ dayCount: 1 });
    for (const count of [150, 150, 150, 96]) await ask(count, '');
    expect(await (await ask(1, '')).json()).toEqual({
      error: true,
      reason: expect.stringMatching(/^Minutely/),
    });
  });
});
