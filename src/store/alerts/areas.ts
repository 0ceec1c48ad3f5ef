import once from 'lodash/once';
import uniq from 'lodash/uniq';
import { PLACES } from '../trail/places';
import { idsIn, type Range } from '../trail/range';
import areas from './areasByPlace.json';

const AREAS: Partial<Record<string, string[]>> = areas;

/** Both kinds are needed: tornado and flash flood warnings go by county, most others by zone. */
export const codesOf = (placeIds: string[]) => uniq(placeIds.flatMap(id => AREAS[id] ?? []));

export const isInArea = (placeId: string, code: string) => !!AREAS[placeId]?.includes(code);

export const isCounty = (code: string) => code[2] === 'C';

/** A mile has the codes of the places on either side, so a range needs those just outside it too. */
export function codesToAsk(range: Range) {
  const south = PLACES.filter(({ mile }) => mile <= range.fromMile).slice(-1);
  const north = PLACES.filter(({ mile }) => mile >= range.toMile).slice(0, 1);
  return codesOf([...idsIn(range), ...[...south, ...north].map(({ id }) => id)]);
}

const trailCodes = once(() => new Set(Object.values(AREAS).flat()));

export const isTrailCode = (code: string) => trailCodes().has(code);
