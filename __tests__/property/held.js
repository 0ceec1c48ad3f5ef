import range from 'lodash/range';
import { toDay, toHour } from '../../src/store/forecasts/figures';
import { packHours } from '../../src/store/forecasts/hours';
import { FORDS } from '../../src/store/trail/crossings';
import { PLACES } from '../../src/store/trail/places';
import { HOUR } from '../support/world';
import { dateAt } from './stepper';

export const settingsFor = usualRuns => ({
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.SEQUENCES ?? usualRuns),
  includeErrorInReport: true,
});

/** An hour of which everything is known, and nothing is amiss. */
export const FAIR_HOUR = {
  tempF: 60,
  cover: 'clear',
  chance: 0,
  amountIn: 0,
  snowIn: 0,
  windMph: 2,
  gustMph: 9,
  humidity: 30,
  saysIce: false,
  saysThunder: false,
};

/** What these spells, each [first hour, hour after the last, fields], make of one hour. */
export const airIn = (spells, hour) =>
  Object.assign(
    { ...FAIR_HOUR },
    ...spells.filter(([from, to]) => hour >= from && hour < to).map(spell => spell[2]),
  );

/** What is on the phone, with the spells that `spellsAt` gives each place. With none, it is not saved. */
export function heldFor(start, midnight, dayCount, spellsAt, daily = () => ({})) {
  const packed = new Map();
  const hoursOf = spells =>
    range(dayCount * 24).map(hour => toHour(midnight + hour * HOUR, airIn(spells, hour)));
  const near = PLACES.filter(place => Math.abs(place.mile - start.mile) < 125 && spellsAt(place));
  const forecasts = near.map(place => {
    const spells = spellsAt(place);
    if (!packed.has(spells)) packed.set(spells, packHours(hoursOf(spells)));
    const days = range(dayCount).map(day =>
      toDay(dateAt(midnight + day * 24 * HOUR), daily(place, day)),
    );
    const origin = { placeId: place.id, sourceId: 'visualcrossing', fetchedAt: midnight };
    return [place.id, { ...origin, days, packedHours: packed.get(spells) }];
  });
  return {
    forecasts: Object.fromEntries(forecasts),
    byFord: {},
    snowByPlace: {},
    pastSnowByPlace: {},
  };
}

/** The same rain at every ford in every hour, from four days before. */
export function rainfallOf(fetchedAt, inchesAnHour) {
  const series = { fetchedAt, from: fetchedAt - 96 * HOUR, inches: Array(480).fill(inchesAnHour) };
  return Object.fromEntries(FORDS.map(({ name }) => [name, series]));
}

export const momentAt = (now, direction = 'NOBO') => ({ now, today: dateAt(now), direction });
