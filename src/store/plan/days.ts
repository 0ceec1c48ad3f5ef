import minBy from 'lodash/minBy';
import { isLessCertain, type Clock, type ForecastsById } from '../forecasts/forecast';
import { nightAfter } from '../forecasts/night';
import type { RainfallByFord } from '../rainfall/rainfall';
import { instantOf, startOfHour } from '../trail/calendar';
import { fordsBetween } from '../trail/landmarks';
import { milesBetween } from '../trail/miles';
import { REACH_MI } from '../trail/range';
import { onceEach, onceEachKey, untilChanged } from '../trail/remember';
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
  isToday: boolean;
  /** Of the hours still to come, from this day's departure until the next day's. */
  weather: WeatherMet;
  /** What is left before today's departure. */
  before?: WeatherMet;
  advice?: Advice;
  /** Until the day's walk has ended. */
  fordings: Fording[];
  lowF: number | null;
  isColdest: boolean;
  isLessCertain: boolean;
  arrivesAfterDark: boolean;
  endsHike: boolean;
}

/** Where the hiker is staying, or last stayed. */
export function lastStay({ legs }: Timeline, now: number): Spot {
  const walk = latestWalk(legs, now);
  return walk && now < walk.arrivesAt ? walk.from : spotAt(legs, now);
}

/** All that a day depends on, apart from what is on the phone. */
interface Terms {
  leg: Leg;
  /** The last walk before it, which may run on into it. */
  earlier?: Leg;
  /** Until the day has begun, its beginning. */
  now: number;
  /** For a day with a ford, the hour that it really is. */
  thisHour?: number;
  isToday: boolean;
  endMile: number;
}

const termsOf = (leg: Leg, { legs, end }: Timeline, { now, today }: Clock): Terms => ({
  leg,
  earlier: legs.filter(one => one.date < leg.date && isWalk(one)).at(-1),
  now: Math.max(now, Math.min(instantOf(leg.date, 0), leg.departsAt)),
  thisHour: fordsBetween(leg.from.mile, leg.to.mile).length > 0 ? startOfHour(now) : undefined,
  isToday: leg.date === today,
  endMile: end.mile,
});

function dayOf({ forecasts, rainfall }: Held, terms: Terms): PlanDay {
  const { leg, earlier, now, isToday } = terms;
  const { date, departsAt, endsAt } = leg;
  const legs = earlier ? [earlier, leg] : [leg];
  const meet = (from: number, to: number) => meetAlong(legs, { from, to }, forecasts);
  const dayEndsAt = Math.max(nightAfter(date).from, leg.arrivesAt);
  const weather = sumUp(meet(Math.max(departsAt, now), endsAt), dayEndsAt);
  return {
    leg,
    isToday,
    weather,
    isLessCertain: weather.forecasts.some(forecast => isLessCertain(forecast, date)),
    before: isToday && now < departsAt ? sumUp(meet(now, departsAt)) : undefined,
    advice: adviceFor(leg, forecasts, Math.max(now, earlier?.arrivesAt ?? now)),
    fordings: now < leg.arrivesAt ? fordingsOf(leg, rainfall, terms.thisHour ?? now) : [],
    lowF: nightLowAt(leg.to, date, now, forecasts),
    isColdest: false,
    arrivesAfterDark: isWalk(leg) && leg.arrivesAt > sunAt(leg.to, date).dark,
    endsHike: leg.to.mile === terms.endMile,
  };
}

// An edit, or a minute passing, leaves most days as they were, and so their rows too.
const dayOn = onceEachKey((held: Held, _date: string) =>
  untilChanged((terms: Terms) => dayOf(held, terms)),
);

const asColdest = onceEach((day: PlanDay): PlanDay => ({ ...day, isColdest: true }));

/** From today, within 100 miles. The last night of a hike that has ended stays until its morning. */
export function daysOf(timeline: Timeline, held: Held, clock: Clock): PlanDay[] {
  const here = lastStay(timeline, clock.now);
  const last = timeline.legs.at(-1);
  const days = timeline.legs
    .filter(leg => leg.date >= clock.today || (leg === last && clock.now < leg.endsAt))
    .filter(({ to }) => milesBetween(here.mile, to.mile) <= REACH_MI)
    .map(leg => dayOn(held, leg.date)(termsOf(leg, timeline, clock)));
  const cold = days.filter(
    ({ leg, lowF }) => lowF !== null && lowF <= COLD_NIGHT_F && !roadOf(leg.to),
  );
  const coldest = minBy(cold, 'lowF');
  return days.map(day => (day === coldest ? asColdest(day) : day));
}
