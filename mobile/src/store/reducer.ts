import { combineSlices } from '@reduxjs/toolkit';
import { baseApi } from '../api/base';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';

export const rootReducer = combineSlices(baseApi, sessionSlice, preferencesSlice);
export type RootState = ReturnType<typeof rootReducer>;

/** The slices that are written to the device on each change and restored at start. */
export const PERSISTED_SLICE_NAMES = [
  'session',
  'preferences',
] as const satisfies (keyof RootState)[];
