import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NOTE_LIMIT, noteLength, tidyNote, type Star } from './star';

const initialState = { items: [] as Star[] };

export const starFor = (state: typeof initialState, shelterId: string) =>
  state.items.find(item => item.shelterId === shelterId);

export const starsSlice = createSlice({
  name: 'stars',
  initialState,
  reducers: {
    shelterStarred(state, { payload: star }: PayloadAction<Star>) {
      if (!starFor(state, star.shelterId)) state.items.push(star);
    },
    shelterUnstarred(state, { payload: shelterId }: PayloadAction<string>) {
      state.items = state.items.filter(item => item.shelterId !== shelterId);
    },
    noteEdited(state, { payload }: PayloadAction<Omit<Star, 'savedAt'>>) {
      const entry = starFor(state, payload.shelterId);
      if (entry && noteLength(payload.note) <= NOTE_LIMIT) entry.note = tidyNote(payload.note);
    },
  },
});

export const { shelterStarred, shelterUnstarred, noteEdited } = starsSlice.actions;
