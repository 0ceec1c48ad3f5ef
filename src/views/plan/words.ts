import compact from 'lodash/compact';
import type { SideEffect } from '../../store/plan/route/sideEffects';
import type { Units } from '../../store/settings/settings';
import { callSpot } from '../ahead/words';
import { listOf } from '../format';
import { formatShortClock, formatWeekday } from '../formatTime';

export const WHERE_NOW = 'Where are you now?';

/** "Today ends at Birch Spring, before dark. Tue's stop at Derrick Knob is set aside." */
export function describeSideEffects(effects: SideEffect[], today: string, units: Units) {
  const nameDay = (date: string) => (date === today ? 'Today' : formatWeekday(date));
  const cuts = effects.flatMap(({ date, cutShortAt }) =>
    cutShortAt
      ? `${nameDay(date)} ends at ${callSpot(cutShortAt, units)}: the stop is too far by dark.`
      : [],
  );
  const setAside = effects.flatMap(({ date, stop, leaveAt }) =>
    compact([
      leaveAt && `${nameDay(date)}'s ${formatShortClock(leaveAt)} start`,
      stop && `${nameDay(date)}'s stop at ${callSpot(stop, units)}`,
    ]),
  );
  const verb = setAside.length > 1 ? 'are' : 'is';
  return compact([...cuts, setAside.length > 0 && `${listOf(setAside)} ${verb} set aside.`]).join(
    ' ',
  );
}
