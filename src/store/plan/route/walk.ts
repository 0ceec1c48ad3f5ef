import { HOUR_MS } from '../../trail/calendar';
import { milesBetween } from '../../trail/miles';
import { levelMiles } from '../../trail/profile';
import { roundMile } from '../../trail/way';
import { isSameSpot, spurOf, type Spot } from './spot';

const HALVINGS = 12;

export interface Setout {
  from: Spot;
  departsAt: number;
  /** On the level, breaks included. */
  mph: number;
}

export interface Walk extends Setout {
  to: Spot;
  /** With the spurs at both ends. */
  miles: number;
  arrivesAt: number;
}

/** When the hiker passes a mile on the trail itself. */
export const passesAt = ({ from, departsAt, mph }: Setout, mile: number) =>
  departsAt + ((spurOf(from) + levelMiles(from.mile, mile)) / mph) * HOUR_MS;

export function walkTo({ from, departsAt, mph }: Setout, to: Spot): Walk {
  const setout = { from, departsAt, mph };
  if (isSameSpot(from, to)) return { ...setout, to, miles: 0, arrivesAt: departsAt };
  return {
    ...setout,
    to,
    miles: roundMile(spurOf(from) + milesBetween(from.mile, to.mile) + spurOf(to)),
    arrivesAt: passesAt(setout, to.mile) + (spurOf(to) / mph) * HOUR_MS,
  };
}

/** On a spur, it is the junction's. */
export function mileAt(walk: Walk, time: number) {
  let behind = walk.from.mile;
  let ahead = walk.to.mile;
  if (time <= passesAt(walk, behind)) return behind;
  if (time >= passesAt(walk, ahead)) return ahead;
  for (let halved = 0; halved < HALVINGS; halved += 1) {
    const middle = (behind + ahead) / 2;
    if (passesAt(walk, middle) < time) behind = middle;
    else ahead = middle;
  }
  return (behind + ahead) / 2;
}

export const isWalk = ({ from, to }: Walk) => !isSameSpot(from, to);
