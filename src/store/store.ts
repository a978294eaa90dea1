import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { connectionSlice } from './connectionSlice';
import { queueSlice } from './queueSlice';
import { timerSlice } from './timerSlice';

const rootReducer = combineSlices(queueSlice, timerSlice, connectionSlice);

export type StoreState = ReturnType<typeof rootReducer>;
export type AppStore = Store<StoreState>;

/** The slices that survive a restart. Their shape is a stored format. */
export type PersistedState = Partial<Pick<StoreState, 'queue' | 'timer'>>;

export function createStore(preloadedState: PersistedState): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}

export const useStoreSelector = useSelector.withTypes<StoreState>();
export const useStoreDispatch = useDispatch.withTypes<AppStore['dispatch']>();
