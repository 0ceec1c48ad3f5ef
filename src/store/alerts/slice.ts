import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { offlineDataCleared } from '../session/events';
import { withCheck, type AlertCheck, type HeldAlerts } from './held';

const initialState: HeldAlerts = { items: [], checkedAt: {} };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertsChecked: (held, { payload }: PayloadAction<AlertCheck & { now: number }>) =>
      withCheck(original(held) ?? held, payload, payload.now),
  },
  extraReducers: builder => builder.addCase(offlineDataCleared, () => initialState),
});

export const { alertsChecked } = alertsSlice.actions;
