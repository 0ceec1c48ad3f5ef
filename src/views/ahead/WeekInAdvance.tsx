import attempt from 'lodash/attempt';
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
      if (days.length === count) timer = later(count + 1);
    }
    // No boundary catches a throw in a timer. Ahead's own will, if the hiker starts here.
    const later = (count: number, ms = 0) => setTimeout(() => attempt(workOut, count), ms);
    let timer = later(1, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, mile, siteId, held, minute, units]);
  return null;
}
