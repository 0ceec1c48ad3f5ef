// Everything on the trail that has a name, under each name that hikers know it by.
import deburr from 'lodash/deburr';
import once from 'lodash/once';
import aliases from './aliases.json';
import { FORDS, ROADS } from './crossings';
import LANDMARKS from './landmarks.json';
import { PLACES, type Place, type StateCode } from './places';
import type { Direction } from './range';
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
    wm: 'william',
  }),
);
/** "US 19E", "I-93" or "VT 11/30". */
const ROUTE = /\b([A-Z]{2}|I)[ -](\d+[A-Z]?(?:\/\d+)*)/g;

export interface Named {
  kind: 'place' | 'road' | 'ridge' | 'ford' | 'ferry' | 'landmark';
  name: string;
  mile: number;
  /** The northern end of a ridge or a section. */
  toMile?: number;
  place?: Place;
  town?: string;
  state?: StateCode;
}

export interface NameOnTrail {
  thing: Named;
  name: string;
  words: string[];
  phrase: string;
}

/** The end at which a hiker enters it. */
export const entranceOf = ({ mile, toMile = mile }: Named, direction: Direction) =>
  direction === 'NOBO' ? mile : toMile;

export function wordsOf(text: string): string[] {
  const words = deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/['’`]/g, '')
    .replace(/^\s*the\s+(?=\S)/, '')
    .replace(/\b(rte?|hwy)(?=\d)/, '$1 ')
    .replace(/\b10[ -]?mile/, 'ten mile')
    .match(/[a-z0-9]+/g);
  return words?.map(word => SPELLED_OUT.get(word) ?? word) ?? [];
}

const routeNamesOf = (name: string) =>
  [...name.matchAll(ROUTE)].flatMap(([, system, numbers = '']) =>
    numbers
      .split('/')
      .flatMap(number => [`${system} ${number}`, `Route ${number}`, `${system} Route ${number}`]),
  );

/** "Great Smoky Mountains (the Smokies)" has two, and "Shenandoah National Park" a shorter one. */
const shortNamesOf = (name: string) =>
  name.split(/ \(|\)| (?:National|State) Park/).filter(part => part.length > 2 && part !== name);

/** Each name of each thing. A ridge that has a high point's name is that place. */
export const namesOnTrail = once((): NameOnTrail[] => {
  const placeNames = PLACES.map(({ name }) => name);
  const things: (Named & { others?: string[] })[] = [
    ...PLACES.map(place => ({
      kind: 'place' as const,
      name: place.name,
      mile: place.mile,
      place,
      state: place.state,
      others: OTHER_NAMES[place.id],
    })),
    ...ROADS.map(road => ({
      ...road,
      kind: 'road' as const,
      others: [...(road.town ? [road.town] : []), ...routeNamesOf(road.name)],
    })),
    ...RIDGES.filter(({ name }) => !placeNames.includes(name)).map(ridge => ({
      kind: 'ridge' as const,
      name: ridge.name,
      mile: ridge.fromMile,
      toMile: ridge.toMile,
    })),
    ...LANDMARKS.map(({ name, mile, toMile }) => ({
      kind: 'landmark' as const,
      name,
      mile,
      toMile,
      others: shortNamesOf(name),
    })),
    ...FORDS.map(({ name, mile, ferry }) => ({
      kind: ferry ? ('ferry' as const) : ('ford' as const),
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
