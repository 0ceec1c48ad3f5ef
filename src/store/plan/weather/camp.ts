// What a night comes to. A day of the plan and a stop that could be chosen are both told from here.
import compact from 'lodash/compact';
import min from 'lodash/min';
import type { ForecastsById } from '../../forecasts/forecast';
import { lowDuring, nightAfter } from '../../forecasts/night';
import { readingAt } from '../../forecasts/reading';
import type { Fallen } from '../../rainfall/rainfall';
import { leftOf } from '../../trail/spans';
import type { Spot } from '../route/spot';
import type { Walk } from '../route/walk';
import { hoursIn, meetAlong, meetAt, meetStaying } from './weatherMet';
import { sumUp, type WeatherMet } from './weatherSum';

/** What is on the phone. */
export type Held = Fallen & { forecasts: ForecastsById };

/** As on its place's Detail. A site's is only ever its own. */
function nightLowAt(spot: Spot, date: string, now: number, forecasts: ForecastsById) {
  const night = leftOf(nightAfter(date), now);
  const nearest = () => meetAt(spot, night.from, forecasts).readings.map(one => one.forecast);
  const lows = (spot.siteId ? compact([forecasts[spot.siteId]]) : nearest()).map(forecast => {
    const temps = () => hoursIn(night).map(time => readingAt(forecast, time)?.tempF ?? null);
    // With only daily figures, the next day's low is that of this night.
    return lowDuring(forecast, night) ?? (temps().includes(null) ? null : min(temps()));
  });
  return min(lows) ?? null;
}

export interface Camp extends WeatherMet {
  beginsAt: number;
  /** Of the whole night, which may go on after the hiker has left. */
  lowF: number | null;
}

/** From arriving until `endsAt`. With no walk, the day is spent there too, and camp begins at 6 PM. */
export function campAfter(
  { to, miles, arrivesAt }: Walk,
  { date, endsAt }: { date: string; endsAt: number },
  { forecasts }: Held,
  now: number,
): Camp {
  const beginsAt = miles > 0 ? arrivesAt : Math.max(arrivesAt, nightAfter(date).from);
  const weather = sumUp(meetStaying(to, leftOf({ from: beginsAt, to: endsAt }, now), forecasts));
  const nightLowF = endsAt > beginsAt ? nightLowAt(to, date, now, forecasts) : null;
  const lowF = nightLowF === null ? null : Math.min(nightLowF, weather.lowestF ?? Infinity);
  return { ...weather, beginsAt, lowF };
}

/** By the timetable. */
export const weatherOfWalk = (walk: Walk, forecasts: ForecastsById, now: number) =>
  sumUp(meetAlong(walk, leftOf({ from: walk.departsAt, to: walk.arrivesAt }, now), forecasts));
