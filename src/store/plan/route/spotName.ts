import { recount, type Origin } from '../../trail/miles';
import { PLACES } from '../../trail/places';
import { trailMileOf } from '../../trail/way';
import { roadOf, siteAt, type Spot } from './spot';

/** Its site, road or summit, or else its mile. */
export function nameSpot(spot: Spot, { origin }: { origin: Origin }) {
  if (spot.mile === 0) return 'Springer Mountain';
  const mile = trailMileOf(spot.mile);
  const summit = PLACES.find(place => place.kind === 'highPoint' && place.mile === mile);
  return (
    (siteAt(spot) ?? roadOf(spot) ?? summit)?.name ??
    `Mile\u00A0${recount(mile, origin).toFixed(1)}`
  );
}

export const shortName = (name: string) =>
  name.replace(/ (Shelter|(Group )?Campsite|Lean-tos?|\(.*\))$/, '');
