import takeWhile from 'lodash/takeWhile';
import uniq from 'lodash/uniq';
import { ageOf, ONE_SAVE_MS, worstAgeOf, type Clock } from '../../forecasts/forecast';
import { isThin } from '../../forecasts/hours';
import { FORDS } from '../../trail/crossings';
import { milesAhead, milesBetween } from '../../trail/miles';
import { PLACES, placeWithId, type Place } from '../../trail/places';
import type { Direction } from '../../trail/range';
import type { PlanDay } from './days';

const NEAR_DAYS = 3;

/** Beyond any day that is shown or compared, and any stop that it could have. */
const IN_PLAY_MI = 200;

/** The ids of the places, and the names of the fords, that a plan from this mile could meet. */
export function keysInPlayFrom(here: number) {
  const isInPlay = ({ mile }: { mile: number }) => milesBetween(here, mile) <= IN_PLAY_MI;
  return new Set([
    ...PLACES.filter(isInPlay).map(({ id }) => id),
    ...FORDS.filter(isInPlay).map(({ name }) => name),
  ]);
}

export const forecastsOf = (days: PlanDay[]) =>
  uniq(days.flatMap(({ before, weather }) => [...(before?.forecasts ?? []), ...weather.forecasts]));

const isWhole = ({ before, weather }: PlanDay) => !before?.gaps.length && !weather.gaps.length;

export interface Reach {
  /** The last of the days that are whole, and the places of those days. */
  through?: string;
  placeIds: string[];
  nearGapOn?: string;
  hasUnknowns: boolean;
  /** Of the oldest forecast that a day uses. */
  age: number | null;
  /** Only if the last update stopped short. */
  updatedTo?: { place: Place; age: number };
}

/** How far what is on the phone reaches, in days, and how far the last update got, in places. */
export function reachOf(days: PlanDay[], direction: Direction, clock: Clock): Reach {
  const whole = takeWhile(days, isWhole);
  const forecasts = forecastsOf(days).sort((a, b) =>
    milesAhead(placeWithId(b.placeId).mile, placeWithId(a.placeId).mile, direction),
  );
  const newestAge = Math.min(...forecasts.map(forecast => ageOf(forecast, clock)));
  const updated = takeWhile(forecasts, one => ageOf(one, clock) - newestAge < ONE_SAVE_MS);
  const lastUpdated = updated.length < forecasts.length ? updated.at(-1) : undefined;
  return {
    through: whole.at(-1)?.leg.date,
    placeIds: forecastsOf(whole).map(({ placeId }) => placeId),
    nearGapOn: whole.length < NEAR_DAYS ? days[whole.length]?.leg.date : undefined,
    hasUnknowns: whole.some(
      ({ weather }) =>
        weather.unknown.some(kind => kind !== 'farThunder') || weather.forecasts.some(isThin),
    ),
    age: forecasts.length > 0 ? worstAgeOf(forecasts, clock) : null,
    updatedTo: lastUpdated && {
      place: placeWithId(lastUpdated.placeId),
      age: worstAgeOf(updated, clock),
    },
  };
}
