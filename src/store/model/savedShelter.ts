import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

export const NOTE_LIMIT = 80;

export const SavedShelterSchema = v.object({
  shelterId: v.string(),
  note: v.fallback(v.string(), ''),
  savedAt: v.fallback(v.string(), ''),
});

export type SavedShelter = v.InferOutput<typeof SavedShelterSchema>;

/** Characters as a reader counts them: any emoji is one. */
export const noteLength = (note: string) => countGraphemes(note.trim());
