import { isDuplicateClock } from '@shiftlark/domain/attendance/duplicates';
import type { ClockType } from '@shiftlark/domain/enums';
import type { Instant } from '@shiftlark/domain/time/units';
import { randomUUID } from 'expo-crypto';
import { i18n } from '../../i18n/i18n';
import type { ClockEntry, QueuedClock } from '../../services/clocks/clock-entry';
import { mergeClocks } from '../../services/clocks/merge';
import {
  deleteClockPhoto,
  deleteTemporaryPhoto,
  saveClockPhoto,
} from '../../services/clocks/photo-storage';
import { readStoredQueue, writeQueueEntry } from '../../services/clocks/queue-storage';
import { isFailure, type Failure } from '../../services/failure';
import { readPosition } from '../../services/location';
import { selectRecentWorkDays } from '../recent-work-days';
import { selectProfile } from '../session';
import type { AppThunk } from '../store';
import { changeClockQueue, updateQueuedClock } from './entries';
import { syncClockQueue } from './sync';

export interface ClockInput {
  /** The type that the person saw on the button. */
  type: ClockType;
  /** The time of the tap or the shutter. */
  at: Instant;
  /** A temporary file, which moves to durable storage. */
  photoUri?: string;
}

export function assertNotDuplicate({ type, at }: ClockInput, clocks: readonly ClockEntry[]): void {
  if (isDuplicateClock({ type, at, source: 'self' }, clocks)) {
    throw { code: 'duplicate_clock', message: i18n.t('errors.duplicate_clock') } satisfies Failure;
  }
}

function enqueueClock(clock: QueuedClock, photoUri: string | undefined): AppThunk {
  return async (dispatch, getState) => {
    async function writeUnlessDuplicate(): Promise<void> {
      const days = selectRecentWorkDays(getState(), clock.memberId);
      assertNotDuplicate(clock, mergeClocks(days, await readStoredQueue(clock.memberId)));
      await writeQueueEntry(clock);
    }

    try {
      if (photoUri) await saveClockPhoto(clock.id, photoUri);
      await dispatch(changeClockQueue(writeUnlessDuplicate));
    } catch (error) {
      if (photoUri) await deleteClockPhoto(clock.id).catch(console.error);
      if (isFailure(error)) throw error;
      throw { code: 'not_stored', message: i18n.t('clocks.failures.not_stored') } satisfies Failure;
    }
  };
}

function syncAfterLocating(clock: QueuedClock): AppThunk {
  return async (dispatch) => {
    const { position } = await readPosition({ isRequired: false });
    const changes = { ...position, locatingSince: undefined };
    // If this write fails, a later sync posts the clock without its position.
    await dispatch(updateQueuedClock(clock, changes)).catch(console.error);
    await dispatch(syncClockQueue());
  };
}

/** Resolves once the clock is in durable storage. Posting it continues in the background. */
export function recordClock({ type, at, photoUri }: ClockInput): AppThunk {
  return async (dispatch, getState) => {
    const { member, company } = selectProfile(getState()) ?? {};
    if (!member || !company) throw new Error('recordClock was called without a signed-in member');
    const clock: QueuedClock = {
      id: randomUUID(),
      memberId: member.id,
      type,
      at,
      timezone: company.timezone,
      source: 'self',
      syncState: 'pending',
      hasLocalPhoto: photoUri !== undefined,
    };

    if (company.locationRequired) {
      const { position, failure } = await readPosition({ isRequired: true });
      if (failure) {
        if (photoUri) deleteTemporaryPhoto(photoUri);
        throw failure;
      }
      await dispatch(enqueueClock({ ...clock, ...position }, photoUri));
      void dispatch(syncClockQueue());
    } else {
      await dispatch(enqueueClock({ ...clock, locatingSince: Date.now() }, photoUri));
      void dispatch(syncAfterLocating(clock));
    }
  };
}
