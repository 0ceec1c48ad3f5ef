import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';
import * as v from 'valibot';
import { StarSchema } from '../stars/star';
import { listOfValid } from './schema';
import { SegmentSchema } from '../downloads/segment';
import { SettingsSchema } from '../settings/settings';
import type { Services } from '../services';
import { createDocumentStorage } from './documentStorage';
import { problemOccurred } from '../session/slice';
import { reducers, type StoreAccess } from '../state';

const SavedSchema = v.object({ items: listOfValid(StarSchema) });
const SegmentsSchema = v.object({ items: listOfValid(SegmentSchema) });

/**
 * By default redux-persist writes the initial state over a read that was slow,
 * failed or corrupt. Here it only watches for changes; the document reads and writes.
 */
export function persistedReducers(
  { disk, now }: Services,
  { dispatch }: StoreAccess,
): typeof reducers {
  function persist<State extends object>(
    key: 'settings' | 'saved' | 'segments',
    reducer: Reducer<State>,
    schema: v.GenericSchema<unknown, State>,
  ) {
    const { read, write } = createDocumentStorage({
      disk,
      key,
      schema,
      now,
      report: problem => dispatch(problemOccurred(problem)),
    });
    const config = {
      key,
      timeout: 0,
      serialize: false,
      blacklist: ['_persist'],
      getStoredState: read as () => Promise<PersistedState>,
      storage: {
        getItem: read,
        setItem: (_: string, state: State) => write(state),
        removeItem: () => disk.remove([key]),
      },
    };
    // The cast hides redux-persist's own `_persist` field from the app.
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  return {
    ...reducers,
    settings: persist('settings', reducers.settings, SettingsSchema),
    stars: persist('saved', reducers.stars, SavedSchema),
    segments: persist('segments', reducers.segments, SegmentsSchema),
  };
}
