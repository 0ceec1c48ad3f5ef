import sortBy from 'lodash/sortBy';
import { nightAfter } from '../forecasts/night';
import { instantOf } from '../trail/calendar';
import { ROADS, type Road } from '../trail/landmarks';
import { milesAhead } from '../trail/miles';
import type { Span } from '../trail/spans';
import { crossingsOf, type Crossing } from './crossings';
import type { Held } from './days';
import { fordingsOf, type Fording } from './fordings';
import type { Leg, Timeline } from './legs';
import { isSameSpot, roadOf, type Spot } from './spot';
import { sitesAhead, sunAt } from './stops';
import { walkTo, type Walk } from './walk';
import {
  hoursIn,
  meetAlong,
  meetAt,
  meetBetween,
  nightLowAt,
  sumUp,
  type WeatherMet,
} from './weatherMet';

const SITES_BEYOND = 3;

/** A spot at which the day could end, and what that would mean. */
export interface SiteWaypoint {
  kind: 'site';
  walk: Walk;
  role: 'start' | 'passed' | 'stop' | 'beyond';
  isAfterDark: boolean;
  lowF: number | null;
  /** From arriving there until the next day's departure. */
  stay: WeatherMet;
}

export interface RidgeWaypoint {
  kind: 'ridge';
  crossing: Crossing;
  /** While the hiker is on it. */
  weather: WeatherMet;
  /** The whole day on the ridge, of which `allDay` is the part still to come. */
  day: Span;
  allDay: WeatherMet;
}

export type RoadWaypoint = { kind: 'road'; road: Road; walk: Walk };
export type FordWaypoint = Fording & { kind: 'ford'; miles: number };

export type Waypoint = SiteWaypoint | RidgeWaypoint | RoadWaypoint | FordWaypoint;

function mileOf(waypoint: Waypoint) {
  if (waypoint.kind === 'ridge') return waypoint.crossing.onMile;
  return waypoint.kind === 'ford' ? waypoint.ford.mile : waypoint.walk.to.mile;
}

/** All that lies on a day's walk, in walking order, and a few sites beyond its stop. */
export function waypointsOf(
  leg: Leg,
  timeline: Timeline,
  { forecasts, rainfall }: Held,
  now: number,
) {
  const { direction } = timeline;
  const beyondStop = ({ mile }: Spot) => milesAhead(leg.to.mile, mile, direction);
  // A walk that has yet to begin can only begin from now.
  const hasBegun = leg.miles > 0;
  const setout = hasBegun ? leg : { ...leg, departsAt: Math.max(leg.departsAt, now) };

  function site(spot: Spot, role: SiteWaypoint['role']): SiteWaypoint {
    const walk = walkTo(setout, spot);
    const from = Math.max(Math.min(walk.arrivesAt, nightAfter(leg.date).to), now);
    const hours = hoursIn({ from, to: leg.endsAt }).map(time => meetAt(spot, time, forecasts));
    return {
      kind: 'site',
      walk,
      role,
      isAfterDark: walk.miles > 0 && walk.arrivesAt > sunAt(spot, leg.date).dark,
      lowF: nightLowAt(spot, leg.date, now, forecasts),
      stay: sumUp(hours),
    };
  }
  function ridge(crossing: Crossing): RidgeWaypoint {
    const span = { from: Math.max(crossing.onAt, now), to: crossing.offAt };
    const day = {
      from: instantOf(leg.date, 0),
      to: Math.max(instantOf(leg.date, 24), crossing.offAt),
    };
    const hours = hoursIn({ from: Math.max(day.from, now), to: day.to });
    return {
      kind: 'ridge',
      crossing,
      weather: sumUp(meetAlong(timeline.legs, span, forecasts)),
      day,
      allDay: sumUp(
        hours.map(time => meetBetween(crossing.onMile, crossing.offMile, time, forecasts)),
      ),
    };
  }
  const road = (one: Road): RoadWaypoint => ({
    kind: 'road',
    road: one,
    walk: walkTo(setout, { mile: one.mile }),
  });
  const ford = (fording: Fording): FordWaypoint => ({
    ...fording,
    kind: 'ford',
    miles: walkTo(leg, { mile: fording.ford.mile }).miles,
  });
  const isRoadOnTheWay = (one: Road) =>
    milesAhead(leg.from.mile, one.mile, direction) > 0 &&
    beyondStop(one) <= 0 &&
    one !== roadOf(leg.to);

  const sites = sitesAhead(leg.from, timeline).filter(spot => !isSameSpot(spot, leg.to));
  const passed = sites.filter(spot => beyondStop(spot) <= 0);
  const beyond = sites.filter(spot => beyondStop(spot) > 0);
  const onTheWay: Waypoint[] = [
    ...crossingsOf(leg).map(ridge),
    ...fordingsOf(leg, rainfall, now).map(ford),
    ...ROADS.filter(isRoadOnTheWay).map(road),
    ...passed.map(spot => site(spot, 'passed')),
  ];
  return [
    ...(isSameSpot(leg.from, leg.to) ? [] : [site(leg.from, 'start')]),
    ...sortBy(onTheWay, waypoint => milesAhead(leg.from.mile, mileOf(waypoint), direction)),
    site(leg.to, 'stop'),
    ...beyond.slice(0, SITES_BEYOND).map(spot => site(spot, 'beyond')),
  ];
}
