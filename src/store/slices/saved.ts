import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NOTE_LIMIT, noteLength, type SavedShelter } from '../model/savedShelter';

const initialState = { items: [] as SavedShelter[] };

export const entryFor = (state: typeof initialState, shelterId: string) =>
  state.items.find(item => item.shelterId === shelterId);

export const savedSlice = createSlice({
  name: 'saved',
  initialState,
  reducers: {
    shelterStarred(state, { payload }: PayloadAction<Omit<SavedShelter, 'note'>>) {
      if (!entryFor(state, payload.shelterId)) {
        state.items.push({ ...payload, note: '' });
      }
    },
    shelterUnstarred(state, { payload: shelterId }: PayloadAction<string>) {
      state.items = state.items.filter(item => item.shelterId !== shelterId);
    },
    noteEdited(state, { payload }: PayloadAction<Omit<SavedShelter, 'savedAt'>>) {
      const entry = entryFor(state, payload.shelterId);
      if (entry && noteLength(payload.note) <= NOTE_LIMIT) {
        entry.note = payload.note.trim();
      }
    },
  },
});

export const { shelterStarred, shelterUnstarred, noteEdited } = savedSlice.actions;
