import type { FastifyInstance } from 'fastify';

/** Below the 30 seconds after which most process managers send SIGKILL. */
const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops listening, and waits up to `DRAIN_TIMEOUT_MS` for the requests in progress. */
export async function drainApp(app: FastifyInstance): Promise<void> {
  // `close` alone would wait for the keep-alive timeout of each connection that was busy.
  const idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  try {
    await app.close();
  } finally {
    clearInterval(idleCheck);
    clearTimeout(timeout);
  }
}
