import { shallowEqual } from 'react-redux';
import { selectCoverage, selectHindrance } from '../../store/downloads/selectors';
import { useAppSelector } from '../../store/hooks';
import { idsIn, type Range } from '../../store/trail/range';
import { describeHindrance } from './words';

export const useCause = (placeIds: string[]) =>
  useAppSelector(state =>
    state.session.sourceIds.length === 0
      ? 'This build of the app has no forecast source.'
      : describeHindrance(selectHindrance(state, placeIds), state.session.today),
  );

export function useRangeStatus(range: Range) {
  const extent = { siteIds: range.siteIds, openedIds: [range.openedId] };
  return {
    coverage: useAppSelector(state => selectCoverage(state, extent), shallowEqual),
    cause: useCause(idsIn(range)),
  };
}
