import fc from 'fast-check';
import { ROADS } from '../../src/store/trail/crossings';
import LANDMARKS from '../../src/store/trail/landmarks.json';
import { thingsNamed } from '../../src/store/trail/names';
import { PLACES, STATE_NAMES } from '../../src/store/trail/places';

const KIND = / (Shelter|Lean-to|Hut|Campsite|Tentsite|Cabin|Campground|Lodge|Camp)$/;
const named = typed => thingsNamed(typed, 'springer');
const finds = (typed, place) => named(typed).some(match => match.place === place);

const SLIPS = {
  dropped: (word, at) => word.slice(0, at) + word.slice(at + 1),
  doubled: (word, at) => word.slice(0, at + 1) + word.slice(at),
  wrong: (word, at) => `${word.slice(0, at)}x${word.slice(at + 1)}`,
  swapped: (word, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
};

const WAYS = {
  'as it is': name => [name, name.toUpperCase()],
  'with the wrong kind of site': name =>
    KIND.test(name)
      ? [' Shelter', ' Lean-to', ' Hut', ' Campsite', ' Tentsite', ''].map(kind =>
          name.replace(KIND, kind),
        )
      : [],
  'as a plural': name => [`${name}s`, name.replace(KIND, 's$&').replace(/(\d)s/, '$1')],
  'as a possessive': name => [
    name.replace(/[a-z]{3}\b/, "$&'s"),
    name.replace(KIND, '’s$&').replace(/(\d)’s/, '$1'),
  ],
  'with "the"': name => [`the ${name.replace(/^The /, '')}`, name.replace(/^The /, '')],
};

test.each(Object.keys(WAYS))('every place is found %s', way => {
  const missed = PLACES.flatMap(place =>
    WAYS[way](place.name).filter(typed => !finds(typed, place)),
  );
  expect(missed).toEqual([]);
});

test('every place comes first by its exact name', () => {
  expect(PLACES.filter(({ name }) => named(name)[0].name !== name)).toEqual([]);
});

test.each(Object.keys(SLIPS))('every place is found with a letter %s in a long word', slip => {
  const property = fc.property(fc.nat(), fc.nat(), (whichWord, whichLetter) => {
    const missed = PLACES.flatMap(place => {
      const words = place.name.match(/\b[A-Za-z]{6,}\b/g) ?? [];
      const word = words[whichWord % words.length];
      const typed = word
        ? place.name.replace(word, SLIPS[slip](word, whichLetter % (word.length - 1)))
        : place.name;
      return finds(typed, place) ? [] : [typed];
    });
    expect(missed).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 8, endOnFailure: true });
});

const findsRoad = (typed, road) =>
  named(typed).some(({ name, mile }) => name === road.name && mile === road.mile);

test('every landmark is found in each of those ways, and first by its name', () => {
  const missed = LANDMARKS.flatMap(landmark => {
    const name = landmark.name.replace(/ \(.*/, '');
    const typings = Object.values(WAYS).flatMap(way => way(name));
    const isFirst = named(landmark.name)[0].mile === landmark.mile;
    return typings.filter(typed => !isFirst || !findsRoad(typed, landmark));
  });
  expect(LANDMARKS).toHaveLength(39);
  expect(missed).toEqual([]);
});

const IN_A_NEWSPAPER = {
  GA: 'Ga.',
  NC: 'N.C.',
  TN: 'Tenn.',
  VA: 'Va.',
  WV: 'W.Va.',
  MD: 'Md.',
  PA: 'Penn.',
  NJ: 'N.J.',
  NY: 'N.Y.',
  CT: 'Conn.',
  MA: 'Mass.',
  VT: 'Vt.',
  NH: 'N.H.',
  ME: 'Me.',
};

test('every town is found with its state, however that is written', () => {
  const towns = ROADS.filter(({ town }) => town);
  const missed = towns.flatMap(road => {
    const { state } = road;
    const dotted = state.replace(/./g, '$&.');
    return [state, state.toLowerCase(), dotted, IN_A_NEWSPAPER[state], STATE_NAMES[state]]
      .flatMap(spelling => [`${road.town} ${spelling}`, `${road.town}, ${spelling}`])
      .filter(typed => !findsRoad(typed, road));
  });
  expect(towns.length).toBeGreaterThan(30);
  expect(missed).toEqual([]);
});

test('every numbered road is found in each spelling', () => {
  const numbered = ROADS.flatMap(road =>
    [...road.name.matchAll(/\b([A-Z]{2} |I-)(\d+[EW]?)/g)].map(found => [road, ...found.slice(1)]),
  );
  const missed = numbered.flatMap(([road, system, number]) => {
    const words =
      system === 'I-' ? ['I ', 'I', 'Interstate '] : [system.trim(), `${system.trim()}-`];
    return [system, ...words, 'Route ', 'Rt ', 'Rte. ', 'Hwy ', 'Highway ']
      .map(word => word + number)
      .filter(typed => !findsRoad(typed, road));
  });
  expect(numbered.length).toBeGreaterThan(50);
  expect(missed).toEqual([]);
});
