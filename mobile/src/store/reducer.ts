import { combineSlices } from '@reduxjs/toolkit';
import { baseApi } from '../api/base';
import { clockQueueSlice } from './clock-queue/slice';
import { bannersSlice } from './notifications/banners';
import { preferencesSlice } from './preferences';
import { recentWorkDaysSlice } from './recent-work-days';
import { sessionSlice } from './session';

export const rootReducer = combineSlices(
  baseApi,
  sessionSlice,
  preferencesSlice,
  bannersSlice,
  clockQueueSlice,
  recentWorkDaysSlice,
);
export type RootState = ReturnType<typeof rootReducer>;

/** The slices that are written to the device on each change and restored at start. */
export const PERSISTED_SLICE_NAMES = [
  'session',
  'preferences',
  'recentWorkDays',
] as const satisfies (keyof RootState)[];
