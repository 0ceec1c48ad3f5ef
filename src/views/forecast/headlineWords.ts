import upperFirst from 'lodash/upperFirst';
import type { Headline } from '../../store/forecasts/headline';
import type { Units } from '../../store/settings/settings';
import { formatTemp, joined } from '../format';
import { formatHourOn } from '../formatTime';
import { describeUnknown } from './words';

/** What a night's low, or its hazard, is said to be of. */
export const nameNight = (isEnding: boolean) => (isEnding ? 'by\u00A0morning' : 'tonight');

export function describeHeadline(headline: Headline, today: string, units: Units) {
  const { thisHour, nowF, tonightF, isNightEnding, falls } = headline;
  const at = (time: number) => formatHourOn(today, time);
  const courses = falls.map(({ kind, from, until, again }) => {
    const ending = until ? `until ${at(until)}` : 'now';
    const first = `${upperFirst(kind)} ${from === thisHour ? ending : `from ${at(from)}`}`;
    return again ? `${first}, again from ${at(again)}` : first;
  });
  return joined(
    nowF !== null && `Now\u00A0${formatTemp(nowF, units)}`,
    tonightF !== null &&
      `${upperFirst(nameNight(isNightEnding))}\u00A0${formatTemp(tonightF, units)}`,
    ...courses,
    describeUnknown(headline),
  );
}
