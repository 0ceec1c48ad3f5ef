import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import min from 'lodash/min';
import { windChillF } from '../../forecasts/feelsLike';
import { highest } from '../../forecasts/figures';
import type { ForecastsById } from '../../forecasts/forecast';
import { instantOf } from '../../trail/calendar';
import type { Crossing } from '../route/crossings';
import { toCome } from './outcome';
import { hoursOnRidge } from './ridgeRisks';
import { sumUp } from './weatherSum';

export type RidgeWeather = ReturnType<typeof ridgeWeatherOf>;

/** A ridge's day, and its summits' harshest figures during the crossing. */
export function ridgeWeatherOf(
  crossing: Crossing,
  date: string,
  forecasts: ForecastsById,
  now: number,
) {
  const { ridge, onAt, offAt } = crossing;
  const day = { from: instantOf(date, 0), to: Math.max(instantOf(date, 24), offAt) };
  // If the plan has it behind, a hiker who is late has it ahead, so it is told as it is now.
  const during = toCome(onAt, Math.max(offAt, now + 1), now);
  const summits = hoursOnRidge(crossing, during, forecasts)
    .flatMap(({ readings }) => readings)
    .filter(({ forecast }) => ridge.highPointIds.includes(forecast.placeId));
  const hours = compact(summits.map(({ hour }) => hour));
  const windiest = maxBy(hours, 'windMph');
  return {
    crossing,
    day,
    allDay: sumUp(hoursOnRidge(crossing, toCome(day.from, day.to, now), forecasts)),
    isOfNow: offAt <= now,
    air: {
      tempF: min(summits.map(({ tempF }) => tempF)) ?? null,
      feelsF: min(hours.map(windChillF)) ?? null,
      windMph: windiest?.windMph ?? null,
      windDirDeg: windiest?.windDirDeg ?? null,
      gustMph: highest(hours, 'gustMph'),
      isFoggy: hours.some(({ cover }) => cover === 'fog'),
    },
  };
}
