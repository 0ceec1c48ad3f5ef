import compact from 'lodash/compact';
import { highest, total } from './figures';
import { FREEZING_F, type Figures, type Hour } from './forecast';
import { hoursOfSky, spansOf, type Span } from './outlook';

// These thresholds are the app's own.
const HEAVY_IN = 1;
const COLD_RAIN_F = 45;
const COLD_RAIN_CHANCE = 50;
const STRONG_GUST_MPH = 40;
const BITTER_F = 10;
const HEAT_F = 90;
const NOTABLE_CHILL_F = 5;

export type HazardKind =
  'thunder' | 'ice' | 'snow' | 'heavyRain' | 'coldRain' | 'gusts' | 'bitterCold' | 'heat';

export interface Hazard {
  kind: HazardKind;
  /** Empty if only a daily figure shows it. */
  spans: Span[];
  /** Inches, mph or °F, as the kind has it. */
  figure: number | null;
}

/** The National Weather Service's wind chill, where it applies; otherwise the temperature. */
export function feelsLikeF({ tempF, windMph }: Pick<Hour, 'tempF' | 'windMph'>) {
  if (tempF === null || windMph === null || tempF > 50 || windMph <= 3) return tempF;
  const wind = windMph ** 0.16;
  return 35.74 + 0.6215 * tempF - 35.75 * wind + 0.4275 * tempF * wind;
}

/** The wind chill, when it is far enough below the temperature to show. */
export function notableChillF(hour: Hour) {
  const feels = feelsLikeF(hour);
  return feels !== null && feels <= (hour.tempF ?? 0) - NOTABLE_CHILL_F ? feels : null;
}

const isFrozen = ({ sky, snowIn }: Figures) =>
  sky === 'snow' || sky === 'ice' || (sky !== 'rain' && sky !== 'rainAndSnow' && !!snowIn);

/** An amount includes melted snow, which is not rain. */
export const rainOf = (period: Figures) => (isFrozen(period) ? null : period.amountIn);
export const rainIn = (hours: Hour[]) => total(hours.map(rainOf));

const isRainy = ({ sky }: Hour) => sky === 'rain' || sky === 'thunder';
const isGale = ({ gustMph }: Hour) => (gustMph ?? 0) >= STRONG_GUST_MPH;
const isBitter = (hour: Hour) => (feelsLikeF(hour) ?? Infinity) <= BITTER_F;
const isHot = ({ tempF }: Hour) => (tempF ?? 0) >= HEAT_F;
const isColdRain = ({ sky, tempF, chance }: Hour) =>
  (sky === 'rain' || (sky === 'rainAndSnow' && (tempF ?? 0) > FREEZING_F)) &&
  (tempF ?? Infinity) <= COLD_RAIN_F &&
  (chance ?? 0) >= COLD_RAIN_CHANCE;

function hazard(kind: HazardKind, during: Hour[], figure: number | null = null): Hazard {
  return { kind, spans: spansOf(during), figure };
}

/** What is known beyond the hours: the whole day's sums, and a source's daily figures. */
type Known = Partial<Pick<Figures, 'sky' | 'snowIn' | 'gustMph'>> &
  Partial<Record<'rainIn' | 'highF' | 'lowF', number | null>>;

/** Worst first. */
export function hazardsOf(hours: Hour[], known: Known = {}): Hazard[] {
  const snow = known.snowIn ?? total(hours.map(hour => hour.snowIn)) ?? 0;
  const rain = known.rainIn ?? rainIn(hours) ?? 0;
  const gust = Math.max(known.gustMph ?? 0, highest(hours, 'gustMph') ?? 0);
  const high = Math.max(known.highF ?? -Infinity, highest(hours, 'tempF') ?? -Infinity);
  const feels = Math.min(known.lowF ?? Infinity, ...hours.flatMap(hour => feelsLikeF(hour) ?? []));
  const thunder = hoursOfSky(hours, 'thunder');
  const ice = hoursOfSky(hours, 'ice');
  const coldRain = hours.filter(isColdRain);

  return compact([
    (thunder.length > 0 || known.sky === 'thunder') && hazard('thunder', thunder),
    (ice.length > 0 || known.sky === 'ice') && hazard('ice', ice),
    snow >= HEAVY_IN && hazard('snow', hoursOfSky(hours, 'snow'), snow),
    rain >= HEAVY_IN && hazard('heavyRain', hours.filter(isRainy), rain),
    coldRain.length > 0 && hazard('coldRain', coldRain),
    gust >= STRONG_GUST_MPH && hazard('gusts', hours.filter(isGale), gust),
    feels <= BITTER_F && hazard('bitterCold', hours.filter(isBitter), feels),
    high >= HEAT_F && hazard('heat', hours.filter(isHot), high),
  ]);
}
