import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import {
  goToTab,
  labelsOf,
  leaveAndReturn,
  press,
  restart,
  statusText,
  textOf,
  world,
} from '../support/app';
import { begin, everywhere, offlineAt, openDay, pillsOn, withNoaa } from '../support/plan';
import { noaaWeather, SNOW } from '../support/weather';
import { HOUR } from '../support/world';

const FONTANA = 'Fontana Dam Shelter';
const PILL = '12 in of recent snow';

/** From three days ago to today. */
const fellOn = (...inches) =>
  (world.standIn.snow.behaviour.edit = places =>
    places.forEach(({ daily }) => (daily.snowfall_sum = inches)));

async function beginAfter(...inches) {
  everywhere();
  world.standIn.noaa.behaviour.edit = noaaWeather();
  fellOn(...inches);
  await begin(FONTANA, { build: withNoaa() });
}

test('the morning after a foot of snow, it is everywhere with no signal, until Clear', async () => {
  await beginAfter(0, 0, 12, 0);
  const [request, ...others] = world.standIn.snow.requests;
  expect([Object.fromEntries(request.query), others]).toEqual([
    expect.objectContaining({ daily: 'snowfall_sum', past_days: '3', forecast_days: '1' }),
    [],
  ]);
  await offlineAt(7);
  await restart(withNoaa());
  expect([0, 2, 3].map(pillsOn)).toEqual([[PILL], [PILL], []]);

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share');
  expect(share.mock.calls.at(-1)[0].message).toContain('Mo-We 12in recent snow');
  await press(/^Change plan/);
  await press(/^First day:/);
  await world.until(() => expect(labelsOf('first-day')[1]).toContain('12 inches of recent snow'));
  await press('Cancel');
  await press('Done');
  await openDay(0);
  expect(textOf(screen.getByTestId('day'))).toMatch(
    /12 in of recent snow.+an estimate.+do not allow for it/,
  );
  await press(/^Birch Spring Campsite, /);
  expect(textOf(screen.getByTestId('recent-snow'))).toMatch(/^12 in of recent snow.+estimate/);

  await goToTab('Settings');
  await press('Clear offline data');
  await press('Clear');
  await goToTab('Ahead');
  expect(pillsOn(0)).toEqual([]);
  expect(textOf(screen.root)).not.toMatch(/no (recent )?snow/i);
});

test('a later reply with a null day does not make it vanish', async () => {
  await beginAfter(0, 0, 12, 0);
  fellOn(0, 0, null, 0);
  await leaveAndReturn(4 * HOUR);
  await world.quiet();
  expect(world.standIn.snow.requests).toHaveLength(2);
  expect(pillsOn(0)).toEqual([PILL]);
});

test.each([
  ['with no Open-Meteo', () => undefined],
  ['when its request fails', withNoaa],
])(
  "%s, the forecasts' own snow counts, and outlasts an update and a restart",
  async (_, buildOf) => {
    everywhere([0, 10, 22, { ...SNOW, snow: 1 }]);
    world.standIn.noaa.behaviour.edit = noaaWeather();
    world.standIn.snow.behaviour.fault = 'badLocation';
    const build = buildOf();
    await begin(FONTANA, { build });
    expect(pillsOn(1)).toEqual([PILL]);
    everywhere();
    await leaveAndReturn(24 * HOUR);
    await world.quiet();
    await restart(build);
    expect(statusText()).toContain('just now');
    expect(pillsOn(0)).toEqual([PILL]);
  },
);

test('the estimate of a day that is over takes the place of what was forecast for it', async () => {
  await beginAfter(0, 0, 0, 0);
  everywhere([0, 12, 22, { ...SNOW, snow: 1.2 }]);
  await leaveAndReturn(4 * HOUR);
  await world.quiet();
  everywhere();
  await leaveAndReturn(20 * HOUR);
  await world.quiet();
  expect(pillsOn(0)).toEqual([]);
});

test('from June to September it is not asked for', async () => {
  await begin(FONTANA, { hour: 30 * 24, build: withNoaa() });
  expect(world.standIn.snow.requests).toEqual([]);
});
