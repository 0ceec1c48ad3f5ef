import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';
import aliases from './aliases.json';
import { PLACES } from './places';

export const LONGEST_NAME = 80;

const OTHER_NAMES: Partial<Record<string, string[]>> = aliases;

const wordsOf = (text: string) =>
  deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/['’`]/g, '')
    .replace(/\bmt\b/g, 'mount')
    .replace(/\bmtn\b/g, 'mountain')
    .match(/[a-z0-9]+/g) ?? [];

const keyOf = memoize((name: string) => wordsOf(name).join(''));

const matching = (parts: string[]) =>
  PLACES.flatMap(place => {
    const names = [place.name, ...(OTHER_NAMES[place.id] ?? [])];
    const matchedName = names.find(name => parts.every(part => keyOf(name).includes(part)));
    return matchedName ? [{ place, matchedName }] : [];
  });

/** In mile order, whatever the case, punctuation or spacing. */
export function placesNamed(typed: string) {
  const words = wordsOf(typed);
  if (words.length === 0) return [];
  const phrase = words.join('');
  // The phrase as typed; else with "mt" run into its name; else its words in any order.
  const readings = [[phrase], [phrase.replace(/^mt/, 'mount')], words];
  return readings.map(matching).find(found => found.length > 0) ?? [];
}
