import { useEffect } from 'react';
import { AppState } from 'react-native';
import { returnToApp } from '../../store/downloads/thunks';
import { useAppDispatch } from '../../store/hooks';
import { appLeft } from '../../store/session/slice';
import { tick } from '../../store/session/thunks';
import { MINUTE_MS } from '../../store/trail/calendar';

/** The one clock behind every age and every "today", and the app's comings and goings. */
export function useAppLifecycle() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    // Android can mount the app anew in a process that has lived for days.
    dispatch(returnToApp());
    const timer = setInterval(() => dispatch(tick()), MINUTE_MS);
    const changes = AppState.addEventListener('change', state => {
      if (state === 'active') dispatch(returnToApp());
      else dispatch(appLeft());
    });
    return () => {
      clearInterval(timer);
      changes.remove();
    };
  }, [dispatch]);
}
