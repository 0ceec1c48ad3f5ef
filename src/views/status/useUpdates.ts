import { useCallback, useEffect, useId, useMemo } from 'react';
import { runEvents } from '../../store/downloads/slice';
import { leaveScreen, updateIfDue, updateRange } from '../../store/downloads/thunks';
import { selectForecastAt } from '../../store/forecasts/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlanRange } from '../../store/plan/selectors';
import { placeWithId, type Place } from '../../store/trail/places';
import { idsIn, rangeAhead, type Range } from '../../store/trail/range';
import { useOnReturn } from '../shell/useOnReturn';

/**
 * Tells the queue which place is on screen, and updates the range on return to the app if one
 * of `watchedIds` is due. Gives the action behind Update.
 */
function useUpdates(range: Range, isFocused: boolean, watchedIds: string[]) {
  const dispatch = useAppDispatch();
  const screen = useId();
  const placeId = range.openedId;
  useEffect(() => {
    if (!isFocused) return;
    dispatch(runEvents.placeShown({ placeId, screen }));
    return () => dispatch(leaveScreen(screen));
  }, [dispatch, isFocused, placeId, screen]);
  useOnReturn(() => isFocused && dispatch(updateIfDue(range, watchedIds)));
  return useCallback(() => dispatch(updateRange(range)), [dispatch, range]);
}

export type ShownPlace = { place: Place; range: Range; onUpdate(): void };

/** The same for the plan's 100 miles. */
export function usePlanUpdates(isFocused: boolean) {
  const range = useAppSelector(selectPlanRange);
  return useUpdates(range, isFocused, idsIn(range));
}

/** The same for a screen that shows one place, with the 100 miles ahead of it. */
export function usePlaceUpdates(placeId: string, isFocused: boolean): ShownPlace {
  const place = placeWithId(placeId);
  const direction = useAppSelector(state => state.settings.direction);
  const range = useMemo(() => rangeAhead(place, direction), [place, direction]);
  // Otherwise it has been cleared in another tab, and is to stay gone.
  const isWanted = useAppSelector(
    state => !!selectForecastAt(state, placeId) || placeId in state.run.jobs,
  );
  return { place, range, onUpdate: useUpdates(range, isFocused, isWanted ? [placeId] : []) };
}
