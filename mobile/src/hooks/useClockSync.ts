import type { RealtimePayloads } from '@shiftlark/domain/realtime';
import { MINUTE_MS, SECOND_MS } from '@shiftlark/domain/time/units';
import { useEffect } from 'react';
import { baseApi } from '../api/base';
import { QUEUE_PREFIX } from '../services/clocks/queue-storage';
import { addForegroundListener } from '../services/foreground';
import { addNetworkListener } from '../services/network';
import { socket } from '../services/socket';
import { addStorageListener } from '../services/storage';
import { loadClockQueue } from '../store/clock-queue/entries';
import { syncClockQueue } from '../store/clock-queue/sync';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { AppThunk } from '../store/store';

const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Exponential, with jitter so that a company's phones do not retry together after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.75 + Math.random() / 4);
}

function useSyncRetry(): void {
  const dispatch = useAppDispatch();
  const lastSync = useAppSelector(({ clockQueue }) => clockQueue.lastSync);
  const hasPendingClocks = useAppSelector(({ clockQueue }) =>
    clockQueue.clocks.some(({ syncState }) => syncState === 'pending'),
  );

  useEffect(() => {
    if (!hasPendingClocks && lastSync.consecutiveFailureCount === 0) return;
    const timer = setTimeout(
      () => dispatch(syncClockQueue()),
      getRetryDelayMs(lastSync.consecutiveFailureCount),
    );
    return () => clearTimeout(timer);
  }, [dispatch, hasPendingClocks, lastSync]);
}

/** Skips this device's own clocks, which cause a refetch when they sync. */
function refetchWorkDays(newClocks: RealtimePayloads['clocks'][]): AppThunk<void> {
  return (dispatch, getState) => {
    const { clocks, syncedClocks } = getState().clockQueue;
    const ownIds = new Set([...clocks, ...syncedClocks].map(({ id }) => id));
    const tags = newClocks
      .filter(({ id }) => !ownIds.has(id))
      .map(({ memberId }) => ({ type: 'clocks' as const, id: memberId }));
    dispatch(baseApi.util.invalidateTags(tags));
  };
}

/** Syncs the queue at start, at sign-in, on return to the foreground or the network, and on a timer. */
export function useClockSync(memberId: string | undefined): void {
  const dispatch = useAppDispatch();
  useSyncRetry();

  useEffect(() => {
    if (!memberId) return;
    function startSync(): void {
      void dispatch(syncClockQueue());
    }
    function handleNewClocks(clocks: RealtimePayloads['clocks'][]): void {
      dispatch(refetchWorkDays(clocks));
    }

    // Home needs the queue at once, and a sync may have to wait for an earlier one.
    void dispatch(loadClockQueue());
    startSync();
    const removeForegroundListener = addForegroundListener(startSync);
    const removeNetworkListener = addNetworkListener((isOnline) => {
      if (isOnline) startSync();
    });
    const removeStorageListener = addStorageListener(QUEUE_PREFIX, () =>
      dispatch(loadClockQueue()),
    );
    socket.on('connect', startSync).on('clocks', handleNewClocks);

    return () => {
      removeForegroundListener();
      removeNetworkListener();
      removeStorageListener();
      socket.off('connect', startSync).off('clocks', handleNewClocks);
    };
  }, [dispatch, memberId]);
}
