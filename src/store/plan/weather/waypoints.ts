import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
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
import { leftOf } from '../../trail/spans';
import { crossingsOf } from '../route/crossings';
import { endOfStay, setoutFor } from '../route/legs';
import { isSameSpot, ridgeAt, roadOf, type Spot } from '../route/spot';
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

/** `isRest` is what is left of one on which the day ends. */
export type RidgeWaypoint = RidgeAir & { kind: 'ridge'; isRest: boolean };
export type FordWaypoint = Fording & { kind: 'ford'; miles: number };

/** What the walk first meets on the way to the next waypoint. */
export interface MarkWaypoint {
  kind: 'mark';
  hazards: Hazard[];
  falls: Fall[];
  hasGap: boolean;
}

export type Waypoint = StopWaypoint | RidgeWaypoint | FordWaypoint | MarkWaypoint;

/** One of these before its marks are known, and where it is reached. */
type Reached = { waypoint: Exclude<Waypoint, MarkWaypoint>; spot: Spot };

/** A day, and all that its list is worked out from. */
type ListTerms = PlanDay & { course: Course; held: Held; now: number };

const walkThere = (spot: Spot, { leg, now, course }: ListTerms) =>
  walkTo(setoutFor(spot, leg, now, course.direction), spot);

const milesPastStop = ({ mile }: Spot, { leg, course }: ListTerms) =>
  milesAhead(leg.to.mile, mile, course.direction);

/** Those on the walk, and those beyond it that are reached by dark. Further on are the next site and town. */
function stopsOf(terms: ListTerms) {
  const { leg, course } = terms;
  const isPastStop = (spot: Spot) => milesPastStop(spot, terms) > 0;
  const isByDark = (spot: Spot) =>
    !isPastStop(spot) || !endsAfterDark(walkThere(spot, terms), leg.date);
  const [sites = [], roads = []] = [sitesAhead, roadsAhead].map(ahead =>
    leg.rest === 'stillWalking' ? [] : ahead(leg.from, course),
  );
  const byDark = [...takeWhile(sites, isByDark), ...takeWhile(roads, isByDark), leg.to];
  const towns = roads.filter(road => roadOf(road)?.town);
  const next = compact([sites.find(isPastStop), towns.find(isPastStop)]);
  return { byDark: uniqWith(byDark, isSameSpot), furtherOn: difference(next, byDark) };
}

function stopAt(spot: Spot, terms: ListTerms): StopWaypoint {
  const { leg, course, held, now } = terms;
  const { date } = leg;
  const walk = walkThere(spot, terms);
  const endsAt = endOfStay(walk, leg.nextDeparture, course);
  const camp = campAfter(walk, { date, endsAt }, held, now);
  const { from } = nightAfter(date);
  return {
    kind: 'stop',
    walk,
    isPlanned: isSameSpot(spot, leg.to),
    isAfterDark: endsAfterDark(walk, date),
    night: camp.beginsAt >= from ? camp : sumUp(camp.hours.filter(({ time }) => time >= from)),
    lowF: camp.lowF,
    hazards: camp.hazards,
  };
}

/** The ridges and fords of the planned walk, or of one that goes on from its stop. */
function passedOn(walk: Walk, terms: ListTerms): Reached[] {
  const { leg, held, now } = terms;
  const open = walk === leg ? terms.open : undefined;
  const ridges = crossingsOf(walk).map((crossing): Reached => {
    const isRest = walk !== leg && isWalk(leg) && crossing.ridge === ridgeAt(leg.to);
    const waypoint = { ...airOn(crossing, held.forecasts, now), isRest };
    return { waypoint: { ...waypoint, kind: 'ridge' }, spot: { mile: crossing.onMile } };
  });
  const fords = fordingsOf(walk, held.byFord, now, open).map((fording): Reached => {
    const spot = { mile: fording.ford.mile };
    return { waypoint: { ...fording, kind: 'ford', miles: walkThere(spot, terms).miles }, spot };
  });
  return [...ridges, ...fords];
}

/** What is met on a ridge, as far as the next waypoint, is marked above it. */
function markedUpTo({ waypoint, spot }: Reached, next?: Reached): Spot {
  if (waypoint.kind !== 'ridge') return spot;
  const { ridge, offMile } = waypoint.crossing;
  return { mile: clamp(next?.spot.mile ?? offMile, ridge.fromMile, ridge.toMile) };
}

/** Each thing that the walk meets is marked once, so every stop below its mark meets it. */
function withMarks(all: Reached[], terms: ListTerms) {
  const { leg, open, held, now } = terms;
  const marked = new Set<string>();
  const isNew = (name: string) => !marked.has(name) && !!marked.add(name);
  let hours: HourMet[] = [];
  let behind = leg.from;
  return all.flatMap((reached, at): Waypoint[] => {
    const { waypoint } = reached;
    const walk = walkThere(markedUpTo(reached, all[at + 1]), terms);
    const departsAt = behind === leg.from ? walk.departsAt : passesAt(walk, behind.mile);
    const step = walkTo({ from: behind, departsAt, mph: leg.mph }, walk.to);
    const span = leftOf({ from: departsAt, to: step.arrivesAt }, now);
    hours =
      open?.isOnTheWay && milesPastStop(walk.to, terms) <= 0
        ? meetAnywhere(walk, open, held.forecasts)
        : [...hours, ...meetAlong(step, span, held.forecasts)];
    if (isWalk(walk)) behind = { mile: walk.to.mile };

    const met = sumUp(hours);
    const hazards = met.hazards.filter(({ kind }) => isNew(kind));
    const falls = spellsBeside(met).flatMap(({ kind }) => (isNew(kind) ? kind : []));
    const hasGap = met.gaps.length > 0 && isNew('gap');
    const marks: MarkWaypoint[] =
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
export function waypointsOf(terms: ListTerms, goesFurther: boolean): Waypoints {
  const { leg } = terms;
  const { byDark, furtherOn } = stopsOf(terms);
  const stops = goesFurther ? [...byDark, ...furtherOn] : byDark;
  const furthest = maxBy(stops, stop => milesPastStop(stop, terms)) ?? leg.to;
  // A hiker who goes on passes the stop's junction, and not its spur.
  const departsAt = passesAt(walkThere(furthest, terms), leg.to.mile);
  const onward = walkTo({ ...leg, from: { mile: leg.to.mile }, departsAt }, furthest);
  const all = [
    ...passedOn(leg, terms),
    ...stops.map(spot => ({ waypoint: stopAt(spot, terms), spot })),
    ...(milesPastStop(furthest, terms) > 0 ? passedOn(onward, terms) : []),
  ];
  const inOrder = sortBy(all, ({ spot }) => milesPastStop(spot, terms));
  const hasFurtherOn = !goesFurther && furtherOn.length > 0;
  return { waypoints: withMarks(inOrder, terms), hasFurtherOn };
}
