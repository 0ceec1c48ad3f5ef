import type { Hazard, HazardKind } from './hazards';

type Measure = 'snow' | 'rain' | 'speed' | 'temp';

/** How each kind of figure is written: on a screen, or in a text message. */
export type FigureWriters = Record<Measure, (figure: number) => string>;

const WORDS: Record<HazardKind, { name: string; brief?: string; measure?: Measure }> = {
  thunder: { name: 'thunderstorms', brief: 'thunder' },
  ice: { name: 'ice', measure: 'rain' },
  snow: { name: 'snow', measure: 'snow' },
  heavyRain: { name: 'heavy rain', measure: 'rain' },
  coldRain: { name: 'cold rain' },
  gusts: { name: 'strong gusts', brief: 'gusts', measure: 'speed' },
  bitterCold: { name: 'bitter cold', measure: 'temp' },
  heat: { name: 'heat', measure: 'temp' },
};

type Wording = { writers?: FigureWriters; isBrief?: boolean };

/** The one wording of a hazard, with its figure if there are `writers`: "gusts 52 mph", "heat, feels 97°". */
export function wordHazard(
  hazard: Pick<Hazard, 'kind'> & Partial<Hazard>,
  { writers, isBrief }: Wording = {},
) {
  const { kind, figure = null, isFelt } = hazard;
  const { name, brief = name, measure } = WORDS[kind];
  const lead = isBrief ? brief : name;
  if (figure === null || !measure || !writers) return lead;
  const written = writers[measure](figure);
  if (kind === 'bitterCold' && isBrief) return `feels ${written}`;
  return kind === 'bitterCold' || isFelt ? `${lead}, feels ${written}` : `${lead} ${written}`;
}
