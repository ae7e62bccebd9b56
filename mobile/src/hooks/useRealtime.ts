import { RESOURCES, type Resource } from '@shiftlark/domain/realtime';
import { SECOND_MS } from '@shiftlark/domain/time/units';
import { useEffect } from 'react';
import { baseApi } from '../api/base';
import { createEventThrottle } from '../api/event-throttle';
import { socket } from '../services/socket';
import { useAppDispatch } from '../store/hooks';

const RECONNECT_DELAY_MS = 5 * SECOND_MS;
const REFETCH_INTERVAL_MS = 2 * SECOND_MS;

/** Keeps the socket connected for `token`, and refetches the data that its events make stale. */
export function useRealtime(token: string): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    function refetchResources(resources: Resource[]): void {
      dispatch(baseApi.util.invalidateTags(resources));
    }
    const throttle = createEventThrottle(refetchResources, {
      intervalMs: REFETCH_INTERVAL_MS,
      getKey: (resource) => resource,
    });
    function handleAlerts(): void {
      throttle.addPayloads(['alerts']);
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
      .on('changed', throttle.addPayloads)
      .on('alerts', handleAlerts)
      .on('connect', refetchEverything)
      .on('resync', refetchEverything)
      .on('connect_error', handleConnectionLoss)
      .on('disconnect', handleConnectionLoss)
      .connect();

    return () => {
      clearTimeout(reconnectTimer);
      throttle.cancelTimer();
      socket
        .off('changed', throttle.addPayloads)
        .off('alerts', handleAlerts)
        .off('connect', refetchEverything)
        .off('resync', refetchEverything)
        .off('connect_error', handleConnectionLoss)
        .off('disconnect', handleConnectionLoss)
        .disconnect();
    };
  }, [dispatch, token]);
}
