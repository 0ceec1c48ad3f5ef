import { FREEZING_F, type Cover, type Hour, type Report } from './forecast';

// One rule for every source. Its thresholds are the app's own.
const WET_CHANCE = 30;
export const ICE_CHANCE = 20;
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

const isFreezing = ({ tempF }: Period) => tempF !== null && tempF <= FREEZING_F;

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

/** The amount less snow's water, whatever the chance. */
export function rainInchesOf(period: Period) {
  if (isAllFrozen(period)) return 0;
  return Math.max((period.amountIn ?? 0) - (period.snowIn ?? 0) / SNOW_PER_WATER, 0);
}

/** The source's depth, or where it gives none, the depth that its frozen water would make. */
export function likelySnowInchesOf(period: Period) {
  if (period.snowIn) return period.snowIn;
  return isAllFrozen(period) && !isIcy(period) ? (period.amountIn ?? 0) * SNOW_PER_WATER : 0;
}
