import compact from 'lodash/compact';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import type { ForecastsById } from '../../forecasts/forecast';
import { readingAt, type Reading } from '../../forecasts/reading';
import { HOUR_MS, startOfHour } from '../../trail/calendar';
import { ridgesBetween } from '../../trail/ridges';
import type { Span } from '../../trail/spans';
import { trailMilesOf } from '../../trail/way';
import type { Spot } from '../route/spot';
import { mileAt, type Walk } from '../route/walk';
import { nearestPlaces } from './nearestPlaces';

/** The weather of every place that stands for where the hiker is during one hour. */
export interface HourMet {
  time: number;
  readings: Reading[];
  hasGap: boolean;
  /** How much of the hour counts, if not all of it. */
  share?: number;
}

export const hoursIn = ({ from, to }: Span) =>
  from < to ? range(startOfHour(from), to, HOUR_MS) : [];

export function meetBetween(
  a: number,
  b: number,
  time: number,
  forecasts: ForecastsById,
  isExposed = true,
): HourMet {
  const readingOf = (id: string) => readingAt(forecasts[id], time);
  const { places, isCovered } = nearestPlaces(...trailMilesOf(a, b), ({ id }) => !!readingOf(id));
  const ridges = isExposed ? ridgesBetween(a, b) : [];
  const ids = [...places.map(({ id }) => id), ...ridges.flatMap(ridge => ridge.highPointIds)];
  // A valley's forecast says too little of the ridge above it.
  const isRidgeKnown = ridges.every(ridge => ridge.highPointIds.some(readingOf));
  const readings = compact(uniq(ids).map(readingOf));
  const hasGap = !isCovered || !isRidgeKnown || readings.some(({ isKnown }) => !isKnown);
  return { time, readings, hasGap };
}

/** A site has its own weather, even where its mile is on a ridge. Without it, its neighbours' is a gap. */
export function meetAt({ mile, siteId }: Spot, time: number, forecasts: ForecastsById): HourMet {
  const own = siteId && readingAt(forecasts[siteId], time);
  if (own) return { time, readings: [own], hasGap: !own.isKnown };
  const around = meetBetween(mile, mile, time, forecasts, !siteId);
  return siteId ? { ...around, hasGap: true } : around;
}

const partOf = (span: Span, time: number) => ({
  from: Math.max(time, span.from),
  to: Math.min(time + HOUR_MS, span.to),
});

const shareOf = ({ from, to }: Span) => (to - from) / HOUR_MS;

export const meetStaying = (spot: Spot, span: Span, forecasts: ForecastsById): HourMet[] =>
  hoursIn(span).map(time => ({
    ...meetAt(spot, time, forecasts),
    share: shareOf(partOf(span, time)),
  }));

/** By the timetable, for hours in which the hiker is walking. */
export function meetAlong(walk: Walk, span: Span, forecasts: ForecastsById): HourMet[] {
  let mile = mileAt(walk, span.from);
  return hoursIn(span).map(time => {
    const part = partOf(span, time);
    const behind = mile;
    mile = mileAt(walk, part.to);
    return { ...meetBetween(behind, mile, time, forecasts), share: shareOf(part) };
  });
}

/** For a hiker who may be on any mile of a walk in each of these hours. */
export const meetAnywhere = ({ from, to }: Walk, span: Span, forecasts: ForecastsById) =>
  hoursIn(span).map((time): HourMet => ({
    ...meetBetween(from.mile, to.mile, time, forecasts),
    share: shareOf(partOf(span, time)),
  }));
