import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import { instantOf, startOfHour, trailDate } from '../trail/calendar';
import { placeWithId } from '../trail/places';
import { evidenceOf } from './dayEvidence';
import { fallsOf, hasSky, rainInchesOf } from './falls';
import { highest, lowest, total } from './figures';
import type { Day, Figures, Forecast, Hour } from './forecast';
import { asOneHour, hazardsOfHour, isOfSum, mergeHazards, type Hazard } from './hazards';
import { leftOf, lowDuring, nightAfter } from './night';
import { outlookOf, usualCover, type Outlook } from './outlook';
import { onceEachKey, onceEachValue } from '../trail/remember';
import { isDaylight, sunOn } from './sun';
import { factsAt } from './unknowns';

export interface DaySummary extends Outlook, Figures {
  date: string;
  highF: number | null;
  lowF: number | null;
  /** The part of the amount that is rain. */
  rainIn: number;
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

/** A total stands with all its hours while any of them is to come. */
function hazardsLeft(hazards: Hazard[], hours: Hour[], from: number) {
  const lasting = hazards.filter(
    hazard =>
      hazard.spans.length === 0 || (isOfSum(hazard) && hazard.spans.some(({ to }) => to > from)),
  );
  return mergeHazards([...hours.flatMap(hazardsOfHour), ...lasting]);
}

/** The high is the whole day's. All else is of the hours from `from` on. */
function summarize(forecast: Forecast, day: Day, from: number): DaySummary {
  const { date } = day;
  const { hours: allHours, daily, isWhole, hazards } = evidenceOf(forecast, day);
  const hours = allHours.filter(({ time }) => time >= from);
  const isPartGone = isWhole && hours.length < allHours.length;
  const dailyWind = isPartGone ? undefined : daily;
  const sun = sunOn(placeWithId(forecast.placeId), date);
  const facts = factsOf(forecast, hours, daily);
  const byDaylight = facts.filter(({ time }) => isDaylight(time, sun));
  const cover = usualCover(byDaylight) ?? usualCover(facts);
  const untimed = daily && !isWhole ? fallsOf(asOneHour(daily)) : [];
  const windiest = maxBy([...(dailyWind ? [dailyWind] : []), ...hours], ({ windMph }) => windMph);
  const nightLowF = lowDuring(
    forecast,
    leftOf(nightAfter(date), Math.max(from, forecast.fetchedAt)),
  );
  const amounts =
    hours.some(({ amountIn }) => amountIn !== null) || !daily ? hours : [asOneHour(daily)];
  return {
    ...outlookOf(facts, isPartGone ? hazardsLeft(hazards, hours, from) : hazards, cover, untimed),
    date,
    highF: max([daily?.highF, highest(allHours, 'tempF')]) ?? null,
    lowF: nightLowF ?? daily?.lowF ?? lowest(allHours, 'tempF'),
    lowOf: nightLowF === null ? 'day' : 'night',
    hasGaps: !isWhole && allHours.some(hasSky),
    windMph: windiest?.windMph ?? null,
    windDirDeg: windiest?.windDirDeg ?? null,
    gustMph: max([dailyWind?.gustMph, highest(hours, 'gustMph')]) ?? null,
    chance: highest(hours, 'chance') ?? daily?.chance ?? null,
    amountIn: total(amounts.map(hour => hour.amountIn)),
    rainIn: total(amounts.map(rainInchesOf)) ?? 0,
    snowIn: total(hours.map(hour => hour.snowIn)) ?? daily?.snowIn ?? null,
  };
}

const summariesOn = onceEachKey((forecast: Forecast, date: string) => {
  const day = forecast.days.find(candidate => candidate.date === date);
  return onceEachValue((from: number) => day && summarize(forecast, day, from));
});

export const summaryOn = (forecast: Forecast | undefined, date: string) =>
  forecast && summariesOn(forecast, date)(0);

/** The same, of only what is still to come. */
export const summaryAsOf = (forecast: Forecast, date: string, now: number) =>
  summariesOn(forecast, date)(trailDate(now) === date ? startOfHour(now) : 0);
