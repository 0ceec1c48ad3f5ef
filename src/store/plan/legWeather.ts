import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { hazardsAt, summaryOn, type DaySummary } from '../forecasts/daySummary';
import { highest, lowest } from '../forecasts/figures';
import type { Forecast, ForecastsById, Hour } from '../forecasts/forecast';
import { mergeHazards } from '../forecasts/hazards';
import { hoursBetween, withoutObserved } from '../forecasts/hours';
import { nightAfter } from '../forecasts/night';
import { outlookOf, usualCover } from '../forecasts/outlook';
import { isDaylight, sunOn } from '../forecasts/sun';
import { HOUR_MS, instantOf, startOfHour, trailDate } from '../trail/calendar';
import { milesBetween } from '../trail/miles';
import { PLACES, type Place } from '../trail/places';
import { mileAt, reachedAt, type Leg } from './legs';

const FURTHEST_BORROWED_MI = 10;

const hourAt = (forecast: Forecast | undefined, time: number): Hour | undefined =>
  forecast && hoursBetween(forecast, time, time + HOUR_MS)[0];

/** Nearest first. */
function savedNear(mile: number, places: Place[], forecasts: ForecastsById) {
  const gap = (place: Place) => milesBetween(place.mile, mile);
  const near = places.filter(place => gap(place) <= FURTHEST_BORROWED_MI);
  return sortBy(near, gap).flatMap(({ id }) => forecasts[id] ?? []);
}

/** Each hour comes from the saved place nearest to where the hiker will be halfway through it. */
export function walkingWeather(leg: Leg, forecasts: ForecastsById) {
  if (leg.miles === 0) return undefined;
  const end = Math.min(reachedAt(leg, leg.miles), instantOf(leg.date, 24));
  const times = range(startOfHour(leg.beginsAt), end, HOUR_MS);
  const middle = (leg.fromMile + leg.toMile) / 2;
  const places = PLACES.filter(
    ({ mile }) => Math.abs(mile - middle) < leg.miles + FURTHEST_BORROWED_MI,
  );
  const found = times.flatMap(time => {
    const forecast = savedNear(mileAt(leg, time + HOUR_MS / 2), places, forecasts).find(near =>
      hourAt(near, time),
    );
    const hour = hourAt(forecast, time);
    return forecast && hour ? [{ hour, hazards: hazardsAt(forecast, hour) }] : [];
  });
  const hours = withoutObserved(found.map(({ hour }) => hour));
  if (hours.length === 0) return undefined;
  return {
    ...outlookOf(hours, mergeHazards(found.flatMap(({ hazards }) => hazards)), usualCover(hours)),
    chance: highest(hours, 'chance'),
    lowF: lowest(hours, 'tempF'),
    highF: highest(hours, 'tempF'),
    hasGaps: found.length < times.length,
  };
}

/** A place's own weather when the hiker passes it. `time` is null if that is after midnight. */
export function passingWeather(leg: Leg, place: Place, forecast: Forecast | undefined) {
  const miles = milesBetween(place.mile, leg.fromMile);
  const nearestHour = startOfHour(reachedAt(leg, miles) + HOUR_MS / 2);
  const time = trailDate(nearestHour) === leg.date ? nearestHour : null;
  const hour = time === null ? undefined : hourAt(forecast, time);
  return {
    isNight: !isDaylight(nearestHour, sunOn(place, leg.date)),
    miles,
    time,
    hour: hour?.isObserved ? undefined : hour,
    day: summaryOn(forecast, leg.date),
  };
}

export function nightWeather(leg: Leg, forecast: Forecast | undefined) {
  const day = summaryOn(forecast, leg.date);
  if (!forecast || !day) return undefined;
  const hours = withoutObserved(
    hoursBetween(forecast, nightAfter(leg.date).from, nightAfter(leg.date).to),
  );
  const hazards = mergeHazards(hours.flatMap(hour => hazardsAt(forecast, hour)));
  return {
    ...outlookOf(hours, hazards, usualCover(hours)),
    chance: highest(hours, 'chance'),
    lowF: day.lowF,
    lowOf: day.lowOf,
  };
}

/** Among the stops whose night is known, if there are two or more. */
export function coldestNight(legs: Leg[], forecasts: ForecastsById) {
  const nights = legs
    .map(({ stop, date }) => stop && summaryOn(forecasts[stop.id], date))
    .filter((day): day is DaySummary => day?.lowOf === 'night');
  return nights.length > 1 ? minBy(nights, 'lowF')?.date : undefined;
}
