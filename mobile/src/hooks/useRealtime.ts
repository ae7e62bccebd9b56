import { RESOURCES, type Resource } from '@shiftlark/domain/realtime';
import { SECOND_MS } from '@shiftlark/domain/time/units';
import { useEffect } from 'react';
import { baseApi } from '../api/base';
import { createInvalidationThrottle } from '../api/invalidation-throttle';
import { socket } from '../services/socket';
import { useAppDispatch } from '../store/hooks';

const RECONNECT_DELAY_MS = 5 * SECOND_MS;

/** Keeps the socket connected for `token`, and refetches the data that its events make stale. */
export function useRealtime(token: string): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    function refetchResources(resources: Resource[]): void {
      dispatch(baseApi.util.invalidateTags(resources));
    }
    const { invalidateResources, cancelTimer } = createInvalidationThrottle(refetchResources);
    function handleAlerts(): void {
      invalidateResources(['alerts']);
    }
    // Also on the first connection: a change between a query's answer and that moment sends no event.
    function refetchEverything(): void {
      refetchResources([...RESOURCES]);
    }
    // socket.io reconnects by itself unless the server refused or dropped the socket. Refetching the
    // profile then ends the session, and this effect with it, if the token is the cause.
    function handleConnectionLoss(): void {
      if (socket.active) return;
      refetchResources(['company']);
      reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }

    socket.auth = { token };
    socket
      .on('changed', invalidateResources)
      .on('alerts', handleAlerts)
      .on('connect', refetchEverything)
      .on('resync', refetchEverything)
      .on('connect_error', handleConnectionLoss)
      .on('disconnect', handleConnectionLoss)
      .connect();

    return () => {
      clearTimeout(reconnectTimer);
      cancelTimer();
      socket
        .off('changed', invalidateResources)
        .off('alerts', handleAlerts)
        .off('connect', refetchEverything)
        .off('resync', refetchEverything)
        .off('connect_error', handleConnectionLoss)
        .off('disconnect', handleConnectionLoss)
        .disconnect();
    };
  }, [dispatch, token]);
}
