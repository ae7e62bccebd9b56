import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Runs queries on the pool or, inside a transaction, on that transaction's connection. */
export type Database = NodePgDatabase;

export function createPool(databaseUrl: string, size: number, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Without probes, a query to a host that has become unreachable would wait forever.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // An `error` event without a listener ends the process. Checked-out clients emit their own.
  const logError = (error: Error): void => log.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

const databasesByClient = new WeakMap<pg.Pool | pg.PoolClient, Database>();

/** Returns the same instance for the same `client`, so that prepared queries are built once. */
export function getDatabase(client: pg.Pool | pg.PoolClient): Database {
  let db = databasesByClient.get(client);
  if (!db) {
    db = drizzle({ client, casing: 'snake_case' });
    databasesByClient.set(client, db);
  }
  return db;
}

/** Memoizes a prepared query for each connection. For hot paths, where building SQL dominates. */
export function definePreparedQuery<Query>(
  buildQuery: (db: Database) => Query,
): (db: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (db) => {
    let query = queriesByDatabase.get(db);
    if (!query) {
      query = buildQuery(db);
      queriesByDatabase.set(db, query);
    }
    return query;
  };
}
