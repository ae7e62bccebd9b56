import { createApiClient } from '@shiftlark/dev/api-client';
import {
  createOrganization,
  createSignedInMember,
  overwriteCompany,
} from '@shiftlark/dev/factories';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { pendingWorkDays } from '../../src/db/tables/judging-progress';
import { judgeDate } from '../../src/services/inconsistencies/judging';
import {
  createShift,
  listAuditedChanges,
  listShifts,
  NIGHT_SHIFT,
  postShift,
} from '../support/schedule';
import { startTestServer } from '../support/server';
import { connectSocket } from '../support/socket';

const server = await startTestServer();
let company, admin, manager, employee;
beforeEach(async () => {
  ({ company, admin, manager, employee } = await createOrganization(server));
});

describe('adding a shift', () => {
  test('split shifts are listed in order of their start', async () => {
    const evening = await createShift(manager, employee, { start: '18:00', end: '22:00' });
    const morning = await createShift(manager, employee, { start: '08:00', end: '12:00' });
    expect(await listShifts(employee)).toEqual([morning, evening]);
  });

  test('an overlap across midnight is refused with the clashing shift named', async () => {
    await createShift(manager, employee, { date: '2026-10-11', ...NIGHT_SHIFT });
    expect(await postShift(manager, employee, { start: '07:59' })).toMatchObject({
      status: 422,
      body: {
        code: 'shift_overlap',
        fields: { start: 'This overlaps the shift of 11 Oct 2026, 22:00–08:00.' },
      },
    });
  });

  test("the refusal is in the reader's language", async () => {
    await createShift(manager, employee);
    const caller = { api: createApiClient(server.url, manager.token, 'pt') };
    const { body } = await postShift(caller, employee);
    expect(body.message).toBe('Sobrepõe-se ao turno de 12 out 2026, 09:00–17:00.');
  });

  test('the same times with another break do not overwrite the shift', async () => {
    const shift = await createShift(manager, employee);
    expect((await postShift(manager, employee, { breakMinutes: 5 })).status).toBe(422);
    expect(await listShifts(employee)).toEqual([shift]);
  });

  test('an overlap with a shift made in an earlier zone is refused', async () => {
    await createShift(manager, employee);
    await overwriteCompany(server, company, { timezone: 'Europe/Madrid' });
    const { body } = await postShift(manager, employee, { start: '17:30', end: '21:00' });
    expect(body.code).toBe('shift_overlap');
  });

  test('of concurrent overlapping shifts exactly one is saved', async () => {
    const starts = ['08:00', '09:00', '10:00', '11:00', '12:00', '13:00'];
    const responses = await Promise.all(
      starts.map((start) => postShift(manager, employee, { start })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422, 422, 422, 422, 422]);
    expect(await listShifts(employee)).toHaveLength(1);
  });

  test.each([
    ['2026-09-30', 201],
    ['2026-10-01', 422],
  ])(
    'for a member who left on 30 September, a shift on %s gets %i',
    async (date, expectedStatus) => {
      const leaver = await createSignedInMember(server, company, {
        active: false,
        leftAt: '2026-09-30T18:00:00.000Z',
      });
      expect((await postShift(admin, leaver, { date })).status).toBe(expectedStatus);
    },
  );

  test.each([
    ['breakMinutes', 480],
    ['breakMinutes', -1],
    ['breakMinutes', 2 ** 40],
    ['start', '24:00'],
    ['date', '2026-02-30'],
  ])('%s %s is refused under its field', async (field, value) => {
    const { status, body } = await postShift(manager, employee, { [field]: value });
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });

  test("the member's open app is told", async () => {
    const socket = await connectSocket(server, employee);
    await createShift(manager, employee);
    expect(await socket.listPayloads('changed')).toContain('shifts');
  });
});

describe('an existing shift', () => {
  let shift;
  const patchShift = (changes) => manager.api.patch(`/shifts/${shift.id}`, changes);
  beforeEach(async () => {
    shift = await createShift(manager, employee);
  });

  test('a change keeps the other fields, including the original zone', async () => {
    await overwriteCompany(server, company, { timezone: 'Asia/Tokyo' });
    await patchShift({ end: '18:00' });
    expect(await listShifts(employee)).toEqual([{ ...shift, end: '18:00' }]);
  });

  test('cannot be moved onto another shift', async () => {
    await createShift(manager, employee, { date: '2026-10-20' });
    expect((await patchShift({ date: '2026-10-20' })).body.code).toBe('shift_overlap');
  });

  test('cannot become shorter than its break', async () => {
    expect((await patchShift({ end: '09:30' })).body.code).toBe('shift_break_too_long');
  });

  test('a change is audited with both values', async () => {
    await patchShift({ start: '10:00' });
    expect(await listAuditedChanges(server, shift.id, 'updated')).toEqual([
      { field: 'start', from: '09:00', to: '10:00' },
    ]);
  });

  test('can be removed', async () => {
    await manager.api.delete(`/shifts/${shift.id}`);
    expect(await listShifts(employee)).toEqual([]);
  });
});

test.each([
  ['removing the shift', ({ id }) => manager.api.delete(`/shifts/${id}`)],
  ['moving the shift', ({ id }) => manager.api.patch(`/shifts/${id}`, { date: '2026-11-02' })],
  [
    'clearing the date',
    ({ memberId, date }) =>
      manager.api.post('/roster/clear', { memberIds: [memberId], from: date, to: date }),
  ],
])('%s archives its no-show', async (_, changeRoster) => {
  const shift = await createShift(manager, employee, { date: '2026-10-01' });
  await judgeDate(server.context, company, shift.date);

  await changeRoster(shift);

  const { body } = await manager.api.get('/inconsistencies?status=archived');
  expect(body.items).toMatchObject([{ kind: 'no_show', archiveCause: 'roster' }]);
});

test.each([
  ['', ['2026-10-05']],
  ['from=2026-10-01', ['2026-10-05', '2027-09-01']],
  ['to=2026-10-31', ['2025-12-01', '2026-10-05']],
])('the list for the query "%s" covers a year', async (query, expectedDates) => {
  for (const date of ['2025-12-01', '2026-10-05', '2027-09-01']) {
    await createShift(manager, employee, { date });
  }
  const { body } = await employee.api.get(`/shifts?${query}`);
  expect(body.items.map(({ date }) => date)).toEqual(expectedDates);
});

test('moving a shift by years makes only the days around both dates pending', async () => {
  const { id } = await createShift(manager, employee, { date: '2006-10-01' });
  await manager.api.patch(`/shifts/${id}`, { date: '2026-10-01' });
  const condition = eq(pendingWorkDays.memberId, employee.id);
  expect(await server.context.db.$count(pendingWorkDays, condition)).toBe(10);
});
