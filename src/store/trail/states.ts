import { PLACES, STATE_NAMES, STATES, type StateCode } from './places';

const SHORTEST_BEGINNING = 3;
/** As newspapers shorten them, where that is not the two letters. */
const SHORTENED: Partial<Record<StateCode, string[]>> = {
  TN: ['tenn'],
  WV: ['w va', 'wva'],
  PA: ['penn', 'penna'],
  CT: ['conn'],
  MA: ['mass'],
};

/** There is none near a border, where the places on either side differ. */
export function stateAt(mile: number) {
  const south = PLACES.filter(place => place.mile <= mile).at(-1) ?? PLACES[0];
  const north = PLACES.find(place => place.mile >= mile);
  return south?.state === north?.state ? north?.state : undefined;
}

/** Longest first, so that "west virginia" is not taken for "virginia". */
const SPELLINGS = STATES.flatMap(state =>
  [STATE_NAMES[state], state, [...state].join(' '), ...(SHORTENED[state] ?? [])].map(spelling => ({
    state,
    words: spelling.toLowerCase().split(' '),
  })),
).sort((a, b) => b.words.length - a.words.length);

/** Takes a state off the end of what was typed, by its name or its letters. */
export function withoutState(words: string[]) {
  const found = SPELLINGS.find(one => words.slice(-one.words.length).join() === one.words.join());
  return found && { state: found.state, rest: words.slice(0, -found.words.length) };
}

export function statesBeginning(words: string[]) {
  const typed = words.join(' ');
  if (typed.length < SHORTEST_BEGINNING) return [];
  return STATES.filter(state => STATE_NAMES[state].toLowerCase().startsWith(typed));
}
