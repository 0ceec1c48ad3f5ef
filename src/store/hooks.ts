import { useDeferredValue, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { MINUTE_MS } from './trail/calendar';
import type { Fix } from './trail/search';
import { unitsOf } from './settings/settings';
import type { Place } from './trail/places';
import type { RootState } from './state';
import { findPosition, openShelter, tick, type AppDispatch } from './downloads/thunks';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useUnits = () => useAppSelector(state => unitsOf(state.settings), shallowEqual);

/** The one clock behind every age and every "today". */
export function useMinuteTick() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const timer = setInterval(() => dispatch(tick()), MINUTE_MS);
    const returns = AppState.addEventListener('change', state => {
      if (state === 'active') dispatch(tick());
    });
    return () => {
      clearInterval(timer);
      returns.remove();
    };
  }, [dispatch]);
}

/** Fetches a shelter's forecast on mount, and again on `retry`. */
export function useShelterUpdate(shelter: Place) {
  const dispatch = useAppDispatch();
  const [updating, setUpdating] = useState(true);
  // The stored forecast is drawn before the request takes any time from it.
  const due = useDeferredValue(true, false) && updating;
  useEffect(() => {
    if (!due) return;
    let shown = true;
    dispatch(openShelter(shelter, () => shown)).then(() => {
      if (shown) setUpdating(false);
    });
    return () => {
      shown = false;
    };
  }, [dispatch, shelter, due]);
  return { updating, retry: () => setUpdating(true) };
}

/** One position fix, null while locating. It is taken again after the user has been away. */
export function useFix(visible: boolean) {
  const dispatch = useAppDispatch();
  const [fix, setFix] = useState<Fix | null>(null);

  useEffect(() => {
    if (fix || !visible) return;
    let wanted = true;
    dispatch(findPosition()).then(result => wanted && setFix(result));
    return () => {
      wanted = false;
    };
  }, [dispatch, fix, visible]);

  useEffect(() => {
    // Not while locating: Android's permission prompt also backgrounds the app,
    // and asking again on each return would never end.
    if (!fix) return;
    let wasAway = false;
    const returns = AppState.addEventListener('change', state => {
      if (state === 'background') wasAway = true;
      if (state === 'active' && wasAway) setFix(null);
    });
    return () => returns.remove();
  }, [fix]);

  return { fix, retry: () => setFix(null) };
}
