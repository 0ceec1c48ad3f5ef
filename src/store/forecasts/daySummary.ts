import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import { instantOf } from '../trail/calendar';
import { placeWithId } from '../trail/places';
import { evidenceOf } from './dayEvidence';
import { fallsOf, hasSky } from './falls';
import { highest, lowest, total } from './figures';
import type { Day, Figures, Forecast, Hour } from './forecast';
import { asOneHour } from './hazards';
import { leftOf, lowDuring, nightAfter } from './night';
import { outlookOf, usualCover, type Outlook } from './outlook';
import { onceEachKey } from '../trail/remember';
import { isDaylight, sunOn } from './sun';
import { factsAt } from './unknowns';

export interface DaySummary extends Outlook, Figures {
  date: string;
  highF: number | null;
  lowF: number | null;
  /** Whether `lowF` is of the night that follows, or only of the calendar day. */
  lowOf: 'night' | 'day';
  /** It has hours, but not a sky for each one that was to come. */
  hasGaps: boolean;
}

/** Of the hours that have a sky, or if none has, of the whole day. */
function factsOf(forecast: Forecast, hours: Hour[], daily?: Day) {
  const facts = hours.filter(hasSky).map(hour => factsAt(forecast, hour));
  const whole = daily ? asOneHour(daily) : hours[0];
  if (facts.length === 0) return whole ? [{ ...factsAt(forecast, whole), falls: [] }] : [];
  // What falls in a forecast's very last hour is always unknown: the next stamp would tell.
  const lastTime = instantOf(forecast.days.at(-1)?.date ?? '', 23);
  return facts.map(one => (one.time === lastTime ? { ...one, unknown: [] } : one));
}

function summarize(forecast: Forecast, day: Day): DaySummary {
  const { date } = day;
  const { hours, daily, isWhole, hazards } = evidenceOf(forecast, day);
  const sun = sunOn(placeWithId(forecast.placeId), date);
  const facts = factsOf(forecast, hours, daily);
  const byDaylight = facts.filter(({ time }) => isDaylight(time, sun));
  const cover = usualCover(byDaylight) ?? usualCover(facts);
  const untimed = daily && !isWhole ? fallsOf(asOneHour(daily)) : [];
  const windiest = maxBy([...(daily ? [daily] : []), ...hours], ({ windMph }) => windMph);
  const nightLowF = lowDuring(forecast, leftOf(nightAfter(date), forecast.fetchedAt));
  return {
    ...outlookOf(facts, hazards, cover, untimed),
    date,
    highF: max([daily?.highF, highest(hours, 'tempF')]) ?? null,
    lowF: nightLowF ?? daily?.lowF ?? lowest(hours, 'tempF'),
    lowOf: nightLowF === null ? 'day' : 'night',
    hasGaps: !isWhole && hours.some(hasSky),
    windMph: windiest?.windMph ?? null,
    windDirDeg: windiest?.windDirDeg ?? null,
    gustMph: max([daily?.gustMph, highest(hours, 'gustMph')]) ?? null,
    chance: highest(hours, 'chance') ?? daily?.chance ?? null,
    amountIn: total(hours.map(hour => hour.amountIn)) ?? daily?.amountIn ?? null,
    snowIn: total(hours.map(hour => hour.snowIn)) ?? daily?.snowIn ?? null,
  };
}

const summaryOnce = onceEachKey((forecast: Forecast, date: string) => {
  const day = forecast.days.find(candidate => candidate.date === date);
  return day && summarize(forecast, day);
});

export const summaryOn = (forecast: Forecast | undefined, date: string) =>
  forecast && summaryOnce(forecast, date);

/** The same with only the part of its night that is still to come. */
export function summaryAsOf(forecast: Forecast, date: string, now: number) {
  const summary = summaryOn(forecast, date);
  const lowF = lowDuring(forecast, leftOf(nightAfter(date), now));
  if (!summary || lowF === null || lowF === summary.lowF) return summary;
  return { ...summary, lowF, lowOf: 'night' as const };
}
