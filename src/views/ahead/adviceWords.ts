import type { Advice, Timing } from '../../store/plan/advice';
import { listOf } from '../format';
import { formatShortClock } from '../formatTime';

const hazardsOf = ({ kinds }: Advice) => `the ${listOf(kinds)}`;

const ridgesOf = ({ ridges }: Advice) =>
  listOf(ridges.map(name => (/Range$|balds/.test(name) ? `the ${name}` : name)));

export const isTiming = (advice: Advice): advice is Timing => 'leaveAt' in advice;

/** Short enough for the week's row. */
export function summarizeAdvice(advice: Advice) {
  if (advice.kind === 'noDaylight') return `Too late to get off ${ridgesOf(advice)} by dark`;
  if (advice.kind === 'noStart')
    return `No start avoids ${advice.isEither ? 'all of ' : ''}${hazardsOf(advice)}`;
  const first = formatShortClock(advice.first);
  const last = formatShortClock(advice.last);
  if (advice.kind === 'by') return `Leave by ${last}`;
  if (advice.kind === 'after') return `Leave after ${first}`;
  return first === last ? `Leave at ${first}` : `Leave between ${first} and ${last}`;
}

export function describeAdvice(advice: Advice) {
  const summary = summarizeAdvice(advice);
  const hazards = hazardsOf(advice);
  const ridges = ridgesOf(advice);
  if (advice.kind === 'noDaylight') return `${summary}, and the planned time meets ${hazards}.`;
  if (advice.kind === 'noStart') return `${summary} on ${ridges}.`;
  const purposes = {
    by: `to be off ${ridges} before ${hazards}`,
    after: `to reach ${ridges} after ${hazards}`,
    between: `to miss ${hazards} on ${ridges}`,
  };
  return `${summary} ${purposes[advice.kind]}.${advice.hasGustsLeft ? ' Strong gusts remain.' : ''}`;
}
