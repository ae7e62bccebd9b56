import { MINUTE_MS } from '@shiftlark/domain/time/units';
import type { Logger } from 'pino';
import type { Server, Socket } from 'socket.io';
import type { SubscriptionFinder } from './realtime-messages';

/** Bounds how long a socket outlives its session if a `reauthenticate` message was lost. */
const REVALIDATION_INTERVAL_MS = MINUTE_MS;

const getAccountRoom = (accountId: string): string => `account:${accountId}`;

export function listLocalSockets(io: Server, room: string): Socket[] {
  const socketIds = io.sockets.adapter.rooms.get(room) ?? [];
  return [...socketIds].flatMap((socketId) => io.sockets.sockets.get(socketId) ?? []);
}

function setRooms(socket: Socket, rooms: string[]): void {
  for (const room of socket.rooms) {
    if (!rooms.includes(room)) void socket.leave(room);
  }
  void socket.join(rooms);
}

/**
 * Authenticates each socket by `auth.token` and keeps it in its session's rooms. Returns a function
 * that reauthenticates one account's sockets on this server.
 */
export function manageSubscriptions(
  io: Server,
  findSubscription: SubscriptionFinder,
  log: Logger,
): (accountId: string) => void {
  /** Resolves to false if the socket has no valid session. */
  async function subscribeSocket(socket: Socket): Promise<boolean> {
    const token: unknown = socket.handshake.auth.token;
    const subscription = typeof token === 'string' ? await findSubscription(token) : undefined;
    if (!subscription) return false;
    setRooms(socket, [getAccountRoom(subscription.accountId), ...subscription.rooms]);
    return true;
  }

  async function revalidateSocket(socket: Socket): Promise<void> {
    try {
      if (!(await subscribeSocket(socket))) socket.disconnect(true);
    } catch (error) {
      log.warn({ err: error }, 'socket revalidation failed');
      // Unlike `disconnect`, closing the transport makes the client reconnect.
      socket.conn.close();
    }
  }

  io.use(async (socket, next) => {
    try {
      next((await subscribeSocket(socket)) ? undefined : new Error('unauthenticated'));
    } catch (error) {
      log.warn({ err: error }, 'socket authentication failed');
      next(new Error('internal_error'));
    }
  });

  io.on('connection', (socket) => {
    const timer = setInterval(() => revalidateSocket(socket), REVALIDATION_INTERVAL_MS);
    socket.on('disconnect', () => clearInterval(timer));
  });

  return (accountId) => {
    const accountRoom = getAccountRoom(accountId);
    for (const socket of listLocalSockets(io, accountRoom)) {
      // The socket receives nothing during the lookup; `resync` makes the app refetch what it missed.
      setRooms(socket, [accountRoom]);
      void revalidateSocket(socket).then(() => socket.emit('resync'));
    }
  };
}
