import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Direction } from '../trail/range';
import type { Plan } from './route/plan';
import type { SideEffect } from './route/sideEffects';

/** The plan and the direction as they were, and what else the edit did. */
export type LastEdit = { plan: Plan; direction: Direction; sideEffects: SideEffect[] };

/** It can be undone until the next edit, or until the app quits. */
export const lastEditSlice = createSlice({
  name: 'lastEdit',
  initialState: null as LastEdit | null,
  reducers: {
    editNoted: (_, { payload }: PayloadAction<LastEdit | null>) => payload,
  },
});

export const { editNoted } = lastEditSlice.actions;
