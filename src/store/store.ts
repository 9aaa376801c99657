import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

const rootReducer = combineSlices(sessionSlice, syncSlice);
export type RootState = ReturnType<typeof rootReducer>;

export function createStore(): EnhancedStore<RootState> {
  return configureStore({ reducer: rootReducer });
}

export const useAppSelector = useSelector.withTypes<RootState>();
