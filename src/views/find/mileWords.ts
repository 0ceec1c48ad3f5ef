import type { MileProblem } from '../../store/trail/mileInput';
import { TRAIL_LENGTH_MI } from '../../store/trail/places';

export const COUNTING = {
  springer: 'Miles count north from Springer Mountain.',
  katahdin: 'Miles count south from Katahdin.',
};

export const MILE_PROBLEMS: Record<MileProblem, string> = {
  empty: 'Enter a mile, such as 1000.5.',
  notANumber: 'That is not a number. Use digits, such as 1000.5.',
  negative: 'A mile cannot be negative. The trail starts at 0.',
  tooPrecise: 'Use at most one decimal place.',
  pastEnd: `That is past the end. The trail ends at mile ${TRAIL_LENGTH_MI}.`,
};
