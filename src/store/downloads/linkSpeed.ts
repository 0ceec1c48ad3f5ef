// Whether the link is weak. A reply that is late to begin may be the server's doing, so only the
// time from its first byte to its last counts. These edit the run in place, inside its reducers.
import { SOURCES } from '../sources/catalogue';
import { isForPlaces, type Flight, type Run } from './run';

/** A Visual Crossing reply is about 7.5 KB, so this is about 100 kbit/s. */
const SLOW_REPLY_MS = 500;
const REPLIES_THAT_SHOW_IT = 2;

/** The time since a reply last began or ended is shared among those that are arriving. */
export function shareOutLink(run: Run, at: number) {
  const arriving = run.inFlight.filter(({ isHeard }) => isHeard);
  for (const flight of arriving) {
    if (flight.linkMs !== null) flight.linkMs += (at - run.sharedOutAt) / arriving.length;
  }
  run.sharedOutAt = at;
}

/** A reply that the app was not there to hear says nothing of the link. */
export function discountFlights(run: Run) {
  for (const flight of run.inFlight) flight.linkMs = null;
}

export const isWeak = ({ slowReplies }: Pick<Run, 'slowReplies'>) =>
  slowReplies >= REPLIES_THAT_SHOW_IT;

/** After one slow reply, the next is asked for alone, so that a weak link carries few large ones. */
export const isInDoubt = (run: Run) => run.slowReplies > 0 && !isWeak(run);

/** Small replies are streamed by their server at its own pace, so only the large ones are timed. */
export function bookSpeed(run: Run, flight: Flight) {
  const isTimed = isForPlaces(flight) && !SOURCES[flight.serviceId].hasSmallReplies;
  if (!isTimed || flight.linkMs === null || isWeak(run)) return;
  run.slowReplies = flight.linkMs > SLOW_REPLY_MS ? run.slowReplies + 1 : 0;
}
