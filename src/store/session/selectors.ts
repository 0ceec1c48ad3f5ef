import type { RootState } from '../state';
import { MINUTE_MS } from '../trail/calendar';

/** Each reply sets the clock, which should not redraw all that depends on the time. */
export const selectMinute = ({ session }: RootState) =>
  Math.floor(session.now / MINUTE_MS) * MINUTE_MS;
