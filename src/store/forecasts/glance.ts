import { instantOf, startOfHour, trailDate } from '../trail/calendar';
import { onceEachKey } from '../trail/remember';
import type { Span } from '../trail/spans';
import { summaryAsOf, type DaySummary } from './daySummary';
import type { Fall, Sky } from './falls';
import { highest } from './figures';
import type { Clock, Forecast } from './forecast';
import { FALL_DURING, mergeHazards, partIn, type Hazard } from './hazards';
import { hoursDuring } from './hours';
import { lowDuring, tonightAt } from './night';
import { outlookOf, usualCover } from './outlook';
import { hazardsAt } from './sums';
import { factsAt, unknownsAmong, type Unknown } from './unknowns';

/** What a list's row says: what is left of today, and tonight. */
export interface Glance {
  today: DaySummary;
  /** Once the night has begun, it is that night's. */
  sky: Sky | null;
  isNight: boolean;
  tonightF: number | null;
  isNightEnding: boolean;
  /** Each has the amount of its own hours. */
  worstToday?: Hazard;
  worstTonight?: Hazard;
  /** The worst that falls tonight, if its worst hazard does not say so. */
  fallTonight?: { kind: Fall; chance: number | null };
  unknown: Unknown[];
}

/** A hazard that reaches into the span, with the amount of all the span's hours. */
function during(forecast: Forecast, hazard: Hazard, span: Span) {
  const hours = hoursDuring(forecast, span);
  return partIn(hazard, hours)
    .flatMap(part => (part.spans.length > 0 ? partIn({ ...part, spans: [span] }, hours) : part))
    .map(part => ({ ...part, isPartGone: hazard.isPartGone }));
}

const glanceFrom = onceEachKey((forecast: Forecast, now: number): Glance | undefined => {
  const date = trailDate(now);
  const today = summaryAsOf(forecast, date, now);
  if (!today) return undefined;
  const night = tonightAt({ now, today: date });
  const nightHours = hoursDuring(forecast, night);
  const daytime = night.isEnding
    ? { from: night.to, to: instantOf(date, 24) }
    : { from: now, to: night.from };
  // Before dawn, the coming night has no pill of its own, so its sum takes the day's.
  const spanOfToday = (hazard: Hazard) =>
    night.isEnding && hazard.night && hazard.night.from > now ? hazard.night : daytime;
  const overnight = mergeHazards(nightHours.flatMap(hour => hazardsAt(forecast, hour)));
  const [worstTonight] = overnight.flatMap(hazard => during(forecast, hazard, night));
  const nightFacts = nightHours.map(hour => factsAt(forecast, hour));
  const tonight = outlookOf(nightFacts, overnight, usualCover(nightFacts));
  const [fall] = tonight.spells;
  const isSaid = worstTonight && FALL_DURING[worstTonight.kind];
  const isNight = !night.isEnding && now >= night.from && nightHours.length > 0;
  return {
    today,
    sky: isNight ? tonight.sky : today.sky,
    isNight,
    tonightF: lowDuring(forecast, night),
    isNightEnding: night.isEnding,
    worstToday: today.hazards.flatMap(hazard => during(forecast, hazard, spanOfToday(hazard)))[0],
    worstTonight,
    fallTonight:
      fall && !isSaid ? { kind: fall.kind, chance: highest(nightHours, 'chance') } : undefined,
    unknown: unknownsAmong([today, tonight]),
  };
});

export const glanceAt = (forecast: Forecast | undefined, { now }: Clock) =>
  forecast && glanceFrom(forecast, startOfHour(now));
