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
export interface Mark {
  kind: 'mark';
  hazards: Hazard[];
  falls: Fall[];
  hasGap: boolean;
}

export type Waypoint = StopWaypoint | RidgeWaypoint | FordWaypoint | Mark;

/** One of these before its marks are known, and where it is reached. */
type Reached = { waypoint: Exclude<Waypoint, Mark>; spot: Spot };

/** A day, and all that its list is worked out from. */
type Listing = PlanDay & { course: Course; held: Held; now: number };

const walkThere = (spot: Spot, { leg, now, course }: Listing) =>
  walkTo(setoutFor(spot, leg, now, course.direction), spot);

const milesPastStop = ({ mile }: Spot, { leg, course }: Listing) =>
  milesAhead(leg.to.mile, mile, course.direction);

/** Those on the walk, and those beyond it that are reached by dark. Further on are the next site and town. */
function stopsOf(listing: Listing) {
  const { leg, course } = listing;
  const isPastStop = (spot: Spot) => milesPastStop(spot, listing) > 0;
  const isByDark = (spot: Spot) =>
    !isPastStop(spot) || !endsAfterDark(walkThere(spot, listing), leg.date);
  const [sites = [], roads = []] = [sitesAhead, roadsAhead].map(ahead =>
    leg.rest === 'stillWalking' ? [] : ahead(leg.from, course),
  );
  const byDark = [...takeWhile(sites, isByDark), ...takeWhile(roads, isByDark), leg.to];
  const towns = roads.filter(road => roadOf(road)?.town);
  const next = compact([sites.find(isPastStop), towns.find(isPastStop)]);
  return { byDark: uniqWith(byDark, isSameSpot), furtherOn: difference(next, byDark) };
}

function stopAt(spot: Spot, listing: Listing): StopWaypoint {
  const { leg, course, held, now } = listing;
  const { date } = leg;
  const walk = walkThere(spot, listing);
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
function passedOn(walk: Walk, listing: Listing): Reached[] {
  const { leg, held, now } = listing;
  const open = walk === leg ? listing.open : undefined;
  const ridges = crossingsOf(walk).map((crossing): Reached => {
    const isRest = walk !== leg && isWalk(leg) && crossing.ridge === ridgeAt(leg.to);
    const waypoint = { ...airOn(crossing, held.forecasts, now), isRest };
    return { waypoint: { ...waypoint, kind: 'ridge' }, spot: { mile: crossing.onMile } };
  });
  const fords = fordingsOf(walk, held.byFord, now, open).map((fording): Reached => {
    const spot = { mile: fording.ford.mile };
    return { waypoint: { ...fording, kind: 'ford', miles: walkThere(spot, listing).miles }, spot };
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
function withMarks(all: Reached[], listing: Listing) {
  const { leg, open, held, now } = listing;
  const marked = new Set<string>();
  const isNew = (name: string) => !marked.has(name) && !!marked.add(name);
  let hours: HourMet[] = [];
  let behind = leg.from;
  return all.flatMap((reached, at): Waypoint[] => {
    const { waypoint } = reached;
    const walk = walkThere(markedUpTo(reached, all[at + 1]), listing);
    const departsAt = behind === leg.from ? walk.departsAt : passesAt(walk, behind.mile);
    const step = walkTo({ from: behind, departsAt, mph: leg.mph }, walk.to);
    const span = leftOf({ from: departsAt, to: step.arrivesAt }, now);
    hours =
      open?.isOnTheWay && milesPastStop(walk.to, listing) <= 0
        ? meetAnywhere(walk, open, held.forecasts)
        : [...hours, ...meetAlong(step, span, held.forecasts)];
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
export function waypointsOf(listing: Listing, goesFurther: boolean): Waypoints {
  const { leg } = listing;
  const { byDark, furtherOn } = stopsOf(listing);
  const stops = goesFurther ? [...byDark, ...furtherOn] : byDark;
  const furthest = maxBy(stops, stop => milesPastStop(stop, listing)) ?? leg.to;
  // A hiker who goes on passes the stop's junction, and not its spur.
  const departsAt = passesAt(walkThere(furthest, listing), leg.to.mile);
  const onward = walkTo({ ...leg, from: { mile: leg.to.mile }, departsAt }, furthest);
  const all = [
    ...passedOn(leg, listing),
    ...stops.map(spot => ({ waypoint: stopAt(spot, listing), spot })),
    ...(milesPastStop(furthest, listing) > 0 ? passedOn(onward, listing) : []),
  ];
  const inOrder = sortBy(all, ({ spot }) => milesPastStop(spot, listing));
  const hasFurtherOn = !goesFurther && furtherOn.length > 0;
  return { waypoints: withMarks(inOrder, listing), hasFurtherOn };
}
