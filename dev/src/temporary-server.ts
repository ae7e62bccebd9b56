import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseSettings, type Environment } from '@shiftlark/server/core/settings';
import { createDependencies, type Dependencies } from '@shiftlark/server/runtime';
import { startServer, type RunningServer } from '@shiftlark/server/server';
import { createTemporaryDatabase } from './database';
import { startInbox, type Inbox } from './inbox';

export interface TemporaryServices {
  /** The server settings that point at these services. */
  environment: Environment;
  inbox: Inbox;
  stop(): Promise<void>;
}

export type TemporaryServer = RunningServer & TemporaryServices;

export interface TemporaryServerOptions extends Partial<Omit<Dependencies, 'settings'>> {
  environment?: Environment;
  webAppDirectory?: string;
}

/** An empty database, an inbox and a files directory, all removed by `stop`. */
export async function startTemporaryServices(): Promise<TemporaryServices> {
  const database = await createTemporaryDatabase();
  const inbox = await startInbox();
  const filesDirectory = await mkdtemp(join(tmpdir(), 'shiftlark-files-'));
  return {
    environment: {
      DATABASE_URL: database.url,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Shiftlark <no-reply@shiftlark.test>',
      PUBLIC_URL: 'http://localhost',
      APP_SECRET: randomBytes(32).toString('hex'),
      PORT: '0',
      FILES_DIR: filesDirectory,
      LOG_LEVEL: 'error',
    },
    inbox,
    async stop() {
      await inbox.stop();
      await database.drop();
      await rm(filesDirectory, { recursive: true, force: true });
    },
  };
}

/** The real server on temporary services, for tests, screenshots and benchmarks. */
export async function startTemporaryServer({
  environment: overrides,
  webAppDirectory,
  ...dependencies
}: TemporaryServerOptions = {}): Promise<TemporaryServer> {
  const services = await startTemporaryServices();
  const environment = { ...services.environment, ...overrides };
  const server = await startServer(
    {
      ...createDependencies(parseSettings(environment)),
      ...dependencies,
    },
    webAppDirectory,
  );
  return {
    ...server,
    environment,
    inbox: services.inbox,
    async stop() {
      await server.stop();
      await services.stop();
    },
  };
}
