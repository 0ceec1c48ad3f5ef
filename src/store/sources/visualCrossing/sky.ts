import { within } from '../../forecasts/figures';
import type { Sky } from '../../forecasts/forecast';

/** Ice matters at a lower chance than the one from which the provider's icon turns wet. */
const ICE_FROM_CHANCE = 20;

const DRY_SKIES: [RegExp, Sky][] = [
  [/fog|mist/, 'fog'],
  [/partly|partially/, 'partlyCloudy'],
  [/cloudy|overcast/, 'cloudy'],
  [/clear/, 'clear'],
];

const textOf = (value: unknown) => (typeof value === 'string' ? value.toLowerCase() : '');
const drySky = (text: string) => DRY_SKIES.find(([words]) => words.test(text))?.[1];

/** The icon alone is not enough: `wind` says nothing of the sky, and none is for ice. */
export function skyOf(period: Record<string, unknown>): Sky | undefined {
  const [iconName, phrase] = [textOf(period.icon), textOf(period.conditions)];
  const said = `${iconName} ${phrase}`;
  const types = Array.isArray(period.preciptype) ? period.preciptype.map(textOf) : [];
  const isIcy = types.includes('freezingrain') || types.includes('ice');
  const isWet = /rain|drizzle|showers|snow|precipitation/.test(said);

  if (said.includes('thunder')) return 'thunder';
  if (/freezing (rain|drizzle)|sleet|\bice\b/.test(said)) return 'ice';
  if (isIcy && (isWet || (within(period.precipprob, 0, 100) ?? 0) >= ICE_FROM_CHANCE)) return 'ice';
  if (!isWet) return drySky(iconName) ?? drySky(phrase);
  if (!said.includes('snow')) return 'rain';
  return /rain|drizzle/.test(said) ? 'rainAndSnow' : 'snow';
}
