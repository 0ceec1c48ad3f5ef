import memoize from 'lodash/memoize';
import { summaryOn } from './daySummary';
import type { Clock, Forecast } from './forecast';
import { mergeHazards } from './hazards';
import { hoursBetween } from './hours';
import { lowDuring, tonightAt } from './night';
import { onceEach } from '../trail/remember';
import type { Span } from '../trail/spans';
import { hazardsAt } from './sums';

function sumUp(forecast: Forecast, date: string, night: Span) {
  const today = summaryOn(forecast, date);
  if (!today) return undefined;
  const overnight = hoursBetween(forecast, night.from, night.to).flatMap(hour =>
    hazardsAt(forecast, hour),
  );
  const worst = mergeHazards([...today.hazards, ...overnight])[0]?.kind;
  return {
    today,
    tonightF: lowDuring(forecast, night),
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
