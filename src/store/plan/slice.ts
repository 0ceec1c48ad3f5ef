import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_PLAN, type Plan } from './route/plan';

/** The rules of each edit are in edits.ts. */
export const planSlice = createSlice({
  name: 'plan',
  initialState: NO_PLAN,
  reducers: {
    planEdited: (plan, { payload }: PayloadAction<Plan>) => ({ ...plan, ...payload }),
  },
});

export const { planEdited } = planSlice.actions;
