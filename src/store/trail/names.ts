import deburr from 'lodash/deburr';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import MiniSearch, { type Query } from 'minisearch';
import aliases from './aliases.json';
import { FORDS, ROADS } from './landmarks';
import { isSite, PLACES, type Place } from './places';
import { RIDGES } from './ridges';

export const LONGEST_NAME = 80;

const OTHER_NAMES: Partial<Record<string, string[]>> = aliases;
/** Five letters with one left out. */
const LONG_WORD = 4;
const SHORTEST_LOOSE_SEARCH = 3;
/** Hikers call any site by any of these. */
const SITE_WORDS =
  'shelter lean to leanto hut cabin lodge camp campsite campground tentsite tent site';
const SUMMIT_WORDS = 'mount mountain peak summit';

/** Anything on the trail that has a name. */
export interface Named {
  kind: 'place' | 'road' | 'ridge' | 'ford';
  name: string;
  mile: number;
  place?: Place;
}

export type Match = Named & { matchedName: string; closeness: 'exact' | 'part' | 'loose' };

const wordsOf = (text: string): string[] =>
  deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/['’`]/g, '')
    .replace(/\bmt\b/g, 'mount')
    .replace(/\bmtn\b/g, 'mountain')
    .replace(/^\s*the\s+(?=\S)/, '')
    .match(/[a-z0-9]+/g) ?? [];

/** With the apostrophe gone, a possessive is a plural too. */
const singular = (word: string) => (word.length > 2 ? word.replace(/s+$/, '') : word);

/** Each name of each thing. A ridge that has a high point's name is that place. */
const entries = once(() => {
  const placeNames = PLACES.map(({ name }) => name);
  const things: (Named & { others?: string[] })[] = [
    ...PLACES.map(place => ({
      kind: 'place' as const,
      name: place.name,
      mile: place.mile,
      place,
      others: OTHER_NAMES[place.id],
    })),
    ...ROADS.map(({ name, mile, town }) => ({
      kind: 'road' as const,
      name,
      mile,
      others: town ? [town] : [],
    })),
    ...RIDGES.filter(({ name }) => !placeNames.includes(name)).map(({ name, fromMile }) => ({
      kind: 'ridge' as const,
      name,
      mile: fromMile,
    })),
    ...FORDS.map(({ name, mile }) => ({ kind: 'ford' as const, name, mile })),
  ];
  return things.flatMap(({ others = [], ...thing }) =>
    [thing.name, ...others].map(name => ({ thing, name, phrase: wordsOf(name).join('') })),
  );
});

const index = once(() => {
  const search = new MiniSearch({
    fields: ['name', 'kinds'],
    tokenize: wordsOf,
    processTerm: singular,
  });
  const kindsOf = ({ place }: Named) => place && (isSite(place) ? SITE_WORDS : SUMMIT_WORDS);
  search.addAll(entries().map(({ name, thing }, id) => ({ id, name, kinds: kindsOf(thing) })));
  return search;
});

/** Two letters swapped are one slip, though the index counts two. */
const swapsOf = (word: string) =>
  [...word.slice(1)].map(
    (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
  );

/** Every word must be there, but may be unfinished, and if it is long may have one slip. */
function looseMatches(words: string[]) {
  const queries = words.map((word, at): Query => {
    const isLong = word.length >= LONG_WORD && !/\d/.test(word);
    const asTyped = { queries: [word], prefix: true, fuzzy: isLong ? 1 : false };
    return {
      combineWith: 'OR',
      fields: at === 0 ? ['name'] : ['name', 'kinds'],
      queries: [asTyped, ...(isLong ? swapsOf(word) : [])],
    };
  });
  return index()
    .search({ combineWith: 'AND', queries })
    .flatMap(({ id }) => entries()[id] ?? []);
}

/** An exact match first; then the names that hold what was typed, in mile order; then the looser ones. */
export function thingsNamed(typed: string): Match[] {
  const words = wordsOf(typed.slice(0, LONGEST_NAME));
  const phrase = words.join('');
  if (!phrase) return [];
  // "mt" may be run into its name.
  const phrases = [phrase, phrase.replace(/^mt/, 'mount')];
  const holding = entries().filter(entry => phrases.some(one => entry.phrase.includes(one)));
  const isExact = (entry: { phrase: string }) => phrases.includes(entry.phrase);
  // A name itself, before anything else's other name.
  const ranked = sortBy(holding, entry =>
    isExact(entry) ? Number(entry.name !== entry.thing.name) : 2,
  );
  const loose = phrase.length >= SHORTEST_LOOSE_SEARCH ? looseMatches(words) : [];
  const found = new Map<Named, Match>();
  for (const entry of [...ranked, ...loose]) {
    if (!found.has(entry.thing))
      found.set(entry.thing, {
        ...entry.thing,
        matchedName: entry.name,
        closeness: isExact(entry) ? 'exact' : holding.includes(entry) ? 'part' : 'loose',
      });
  }
  return [...found.values()];
}
