import { SECOND_MS } from '@shiftlark/domain/time/units';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { socket } from '../../services/socket';

/** A screen that is opened by its address mounts before the socket has connected. */
const CONNECTION_TIMEOUT_MS = 2 * SECOND_MS;

function addConnectionListener(listener: () => void): () => void {
  socket.on('connect', listener).on('disconnect', listener);
  return () => socket.off('connect', listener).off('disconnect', listener);
}

export function useIsSocketDown(): boolean {
  const isConnected = useSyncExternalStore(addConnectionListener, () => socket.connected);
  const [hasTimeoutElapsed, setHasTimeoutElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasTimeoutElapsed(true), CONNECTION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasTimeoutElapsed && !isConnected;
}
