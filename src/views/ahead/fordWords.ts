import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import type { PlanDay } from '../../store/plan/weather/days';
import { warningsOfFords, type Fording } from '../../store/plan/weather/fordings';
import { HIGH_WATER_IN, type RainBefore } from '../../store/rainfall/rainBefore';
import type { Units } from '../../store/settings/settings';
import type { PillWords } from '../forecast/words';
import { formatRain } from '../format';

const LEAST_RAIN_IN = 0.05;

export const usesFallen = ({ fordings, recentSnowIn }: PlanDay) =>
  recentSnowIn !== null || fordings.some(({ rain }) => rain);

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

export const fordPillsOf = (fordings: Fording[]) =>
  warningsOfFords(fordings, true).map(({ kind, text }): PillWords => ({
    text: upperFirst(text),
    tone: kind === 'high' ? 'error' : 'warning',
  }));
