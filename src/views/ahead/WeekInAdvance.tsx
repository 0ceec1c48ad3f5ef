import { useEffect } from 'react';
import { selectForecasts } from '../../store/forecasts/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spotOf } from '../../store/plan/spot';
import { readWeekFrom } from '../../store/plan/thunks';
import type { Place } from '../../store/trail/places';

/** Long enough for the screen to be drawn, and for a burst of replies to end. */
const PAUSE_MS = 300;

/** Works out the week from a place while the hiker reads it, so that "I'm here" need not. */
export function WeekInAdvance({ place }: { place: Place }) {
  const dispatch = useAppDispatch();
  const forecasts = useAppSelector(selectForecasts);
  useEffect(() => {
    const timer = setTimeout(() => dispatch(readWeekFrom(spotOf(place))), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, place, forecasts]);
  return null;
}
