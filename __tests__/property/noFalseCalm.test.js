import { fireEvent, screen, within } from '@testing-library/react-native';
import fc from 'fast-check';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { launch, open, rows, setSetting, textOf, world } from '../support/app';
import { site } from '../support/sites';
import { noaaWeather, weather } from '../support/weather';
import { HOUR, START } from '../support/world';

const numRuns = Number(process.env.SEQUENCES ?? 60);
const MIDNIGHT = START - 10 * HOUR;
const DAYS = 3;
const PLACE = site('Springer Mountain Shelter');
const FAIR = {
  temp: 60,
  chance: 0,
  water: 0,
  snow: 0,
  wind: 2,
  gust: 9,
  ice: false,
  thunder: false,
};

const spell = fc.record({
  from: fc.nat(DAYS * 24 - 1),
  length: fc.integer({ min: 1, max: 14 }),
  air: fc.record(
    {
      temp: fc.constantFrom(5, 25, 32, 33, 36, 45, 46, 70, 90),
      chance: fc.constantFrom(0, 19, 20, 29, 30, 45, 50, 100),
      water: fc.constantFrom(0, 0.01, 0.04, 0.15),
      snow: fc.constantFrom(0, 0, 0.004, 0.2, 0.5),
      wind: fc.constantFrom(2, 25),
      gust: fc.constantFrom(9, 39, 40),
      ice: fc.boolean(),
      thunder: fc.boolean(),
    },
    { requiredKeys: ['chance', 'temp'] },
  ),
});

const hoursOf = spells =>
  range(DAYS * 24).map(at =>
    Object.assign(
      { ...FAIR },
      ...spells
        .filter(({ from, length }) => at >= from && at < from + length)
        .map(({ air }) => air),
    ),
  );

// The oracle: docs/weather.md's tables, written out apart from the app.
const isFreezing = ({ temp, water, snow, ice }) =>
  temp <= 30 || (temp <= 32 && (ice || snow > 0 || water === 0));

function factsOf({ temp, chance, water, snow, wind, gust, ...says }, source, hoursAhead) {
  const wet = chance >= 30;
  const ice = says.ice && chance >= 20;
  const chill =
    temp <= 50 && wind > 3 ? 35.74 + 0.6215 * temp + (0.4275 * temp - 35.75) * wind ** 0.16 : temp;
  const freezing = isFreezing({ temp, water, snow, ice: says.ice });
  const rain = wet && !freezing && !(snow > 0 && snow / 10 >= 0.75 * water);
  return {
    Thunder: says.thunder && (source === 'NOAA' || chance >= (hoursAhead <= 36 ? 15 : 30)),
    Ice: ice,
    Snow: wet && ((freezing && !ice) || (snow > 0 && snow / 10 >= water / 4)),
    // Thunder speaks for the rain of its own hours.
    '(Rain|rain|Thunder)': rain,
    'Cold rain': rain && temp <= 45 && chance >= 50,
    'Strong gusts': gust >= 40,
    'Bitter cold': chill <= 10,
    Heat: temp >= 90,
  };
}

const SUMS = {
  '^Snow': hour => hour.snow,
  'Heavy rain': hour => (isFreezing(hour) ? 0 : Math.max(hour.water - hour.snow / 10, 0)),
};

const EDITS = {
  'Visual Crossing': hours => {
    world.standIn.behaviour.edit = weather(
      ...hours.map((hour, at) => [
        Math.floor(at / 24),
        at % 24,
        (at % 24) + 1,
        {
          temp: hour.temp,
          precipprob: hour.chance,
          precip: hour.water,
          snow: hour.snow,
          windspeed: hour.wind,
          windgust: hour.gust,
          preciptype: hour.ice ? ['ice'] : [],
          severerisk: hour.thunder ? 60 : 10,
        },
      ]),
    );
  },
  NOAA: hours => {
    world.standIn.noaa.behaviour.edit = noaaWeather(
      ...hours.flatMap((hour, at) => [
        [
          at,
          at + 1,
          {
            temperature_2m: hour.temp,
            wind_speed_10m: hour.wind,
            wind_gusts_10m: hour.gust,
            ice_pellets_probability: hour.ice ? 50 : 0,
          },
        ],
        [
          at + 1,
          at + 2,
          {
            precipitation_probability: hour.chance,
            precipitation: hour.water,
            snowfall: hour.snow,
            thunderstorm_probability: hour.thunder ? 15 : 0,
          },
        ],
      ]),
    );
  },
};

/** Hours from midnight at which the headline says that wet weather begins. */
function wetFrom(headline, now) {
  const [, words] = /(?:Rain|Snow|Ice|Thunder) ((?:from|until|now)[^·,]*)/.exec(headline) ?? [];
  if (!words) return Infinity;
  if (!words.startsWith('from')) return now;
  if (words.includes('midnight')) return 24;
  const [, tomorrow, dial, half] = /from (Tue )?(\d+) (.M)/.exec(words);
  return (tomorrow ? 24 : 0) + (dial % 12) + (half === 'PM' ? 12 : 0);
}

test.each(Object.keys(EDITS))(
  "Detail names all that %s's hours hold, on its day and no later than it begins",
  async source => {
    await launch({ openMeteoUrl: world.standIn.noaa.url });
    await setSetting(source);
    await fireEvent.press(screen.getByRole('radio', { name: 'Southbound' }));
    const met = new Set();
    const property = fc.asyncProperty(
      fc.array(spell, { maxLength: 8, size: 'max' }),
      fc.nat(23),
      async (spells, now) => {
        // React Native's mocks remember every call, which a long run has no room for.
        jest.clearAllMocks();
        const hours = hoursOf(spells);
        jest.setSystemTime(MIDNIGHT + now * HOUR);
        world.standIn.reset({ dayCount: DAYS + 1 });
        EDITS[source](hours);
        await open(PLACE);
        await world.quiet();
        await world.until(() => expect(screen.getByText('Updated just now')).toBeTruthy());

        const named = (day, words) => {
          met.add(words);
          expect(textOf(rows('day-row')[day])).toMatch(new RegExp(words));
        };
        // A sum must have a pill. It need not have a depth, which frozen water alone does not give.
        const hasPill = (day, words) => {
          met.add(words);
          const pills = within(rows('day-row')[day]).queryAllByTestId('pill').map(textOf);
          expect(pills).toContainEqual(expect.stringMatching(words));
        };
        const facts = hours.map((hour, at) => {
          // NOAA's ice is of an instant, and counts at either end of an hour.
          const ice = hour.ice || (source === 'NOAA' && !!hours[at + 1]?.ice);
          return factsOf({ ...hour, ice }, source, at + 1 - now);
        });
        facts.forEach((fact, at) =>
          Object.keys(fact)
            .filter(words => at >= now && fact[words])
            .forEach(words => named(Math.floor(at / 24), words)),
        );
        const windows = range(DAYS).flatMap(day => [
          range(24 * day, 24 * day + 24),
          range(24 * day + 18, Math.min(24 * day + 33, 24 * DAYS)),
        ]);
        for (const [words, inchesOf] of Object.entries(SUMS)) {
          const heavy = windows.filter(window => sumBy(window, at => inchesOf(hours[at])) > 1.01);
          const during = heavy.flat().filter(at => at >= now && inchesOf(hours[at]) > 0);
          new Set(during.map(at => Math.floor(at / 24))).forEach(day => hasPill(day, words));
        }

        for (const kind of ['Thunder', 'Ice', 'Snow']) {
          const begins = range(now, now + 24).find(at => facts[at][kind]) ?? Infinity;
          const said = textOf(screen.getByTestId('headline')).split(' · ');
          const phrase = said.find(words => words.startsWith(kind)) ?? '';
          expect(wetFrom(phrase, now)).toBeLessThanOrEqual(begins);
        }
        const isWet = at => Object.values(facts[at]).slice(0, 4).some(Boolean);
        const first = range(now, now + 24).find(isWet) ?? Infinity;
        expect(wetFrom(textOf(screen.getByTestId('headline')), now)).toBeLessThanOrEqual(first);
      },
    );
    await fc.assert(property, {
      seed: Number(process.env.SEED ?? 1),
      numRuns,
      includeErrorInReport: true,
    });
    expect(met.size).toBe(10);
  },
  60_000 + numRuns * 1000,
);
