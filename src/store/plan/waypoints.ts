import sortBy from 'lodash/sortBy';
import type { ForecastsById } from '../forecasts/forecast';
import { nightAfter } from '../forecasts/night';
import { milesAhead } from '../trail/miles';
import { crossingsOf, type Crossing } from './crossings';
import type { Leg, Timeline } from './legs';
import { isSameSpot, type Spot } from './spot';
import { sitesAhead, sunAt } from './stops';
import { walkTo, type Walk } from './walk';
import { hoursIn, meetAlong, meetAt, nightLowAt, sumUp, type WeatherMet } from './weatherMet';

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

export type RidgeWaypoint = { kind: 'ridge'; crossing: Crossing; weather: WeatherMet };

export type Waypoint = SiteWaypoint | RidgeWaypoint;

const mileOf = (waypoint: Waypoint) =>
  waypoint.kind === 'site' ? waypoint.walk.to.mile : waypoint.crossing.onMile;

/** All that lies on a day's walk, in walking order, and a few sites beyond its stop. */
export function waypointsOf(leg: Leg, timeline: Timeline, forecasts: ForecastsById, now: number) {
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
    return { kind: 'ridge', crossing, weather: sumUp(meetAlong(timeline.legs, span, forecasts)) };
  }

  const sites = sitesAhead(leg.from, timeline).filter(spot => !isSameSpot(spot, leg.to));
  const passed = sites.filter(spot => beyondStop(spot) <= 0);
  const beyond = sites.filter(spot => beyondStop(spot) > 0);
  const onTheWay: Waypoint[] = [
    ...crossingsOf(leg).map(ridge),
    ...passed.map(spot => site(spot, 'passed')),
  ];
  return [
    ...(isSameSpot(leg.from, leg.to) ? [] : [site(leg.from, 'start')]),
    ...sortBy(onTheWay, waypoint => milesAhead(leg.from.mile, mileOf(waypoint), direction)),
    site(leg.to, 'stop'),
    ...beyond.slice(0, SITES_BEYOND).map(spot => site(spot, 'beyond')),
  ];
}
