import { isAction, type Middleware, type Reducer, type Store } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import once from 'lodash/once';
import {
  FLUSH,
  persistReducer,
  persistStore,
  type PersistConfig,
  type PersistedState,
  type Persistor,
} from 'redux-persist';
import type { Services } from './services';
import { toastRaised } from './session/slice';
import { reducers, type RootState, type StoreAccess } from './state';
import { DOCUMENTS } from './documents';
import { createDocumentStorage, type StorageProblem } from './storage/documentStorage';

const STORED_SLICES = Object.keys(DOCUMENTS) as (keyof typeof DOCUMENTS)[];

/** A flush gives every stored slice a new identity, which would redraw all that reads one. */
const unchangedByFlush =
  (reducer: Reducer): Reducer =>
  (state, action) => {
    const next = reducer(state, action);
    return action.type === FLUSH ? state : next;
  };

/**
 * By default redux-persist writes the initial state over a read that was slow,
 * failed or corrupt. Here it only watches for changes; each document reads and writes itself.
 */
export function createPersistence({ disk, now }: Services, { dispatch }: StoreAccess) {
  const report = (problem: StorageProblem) => dispatch(toastRaised(problem));
  const documents = mapValues(DOCUMENTS, document => {
    const { read, write } = createDocumentStorage(document, { disk, now, report });
    return { read: once(read), write, remove: () => disk.remove([document.key]) };
  });
  const persisted = mapValues(documents, ({ read, write, remove }, key: keyof typeof DOCUMENTS) => {
    const config: PersistConfig<unknown> = {
      key,
      timeout: 0,
      serialize: false,
      blacklist: ['_persist'],
      getStoredState: read as () => Promise<PersistedState>,
      storage: { getItem: read, setItem: (_, state) => write(state), removeItem: remove },
    };
    return unchangedByFlush(persistReducer(config, reducers[key] as Reducer));
  });
  let persistor: Persistor | undefined;

  /** redux-persist writes on a timer, and a locked Android phone runs none. */
  const writeAtOnce: Middleware<object, RootState> = store => next => action => {
    const before = store.getState();
    const result = next(action);
    const after = store.getState();
    const hasChanged = STORED_SLICES.some(name => before[name] !== after[name]);
    if (hasChanged && isAction(action) && action.type !== FLUSH) persistor?.flush();
    return result;
  };

  return {
    // The cast hides redux-persist's own `_persist` field from the app.
    reducers: { ...reducers, ...persisted } as typeof reducers,
    writeAtOnce,
    /** Nothing is written until everything has been read. */
    async start(store: Store, otherReads: Promise<unknown>) {
      await Promise.all([otherReads, ...Object.values(documents).map(({ read }) => read())]);
      await new Promise<void>(done => (persistor = persistStore(store, null, done)));
    },
  };
}
