import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

export const NOTE_LIMIT = 80;

export const StarSchema = v.object({
  shelterId: v.string(),
  note: v.fallback(v.string(), ''),
  savedAt: v.fallback(v.string(), ''),
});

export type Star = v.InferOutput<typeof StarSchema>;

/** Characters as a reader counts them: any emoji is one. */
export const noteLength = (note: string) => countGraphemes(note.trim());
