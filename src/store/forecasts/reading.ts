import { HOUR_MS, trailDate, trailHour } from '../trail/calendar';
import { onceEachKey } from '../trail/remember';
import { evidenceOf } from './dayEvidence';
import { summaryOn } from './daySummary';
import { hasSky, type Fall } from './falls';
import { dayIn, type Forecast, type Hour } from './forecast';
import { asOneHour, hazardsOfDay, isOfSum, type Hazard } from './hazards';
import { hoursBetween } from './hours';
import { hazardsAt } from './sums';
import { factsAt, type HourFacts } from './unknowns';

/** A daily high stands for these hours, and the low for the others. */
const WARM_HOURS = { from: 9, to: 18 };

/** All that a forecast says of one hour. Daily figures stand for the hours that it lacks. */
export interface Reading extends HourFacts {
  forecast: Forecast;
  tempF: number | null;
  /** The hour's own figures, if it has them. */
  hour?: Hour;
  chance: number | null;
  /** What falls at some time of that day. */
  untimedFalls: Fall[];
  /** Snow and heavy rain have no figure, since a place's total is for its whole day or night. */
  hazards: Hazard[];
  /** False if nothing is known of its sky. */
  isKnown: boolean;
  /** False if its sky is only that of the whole day. */
  isHourly: boolean;
}

const withoutTotal = (hazard: Hazard) => (isOfSum(hazard) ? { ...hazard, figure: null } : hazard);

/** Those of a day that only its daily figures show. Most days have none, and need no summing up. */
const untimedHazardsOn = onceEachKey((forecast: Forecast, date: string) => {
  const day = dayIn(forecast, date);
  if (!day || hazardsOfDay(day).length === 0) return [];
  const { hazards } = evidenceOf(forecast, day);
  return hazards.filter(({ spans }) => spans.length === 0).map(withoutTotal);
});

function read(forecast: Forecast, time: number): Reading | undefined {
  const date = trailDate(time);
  const [hour] = hoursBetween(forecast, time, time + HOUR_MS);
  // An observed hour was measured somewhere else, so the next one stands for it.
  if (hour?.isObserved) return readingAt(forecast, time + HOUR_MS);
  const untimed = untimedHazardsOn(forecast, date);
  const timed = hour && {
    ...factsAt(forecast, hour),
    forecast,
    hour,
    tempF: hour.tempF,
    chance: hour.chance,
    untimedFalls: [],
    hazards: hazardsAt(forecast, hour).map(withoutTotal).concat(untimed),
    isKnown: true,
    isHourly: true,
  };
  if (hour && hasSky(hour)) return timed;

  const day = dayIn(forecast, date);
  const summary = summaryOn(forecast, date);
  if (!day || !summary) return undefined;
  const isWarm = trailHour(time) >= WARM_HOURS.from && trailHour(time) < WARM_HOURS.to;
  return {
    forecast,
    time,
    tempF: timed?.tempF ?? (isWarm ? day.highF : day.lowF),
    cover: factsAt(forecast, asOneHour(day)).cover,
    unknown: summary.unknown,
    chance: summary.chance,
    falls: [],
    untimedFalls: summary.spells.filter(({ spans }) => spans.length === 0).map(({ kind }) => kind),
    hazards: timed?.hazards ?? untimed,
    isKnown: hasSky(asOneHour(day)) && !summary.hasGaps,
    isHourly: false,
  };
}

const readOnce = onceEachKey(read);

export const readingAt = (forecast: Forecast | undefined, time: number): Reading | undefined =>
  forecast && readOnce(forecast, time);
