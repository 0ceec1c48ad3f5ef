import compact from 'lodash/compact';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

export const NOTE_LIMIT = 80;
/** More than 80 of the longest emoji could be. */
const TOO_LONG_TO_COUNT = 4000;

export const StarSchema = v.object({
  shelterId: v.string(),
  note: v.fallback(v.string(), ''),
  savedAt: v.fallback(v.string(), ''),
});

export type Star = v.InferOutput<typeof StarSchema>;

/** A note is one paragraph, however it was typed or pasted. */
export const tidyNote = (note: string) =>
  compact(note.split(/[\n\r\u2028\u2029]/).map(line => line.trim())).join(' ');

/** Characters as a reader counts them: any emoji is one. */
export const noteLength = (note: string) =>
  note.length > TOO_LONG_TO_COUNT ? note.length : countGraphemes(tidyNote(note));
