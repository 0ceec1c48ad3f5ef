import memoize from 'lodash/memoize';
import { summaryOn } from './daySummary';
import type { Clock, Forecast } from './forecast';
import { mergeHazards } from './hazards';
import { hoursBetween, withoutObserved } from './hours';
import { lowDuring, tonightAt } from './night';
import { onceEach } from '../trail/remember';
import type { Span } from '../trail/spans';
import { hazardsAt } from './sums';
import { factsAt, unknownsAmong } from './unknowns';

function sumUp(forecast: Forecast, date: string, night: Span) {
  const today = summaryOn(forecast, date);
  if (!today) return undefined;
  const nightHours = withoutObserved(hoursBetween(forecast, night.from, night.to));
  const overnight = nightHours.flatMap(hour => hazardsAt(forecast, hour));
  const worst = mergeHazards([...today.hazards, ...overnight])[0]?.kind;
  return {
    today,
    tonightF: lowDuring(forecast, night),
    unknown: unknownsAmong([today, ...nightHours.map(hour => factsAt(forecast, hour))]),
    worst,
    isWorstTonight: !!worst && !today.hazards.some(({ kind }) => kind === worst),
  };
}

const glancesOf = onceEach((forecast: Forecast) =>
  memoize(
    (date: string, night: Span) => sumUp(forecast, date, night),
    (date, night) => `${date} ${night.from}`,
  ),
);

/** What a list's row says: today, tonight's low, and the worst hazard of either. */
export const glanceAt = (forecast: Forecast | undefined, clock: Clock) =>
  forecast && glancesOf(forecast)(clock.today, tonightAt(forecast, clock));
