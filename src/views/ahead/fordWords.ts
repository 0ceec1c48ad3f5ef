import upperFirst from 'lodash/upperFirst';
import type { PlanDay } from '../../store/plan/weather/days';
import { isRainUnknown, type Fording } from '../../store/plan/weather/fordings';
import { HIGH_WATER, type RainBefore } from '../../store/rainfall/rainBefore';
import type { Units } from '../../store/settings/settings';
import type { PillWords } from '../forecast/words';
import { formatRain } from '../format';
import { formatHourOn } from '../formatTime';

const LEAST_RAIN_IN = 0.05;
/** An estimate this large is given in whole inches. */
const ROUND_FROM_IN = 3;

export const usesRain = ({ fordings }: PlanDay) => fordings.some(({ rain }) => rain);

/** Never rounded up to a threshold that it has not reached. */
function roughly(inches: number) {
  const rounded = Number(inches.toFixed(inches < ROUND_FROM_IN ? 1 : 0));
  const crossesOne = HIGH_WATER.some(limit => inches < limit.inches && rounded >= limit.inches);
  return crossesOne ? rounded - 0.1 : rounded;
}

function describeEnd({ endsAt, fetchedAt }: RainBefore, date: string, now: number) {
  if (endsAt === null) return 'Still raining when you cross.';
  const verb = endsAt <= fetchedAt ? 'Ended' : endsAt <= now ? 'Was due to end' : 'Due to end';
  return `${verb} ${formatHourOn(date, endsAt)}.`;
}

/** What fell and what was only forecast are told apart. */
export function describeRain(rain: RainBefore, date: string, now: number, units: Units) {
  const { fellIn, forecastIn, unseenSince } = rain;
  const hasFallen = (fellIn ?? 0) >= LEAST_RAIN_IN;
  const isDue = (forecastIn ?? 0) >= LEAST_RAIN_IN;
  // The two figures together must not cross a threshold either.
  const shownFell = roughly(fellIn ?? 0);
  const shownDue = Math.max(roughly((fellIn ?? 0) + (forecastIn ?? 0)) - shownFell, 0.1);
  const amount = (inches: number) =>
    `${rain.hasGaps ? 'at least' : 'about'} ${formatRain(inches, units)}`;
  const was = unseenSince === null ? 'is' : 'was';
  const fell = hasFallen ? `${amount(shownFell)} fell` : 'little or none fell';
  const due = isDue
    ? `${amount(shownDue)}${hasFallen ? ' more' : ''}`
    : hasFallen
      ? 'no more'
      : 'none';
  const parts = [fellIn !== null && fell, forecastIn !== null && `${due} ${was} forecast`];
  return [
    `Rain in the 3 days before: ${parts.filter(Boolean).join(', and ')}.`,
    (hasFallen || isDue) && describeEnd(rain, date, now),
    rain.isOutdated &&
      unseenSince &&
      `what fell since ${formatHourOn(date, unseenSince)} is unknown.`,
  ]
    .flatMap(text => (text ? upperFirst(text) : []))
    .join(' ');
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
