import {
  configureStore,
  createListenerMiddleware,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { Image } from 'expo-image';
import { baseApi } from '../api/base';
import { clearSyncedClocks } from '../services/clocks/queue-storage';
import { deleteDeliveredFiles } from '../services/files/transfer';
import { readStoredValue, writeStoredValue } from '../services/storage';
import { PERSISTED_SLICE_NAMES, rootReducer, type RootState } from './reducer';
import { sessionEnded } from './session';

export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  undefined,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

async function readPersistedState(): Promise<Partial<RootState>> {
  // These slices can be fetched or chosen again, so an unreadable one must not stop the app opening.
  const results = await Promise.allSettled(
    PERSISTED_SLICE_NAMES.map(async (name) => [name, await readStoredValue(name)]),
  );
  return Object.fromEntries(
    results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : [])),
  );
}

function createEffectsMiddleware(): Middleware {
  const listeners = createListenerMiddleware<RootState>();
  for (const name of PERSISTED_SLICE_NAMES) {
    listeners.startListening({
      predicate: (_action, state, previousState) => state[name] !== previousState[name],
      effect: (_action, { getState }) => writeStoredValue(name, getState()[name]),
    });
  }
  listeners.startListening({
    actionCreator: sessionEnded,
    async effect(_action, { dispatch }) {
      dispatch(baseApi.util.resetApiState());
      deleteDeliveredFiles();
      await clearSyncedClocks();
      await Image.clearMemoryCache();
    },
  });
  return listeners.middleware;
}

export async function loadStore(): Promise<AppStore> {
  return configureStore({
    reducer: rootReducer,
    preloadedState: await readPersistedState(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware().concat(createEffectsMiddleware(), baseApi.middleware),
  });
}
