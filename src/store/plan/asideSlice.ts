import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Plan } from './route/plan';

/** Plans that Ahead could not draw, latest first. None is ever thrown away. */
export const plansAsideSlice = createSlice({
  name: 'plansAside',
  initialState: { items: [] as Plan[] },
  reducers: {
    planSetAside({ items }, { payload }: PayloadAction<Plan>) {
      items.unshift(payload);
    },
    /** The plan that it replaces goes to the back, so each can be reached in turn. */
    planBroughtBack({ items }, { payload: replaced }: PayloadAction<Plan>) {
      items.shift();
      if (replaced.start) items.push(replaced);
    },
  },
});

export const { planSetAside, planBroughtBack } = plansAsideSlice.actions;
