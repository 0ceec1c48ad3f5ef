import maxBy from 'lodash/maxBy';
import { FALLS, skyOf, type Fall, type Sky } from './falls';
import { COVERS, type Cover } from './forecast';
import { FALL_DURING, type Hazard } from './hazards';
import { unknownsAmong, type HourFacts, type Unknown } from './unknowns';
import { spansOf, type Span } from '../trail/spans';

/** One kind that falls. It has no spans if only a daily figure shows it. */
export type Spell = { kind: Fall; spans: Span[] };

/** The weather of any run of hours: one hour, a day, or a hiker's walk and night. */
export interface Outlook {
  sky: Sky | null;
  /** Worst first. */
  spells: Spell[];
  hazards: Hazard[];
  unknown: Unknown[];
}

export function usualCover(hours: { cover: Cover | null }[]) {
  const count = (cover: Cover) => hours.filter(hour => hour.cover === cover).length || undefined;
  return maxBy(COVERS, count) ?? null;
}

/** `untimed` is what falls by daily figures. The cover shows only if nothing falls. */
export function outlookOf(
  hours: HourFacts[],
  hazards: Hazard[],
  cover: Cover | null,
  untimed: Fall[] = [],
): Outlook {
  const wetHours = hours.filter(({ falls }) => falls.length > 0);
  const spells = FALLS.map(kind => ({
    kind,
    spans: spansOf(wetHours.filter(({ falls }) => falls.includes(kind))),
  })).filter(({ kind, spans }) => spans.length > 0 || untimed.includes(kind));
  const falling = [
    ...spells.map(({ kind }) => kind),
    ...hazards.flatMap(({ kind }) => FALL_DURING[kind] ?? []),
  ];
  return { sky: skyOf(falling, cover), spells, hazards, unknown: unknownsAmong(hours) };
}
