import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import uniqWith from 'lodash/uniqWith';
import { milesAhead, signOf } from '../../trail/miles';
import { roundMile } from '../../trail/way';
import type { Timeline } from './legs';
import { bareSpot, isSameSpot, type Spot } from './spot';
import { roadsAhead, sitesAhead } from './stops';
import type { Whereabouts } from './whereabouts';

const FURTHEST_BACK_MI = 50;

/** How far behind the hiker may be: back to the last spot that they gave, 50 miles at most. */
export const milesBackOf = ({ told, direction }: Timeline, from: Spot) =>
  clamp(milesAhead(told.mile, from.mile, direction), 0, FURTHEST_BACK_MI);

export interface LikelySpots {
  /** This morning's, and the last that was given. `isStart` is a typed one that has not been left. */
  first: { spot: Spot; isStart: boolean }[];
  /** The sites and roads from there to tonight's stop, in walking order. */
  between: Spot[];
}

/** What "Where are you now?" offers. */
export function likelySpotsOf(
  timeline: Timeline,
  { leg, spot }: Whereabouts,
  pace: number,
): LikelySpots {
  const { told, direction } = timeline;
  const morning = leg?.morning ?? spot;
  const first = uniqWith([morning, bareSpot(told)], isSameSpot);
  // A hiker who has turned round may have walked a day the other way.
  const milesBack = Math.max(milesBackOf(timeline, morning), told.at === null ? pace : 0);
  const back = { mile: roundMile(morning.mile - signOf(direction) * milesBack) };
  const ways = [
    { from: back, end: morning },
    { from: morning, end: leg?.to ?? spot },
  ];
  const spots = ways.flatMap(({ from, end }) =>
    [sitesAhead, roadsAhead].flatMap(ahead => ahead(from, { direction, end })),
  );
  // Which time Katahdin's foot is meant is asked afterwards.
  const isAlike = (a: Spot, b: Spot) => (a.siteId ? a.siteId === b.siteId : isSameSpot(a, b));
  const named = uniqWith(first, isAlike);
  const others = uniqWith(spots, isAlike).filter(one => !named.some(other => isAlike(one, other)));
  return {
    first: named.map(one => ({ spot: one, isStart: !!told.isTyped && isSameSpot(told, one) })),
    between: sortBy(others, ({ mile }) => mile * signOf(direction)),
  };
}
