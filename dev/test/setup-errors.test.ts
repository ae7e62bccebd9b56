import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { ensureDevDatabase } from '../src/database';
import { assertPortAvailable } from '../src/ports';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

async function occupyPort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { listener, port: listener.address().port };
}

test('a stopped PostgreSQL server is reported with the command that starts it', async () => {
  const { listener, port } = await occupyPort();
  await once(listener.close(), 'close');
  vi.stubEnv('DATABASE_URL', `postgres://eva@localhost:${port}`);

  await expect(ensureDevDatabase()).rejects.toThrow(
    `No PostgreSQL server answers at localhost:${port}.\nStart it`,
  );
});

// Causing these on the tests' own server would need a superuser, so pg's errors are replayed.
test.each([
  ['28000', 'role "eva" does not exist', 'sudo -u postgres createuser --createdb --pwprompt eva'],
  [
    '28P01',
    'password authentication failed for user "eva"',
    'refused the login of "eva".\nSet DATABASE_URL=',
  ],
  [
    undefined,
    'SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string',
    'refused the login of "eva".\nSet DATABASE_URL=',
  ],
  ['42501', 'permission denied to create database', 'ALTER ROLE "eva" CREATEDB'],
])('the error %s (%s) is reported with its fix', async (code, message, expectedFix) => {
  vi.stubEnv('DATABASE_URL', 'postgres://eva@localhost:5432');
  vi.spyOn(pg.Client.prototype, 'connect').mockRejectedValue(
    Object.assign(new Error(message), { code }),
  );

  await expect(ensureDevDatabase()).rejects.toThrow(expectedFix);
});

test('a busy port is reported with the setting that changes it', async () => {
  const { listener, port } = await occupyPort();
  onTestFinished(() => listener.close());

  await expect(assertPortAvailable('127.0.0.1', String(port), 'APP_PORT')).rejects.toThrow(
    `Port ${port} is in use.\nStop the program that uses it, or set APP_PORT to a free port.`,
  );
});
