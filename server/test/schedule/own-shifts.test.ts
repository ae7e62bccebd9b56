import { createOrganization, createSignedInMember } from '@shiftlark/dev/factories';
import { beforeEach, describe, expect, test } from 'vitest';
import { createShift, DAY_SHIFT, listShifts, postShift } from '../support/schedule';
import { startTestServer } from '../support/server';

const YESTERDAY = '2026-10-05';
const TODAY = '2026-10-06';
const TOMORROW = '2026-10-07';
const FORBIDDEN = { status: 403, body: { code: 'own_shift_started' } };
const INVALID = { status: 422, body: { code: 'own_shift_started' } };

const server = await startTestServer();
let company, admin, manager, employee;
beforeEach(async () => {
  server.setTime(`${TODAY}T${DAY_SHIFT.start}:00+01:00`);
  ({ company, admin, manager, employee } = await createOrganization(server));
});

const getOwnRange = () => ({ memberIds: [manager.id], from: YESTERDAY, to: TOMORROW });

describe("a manager's own shift, from the instant it starts,", () => {
  let shift;
  beforeEach(async () => {
    shift = await createShift(admin, manager, { date: TODAY });
  });

  const postPattern = (template) =>
    manager.api.post('/roster/pattern', {
      memberIds: [manager.id],
      from: TODAY,
      to: TODAY,
      kind: 'rotation',
      days: [[template]],
    });

  test('cannot be moved to the future by them', async () => {
    const response = await manager.api.patch(`/shifts/${shift.id}`, { date: TOMORROW });
    expect(response).toMatchObject(FORBIDDEN);
  });

  test('cannot be removed by them', async () => {
    expect(await manager.api.delete(`/shifts/${shift.id}`)).toMatchObject(FORBIDDEN);
  });

  test('can be removed by an admin', async () => {
    expect((await admin.api.delete(`/shifts/${shift.id}`)).status).toBe(204);
  });

  test('keeps its break when their pattern has another', async () => {
    await postPattern({ ...DAY_SHIFT, breakMinutes: 15 });
    expect(await listShifts(manager)).toEqual([shift]);
  });

  test('counts as unchanged when their pattern repeats it', async () => {
    const { body } = await postPattern(DAY_SHIFT);
    expect(body).toMatchObject({ unchangedCount: 1, skippedCount: 0 });
  });

  test('is kept when they clear a range, as the preview says', async () => {
    await createShift(manager, manager, { date: TOMORROW });
    const preview = await manager.api.post('/roster/clear/preview', getOwnRange());
    await manager.api.post('/roster/clear', getOwnRange());
    expect(preview.body).toEqual({ removedCount: 1, memberCount: 1, pastCount: 0, keptCount: 1 });
    expect(await listShifts(manager)).toEqual([shift]);
  });

  test('is not editable in their week, unlike a later one', async () => {
    await createShift(manager, manager, { date: TOMORROW });
    const { days } = (await manager.api.get('/roster/week')).body;
    expect(days.flatMap((day) => day.shifts).map(({ canEdit }) => canEdit)).toEqual([false, true]);
  });
});

describe('a manager', () => {
  test('can remove their own shift until it starts', async () => {
    const shift = await createShift(manager, manager, { date: TODAY, start: '09:01' });
    expect((await manager.api.delete(`/shifts/${shift.id}`)).status).toBe(204);
  });

  test('cannot add a shift in their own past', async () => {
    expect(await postShift(manager, manager, { date: YESTERDAY })).toMatchObject(INVALID);
  });

  test('cannot move their own shift into the past', async () => {
    const shift = await createShift(manager, manager, { date: TOMORROW });
    const response = await manager.api.patch(`/shifts/${shift.id}`, { date: YESTERDAY });
    expect(response).toMatchObject(INVALID);
  });

  test("can add a shift in a report's past", async () => {
    expect((await postShift(manager, employee, { date: YESTERDAY })).status).toBe(201);
  });

  test.each(['/roster/pattern/preview', '/roster/pattern'])(
    'has their own past skipped by %s',
    async (url) => {
      const pattern = { ...getOwnRange(), kind: 'rotation', days: [[DAY_SHIFT]] };
      expect((await manager.api.post(url, pattern)).body).toMatchObject({
        addedCount: 1,
        skipped: [YESTERDAY, TODAY].map((date) => ({ date, code: 'own_shift_started' })),
      });
    },
  );

  test("is offered a new shift on every day of the team's week but their own past ones", async () => {
    const { items } = (await manager.api.get('/roster/team-week')).body;
    const readOnlyDays = items.flatMap(({ memberId, days }) =>
      days.filter((day) => !day.canAddShift).map(({ date }) => [memberId, date]),
    );
    expect(readOnlyDays).toEqual([[manager.id, YESTERDAY]]);
  });
});

test('the only admin can add a shift in their own past', async () => {
  expect((await postShift(admin, admin, { date: YESTERDAY })).status).toBe(201);
});

test('one of two admins cannot add a shift in their own past', async () => {
  await createSignedInMember(server, company, { role: 'admin' });
  expect(await postShift(admin, admin, { date: YESTERDAY })).toMatchObject(INVALID);
});

test("an employee's week is not editable", async () => {
  await createShift(manager, employee, { date: TOMORROW });
  const { days } = (await employee.api.get('/roster/week')).body;
  expect(days[2]).toMatchObject({ canAddShift: false, shifts: [{ canEdit: false }] });
});
