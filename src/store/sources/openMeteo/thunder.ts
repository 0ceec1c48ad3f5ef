import max from 'lodash/max';
import { HOUR_MS } from '../../trail/calendar';

// The chance of thunder is for one hour near at hand, and then for six. For the same storm the
// second is several times the first, so each scale has its own threshold.
const HOURLY_FOR_MS = 35 * HOUR_MS;
const THUNDER_FROM = { hourly: 6, sixHourly: 15 };
const HOURS_IN_A_CHANCE = 6;

/** `time` is the end of the hour that it is for. */
type Entry = { time: number; percent: number | null };

const chanceOfAny = (percents: number[]) =>
  100 * (1 - percents.reduce((none, percent) => none * (1 - percent / 100), 1));

/** Over the six stormiest hours in a row. */
const chanceOfHourly = (percents: number[]) =>
  max(percents.map((_, at) => chanceOfAny(percents.slice(at, at + HOURS_IN_A_CHANCE)))) ?? 0;

/** For each entry: whether it has thunder, and the chance of its whole spell, to the nearest ten. */
export function readThunder(entries: Entry[], askedAt: number) {
  const isHourly = ({ time }: Entry) => time - askedAt <= HOURLY_FOR_MS;
  const says: (boolean | null)[] = [];
  for (const entry of entries) {
    // In its last hour the scale may already have changed, so a low value only continues a spell.
    const isInDoubt = entry.time - askedAt > HOURLY_FOR_MS - HOUR_MS && !says.at(-1);
    const threshold = THUNDER_FROM[isHourly(entry) && !isInDoubt ? 'hourly' : 'sixHourly'];
    says.push(entry.percent === null ? null : entry.percent >= threshold);
  }

  function chanceOfSpellAt(at: number) {
    let first = at;
    let last = at;
    while (says[first - 1]) first -= 1;
    while (says[last + 1]) last += 1;
    const spell = entries.slice(first, last + 1);
    const percents = (some: Entry[]) => some.map(({ percent }) => percent ?? 0);
    const hourly = chanceOfHourly(percents(spell.filter(isHourly)));
    const sixHourly = percents(spell.filter(entry => !isHourly(entry)));
    return Math.round(Math.max(hourly, ...sixHourly) / 10) * 10;
  }
  return says.map((saysThunder, at) => ({
    saysThunder,
    thunderChance: saysThunder ? chanceOfSpellAt(at) : null,
  }));
}
