import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import pull from 'lodash/pull';
import { overlaps, type Segment } from './segment';
import { forecastSaved } from '../forecasts/slice';
import { launched } from '../session/slice';

export const segmentsSlice = createSlice({
  name: 'segments',
  initialState: { items: [] as Segment[] },
  reducers: {
    segmentPlanned(state, { payload: planned }: PayloadAction<Segment>) {
      const overlapping = state.items.filter(item => overlaps(item, planned));
      // Quick opens can be answered out of order; the later open wins.
      if (overlapping.some(item => item.id > planned.id)) return;
      state.items = state.items.filter(item => !overlapping.includes(item));
      state.items.push(planned);
    },
    runChanged(state, { payload }: PayloadAction<Pick<Segment, 'id' | 'run'>>) {
      const segment = state.items.find(item => item.id === payload.id);
      if (segment) segment.run = payload.run;
    },
    segmentDeleted(state, { payload: id }: PayloadAction<number>) {
      state.items = state.items.filter(item => item.id !== id);
    },
    segmentsCleared(state) {
      state.items = [];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(forecastSaved, (state, { payload: { shelterId } }) => {
        state.items.forEach(segment => pull(segment.outdatedIds, shelterId));
      })
      .addCase(launched, state => {
        // No run outlives the app.
        for (const segment of state.items) {
          if (segment.run !== 'refused') segment.run = 'ended';
        }
      }),
});

export const { segmentPlanned, runChanged, segmentDeleted, segmentsCleared } =
  segmentsSlice.actions;
