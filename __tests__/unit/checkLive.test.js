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
    /^Visual Crossing: of 30 places, 30 accepted with 15 days; 30 requests, \d+\.\d KB/m,
  );
  expect(output).toMatch(/^NOAA: of 30 places, 30 accepted with (9|10) days; \d requests/m);
  expect(output).toMatch(/^National Weather Service: (\d+) of \1 areas accepted/m);
  expect(code).toBe(0);
});

test('it prints a refusal without the key, and stops asking', async () => {
  standIn.behaviour.fault = after(1, 'badKey');
  const { code, output } = await checkLive({ VISUAL_CROSSING_KEY: 'made-up' });
  expect(output).toContain("401 No account found with API key '[key]'");
  expect(standIn.requests.length).toBeLessThanOrEqual(5);
  expect(code).toBe(1);
});
