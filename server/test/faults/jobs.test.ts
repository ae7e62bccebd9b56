import { createApiClient } from '@shiftlark/dev/api-client';
import { createOrganization } from '@shiftlark/dev/factories';
import { startInbox } from '@shiftlark/dev/inbox';
import { expect, onTestFinished, test } from 'vitest';
import { runQueuedJobs } from '../../src/jobs/worker';
import { enqueueCompanyJobs } from '../../src/services/company-jobs';
import { createRecentOrganization, listOpenLabels, seedShift } from '../support/attendance';
import { startTestServer } from '../support/server';
import { createEmailAddress } from '../support/sign-in';
import { expectEachClockStoredOnce, runClockRush } from './clock-rush';
import { startServerProcess } from './server-process';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });

/** Kills the nightly job after it has written inconsistencies, while it waits to write their alerts. */
async function killNightlyJobHalfway() {
  const client = await server.context.pool.connect();
  await client.query('begin; lock table alerts');
  await enqueueCompanyJobs(server.context, 'nightly');
  const serverProcess = await startServerProcess(server);
  const blockedQuery = "select from pg_locks where relation = 'alerts'::regclass and not granted";
  await expect.poll(async () => (await client.query(blockedQuery)).rowCount).toBeGreaterThan(0);
  await serverProcess.killProcess();
  client.release(true);
}

test('the run after a killed nightly job raises each item and alert once', async () => {
  const rush = await runClockRush(server);
  const { manager, employee, colleague } = await createRecentOrganization(server);
  await seedShift(server, employee);
  await seedShift(server, colleague);
  server.setTime('2026-10-07T05:00:00+01:00');

  await killNightlyJobHalfway();
  await enqueueCompanyJobs(server.context, 'nightly');
  await runQueuedJobs(server.context);

  expect(await listOpenLabels(manager)).toEqual(['2026-10-06 no_show', '2026-10-06 no_show']);
  expect((await manager.api.get('/alerts')).body.items).toHaveLength(2);
  await expectEachClockStoredOnce(rush, server.url);
});

test('while SMTP is down clocks are stored, and an invitation is mailed once it is back', async () => {
  const { admin } = await createOrganization(server);
  const email = createEmailAddress();
  await server.inbox.stop();

  const rush = await runClockRush(server);
  const codeResponse = await createApiClient(server.url).post('/auth/otp/request', { email });
  await admin.api.post('/invites', { email, displayName: 'Nuno Dias', role: 'employee' });
  await runQueuedJobs(server.context);
  const inbox = await startInbox({ port: server.inbox.port });
  onTestFinished(() => inbox.stop());
  await server.startJobs();

  expect(codeResponse).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  await expect.poll(() => inbox.listMails(email)).toHaveLength(1);
  await expectEachClockStoredOnce(rush, server.url);
});
