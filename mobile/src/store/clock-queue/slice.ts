import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredQueue } from '../../services/clocks/queue-storage';
import { sessionEnded } from '../session';

export interface SyncResult {
  hasFailed: boolean;
}

/** A copy of the signed-in member's stored queue, for the screens. Storage is the source of truth. */
interface ClockQueueState extends StoredQueue {
  isLoaded: boolean;
  /** A new object after each sync, so that the next retry is scheduled from it. */
  lastSync: { consecutiveFailureCount: number };
}

const initialState: ClockQueueState = {
  clocks: [],
  syncedClocks: [],
  hasUnreadableClocks: false,
  isLoaded: false,
  lastSync: { consecutiveFailureCount: 0 },
};

export const clockQueueSlice = createSlice({
  name: 'clockQueue',
  initialState,
  reducers: {
    queueLoaded: (state, { payload }: PayloadAction<Partial<StoredQueue>>) => ({
      ...state,
      ...payload,
      isLoaded: true,
    }),
    syncFinished(state, { payload: { hasFailed } }: PayloadAction<SyncResult>) {
      const consecutiveFailureCount = hasFailed ? state.lastSync.consecutiveFailureCount + 1 : 0;
      state.lastSync = { consecutiveFailureCount };
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { queueLoaded, syncFinished } = clockQueueSlice.actions;
export const selectClockQueue = clockQueueSlice.selectSlice;
