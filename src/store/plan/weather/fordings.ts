import sortBy from 'lodash/sortBy';
import { rainBefore, type RainBefore } from '../../rainfall/rainBefore';
import type { RainfallByKey } from '../../rainfall/rainfall';
import { fordsBetween, type Ford } from '../../trail/crossings';
import type { Span } from '../../trail/spans';
import { passesAt, type Walk } from '../route/walk';

/** A ford on a day's walk, with the rain before it if that is known. Rain does not decide a ferry's river. */
export type Fording = { ford: Ford; at: number; rain?: RainBefore };

/** A ford whose mile is open takes the worst of the open hours. */
export function fordingsOf(walk: Walk, byFord: RainfallByKey, now: number, open?: Span): Fording[] {
  if (walk.miles === 0) return [];
  const fordings = fordsBetween(walk.from.mile, walk.to.mile).map(ford => {
    const at = passesAt(walk, ford.mile);
    const crossed = open ?? { from: at, to: at + 1 };
    const rain = ford.ferry ? undefined : rainBefore(byFord[ford.name], crossed, now);
    return { ford, at, rain };
  });
  return sortBy(fordings, 'at');
}

/** It is waded, and nothing says that it may be high, but nothing says what fell either. */
const isRainUnknown = ({ ford, rain }: Fording) =>
  !ford.ferry && (!rain || (rain.isOutdated && !rain.mayBeHigh));

const WARNINGS = [
  { kind: 'high', words: ' may be high', applies: ({ rain }: Fording) => !!rain?.mayBeHigh },
  { kind: 'ferry', words: ': take the ferry', applies: ({ ford }: Fording) => !!ford.ferry },
  { kind: 'unknown', words: ': recent rain unknown', applies: isRainUnknown },
] as const;

export type FordWarning = {
  kind: (typeof WARNINGS)[number]['kind'];
  text: string;
  predicate: string;
};

/** The one wording of each warning, worst first. Unless `isNamed`, any that is waded is just "ford". */
export const warningsOfFords = (fordings: Fording[], isNamed = false): FordWarning[] =>
  WARNINGS.flatMap(({ kind, words, applies }) => {
    const [first, ...more] = fordings.filter(applies);
    if (!first) return [];
    const named = more.length > 0 ? `${more.length + 1} fords` : first.ford.name;
    const subject = kind === 'ferry' || (isNamed && kind === 'high') ? named : 'ford';
    return [{ kind, text: subject + words, predicate: words.replace(/^:? /, '') }];
  });
