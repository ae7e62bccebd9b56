import { randomUUID } from 'node:crypto';
import { createOrganization } from '@shiftlark/dev/factories';
import { beforeEach, describe, expect, test } from 'vitest';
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

const getShiftDayInstant = (time) => `${ABSENCE.startDate}T${time}:00+01:00`;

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

describe('an approved correction', () => {
  async function createClock(type, time) {
    const clock = { id: randomUUID(), memberId: employee.id, type, at: getShiftDayInstant(time) };
    await employee.api.post('/clock-events', { ...clock, source: 'self', lat: 38.7, lng: -9.1 });
    return clock.id;
  }

  function approveCorrection(clockType, time, wrongClockId) {
    const clocks = { clockType, clockAt: getShiftDayInstant(time), wrongClockId };
    return createApprovedRequest(employee, manager, {
      type: 'correction',
      reason: 'No signal',
      ...clocks,
    });
  }

  test('archives the missing_out that it fixes', async () => {
    await createClock('in', '09:00');
    await runNightlyJobTwoDaysLater();
    await approveCorrection('out', '17:00');
    expect(await listInconsistencies()).toMatchObject([
      { kind: 'missing_out', archiveNote: 'resolved by manual clock' },
    ]);
  });

  test.each([
    ['09:00', { status: 'archived', archiveNote: 'resolved by manual clock' }],
    ['09:30', { status: 'open' }],
  ])('that moves a 10:00 arrival to %s leaves the late_in %o', async (time, expected) => {
    const wrongClockId = await createClock('in', '10:00');
    await createClock('out', '17:00');
    await runNightlyJobTwoDaysLater();
    await approveCorrection('in', time, wrongClockId);
    expect(await listInconsistencies()).toMatchObject([{ kind: 'late_in', ...expected }]);
  });
});
