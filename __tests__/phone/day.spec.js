import { noaaWeather, THUNDER, weather } from '../support/weather';
import { at, expect, startAt, test } from './fixtures';

const NIGHT = [1, 0, 8, { temp: 52 }];
const NOON_STORM = [0, 12, 18, { ...THUNDER, precipprob: 60, precip: 0.15 }];
const ON_SUMMITS = {
  thunderstorm_probability: 14,
  precipitation_probability: 60,
  precipitation: 0.15,
};

function brewStorm(standIn) {
  standIn.behaviour.edit = weather(NOON_STORM, NIGHT);
  standIn.noaa.behaviour.edit = noaaWeather([13, 19, ON_SUMMITS], [24, 48, { wind_gusts_10m: 41 }]);
}

function brewCalm(standIn) {
  standIn.behaviour.edit = weather(NIGHT);
  standIn.noaa.behaviour.edit = noaaWeather();
  standIn.rain.behaviour.edit = noaaWeather([40, 48, { precipitation: 0.3 }]);
}

const DAYS = {
  calm: { start: 'Jeffers Brook', brew: brewCalm, shows: /Take a zero/, mostWords: 110 },
  stormy: { start: 'Jeffers Brook', brew: brewStorm, shows: /Leave at 6:30 AM/, mostWords: 150 },
  'on-the-way': {
    start: 'Jeffers Brook',
    brew: brewStorm,
    hour: 10.5,
    shows: /Crossing takes/,
    mostWords: 150,
  },
  fords: { start: 'Leeman Brook', brew: brewCalm, shows: /5 fords may be high/, mostWords: 170 },
};

const wordsIn = text => text.split(/\s+/).filter(word => /[\dA-Za-z]/.test(word)).length;

for (const fontScale of [1, 2]) {
  for (const scheme of ['light', 'dark']) {
    test.describe(`text at ${fontScale * 100}%, ${scheme}`, () => {
      test.use({ handset: { fontScale, scheme } });

      for (const [name, { start, brew, hour, shows, mostWords }] of Object.entries(DAYS)) {
        test(`the ${name} day`, async ({ phone, standIn, look }) => {
          standIn.alerts.behaviour.edit = reply => (reply.features = []);
          brew(standIn);
          await phone.launch(at(5));
          await startAt(phone, start);
          phone.world.hasSignal = false;
          if (hour) await phone.returnAt(at(hour));
          await phone.tap({ id: 'plan-day' });
          await look(`today-${name}`, shows);
          expect(wordsIn(phone.text({ id: 'day' }))).toBeLessThan(mostWords);
          if (name === 'stormy' && fontScale === 1) {
            const { y, height } = phone.rectOf({ id: 'ridge-option', at: -1 });
            expect(y + height).toBeLessThanOrEqual(phone.rectOf(/^Next: /).y);
          }
          await phone.reveal(
            { id: name === 'fords' ? 'plan-ford' : 'plan-ridge' },
            { toTop: true },
          );
          await look(`today-${name}-list`, / mi\n/);
        });
      }
    });
  }
}
