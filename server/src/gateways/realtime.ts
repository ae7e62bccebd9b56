import type { Server as HttpServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { groupBy, removeDuplicates } from '@shiftlark/domain/collections';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { Settings } from '../core/settings';
import { createPool } from '../db/connection';
import type { EventMessage, RealtimeMessage, SubscriptionFinder } from './realtime-messages';
import { listLocalSockets, manageSubscriptions } from './socket-subscriptions';

/** In a rush of clocks, batching sends one NOTIFY and one packet a socket instead of hundreds. */
const BATCH_INTERVAL_MS = 50;
const ADAPTER_POOL_SIZE = 3;
const DRAIN_POLL_INTERVAL_MS = 10;

export interface RealtimeGateway {
  publishMessage(message: RealtimeMessage): void;
  acceptConnections(httpServer: HttpServer): void;
  /** Open sockets would keep the HTTP server from closing. Their clients reconnect. */
  closeConnections(): void;
  close(): Promise<void>;
}

function createAdapterPool(settings: Settings, log: Logger): pg.Pool {
  const pool = createPool(settings.DATABASE_URL, ADAPTER_POOL_SIZE, log);
  // The adapter never releases its LISTEN client when that connection is lost.
  const checkedOutClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (checkedOutClients.has(client)) client.release(true);
    }),
  );
  return pool;
}

function emitToLocalSockets(io: Server, messages: EventMessage[]): void {
  const deliveries = messages.flatMap(({ rooms, event, payload }) => {
    const sockets = removeDuplicates(rooms.flatMap((room) => listLocalSockets(io, room)));
    return sockets.map((socket) => ({ socket, event, payload }));
  });
  for (const [socket, socketDeliveries] of groupBy(deliveries, (delivery) => delivery.socket)) {
    for (const [event, batch] of groupBy(socketDeliveries, (delivery) => delivery.event)) {
      socket.emit(event, removeDuplicates(batch.map((delivery) => delivery.payload)));
    }
  }
}

/** Publishes to the sockets of every server on the database, from a process without any too. */
export async function createRealtimeGateway(
  settings: Settings,
  findSubscription: SubscriptionFinder,
  log: Logger,
): Promise<RealtimeGateway> {
  const pool = createAdapterPool(settings, log);
  // With an idle connection ready, the adapter is listening before the first message is sent.
  await pool.query('select 1');
  const io = new Server({
    adapter: createAdapter(pool, {
      errorHandler: (error) => log.warn({ err: error }, 'socket adapter failed'),
    }),
    // Long polling would need sticky sessions across servers.
    transports: ['websocket'],
    serveClient: false,
    // Clients send nothing but the handshake.
    maxHttpBufferSize: 4096,
  });
  const reauthenticateAccount = manageSubscriptions(io, findSubscription, log);

  let pendingMessages: RealtimeMessage[] = [];

  function deliverLocally(messages: RealtimeMessage[]): void {
    // Revocations go first, so that no event of the same batch reaches a revoked socket.
    for (const message of messages) {
      if (message.type === 'reauthenticate') reauthenticateAccount(message.accountId);
    }
    emitToLocalSockets(
      io,
      messages.filter((message) => message.type === 'event'),
    );
  }

  function flushMessages(): void {
    if (pendingMessages.length === 0) return;
    const messages = pendingMessages;
    pendingMessages = [];
    io.serverSideEmit('messages', messages);
    deliverLocally(messages);
  }

  io.on('messages', deliverLocally);

  return {
    publishMessage(message) {
      if (pendingMessages.length === 0) setTimeout(flushMessages, BATCH_INTERVAL_MS);
      pendingMessages.push(message);
    },
    acceptConnections(httpServer) {
      io.attach(httpServer);
    },
    closeConnections() {
      io.engine.close();
    },
    async close() {
      flushMessages();
      // The adapter's queries cannot be awaited. They are done when only its LISTEN client is in use.
      do await sleep(DRAIN_POLL_INTERVAL_MS);
      while (pool.totalCount - pool.idleCount > 1);
      await io.sockets.adapter.close();
      await pool.end();
    },
  };
}
