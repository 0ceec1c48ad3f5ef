import { FREEZING_F, type Cover, type Hour, type Report } from './forecast';

// One rule for every source. Its thresholds are the app's own.
const WET_CHANCE = 30;
export const ICE_CHANCE = 20;
const THAWING_OVER_F = 30;
const SNOW_PER_WATER = 10;
/** Of the amount, as snow's water: from the first it snows, and from the second it only snows. */
const SOME_SNOW = 0.25;
const ALL_SNOW = 0.75;

/** Worst first. An hour can have any of them together. */
export const FALLS = ['thunder', 'ice', 'snow', 'rain'] as const;

export type Fall = (typeof FALLS)[number];
/** The one thing that a glyph can show. */
export type Sky = Cover | Fall | 'rainAndSnow';

type Period = Report & Pick<Hour, 'tempF'>;

/** An hour's temperature is that of its start. This near to freezing, a snowfall of 0 means rain. */
const isThawing = ({ tempF, snowIn, amountIn, saysRain, saysSnow, saysIce }: Period) =>
  (tempF ?? 0) > THAWING_OVER_F &&
  snowIn === 0 &&
  (!!amountIn || saysRain) &&
  !saysSnow &&
  !saysIce;

const isFreezing = (period: Period) =>
  period.tempF !== null && period.tempF <= FREEZING_F && !isThawing(period);

/** In millionths of an inch, so that a share on a threshold is exactly on it. */
const exact = (inches: number) => Math.round(inches * 1e6);

const hasSnowShare = ({ snowIn, amountIn }: Period, share: number) =>
  !!snowIn && exact(snowIn / SNOW_PER_WATER) >= exact((amountIn ?? 0) * share);

function isWet({ chance, saysWet, amountIn, snowIn }: Period) {
  if (saysWet) return true;
  return chance === null ? !!amountIn || !!snowIn : chance >= WET_CHANCE;
}

const isIcy = (period: Period) =>
  !!period.saysIce && (period.saysWet || (period.chance ?? 100) >= ICE_CHANCE);

function hasSnow(period: Period) {
  const isTooColdToRain = isFreezing(period) && !isIcy(period);
  return period.saysSnow || isTooColdToRain || hasSnowShare(period, SOME_SNOW);
}

function hasRain(period: Period) {
  if (period.saysRain) return true;
  if (period.tempF === null && (period.saysSnow || period.saysIce)) return false;
  return !isFreezing(period) && !hasSnowShare(period, ALL_SNOW);
}

/** Worst first. */
export function fallsOf(period: Period) {
  const falls: Fall[] = [];
  if (period.saysThunder) falls.push('thunder');
  if (isIcy(period)) falls.push('ice');
  if (isWet(period) && hasSnow(period)) falls.push('snow');
  if (isWet(period) && hasRain(period)) falls.push('rain');
  return falls;
}

export function skyOf(falls: Fall[], cover: Cover | null): Sky | null {
  const worst = FALLS.find(fall => falls.includes(fall));
  return worst === 'snow' && falls.includes('rain') ? 'rainAndSnow' : (worst ?? cover);
}

export const hasSky = (period: Period) => period.cover !== null || fallsOf(period).length > 0;

const isAllFrozen = (period: Period) =>
  period.tempF === null ? !hasRain(period) : isFreezing(period);

const withoutSnow = ({ amountIn, snowIn }: Period) =>
  Math.max((amountIn ?? 0) - (snowIn ?? 0) / SNOW_PER_WATER, 0);

/** The amount less snow's water, whatever the chance. */
export const rainInchesOf = (period: Period) => (isAllFrozen(period) ? 0 : withoutSnow(period));

/** The same where it falls as freezing rain or sleet. */
export const iceInchesOf = (period: Period) =>
  isAllFrozen(period) && isIcy(period) ? withoutSnow(period) : 0;

/** The source's depth, or where it gives none, the depth that its frozen water would make. */
export function likelySnowInchesOf(period: Period) {
  if (period.snowIn) return period.snowIn;
  return isAllFrozen(period) && !isIcy(period) ? (period.amountIn ?? 0) * SNOW_PER_WATER : 0;
}
