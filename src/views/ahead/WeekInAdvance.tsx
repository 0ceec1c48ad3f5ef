import { useEffect } from 'react';
import { selectForecasts } from '../../store/forecasts/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spotOf } from '../../store/plan/spot';
import { readWeekFrom } from '../../store/plan/thunks';
import { selectMinute } from '../../store/session/selectors';
import type { Place } from '../../store/trail/places';
import { useUnits } from '../useUnits';
import { rowWordsOf } from './rowWords';

/** Long enough for the screen to be drawn, and for a burst of replies to end. */
const PAUSE_MS = 300;

/** Works out a place's week, in words, while the hiker reads it, so that "I'm here" need not. */
export function WeekInAdvance({ place }: { place: Place }) {
  const dispatch = useAppDispatch();
  const forecasts = useAppSelector(selectForecasts);
  const minute = useAppSelector(selectMinute);
  const units = useUnits();
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const day of dispatch(readWeekFrom(spotOf(place)))) rowWordsOf(day, units);
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, place, forecasts, minute, units]);
  return null;
}
