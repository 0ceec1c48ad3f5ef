import dropWhile from 'lodash/dropWhile';
import max from 'lodash/max';
import minBy from 'lodash/minBy';
import { isLessCertain, type Clock } from '../../forecasts/forecast';
import { mergeHazards, type Hazard } from '../../forecasts/hazards';
import { MORNING_BEGINS } from '../../forecasts/night';
import { recentSnowAt } from '../../rainfall/recentSnow';
import { instantOf, startOfHour } from '../../trail/calendar';
import { fordsBetween } from '../../trail/crossings';
import { milesBetween } from '../../trail/miles';
import { REACH_MI } from '../../trail/range';
import { onceEachKey, untilChanged } from '../../trail/remember';
import { covers, leftOf, type Span } from '../../trail/spans';
import { trailMilesOf } from '../../trail/way';
import { crossingsOf, ridgeOf, type Crossing } from '../route/crossings';
import { hasLeft, type Leg, type Timeline } from '../route/legs';
import { isSameSpot, roadOf } from '../route/spot';
import { endsAfterDark } from '../route/stops';
import { isWalk } from '../route/walk';
import { whereaboutsAt, type Whereabouts } from '../route/whereabouts';
import { campAfter, type Camp, type Held } from './camp';
import { fordingsOf, type Fording } from './fordings';
import { airOn, type RidgeAir } from './ridgeAir';
import { ridgesConcerned, type RidgeConcern } from './ridgeRisks';
import { idsServing } from './saving';
import { meetAlong, meetAnywhere, meetStaying, type HourMet } from './weatherMet';
import { hasForecast, sumUp, withAllOf, type WeatherMet } from './weatherSum';

const COLD_NIGHT_F = 45;
const LONG_RIDGE_MI = 0.8;

/** All its weather is of the hours still to come. */
export interface PlanDay {
  leg: Leg;
  isToday: boolean;
  /** Its miles are open: the hiker may be on any of them in these hours. */
  open?: Span & { isOnTheWay: boolean };
  /** From departure to arrival, or on a day with no walk, until 6 PM. */
  walk: WeatherMet;
  /** From then until the next day's departure. */
  camp: Camp;
  /** The walk's hazards, and those of its open miles. */
  hazardsByDay: Hazard[];
  /** The timetable's hours, with all that the open miles have or lack too. */
  weather: WeatherMet;
  /** What is left before today's departure, with its low while it is still night or it is cold. */
  before?: WeatherMet & { lowF: number | null };
  ridges: RidgeConcern[];
  /** The long ones that are not concerned. */
  otherRidges: RidgeAir[];
  fordings: Fording[];
  /** The most that any place of the walk has had in the 3 days before it, from 3 in. */
  recentSnowIn: number | null;
  /** Which of its nights is the week's coldest: its own, or the one that is ending. */
  coldest?: 'camp' | 'before';
  isLessCertain: boolean;
  arrivesAfterDark: boolean;
  endsHike: boolean;
}

/** All that a day depends on, apart from what is on the phone. */
interface Terms {
  leg: Leg;
  /** This hour. For a day to come it matters only to a ford, and is otherwise 0. */
  now: number;
  isToday: boolean;
  open: PlanDay['open'];
  hasYetToLeave: boolean;
  endMile: number;
}

function termsOf(leg: Leg, { end }: Timeline, whereabouts: Whereabouts, clock: Clock): Terms {
  const { isOnTheWay, openUntil } = whereabouts;
  const now = startOfHour(clock.now);
  const hasFord = fordsBetween(leg.from.mile, leg.to.mile).length > 0;
  const isOpen = leg === whereabouts.leg;
  return {
    leg,
    now: leg.date <= clock.today || hasFord ? now : 0,
    isToday: leg.date === clock.today,
    open: isOpen ? { from: now, to: openUntil, isOnTheWay } : undefined,
    hasYetToLeave: isOpen && clock.now < leg.departsAt,
    endMile: end.mile,
  };
}

/** An hour before leaving whose hazards the hiker has, as bad or worse, where they are. */
function isToldBy(before: WeatherMet, { time, readings }: HourMet) {
  const hazards = readings.flatMap(reading => reading.hazards);
  const isTold = (hazard: Hazard) =>
    before.hazards.some(
      told =>
        told.kind === hazard.kind &&
        covers(told.spans, time) &&
        mergeHazards([told, hazard])[0]?.figure === told.figure,
    );
  const isWhollyBefore = before.hours.some(hour => hour.time === time && hour.share === 1);
  return isWhollyBefore && hazards.length > 0 && hazards.every(isTold);
}

const isCold = (lowF?: number | null) => (lowF ?? Infinity) <= COLD_NIGHT_F;

function withLow(met: WeatherMet, date: string, now: number) {
  const isStillNight = now < instantOf(date, MORNING_BEGINS);
  return { ...met, lowF: isStillNight || isCold(met.lowestF) ? met.lowestF : null };
}

const isLong = ({ ridge }: Crossing) => milesBetween(ridge.fromMile, ridge.toMile) >= LONG_RIDGE_MI;

function recentSnowOn(leg: Leg, held: Held, now: number) {
  const ids = isWalk(leg) ? idsServing(...trailMilesOf(leg.from.mile, leg.to.mile)) : [];
  const until = Math.max(leg.departsAt, now);
  return max(ids.map(id => recentSnowAt(id, until, held.forecasts, held))) ?? null;
}

function dayOf(held: Held, { leg, now, isToday, open, ...terms }: Terms): PlanDay {
  const { date, departsAt, arrivesAt } = leg;
  const { forecasts } = held;
  const stay = (to: number, from = now) =>
    meetStaying(leg.from, leftOf({ from, to }, now), forecasts);
  const camp = campAfter(leg, leg, held, now);
  const before = terms.hasYetToLeave ? withLow(sumUp(stay(departsAt)), date, now) : undefined;

  function hoursOfWalk() {
    if (!isWalk(leg)) return stay(Math.min(camp.beginsAt, leg.endsAt), departsAt);
    const span = leftOf({ from: departsAt, to: arrivesAt }, now);
    return (open?.isOnTheWay ? meetAnywhere : meetAlong)(leg, span, forecasts);
  }
  const walk = sumUp(hoursOfWalk());
  const openHours = open && isWalk(leg) ? meetAnywhere(leg, open, forecasts) : [];
  const anywhere = sumUp(openHours.filter(hour => !before || !isToldBy(before, hour)));
  const weather = withAllOf(sumUp([...walk.hours, ...camp.hours]), anywhere);
  const ridges = ridgesConcerned(leg, forecasts, now, open);
  const concerned = ridges.map(ridgeOf);
  return {
    leg,
    isToday,
    open,
    walk,
    camp,
    hazardsByDay: mergeHazards([...walk.hazards, ...anywhere.hazards]),
    weather,
    before,
    ridges,
    otherRidges: crossingsOf(leg)
      .filter(one => isLong(one) && !concerned.includes(one.ridge))
      .map(one => airOn(one, forecasts, now)),
    recentSnowIn: recentSnowOn(leg, held, now),
    fordings: fordingsOf(leg, held.byFord, now, open),
    isLessCertain:
      hasForecast(weather) && weather.forecasts.some(forecast => isLessCertain(forecast, date)),
    arrivesAfterDark: endsAfterDark(leg, date),
    endsHike: leg.to.mile === terms.endMile,
  };
}

// An edit, or an hour passing, leaves most days as they were, and so their rows too.
const dayOn = onceEachKey((held: Held, _date: string) =>
  untilChanged((terms: Terms) => dayOf(held, terms)),
);

const withColdest = onceEachKey((day: PlanDay, coldest: PlanDay['coldest']) => ({
  ...day,
  coldest,
}));

/** The coldest of the nights that are not spent at a road, if it is cold. */
function markColdest(days: PlanDay[]) {
  const nights = days.flatMap(day => [
    { day, part: 'before' as const, spot: day.leg.from, lowF: day.before?.lowF },
    { day, part: 'camp' as const, spot: day.leg.to, lowF: day.camp.lowF },
  ]);
  const cold = nights.filter(({ spot, lowF }) => isCold(lowF) && !roadOf(spot));
  const coldest = minBy(cold, 'lowF');
  return days.map(day => (day === coldest?.day ? withColdest(day, coldest.part) : day));
}

/** A trip is not spent in the car park, before its first walk or after its last. */
const isAtTheCar = (leg: Leg, { end }: Timeline) =>
  !!roadOf(leg.morning) &&
  !hasLeft(leg) &&
  (leg.rest === 'waiting' || isSameSpot(leg.morning, end));

/** From the open day, within 100 miles. The last night of a hike that has ended stays until its morning. */
export function daysOf(timeline: Timeline, held: Held, clock: Clock): PlanDay[] {
  const whereabouts = whereaboutsAt(timeline, clock);
  const { leg: open, spot } = whereabouts;
  const left = open
    ? timeline.legs.filter(({ date }) => date >= open.date)
    : timeline.legs.slice(-1).filter(({ endsAt }) => clock.now < endsAt);
  const legs = left.filter(({ to }) => milesBetween(spot.mile, to.mile) <= REACH_MI);
  const days = dropWhile(legs, leg => isAtTheCar(leg, timeline)).map(leg =>
    dayOn(held, leg.date)(termsOf(leg, timeline, whereabouts, clock)),
  );
  return markColdest(days);
}

/** For a plan that is only being considered, whose days must not push the real ones out of memory. */
export function previewDays(legs: Leg[], timeline: Timeline, held: Held, clock: Clock) {
  const whereabouts = whereaboutsAt(timeline, clock);
  return legs.map(leg => dayOf(held, termsOf(leg, timeline, whereabouts, clock)));
}
