import { randomUUID } from 'node:crypto';
import { createOrganization } from '@shiftlark/dev/factories';
import { beforeEach, expect, test } from 'vitest';
import { judgeDueDays } from '../../src/services/inconsistencies/judging';
import {
  ABSENCE,
  approveRequest,
  createApprovedRequest,
  rejectRequest,
  submitRequest,
} from '../support/requests';
import { startTestServer } from '../support/server';

const server = await startTestServer();
let company, manager, employee;
beforeEach(async () => {
  ({ company, manager, employee } = await createOrganization(server, {
    createdAt: '2026-10-05T00:00:00.000Z',
  }));
  const shift = { memberId: employee.id, date: ABSENCE.startDate, start: '09:00', end: '17:00' };
  await manager.api.post('/shifts', shift);
});

async function runNightlyJobTwoDaysLater() {
  server.setTime('2026-10-08T09:00:00+01:00');
  await judgeDueDays(server.context, company);
}

async function listInconsistencies() {
  return (await employee.api.get('/inconsistencies')).body.items;
}

test.each(['absence', 'vacation'])(
  'a no_show is archived by %s approved two days late',
  async (type) => {
    const leave = await submitRequest(employee, { ...ABSENCE, type });
    await runNightlyJobTwoDaysLater();
    await approveRequest(manager, leave);
    expect(await listInconsistencies()).toMatchObject([
      { kind: 'no_show', status: 'archived', archiveNote: 'resolved by approved leave' },
    ]);
  },
);

test('a no_show stays open when the leave is rejected', async () => {
  await runNightlyJobTwoDaysLater();
  await rejectRequest(manager, await submitRequest(employee, ABSENCE));
  expect(await listInconsistencies()).toMatchObject([{ kind: 'no_show', status: 'open' }]);
});

test('cancelled leave no longer excuses a day that was already judged', async () => {
  const { id } = await createApprovedRequest(employee, manager, ABSENCE);
  await runNightlyJobTwoDaysLater();
  expect(await listInconsistencies()).toEqual([]);

  await createApprovedRequest(employee, manager, { type: 'cancellation', linkedRequestId: id });
  await runNightlyJobTwoDaysLater();
  expect(await listInconsistencies()).toMatchObject([{ kind: 'no_show', status: 'open' }]);
});

test('a missing_out is archived by an approved correction', async () => {
  const clock = { id: randomUUID(), memberId: employee.id, source: 'self', lat: 38.7, lng: -9.1 };
  await employee.api.post('/clock-events', { ...clock, type: 'in', at: '2026-10-06T08:00:00Z' });
  await runNightlyJobTwoDaysLater();
  await createApprovedRequest(employee, manager, {
    type: 'correction',
    clockType: 'out',
    clockAt: '2026-10-06T17:00:00+01:00',
    reason: 'Forgot to clock out',
  });
  expect(await listInconsistencies()).toMatchObject([
    { kind: 'missing_out', archiveNote: 'resolved by manual clock' },
  ]);
});
