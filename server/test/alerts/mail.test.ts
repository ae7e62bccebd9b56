import { randomUUID } from 'node:crypto';
import { createOrganization, createSignedInMember } from '@shiftlark/dev/factories';
import { startInbox } from '@shiftlark/dev/inbox';
import { MINUTE_MS } from '@shiftlark/domain/time/units';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { getCurrentInstant } from '../../src/core/context';
import { inconsistencies } from '../../src/db/tables/inconsistencies';
import { requests } from '../../src/db/tables/requests';
import { runJobCommand } from '../../src/jobs/command';
import { runQueuedJobs } from '../../src/jobs/worker';
import { overwriteMember } from '../support/overwrite-member';
import { createSampleAlert } from '../support/sample-alerts';
import { startTestServer } from '../support/server';

const MAIL_DELAY_MS = 10 * MINUTE_MS;
const NO_SHOW_ALERT = {
  kind: 'inconsistency',
  targetType: 'inconsistency',
  params: { memberName: 'Eva Pinto', inconsistencyKind: 'no_show', date: '2026-10-05' },
};

let inbox = await startInbox();
const server = await startTestServer({
  environment: { SMTP_URL: inbox.url, PUBLIC_URL: 'https://hr.example.test/', LOG_LEVEL: 'silent' },
});
const { context } = server;
let company, manager, otherManager, employee;

beforeEach(async () => {
  ({ company, manager, otherManager, employee } = await createOrganization(server));
});
afterAll(() => inbox.stop());

const alertManager = (values) => createSampleAlert(server, manager, employee, values);
const listMails = () => inbox.listMails(manager.email);

const listJobs = async () => (await context.pool.query('select * from graphile_worker.jobs')).rows;

async function runMailJobs(delayMs = MAIL_DELAY_MS) {
  server.advanceTime(delayMs);
  await runJobCommand(context, ['alert_mail']);
  await runQueuedJobs(context);
}

/** The queue's backoff uses the database's clock, so this makes the failed jobs due instead. */
async function retryFailedJobs() {
  // The worker records a job's result asynchronously.
  await expect.poll(async () => (await listJobs()).some((job) => job.locked_at)).toBe(false);
  await context.pool.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
  );
  await runQueuedJobs(context);
}

describe('content', () => {
  test('one e-mail lists the grouped titles and links to the app', async () => {
    await alertManager();
    await alertManager({ ...NO_SHOW_ALERT, groupKey: 'night' });
    await alertManager({ ...NO_SHOW_ALERT, groupKey: 'night' });

    await runMailJobs();

    expect(listMails()).toMatchObject([{ subject: '3 unread alerts in Shiftlark' }]);
    expect(listMails()[0].text.split('\n')).toEqual(
      expect.arrayContaining([
        '- New vacation request from Eva Pinto',
        '- 2 inconsistencies to review',
        'Open Shiftlark: https://hr.example.test/app',
      ]),
    );
  });

  test("uses the account's language", async () => {
    await manager.api.put('/me/language', { language: 'es' });
    await alertManager();

    await runMailJobs();

    expect(listMails()[0].subject).toBe('1 aviso sin leer en Shiftlark');
    expect(listMails()[0].text).toContain('Eva Pinto ha enviado una solicitud de vacaciones');
  });

  test('counts the alerts after the first 20 titles', async () => {
    await Promise.all(Array.from({ length: 23 }, () => alertManager()));
    await runMailJobs();
    expect(listMails()[0].text).toContain('- and 3 more');
  });

  test('keeps a name with a line break on one line', async () => {
    await alertManager({ params: { memberName: 'Eva\r\nPinto', requestType: 'other' } });
    await runMailJobs();
    expect(listMails()[0].text).toContain('- New request from Eva Pinto');
  });
});

describe('timing', () => {
  test('waits exactly 10 minutes', async () => {
    await alertManager();

    await runMailJobs(MAIL_DELAY_MS - 1);
    expect(listMails()).toHaveLength(0);

    await runMailJobs(1);
    expect(listMails()).toHaveLength(1);
  });

  test('concurrent and later runs send one e-mail', async () => {
    await alertManager();

    await Promise.all([runMailJobs(), runMailJobs(), runMailJobs()]);
    await runMailJobs();

    expect(listMails()).toHaveLength(1);
  });

  test('a second e-mail to the same person waits 10 minutes', async () => {
    await alertManager();
    server.advanceTime(MINUTE_MS);
    await alertManager();
    await runMailJobs(9 * MINUTE_MS);

    await runMailJobs(9 * MINUTE_MS);
    expect(listMails()).toHaveLength(1);

    await runMailJobs(MINUTE_MS);
    expect(listMails()).toHaveLength(2);
  });
});

describe('no e-mail is sent when', () => {
  test.each([
    ['the alert was read', () => manager.api.post('/alerts/read-all')],
    [
      'e-mail is off for the kind',
      () => manager.api.patch('/me/notification-preferences', { request_new: { email: false } }),
    ],
    ['the recipient has left', () => overwriteMember(server, manager, { active: false })],
    ['the recipient has not joined', () => overwriteMember(server, manager, { authUserId: null })],
    [
      'the subject left the scope',
      () => overwriteMember(server, employee, { managerId: otherManager.id }),
    ],
  ])('%s', async (_, applyChange) => {
    await alertManager();
    await applyChange();
    await runMailJobs();
    expect(listMails()).toEqual([]);
  });

  test('the new request is no longer pending', async () => {
    const id = randomUUID();
    await context.db.insert(requests).values({
      id,
      memberId: employee.id,
      type: 'other',
      reason: 'Locker key',
      status: 'withdrawn',
      createdAt: getCurrentInstant(context),
    });
    await alertManager({ targetId: id });

    await runMailJobs();

    expect(listMails()).toEqual([]);
  });

  test('the inconsistency is already archived', async () => {
    const id = randomUUID();
    await context.db.insert(inconsistencies).values({
      id,
      memberId: employee.id,
      date: '2026-10-05',
      kind: 'no_show',
      status: 'archived',
      createdAt: getCurrentInstant(context),
    });
    await alertManager({ ...NO_SHOW_ALERT, targetId: id });

    await runMailJobs();

    expect(listMails()).toEqual([]);
  });
});

describe('delivery failures', () => {
  test('the e-mail is sent once after an SMTP outage', async () => {
    await alertManager();
    await inbox.stop();
    await runMailJobs();
    inbox = await startInbox({ port: inbox.port });

    await retryFailedJobs();
    await retryFailedJobs();

    expect(listMails()).toHaveLength(1);
  });

  test('a refused address is not retried and blocks no other recipient', async () => {
    // The inbox answers 501 to consecutive dots.
    const email = 'refused..address@example.test';
    const refusedMember = await createSignedInMember(server, company, { email });
    await createSampleAlert(server, refusedMember, refusedMember);
    await alertManager();

    await runMailJobs();

    expect(inbox.listMails(email)).toEqual([]);
    expect(listMails()).toHaveLength(1);
    await expect.poll(listJobs).toEqual([]);
  });
});
