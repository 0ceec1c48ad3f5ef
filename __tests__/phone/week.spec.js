import { featureFor } from '../../tools/standIn/weatherService';
import { noaaWeather, RAIN, SNOW, THUNDER, weather } from '../support/weather';
import { at, expect, startAt, test } from './fixtures';

const BLIZZARD = { ...SNOW, snow: 0.6, temp: 14, windspeed: 30, windgust: 58 };
const nightsOf = (...lows) => lows.map((temp, day) => [day + 1, 0, 8, { temp }]);

const WEEKS = {
  blizzard(standIn) {
    standIn.behaviour.edit = weather(
      ...nightsOf(33, 28, 13, 9, 16),
      [1, 20, 24, SNOW],
      [2, 0, 24, BLIZZARD],
      [3, 0, 24, { temp: 9, windspeed: 14, windgust: 43 }],
      [4, 0, 24, { temp: 12, windspeed: 10 }],
    );
    standIn.noaa.behaviour.edit = noaaWeather(
      [48, 120, { temperature_2m: 12 }],
      [48, 72, { wind_gusts_10m: 58 }],
    );
    const warning = { event: 'Winter Storm Warning', severity: 'Severe' };
    const times = { onset: new Date(at(44)).toISOString(), ends: new Date(at(70)).toISOString() };
    standIn.alerts.behaviour.edit = (reply, { query }) =>
      (reply.features = [
        featureFor(query.get('zone').split(','), at(6), { ...warning, ...times }),
      ]);
    return { start: 'Fontana Dam Shelter', shows: /Winter Storm Warning · your Tue night to Wed/ };
  },
  thundery(standIn) {
    standIn.behaviour.edit = weather(
      ...nightsOf(55, 52, 50, 56, 66),
      [0, 14, 16, { precipprob: 30 }],
      [1, 13, 19, { ...THUNDER, precip: 0.12 }],
      [2, 6, 15, { ...RAIN, precipprob: 95, precip: 0.13 }],
      [4, 11, 17, { temp: 88, dew: 78 }],
    );
    standIn.noaa.behaviour.edit = noaaWeather([38, 44, { thunderstorm_probability: 30 }]);
    return { start: 'Kinsman Notch', shows: /Franconia Ridge.*: thunder/ };
  },
  smokiesInMarch(standIn) {
    standIn.behaviour.edit = weather(
      [0, 0, 24, { temp: 22 }],
      [0, 8, 16, { ...SNOW, snow: 0.6, temp: 22 }],
      ...nightsOf(7, 11, 19, 35, 34),
    );
    standIn.noaa.behaviour.edit = noaaWeather(
      [0, 120, { temperature_2m: 20 }],
      [9, 17, { snowfall: 0.6 }],
      [12, 16, { wind_gusts_10m: 69 }],
    );
    standIn.snow.behaviour.edit = places =>
      places.forEach(({ daily }) => (daily.snowfall_sum = [0, 0, 7, 4.8]));
    return {
      start: 'Derrick Knob',
      day: -110,
      shows:
        /7 in of recent snow\n[^]*Kuwohi: gusts 69 mph[^]+12 in of recent snow\n[^]*Road to Gatlinburg/,
    };
  },
  whitesInAugust(standIn) {
    standIn.behaviour.edit = weather(...nightsOf(48, 46, 52, 50, 47), [1, 10, 18, { temp: 73 }]);
    standIn.noaa.behaviour.edit = noaaWeather([
      0,
      200,
      { temperature_2m: 44, wind_speed_10m: 28, wind_gusts_10m: 38 },
    ]);
    return {
      start: 'Ethan Pond',
      day: 24,
      shows: /Presidential Range: feels 3[34]°, gusts 38 mph/,
    };
  },
  fine(standIn) {
    standIn.behaviour.edit = weather(...nightsOf(48, 46, 52, 50, 47));
    standIn.noaa.behaviour.edit = noaaWeather();
    return { start: 'Fontana Dam Shelter', shows: /Saved to Jul \d+ · just now/ };
  },
  old: () => ({
    start: 'Fontana Dam Shelter',
    readAt: at(4 * 24 + 6),
    shows: /Stale · 4 d.*\nOffline/,
  }),
};

const HANDSETS = [
  { width: 390, height: 844, fontScale: 1 },
  { width: 320, height: 568, fontScale: 2, insets: { top: 20, bottom: 0 } },
];

const bottomOf = ({ y, height }) => y + height;

for (const handset of HANDSETS) {
  for (const scheme of ['light', 'dark']) {
    test.describe(`${handset.width} wide, ${scheme}`, () => {
      test.use({ handset: { ...handset, scheme } });

      for (const [name, brew] of Object.entries(WEEKS)) {
        test(`the ${name} week`, async ({ phone, standIn, look }) => {
          standIn.alerts.behaviour.edit = reply => (reply.features = []);
          const { start, day = 0, readAt, shows } = brew(standIn);
          await phone.launch(at(24 * day + 6));
          await startAt(phone, start);
          if (readAt) {
            phone.world.hasSignal = false;
            await phone.launch(readAt);
          }
          await look(`week-${name}`, shows);
          const lastInView =
            handset.fontScale === 1 ? { id: 'plan-day', at: 4 } : { id: 'camp-cell' };
          const tabBar = phone.rectOf({ id: 'bottom-navigation-bar' });
          expect(bottomOf(phone.rectOf(lastInView))).toBeLessThanOrEqual(tabBar.y);

          await phone.reveal({ id: 'plan-day', at: 2 }, { toTop: true });
          await look(`week-${name}-later`, /Walk\nCamp/);
          await phone.tap({ id: 'plan-day', at: name === 'thundery' ? 1 : 2 });
          await look(`day-${name}`, /Dark/);
          await phone.reveal({ id: 'plan-place' }, { toTop: true });
          await look(`day-${name}-stops`, / mi\n/);
        });
      }
    });
  }
}

test.describe('on a small phone', () => {
  test.use({ handset: HANDSETS[1] });

  test("a tall dialog is clear of the status bar, under the sample's band too", async ({
    phone,
    look,
  }) => {
    await phone.launch(at(6));
    await startAt(phone, 'Liberty Springs');
    await phone.tap({ id: 'plan-line' });
    await phone.tap('Where are you now?');
    await look('tall-dialog', /Still at|Not started/);
    expect(phone.rectOf({ id: 'dialog' }).y).toBeGreaterThanOrEqual(20);
  });
});
