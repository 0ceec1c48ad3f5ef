import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import { joinSpans, spansOf, type Span } from '../trail/spans';
import { FALLS, skyOf, type Fall, type Sky } from './falls';
import { COVERS, type Cover } from './forecast';
import { FALL_DURING, type Hazard } from './hazards';
import { unknownsAmong, type HourFacts, type Unknown } from './unknowns';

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

export const says = ({ kind }: Hazard, fall: Fall) =>
  FALL_DURING[kind] === fall || (kind === 'thunder' && fall === 'rain');

/** The kinds that fall in hours that no hazard speaks for, earliest first. */
export function spellsBeside({ spells, hazards }: Outlook) {
  function isSaid({ kind, spans }: Spell) {
    const saying = hazards.filter(hazard => says(hazard, kind));
    const said = joinSpans(saying.flatMap(hazard => hazard.spans));
    const isWithin = ({ from, to }: Span) => said.some(span => span.from <= from && span.to >= to);
    return saying.length > 0 && spans.every(isWithin);
  }
  return sortBy(
    spells.filter(spell => !isSaid(spell)),
    ({ spans }) => spans[0]?.from,
  );
}

export const isWet = ({ spells, hazards }: Outlook) =>
  spells.length > 0 || hazards.some(({ kind }) => FALL_DURING[kind]);
