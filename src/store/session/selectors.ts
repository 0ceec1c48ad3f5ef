import type { RootState } from '../state';
import { startOfMinute } from '../trail/calendar';

/** Each reply sets the clock, which should not redraw all that depends on the time. */
export const selectMinute = ({ session }: RootState) => startOfMinute(session.now);
