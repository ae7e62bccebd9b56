import { createOrganization, createSignedInMember } from '@shiftlark/dev/factories';
import { describe, expect, test } from 'vitest';
import { createApprovedRequest } from '../support/requests';
import { createShift } from '../support/schedule';
import { startTestServer } from '../support/server';
import { createRecordWriter, OCTOBER } from './records';

const server = await startTestServer();

async function listNames(viewer, query = OCTOBER) {
  const { body } = await viewer.api.get(`/timesheets?${query}`);
  return body.items.map(({ memberName }) => memberName);
}

describe('the list', async () => {
  const { admin, manager, employee, otherTeam } = await createOrganization(server);

  test('gives a manager their reports and themselves, by name', async () => {
    expect(await listNames(manager)).toEqual(['Caio Brandão', 'Eva Pinto', 'Marta Lopes']);
  });

  test('gives an employee only themselves', async () => {
    expect(await listNames(employee)).toEqual(['Eva Pinto']);
  });

  test('filters by team', async () => {
    expect(await listNames(admin, `${OCTOBER}&teamId=${otherTeam.id}`)).toEqual([
      'Olga Reis',
      'Otto Weber',
    ]);
  });

  test('is empty for a team outside the scope', async () => {
    expect(await listNames(manager, `${OCTOBER}&teamId=${otherTeam.id}`)).toEqual([]);
  });

  test('searches without diacritics', async () => {
    expect(await listNames(admin, `${OCTOBER}&search=brandao`)).toEqual(['Caio Brandão']);
  });

  test('continues from a cursor', async () => {
    const { nextCursor } = (await manager.api.get(`/timesheets?${OCTOBER}&limit=2`)).body;
    expect(await listNames(manager, `${OCTOBER}&cursor=${nextCursor}`)).toEqual(['Marta Lopes']);
  });

  test('accepts a leap year', async () => {
    expect(await listNames(employee, 'from=2028-01-01&to=2028-12-31')).toEqual(['Eva Pinto']);
  });

  test.each([
    ['from=2028-01-01&to=2029-01-01', 'Choose at most 366 days.'],
    ['from=2026-10-02&to=2026-10-01', 'The end date cannot be before the start date.'],
    ['from=2026-02-01&to=2026-02-30', 'Choose a valid date.'],
  ])('refuses %s', async (query, message) => {
    expect((await admin.api.get(`/timesheets?${query}`)).body.fields).toEqual({ to: message });
  });
});

describe('a member who was not employed during the period', () => {
  const LEFT_BEFORE = { active: false, leftAt: '2026-09-15T12:00:00Z' };
  const JOINED_AFTER = { joinedAt: '2026-11-02T12:00:00Z' };

  async function createMember(values) {
    const { company, admin } = await createOrganization(server);
    const member = await createSignedInMember(server, company, { displayName: 'Zé', ...values });
    return { admin, ...createRecordWriter(server, member) };
  }

  test.each([LEFT_BEFORE, JOINED_AFTER])('is omitted with %j', async (values) => {
    const { admin } = await createMember(values);
    expect(await listNames(admin)).not.toContain('Zé');
  });

  test('is listed for an expense approved after leaving', async () => {
    const { admin, insertPayment } = await createMember(LEFT_BEFORE);
    await insertPayment('10.00');
    expect(await listNames(admin)).toContain('Zé');
  });

  test('is listed for clocks dated before joining', async () => {
    const { admin, insertPair } = await createMember(JOINED_AFTER);
    await insertPair('2026-10-30T09:00:00Z', '2026-10-30T17:00:00Z');
    expect(await listNames(admin)).toContain('Zé');
  });
});

describe('totals', () => {
  async function createEmployee() {
    const { employee } = await createOrganization(server);
    const getDetail = async () =>
      (await employee.api.get(`/timesheets/${employee.id}?${OCTOBER}`)).body;
    return { getDetail, ...createRecordWriter(server, employee) };
  }

  test('sum approved amounts exactly, by type and currency', async () => {
    const { getDetail, insertPayment } = await createEmployee();
    await insertPayment('0.10');
    await insertPayment('0.20');
    await insertPayment('5.00', { currency: 'USD' });
    await insertPayment('7.50', { type: 'allowance' });
    await insertPayment('99.00', { status: 'rejected' });

    expect((await getDetail()).totals).toMatchObject({
      expenses: [
        { amount: '0.30', currency: 'EUR' },
        { amount: '5.00', currency: 'USD' },
      ],
      allowances: [{ amount: '7.50', currency: 'EUR' }],
    });
  });

  test("date an amount by its approval in the company's zone", async () => {
    const { getDetail, insertPayment } = await createEmployee();
    await insertPayment('1.00', { decidedAt: '2026-09-30T23:59:59+01:00' });
    await insertPayment('2.00', { decidedAt: '2026-10-01T00:00:00+01:00' });
    await insertPayment('4.00', { decidedAt: '2026-11-01T00:00:00+00:00' });

    expect((await getDetail()).days).toMatchObject([
      { date: '2026-10-01', payments: [{ amount: '2.00' }] },
    ]);
  });

  test('count only the working days of a vacation that fall in the period', async () => {
    const { getDetail, insertRequest } = await createEmployee();
    await insertRequest({
      type: 'vacation',
      status: 'approved',
      startDate: '2026-10-29',
      endDate: '2026-11-03',
    });

    expect((await getDetail()).totals).toMatchObject({ vacationDays: 2, absenceDays: 0 });
  });

  test('count all inconsistencies and the open ones', async () => {
    const { getDetail, insertInconsistency } = await createEmployee();
    await insertInconsistency({ date: '2026-10-02', kind: 'late_in' });
    await insertInconsistency({ date: '2026-10-05', kind: 'no_show', status: 'archived' });
    await insertInconsistency({ date: '2026-09-30', kind: 'late_in' });

    expect((await getDetail()).totals).toMatchObject({
      inconsistencyCount: 2,
      openInconsistencyCount: 1,
    });
  });
});

test('a shift rostered on an approved vacation is leave, at no further cost', async () => {
  const { manager, employee } = await createOrganization(server);
  const vacation = { type: 'vacation', startDate: '2026-10-02', endDate: '2026-10-04' };
  await createApprovedRequest(employee, manager, vacation);
  await createShift(manager, employee, { date: '2026-10-03' });

  const { body } = await manager.api.get(`/timesheets/${employee.id}?${OCTOBER}`);

  expect(body.totals).toMatchObject({
    differenceSeconds: 0,
    leaveSeconds: 7 * 3600,
    vacationDays: 1,
  });
});
