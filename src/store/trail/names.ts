import once from 'lodash/once';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import MiniSearch, { type Query } from 'minisearch';
import { recount, type Origin } from './miles';
import { namesOnTrail, wordsOf, type Named, type NameOnTrail } from './named';
import { isSite } from './places';
import { stateAt, statesBeginning, withoutState } from './states';

export const LONGEST_NAME = 80;

/** Five letters with one left out. */
const LONG_WORD = 4;
const SHORTEST_LOOSE_SEARCH = 3;
/** Hikers call any place of a kind by any of these. */
const KIND_WORDS = {
  site: 'shelter lean to leanto hut cabin lodge camp campsite campground tentsite tent site',
  summit: 'mount mountain peak summit',
};

/** The whole name; from the start of one of its words; from within a word; or with a slip. */
const CLOSENESS = ['exact', 'word', 'part', 'loose'] as const;

export type Match = Named & { matchedName: string; closeness: (typeof CLOSENESS)[number] };

/** With the apostrophe gone, a possessive is a plural too. */
const singular = (word: string) => (word.length > 2 ? word.replace(/s+$/, '') : word);

const index = once(() => {
  const search = new MiniSearch({
    fields: ['name', 'kind', 'kindWords'],
    tokenize: text => text.split(' '),
    processTerm: singular,
  });
  const kindOf = ({ place }: Named) => place && (isSite(place) ? 'site' : 'summit');
  search.addAll(Object.entries(KIND_WORDS).map(([id, kindWords]) => ({ id, kindWords })));
  search.addAll(
    namesOnTrail().map(({ words, thing }, id) => ({
      id,
      name: words.join(' '),
      kind: kindOf(thing),
    })),
  );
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
    // Molly's is Mollies.
    const spellings = [asTyped, word.replace(/ys$/, 'ies'), ...(isLong ? swapsOf(word) : [])];
    const kinds = at > 0 ? index().search({ fields: ['kindWords'], queries: spellings }) : [];
    return {
      queries: [
        { fields: ['name'], queries: spellings },
        { fields: ['kind'], queries: kinds.map(({ id }) => id) },
      ],
      combineWith: 'OR',
    };
  });
  return index()
    .search({ combineWith: 'AND', queries })
    .flatMap(({ id }) => namesOnTrail()[id] ?? []);
}

function closenessOf({ words, phrase }: NameOnTrail, typed: string[]): Match['closeness'] {
  if (typed.includes(phrase)) return 'exact';
  const beginsAt = (at: number) => typed.some(one => words.slice(at).join('').startsWith(one));
  return words.some((_, at) => beginsAt(at)) ? 'word' : 'part';
}

const toMatch = ({ thing, name }: NameOnTrail, closeness: Match['closeness']) => ({
  ...thing,
  matchedName: name,
  closeness,
});

export const keyOf = ({ kind, name, mile }: Named) => `${kind} ${name} ${mile}`;

function matchesOf(words: string[], origin: Origin): Match[] {
  const phrase = words.join('');
  if (!phrase) return [];
  // "mt" may be run into its name.
  const phrases = [phrase, phrase.replace(/^mt/, 'mount')];
  const holding = namesOnTrail()
    .filter(entry => phrases.some(one => entry.phrase.includes(one)))
    .map(entry => toMatch(entry, closenessOf(entry, phrases)));
  const ranked = sortBy(holding, [
    ({ closeness }) => CLOSENESS.indexOf(closeness),
    // A name itself, before anything else's other name.
    ({ closeness, name, matchedName }) => closeness === 'exact' && name !== matchedName,
    ({ mile }) => recount(mile, origin),
  ]);
  // One word has no slip if it is short, or begins a name or a state's as it is.
  const isAsMeant = () =>
    withoutState(words) ||
    namesOnTrail().some(entry => entry.words.some(one => one.startsWith(phrase)));
  const mayBeLoose =
    words.length > 1
      ? phrase.length >= SHORTEST_LOOSE_SEARCH
      : phrase.length >= LONG_WORD && !isAsMeant();
  const loose = mayBeLoose ? looseMatches(words).map(entry => toMatch(entry, 'loose')) : [];
  const found = uniqBy([...ranked, ...loose], keyOf);
  // "Chairback Mountain" is known only by its gap.
  const isOfSummit = KIND_WORDS.summit.split(' ').includes(words.at(-1) ?? '');
  if (found.length > 0 || !isOfSummit) return found;
  return matchesOf(words.slice(0, -1), origin).map(match => ({ ...match, closeness: 'loose' }));
}

/** "Maine 15" is ME 15. */
function withRouteLetters(words: string[]) {
  const number = words.at(-1) ?? '';
  const split = withoutState(words.slice(0, -1).filter(word => word !== 'route'));
  return /^\d/.test(number) && split?.rest.length === 0
    ? wordsOf(`${split.state} ${number}`)
    : words;
}

export const stateOf = ({ state, mile }: Named) => state ?? stateAt(mile);

/** The closest first, and those that are as close in the order of the user's miles. */
export function thingsNamed(typed: string, origin: Origin): Match[] {
  const words = withRouteLetters(wordsOf(typed.slice(0, LONGEST_NAME)));
  const asTyped = matchesOf(words, origin);
  const split = withoutState(words);
  if (!split || asTyped.some(({ closeness }) => closeness === 'exact')) return asTyped;
  const anywhere = matchesOf(split.rest, origin);
  const best = anywhere.filter(({ closeness }) => closeness === anywhere[0]?.closeness);
  const inState = anywhere.filter(match => stateOf(match) === split.state);
  // A town can lie over the line from its road, so the best match stays even in another state.
  const found = inState.some(match => best.includes(match)) ? inState : [...inState, ...best];
  // Two letters may also be the start of the name's next word.
  const unfinished = asTyped.filter(({ closeness }) => closeness === 'word');
  const all =
    found[0]?.closeness === 'exact' ? [...found, ...unfinished] : [...unfinished, ...found];
  return uniqBy(all.length > 0 ? all : asTyped, keyOf);
}

/** If all that was typed is a state. */
export function stateNamed(typed: string) {
  const split = withoutState(wordsOf(typed.slice(0, LONGEST_NAME)));
  return split?.rest.length === 0 ? split.state : undefined;
}

/** That one, and any whose name it begins. */
export const statesMatching = (typed: string) =>
  union(compact([stateNamed(typed)]), statesBeginning(wordsOf(typed.slice(0, LONGEST_NAME))));
