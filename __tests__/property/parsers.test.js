import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import * as v from 'valibot';
import { AlertSchema } from '../../src/store/alerts/alert';
import { parseAlerts } from '../../src/store/sources/weatherService/parser';
import { summaryOn } from '../../src/store/forecasts/daySummary';
import { hoursBetween, packHours } from '../../src/store/forecasts/hours';
import { readForecast, writeForecast } from '../../src/store/downloads/cache/storedForecast';
import { parseForecasts, VARIABLES } from '../../src/store/sources/openMeteo/parser';
import { parseMile } from '../../src/store/trail/mileInput';
import { parseTimeline } from '../../src/store/sources/visualCrossing/parser';
import { openMeteo } from '../../tools/standIn/openMeteo';
import { timelineFor } from '../../tools/standIn/timeline';
import { featureFor } from '../../tools/standIn/weatherService';
import { MOUNTAINEER, SAUNDERS } from '../support/sites';
import { START } from '../support/world';

const check = (...property) => fc.assert(fc.property(...property), { seed: 1, numRuns: 1000 });

const ALERT_CODES = ['TNZ074', 'TNC155'];
const ask = search => ({ places: [MOUNTAINEER, SAUNDERS], query: new URLSearchParams(search) });
const timeline = timelineFor({ ...MOUNTAINEER, query: new URLSearchParams() }, START, 2);
const storm = {
  ...featureFor(ALERT_CODES, START),
  geometry: {
    coordinates: [
      [
        [-84, 35],
        [-83, 36],
        [-84, 36],
      ],
    ],
  },
};

function stored(weather) {
  const forecast = {
    placeId: MOUNTAINEER.id,
    fetchedAt: START,
    sourceId: 'noaa',
    days: weather.days,
    packedHours: packHours(weather.hours),
  };
  return readForecast(writeForecast(forecast)).value;
}

/** It survives the disk unchanged, and every day can be summed up in finite figures. */
function expectSound(weather) {
  if (!weather) return;
  const forecast = stored(weather);
  expect(JSON.stringify([forecast.days, hoursBetween(forecast, 0)])).toBe(
    JSON.stringify([weather.days, weather.hours]),
  );
  const figures = forecast.days.flatMap(day => Object.values(summaryOn(forecast, day.date)));
  expect(
    figures.filter(figure => typeof figure === 'number' && !(figure >= -80 && figure <= 1500)),
  ).toEqual([]);
}

const pathsIn = (value, path = []) =>
  value && typeof value === 'object'
    ? Object.entries(value)
        .slice(0, Array.isArray(value) ? 2 : undefined)
        .flatMap(([key, inner]) => [[...path, key], ...pathsIn(inner, [...path, key])])
    : [];

describe.each([
  ['Visual Crossing', timeline, text => [parseTimeline(text, START)], expectSound],
  [
    'Open-Meteo',
    openMeteo.reply(ask(`hourly=${VARIABLES}`), START, 2),
    text => parseForecasts(text, START),
    expectSound,
  ],
  [
    'alerts',
    { features: [storm] },
    text => parseAlerts(text, ALERT_CODES, START)?.alerts ?? [],
    alert => v.parse(AlertSchema, JSON.parse(JSON.stringify(alert))),
  ],
])('the %s parser', (_, reply, parse, checkOne) => {
  const body = JSON.stringify(reply);

  test('takes any text', () => {
    expect(parse(body)[0]).toBeDefined();
    check(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), text =>
      parse(text).forEach(checkOne),
    );
  });

  test('takes any value in any field', () => {
    const value = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constantFrom(
        '2027-02-31',
        '24:00:00',
        '01:00:00',
        '2027-05-11',
        '9999-12-31',
        -9999,
        1e300,
        { toString: 1 },
      ),
    );
    check(
      fc.array(fc.tuple(fc.constantFrom(...pathsIn(reply)), value), { maxLength: 6 }),
      edits => {
        const edited = JSON.parse(body);
        edits.forEach(([path, to]) => set(edited, path, cloneDeep(to)));
        parse(JSON.stringify(edited)).forEach(checkOne);
      },
    );
  });

  test('refuses a body cut anywhere', () => {
    check(fc.nat(body.length - 1), end => {
      expect(parse(body.slice(0, end)).filter(Boolean)).toEqual([]);
    });
  });
});

test('every hour is stored exactly', () => {
  const hours = hoursBetween(stored(parseTimeline(JSON.stringify(timeline), START)), 0);
  expect(
    hours.map(hour => [
      hour.time / 1000,
      hour.tempF,
      hour.chance,
      hour.amountIn,
      hour.windMph,
      hour.gustMph,
    ]),
  ).toEqual(
    timeline.days
      .flatMap(day => day.hours)
      // Chance and amount are stamped at the end of their hour.
      .map((hour, at, all) => [
        hour.datetimeEpoch,
        hour.temp,
        all[at + 1]?.precipprob ?? null,
        all[at + 1]?.precip ?? null,
        hour.windspeed,
        hour.windgust,
      ]),
  );
});

describe('the mile parser', () => {
  test('gives a mile on the trail or a problem for any text', () => {
    const nearMisses = fc.string({ unit: fc.constantFrom(...'0123456789.,- e') });
    check(fc.oneof(fc.string({ unit: 'binary' }), nearMisses), text => {
      const { mile, problem } = parseMile(text);
      expect(problem ? mile === undefined : mile >= 0 && mile <= 2197.9).toBe(true);
    });
  });

  test('reads every mile the same however it is typed', () => {
    check(fc.nat(21979), tenths => {
      const mile = tenths / 10;
      const typings = [
        `${mile}`,
        ` ${mile.toFixed(1)} `,
        mile.toFixed(1).replace('.', ','),
        ...['en-US', 'fr-FR'].map(locale => mile.toLocaleString(locale)),
        mile.toLocaleString('de-DE', { minimumFractionDigits: 1 }),
      ];
      expect(typings.map(parseMile)).toEqual(typings.map(() => ({ mile })));
    });
  });
});
