import compact from 'lodash/compact';
import max from 'lodash/max';
import min from 'lodash/min';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import type { ForecastsById } from '../forecasts/forecast';
import { leftOf, lowDuring, nightAfter } from '../forecasts/night';
import { outlookOfReadings, readingAt, type Reading } from '../forecasts/reading';
import { spansOf, type Span } from '../trail/spans';
import { HOUR_MS, startOfHour } from '../trail/calendar';
import { TRAIL_LENGTH_MI } from '../trail/places';
import { ridgesBetween } from '../trail/ridges';
import { crossesSummit, trailMileOf } from '../trail/way';
import { spotAt, walksDuring, type Leg } from './legs';
import { nearestPlaces } from './nearestPlaces';
import type { Spot } from './spot';

/** The weather of every place that stands for where the hiker is during one hour. */
export type HourMet = { time: number; readings: Reading[]; hasGap: boolean };

export const hoursIn = ({ from, to }: Span) =>
  from < to ? range(startOfHour(from), to, HOUR_MS) : [];

export function meetBetween(
  a: number,
  b: number,
  time: number,
  forecasts: ForecastsById,
  isExposed = true,
) {
  const ends = [trailMileOf(a), trailMileOf(b)];
  const north = crossesSummit(a, b) ? TRAIL_LENGTH_MI : Math.max(...ends);
  const readingOf = (id: string) => readingAt(forecasts[id], time);
  const { places, isCovered } = nearestPlaces(
    Math.min(...ends),
    north,
    ({ id }) => !!readingOf(id),
  );
  const ridges = isExposed ? ridgesBetween(a, b) : [];
  const ids = [...places.map(({ id }) => id), ...ridges.flatMap(ridge => ridge.highPointIds)];
  // A valley's forecast says too little of the ridge above it.
  const isRidgeKnown = ridges.every(ridge => ridge.highPointIds.some(readingOf));
  const readings = compact(uniq(ids).map(readingOf));
  const hasGap = !isCovered || !isRidgeKnown || readings.some(({ isKnown }) => !isKnown);
  return { time, readings, hasGap };
}

/** Only its hazards and what falls count for a site that has no forecast of its own. */
const asNeighbour = (reading: Reading): Reading => ({ ...reading, tempF: null, cover: null });

/** A site has its own weather, even where its mile is on a ridge. */
export function meetAt({ mile, siteId }: Spot, time: number, forecasts: ForecastsById): HourMet {
  const own = siteId && readingAt(forecasts[siteId], time);
  if (own) return { time, readings: [own], hasGap: !own.isKnown };
  const around = meetBetween(mile, mile, time, forecasts, !siteId);
  return siteId ? { time, readings: around.readings.map(asNeighbour), hasGap: true } : around;
}

export function meetAlong(legs: Leg[], span: Span, forecasts: ForecastsById): HourMet[] {
  let spot = spotAt(legs, span.from);
  return hoursIn(span).map(time => {
    const part = { from: Math.max(time, span.from), to: Math.min(time + HOUR_MS, span.to) };
    if (!walksDuring(legs, part)) return meetAt(spot, time, forecasts);
    const { mile } = spot;
    spot = spotAt(legs, part.to);
    return meetBetween(mile, spot.mile, time, forecasts);
  });
}

export type WeatherMet = ReturnType<typeof sumUp>;

/** The high and the usual cover are of the hours before `dayEndsAt`, if any are left. */
export function sumUp(hours: HourMet[], dayEndsAt = Infinity) {
  const readings = hours.flatMap(hour => hour.readings);
  const daytime = readings.filter(({ time }) => time < dayEndsAt);
  const temps = (some: Reading[]) => some.map(({ tempF }) => tempF);
  return {
    ...outlookOfReadings(readings, daytime),
    hours,
    highF: max(temps(daytime)) ?? readings[0]?.tempF ?? null,
    lowestF: min(temps(readings)) ?? null,
    gaps: spansOf(hours.filter(({ hasGap }) => hasGap)),
    forecasts: uniq(readings.map(({ forecast }) => forecast)),
  };
}

/** The low of what is left of the night at a spot: the same figure as on its place's Detail. */
export function nightLowAt(spot: Spot, date: string, now: number, forecasts: ForecastsById) {
  const night = leftOf(nightAfter(date), now);
  const nearest = () => meetAt(spot, night.from, forecasts).readings.map(one => one.forecast);
  const lows = (spot.siteId ? compact([forecasts[spot.siteId]]) : nearest()).map(forecast => {
    const temps = () => hoursIn(night).map(time => readingAt(forecast, time)?.tempF ?? null);
    // With only daily figures, the next day's low is that of this night.
    return lowDuring(forecast, night) ?? (temps().includes(null) ? null : min(temps()));
  });
  return min(lows) ?? null;
}
