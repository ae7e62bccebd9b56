import { randomUUID } from 'node:crypto';
import { createOrganization } from '@shiftlark/dev/factories';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createHoliday,
  createShift,
  DAY_SHIFT,
  insertLeave,
  listAuditedChanges,
  listShifts,
  NIGHT_SHIFT,
} from '../support/schedule';
import { startTestServer } from '../support/server';

const WEEK = { from: '2026-10-12', to: '2026-10-18' };

const server = await startTestServer();
let company, team, admin, manager, employee, colleague, otherEmployee;
beforeEach(async () => {
  ({ company, team, admin, manager, employee, colleague, otherEmployee } =
    await createOrganization(server));
});

async function listShiftDates(member) {
  return (await listShifts(member)).map(({ date }) => date);
}

describe('a pattern', () => {
  const buildWeekdays = (template) => [...Array(5).fill([template]), [], []];
  const postPattern = (values = {}, url = '/roster/pattern') =>
    manager.api.post(url, {
      memberIds: [employee.id, colleague.id],
      ...WEEK,
      kind: 'weekly',
      days: buildWeekdays(DAY_SHIFT),
      ...values,
    });

  test('adds shifts for every chosen member', async () => {
    const { body } = await postPattern({ from: '2026-10-15', to: '2026-10-19' });
    expect(body).toMatchObject({ addedCount: 6, memberCount: 2 });
    expect(await listShiftDates(colleague)).toEqual(['2026-10-15', '2026-10-16', '2026-10-19']);
  });

  test('reports the date of its first shift', async () => {
    expect((await postPattern({ from: '2026-10-10' })).body.firstAddedDate).toBe('2026-10-12');
  });

  test('is audited in one entry for each member', async () => {
    await postPattern({ to: '2026-10-13' });
    const shifts = ['2026-10-12 09:00–17:00 (−60 min)', '2026-10-13 09:00–17:00 (−60 min)'];
    expect(await listAuditedChanges(server, employee.id, 'created')).toEqual([
      { field: 'shifts', from: null, to: shifts },
    ]);
  });

  test('its preview saves nothing', async () => {
    const { body } = await postPattern({}, '/roster/pattern/preview');
    expect(body.addedCount).toBe(10);
    expect(await listShifts(employee)).toEqual([]);
  });

  test('its preview counts the shifts added before today', async () => {
    const { body } = await postPattern({ from: '2026-10-05' }, '/roster/pattern/preview');
    expect(body.pastCount).toBe(2);
  });

  test('its preview equals its result', async () => {
    await createShift(manager, employee, { start: '12:00' });
    const preview = await postPattern({}, '/roster/pattern/preview');
    expect((await postPattern()).body).toEqual(preview.body);
  });

  test('applied twice concurrently, adds each shift once', async () => {
    const responses = await Promise.all([postPattern(), postPattern()]);
    expect(responses.map(({ body }) => body.unchangedCount).sort()).toEqual([0, 10]);
    expect(await listShifts(employee)).toHaveLength(5);
  });

  test('applied with another break, changes the breaks', async () => {
    await postPattern();
    const { body } = await postPattern({ days: buildWeekdays({ ...DAY_SHIFT, breakMinutes: 30 }) });
    expect(body).toMatchObject({ addedCount: 0, changedBreakCount: 10 });
    expect(await listShifts(employee)).toMatchObject(Array(5).fill({ breakMinutes: 30 }));
  });

  test('skips a clash, names it and keeps the existing shift', async () => {
    const existing = await createShift(manager, employee, { start: '12:00', end: '20:00' });
    expect((await postPattern()).body).toMatchObject({
      addedCount: 9,
      skippedCount: 1,
      skipped: [
        {
          memberName: 'Eva Pinto',
          date: '2026-10-12',
          message: 'This overlaps the shift of 12 Oct 2026, 12:00–20:00.',
        },
      ],
    });
    expect(await listShifts(employee)).toContainEqual(existing);
  });

  test.each([
    [true, { addedCount: 8, holidayCount: 2 }],
    [false, { addedCount: 10, holidayCount: 0 }],
  ])('with skipHolidays %s gives %o', async (skipHolidays, expected) => {
    await createHoliday(admin, '2026-10-14');
    expect((await postPattern({ skipHolidays })).body).toMatchObject(expected);
  });

  test('reports the shifts that fall on approved leave', async () => {
    await insertLeave(server, company, employee, '2026-10-16', '2026-10-20');
    expect((await postPattern()).body).toMatchObject({
      addedCount: 10,
      onLeaveCount: 1,
      onLeave: [{ memberName: 'Eva Pinto', date: '2026-10-16', leaveType: 'vacation' }],
    });
  });

  test('with one member out of scope, saves nothing', async () => {
    expect((await postPattern({ memberIds: [employee.id, otherEmployee.id] })).status).toBe(404);
    expect(await listShifts(employee)).toEqual([]);
  });

  test('past the shift limit is refused', async () => {
    const memberIds = Array.from({ length: 400 }, () => randomUUID());
    const { body } = await postPattern({ memberIds, to: '2027-10-11' });
    expect(body.message).toBe('That is more than 100,000 shifts. Choose fewer people or dates.');
  });

  test.each([
    ['no shift', { days: Array(7).fill([]) }, 'days'],
    ['a week of one day', { days: [[DAY_SHIFT]] }, 'days'],
    ['a rotation of no days', { kind: 'rotation', days: [] }, 'days'],
    [
      'a long break',
      { days: buildWeekdays({ ...DAY_SHIFT, end: '10:00' }) },
      'days.0.0.breakMinutes',
    ],
    ['an invalid time', { days: buildWeekdays({ ...DAY_SHIFT, end: '5pm' }) }, 'days.0.0.end'],
    ['a reversed range', { to: '2026-10-01' }, 'to'],
    ['no member', { memberIds: [] }, 'memberIds'],
  ])('with %s is refused', async (_, values, expectedField) => {
    expect(Object.keys((await postPattern(values)).body.fields)).toContain(expectedField);
  });
});

describe('copying a week', () => {
  const postCopy = (caller, values = {}) =>
    caller.api.post('/roster/copy', {
      sourceWeek: '2026-10-14',
      targetWeeks: ['2026-10-19'],
      ...values,
    });

  test('repeats each shift once in every target week, at the same local times', async () => {
    await createShift(manager, employee, { date: '2026-10-17', ...NIGHT_SHIFT });
    await postCopy(manager, { targetWeeks: ['2026-10-19', '2026-10-21', '2026-11-01'] });
    expect(await listShifts(employee)).toMatchObject(
      ['2026-10-17', '2026-10-24', '2026-10-31'].map((date) => ({ date, ...NIGHT_SHIFT })),
    );
  });

  test("by default stays within the caller's scope", async () => {
    await createShift(admin, otherEmployee);
    expect((await postCopy(manager)).body.addedCount).toBe(0);
  });

  test('can be narrowed to a team', async () => {
    await createShift(admin, employee);
    await createShift(admin, otherEmployee);
    expect((await postCopy(admin, { teamId: team.id })).body.addedCount).toBe(1);
  });

  test.each([
    [{ targetWeeks: ['2026-10-18'] }, 'targetWeeks'],
    [{ sourceWeek: 'last week' }, 'sourceWeek'],
  ])('%o is refused', async (values, expectedField) => {
    expect(Object.keys((await postCopy(manager, values)).body.fields)).toEqual([expectedField]);
  });
});

describe('clearing a range', () => {
  const postClear = (url) =>
    manager.api.post(url, { memberIds: [employee.id], from: '2026-10-05', to: '2026-10-12' });
  beforeEach(async () => {
    for (const date of ['2026-10-05', '2026-10-12', '2026-10-13']) {
      await createShift(manager, employee, { date });
    }
    await createShift(manager, colleague);
  });

  test("removes only the chosen members' shifts within it", async () => {
    await postClear('/roster/clear');
    expect(await listShiftDates(employee)).toEqual(['2026-10-13']);
    expect(await listShiftDates(colleague)).toEqual(['2026-10-12']);
  });

  test('its preview counts the shifts and removes none', async () => {
    const { body } = await postClear('/roster/clear/preview');
    expect(body).toEqual({ removedCount: 2, memberCount: 1, pastCount: 1, keptCount: 0 });
    expect(await listShifts(employee)).toHaveLength(3);
  });
});
