import dropWhile from 'lodash/dropWhile';
import minBy from 'lodash/minBy';
import { isLessCertain, type Clock } from '../../forecasts/forecast';
import { MORNING_BEGINS } from '../../forecasts/night';
import { instantOf, startOfHour } from '../../trail/calendar';
import { fordsBetween } from '../../trail/landmarks';
import { milesBetween } from '../../trail/miles';
import { REACH_MI } from '../../trail/range';
import { onceEachKey, untilChanged } from '../../trail/remember';
import type { Fording } from './fordings';
import { hasLeft, type Leg, type Timeline } from '../route/legs';
import { campAfter, outcomeOf, toCome, type Camp, type Held } from './outcome';
import { ridgesConcerned, risksOf, withWholeDay, type RidgeConcern } from './ridgeRisks';
import { isSameSpot, roadOf, type Spot } from '../route/spot';
import { sunAt } from '../route/stops';
import { isWalk, latestWalk, spotAt } from '../route/walk';
import { meetAlong } from './weatherMet';
import { hasForecast, sumUp, type WeatherMet } from './weatherSum';

const COLD_NIGHT_F = 45;

/** All its weather is of the hours still to come. */
export interface PlanDay {
  leg: Leg;
  isToday: boolean;
  /** From departure to arrival, or on a day with no walk, until 6 PM. */
  walk: WeatherMet;
  /** From then until the next day's departure. */
  camp: Camp;
  /** Both together. */
  weather: WeatherMet;
  /** What is left before today's departure. */
  before?: WeatherMet & { isStillNight: boolean };
  ridges: RidgeConcern[];
  fordings: Fording[];
  /** Which of its nights is the week's coldest: its own, or the one that is ending. */
  coldest?: 'camp' | 'before';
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
  /** A walk of an earlier day that runs on into it. */
  earlier?: Leg;
  /** This hour. For a day to come it matters only to a ford, and is otherwise 0. */
  now: number;
  isToday: boolean;
  hasYetToLeave: boolean;
  endMile: number;
}

function termsOf(leg: Leg, { legs, end }: Timeline, { now, today }: Clock): Terms {
  const midnight = instantOf(leg.date, 0);
  const hasFord = fordsBetween(leg.from.mile, leg.to.mile).length > 0;
  return {
    leg,
    earlier: legs.find(one => one.date < leg.date && isWalk(one) && one.arrivesAt > midnight),
    now: leg.date <= today || hasFord ? startOfHour(now) : 0,
    isToday: leg.date === today,
    hasYetToLeave: now < leg.departsAt,
    endMile: end.mile,
  };
}

function dayOf(held: Held, { leg, earlier, now, isToday, ...terms }: Terms): PlanDay {
  const { date, departsAt } = leg;
  const meet = (from: number, to: number) =>
    sumUp(meetAlong(earlier ? [earlier, leg] : [leg], toCome(from, to, now), held.forecasts));
  const outcome = outcomeOf(leg, date, held, now);
  const isStillWalking = earlier && leg.rest === 'stillWalking';
  const camp = campAfter(
    isStillWalking ? earlier : leg,
    leg,
    held,
    Math.max(now, isStillWalking ? departsAt : 0),
  );
  // A walk that runs past the next departure is told on the next day from then on.
  const isOwnWalk = leg.miles > 0 && leg.arrivesAt <= leg.endsAt;
  const walk = isOwnWalk ? outcome.onTheWay : meet(departsAt, Math.min(camp.beginsAt, leg.endsAt));
  const weather = sumUp([...walk.hours, ...camp.hours]);
  const risks = risksOf(leg, date, held.forecasts, now)
    .filter(({ near }) => isToday || near.length > 0)
    .map(risk => withWholeDay(risk, date, held.forecasts, now));
  const isStillNight = now < instantOf(date, MORNING_BEGINS);
  const { dark } = sunAt(leg.to, date);
  return {
    leg,
    isToday,
    walk,
    camp,
    weather,
    before: isToday && terms.hasYetToLeave ? { ...meet(now, departsAt), isStillNight } : undefined,
    ridges: ridgesConcerned(risks, isToday && now < dark ? dark : undefined),
    fordings: outcome.fordings,
    isLessCertain:
      hasForecast(weather) && weather.forecasts.some(forecast => isLessCertain(forecast, date)),
    arrivesAfterDark: outcome.isAfterDark,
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
    {
      day,
      part: 'before' as const,
      spot: day.leg.from,
      lowF: day.before?.isStillNight ? day.before.lowestF : null,
    },
    { day, part: 'camp' as const, spot: day.leg.to, lowF: day.camp.lowF },
  ]);
  const cold = nights.filter(
    ({ spot, lowF }) => lowF !== null && lowF <= COLD_NIGHT_F && !roadOf(spot),
  );
  const coldest = minBy(cold, 'lowF');
  return days.map(day => (day === coldest?.day ? withColdest(day, coldest.part) : day));
}

/** A trip is not spent in the car park, before its first walk or after its last. */
const isAtTheCar = (leg: Leg, { end }: Timeline) =>
  !!roadOf(leg.morning) &&
  !hasLeft(leg) &&
  (leg.rest === 'waiting' || isSameSpot(leg.morning, end));

/** From today, within 100 miles. The last night of a hike that has ended stays until its morning. */
export function daysOf(timeline: Timeline, held: Held, clock: Clock): PlanDay[] {
  const here = lastStay(timeline, clock.now);
  const last = timeline.legs.at(-1);
  const legs = timeline.legs
    .filter(leg => leg.date >= clock.today || (leg === last && clock.now < leg.endsAt))
    .filter(({ to }) => milesBetween(here.mile, to.mile) <= REACH_MI);
  const days = dropWhile(legs, leg => isAtTheCar(leg, timeline)).map(leg =>
    dayOn(held, leg.date)(termsOf(leg, timeline, clock)),
  );
  return markColdest(days);
}

/** For a plan that is only being considered, whose days must not push the real ones out of memory. */
export const previewDays = (legs: Leg[], timeline: Timeline, held: Held, clock: Clock) =>
  legs.map(leg => dayOf(held, termsOf(leg, timeline, clock)));
