import { createSlice } from '@reduxjs/toolkit';
import { stopsSource } from '../sources/source';
import type { Limits } from './limits';
import { isForPlaces, wasCrowdedOut } from './run';
import { runEvents } from './slice';

const initialState: Limits = { narrowedAt: {}, stops: {} };

export const limitsSlice = createSlice({
  name: 'limits',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(runEvents.requestEnded, (limits, { payload: { flight, outcomes, at } }) => {
        const [outcome] = outcomes;
        if (!outcome || !isForPlaces(flight)) return;
        if (wasCrowdedOut(flight, outcome)) {
          limits.narrowedAt[flight.serviceId] = at;
        } else if (stopsSource(outcome) && !('restMs' in outcome)) {
          limits.stops[flight.serviceId] = { at, failure: outcome };
        }
      })
      .addCase(runEvents.rangeOpened, (limits, { payload }) => {
        if (payload.wasAskedFor) Object.keys(limits.stops).forEach(id => delete limits.stops[id]);
      }),
});
