import type { Context } from './core/context';
import { getSubscription } from './core/events';
import { createLogger } from './core/logger';
import { findValidSession, getSessionId } from './core/sessions';
import { findS3Settings, type Settings } from './core/settings';
import { createPool, getDatabase } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { createDiskFileStore } from './gateways/disk-file-store';
import { createSmtpMailer } from './gateways/mailer';
import { createRateLimiter } from './gateways/rate-limiter';
import { createRealtimeGateway, type RealtimeGateway } from './gateways/realtime';
import type { SubscriptionFinder } from './gateways/realtime-messages';
import { createS3FileStore } from './gateways/s3-file-store';

/** What an entry point passes in. Tests replace the clock here. */
export type Dependencies = Pick<Context, 'settings' | 'clock' | 'log' | 'mailer' | 'fileStore'>;

export interface Runtime {
  context: Context;
  realtime: RealtimeGateway;
  close(): Promise<void>;
}

export function createDependencies(settings: Settings): Dependencies {
  const s3Settings = findS3Settings(settings);
  return {
    settings,
    clock: { getTime: Date.now },
    log: createLogger(settings.LOG_LEVEL),
    mailer: createSmtpMailer(settings),
    fileStore: s3Settings ? createS3FileStore(s3Settings) : createDiskFileStore(settings.FILES_DIR),
  };
}

/** Connects to the database and migrates it. Shared by the server and the job command. */
export async function openRuntime(dependencies: Dependencies): Promise<Runtime> {
  const { settings, log } = dependencies;
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
  await migrateDatabase(pool, log);

  const findSubscription: SubscriptionFinder = async (token) => {
    const session = await findValidSession(context, getSessionId(token));
    return session && getSubscription(session);
  };
  const realtime = await createRealtimeGateway(settings, findSubscription, log);
  const context: Context = {
    ...dependencies,
    pool,
    db: getDatabase(pool),
    isInTransaction: false,
    rateLimiter: createRateLimiter(pool),
    publishMessage: realtime.publishMessage,
  };

  return {
    context,
    realtime,
    async close() {
      dependencies.mailer.close();
      await realtime.close();
      await pool.end();
    },
  };
}
