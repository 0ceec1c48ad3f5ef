import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import { ridgesBetween, type Ridge } from '../trail/ridges';
import { passesAt, type Walk } from './walk';

/** The part of a ridge that one walk covers. */
export interface Crossing {
  ridge: Ridge;
  onMile: number;
  offMile: number;
  onAt: number;
  offAt: number;
}

/** In walking order. */
export function crossingsOf(walk: Walk): Crossing[] {
  const { from, to } = walk;
  if (walk.miles === 0) return [];
  const crossings = ridgesBetween(from.mile, to.mile).map(ridge => {
    const onMile = clamp(from.mile, ridge.fromMile, ridge.toMile);
    const offMile = clamp(to.mile, ridge.fromMile, ridge.toMile);
    return { ridge, onMile, offMile, onAt: passesAt(walk, onMile), offAt: passesAt(walk, offMile) };
  });
  return sortBy(crossings, 'onAt');
}
