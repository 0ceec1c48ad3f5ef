import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHeld } from '../../store/plan/selectors';
import type { Spot } from '../../store/plan/spot';
import { readDaysFrom } from '../../store/plan/thunks';
import { selectMinute } from '../../store/session/selectors';
import { useUnits } from '../useUnits';
import { rowWordsOf } from './rowWords';

/** Long enough for the screen to be drawn, and for a burst of replies or letters to end. */
const PAUSE_MS = 300;

/** Works out the week from a likely start while the hiker reads, so that their tap need not. */
export function WeekInAdvance({ mile, siteId }: Spot) {
  const dispatch = useAppDispatch();
  const held = useAppSelector(selectHeld);
  const minute = useAppSelector(selectMinute);
  const units = useUnits();
  useEffect(() => {
    // One more day each time, so that a tap in between waits for a day's work at most.
    function workOut(count: number) {
      const days = dispatch(readDaysFrom({ mile, siteId }, count));
      for (const day of days) rowWordsOf(day, units);
      if (days.length === count) timer = setTimeout(() => workOut(count + 1));
    }
    let timer = setTimeout(() => workOut(1), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, mile, siteId, held, minute, units]);
  return null;
}
