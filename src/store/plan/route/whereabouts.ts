// The plan is a timetable. Only the hiker's word puts one of today's miles behind them.
import type { Clock } from '../../forecasts/forecast';
import { HOUR_MS, MINUTE_MS } from '../../trail/calendar';
import { hasLeft, type Leg, type Timeline } from './legs';
import { isInTheOpen, isSameSpot, type Spot } from './spot';
import { sunAt } from './stops';
import { isWalk } from './walk';

/** For this long after the time of leaving, the hiker may well still be there. */
const SETTING_OUT_MS = 30 * MINUTE_MS;
const LEAST_OPEN_MS = 3 * HOUR_MS;

/** Where the hiker may be. The row, ridges, fords, alerts, Share, saving and every edit ask this. */
export interface Whereabouts {
  /** The last spot given today, or else this morning's. */
  spot: Spot;
  /** The day whose night is not yet assumed, and whose miles are open. A hike that has ended has none. */
  leg?: Leg;
  /** The hiker may be anywhere between `spot` and that day's stop. */
  isOnTheWay: boolean;
  /** The end of the open hours, on a whole hour. */
  openUntil: number;
  /** `spot` is not the last that the hiker gave, or they have turned round since. */
  isAssumed: boolean;
  /** They have said where they are in the last half hour. */
  isJustTold: boolean;
  /** They have yet to set out from the start, or are waiting for the first day. */
  isWaiting: boolean;
}

export function whereaboutsAt({ legs, end, told }: Timeline, { now, today }: Clock): Whereabouts {
  const leg = legs.find(({ date, arrivesAt }) => date >= today || arrivesAt > now);
  const spot = leg?.from ?? legs.at(-1)?.to ?? end;
  const isOnTheWay = !!leg && isWalk(leg) && now >= leg.departsAt + SETTING_OUT_MS;
  const isAssumed = told.at === null || !isSameSpot(told, spot);
  const ends = leg ? [sunAt(leg.to, leg.date).dark, leg.arrivesAt] : [];
  const isKnown = !isOnTheWay && !isAssumed;
  return {
    spot,
    leg,
    isOnTheWay,
    openUntil: Math.ceil(Math.max(now + LEAST_OPEN_MS, ...ends) / HOUR_MS) * HOUR_MS,
    isAssumed,
    isJustTold: isKnown && now - (told.at ?? 0) < SETTING_OUT_MS,
    isWaiting: isKnown && (!!told.isTyped || leg?.rest === 'waiting'),
  };
}

/** A change to the usual day comes too late for today. */
export const hasSetOut = ({ leg, isOnTheWay }: Whereabouts) =>
  !!leg && (isOnTheWay || hasLeft(leg) || isInTheOpen(leg.from));
