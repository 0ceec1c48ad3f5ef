import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import { HOUR_MS } from '../trail/calendar';
import { highest, total } from './figures';
import { SKIES, WET_SKIES, type Figures, type Hour, type Sky } from './forecast';

/** From the start of one hour to the end of the same or a later one. */
export type Span = { from: number; to: number };

/** The weather of any run of hours: a day, a night or a walk. */
export interface Outlook extends Figures {
  /** The hours of a wet sky. */
  spans: Span[];
}

export function spansOf(hours: Hour[]) {
  const spans: Span[] = [];
  for (const { time } of hours) {
    const last = spans.at(-1);
    if (last?.to === time) last.to += HOUR_MS;
    else spans.push({ from: time, to: time + HOUR_MS });
  }
  return spans;
}

/** An hour of rain and snow is an hour of snow too. */
export const hoursOfSky = (hours: Hour[], sky: Sky) =>
  hours.filter(hour => hour.sky === sky || (sky === 'snow' && hour.sky === 'rainAndSnow'));

function usualSky(hours: Hour[]) {
  const counts = countBy(hours, 'sky');
  return maxBy(SKIES, sky => counts[sky]);
}

/** The sky is the worst of any hour, or else the usual one of `typicalHours`. */
export function outlookOf(hours: Hour[], typicalHours = hours): Outlook {
  const wetSky = WET_SKIES.find(sky => hours.some(hour => hour.sky === sky));
  const windiest = maxBy(hours, 'windMph');
  return {
    sky: wetSky ?? usualSky(typicalHours) ?? usualSky(hours) ?? null,
    spans: wetSky ? spansOf(hoursOfSky(hours, wetSky)) : [],
    chance: highest(hours, 'chance'),
    amountIn: total(hours.map(hour => hour.amountIn)),
    snowIn: total(hours.map(hour => hour.snowIn)),
    windMph: windiest?.windMph ?? null,
    windDirDeg: windiest?.windDirDeg ?? null,
    gustMph: highest(hours, 'gustMph'),
  };
}
