import {
  createOrganization,
  createSignedInMember,
  overwriteCompany,
} from '@shiftlark/dev/factories';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  ABSENCE,
  approveRequest,
  createApprovedRequest,
  EXPENSE,
  getRequest,
  listRequestIds,
  matchFieldError,
  postRequest,
  rejectRequest,
  submitRequest,
  VACATION,
  withdrawRequest,
} from '../support/requests';
import { startTestServer } from '../support/server';
import { uploadPhoto } from '../support/uploads';

const server = await startTestServer();
let company, admin, manager, employee, colleague, otherEmployee;
beforeEach(async () => {
  ({ company, admin, manager, employee, colleague, otherEmployee } =
    await createOrganization(server));
});

const buildJustification = (absence) => ({ type: 'justification', linkedRequestId: absence.id });
const buildCancellation = (leave) => ({ type: 'cancellation', linkedRequestId: leave.id });

describe('vacation overlap', () => {
  test.each([
    ['2026-12-10', '2026-12-13', 201],
    ['2026-12-10', '2026-12-14', 422],
    ['2026-12-15', '2026-12-16', 422],
    ['2026-12-18', '2026-12-22', 422],
    ['2026-12-19', '2026-12-22', 201],
  ])('with 14 to 18 December approved, %s to %s gets %i', async (startDate, endDate, expected) => {
    await createApprovedRequest(employee, manager, VACATION);
    const response = await postRequest(employee, { type: 'vacation', startDate, endDate });
    expect(response.status).toBe(expected);
  });

  test('a vacation may overlap an approved absence', async () => {
    await createApprovedRequest(employee, manager, { ...VACATION, type: 'absence' });
    expect((await postRequest(employee, VACATION)).status).toBe(201);
  });

  test('of two pending vacations approved at once, one stays pending', { repeats: 5 }, async () => {
    const first = await submitRequest(employee, VACATION);
    const second = await submitRequest(employee, VACATION);
    const responses = await Promise.all([
      approveRequest(manager, first),
      approveRequest(admin, second),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect(await listRequestIds(employee, 'status=pending')).toHaveLength(1);
  });

  test('an overlapping vacation can still be rejected', async () => {
    const overlapping = await submitRequest(employee, VACATION);
    await createApprovedRequest(employee, manager, VACATION);
    expect((await rejectRequest(manager, overlapping)).status).toBe(200);
  });
});

test('approving a vacation fixes its cost', async () => {
  const { id } = await createApprovedRequest(employee, manager, VACATION);
  await overwriteCompany(server, company, { workingWeekdays: [1] });
  expect((await employee.api.get(`/requests/${id}`)).body.vacationCost.costDays).toBe(5);
});

describe('a justification', () => {
  const refusal = matchFieldError('linkedRequestId', 'absence_not_justifiable');

  test('shows the manager its absence and its photo', async () => {
    const absence = await createApprovedRequest(employee, manager, ABSENCE);
    const fields = { ...buildJustification(absence), attachments: [await uploadPhoto(employee)] };
    expect(await getRequest(manager, await submitRequest(employee, fields))).toMatchObject({
      startDate: ABSENCE.startDate,
      linkedRequest: { id: absence.id, status: 'approved' },
      attachments: [{ mime: 'image/jpeg' }],
    });
  });

  test('is listed on its absence, whose status it does not change', async () => {
    const absence = await submitRequest(employee, ABSENCE);
    await rejectRequest(manager, absence);
    const { id } = await createApprovedRequest(employee, manager, buildJustification(absence));
    expect(await getRequest(employee, absence)).toMatchObject({
      status: 'rejected',
      cancelledAt: null,
      justifications: [{ id, status: 'approved' }],
    });
  });

  test("cannot link to someone else's absence, even one in scope", async () => {
    const absence = await submitRequest(employee, ABSENCE);
    expect(await postRequest(manager, buildJustification(absence))).toMatchObject(refusal);
  });

  test('cannot link to a withdrawn absence', async () => {
    const absence = await submitRequest(employee, ABSENCE);
    await withdrawRequest(employee, absence);
    expect(await postRequest(employee, buildJustification(absence))).toMatchObject(refusal);
  });

  test('cannot link to a vacation', async () => {
    const vacation = await submitRequest(employee, VACATION);
    expect(await postRequest(employee, buildJustification(vacation))).toMatchObject(refusal);
  });
});

describe('a cancellation', () => {
  const refusal = matchFieldError('linkedRequestId', 'leave_not_cancellable');
  let vacation;
  beforeEach(async () => {
    vacation = await createApprovedRequest(employee, manager, VACATION);
  });

  test('once approved marks the leave, which keeps its decision', async () => {
    const { id } = await createApprovedRequest(employee, admin, buildCancellation(vacation));
    expect(await getRequest(employee, vacation)).toMatchObject({
      status: 'approved',
      decidedBy: manager.id,
      cancelledAt: '2026-10-06T08:00:00.000Z',
      cancellations: [{ id }],
    });
  });

  test('once approved frees the dates', async () => {
    await createApprovedRequest(employee, manager, buildCancellation(vacation));
    expect((await postRequest(employee, VACATION)).status).toBe(201);
  });

  test('once rejected leaves the leave cancellable', async () => {
    await rejectRequest(manager, await submitRequest(employee, buildCancellation(vacation)));
    expect(await getRequest(employee, vacation)).toMatchObject({
      cancelledAt: null,
      canCancel: true,
    });
  });

  test('while pending blocks a second one', async () => {
    await submitRequest(employee, buildCancellation(vacation));
    const response = await postRequest(employee, buildCancellation(vacation));
    expect(response.body.code).toBe('cancellation_already_pending');
    expect((await getRequest(employee, vacation)).canCancel).toBe(false);
  });

  test('cannot link to cancelled leave', async () => {
    await createApprovedRequest(employee, manager, buildCancellation(vacation));
    expect(await postRequest(employee, buildCancellation(vacation))).toMatchObject(refusal);
  });

  test("cannot link to someone else's leave", async () => {
    expect(await postRequest(colleague, buildCancellation(vacation))).toMatchObject(refusal);
  });

  test('cannot link to pending leave', async () => {
    const absence = await submitRequest(employee, ABSENCE);
    expect(await postRequest(employee, buildCancellation(absence))).toMatchObject(refusal);
  });

  test('cannot link to an expense', async () => {
    const expense = await createApprovedRequest(employee, manager, EXPENSE);
    expect(await postRequest(employee, buildCancellation(expense))).toMatchObject(refusal);
  });
});

describe("teammates' leave", () => {
  async function listTeammateLeave(viewer, owner = employee) {
    return (await getRequest(viewer, await submitRequest(owner, VACATION))).teammateLeave;
  }

  test('has what is approved or pending in the team on those dates', async () => {
    await createApprovedRequest(colleague, manager, { ...VACATION, startDate: '2026-12-01' });
    await submitRequest(manager, VACATION);
    await submitRequest(colleague, ABSENCE);
    await submitRequest(otherEmployee, VACATION);
    expect(await listTeammateLeave(admin)).toMatchObject([
      { memberName: 'Caio Brandão', status: 'approved', startDate: '2026-12-01' },
      { memberName: 'Marta Lopes', status: 'pending' },
    ]);
  });

  test('is hidden from an employee', async () => {
    await createApprovedRequest(colleague, manager, VACATION);
    expect(await listTeammateLeave(employee)).toEqual([]);
  });

  test("for a member without a team is that of their manager's other such reports", async () => {
    const owner = await createSignedInMember(server, company, { managerId: manager.id });
    const teammate = await createSignedInMember(server, company, { managerId: manager.id });
    await submitRequest(teammate, VACATION);
    await submitRequest(admin, VACATION);
    expect(await listTeammateLeave(admin, owner)).toMatchObject([{ memberId: teammate.id }]);
  });
});
