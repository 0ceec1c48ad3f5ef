import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import clamp from 'lodash/clamp';
import { PACES, type Plan, type Start } from './plan';

export const planSlice = createSlice({
  name: 'plan',
  initialState: { start: null, pace: PACES.usual } as Plan,
  reducers: {
    startSet(state, { payload: start }: PayloadAction<Start>) {
      state.start = start;
    },
    paceStepped(state, { payload: step }: PayloadAction<number>) {
      state.pace = clamp(state.pace + step, PACES.least, PACES.most);
    },
  },
});

export const { startSet, paceStepped } = planSlice.actions;
