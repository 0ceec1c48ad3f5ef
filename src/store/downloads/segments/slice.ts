import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { offlineDataCleared } from '../../session/events';
import { wasRefused } from '../../sources/source';
import { idsIn, isSameRange } from '../../trail/range';
import { isForPlaces } from '../run';
import { openedWithin, type Segment } from './segment';
import { runEvents } from '../slice';

const without = (segments: Segment[], others: Segment[]) =>
  segments.filter(segment => !others.some(other => isSameRange(segment, other)));

/** Oldest first. */
export const segmentsSlice = createSlice({
  name: 'segments',
  initialState: { items: [] as Segment[] },
  reducers: {
    segmentOpened(
      state,
      { payload }: PayloadAction<{ segment: Segment; isLatest: boolean; answeredAt: number }>,
    ) {
      const { segment, isLatest, answeredAt } = payload;
      // A wrong clock must not cost the older segments. It may have been put right since the open,
      // or be the cause of a refusal.
      const now = Math.min(segment.openedAt, answeredAt);
      const kept = segment.refused ? state.items : openedWithin(state.items, now);
      state.items = without(kept, [segment]);
      // An earlier open that is answered late does not become the latest.
      state.items.splice(isLatest ? state.items.length : -1, 0, segment);
    },
    segmentsReplaced(state, { payload }: PayloadAction<{ old: Segment[]; by: Segment[] }>) {
      const kept = without(state.items, payload.old);
      state.items = sortBy([...kept, ...without(payload.by, kept)], 'openedAt');
    },
  },
  extraReducers: builder =>
    builder
      .addCase(runEvents.requestEnded, (state, { payload: { flight, outcomes } }) => {
        if (!isForPlaces(flight)) return;
        const unrefused = flight.subjects.filter(
          (_, at) => outcomes[at] && !wasRefused(outcomes[at]),
        );
        for (const segment of state.items.filter(({ refused }) => refused)) {
          segment.refused = !idsIn(segment).some(id => unrefused.includes(id));
        }
      })
      .addCase(offlineDataCleared, () => ({ items: [] })),
});

export const { segmentOpened, segmentsReplaced } = segmentsSlice.actions;
