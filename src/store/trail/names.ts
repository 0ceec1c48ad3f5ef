import deburr from 'lodash/deburr';
import once from 'lodash/once';
import aliases from './aliases.json';
import { PLACES } from './places';

const OTHER_NAMES: Partial<Record<string, string[]>> = aliases;
const LONG_FORMS = new Map([
  ['mt', 'mount'],
  ['mtn', 'mountain'],
]);

const wordsOf = (text: string) =>
  (
    deburr(text.normalize('NFKC'))
      .toLowerCase()
      .replace(/['’`]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  ).map(word => LONG_FORMS.get(word) ?? word);

const index = once(() =>
  PLACES.map(place => ({
    place,
    names: [place.name, ...(OTHER_NAMES[place.id] ?? [])].map(name => ({
      name,
      key: wordsOf(name).join(''),
    })),
  })),
);

const matching = (parts: string[]) =>
  index().flatMap(({ place, names }) => {
    const found = names.find(({ key }) => parts.every(part => key.includes(part)));
    return found ? [{ place, matchedName: found.name }] : [];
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
