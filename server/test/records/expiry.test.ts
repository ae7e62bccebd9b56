import { randomUUID } from 'node:crypto';
import { createOrganization, overwriteCompany } from '@shiftlark/dev/factories';
import { MODULES } from '@shiftlark/domain/enums';
import { beforeEach, describe, expect, test } from 'vitest';
import { requests } from '../../src/db/tables/requests';
import { runJobCommand } from '../../src/jobs/command';
import { expiryJobs } from '../../src/jobs/expiry';
import { overwriteMember } from '../support/overwrite-member';
import { listAlertTitles } from '../support/sample-alerts';
import { postRecord } from '../support/sample-records';
import { startTestServer } from '../support/server';

const TODAY = '2026-10-06';
const IN_30_DAYS = '2026-11-05';
const LEAD_TITLE = 'Your document “Passport” expires on 5 Nov 2026';
const EXPIRY_TITLE = 'Your document “Passport” has reached its expiry date (5 Nov 2026)';

const server = await startTestServer();
let company, admin, manager, employee, colleague;

beforeEach(async () => {
  ({ company, admin, manager, employee, colleague } = await createOrganization(server));
});

async function createDocument(expiresOn = IN_30_DAYS, member = employee) {
  return (await postRecord('documents', admin, member, { expiresOn })).body;
}

async function runScheduledJob(date, utcTime = '09:05') {
  server.setTime(`${date}T${utcTime}:00Z`);
  await expiryJobs[0].runFromQueue(server.context, { companyId: company.id });
}

const disableModule = (module) =>
  overwriteCompany(server, company, { modules: MODULES.filter((name) => name !== module) });

describe('documents', () => {
  test('30 days before the expiry, the employee and the manager each get one alert', async () => {
    const { id } = await createDocument();

    await runScheduledJob(TODAY);

    expect((await employee.api.get('/alerts')).body.items).toMatchObject([
      { kind: 'doc_expiry', targetType: 'document', targetId: id, title: LEAD_TITLE },
    ]);
    expect(await listAlertTitles(manager)).toEqual([
      'Eva Pinto’s document “Passport” expires on 5 Nov 2026',
    ]);
    expect(await listAlertTitles(admin)).toEqual([]);
  });

  test.each(['2026-11-06', null])('the expiry date %s gives no alert', async (expiresOn) => {
    await createDocument(expiresOn);
    await runScheduledJob(TODAY);
    expect(await listAlertTitles(employee)).toEqual([]);
  });

  test('one added inside the lead window is alerted by the next run', async () => {
    await runScheduledJob('2026-10-30');
    await createDocument();

    await runScheduledJob('2026-10-30', '10:05');

    expect(await listAlertTitles(employee)).toEqual([LEAD_TITLE]);
  });

  test('the second alert comes on the expiry date', async () => {
    await createDocument();
    await runScheduledJob('2026-11-04');
    await runScheduledJob(IN_30_DAYS);
    expect(await listAlertTitles(employee)).toEqual([EXPIRY_TITLE, LEAD_TITLE]);
  });

  test('a threshold whose day the job missed is alerted on the next day', async () => {
    await createDocument();
    await runScheduledJob('2026-10-07');
    await runScheduledJob('2026-11-06');
    expect(await listAlertTitles(employee)).toEqual([EXPIRY_TITLE, LEAD_TITLE]);
  });

  test('concurrent and later reruns add nothing', async () => {
    await createDocument();

    await Promise.all([runScheduledJob(TODAY), runScheduledJob(TODAY)]);
    await runScheduledJob('2026-10-07');

    expect(await listAlertTitles(employee)).toEqual([LEAD_TITLE]);
  });

  test('a renewal alerts at both thresholds again', async () => {
    const { id } = await createDocument('2026-10-07');
    await runScheduledJob(TODAY);
    await runScheduledJob('2026-10-07');
    await employee.api.post('/alerts/read-all');

    await manager.api.patch(`/documents/${id}`, { expiresOn: IN_30_DAYS });
    await runScheduledJob('2026-10-08');
    await runScheduledJob(IN_30_DAYS);

    expect(await listAlertTitles(employee, '?unread=true')).toEqual([EXPIRY_TITLE, LEAD_TITLE]);
  });

  test("an inactive member's document gives no alert", async () => {
    await createDocument();
    await overwriteMember(server, employee, { active: false });
    await runScheduledJob(TODAY);
    expect(await listAlertTitles(manager)).toEqual([]);
  });

  test('admins are alerted when the member has no manager', async () => {
    await createDocument(IN_30_DAYS, manager);
    await runScheduledJob(TODAY);
    expect(await listAlertTitles(admin)).toHaveLength(1);
  });

  test("a manager's alerts of one day share a groupKey", async () => {
    await createDocument();
    await createDocument(IN_30_DAYS, colleague);

    await runScheduledJob(TODAY);

    const { body } = await manager.api.get('/alerts');
    expect(body.items).toMatchObject(Array(2).fill({ groupKey: `doc_expiry:${TODAY}` }));
  });
});

test.each([
  ['documents', 'Your Fidelidade policy expires on 5 Nov 2026'],
  ['insurance', LEAD_TITLE],
])('with the %s module off, only the other record type is alerted', async (module, expected) => {
  await createDocument();
  await postRecord('policies', admin, employee, { expiresOn: IN_30_DAYS });
  await disableModule(module);

  await runScheduledJob(TODAY);

  expect(await listAlertTitles(employee)).toEqual([expected]);
});

describe('vacations', () => {
  const insertLeave = (values) =>
    server.context.db.insert(requests).values({
      id: randomUUID(),
      memberId: employee.id,
      type: 'vacation',
      status: 'approved',
      startDate: IN_30_DAYS,
      endDate: '2026-11-10',
      reason: '',
      createdAt: '2026-10-01T00:00:00.000Z',
      ...values,
    });

  test('an approved one alerts the employee and the manager once', async () => {
    await insertLeave();

    await runScheduledJob(TODAY);
    await runScheduledJob('2026-11-04');

    expect(await listAlertTitles(employee)).toEqual(['Your vacation starts on 5 Nov 2026']);
    expect(await listAlertTitles(manager)).toEqual(['Eva Pinto’s vacation starts on 5 Nov 2026']);
  });

  test.each([
    { startDate: TODAY },
    { startDate: '2026-11-06' },
    { status: 'pending' },
    { type: 'absence' },
    { cancelledAt: '2026-10-02T00:00:00.000Z' },
  ])('leave with %j gives no alert', async (values) => {
    await insertLeave(values);
    await runScheduledJob(TODAY);
    expect(await listAlertTitles(employee)).toEqual([]);
  });

  test('none is alerted while the requests module is off', async () => {
    await insertLeave();
    await disableModule('requests');
    await runScheduledJob(TODAY);
    expect(await listAlertTitles(employee)).toEqual([]);
  });
});

describe('scheduling', () => {
  test("a scheduled run waits for 08:00 in the company's zone", async () => {
    await overwriteCompany(server, company, { timezone: 'Asia/Tokyo' });
    await createDocument();

    await runScheduledJob('2026-10-05', '22:05');
    expect(await listAlertTitles(employee)).toEqual([]);

    await runScheduledJob('2026-10-05', '23:05');
    expect(await listAlertTitles(employee)).toEqual([LEAD_TITLE]);
  });

  test('a manual run does not wait for the morning', async () => {
    await createDocument();
    server.setTime(`${TODAY}T02:00:00+01:00`);
    await runJobCommand(server.context, ['expiry']);
    expect(await listAlertTitles(employee)).toEqual([LEAD_TITLE]);
  });

  test('a manual run with --date evaluates that date', async () => {
    await createDocument();
    await runJobCommand(server.context, ['expiry', '--date', IN_30_DAYS]);
    expect(await listAlertTitles(employee)).toEqual([EXPIRY_TITLE]);
  });
});
