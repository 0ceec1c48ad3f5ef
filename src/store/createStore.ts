import { configureStore, SHOULD_AUTOBATCH, type Middleware, type Store } from '@reduxjs/toolkit';
import { FLUSH, PERSIST } from 'redux-persist';
import { createForecastCache } from './downloads/cache/cache';
import { createCouriers } from './downloads/couriers';
import { createDownloader } from './downloads/downloader';
import { toastOnFailure } from './downloads/failureToast';
import { resumeSaving } from './downloads/thunks';
import { forecastEvents } from './forecasts/slice';
import { createPersistence } from './persistence';
import type { Services } from './services';
import { launched } from './session/slice';
import { tick } from './session/thunks';
import type { RootState, StoreAccess } from './state';
import type { AppDispatch } from './thunk';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** One open or reply is several actions. Every row on screen should look at the store only once. */
const inOneBatch: Middleware = () => next => action => {
  const { meta } = action as { meta?: object };
  return next({ ...(action as object), meta: { ...meta, [SHOULD_AUTOBATCH]: true } });
};

/** The store starts reading the disk at once, and is `ready` when it has. */
export function createStore(services: Services): AppStore {
  const access: StoreAccess = {
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
  };
  const persistence = createPersistence(services, access);
  const cache = createForecastCache(services, access);
  const downloader = createDownloader(services, createCouriers(services, cache, access), access);

  const store = configureStore({
    reducer: persistence.reducers,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { services, cache, downloader } },
        // These development checks would walk every forecast on every action.
        immutableCheck: false,
        serializableCheck: {
          ignoreState: true,
          ignoredActions: [FLUSH, PERSIST, forecastEvents.loaded.type],
        },
      }).concat(persistence.writeAtOnce, toastOnFailure, inOneBatch),
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
  });

  persistence.start(store, cache.load()).then(() => {
    const { isSample, sources, fetchAlerts, canOpenSettings } = services;
    const sourceIds = sources.map(({ id }) => id);
    store.dispatch(tick());
    store.dispatch(launched({ isSample, sourceIds, hasAlerts: !!fetchAlerts, canOpenSettings }));
    cache.rewriteUpgraded();
    store.dispatch(resumeSaving());
  });
  return store;
}
