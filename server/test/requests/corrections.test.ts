import { randomUUID } from 'node:crypto';
import { createOrganization, overwriteCompany } from '@shiftlark/dev/factories';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  approveRequest,
  createApprovedRequest,
  getRequest,
  matchFieldError,
  postRequest,
  rejectRequest,
  submitRequest,
} from '../support/requests';
import { startTestServer } from '../support/server';

const CORRECTION = { type: 'correction', reason: 'My phone was off' };
const MISSING_OUT = { ...CORRECTION, clockType: 'out', clockAt: '2026-10-05T16:00:00.000Z' };
const WRONG_IN_AT = '2026-10-05T09:00:00.000Z';
const CORRECT_IN_AT = '2026-10-05T08:00:00.000Z';

const server = await startTestServer();
let company, manager, employee, removal, replacement;

async function createManualClock(type, at) {
  const clock = { id: randomUUID(), memberId: employee.id, type, at };
  await manager.api.post('/clock-events', { ...clock, source: 'manual', reason: 'Paper sheet' });
  return clock;
}

async function getWorkDay() {
  const { body } = await employee.api.get('/work-days?from=2026-10-05&to=2026-10-05');
  return body.items[0];
}

beforeEach(async () => {
  ({ company, manager, employee } = await createOrganization(server));
  removal = { ...CORRECTION, wrongClockId: (await createManualClock('in', WRONG_IN_AT)).id };
  replacement = { ...removal, clockType: 'in', clockAt: CORRECT_IN_AT };
});

describe('submitting a correction', () => {
  test('shows the manager both clocks and their date', async () => {
    expect(await getRequest(manager, await submitRequest(employee, replacement))).toMatchObject({
      clockAt: CORRECT_IN_AT,
      wrongClock: { type: 'in', at: WRONG_IN_AT },
      startDate: '2026-10-05',
      endDate: '2026-10-05',
    });
  });

  test("dates it in the company's zone", async () => {
    const fields = { ...MISSING_OUT, clockAt: '2026-10-05T23:30:00Z' };
    expect((await submitRequest(employee, fields)).startDate).toBe('2026-10-06');
  });

  test.each([
    ['no reason', { ...MISSING_OUT, reason: ' ' }, ['reason']],
    ['no clock', CORRECTION, ['clockType', 'clockAt']],
    ['a time but no type', { ...MISSING_OUT, clockType: null }, ['clockType']],
    ['a future time', { ...MISSING_OUT, clockAt: '2026-10-06T08:00:01Z' }, ['clockAt']],
  ])('with %s is refused', async (_, fields, expectedFields) => {
    const { body } = await postRequest(employee, fields);
    expect(Object.keys(body.fields)).toEqual(expectedFields);
  });

  test('that duplicates a stored clock is refused', async () => {
    const response = await postRequest(employee, {
      ...CORRECTION,
      clockType: 'in',
      clockAt: WRONG_IN_AT,
    });
    expect(response).toMatchObject(matchFieldError('clockAt', 'duplicate_clock'));
  });

  test("for someone else's clock is refused", async () => {
    const response = await postRequest(manager, removal);
    expect(response).toMatchObject(matchFieldError('wrongClockId', 'clock_not_correctable'));
  });

  test('for a voided clock is refused', async () => {
    await createApprovedRequest(employee, manager, removal);
    expect((await postRequest(employee, replacement)).body.code).toBe('clock_not_correctable');
  });

  test('for a clock that has a pending one is refused', async () => {
    await submitRequest(employee, removal);
    expect((await postRequest(employee, replacement)).body.code).toBe('correction_already_pending');
  });

  test('needs the clock module', async () => {
    await overwriteCompany(server, company, { modules: ['requests', 'expenses'] });
    expect((await postRequest(employee, MISSING_OUT)).status).toBe(403);
  });
});

describe('deciding a correction', () => {
  test('approval adds the missing clock, with its reason and approver', async () => {
    await createApprovedRequest(employee, manager, MISSING_OUT);
    const addedClock = { source: 'manual', reason: CORRECTION.reason, createdBy: manager.id };
    expect(await getWorkDay()).toMatchObject({
      workedMinutes: 420,
      events: [{ type: 'in' }, addedClock],
    });
  });

  test('approval voids the wrong clock and adds its replacement', async () => {
    await createApprovedRequest(employee, manager, replacement);
    expect((await getWorkDay()).events).toMatchObject([
      { at: CORRECT_IN_AT, voidedAt: null },
      { at: WRONG_IN_AT, voidedBy: manager.id, voidReason: CORRECTION.reason },
    ]);
  });

  test('a replacement is no duplicate of the clock that it voids', async () => {
    const request = await submitRequest(employee, {
      ...replacement,
      clockAt: '2026-10-05T08:59:00Z',
    });
    expect((await approveRequest(manager, request)).status).toBe(200);
  });

  test('approval of a removal adds no clock', async () => {
    await createApprovedRequest(employee, manager, removal);
    expect((await getWorkDay()).events).toMatchObject([{ voidedBy: manager.id }]);
  });

  test('rejection changes no clock', async () => {
    await rejectRequest(manager, await submitRequest(employee, replacement));
    expect((await getWorkDay()).events).toMatchObject([{ voidedAt: null }]);
  });

  test('an approval whose clock has become a duplicate is rolled back whole', async () => {
    const request = await submitRequest(employee, replacement);
    await createManualClock('in', CORRECT_IN_AT);
    expect((await approveRequest(manager, request)).body.code).toBe('duplicate_clock');
    expect((await getRequest(employee, request)).status).toBe('pending');
    expect((await getWorkDay()).events).toMatchObject([{ voidedAt: null }, { voidedAt: null }]);
  });
});
