import type { PlanDay } from '../../store/plan/days';
import type { Fording } from '../../store/plan/fordings';
import type { RainBefore } from '../../store/rainfall/rainfall';
import type { Units } from '../../store/settings/settings';
import { formatRain } from '../format';
import { formatHourOn } from '../formatTime';
import type { TonedPhrase } from './words';

const LEAST_RAIN_IN = 0.05;
/** An estimate this large is given in whole inches. */
const ROUND_FROM_IN = 3;

export const usesRain = ({ fordings }: PlanDay) => fordings.some(({ rain }) => rain);

export function describeRain({ inches, endedAt }: RainBefore, date: string, units: Units) {
  if (inches < LEAST_RAIN_IN) return 'Little or no rain in 3 days';
  const rough =
    units.temp === 'F' ? Number(inches.toFixed(inches < ROUND_FROM_IN ? 1 : 0)) : inches;
  const end = endedAt === null ? 'still falling' : `ended ${formatHourOn(date, endedAt)}`;
  return `About ${formatRain(rough, units)} of rain in 3 days, ${end}`;
}

/** For the week's row. */
export function summarizeFords(fordings: Fording[]): TonedPhrase[] {
  const waded = fordings.filter(({ ford }) => !ford.ferry);
  const high = waded.filter(({ rain }) => rain?.mayBeHigh).map(({ ford }) => ford.name);
  const phrases: TonedPhrase[] = fordings
    .filter(({ ford }) => ford.ferry)
    .map(({ ford }) => ({ text: `${ford.name}: take the ferry`, tone: 'text' }));
  if (high.length > 0) {
    const fords = high.length > 1 ? `${high.length} fords` : high[0];
    phrases.unshift({ text: `${fords} may be high`, tone: 'error', isHeavy: true });
  }
  if (waded.some(({ rain }) => !rain))
    phrases.push({ text: 'Ford: recent rain unknown', tone: 'warning' });
  return phrases;
}
