import difference from 'lodash/difference';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';
import uniqWith from 'lodash/uniqWith';
import type { Fall } from '../../forecasts/falls';
import type { Hazard } from '../../forecasts/hazards';
import { nightAfter } from '../../forecasts/night';
import { spellsBeside } from '../../forecasts/outlook';
import { milesAhead } from '../../trail/miles';
import { leftOf, type Span } from '../../trail/spans';
import { crossingsOf } from '../route/crossings';
import { endOfStay, setoutFor, type Leg } from '../route/legs';
import { isSameSpot, roadOf, type Spot } from '../route/spot';
import { endsAfterDark, roadsAhead, sitesAhead, type Course } from '../route/stops';
import { isWalk, passesAt, walkTo, type Walk } from '../route/walk';
import { campAfter, type Held } from './camp';
import type { PlanDay } from './days';
import { fordingsOf, type Fording } from './fordings';
import { airOn, type RidgeAir } from './ridgeAir';
import { meetAlong, meetAnywhere, type HourMet } from './weatherMet';
import { sumUp, type WeatherMet } from './weatherSum';

/** A site or a road at which the day could end, and what that would mean. */
export interface StopWaypoint {
  kind: 'stop';
  walk: Walk;
  isPlanned: boolean;
  isAfterDark: boolean;
  /** From 6 PM, or a later arrival, until the next day's departure. */
  night: WeatherMet;
  lowF: number | null;
  /** Those of the night, and any before it that no mark has told of. Worst first. */
  hazards: Hazard[];
}

export type RidgeWaypoint = RidgeAir & { kind: 'ridge' };
export type FordWaypoint = Fording & { kind: 'ford'; miles: number };

/** What the walk first meets on the way to the next waypoint. */
export interface Mark {
  kind: 'mark';
  hazards: Hazard[];
  falls: Fall[];
  hasGap: boolean;
}

export type Waypoint = StopWaypoint | RidgeWaypoint | FordWaypoint | Mark;

/** One of these before its marks are known, and the walk that reaches it. */
type Reached = { waypoint: Exclude<Waypoint, Mark>; walk: Walk };

/** Those on the walk, and those beyond it that are reached by dark. Further on are the next site and town. */
function stopsOf(leg: Leg, course: Course, walkThere: (stop: Spot) => Walk) {
  const milesPast = ({ mile }: Spot) => milesAhead(leg.to.mile, mile, course.direction);
  const isByDark = (spot: Spot) =>
    milesPast(spot) <= 0 || !endsAfterDark(walkThere(spot), leg.date);
  const [sites = [], roads = []] = [sitesAhead, roadsAhead].map(ahead =>
    leg.rest === 'stillWalking' ? [] : ahead(leg.from, course),
  );
  const byDark = [...takeWhile(sites, isByDark), ...takeWhile(roads, isByDark), leg.to];
  const next = [sites, roads.filter(road => roadOf(road)?.town)].flatMap(
    spots => spots.find(spot => milesPast(spot) > 0) ?? [],
  );
  return { byDark: uniqWith(byDark, isSameSpot), furtherOn: difference(next, byDark) };
}

function stopAfter(walk: Walk, leg: Leg, course: Course, held: Held, now: number): StopWaypoint {
  const { date } = leg;
  const endsAt = endOfStay(walk, leg.nextDeparture, course);
  const camp = campAfter(walk, { date, endsAt }, held, now);
  const nightFalls = nightAfter(date).from;
  return {
    kind: 'stop',
    walk,
    isPlanned: isSameSpot(walk.to, leg.to),
    isAfterDark: endsAfterDark(walk, date),
    night:
      camp.beginsAt >= nightFalls
        ? camp
        : sumUp(camp.hours.filter(({ time }) => time >= nightFalls)),
    lowF: camp.lowF,
    hazards: camp.hazards,
  };
}

/** The ridges and fords of one walk. */
function passedOn(walk: Walk, { forecasts, byFord }: Held, now: number, open?: Span): Reached[] {
  const ridges = crossingsOf(walk).map((crossing): Reached => ({
    waypoint: { ...airOn(crossing, forecasts, now), kind: 'ridge' },
    walk: walkTo(walk, { mile: crossing.onMile }),
  }));
  const fords = fordingsOf(walk, byFord, now, open).map((fording): Reached => {
    const toFord = walkTo(walk, { mile: fording.ford.mile });
    return { waypoint: { ...fording, kind: 'ford', miles: toFord.miles }, walk: toFord };
  });
  return [...ridges, ...fords];
}

/** Each thing that the walk meets is marked once, so every stop below its mark meets it. */
function withMarks(
  all: Reached[],
  { leg, open }: PlanDay,
  course: Course,
  held: Held,
  now: number,
) {
  const marked = new Set<string>();
  const isNew = (name: string) => !marked.has(name) && !!marked.add(name);
  let hours: HourMet[] = [];
  let behind = leg.from;
  return all.flatMap(({ waypoint, walk }): Waypoint[] => {
    const isOpen = open?.isOnTheWay && milesAhead(walk.to.mile, leg.to.mile, course.direction) >= 0;
    const departsAt = behind === leg.from ? walk.departsAt : passesAt(walk, behind.mile);
    const step = walkTo({ from: behind, departsAt, mph: leg.mph }, walk.to);
    hours = isOpen
      ? meetAnywhere(walk, open, held.forecasts)
      : [
          ...hours,
          ...meetAlong(step, leftOf({ from: departsAt, to: step.arrivesAt }, now), held.forecasts),
        ];
    if (isWalk(walk)) behind = { mile: walk.to.mile };

    const met = sumUp(hours);
    const hazards = met.hazards.filter(({ kind }) => isNew(kind));
    const falls = spellsBeside(met).flatMap(({ kind }) => (isNew(kind) ? kind : []));
    const hasGap = met.gaps.length > 0 && isNew('gap');
    const marks: Mark[] =
      hazards.length + falls.length > 0 || hasGap ? [{ kind: 'mark', hazards, falls, hasGap }] : [];
    if (waypoint.kind !== 'stop') return [...marks, waypoint];
    const isUntold = ({ kind }: Hazard) =>
      !marked.has(kind) || waypoint.night.hazards.some(one => one.kind === kind);
    return [...marks, { ...waypoint, hazards: waypoint.hazards.filter(isUntold) }];
  });
}

export interface Waypoints {
  /** In walking order. */
  waypoints: Waypoint[];
  hasFurtherOn: boolean;
}

/** All that lies on a day's walk, and beyond it until dark; or with `goesFurther`, to the next site and town. */
export function waypointsOf(
  day: PlanDay,
  course: Course,
  held: Held,
  now: number,
  goesFurther: boolean,
): Waypoints {
  const { leg, open } = day;
  const { direction } = course;
  const walkThere = (stop: Spot) => walkTo(setoutFor(stop, leg, now, direction), stop);
  const milesTo = ({ to }: Walk) => milesAhead(leg.from.mile, to.mile, direction);
  const { byDark, furtherOn } = stopsOf(leg, course, walkThere);
  const walks = [...byDark, ...(goesFurther ? furtherOn : [])].map(walkThere);
  const furthest = maxBy(walks, milesTo) ?? leg;
  const stop = { mile: leg.to.mile };
  // A ridge on which the day ends is told once as planned, and once more for what is left of it.
  const onward = walkTo(
    { ...leg, from: stop, departsAt: passesAt(furthest, stop.mile) },
    furthest.to,
  );
  const beyond = milesTo(furthest) > milesTo(leg) ? passedOn(onward, held, now) : [];
  const all: Reached[] = [
    ...passedOn(leg, held, now, open),
    ...walks.map(walk => ({ waypoint: stopAfter(walk, leg, course, held, now), walk })),
    ...beyond.map(({ waypoint, walk }) => {
      const whole = walkTo(furthest, walk.to);
      return {
        waypoint: waypoint.kind === 'ford' ? { ...waypoint, miles: whole.miles } : waypoint,
        walk: whole,
      };
    }),
  ];
  const inOrder = sortBy(all, ({ walk }) => milesTo(walk));
  return {
    waypoints: withMarks(inOrder, day, course, held, now),
    hasFurtherOn: !goesFurther && furtherOn.length > 0,
  };
}
