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
import { cachePersistConfig } from '../services/sync';

const rootReducer = combineReducers({
  // A timeout of 0 waits for slow storage; the default gives up and overwrites what was stored.
  session: persistReducer(
    { key: 'session', version: 1, storage: AsyncStorage, timeout: 0 },
    sessionSlice.reducer,
  ),
  api: persistReducer({ ...cachePersistConfig, timeout: 0 }, api.reducer),
});

export type RootState = ReturnType<typeof rootReducer>;

export interface Runtime {
  store: EnhancedStore<RootState> & {
    dispatch: ThunkDispatch<RootState, ApiClient, UnknownAction>;
  };
  persistor: Persistor;
  environment: Environment;
}

/** Called once by each entry point. */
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
      await environment.device.tokenStorage.clearTokens();
    },
  });

  const store = configureStore({
    reducer: rootReducer,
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

  return { store, persistor: persistStore(store), environment };
}
