import compact from 'lodash/compact';
import min from 'lodash/min';
import { windChillF } from '../../forecasts/feelsLike';
import { highest } from '../../forecasts/figures';
import type { ForecastsById } from '../../forecasts/forecast';
import { readingAt } from '../../forecasts/reading';
import { leftOf } from '../../trail/spans';
import type { Crossing } from '../route/crossings';
import { hoursIn } from './weatherMet';

/** The harshest figures of a ridge's summits during a crossing. */
export interface RidgeAir {
  crossing: Crossing;
  feelsF: number | null;
  gustMph: number | null;
  isFoggy: boolean;
  /** The timetable has it behind, but a hiker who is late has it ahead, so these are of this hour. */
  isOfNow: boolean;
}

export function airOn(crossing: Crossing, forecasts: ForecastsById, now: number): RidgeAir {
  const { ridge, onAt, offAt } = crossing;
  const times = hoursIn(leftOf({ from: onAt, to: Math.max(offAt, now + 1) }, now));
  const hours = compact(
    ridge.highPointIds.flatMap(id => times.map(time => readingAt(forecasts[id], time)?.hour)),
  );
  return {
    crossing,
    feelsF: min(hours.map(windChillF)) ?? null,
    gustMph: highest(hours, 'gustMph'),
    isFoggy: hours.some(({ cover }) => cover === 'fog'),
    isOfNow: offAt <= now,
  };
}
