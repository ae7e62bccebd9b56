import type { ClockEntry, ClockSummary, QueuedClock } from '../../services/clocks/clock-entry';
import { deleteClockPhoto } from '../../services/clocks/photo-storage';
import {
  patchQueueEntry,
  readStoredQueue,
  removeQueueEntry,
  type StoredQueue,
} from '../../services/clocks/queue-storage';
import { runExclusively } from '../../services/lock';
import { selectMemberId } from '../session';
import type { AppThunk } from '../store';
import { queueLoaded } from './slice';

const STORAGE_LOCK = 'clock-queue-storage';

/** Reads the signed-in member's queue into the store. Undefined without a member or on a failure. */
export function loadClockQueue(): AppThunk<Promise<StoredQueue | undefined>> {
  return (dispatch, getState) =>
    runExclusively(STORAGE_LOCK, async () => {
      const memberId = selectMemberId(getState());
      if (!memberId) return undefined;
      const queue = await readStoredQueue(memberId).catch(() => undefined);
      if (memberId !== selectMemberId(getState())) return undefined;
      dispatch(queueLoaded(queue ?? { hasUnreadableClocks: true }));
      return queue;
    });
}

/** Runs `writeChange` with exclusive access to the stored queue, then reloads the queue. */
export function changeClockQueue(writeChange: () => Promise<void>): AppThunk {
  return async (dispatch) => {
    await runExclusively(STORAGE_LOCK, writeChange);
    await dispatch(loadClockQueue());
  };
}

export function updateQueuedClock(clock: ClockSummary, changes: Partial<QueuedClock>): AppThunk {
  return changeClockQueue(() => patchQueueEntry(clock, changes));
}

export function removeQueuedClock(clock: ClockEntry): AppThunk {
  return async (dispatch) => {
    await dispatch(changeClockQueue(() => removeQueueEntry(clock)));
    if (clock.hasLocalPhoto) await deleteClockPhoto(clock.id);
  };
}
