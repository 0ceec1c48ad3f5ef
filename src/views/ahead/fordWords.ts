import compact from 'lodash/compact';
import type { PlanDay } from '../../store/plan/weather/days';
import { isRainUnknown, type Fording } from '../../store/plan/weather/fordings';
import { HIGH_WATER_IN, type RainBefore } from '../../store/rainfall/rainBefore';
import type { Units } from '../../store/settings/settings';
import type { PillWords } from '../forecast/words';
import { formatRain } from '../format';

const LEAST_RAIN_IN = 0.05;

export const usesRain = ({ fordings }: PlanDay) => fordings.some(({ rain }) => rain);

/** To a tenth of an inch, but never rounded up to a threshold that it has not reached. */
function roughly(inches: number, threshold: number) {
  const rounded = Number(inches.toFixed(1));
  return inches < threshold && rounded >= threshold ? rounded - 0.1 : rounded;
}

/** "2.4 in over 3 days, 1.1 in over the last 24 h, partly forecast". */
export function describeRain(rain: RainBefore, units: Units) {
  const { inches, lastDayIn, forecastIn } = rain;
  if (inches < LEAST_RAIN_IN) {
    return rain.hasUnseen
      ? 'little was forecast, and what fell is unknown'
      : 'little or none in 3 days';
  }
  const isAllOf = (part: number) => inches - part < LEAST_RAIN_IN;
  const isAllRecent = isAllOf(lastDayIn);
  const total = roughly(
    inches,
    isAllRecent && inches < HIGH_WATER_IN.lastDay ? HIGH_WATER_IN.lastDay : HIGH_WATER_IN.threeDays,
  );
  const recent = isAllRecent
    ? 'all in'
    : `${formatRain(roughly(lastDayIn, HIGH_WATER_IN.lastDay), units)} over`;
  return compact([
    `${rain.hasGaps ? 'at least ' : ''}${formatRain(total, units)} over 3 days`,
    lastDayIn >= LEAST_RAIN_IN && `${recent} the last 24\u00A0h`,
    forecastIn >= LEAST_RAIN_IN && (isAllOf(forecastIn) ? 'forecast' : 'partly forecast'),
  ]).join(', ');
}

/** For the week's row. */
export function fordPillsOf(fordings: Fording[]): PillWords[] {
  const high = fordings.filter(({ rain }) => rain?.mayBeHigh).map(({ ford }) => ford.name);
  const pills: PillWords[] = fordings
    .filter(({ ford }) => ford.ferry)
    .map(({ ford }) => ({ text: `${ford.name}: take the ferry`, tone: 'warning' }));
  if (high.length > 0) {
    const fords = high.length > 1 ? `${high.length} fords` : high[0];
    pills.unshift({ text: `${fords} may be high`, tone: 'error' });
  }
  if (fordings.some(isRainUnknown))
    pills.push({ text: 'Ford: recent rain unknown', tone: 'warning' });
  return pills;
}

/** For a list of what a walk meets. */
export const listFords = (fordings: Fording[]) =>
  [
    fordings.some(({ rain }) => rain?.mayBeHigh) && 'a ford that may be high',
    fordings.some(isRainUnknown) && 'a ford with unknown rain',
    fordings.some(({ ford }) => ford.ferry) && 'a ferry',
  ].filter(words => words !== false);
