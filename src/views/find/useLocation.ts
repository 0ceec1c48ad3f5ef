import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { locate, locateOnReturn, stopLocating } from '../../store/location/thunks';
import { useOnReturn } from '../shell/useOnReturn';

/** Seeks a fix whenever it becomes wanted, and on return to the app. GPS is off otherwise. */
export function useLocation(isWanted: boolean) {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!isWanted) return;
    dispatch(locate());
    return () => dispatch(stopLocating());
  }, [dispatch, isWanted]);
  useOnReturn(() => isWanted && dispatch(locateOnReturn()));
  return { ...useAppSelector(state => state.location), locate: () => dispatch(locate()) };
}
