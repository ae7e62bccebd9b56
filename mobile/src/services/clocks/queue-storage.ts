import { compareClocks } from '@shiftlark/domain/attendance/timeline';
import { listStoredNames, readStoredValue, removeStoredValue, writeStoredValue } from '../storage';
import type { ClockSummary, QueuedClock } from './clock-entry';

// Each clock has a storage key of its own. No write can then overwrite another clock, whether that
// one is unreadable or was added by another browser tab.
export const QUEUE_PREFIX = 'clock-queue/';
const SYNCED_CLOCKS_NAME = 'synced-clocks';
const MAX_SYNCED_CLOCK_COUNT = 200;

export interface StoredQueue {
  /** Oldest first. */
  clocks: QueuedClock[];
  /** The latest clocks that left the queue for the server. Cached work days may not have them yet. */
  syncedClocks: ClockSummary[];
  hasUnreadableClocks: boolean;
}

function getEntryName({ memberId, id }: ClockSummary): string {
  return `${QUEUE_PREFIX}${memberId}/${id}`;
}

async function readEntry(name: string): Promise<QueuedClock | undefined> {
  const clock = await readStoredValue<QueuedClock>(name);
  if (clock !== undefined && (getEntryName(clock) !== name || Number.isNaN(Date.parse(clock.at)))) {
    throw new Error(`Stored value ${name} is not a queued clock`);
  }
  return clock;
}

async function readSyncedClocks(memberId: string): Promise<ClockSummary[]> {
  // The server has these clocks, so an unreadable list loses nothing.
  const clocks = await readStoredValue<ClockSummary[]>(SYNCED_CLOCKS_NAME).catch(() => undefined);
  return clocks?.filter((clock) => clock.memberId === memberId) ?? [];
}

export async function readStoredQueue(memberId: string): Promise<StoredQueue> {
  const names = await listStoredNames(`${QUEUE_PREFIX}${memberId}/`);
  const results = await Promise.allSettled(names.map(readEntry));
  return {
    clocks: results
      .flatMap((result) => (result.status === 'fulfilled' && result.value ? [result.value] : []))
      .sort(compareClocks),
    // Read last: a clock joins this list before it leaves the queue, so it is never in neither.
    syncedClocks: await readSyncedClocks(memberId),
    hasUnreadableClocks: results.some((result) => result.status === 'rejected'),
  };
}

export function writeQueueEntry(clock: QueuedClock): Promise<void> {
  return writeStoredValue(getEntryName(clock), clock);
}

/** Does nothing if `clock` has left the queue. */
export async function patchQueueEntry(
  clock: ClockSummary,
  changes: Partial<QueuedClock>,
): Promise<void> {
  const storedClock = await readEntry(getEntryName(clock));
  if (storedClock) await writeQueueEntry({ ...storedClock, ...changes });
}

export function removeQueueEntry(clock: ClockSummary): Promise<void> {
  return removeStoredValue(getEntryName(clock));
}

export async function appendSyncedClock(clock: ClockSummary): Promise<void> {
  const { id, memberId, type, at, timezone, source } = clock;
  const otherClocks = (await readSyncedClocks(memberId)).filter((other) => other.id !== id);
  const clocks = [...otherClocks, { id, memberId, type, at, timezone, source }];
  await writeStoredValue(SYNCED_CLOCKS_NAME, clocks.slice(-MAX_SYNCED_CLOCK_COUNT));
}

export function clearSyncedClocks(): Promise<void> {
  return removeStoredValue(SYNCED_CLOCKS_NAME);
}
