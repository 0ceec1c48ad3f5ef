import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';
import { instantOf, startOfHour, trailDate } from '../trail/calendar';
import { placeWithId } from '../trail/places';
import { onceEachKey, onceEachValue } from '../trail/remember';
import { covers, leftOf } from '../trail/spans';
import { evidenceOf } from './dayEvidence';
import { fallsOf, hasSky, iceInchesOf, rainInchesOf } from './falls';
import { highest, lowest, total } from './figures';
import { dayIn, type Day, type Figures, type Forecast, type Hour } from './forecast';
import {
  asOneHour,
  hazardsOfHour,
  isOfSum,
  mergeHazards,
  partIn,
  worstFirst,
  type Hazard,
  type InchesOf,
} from './hazards';
import { hoursDuring } from './hours';
import { lowDuring, nightAfter } from './night';
import { outlookOf, usualCover, type Outlook } from './outlook';
import { isDaylight, sunOn } from './sun';
import { factsAt } from './unknowns';

/** By then the day's high is usually past. */
const EVENING_BEGINS = 17;

export interface DaySummary extends Outlook, Figures {
  date: string;
  highF: number | null;
  lowF: number | null;
  /** Whether `highF` is the day's, or only of the evening that was left when it was fetched. */
  highOf: 'day' | 'evening';
  /** The parts of the amount that are rain, and freezing rain or sleet. */
  rainIn: number;
  iceIn: number;
  /** Whether `lowF` is of the night that follows, or only of the calendar day. */
  lowOf: 'night' | 'day';
  /** It has hours, but not a sky for each one that was to come. */
  hasGaps: boolean;
}

/** Of each hour, and if none has a sky, of the whole day too. */
function factsOf(forecast: Forecast, hours: Hour[], daily?: Day) {
  // What falls in a forecast's very last hour is always unknown: the next stamp would tell.
  const lastTime = instantOf(forecast.days.at(-1)?.date ?? '', 23);
  const facts = hours
    .map(hour => factsAt(forecast, hour))
    .map(one => (one.time === lastTime && hours.length > 1 ? { ...one, unknown: [] } : one));
  if (!daily || hours.some(hasSky)) return facts;
  return [...facts, { ...factsAt(forecast, asOneHour(daily)), falls: [] }];
}

/** A storm that is under way keeps its name, with what is left of it. */
function hazardsLeft(forecast: Forecast, hazards: Hazard[], hours: Hour[], from: number) {
  const [totals, others] = partition(hazards, isOfSum);
  const untimed = others.filter(({ spans }) => spans.length === 0);
  const left = [...mergeHazards([...hours.flatMap(hazardsOfHour), ...untimed]), ...totals];
  return worstFirst(
    left.flatMap(hazard => {
      const night = hazard.night && leftOf(hazard.night, from);
      return partIn(hazard, night ? hoursDuring(forecast, night) : hours);
    }),
  );
}

/** The high is the whole day's. All else is of the hours from `from` on. */
function summarize(forecast: Forecast, day: Day, from: number): DaySummary {
  const { date } = day;
  const { daily, isWhole, hasObserved, ...all } = evidenceOf(forecast, day);
  const hours = all.hours.filter(({ time }) => time >= from);
  const isPartGone = isWhole && hours.length < all.hours.length;
  const hazards =
    from > 0
      ? hazardsLeft(forecast, all.hazards, hours, from)
      : all.hazards.flatMap(one => (one.kind === 'ice' ? partIn(one, hours) : one));
  // A night's total has that night's chance beside it.
  const ownHours = hours.filter(
    ({ time }) => !hazards.some(({ night, spans }) => night && covers(spans, time)),
  );
  const dailyWind = isPartGone ? undefined : daily;
  const sun = sunOn(placeWithId(forecast.placeId), date);
  const facts = factsOf(forecast, hours, daily);
  const byDaylight = facts.filter(({ time }) => isDaylight(time, sun));
  const cover = usualCover(byDaylight) ?? usualCover(facts);
  const untimed = daily && !isWhole ? fallsOf(asOneHour(daily)) : [];
  const windiest = maxBy([...(dailyWind ? [dailyWind] : []), ...hours], ({ windMph }) => windMph);
  const night = leftOf(nightAfter(date), Math.max(from, forecast.fetchedAt));
  const nightLowF = lowDuring(forecast, night);
  // A daily amount counts only where no hour has one.
  const totalOf = (figure: 'amountIn' | 'snowIn', inchesOf: InchesOf = hour => hour[figure]) => {
    const isHourly = !daily || all.hours.some(hour => hour[figure] !== null);
    return total((isHourly ? hours : [asOneHour(daily)]).map(inchesOf));
  };
  const isEvening = hasObserved && (all.hours[0]?.time ?? 0) >= instantOf(date, EVENING_BEGINS);
  return {
    ...outlookOf(facts, hazards, cover, untimed),
    date,
    highF: max([daily?.highF, highest(all.hours, 'tempF')]) ?? null,
    highOf: isEvening ? 'evening' : 'day',
    lowF: nightLowF ?? daily?.lowF ?? lowest(all.hours, 'tempF'),
    lowOf: nightLowF === null ? 'day' : 'night',
    hasGaps: !isWhole && all.hours.some(hasSky),
    windMph: windiest?.windMph ?? null,
    windDirDeg: windiest?.windDirDeg ?? null,
    gustMph: max([dailyWind?.gustMph, highest(hours, 'gustMph')]) ?? null,
    chance: highest(ownHours, 'chance') ?? daily?.chance ?? null,
    amountIn: totalOf('amountIn'),
    rainIn: totalOf('amountIn', rainInchesOf) ?? 0,
    iceIn: totalOf('amountIn', iceInchesOf) ?? 0,
    snowIn: totalOf('snowIn'),
  };
}

const summariesOn = onceEachKey((forecast: Forecast, date: string) => {
  const day = dayIn(forecast, date);
  return onceEachValue((from: number) => day && summarize(forecast, day, from));
});

export const summaryOn = (forecast: Forecast | undefined, date: string) =>
  forecast && summariesOn(forecast, date)(0);

/** The same, of only what is still to come. */
export const summaryAsOf = (forecast: Forecast, date: string, now: number) =>
  summariesOn(forecast, date)(trailDate(now) === date ? startOfHour(now) : 0);
