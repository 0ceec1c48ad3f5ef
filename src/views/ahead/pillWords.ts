// Hazards in few words, for rows that are compared with each other.
import lowerFirst from 'lodash/lowerFirst';
import upperFirst from 'lodash/upperFirst';
import type { Hazard, HazardKind } from '../../store/forecasts/hazards';
import { hasForecast, type WeatherMet } from '../../store/plan/weather/weatherSum';
import type { Units } from '../../store/settings/settings';
import { describeUnknown, HAZARDS, type PillWords } from '../forecast/words';
import { formatSpeed, formatTemp, joined } from '../format';
import { formatSpans } from '../formatTime';

export function nameBriefly({ kind, figure, isFelt }: Hazard, units: Units) {
  if (kind === 'thunder') return 'Thunder';
  if (kind === 'gusts') return `Gusts ${formatSpeed(figure, units)}`;
  if (kind === 'bitterCold') return `Feels ${formatTemp(figure, units)}`;
  if (kind === 'heat') return `Heat${isFelt ? ', feels' : ''} ${formatTemp(figure, units)}`;
  return HAZARDS[kind].name;
}

type Marks = { isInCamp?(hazard: Hazard): boolean; news?: HazardKind[] };

/** Only thunder and ice give their hours. */
export const pillsOf = (hazards: Hazard[], date: string, units: Units, marks: Marks = {}) =>
  hazards.map((hazard): PillWords => {
    const { kind, spans } = hazard;
    const hours = (kind === 'thunder' || kind === 'ice') && formatSpans(spans, date);
    const words = [nameBriefly(hazard, units), hours, marks.isInCamp?.(hazard) && 'in camp'];
    return {
      text: words.filter(Boolean).join(' '),
      tone: HAZARDS[kind].tone,
      isNew: marks.news?.includes(kind),
    };
  });

export const listBriefly = (hazards: Hazard[], units: Units) =>
  hazards.map(hazard => lowerFirst(nameBriefly(hazard, units)));

type Known = Pick<WeatherMet, 'hazards' | 'gaps' | 'unknown'>;

/** Every kind in one pill, with whatever is not known. There is none if all is known and fair. */
export function onePillOf(
  lead: string,
  met: Known,
  units: Units,
  more: string[] = [],
): PillWords[] {
  const names = [
    ...listBriefly(met.hazards, units),
    ...more,
    met.gaps.length > 0 && 'hours with no forecast',
    lowerFirst(describeUnknown(met)),
  ].filter(Boolean);
  const [worst] = met.hazards;
  const tone = worst ? HAZARDS[worst.kind].tone : 'warning';
  return names.length > 0 ? [{ text: upperFirst(lead + names.join(', ')), tone }] : [];
}

/** The hours that have no forecast, and the figures that are missing from the rest. */
export function describeMissing(met: WeatherMet, date: string) {
  if (met.hours.length > 0 && !hasForecast(met)) return 'No forecast';
  return joined(
    met.gaps.length > 0 && `No forecast ${formatSpans(met.gaps, date)}`,
    describeUnknown(met),
  );
}
