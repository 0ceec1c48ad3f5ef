import { execFile } from 'node:child_process';
import { startStandIn } from '../../tools/standIn/server';
import { after } from '../support/sites';

let standIn;
beforeEach(async () => (standIn = await startStandIn()));
afterEach(() => standIn.stop());

const checkLive = variables =>
  new Promise(done => {
    const env = { ...process.env, ...standIn.variables, ...variables };
    execFile(
      process.execPath,
      ['--import', 'tsx', 'tools/checkLive.ts'],
      { env },
      (error, output) => done({ code: error?.code ?? 0, output }),
    );
  });

test('it prints what each of the three services accepted, and the sizes', async () => {
  const { code, output } = await checkLive();
  expect(output).toMatch(
    /^Visual Crossing: of 31 places, 31 accepted with 15 days; 31 requests, \d+\.\d KB/m,
  );
  expect(output).toMatch(/^NOAA: of 31 places, 31 accepted with (9|10) days; \d requests/m);
  expect(output).toMatch(/^National Weather Service: (\d+) of \1 areas accepted/m);
  expect(output).toMatch(/^Rain at fords: 19 of 19 accepted; 1 requests/m);
  expect(output).toMatch(/^Snow that has fallen: 31 of 31 accepted; 1 requests/m);
  expect(code).toBe(0);
});

test('it counts the values of each field, so that one left out in silence shows', async () => {
  standIn.behaviour.fault = 'specFields';
  standIn.noaa.behaviour.edit = places =>
    places.forEach(({ hourly }) => hourly.ice_pellets_probability.fill(null, 10));
  const { output } = await checkLive();
  expect(output).toContain('tempmax: 465 of 465 not null');
  expect(output).toMatch(/ temp: (\d{5}) of \1 not null/);
  expect(output).toMatch(/severerisk: 0 of \d{5} not null/);
  expect(output).toContain('ice_pellets_probability: 310 of 7440 not null');
});

test('it prints a refusal without the key, and stops asking', async () => {
  standIn.behaviour.fault = after(1, 'badKey');
  const { code, output } = await checkLive({ VISUAL_CROSSING_KEY: 'made-up' });
  expect(output).toContain("401 No account found with API key '[key]'");
  expect(standIn.requests.length).toBeLessThanOrEqual(5);
  expect(code).toBe(1);
});
