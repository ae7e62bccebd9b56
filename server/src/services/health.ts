import type { Context } from '../core/context';
import { pingDatabase } from '../db/queries/health';

/** Rejects while the database is unreachable. */
export async function checkHealth(context: Context): Promise<{ status: 'ok' }> {
  await pingDatabase(context.db);
  return { status: 'ok' };
}
