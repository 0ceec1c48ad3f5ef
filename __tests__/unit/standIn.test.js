import { VARIABLES } from '../../src/store/sources/openMeteo/parser';
import { PLACES } from '../../src/store/trail/places';
import { openMeteo } from '../../tools/standIn/openMeteo';
import { startStandIn } from '../../tools/standIn/server';
import { timelineFor } from '../../tools/standIn/timeline';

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

test('a year of its weather is as awkward as the recordings', () => {
  const query = new URLSearchParams({ iconSet: 'icons2' });
  const nows = Array.from({ length: 24 }, (_, at) => Date.UTC(2027, 0, 1 + 15 * at, 6));
  const replies = nows.map(now => timelineFor({ ...PLACES[60], query }, now));
  const hours = replies.flatMap(({ days }) => days.flatMap(day => day.hours));
  const later = replies.flatMap(({ days }) => days.slice(3).flatMap(day => day.hours));
  const lumps = later
    .filter(({ precip }) => precip > 0)
    .map(({ datetime }) => parseInt(datetime, 10));
  expect(new Set(lumps)).toEqual(new Set([1, 7, 13, 19]));
  expect(hours.some(({ precipprob, icon }) => precipprob >= 45 && /cloud/.test(icon))).toBe(true);
  expect(hours.some(({ severerisk }) => severerisk >= 30)).toBe(true);
  expect(JSON.stringify(hours)).not.toMatch(/thunder/i);

  const request = {
    places: [PLACES[300]],
    query: new URLSearchParams({ hourly: VARIABLES.join() }),
  };
  const [{ hourly }] = openMeteo.reply(request, nows[0], 10);
  expect(hourly.snowfall.some((snow, at) => snow > 0 && hourly.precipitation[at] === 0)).toBe(true);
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
    for (const count of [150, 150, 150, 51]) await ask(count, '');
    expect(await (await ask(1, '')).json()).toEqual({
      error: true,
      reason: expect.stringMatching(/^Minutely/),
    });
  });
});
