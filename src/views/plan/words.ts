import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';
import without from 'lodash/without';
import type { SideEffect } from '../../store/plan/route/sideEffects';
import type { FirstDayOutlook } from '../../store/plan/weather/firstDays';
import type { Units } from '../../store/settings/settings';
import { briefPillOf, underfootPillsOf } from '../ahead/pillWords';
import { callSpot } from '../ahead/words';
import { nameNotice, officialPillOf } from '../alerts/words';
import { describeUnknown } from '../forecast/words';
import { countOf, formatTemp, joined, listOf } from '../format';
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

/** What a first day leads to: its pills, its wet walks and coldest night, and what is not known. */
export function firstDayWordsOf(outlook: FirstDayOutlook, units: Units) {
  const { alerts, hazards, wetWalks, coldestF, unknown } = outlook;
  const pills = [
    ...uniqBy(alerts, nameNotice).map(officialPillOf),
    ...hazards.map(hazard => briefPillOf(hazard, units)),
    ...underfootPillsOf(outlook, units),
  ];
  const facts = joined(
    wetWalks > 0 && countOf(wetWalks, 'wet walk'),
    `coldest\u00A0${formatTemp(coldestF, units)}`,
  );
  const note = joined(
    outlook.gaps.length > 0 && 'Some hours have no forecast',
    describeUnknown({ unknown: without(unknown, 'farThunder') }),
    unknown.includes('farThunder')
      ? 'Its last days are less certain, and their thunder unknown'
      : outlook.isLessCertain && 'Less certain',
  );
  return { pills, facts, note };
}
