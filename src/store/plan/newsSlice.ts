import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { offlineDataCleared } from '../session/events';
import type { News } from './weather/news';

/** What was new when the plan was last edited or a day was opened. It is not stored. */
export const newsSlice = createSlice({
  name: 'news',
  initialState: {} as News,
  reducers: {
    newsKept: (_, { payload }: PayloadAction<News>) => payload,
  },
  extraReducers: builder => builder.addCase(offlineDataCleared, () => ({})),
});

export const { newsKept } = newsSlice.actions;
