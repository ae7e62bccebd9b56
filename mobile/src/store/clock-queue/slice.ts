import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredQueue } from '../../services/clocks/queue-storage';
import { sessionEnded } from '../session';

/** A copy of the signed-in member's stored queue, for the screens. Storage is the source of truth. */
interface ClockQueueState extends StoredQueue {
  isLoaded: boolean;
  /** The number of consecutive syncs that left a clock pending. */
  failedSyncCount: number;
}

const initialState: ClockQueueState = {
  clocks: [],
  syncedClocks: [],
  hasUnreadableClocks: false,
  isLoaded: false,
  failedSyncCount: 0,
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
    syncFinished(state, { payload }: PayloadAction<{ isComplete: boolean }>) {
      state.failedSyncCount = payload.isComplete ? 0 : state.failedSyncCount + 1;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { queueLoaded, syncFinished } = clockQueueSlice.actions;
export const selectClockQueue = clockQueueSlice.selectSlice;
