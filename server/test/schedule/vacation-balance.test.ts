import { createOrganization, overwriteCompany } from '@shiftlark/dev/factories';
import { listLeaveDays } from '@shiftlark/domain/leave/leave-days';
import { beforeEach, describe, expect, test } from 'vitest';
import { loadCostedLeave } from '../../src/services/leave/leave-days';
import { createHoliday, createShift, insertLeave, listAuditedChanges } from '../support/schedule';
import { startTestServer } from '../support/server';

const NOVEMBER_WEEK = ['2026-11-02', '2026-11-08'];
const PENDING = { status: 'pending' };
const CANCELLED = { cancelledAt: '2026-10-01T00:00:00.000Z' };

const server = await startTestServer();
let company, admin, manager, employee, colleague;
beforeEach(async () => {
  ({ company, admin, manager, employee, colleague } = await createOrganization(server, {
    vacationAllowanceDays: 22,
  }));
});

const addLeave = (...args) => insertLeave(server, company, employee, ...args);
const setAllowance = (days) =>
  admin.api.put(`/members/${employee.id}/vacation-allowance`, { days });
const postAdjustment = (values) =>
  admin.api.post('/vacation-adjustments', {
    memberId: employee.id,
    year: 2026,
    days: 3,
    reason: 'Carry-over',
    ...values,
  });

async function getBalance(year = 2026) {
  return (await employee.api.get(`/members/${employee.id}/vacation-balance?year=${year}`)).body;
}

async function getRangeCost(from, to) {
  return (await employee.api.get(`/vacation-cost?from=${from}&to=${to}`)).body;
}

async function getRequestCost({ id }) {
  return (await manager.api.get(`/requests/${id}`)).body.vacationCost;
}

describe('the balance', () => {
  test('is the allowance and adjustments less the taken, booked and pending days', async () => {
    await addLeave('2026-10-05', '2026-10-09');
    await addLeave(...NOVEMBER_WEEK, PENDING);
    await postAdjustment({ days: 3 });
    await postAdjustment({ days: -0.5 });
    expect((await getBalance()).totals).toEqual({
      allowanceDays: 22,
      adjustmentDays: 2.5,
      takenDays: 2,
      bookedDays: 3,
      pendingDays: 5,
      leftDays: 14.5,
    });
  });

  test.each([CANCELLED, { status: 'rejected' }, { status: 'withdrawn' }, { type: 'absence' }])(
    'ignores leave with %o',
    async (values) => {
      await addLeave(...NOVEMBER_WEEK, values);
      expect((await getBalance()).totals.leftDays).toBe(22);
    },
  );

  test('splits a vacation across New Year', async () => {
    await addLeave('2026-12-30', '2027-01-05');
    expect((await getBalance(2026)).totals.bookedDays).toBe(2);
    expect((await getBalance(2027)).totals.bookedDays).toBe(3);
  });

  test('is absent without an allowance', async () => {
    await overwriteCompany(server, company, { vacationAllowanceDays: null });
    expect((await getBalance()).totals).toBeNull();
  });

  test('is listed for each member in scope', async () => {
    await addLeave(...NOVEMBER_WEEK);
    const { body } = await manager.api.get('/vacation-balances');
    expect(body.items.map(({ memberName, totals }) => [memberName, totals.leftDays])).toEqual([
      ['Caio Brandão', 22],
      ['Eva Pinto', 17],
      ['Marta Lopes', 22],
    ]);
  });
});

describe('allowances and adjustments', () => {
  test.each([
    [0, 0],
    [null, 22],
  ])("a member's allowance of %s gives %i days", async (days, expectedDays) => {
    await setAllowance(25);
    await setAllowance(days);
    expect((await getBalance()).totals.allowanceDays).toBe(expectedDays);
  });

  test("a member's allowance is audited", async () => {
    await setAllowance(25);
    expect(await listAuditedChanges(server, employee.id, 'updated')).toEqual([
      { field: 'vacationAllowanceDays', from: null, to: 25 },
    ]);
  });

  test('an adjustment is listed in its own year, with its author', async () => {
    await postAdjustment({ year: 2027 });
    expect((await getBalance(2026)).adjustments).toEqual([]);
    expect((await getBalance(2027)).adjustments).toMatchObject([
      { days: 3, reason: 'Carry-over', createdByName: 'Ada Nunes' },
    ]);
  });

  test('a retried adjustment counts once', async () => {
    const id = crypto.randomUUID();
    await postAdjustment({ id });
    expect((await postAdjustment({ id })).status).toBe(201);
    expect((await getBalance()).totals.leftDays).toBe(25);
  });

  test('a removed adjustment no longer counts', async () => {
    const { body } = await postAdjustment();
    await admin.api.delete(`/vacation-adjustments/${body.id}`);
    expect((await getBalance()).totals.leftDays).toBe(22);
  });

  test.each([
    ['days', 0],
    ['days', 1.25],
    ['days', 1000],
    ['reason', '  '],
    ['year', 26],
  ])('an adjustment with %s %j is refused', async (field, value) => {
    expect(Object.keys((await postAdjustment({ [field]: value })).body.fields)).toEqual([field]);
  });
});

describe('the cost', () => {
  test('of 8–14 June 2026 with a holiday on the 10th is 4 days', async () => {
    await createHoliday(admin, '2026-06-10');
    expect(await getRangeCost('2026-06-08', '2026-06-14')).toEqual({
      costDays: 4,
      years: [{ year: 2026, costDays: 4, leftDays: 18 }],
    });
  });

  test('depends on shifts in the same week but outside the range', async () => {
    await createShift(manager, employee, { date: '2026-11-08' });
    expect((await getRangeCost('2026-11-02', '2026-11-04')).costDays).toBe(0);
  });

  test('is given for each year', async () => {
    expect((await getRangeCost('2026-12-30', '2027-01-05')).years).toEqual([
      { year: 2026, costDays: 2, leftDays: 20 },
      { year: 2027, costDays: 3, leftDays: 19 },
    ]);
  });

  test('can exceed the allowance', async () => {
    await setAllowance(3);
    expect((await getRangeCost(...NOVEMBER_WEEK)).years[0].leftDays).toBe(-2);
  });

  test('of a pending request is deducted once', async () => {
    const request = await addLeave(...NOVEMBER_WEEK, PENDING);
    expect((await getRequestCost(request)).years).toEqual([
      { year: 2026, costDays: 5, leftDays: 17 },
    ]);
  });

  test.each([
    ['an approved request stays fixed', {}, { costDays: 5, leftDays: 17 }],
    ['a pending request follows it', PENDING, { costDays: 1, leftDays: 21 }],
  ])('after a roster change, %s', async (_, values, expected) => {
    const request = await addLeave(...NOVEMBER_WEEK, values);
    await createShift(manager, employee, { date: '2026-11-07' });
    expect((await getRequestCost(request)).years).toMatchObject([expected]);
  });

  test('of a cancelled request is null', async () => {
    expect(await getRequestCost(await addLeave(...NOVEMBER_WEEK, CANCELLED))).toBeNull();
  });

  test("of each listed request is split by year and uses its own member's balance", async () => {
    const newYear = await addLeave('2026-12-30', '2027-01-05', PENDING);
    const november = await insertLeave(server, company, colleague, ...NOVEMBER_WEEK, PENDING);
    const { items } = (await manager.api.get('/requests?view=approvals')).body;
    expect(Object.fromEntries(items.map((item) => [item.id, item.vacationCost.years]))).toEqual({
      [newYear.id]: [
        { year: 2026, costDays: 2, leftDays: 20 },
        { year: 2027, costDays: 3, leftDays: 19 },
      ],
      [november.id]: [{ year: 2026, costDays: 5, leftDays: 17 }],
    });
  });
});

test('leave days cover several members and both types, once per date, within the period', async () => {
  await addLeave('2026-10-29', '2026-11-02');
  await addLeave('2026-11-02', '2026-11-03', { type: 'absence' });
  await addLeave('2026-11-04', '2026-11-04', PENDING);
  await createShift(manager, colleague, { date: '2026-11-07' });
  await insertLeave(server, company, colleague, ...NOVEMBER_WEEK, { type: 'absence' });

  const period = { from: '2026-11-01', to: '2026-11-30' };
  expect(
    listLeaveDays(
      await loadCostedLeave(server.context, company, [employee.id, colleague.id], period),
    ),
  ).toMatchObject([
    { memberId: employee.id, date: '2026-11-02', type: 'vacation' },
    { memberId: employee.id, date: '2026-11-03', type: 'absence' },
    { memberId: colleague.id, date: '2026-11-07', type: 'absence' },
  ]);
});
