import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { offlineDataCleared } from '../session/events';
import { withReply, type Fallen, type Series } from './rainfall';

const initialState: Fallen = { byFord: {}, snowByPlace: {}, pastSnowByPlace: {} };

type Replies = { table: 'byFord' | 'snowByPlace'; replies: Partial<Record<string, Series>> };

export const rainfallSlice = createSlice({
  name: 'rainfall',
  initialState,
  reducers: {
    rainfallFetched(state, { payload: { table, replies } }: PayloadAction<Replies>) {
      for (const [key, reply] of Object.entries(replies)) {
        if (reply) state[table][key] = withReply(state[table][key], reply);
      }
    },
    pastSnowKept(
      { pastSnowByPlace },
      { payload }: PayloadAction<{ placeId: string; snow?: Series }>,
    ) {
      if (payload.snow) pastSnowByPlace[payload.placeId] = payload.snow;
      else delete pastSnowByPlace[payload.placeId];
    },
  },
  extraReducers: builder => builder.addCase(offlineDataCleared, () => initialState),
});

export const { rainfallFetched, pastSnowKept } = rainfallSlice.actions;
