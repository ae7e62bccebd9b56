import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredQueue } from '../../services/clocks/queue-storage';
import { sessionEnded } from '../session';

/** `locating` means that the next clock still waits for its position. */
export type SyncOutcome = 'complete' | 'locating' | 'failed';

/** A copy of the signed-in member's stored queue, for the screens. Storage is the source of truth. */
interface ClockQueueState extends StoredQueue {
  isLoaded: boolean;
  /** The number of consecutive syncs that left a clock pending. */
  incompleteSyncCount: number;
  lastSyncOutcome: SyncOutcome;
}

const initialState: ClockQueueState = {
  clocks: [],
  syncedClocks: [],
  hasUnreadableClocks: false,
  isLoaded: false,
  incompleteSyncCount: 0,
  lastSyncOutcome: 'complete',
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
    syncFinished(state, { payload: outcome }: PayloadAction<SyncOutcome>) {
      state.incompleteSyncCount = outcome === 'complete' ? 0 : state.incompleteSyncCount + 1;
      state.lastSyncOutcome = outcome;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { queueLoaded, syncFinished } = clockQueueSlice.actions;
export const selectClockQueue = clockQueueSlice.selectSlice;
