import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { api, ApiClient } from '../services/api';
import type { Environment } from '../services/device';
import { cacheTokens, sessionSlice, signedOut } from '../services/session';
import {
  cachePersistConfig,
  queueSlice,
  reduceCache,
  scheduleOverdueReminders,
  syncOnce,
  type SyncDispatch,
} from '../services/sync';

/** persistReducer holds the state of its last write, so each store needs its own reducer. */
function createRootReducer() {
  return combineReducers({
    // A timeout of 0 waits for slow storage; the default gives up and overwrites what was stored.
    session: persistReducer(
      { key: 'session', version: 1, storage: AsyncStorage, timeout: 0 },
      sessionSlice.reducer,
    ),
    api: persistReducer({ ...cachePersistConfig, timeout: 0 }, reduceCache),
    queue: queueSlice.reducer,
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

export interface Runtime {
  store: EnhancedStore<RootState> & {
    dispatch: ThunkDispatch<RootState, ApiClient, UnknownAction>;
  };
  persistor: Persistor;
  environment: Environment;
}

export function waitForRehydration(persistor: Persistor): Promise<void> {
  return new Promise(resolve => {
    const resolveWhenReady = () => persistor.getState().bootstrapped && resolve();
    persistor.subscribe(resolveWhenReady);
    resolveWhenReady();
  });
}

/** Called once by each entry point. Android's headless task uses the same store. */
export function createStore({ device, apiUrl }: Environment): Runtime {
  const environment = {
    apiUrl,
    device: { ...device, tokenStorage: cacheTokens(device.tokenStorage) },
  };

  const listeners = createListenerMiddleware();
  listeners.startListening({
    actionCreator: signedOut,
    effect: async (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      await Promise.all([
        persistor.flush(),
        environment.device.tokenStorage.clearTokens(),
        (dispatch as SyncDispatch)(scheduleOverdueReminders([])),
      ]);
    },
  });

  const store = configureStore({
    reducer: createRootReducer(),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: new ApiClient(environment) },
        // Both checks walk the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  const persistor = persistStore(store);

  device.backgroundScheduler?.registerTask(async () => {
    await waitForRehydration(persistor);
    await store.dispatch(syncOnce());
    await persistor.flush();
  });

  return { store, persistor, environment };
}
