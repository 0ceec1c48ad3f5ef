import { PLACES, STATE_NAMES, STATES, type StateCode } from './places';

/**
 * The tables give no state for a road, a ridge or a ford, so it has those of the places on either
 * side, and any between them. A state's route number settles it.
 */
export function statesAt(mile: number, name: string): StateCode[] {
  const south = PLACES.filter(place => place.mile <= mile).at(-1);
  const north = PLACES.find(place => place.mile >= mile);
  const ranks = [south, north].flatMap(place => (place ? STATES.indexOf(place.state) : []));
  const around = STATES.slice(Math.min(...ranks), Math.max(...ranks) + 1);
  const numbered = STATES.filter(state => new RegExp(`\\b${state} \\d`).test(name));
  return numbered.length > 0 ? numbered : around;
}

/** Longest first, so that "west virginia" is not taken for "virginia". */
const SPELLINGS = STATES.flatMap(state =>
  [STATE_NAMES[state], state].map(spelling => ({
    state,
    words: spelling.toLowerCase().split(' '),
  })),
).sort((a, b) => b.words.length - a.words.length);

/** Takes a state off the end of what was typed, by its name or its letters. */
export function withoutState(words: string[]) {
  const found = SPELLINGS.find(one => words.slice(-one.words.length).join() === one.words.join());
  return found && { state: found.state, rest: words.slice(0, -found.words.length) };
}
