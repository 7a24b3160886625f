import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { persistReducer, persistStore } from 'redux-persist';
import type { KeyValueStorage } from '../device/ports/device';
import { cartSlice } from './cart';
import { paymentSlice } from './payment';
import { preferencesSlice } from './preferences';

const reducer = combineSlices(preferencesSlice, cartSlice, paymentSlice);
const savedSlices = [preferencesSlice.name, cartSlice.name, paymentSlice.name];

export type AppState = ReturnType<typeof reducer>;

export interface AppStore extends Store<AppState> {
  /** Resolves once what was saved on the phone has been read back. */
  restored: Promise<void>;
  /** Resolves once every change so far is saved on the phone. */
  flush(): Promise<unknown>;
}

export function createStore(storage: KeyValueStorage): AppStore {
  const store = configureStore({
    reducer: persistReducer({ key: 'state', version: 1, storage, whitelist: savedSlices }, reducer),
    // redux-persist's own actions carry functions.
    middleware: (defaults) => defaults({ serializableCheck: false }),
  });
  const persistor = persistStore(store);
  const restored = new Promise<void>((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  return { ...(store as Store<AppState>), restored, flush: () => persistor.flush() };
}

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppStore = useStore.withTypes<AppStore>();
