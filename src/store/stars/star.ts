import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

export const NOTE_LIMIT = 80;

export const StarSchema = v.object({
  shelterId: v.string(),
  note: v.fallback(v.string(), ''),
  savedAt: v.fallback(v.string(), ''),
});

export type Star = v.InferOutput<typeof StarSchema>;

/** A note is one paragraph, however it was typed or pasted. */
export const tidyNote = (note: string) => note.replace(/\s*[\n\r\u2028\u2029]\s*/g, ' ').trim();

/** Characters as a reader counts them: any emoji is one. */
export const noteLength = (note: string) => countGraphemes(tidyNote(note));
