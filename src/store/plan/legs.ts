import minBy from 'lodash/minBy';
import { addDays, HOUR_MS, instantOf, trailDate } from '../trail/calendar';
import { milesAhead } from '../trail/miles';
import { isSite, PLACES, TRAIL_LENGTH_MI, type Place } from '../trail/places';
import { REACH_MI, type Direction } from '../trail/range';
import type { Start } from './plan';

const DAY_BEGINS = 8;
const WALKING_HOURS = 10;
const MOST_DAYS = 15;

/** One day's walk. */
export interface Leg {
  date: string;
  fromMile: number;
  toMile: number;
  miles: number;
  beginsAt: number;
  mph: number;
  /** Those on the way, in walking order, without the stop. */
  passed: Place[];
  /** None at the trail's end, or for a night spent where the start was set, between sites. */
  stop?: Place;
  endsTrail: boolean;
}

export const reachedAt = (leg: Leg, miles: number) => leg.beginsAt + (miles / leg.mph) * HOUR_MS;

export function mileAt(leg: Leg, time: number) {
  const walked = Math.min((Math.max(time - leg.beginsAt, 0) / HOUR_MS) * leg.mph, leg.miles);
  return leg.fromMile + Math.sign(leg.toMile - leg.fromMile) * walked;
}

/** Every day from the start to the trail's end. */
function* walk(start: Start, pace: number, direction: Direction): Generator<Leg> {
  const endMile = direction === 'NOBO' ? TRAIL_LENGTH_MI : 0;
  const places = direction === 'NOBO' ? PLACES : [...PLACES].reverse();
  const mph = pace / WALKING_HOURS;
  let [date, fromMile] = [start.leaveOn, start.mile];
  while (fromMile !== endMile) {
    const ahead = (mile: number) => milesAhead(fromMile, mile, direction);
    const near = places.filter(({ mile }) => Math.abs(mile - fromMile) <= REACH_MI);
    const morning = instantOf(date, DAY_BEGINS);
    const beginsAt = date === trailDate(start.setAt) ? Math.max(morning, start.setAt) : morning;
    const hours = Math.max(WALKING_HOURS - (beginsAt - morning) / HOUR_MS, 0);
    // Only a short first day may end where it began, and a day of no hours must.
    const mayEndAt = (mile: number) =>
      ahead(mile) === 0 ? hours < WALKING_HOURS : ahead(mile) > 0 && hours > 0;
    const sites = near.filter(isSite);
    const choices = [...sites.map(({ mile }) => mile), endMile].filter(mayEndAt);
    // In whole thousandths of a mile, so that a tie is one: the first, the shorter day, wins it.
    const miss = (mile: number) => Math.round(Math.abs(ahead(mile) - hours * mph) * 1000);
    const toMile = minBy(choices, miss) ?? fromMile;
    const stop = sites.find(({ mile }) => mile === toMile);
    const miles = ahead(toMile);
    const passed = near.filter(
      one => one !== stop && ahead(one.mile) > 0 && ahead(one.mile) <= miles,
    );
    const endsTrail = toMile === endMile;
    yield { date, fromMile, toMile, miles, beginsAt, mph, passed, stop, endsTrail };
    [date, fromMile] = [addDays(date, 1), toMile];
  }
}

export type Itinerary = ReturnType<typeof legsFrom>;

/** The days to show, and the mile at which today begins if the pace was kept. */
export function legsFrom(start: Start, pace: number, direction: Direction, today: string) {
  const legs: Leg[] = [];
  let todayMile = start.mile;
  for (const leg of walk(start, pace, direction)) {
    if (leg.date < today) todayMile = leg.toMile;
    else if (leg.date >= addDays(today, MOST_DAYS)) break;
    else if (milesAhead(todayMile, leg.toMile, direction) > REACH_MI) break;
    else legs.push(leg);
  }
  return { start, legs, todayMile };
}
