import { configureStore } from '@reduxjs/toolkit';
import { PERSIST, persistStore } from 'redux-persist';
import { createForecastCache } from './forecasts/cache';
import { persistedReducers } from './storage/persistence';
import { createPrefetcher } from './downloads/downloader';
import type { Services } from './services';
import { forecastsLoaded } from './forecasts/slice';
import { launched } from './session/slice';
import type { StoreAccess } from './state';
import { tick } from './downloads/thunks';

export type AppStore = ReturnType<typeof createStore>;

/** The store starts reading the disk at once, and is `ready` when it has. */
export function createStore(services: Services) {
  const access: StoreAccess = {
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
  };
  const cache = createForecastCache(services, access);
  const prefetcher = createPrefetcher(services, cache, access);

  const store = configureStore({
    reducer: persistedReducers(services, access),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { services, prefetcher } },
        // These development checks would walk every forecast on every action.
        immutableCheck: { ignoredPaths: ['forecasts'] },
        serializableCheck: {
          ignoredPaths: ['forecasts'],
          ignoredActions: [PERSIST, forecastsLoaded.type],
        },
      }),
  });

  const rehydrated = new Promise<void>(done => persistStore(store, null, done));
  Promise.all([rehydrated, cache.load()]).then(() => {
    store.dispatch(tick());
    store.dispatch(launched({ isSample: services.isSample }));
  });
  return store;
}
