import memoize from 'lodash/memoize';
import { trailDate, trailHour } from '../trail/calendar';
import { hazardsAt, summaryOn } from './daySummary';
import { fallsOf, hasSky, type Fall } from './falls';
import type { Cover, Forecast } from './forecast';
import { mergeHazards, type Hazard } from './hazards';
import { hoursBetween } from './hours';
import { onceEach } from './onceEach';
import { outlookOf, usualCover } from './outlook';
import { spanOfHour } from './spans';

/** A daily high stands for these hours, and the low for the others. */
const WARM_HOURS = { from: 9, to: 18 };

/** All that a forecast says of one hour. Daily figures stand for the hours that it lacks. */
export interface Reading {
  forecast: Forecast;
  time: number;
  tempF: number | null;
  cover: Cover | null;
  falls: Fall[];
  /** What falls at some time of that day. */
  untimedFalls: Fall[];
  hazards: Hazard[];
  /** False if nothing is known of its sky. */
  isKnown: boolean;
}

function read(forecast: Forecast, time: number): Reading | undefined {
  const date = trailDate(time);
  const summary = summaryOn(forecast, date);
  const day = forecast.days.find(one => one.date === date);
  if (!summary || !day) return undefined;
  const { from, to } = spanOfHour({ time });
  const [hour] = hoursBetween(forecast, from, to);
  // An observed hour was measured somewhere else, so the next one stands for it.
  if (hour?.isObserved) return readingAt(forecast, to);

  const hasOwnSky = hour !== undefined && hasSky(hour);
  const isWarm = trailHour(time) >= WARM_HOURS.from && trailHour(time) < WARM_HOURS.to;
  const untimed = summary.hazards.filter(({ spans }) => spans.length === 0);
  return {
    forecast,
    time,
    tempF: hour ? hour.tempF : isWarm ? day.highF : day.lowF,
    cover: hour ? hour.cover : day.cover,
    falls: hour ? fallsOf(hour) : [],
    untimedFalls: summary.spells.filter(({ spans }) => spans.length === 0).map(({ kind }) => kind),
    hazards: hour ? [...hazardsAt(forecast, hour), ...untimed] : untimed,
    isKnown: hasOwnSky || (summary.sky !== null && !summary.hasGaps),
  };
}

const readingsOf = onceEach((forecast: Forecast) =>
  memoize((time: number) => read(forecast, time)),
);

export const readingAt = (forecast: Forecast | undefined, time: number): Reading | undefined =>
  forecast && readingsOf(forecast)(time);

/** The cover, which shows only if nothing falls, is the usual one of `typical`. */
export const outlookOfReadings = (readings: Reading[], typical = readings) =>
  outlookOf(
    readings,
    mergeHazards(readings.flatMap(({ hazards }) => hazards)),
    usualCover(typical) ?? usualCover(readings),
    readings.flatMap(({ untimedFalls }) => untimedFalls),
  );
