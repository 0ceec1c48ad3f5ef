import type { Coverage } from '../../store/downloads/coverage';
import type { selectHindrance } from '../../store/downloads/selectors';
import { freshnessOf } from '../../store/forecasts/forecast';
import { SOURCES } from '../../store/sources/catalogue';
import { MINUTE_MS } from '../../store/trail/calendar';
import { toTenths } from '../../store/trail/places';
import type { Range } from '../../store/trail/range';
import { DIRECTION_NAMES, joined } from '../format';
import { formatAge, formatDate, formatOldness } from '../formatTime';

type Hindrance = ReturnType<typeof selectHindrance>;

export function describeAge(age: number) {
  const advice = age < 0 ? ". Check this phone's clock." : '';
  return joined(freshnessOf(age) === 'stale' && 'Stale', `Updated ${formatAge(age)}${advice}`);
}

/** Words for what is on the phone. Saving what is missing is told apart from refreshing. */
export function describeCoverage(coverage: Coverage, { fromMile, toMile, direction }: Range) {
  const { total, saved, current, oldestAge, isPending } = coverage;
  if (total === 0) return `No sites lie further ${DIRECTION_NAMES[direction]}.`;

  const miles = `next ${Math.ceil(toTenths(toMile - fromMile) / 10)} mi ${DIRECTION_NAMES[direction]}`;
  const oldness = formatOldness(oldestAge);
  const count = `${saved} of ${total}${oldestAge < 0 || oldestAge >= MINUTE_MS ? `, ${oldness}` : ''}`;
  if (isPending && saved < total) return `Saving ${miles}… ${saved} of ${total}`;
  if (isPending && current < total) return `Updating ${current} of ${total} · ${miles}`;
  if (saved === 0) return `Nothing saved for the ${miles}`;
  if (saved < total) return `Partly saved ${miles} · ${count}`;
  if (current === 0 || current === total) return `Saved ${miles} · ${count}`;
  return `Updated ${current} of ${total}; the rest are ${oldness} · ${miles}`;
}

/** The cause, unless it is the signal. */
export function describeHindrance({ sourceId, failure, backupId }: Hindrance, today: string) {
  if (!sourceId || !failure) return undefined;
  const { name } = SOURCES[sourceId];
  const backup = backupId ? ` Using ${SOURCES[backupId].name} instead.` : '';
  switch (failure.kind) {
    case 'dropped':
    case 'timeout':
      return backup ? `${name} is not answering.${backup}` : undefined;
    case 'limited':
      return `${name} has reached its request limit.${backup || ' Try again later.'}`;
    case 'unauthorized':
      return `${name} refused this app's access.${backup}`;
    case 'rejected':
      return `${name} answered with an error.${backup}`;
    case 'unusable':
      return `${name} sent a forecast that can't be used.${backup}`;
    case 'wrongDate': {
      const [sent, ours] = [failure.firstDay, today].map(d => `${formatDate(d)}, ${d.slice(0, 4)}`);
      return `The forecast starts on ${sent}, but this phone says it is ${ours}.${backup || " Check the phone's clock."}`;
    }
    case 'unwritten':
      return "Couldn't write to this phone's storage. It may be full.";
  }
}
