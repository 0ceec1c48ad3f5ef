import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Share } from 'react-native';
import { goToTab, launch, open, press, rowOf, rows, textsOf, world } from '../support/app';
import { at, openDay, withNoaa } from '../support/plan';
import { site, siteAt } from '../support/sites';
import { noaaWeather, weather } from '../support/weather';
import { HOUR } from '../support/world';

const numRuns = Number(process.env.SEQUENCES ?? 15);
// Few places lie ahead of it, and the first day's walk passes two of them.
const PLACE = site('Rainbow Stream Lean-to');
const WET = { precipprob: 90, conditions: 'Rain, Overcast', icon: 'rain', preciptype: ['rain'] };

/** Each hazard in both sources' fields, its name, and the unknowns that may stand for it. */
const STORMS = [
  {
    name: 'thunder',
    unknown: 'thunder',
    visualCrossing: { precipprob: 40, severerisk: 60 },
    noaa: { thunderstorm_probability: 20 },
  },
  {
    name: '\\bice',
    unknown: 'ice',
    visualCrossing: { precipprob: 40, precip: 0.01, preciptype: ['ice'], temp: 31 },
    noaa: { precipitation_probability: 40, ice_pellets_probability: 60, temperature_2m: 31 },
  },
  {
    name: 'snow',
    unknown: 'amounts',
    visualCrossing: { precipprob: 20, snow: 0.6, preciptype: ['snow'], temp: 28 },
    noaa: { precipitation_probability: 20, snowfall: 0.6, temperature_2m: 28 },
  },
  {
    name: 'heavy rain|rain \\d',
    unknown: 'amounts',
    visualCrossing: { ...WET, precip: 0.5 },
    noaa: { precipitation_probability: 90, precipitation: 0.5 },
  },
  {
    name: 'cold rain',
    unknown: 'chance|temperature',
    visualCrossing: { ...WET, precip: 0.01, temp: 40 },
    noaa: { precipitation_probability: 90, temperature_2m: 40 },
  },
  {
    name: 'gusts \\d\\d',
    unknown: 'gusts',
    visualCrossing: { windgust: 55 },
    noaa: { wind_gusts_10m: 55 },
  },
  {
    name: 'bitter cold|feels',
    unknown: 'wind|temperature',
    visualCrossing: { temp: 18, windspeed: 25 },
    noaa: { temperature_2m: 18, wind_speed_10m: 25 },
  },
  {
    name: 'heat',
    unknown: 'heat index|temperature',
    visualCrossing: { temp: 88, dew: 79 },
    noaa: { temperature_2m: 88, relative_humidity_2m: 75 },
  },
];

const SOURCES = {
  visualCrossing: {
    fields:
      'temp conditions icon windspeed windgust precipprob precip preciptype snow severerisk dew',
    build: () => ({}),
    serve(spells, nulled, fault) {
      const edit = reply => {
        weather(...spells.map(spell => [0, ...spell]))(reply);
        for (const period of reply.days.flatMap(day => [day, ...day.hours])) {
          nulled.forEach(field => (period[field] = null));
        }
      };
      world.standIn.behaviour = { dayCount: 3, edit, fault };
    },
  },
  noaa: {
    fields: `temperature_2m precipitation_probability precipitation snowfall cloud_cover wind_speed_10m
      wind_gusts_10m thunderstorm_probability ice_pellets_probability relative_humidity_2m`,
    build: () => ({ ...withNoaa(), forecastUrl: 'off' }),
    serve(spells, nulled, fault) {
      const edit = (places, request) => {
        noaaWeather(...spells)(places);
        places.forEach(({ hourly }, index) => {
          const isDropped = fault({ places: [request.places[index]] });
          for (const name of isDropped ? ['temperature_2m'] : nulled) hourly[name].fill(null);
        });
      };
      world.standIn.reset();
      world.standIn.noaa.behaviour = { dayCount: 3, edit };
    },
  },
};

const NOTHING_HELD = /no (saved |hourly )?(forecast|fcst)|can't be used|answered with an error/i;

/** What every screen says of today, from the opened Detail. */
async function readScreens() {
  const texts = {};
  const [day] = rows('day-row');
  texts.detail = textsOf(day ?? screen.root);
  if (day) {
    await fireEvent.press(day);
    texts.hourly = rows('hour-row').map(textsOf).join('|') || textsOf(screen.root);
  }
  await goToTab('Find');
  // It gives only the worst.
  const listRow = rowOf(PLACE).props.accessibilityLabel;
  await goToTab('Ahead');
  texts.week = textsOf(rows('plan-day')[0]);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await press('Share');
  texts.message = share.mock.calls.at(-1)[0].message.replace('SAMPLE, not a forecast.', '');
  await openDay(0);
  texts.day = textsOf(screen.root);
  return { texts, listRow };
}

test.each(Object.keys(SOURCES))(
  'from %s, no null field and no dropped place turns a hazard into fine weather',
  async id => {
    const { fields, build, serve } = SOURCES[id];
    const property = fc.asyncProperty(
      fc.record({
        storms: fc.shuffledSubarray(STORMS, { minLength: 1, maxLength: 3 }),
        nulled: fc.subarray(fields.split(/\s+/)),
        dropsEvery: fc.constantFrom(0, 0, 1, 2, 3),
        isHeld: fc.boolean(),
      }),
      async ({ storms, nulled, dropsEvery, isHeld }) => {
        const spells = storms.map((storm, index) => [9 + 5 * index, 13 + 5 * index, storm[id]]);
        const dropping = ({ places }) =>
          Math.round(siteAt(places[0]).mile) % dropsEvery === 0 ? 'badLocation' : undefined;
        async function update(...served) {
          serve(...served);
          await world.skip(HOUR / 2);
          await open(PLACE);
          await press('Update');
          await world.quiet();
        }
        world.quit();
        world.device.disk.clear();
        jest.setSystemTime(at(5));
        await launch(build());
        if (isHeld) await update(spells, [], () => undefined);
        await update(spells, nulled, dropping);
        await press("I'm here");
        await world.quiet();
        await open(PLACE);
        await world.quiet();

        const { texts, listRow } = await readScreens();
        const wordsFor = ({ name, unknown }) =>
          new RegExp(`${name}|(${unknown}|part)[a-z ,]* unknown|${NOTHING_HELD.source}`, 'i');
        for (const storm of storms) {
          for (const [where, text] of Object.entries(texts)) {
            expect(`${where}: ${text}`).toMatch(wordsFor(storm));
          }
        }
        expect(
          storms.some(storm => wordsFor(storm).test(listRow) || /strong gusts/i.test(listRow)),
        ).toBe(true);

        await update([], [], () => undefined);
        const calm = await readScreens();
        expect(calm.texts.detail).toContain('Clear');
        for (const text of [calm.texts.detail, calm.texts.week]) {
          expect(text).not.toMatch(
            new RegExp(`${STORMS.map(({ name }) => name).join('|')}|unknown`, 'i'),
          );
        }
      },
    );
    await fc.assert(property, {
      seed: Number(process.env.SEED ?? 1),
      numRuns,
      includeErrorInReport: true,
    });
  },
  60_000 + numRuns * 10_000,
);
