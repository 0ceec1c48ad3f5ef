import compact from 'lodash/compact';
import range from 'lodash/range';
import union from 'lodash/union';
import { dayIn, type ForecastsById } from '../../forecasts/forecast';
import { readingAt, type Reading } from '../../forecasts/reading';
import { HOUR_MS, startOfHour, trailDate } from '../../trail/calendar';
import { onceEachValue } from '../../trail/remember';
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

/** For a hiker who is somewhere between two way miles. It gives the weather of any hour. */
export function meetBetween(a: number, b: number, forecasts: ForecastsById, isExposed = true) {
  const [south, north] = trailMilesOf(a, b);
  const ridges = isExposed ? ridgesBetween(a, b) : [];
  const servingOn = onceEachValue((date: string) => {
    const { places, isCovered } = nearestPlaces(
      south,
      north,
      ({ id }) => !!dayIn(forecasts[id], date),
    );
    const ids = places.map(({ id }) => id);
    const summits = ridges.map(ridge =>
      ridge.highPointIds.filter(id => dayIn(forecasts[id], date)),
    );
    // A valley's forecast says too little of the ridge above it.
    const isWhole = isCovered && summits.every(some => some.length > 0);
    return { ids: ridges.length > 0 ? union(ids, ...summits) : ids, isWhole };
  });
  return (time: number): HourMet => {
    const { ids, isWhole } = servingOn(trailDate(time));
    const readings = ids.map(id => readingAt(forecasts[id], time));
    const hasGap = !isWhole || !readings.every(reading => reading?.isKnown);
    return { time, readings: compact(readings), hasGap };
  };
}

/** A site has its own weather, even where its mile is on a ridge. Without it, its neighbours' is a gap. */
export function meetAt({ mile, siteId }: Spot, time: number, forecasts: ForecastsById): HourMet {
  const own = siteId && readingAt(forecasts[siteId], time);
  if (own) return { time, readings: [own], hasGap: !own.isKnown };
  const around = meetBetween(mile, mile, forecasts, !siteId)(time);
  return siteId ? { ...around, hasGap: true } : around;
}

/** Each hour of a span, with how much of it lies in that. */
const eachHourOf = (span: Span, meet: (time: number, part: Span) => HourMet) =>
  hoursIn(span).map((time): HourMet => {
    const part = { from: Math.max(time, span.from), to: Math.min(time + HOUR_MS, span.to) };
    return { ...meet(time, part), share: (part.to - part.from) / HOUR_MS };
  });

export const meetStaying = (spot: Spot, span: Span, forecasts: ForecastsById) =>
  eachHourOf(span, time => meetAt(spot, time, forecasts));

/** By the timetable, for hours in which the hiker is walking. */
export function meetAlong(walk: Walk, span: Span, forecasts: ForecastsById) {
  let mile = mileAt(walk, span.from);
  return eachHourOf(span, (time, part) => {
    const behind = mile;
    mile = mileAt(walk, part.to);
    return meetBetween(behind, mile, forecasts)(time);
  });
}

/** For a hiker who may be on any mile of a walk in each of these hours. */
export const meetAnywhere = ({ from, to }: Walk, span: Span, forecasts: ForecastsById) =>
  eachHourOf(span, meetBetween(from.mile, to.mile, forecasts));
