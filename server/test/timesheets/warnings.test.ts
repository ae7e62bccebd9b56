import { createOrganization } from '@shiftlark/dev/factories';
import { listDates } from '@shiftlark/domain/time/dates';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { createRecordWriter, OCTOBER } from './records';

const server = await startTestServer();

async function createEmployee() {
  const { manager, employee } = await createOrganization(server);
  const getSummary = async (query = OCTOBER) =>
    (await manager.api.get(`/timesheets/summary?${query}`)).body;
  const listWarnings = async () => (await getSummary()).warnings;
  return { employee, getSummary, listWarnings, ...createRecordWriter(server, employee) };
}

test('an open missing clock points at its inconsistency', async () => {
  const { employee, listWarnings, insertClock, insertInconsistency } = await createEmployee();
  await insertClock('in', '2026-10-02T09:00:00Z');
  const { id } = await insertInconsistency({ date: '2026-10-02', kind: 'missing_out' });

  expect(await listWarnings()).toEqual([
    {
      kind: 'missing_out',
      memberId: employee.id,
      memberName: 'Eva Pinto',
      date: '2026-10-02',
      targetType: 'inconsistency',
      targetId: id,
    },
  ]);
});

test('a missing clock that the job has not judged points at the unpaired clock', async () => {
  const { listWarnings, insertClock } = await createEmployee();
  const { id } = await insertClock('out', '2026-10-05T17:00:00Z');

  expect(await listWarnings()).toMatchObject([
    { kind: 'missing_in', targetType: 'clock', targetId: id },
  ]);
});

test('an archived missing clock is not a warning', async () => {
  const { listWarnings, insertClock, insertInconsistency } = await createEmployee();
  await insertInconsistency({ date: '2026-10-01', kind: 'missing_out', status: 'archived' });
  await insertClock('in', '2026-10-01T09:00:00Z');

  expect(await listWarnings()).toEqual([]);
});

test('a shift in progress is not a warning', async () => {
  const { listWarnings, insertClock } = await createEmployee();
  await insertClock('in', '2026-10-06T08:00:00+01:00');

  expect(await listWarnings()).toEqual([]);
});

test("a marked clock in November warns in its work day's month", async () => {
  const { listWarnings, insertPair } = await createEmployee();
  const [, clockOut] = await insertPair('2026-10-31T22:00:00Z', '2026-11-01T20:00:00Z');

  expect(await listWarnings()).toMatchObject([
    { kind: 'marked_clock', date: '2026-10-31', targetId: clockOut.id, marks: ['past_deadline'] },
  ]);
});

test('a confirmed clock is not a warning', async () => {
  const { listWarnings, insertPair } = await createEmployee();
  await insertPair('2026-10-01T22:00:00Z', '2026-10-02T20:00:00Z', {
    confirmedAt: '2026-10-03T09:00:00Z',
  });

  expect(await listWarnings()).toEqual([]);
});

test.each([
  ['vacation', '2026-10-20', ['pending_leave']],
  ['absence', '2026-10-20', ['pending_leave']],
  ['cancellation', '2026-10-20', ['pending_leave']],
  ['correction', '2026-10-20', ['pending_correction']],
  ['correction', '2026-11-01', ['pending_correction']],
  ['vacation', '2026-11-01', []],
  ['justification', '2026-10-20', []],
])('a pending %s on %s gives %j', async (type, date, kinds) => {
  const { listWarnings, insertRequest } = await createEmployee();
  const { id } = await insertRequest({ type, startDate: date, endDate: date });

  expect(await listWarnings()).toMatchObject(
    kinds.map((kind) => ({ kind, targetType: 'request', targetId: id })),
  );
});

test('the summary counts every warning but lists only the oldest 200', async () => {
  const { getSummary, insertInconsistency } = await createEmployee();
  const dates = listDates({ from: '2026-01-01', to: '2026-07-31' });
  await Promise.all(dates.map((date) => insertInconsistency({ date, kind: 'missing_in' })));

  const { warningCount, warnings } = await getSummary('from=2026-01-01&to=2026-12-31');

  expect(warningCount).toBe(212);
  expect(warnings.map(({ date }) => date)).toEqual(dates.slice(0, 200));
});

test('a clock that is missing again after a late fact archived its item is a warning', async () => {
  const { listWarnings, insertClock, insertInconsistency } = await createEmployee();
  const { id } = await insertClock('in', '2026-10-02T09:00:00Z');
  await insertInconsistency({
    date: '2026-10-02',
    kind: 'missing_out',
    status: 'archived',
    archiveCause: 'manual_clock',
  });

  expect(await listWarnings()).toMatchObject([{ kind: 'missing_out', targetId: id }]);
});
