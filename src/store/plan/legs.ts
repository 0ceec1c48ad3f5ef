import minBy from 'lodash/minBy';
import { addDays, HOUR_MS, instantOf, trailDate } from '../trail/calendar';
import { milesAhead } from '../trail/miles';
import { PLACES, SHELTERS, TRAIL_LENGTH_MI, type Place } from '../trail/places';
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

const inWalkingOrder = (places: readonly Place[], direction: Direction) =>
  direction === 'NOBO' ? places : [...places].reverse();

/** Every day from the start to the trail's end. */
function* walk(start: Start, pace: number, direction: Direction): Generator<Leg> {
  const endMile = direction === 'NOBO' ? TRAIL_LENGTH_MI : 0;
  const places = inWalkingOrder(PLACES, direction);
  const stops: { mile: number; site?: Place }[] = [
    ...inWalkingOrder(SHELTERS, direction).map(site => ({ mile: site.mile, site })),
    { mile: endMile },
  ];
  const mph = pace / WALKING_HOURS;

  for (
    let date = start.leaveOn, fromMile = start.mile;
    fromMile !== endMile;
    date = addDays(date, 1)
  ) {
    const ahead = ({ mile }: { mile: number }) => milesAhead(fromMile, mile, direction);
    const morning = instantOf(date, DAY_BEGINS);
    const beginsAt = date === trailDate(start.setAt) ? Math.max(morning, start.setAt) : morning;
    const hours = Math.max(WALKING_HOURS - (beginsAt - morning) / HOUR_MS, 0);
    const choices = stops.filter(stop => {
      if (hours === 0) return ahead(stop) === 0;
      return ahead(stop) > 0 || (ahead(stop) === 0 && hours < WALKING_HOURS);
    });
    // In whole thousandths of a mile, so that a tie is one: the first, the shorter day, wins it.
    const stop = minBy(choices, choice => Math.round(Math.abs(ahead(choice) - hours * mph) * 1000));
    const toMile = stop?.mile ?? fromMile;
    const miles = ahead({ mile: toMile });
    const passed = places.filter(
      place => place !== stop?.site && ahead(place) > 0 && ahead(place) <= miles,
    );
    yield {
      date,
      fromMile,
      toMile,
      miles,
      beginsAt,
      mph,
      passed,
      stop: stop?.site,
      endsTrail: toMile === endMile,
    };
    fromMile = toMile;
  }
}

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
  return { legs, todayMile };
}
