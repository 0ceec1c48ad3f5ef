import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import union from 'lodash/union';
import unionBy from 'lodash/unionBy';
import { runEvents } from '../downloads/slice';
import { DAY_MS } from '../trail/calendar';
import { shownUntil, type Alert } from './alert';

/** Long enough that a wrong clock hides an alert rather than deleting it. */
const KEPT_AFTER_END_MS = 30 * DAY_MS;

type Check = { asked: string[]; alerts: Alert[]; at: number };

const initialState = {
  items: [] as Alert[],
  /** By zone or county code. */
  checkedAt: {} as Record<string, number>,
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    /** Replaces what was stored for the codes asked, and only those. */
    alertsChecked(state, { payload: { asked, alerts, at } }: PayloadAction<Check>) {
      const elsewhere = state.items
        .map(alert => ({ ...alert, codes: difference(alert.codes, asked) }))
        .filter(alert => alert.codes.length > 0 && at < shownUntil(alert) + KEPT_AFTER_END_MS);
      const fresh = alerts.map(alert => ({
        ...alert,
        codes: union(alert.codes, elsewhere.find(({ id }) => id === alert.id)?.codes),
      }));
      state.items = unionBy(fresh, elsewhere, 'id');
      asked.forEach(code => (state.checkedAt[code] = at));
    },
  },
  extraReducers: builder => builder.addCase(runEvents.downloadsCleared, () => initialState),
});

export const { alertsChecked } = alertsSlice.actions;
