import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import { ridgesBetween, type Ridge } from '../../trail/ridges';
import { passesAt, type Walk } from './walk';

/** The part of a ridge that one walk covers. */
export interface Crossing {
  ridge: Ridge;
  onMile: number;
  offMile: number;
  onAt: number;
  offAt: number;
}

export const ridgeOf = ({ crossing }: { crossing: Crossing }) => crossing.ridge;

/** In walking order. */
export function crossingsOf(walk: Walk): Crossing[] {
  const { from, to } = walk;
  if (walk.miles === 0) return [];
  const crossings = ridgesBetween(from.mile, to.mile).map(ridge => {
    const onMile = clamp(from.mile, ridge.fromMile, ridge.toMile);
    const offMile = clamp(to.mile, ridge.fromMile, ridge.toMile);
    // A spur that leaves from the ridge itself may be as open as the ridge.
    const onAt = onMile === from.mile ? walk.departsAt : passesAt(walk, onMile);
    const offAt = offMile === to.mile ? walk.arrivesAt : passesAt(walk, offMile);
    return { ridge, onMile, offMile, onAt, offAt };
  });
  return sortBy(crossings, 'onAt');
}
