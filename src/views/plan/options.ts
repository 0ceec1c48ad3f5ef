import range from 'lodash/range';
import { LONGEST_WAIT_DAYS, MILES_A_DAY, SPEEDS_MPH } from '../../store/plan/route/plan';
import type { Units } from '../../store/settings/settings';
import { KMH_PER_MPH } from '../../store/settings/units';
import { addDays } from '../../store/trail/calendar';
import { formatDay, formatTimeOfDay } from '../formatTime';

const SPEED_STEP_MPH = 0.25;
const LEAVING_HOURS = { least: 3, most: 20 };

const upTo = ({ least, most }: { least: number; most: number }, step: number) =>
  range(least, most + step, step);

export const MILE_OPTIONS = upTo(MILES_A_DAY, 1).map(value => ({ value, label: String(value) }));

/** In the unit of the wind. */
export const figureOfSpeed = (mph: number, units: Units) =>
  String(Number(units.wind === 'mph' ? mph.toFixed(2) : (mph * KMH_PER_MPH).toFixed(1)));

export const speedOptionsIn = (units: Units) =>
  upTo(SPEEDS_MPH, SPEED_STEP_MPH).map(value => ({ value, label: figureOfSpeed(value, units) }));

export const LEAVING_OPTIONS = upTo(LEAVING_HOURS, 0.5).map(value => ({
  value,
  label: formatTimeOfDay(value),
}));

export function nameFirstDay(date: string, today: string) {
  if (date === today) return 'Today';
  return date === addDays(today, 1) ? 'Tomorrow' : formatDay(date);
}

export const firstDayOptions = (today: string) =>
  range(LONGEST_WAIT_DAYS + 1)
    .map(wait => addDays(today, wait))
    .map(value => ({ value, label: nameFirstDay(value, today) }));
