import minBy from 'lodash/minBy';
import type { Clock, ForecastsById } from '../forecasts/forecast';
import { nightAfter } from '../forecasts/night';
import type { RainfallByFord } from '../rainfall/rainfall';
import { milesBetween } from '../trail/miles';
import { REACH_MI } from '../trail/range';
import { adviceFor, type Advice } from './advice';
import { fordingsOf, type Fording } from './fordings';
import { isWalk, latestWalk, spotAt, type Leg, type Timeline } from './legs';
import { roadOf, type Spot } from './spot';
import { sunAt } from './stops';
import { meetAlong, nightLowAt, sumUp, type WeatherMet } from './weatherMet';

const COLD_NIGHT_F = 45;

/** What is on the phone. */
export type Held = { forecasts: ForecastsById; rainfall: RainfallByFord };

export interface PlanDay {
  leg: Leg;
  /** Of the hours still to come, from this day's departure until the next day's. */
  weather: WeatherMet;
  /** What is left before today's departure. */
  before?: WeatherMet;
  advice?: Advice;
  /** Until the day's walk has ended. */
  fordings: Fording[];
  lowF: number | null;
  isColdest: boolean;
  arrivesAfterDark: boolean;
  endsHike: boolean;
}

/** Where the hiker is staying, or last stayed. */
export function lastStay({ legs }: Timeline, now: number): Spot {
  const walk = latestWalk(legs, now);
  return walk && now < walk.arrivesAt ? walk.from : spotAt(legs, now);
}

function dayOf(leg: Leg, timeline: Timeline, { forecasts, rainfall }: Held, { now, today }: Clock) {
  const { date, departsAt, endsAt } = leg;
  const meet = (from: number, to: number) => meetAlong(timeline.legs, { from, to }, forecasts);
  const freeAt = timeline.legs[timeline.legs.indexOf(leg) - 1]?.arrivesAt ?? now;
  const isEarly = date === today && now < departsAt;
  const dayEndsAt = Math.max(nightAfter(date).from, leg.arrivesAt);
  return {
    leg,
    weather: sumUp(meet(Math.max(departsAt, now), endsAt), dayEndsAt),
    before: isEarly ? sumUp(meet(now, departsAt)) : undefined,
    advice: adviceFor(leg, forecasts, Math.max(now, freeAt)),
    fordings: now < leg.arrivesAt ? fordingsOf(leg, rainfall) : [],
    lowF: nightLowAt(leg.to, date, now, forecasts),
    isColdest: false,
    arrivesAfterDark: isWalk(leg) && leg.arrivesAt > sunAt(leg.to, date).dark,
    endsHike: leg.to.mile === timeline.end.mile,
  };
}

/** From today, within 100 miles. The last night of a hike that has ended stays until its morning. */
export function daysOf(timeline: Timeline, held: Held, clock: Clock): PlanDay[] {
  const here = lastStay(timeline, clock.now);
  const last = timeline.legs.at(-1);
  const days = timeline.legs
    .filter(leg => leg.date >= clock.today || (leg === last && clock.now < leg.endsAt))
    .filter(({ to }) => milesBetween(here.mile, to.mile) <= REACH_MI)
    .map(leg => dayOf(leg, timeline, held, clock));
  const cold = days.filter(
    ({ leg, lowF }) => lowF !== null && lowF <= COLD_NIGHT_F && !roadOf(leg.to),
  );
  const coldest = minBy(cold, 'lowF');
  return days.map(day => (day === coldest ? { ...day, isColdest: true } : day));
}
