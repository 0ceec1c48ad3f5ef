import type { Cover, Report, Sayings } from '../../forecasts/forecast';

const COVER_WORDS: [RegExp, Cover][] = [
  [/fog|mist/, 'fog'],
  [/partly|partially/, 'partlyCloudy'],
  [/cloudy|overcast/, 'cloudy'],
  [/clear/, 'clear'],
];
const ICE_WORDS = /freezing (rain|drizzle)|sleet|\bice\b/g;

const textOf = (value: unknown) => (typeof value === 'string' ? value.toLowerCase() : '');
const coverIn = (text: string) => COVER_WORDS.find(([words]) => words.test(text))?.[1];

/** The icon alone is not enough: `wind` says nothing of the sky, and none is for ice. */
export function readWords(period: Record<string, unknown>): Sayings & Pick<Report, 'cover'> {
  const icon = textOf(period.icon);
  const phrase = textOf(period.conditions);
  const types = Array.isArray(period.preciptype) ? period.preciptype.map(textOf) : [];
  const phraseButIce = phrase.replace(ICE_WORDS, '');
  const hasIcePhrase = phraseButIce !== phrase || icon === 'sleet';
  const saysIce = hasIcePhrase || types.includes('freezingrain') || types.includes('ice');
  // Freezing rain has the icon of rain.
  const hasRainIcon = /rain|^(thunder-)?showers/.test(icon) && !saysIce;
  // With an amount, real replies always list its kinds.
  const isKindUnknown = !Array.isArray(period.preciptype) && (!phrase || Number(period.precip) > 0);
  const said = `${icon} ${phrase}`;
  return {
    cover: coverIn(icon) ?? coverIn(phrase) ?? null,
    saysWet: hasIcePhrase || /rain|drizzle|showers|snow|precipitation/.test(said),
    saysRain: hasRainIcon || /rain|drizzle/.test(phraseButIce) || types.includes('rain'),
    saysSnow: said.includes('snow') || types.includes('snow'),
    saysIce: saysIce || (isKindUnknown ? null : false),
    saysThunder: said.includes('thunder') || (icon ? false : null),
  };
}
