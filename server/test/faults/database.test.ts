import { queryServer } from '@shiftlark/dev/database';
import { createOrganization } from '@shiftlark/dev/factories';
import { afterAll, expect, test } from 'vitest';
import { publishChange } from '../../src/core/events';
import { parseSettings } from '../../src/core/settings';
import { createDependencies } from '../../src/runtime';
import { startServer } from '../../src/server';
import { startTestServer } from '../support/server';
import { createEmailAddress } from '../support/sign-in';
import { connectSocket } from '../support/socket';
import { expectEachClockStoredOnce, runClockRush } from './clock-rush';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
await server.startJobs();
const secondServer = await startServer(createDependencies(parseSettings(server.environment)));
afterAll(() => secondServer.stop());

/** Ends every connection to this test's database. */
async function cutConnections() {
  const databaseName = new URL(server.environment.DATABASE_URL).pathname.slice(1);
  await queryServer(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and backend_type = 'client backend'",
    [databaseName],
  );
}

test('connections cut during a rush lose and double no clock', async () => {
  const rush = await runClockRush(server, {
    onProgress: (acknowledgedCount) =>
      [40, 80, 120].includes(acknowledgedCount) && cutConnections(),
  });

  expect(rush.retryCount).toBeGreaterThan(0);
  await expectEachClockStoredOnce(rush, server.url);
});

test('socket events cross between servers again after each of four cuts', async () => {
  const { employee } = await createOrganization(server);
  const { socket } = await connectSocket(server, employee);

  // Four cuts exceed the adapter's pool, so a leaked connection would block the last ones.
  for (const resource of ['clocks', 'shifts', 'requests', 'documents']) {
    await cutConnections();
    const receivedResources = [];
    socket.on('changed', (resources) => receivedResources.push(...resources));
    await expect
      .poll(() => {
        publishChange(secondServer.context, [employee], resource);
        return receivedResources;
      })
      .toContain(resource);
  }
});

test('jobs run again after a cut', async () => {
  const { admin } = await createOrganization(server);
  const invite = { email: createEmailAddress(), displayName: 'Nuno Dias', role: 'employee' };

  await cutConnections();
  await expect.poll(async () => (await admin.api.post('/invites', invite)).status).toBe(201);

  await expect.poll(() => server.inbox.listMails(invite.email)).toHaveLength(1);
});

test("jobs run again after a cut while a job's result is being saved", async () => {
  const { admin } = await createOrganization(server);
  const [firstEmail, secondEmail] = [createEmailAddress(), createEmailAddress()];
  const { pool } = server.context;
  await pool.query(`
    create sequence cut_count;
    create function cut_connection_once() returns trigger language plpgsql as $$ begin
      if nextval('cut_count') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return old;
    end $$;
    create trigger cut_connection before delete on graphile_worker._private_jobs
      for each row execute function cut_connection_once()`);

  await admin.api.post('/invites', {
    email: firstEmail,
    displayName: 'Nuno Dias',
    role: 'employee',
  });
  await expect
    .poll(async () => (await pool.query('select from cut_count where is_called')).rowCount)
    .toBe(1);
  await admin.api.post('/invites', {
    email: secondEmail,
    displayName: 'Rita Sol',
    role: 'employee',
  });

  await expect.poll(() => server.inbox.listMails(secondEmail)).toHaveLength(1);
});
