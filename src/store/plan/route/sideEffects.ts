import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { legOn, type Timeline } from './legs';
import type { Choices } from './plan';
import { isSameSpot, type Spot } from './spot';

/** What an edit did to a day that the hiker did not ask for. */
export interface SideEffect extends Pick<Choices, 'stop' | 'leaveAt'> {
  date: string;
  /** Where the day now ends, since its stop is too far to reach by dark. */
  cutShortAt?: Spot;
}

/** `stop` and `leaveAt` are choices that held before the edit, and that it has set aside. */
export const sideEffectsOf = (before: Timeline, after: Timeline, today: string): SideEffect[] =>
  after.legs
    .filter(({ date }) => date >= today)
    .flatMap(({ date, to, isCutShort, setAside }) => {
      const was = legOn(before, date);
      const wasCutSo = was?.isCutShort && isSameSpot(was.to, to);
      const effect = pickBy({
        cutShortAt: isCutShort && !wasCutSo && to,
        stop: !isEqual(setAside.stop, was?.setAside.stop) && setAside.stop,
        leaveAt: setAside.leaveAt !== was?.setAside.leaveAt && setAside.leaveAt,
      });
      return isEmpty(effect) ? [] : [{ date, ...effect }];
    });
