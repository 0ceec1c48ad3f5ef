import { TRAIL_LENGTH_MI, toTenths, type Place } from './places';
import type { Direction } from './range';

export const ORIGINS = ['springer', 'katahdin'] as const;

export type Origin = (typeof ORIGINS)[number];

/** Between stored miles, which count from Springer, and those shown or typed. It works both ways. */
export const recount = (mile: number, origin: Origin) =>
  origin === 'springer' ? mile : (toTenths(TRAIL_LENGTH_MI) - toTenths(mile)) / 10;

/** A south-to-north list, in the order of the miles shown. */
export const inOrderFrom = <Item>(origin: Origin, items: readonly Item[]) =>
  origin === 'springer' ? items : [...items].reverse();

/** The same list, in the order in which a hiker meets it. */
export const inWalkingOrder = <Item>(direction: Direction, items: readonly Item[]) =>
  inOrderFrom(direction === 'NOBO' ? 'springer' : 'katahdin', items);

export const signOf = (direction: Direction) => (direction === 'NOBO' ? 1 : -1);

/** Negative if `to` lies behind. */
export const milesAhead = (from: number, to: number, direction: Direction) =>
  (direction === 'NOBO' ? toTenths(to) - toTenths(from) : toTenths(from) - toTenths(to)) / 10;

export const milesBetween = (a: number, b: number) => Math.abs(milesAhead(a, b, 'NOBO'));

/** With the spurs at both ends. */
export const milesOnFoot = (a: Place, b: Place) =>
  (a.spurMi ?? 0) + milesBetween(a.mile, b.mile) + (b.spurMi ?? 0);
