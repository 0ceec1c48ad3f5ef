import sortBy from 'lodash/sortBy';
import uniqWith from 'lodash/uniqWith';
import { instantOf } from '../../trail/calendar';
import { milesAhead } from '../../trail/miles';
import { isOnKatahdin } from '../../trail/way';
import { crossingsOf } from '../route/crossings';
import { endOfStay, setoutFor, type Leg } from '../route/legs';
import { isSameSpot, type Spot } from '../route/spot';
import { roadsAhead, sitesAhead, type Course } from '../route/stops';
import { passesAt, walkTo, type Walk } from '../route/walk';
import type { PlanDay } from './days';
import { fordingsOf, type Fording } from './fordings';
import { campAfter, outcomeOf, toCome, type Camp, type Held, type Outcome } from './outcome';
import { ridgeWeatherOf, type RidgeWeather } from './ridgeWeather';
import { meetStaying } from './weatherMet';
import { sumUp, type WeatherMet } from './weatherSum';

const LATEST_ARRIVAL_HOUR = 22;

/** A site or a road at which the day could end, and what that would mean. */
export interface StopWaypoint extends Outcome {
  kind: 'stop';
  role: 'start' | 'passed' | 'planned' | 'beyond';
  /** All the hours there, from arriving until the next day's departure. */
  stay: WeatherMet;
  lowF: Camp['lowF'];
  /** Its stay has the same kinds of hazard, and the same gaps, as the stop's above it. */
  isStayAsAbove: boolean;
}

export type RidgeWaypoint = RidgeWeather & { kind: 'ridge' };
export type FordWaypoint = Fording & { kind: 'ford'; miles: number };

export type Waypoint = StopWaypoint | RidgeWaypoint | FordWaypoint;

function mileOf(waypoint: Waypoint) {
  if (waypoint.kind === 'ridge') return waypoint.crossing.onMile;
  return waypoint.kind === 'ford' ? waypoint.ford.mile : waypoint.walk.to.mile;
}

/** Those on the walk; and beyond it, what is reached by 10 PM, with the next site and the next road. */
function stopsOf(leg: Leg, course: Course, walkThere: (stop: Spot) => Walk) {
  const beyondStop = ({ mile }: Spot) => milesAhead(leg.to.mile, mile, course.direction);
  const latest = instantOf(leg.date, LATEST_ARRIVAL_HOUR);
  const listed = [sitesAhead, roadsAhead].flatMap(ahead => {
    const spots = ahead(leg.from, course);
    const next = spots.find(spot => beyondStop(spot) > 0);
    const isListed = (spot: Spot) =>
      beyondStop(spot) <= 0 || spot === next || walkThere(spot).arrivesAt <= latest;
    return spots.filter(isListed);
  });
  const start = isOnKatahdin(leg.from.mile) ? [] : [leg.from];
  return sortBy(uniqWith([...start, ...listed, leg.to], isSameSpot), beyondStop);
}

const gistOf = ({ hazards, unknown, gaps }: WeatherMet) =>
  [hazards.map(({ kind }) => kind), unknown, gaps.length > 0].join(' ');

/** All that lies on a day's walk and within reach beyond it, in walking order. */
export function waypointsOf(
  { leg, open }: PlanDay,
  course: Course,
  held: Held,
  now: number,
): Waypoint[] {
  const { direction } = course;
  const { date } = leg;
  const walkThere = (stop: Spot) => walkTo(setoutFor(stop, leg, now, direction), stop);
  const isBeyond = (mile: number) => milesAhead(leg.to.mile, mile, direction) > 0;

  function roleOf(spot: Spot): StopWaypoint['role'] {
    if (isSameSpot(spot, leg.to)) return 'planned';
    if (isSameSpot(spot, leg.from)) return 'start';
    return isBeyond(spot.mile) ? 'beyond' : 'passed';
  }
  const spots = leg.rest === 'stillWalking' ? [leg.to] : stopsOf(leg, course, walkThere);
  const stops = spots
    .map(spot => {
      const walk = walkThere(spot);
      const endsAt = endOfStay(walk, leg.nextDeparture, course);
      const camp = campAfter(walk, { date, endsAt }, held, now);
      // With no walk, camp begins at 6 PM, but the stay has the daytime too.
      const stay =
        camp.beginsAt === walk.arrivesAt
          ? camp
          : sumUp(meetStaying(spot, toCome(walk.arrivesAt, endsAt, now), held.forecasts));
      return {
        ...outcomeOf(walk, date, held, now),
        kind: 'stop' as const,
        role: roleOf(spot),
        stay,
        lowF: camp.lowF,
      };
    })
    .map((stop, at, all): StopWaypoint => {
      const above = all[at - 1];
      return { ...stop, isStayAsAbove: !!above && gistOf(above.stay) === gistOf(stop.stay) };
    });

  const furthest = stops.at(-1)?.walk ?? leg;
  const onward = crossingsOf(furthest).filter(({ offMile }) => isBeyond(offMile));
  // A ridge on which the day ends is told once as planned, and once more for what is left of it.
  const crossings = [
    ...crossingsOf(leg),
    ...onward.map(crossing =>
      isBeyond(crossing.onMile)
        ? crossing
        : { ...crossing, onMile: leg.to.mile, onAt: passesAt(furthest, leg.to.mile) },
    ),
  ];
  const fordsOf = (walk: Walk) =>
    fordingsOf(walk, held.rainfall, now, walk === leg ? open : undefined).map(
      (fording): FordWaypoint => ({
        ...fording,
        kind: 'ford',
        miles: walkTo(walk, { mile: fording.ford.mile }).miles,
      }),
    );
  const all: Waypoint[] = [
    ...stops,
    ...crossings.map(crossing => ({
      ...ridgeWeatherOf(crossing, date, held.forecasts, now),
      kind: 'ridge' as const,
    })),
    ...fordsOf(leg),
    ...fordsOf(furthest).filter(({ ford }) => isBeyond(ford.mile)),
  ];
  return sortBy(all, waypoint => milesAhead(leg.from.mile, mileOf(waypoint), direction));
}
