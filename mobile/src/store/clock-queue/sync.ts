import { formatTime } from '@shiftlark/domain/format';
import { SECOND_MS } from '@shiftlark/domain/time/units';
import { baseApi } from '../../api/base';
import { i18n } from '../../i18n/i18n';
import type { ClockSummary, QueuedClock } from '../../services/clocks/clock-entry';
import { appendSyncedClock } from '../../services/clocks/queue-storage';
import { getFailureMessage, isRetryable, toFailure, type Failure } from '../../services/failure';
import { showToast } from '../../services/feedback';
import { LOCATION_TIMEOUT_MS } from '../../services/location';
import { runExclusively } from '../../services/lock';
import { selectMemberId } from '../session';
import type { AppThunk } from '../store';
import { loadClockQueue, removeQueuedClock, updateQueuedClock } from './entries';
import { postClock } from './post';
import { syncFinished, type SyncResult } from './slice';

const SYNC_LOCK = 'clock-queue-sync';
/** A clock that is still locating after this long lost its position request when the app ended. */
const MAX_LOCATING_MS = LOCATION_TIMEOUT_MS + 2 * SECOND_MS;

function isLocating({ locatingSince }: QueuedClock): boolean {
  // The absolute value ends the wait also when the phone's time is set back.
  return locatingSince !== undefined && Math.abs(Date.now() - locatingSince) < MAX_LOCATING_MS;
}

function settleAcceptedClock(clock: QueuedClock): AppThunk {
  return async (dispatch, getState) => {
    if (selectMemberId(getState()) === clock.memberId) await appendSyncedClock(clock);
    await dispatch(removeQueuedClock(clock));
    dispatch(baseApi.util.invalidateTags(['clocks']));
  };
}

function settleRefusedClock(clock: QueuedClock, failure: Failure): AppThunk {
  return async (dispatch) => {
    const time = formatTime(clock.at, clock.timezone);
    if (failure.code === 'duplicate_clock') {
      await dispatch(removeQueuedClock(clock));
      showToast(i18n.t('clocks.queue.duplicateDropped', { time }), 'error');
    } else {
      const refusalMessage = getFailureMessage(failure);
      await dispatch(updateQueuedClock(clock, { syncState: 'parked', refusalMessage }));
      showToast(i18n.t('clocks.queue.refused', { time }), 'error');
    }
    // A refusal means that the server has a clock or a setting that this device has not seen.
    dispatch(baseApi.util.invalidateTags(['clocks', 'company']));
  };
}

/** Resolves to false if `clock` is still pending. */
function syncClock(clock: QueuedClock): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const failure = await dispatch(postClock(clock)).then(() => undefined, toFailure);
    if (!failure) {
      await dispatch(settleAcceptedClock(clock));
      return true;
    }
    // A refusal is settled only while the clock's owner is there to be told.
    const isOwnerSignedIn = failure.status !== 401 && selectMemberId(getState()) === clock.memberId;
    if (isRetryable(failure) || !isOwnerSignedIn) return false;
    await dispatch(settleRefusedClock(clock, failure));
    return true;
  };
}

/** Stops at the first clock that stays pending, to keep the order. */
function syncPendingClocks(): AppThunk<Promise<SyncResult>> {
  return async (dispatch) => {
    for (;;) {
      // A position can arrive, or a clock be added, during the previous request.
      const queue = await dispatch(loadClockQueue());
      if (!queue) return { hasFailed: true };
      const clock = queue.clocks.find(({ syncState }) => syncState === 'pending');
      if (!clock || isLocating(clock)) return { hasFailed: false };
      if (!(await dispatch(syncClock(clock)))) return { hasFailed: true };
    }
  };
}

/** Posts the signed-in member's pending clocks. It waits for a sync in progress, and never rejects. */
export function syncClockQueue(): AppThunk {
  return async (dispatch) => {
    try {
      dispatch(syncFinished(await runExclusively(SYNC_LOCK, () => dispatch(syncPendingClocks()))));
    } catch (storageError) {
      console.error(storageError);
      dispatch(syncFinished({ hasFailed: true }));
    }
  };
}

export function retryParkedClock(clock: ClockSummary): AppThunk {
  return async (dispatch) => {
    await dispatch(updateQueuedClock(clock, { syncState: 'pending', refusalMessage: undefined }));
    await dispatch(syncClockQueue());
  };
}
