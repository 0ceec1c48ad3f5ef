import { Glyph, type GlyphName } from '../../components/Glyph';
import type { Tone } from '../../styles/theme';

const GLYPHS = new Map<string | null, [GlyphName, Tone]>([
  ['clear-day', ['weather-sunny', 'sun']],
  ['clear-night', ['weather-night', 'mutedText']],
  ['partly-cloudy-day', ['weather-partly-cloudy', 'sun']],
  ['partly-cloudy-night', ['weather-night-partly-cloudy', 'mutedText']],
  ['cloudy', ['weather-cloudy', 'mutedText']],
  ['fog', ['weather-fog', 'mutedText']],
  ['wind', ['weather-windy', 'text']],
  ['rain', ['weather-pouring', 'rain']],
  ['showers-day', ['weather-partly-rainy', 'rain']],
  ['showers-night', ['weather-rainy', 'rain']],
  ['snow', ['weather-snowy-heavy', 'snow']],
  ['snow-showers-day', ['weather-partly-snowy', 'snow']],
  ['snow-showers-night', ['weather-snowy', 'snow']],
  ['thunder-rain', ['weather-lightning-rainy', 'error']],
  ['thunder-showers-day', ['weather-partly-lightning', 'error']],
  ['thunder-showers-night', ['weather-lightning', 'error']],
]);

export function WeatherGlyph({ icon, size }: { icon: string | null; size: number }) {
  const [name, tone] = GLYPHS.get(icon) ?? ['help-circle-outline', 'mutedText'];
  return <Glyph name={name} tone={tone} size={size} />;
}
