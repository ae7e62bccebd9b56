import { getDatabase } from '../db/connection';
import { createRateLimiter } from '../gateways/rate-limiter';
import type { RealtimeMessage } from '../gateways/realtime-messages';
import type { Context } from './context';

/**
 * Runs `operation` in one transaction, or in the one that `context` is already in. Name the
 * callback's parameter `context` too, so that the outer one cannot be used by mistake.
 */
export async function runInTransaction<Result>(
  context: Context,
  operation: (context: Context) => Promise<Result>,
): Promise<Result> {
  if (context.isInTransaction) return operation(context);

  const pendingMessages: RealtimeMessage[] = [];
  const client = await context.pool.connect();
  try {
    await client.query('begin');
    const result = await operation({
      ...context,
      db: getDatabase(client),
      rateLimiter: createRateLimiter(client),
      isInTransaction: true,
      publishMessage: (message) => pendingMessages.push(message),
    });
    await client.query('commit');
    for (const message of pendingMessages) context.publishMessage(message);
    return result;
  } catch (error) {
    // A rollback fails only on a lost connection, which the pool discards. `error` is the cause.
    await client.query('rollback').catch(() => undefined);
    throw error;
  } finally {
    client.release();
  }
}
