// Hazards in few words, for rows that are compared with each other.
import compact from 'lodash/compact';
import lowerFirst from 'lodash/lowerFirst';
import upperFirst from 'lodash/upperFirst';
import type { Hazard, HazardKind } from '../../store/forecasts/hazards';
import { wordHazard } from '../../store/forecasts/hazardWords';
import type { PlanDay } from '../../store/plan/weather/days';
import { hasForecast, type WeatherMet } from '../../store/plan/weather/weatherSum';
import type { Units } from '../../store/settings/settings';
import {
  describeUnknown,
  pillOf,
  recentSnowPillsOf,
  writersFor,
  type PillWords,
} from '../forecast/words';
import { joined } from '../format';
import { formatSpans } from '../formatTime';
import { fordPillsOf } from './fordWords';

export const nameBriefly = (hazard: Hazard, units: Units) =>
  upperFirst(wordHazard(hazard, { writers: writersFor(units), isBrief: true }));

type Marks = { isInCamp?(hazard: Hazard): boolean; news?: HazardKind[] };

/** Only thunder and ice give their hours. */
export const pillsOf = (hazards: Hazard[], date: string, units: Units, marks: Marks = {}) =>
  hazards.map((hazard): PillWords => {
    const { kind, spans } = hazard;
    const hours = (kind === 'thunder' || kind === 'ice') && formatSpans(spans, date);
    const words = [nameBriefly(hazard, units), hours, marks.isInCamp?.(hazard) && 'in camp'];
    return { ...pillOf(hazard, compact(words).join(' ')), isNew: marks.news?.includes(kind) };
  });

/** With no hours. */
export const briefPillOf = (hazard: Hazard, units: Units) =>
  pillOf(hazard, nameBriefly(hazard, units));

type Underfoot = Pick<PlanDay, 'recentSnowIn' | 'fordings'>;

export const underfootPillsOf = ({ recentSnowIn, fordings }: Underfoot, units: Units) => [
  ...recentSnowPillsOf(recentSnowIn, units),
  ...fordPillsOf(fordings),
];

export const listBriefly = (hazards: Hazard[], units: Units) =>
  hazards.map(hazard => lowerFirst(nameBriefly(hazard, units)));

/** The hours that have no forecast, and the figures that are missing from the rest. */
export function describeMissing(met: WeatherMet, date: string) {
  if (met.hours.length > 0 && !hasForecast(met)) return 'No forecast';
  return joined(
    met.gaps.length > 0 && `No forecast ${formatSpans(met.gaps, date)}`,
    describeUnknown(met),
  );
}
