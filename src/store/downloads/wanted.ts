import difference from 'lodash/difference';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {
  isDue,
  isStale,
  isUsable,
  type Clock,
  type Forecast,
  type ForecastsById,
} from '../forecasts/forecast';
import { DAY_MS } from '../trail/calendar';
import { findPlace } from '../trail/places';
import { idsIn } from '../trail/range';
import type { Open } from './run';
import { openedWithin, placeIdsOf, type Segment } from './segments/segment';

export const BACKLOG_LIMIT = 25;
const BACKLOG_SPAN_MS = 7 * DAY_MS;

export const recentSegments = (segments: Segment[], { now }: Clock) =>
  openedWithin(segments, now, BACKLOG_SPAN_MS);

/** What an answered open saves, most needed first: its place and range, then holes left by others. */
export function wantedIds(
  range: Open,
  others: { segments: Segment[]; awaited: Open[] },
  forecasts: ForecastsById,
  clock: Clock,
  isAlsoDue = (_: Forecast | undefined) => false,
) {
  const due = range.aheadIds.filter(
    id =>
      findPlace(id) && (isDue(forecasts[id], clock, range.dueBefore) || isAlsoDue(forecasts[id])),
  );
  const [needed, merelyDue] = partition(due, id => {
    const forecast = forecasts[id];
    return !isUsable(forecast, clock) || isStale(forecast, clock);
  });

  const mileOf = (id: string) => findPlace(id)?.mile ?? Infinity;
  const holes = placeIdsOf(recentSegments(others.segments, clock)).filter(
    id => findPlace(id) && !isUsable(forecasts[id], clock),
  );
  const backlog = sortBy(
    difference(uniq([...others.awaited.map(({ openedId }) => openedId), ...holes]), idsIn(range)),
    id => Math.abs(mileOf(id) - mileOf(range.openedId)),
  );
  return [range.openedId, ...needed, ...merelyDue, ...backlog.slice(0, BACKLOG_LIMIT)];
}
