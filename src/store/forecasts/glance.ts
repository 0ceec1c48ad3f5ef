import { instantOf, startOfHour, trailDate } from '../trail/calendar';
import { onceEachKey } from '../trail/remember';
import { overlap, type Span } from '../trail/spans';
import { summaryAsOf } from './daySummary';
import type { Clock, Forecast } from './forecast';
import { mergeHazards, type Hazard } from './hazards';
import { hoursBetween, withoutObserved } from './hours';
import { lowDuring, tonightAt } from './night';
import { hazardsAt } from './sums';
import { factsAt, unknownsAmong } from './unknowns';

const isDuring = (span: Span, { spans }: Hazard) =>
  spans.length === 0 || spans.some(one => overlap(one, span));

const glanceFrom = onceEachKey((forecast: Forecast, now: number) => {
  const date = trailDate(now);
  const today = summaryAsOf(forecast, date, now);
  if (!today) return undefined;
  const night = tonightAt({ now, today: date });
  const nightHours = withoutObserved(hoursBetween(forecast, night.from, night.to));
  const daytime = night.isEnding
    ? { from: night.to, to: instantOf(date, 24) }
    : { from: now, to: night.from };
  const byDay = today.hazards.filter(hazard => isDuring(daytime, hazard));
  const overnight = mergeHazards(nightHours.flatMap(hour => hazardsAt(forecast, hour)));
  const worstToday = byDay[0]?.kind;
  return {
    today,
    tonightF: lowDuring(forecast, night),
    isNightEnding: night.isEnding,
    worstToday,
    /** The worst that today's does not already name. */
    worstTonight: overnight.find(({ kind }) => kind !== worstToday)?.kind,
    unknown: unknownsAmong([today, ...nightHours.map(hour => factsAt(forecast, hour))]),
  };
});

/** What a list's row says: what is left of today, tonight's low, and the worst hazard of each. */
export const glanceAt = (forecast: Forecast | undefined, { now }: Clock) =>
  forecast && glanceFrom(forecast, startOfHour(now));
