import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../core/logger';
import { getDatabase } from './connection';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('./migrations', import.meta.url));

/** Safe when several servers start together: they migrate one at a time. */
export async function migrateDatabase(pool: pg.Pool, log: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('shiftlark migrations'))");
    await migrate(getDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(log) });
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}
