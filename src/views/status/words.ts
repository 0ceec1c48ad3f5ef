import type { Coverage } from '../../store/downloads/coverage';
import type { Hindrance } from '../../store/downloads/progress';
import { freshnessOf } from '../../store/forecasts/forecast';
import { SOURCES } from '../../store/sources/catalogue';
import type { Failure } from '../../store/sources/source';
import { MINUTE_MS } from '../../store/trail/calendar';
import { toTenths } from '../../store/trail/places';
import type { Range } from '../../store/trail/range';
import { countOf, DIRECTION_NAMES, joined } from '../format';
import { formatAge, formatDate, formatOldness } from '../formatTime';

export function describeAge(age: number) {
  const advice = age < 0 ? ". Check this phone's clock." : '';
  return joined(freshnessOf(age) === 'stale' && 'Stale', `Updated ${formatAge(age)}${advice}`);
}

/** Words for what is on the phone. Saving what is missing is told apart from refreshing. */
export function describeCoverage(coverage: Coverage, { fromMile, toMile, direction }: Range) {
  const { total, saved, current, oldestAge, isPending } = coverage;
  if (total === 0) return `No sites lie further ${DIRECTION_NAMES[direction]}.`;

  const miles = `next ${Math.ceil(toTenths(toMile - fromMile) / 10)} mi ${DIRECTION_NAMES[direction]}`;
  const places = countOf(total, 'place');
  const oldness = formatOldness(oldestAge);
  const count = `${saved} of ${places}${oldestAge < 0 || oldestAge >= MINUTE_MS ? `, ${oldness}` : ''}`;
  if (isPending && saved < total) return `Saving ${miles}… ${saved} of ${places}`;
  if (isPending && current < total) return joined(`Updating ${current} of ${places}`, miles);
  if (saved === 0) return `Nothing saved for the ${miles}`;
  if (saved < total) return joined(`Partly saved ${miles}`, count);
  if (current === 0 || current === total) return joined(`Saved ${miles}`, count);
  return joined(`Updated ${current} of ${places}; the rest are ${oldness}`, miles);
}

function describeFailure(name: string, failure: Failure, today: string) {
  switch (failure.kind) {
    case 'limited':
      return `${name} has reached its request limit.`;
    case 'unauthorized':
      return `${name} refused this app's access.`;
    case 'rejected':
      return `${name} answered with an error.`;
    case 'unusable':
      return `${name} sent a forecast that can't be used.`;
    case 'thin':
      return `${name} sent only part of a forecast.`;
    case 'wrongDate': {
      const withYear = (date: string) => `${formatDate(date)}, ${date.slice(0, 4)}`;
      return `The forecast starts on ${withYear(failure.firstDay)}, but this phone says it is ${withYear(today)}.`;
    }
    default:
      return `${name} is not answering.`;
  }
}

function adviceOn({ troubles, backupId }: Hindrance) {
  const has = (kind: Failure['kind']) => troubles.some(({ failure }) => failure.kind === kind);
  if (backupId) return `Using ${SOURCES[backupId].name} instead.`;
  if (has('wrongDate')) return "Check the phone's clock.";
  return has('limited') ? 'Try again later.' : '';
}

/** The cause, unless it is the signal. */
export function describeHindrance(hindrance: Hindrance, today: string) {
  if (hindrance.isDiskFull) return "Couldn't write to this phone's storage. It may be full.";
  const causes = hindrance.troubles.map(({ sourceId, failure }) =>
    describeFailure(SOURCES[sourceId].name, failure, today),
  );
  if (causes.length > 0) return [...new Set(causes), adviceOn(hindrance)].join(' ').trim();
  const { lighterId, lighterCount } = hindrance;
  const places = `${countOf(lighterCount, 'place')} ${lighterCount > 1 ? 'are' : 'is'}`;
  return lighterId && `Weak signal, so ${places} from ${SOURCES[lighterId].name}.`;
}
