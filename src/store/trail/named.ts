// Everything on the trail that has a name, under each name that hikers know it by.
import deburr from 'lodash/deburr';
import once from 'lodash/once';
import aliases from './aliases.json';
import { FORDS, ROADS } from './landmarks';
import { PLACES, type Place } from './places';
import { RIDGES } from './ridges';

const OTHER_NAMES: Partial<Record<string, string[]>> = aliases;
const SPELLED_OUT = new Map(
  Object.entries({
    mt: 'mount',
    mtn: 'mountain',
    rd: 'road',
    rt: 'route',
    rte: 'route',
    hwy: 'route',
    highway: 'route',
    interstate: 'i',
  }),
);
/** "US 19E", "I-93" or "VT 11/30". */
const ROUTE = /\b([A-Z]{2}|I)[ -](\d+[A-Z]?(?:\/\d+)*)/g;

export interface Named {
  kind: 'place' | 'road' | 'ridge' | 'ford';
  name: string;
  mile: number;
  place?: Place;
  town?: string;
}

export function wordsOf(text: string): string[] {
  const words = deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/['’`]/g, '')
    .replace(/^\s*the\s+(?=\S)/, '')
    .replace(/\b(rte?|hwy)(?=\d)/, '$1 ')
    .match(/[a-z0-9]+/g);
  return words?.map(word => SPELLED_OUT.get(word) ?? word) ?? [];
}

const routeNamesOf = (name: string) =>
  [...name.matchAll(ROUTE)].flatMap(([, system, numbers = '']) =>
    numbers
      .split('/')
      .flatMap(number => [`${system} ${number}`, `Route ${number}`, `${system} Route ${number}`]),
  );

/** Each name of each thing. A ridge that has a high point's name is that place. */
export const namesOnTrail = once(() => {
  const placeNames = PLACES.map(({ name }) => name);
  const things: (Named & { others?: string[] })[] = [
    ...PLACES.map(place => ({
      kind: 'place' as const,
      name: place.name,
      mile: place.mile,
      place,
      others: OTHER_NAMES[place.id],
    })),
    ...ROADS.map(road => ({
      ...road,
      kind: 'road' as const,
      others: [...(road.town ? [road.town] : []), ...routeNamesOf(road.name)],
    })),
    ...RIDGES.filter(({ name }) => !placeNames.includes(name)).map(({ name, fromMile }) => ({
      kind: 'ridge' as const,
      name,
      mile: fromMile,
    })),
    ...FORDS.map(({ name, mile, ferry }) => ({
      kind: 'ford' as const,
      name,
      mile,
      others: ferry ? [`${name} ferry`] : [],
    })),
  ];
  return things.flatMap(({ others = [], ...thing }) =>
    [thing.name, ...others].map(name => {
      const words = wordsOf(name);
      return { thing, name, words, phrase: words.join('') };
    }),
  );
});

export type NameOnTrail = ReturnType<typeof namesOnTrail>[number];
