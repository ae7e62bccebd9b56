import { createOrganization, createSignedInMember } from '@shiftlark/dev/factories';
import { beforeAll, describe, expect, test } from 'vitest';
import { createHoliday, createShift, insertLeave, NIGHT_SHIFT } from '../support/schedule';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const { company, otherTeam, admin, manager, employee, colleague, otherEmployee } =
  await createOrganization(server);

beforeAll(async () => {
  const leaver = await createSignedInMember(server, company, {
    displayName: 'Luís Gama',
    active: false,
    leftAt: '2026-10-01T12:00:00.000Z',
  });
  await createShift(admin, leaver, { date: '2026-09-29' });
  await createShift(admin, employee, { date: '2026-10-19', start: '08:00', end: '12:00' });
  await createShift(admin, employee, { date: '2026-10-19', start: '18:00', end: '22:00' });
  await createShift(admin, employee, { date: '2026-10-24', ...NIGHT_SHIFT });
  await createShift(admin, colleague, { date: '2026-10-19' });
  await createShift(admin, otherEmployee, { date: '2026-10-19' });
  await createHoliday(admin, '2026-10-20');

  const addLeave = (...args) => insertLeave(server, company, ...args);
  await addLeave(colleague, '2026-09-28', '2026-10-21', { type: 'absence' });
  await addLeave(employee, '2026-10-21', '2026-10-21');
  await addLeave(employee, '2026-10-22', '2026-10-22', { status: 'pending' });
  await addLeave(employee, '2026-10-23', '2026-10-23', { status: 'rejected' });
  await addLeave(employee, '2026-10-23', '2026-10-23', { cancelledAt: '2026-10-01T00:00:00.000Z' });
  await addLeave(otherEmployee, '2026-10-21', '2026-10-22');
});

const listNames = ({ items }) => items.map(({ memberName }) => memberName);

describe("a member's week", () => {
  const getWeek = async (query = 'date=2026-10-22') =>
    (await employee.api.get(`/roster/week?${query}`)).body;

  test('sums split shifts less breaks, and the night on which the clocks go back', async () => {
    const week = await getWeek();
    expect(week.days.map((day) => day.scheduledMinutes)).toEqual([360, 0, 0, 0, 0, 660, 0]);
    expect(week.scheduledMinutes).toBe(1020);
  });

  test('shows only approved leave', async () => {
    const { days } = await getWeek();
    expect(days.filter(({ leave }) => leave.length > 0)).toMatchObject([
      { date: '2026-10-21', leave: [{ type: 'vacation' }] },
    ]);
  });

  test('names its holidays', async () => {
    expect((await getWeek()).days[1].holidayName).toBe('Town festival');
  });

  test("defaults to the current week in the company's zone", async () => {
    server.setTime('2026-10-11T23:30:00Z');
    expect((await getWeek('')).days[0].date).toBe('2026-10-12');
  });
});

describe('the team week', () => {
  const getTeamWeek = async (viewer, query = {}) =>
    (
      await viewer.api.get(
        `/roster/team-week?${new URLSearchParams({ date: '2026-10-22', ...query })}`,
      )
    ).body;

  test('lists the scope by name', async () => {
    expect(listNames(await getTeamWeek(manager))).toEqual([
      'Caio Brandão',
      'Eva Pinto',
      'Marta Lopes',
    ]);
  });

  test('counts who works on each day across pages, without those on leave', async () => {
    const { days } = await getTeamWeek(admin, { limit: 1 });
    expect(days.map(({ workingCount }) => workingCount)).toEqual([2, 0, 0, 0, 0, 1, 0]);
  });

  test('continues from a cursor', async () => {
    const { nextCursor } = await getTeamWeek(manager, { limit: 2 });
    expect(listNames(await getTeamWeek(manager, { cursor: nextCursor }))).toEqual(['Marta Lopes']);
  });

  test('filters by team', async () => {
    expect(listNames(await getTeamWeek(admin, { teamId: otherTeam.id }))).toEqual([
      'Olga Reis',
      'Otto Weber',
    ]);
  });

  test('includes a leaver only in the weeks of their shifts', async () => {
    expect(listNames(await getTeamWeek(admin, { search: 'luis', date: '2026-10-01' }))).toEqual([
      'Luís Gama',
    ]);
    expect(listNames(await getTeamWeek(admin, { search: 'luis' }))).toEqual([]);
  });
});

describe('the leave calendar', () => {
  const getCalendar = async (query = {}) =>
    (
      await manager.api.get(
        `/leave-calendar?${new URLSearchParams({ from: '2026-10-01', to: '2026-10-31', ...query })}`,
      )
    ).body;

  test('lists the approved and pending leave in scope', async () => {
    expect((await getCalendar()).items).toMatchObject([
      { memberName: 'Caio Brandão', type: 'absence', status: 'approved', startDate: '2026-09-28' },
      { memberName: 'Eva Pinto', type: 'vacation', status: 'approved' },
      { memberName: 'Eva Pinto', type: 'vacation', status: 'pending' },
    ]);
  });

  test('counts the people on leave each day across pages', async () => {
    expect((await getCalendar({ from: '2026-10-21', limit: 1 })).days).toEqual([
      { date: '2026-10-21', awayCount: 2, pendingCount: 0 },
      { date: '2026-10-22', awayCount: 0, pendingCount: 1 },
    ]);
  });

  test('continues from a cursor', async () => {
    const { nextCursor } = await getCalendar({ limit: 2 });
    expect((await getCalendar({ cursor: nextCursor })).items).toMatchObject([
      { status: 'pending' },
    ]);
  });

  test('counts a person with a vacation and an absence on one day once', async () => {
    await insertLeave(server, company, employee, '2026-10-21', '2026-10-21', { type: 'absence' });
    expect((await getCalendar({ from: '2026-10-21' })).days[0].awayCount).toBe(2);
  });

  test('includes the holidays', async () => {
    expect((await getCalendar()).holidays).toMatchObject([{ date: '2026-10-20' }]);
  });
});
