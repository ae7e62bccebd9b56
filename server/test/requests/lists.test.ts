import { createOrganization, overwriteCompany } from '@shiftlark/dev/factories';
import { MINUTE_MS } from '@shiftlark/domain/time/units';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  ABSENCE,
  approveRequest,
  EXPENSE,
  getRequest,
  listRequestIds,
  rejectRequest,
  submitRequest,
  VACATION,
} from '../support/requests';
import { startTestServer } from '../support/server';

const server = await startTestServer();
let organization, admin, manager, employee;
let expense, absence, colleagueVacation, otherTeamExpense, managerExpense, adminExpense;

function submitLater(member, fields) {
  server.advanceTime(MINUTE_MS);
  return submitRequest(member, fields);
}

beforeEach(async () => {
  organization = await createOrganization(server);
  ({ admin, manager, employee } = organization);
  expense = await submitLater(employee, EXPENSE);
  absence = await submitLater(employee, ABSENCE);
  colleagueVacation = await submitLater(organization.colleague, VACATION);
  otherTeamExpense = await submitLater(organization.otherEmployee, EXPENSE);
  managerExpense = await submitLater(manager, EXPENSE);
  adminExpense = await submitLater(admin, EXPENSE);
});

describe('lists', () => {
  test('an employee sees their own requests, newest first', async () => {
    expect(await listRequestIds(employee)).toEqual([absence.id, expense.id]);
  });

  test("a manager's own view omits their reports", async () => {
    expect(await listRequestIds(manager, 'view=own')).toEqual([managerExpense.id]);
  });

  test("a manager's approvals are their reports' requests", async () => {
    const expected = [colleagueVacation.id, absence.id, expense.id];
    expect(await listRequestIds(manager, 'view=approvals')).toEqual(expected);
  });

  test("the only admin's approvals include their own", async () => {
    expect(await listRequestIds(admin, 'view=approvals')).toContain(adminExpense.id);
  });

  test('the history has the last decision first', async () => {
    await approveRequest(manager, absence);
    server.advanceTime(MINUTE_MS);
    await rejectRequest(manager, expense);
    const requestIds = await listRequestIds(manager, 'status=approved,rejected');
    expect(requestIds).toEqual([expense.id, absence.id]);
  });

  test.each(['type=absence,vacation', 'type=absence&type=vacation'])(
    '%s filters by type',
    async (query) => {
      expect(await listRequestIds(admin, query)).toEqual([colleagueVacation.id, absence.id]);
    },
  );

  test('an empty list of types matches nothing', async () => {
    expect(await listRequestIds(admin, 'type=')).toEqual([]);
  });

  test('an unknown status is refused', async () => {
    expect((await admin.api.get('/requests?status=lost')).status).toBe(422);
  });

  test('teamId filters by team', async () => {
    const requestIds = await listRequestIds(admin, `teamId=${organization.otherTeam.id}`);
    expect(requestIds).toEqual([otherTeamExpense.id]);
  });

  test('memberId filters by person, within scope', async () => {
    const query = `memberId=${organization.otherEmployee.id}`;
    expect(await listRequestIds(admin, query)).toEqual([otherTeamExpense.id]);
    expect((await manager.api.get(`/requests?${query}`)).status).toBe(404);
  });

  test('a cursor continues the list', async () => {
    const { body } = await employee.api.get('/requests?limit=1');
    expect(await listRequestIds(employee, `cursor=${body.nextCursor}`)).toEqual([expense.id]);
  });
});

describe('permissions', () => {
  async function listPermissions(viewer, request) {
    const detail = await getRequest(viewer, request);
    return Object.keys(detail).filter((key) => /^can[A-Z]/.test(key) && detail[key]);
  }

  test('the owner may withdraw or justify a pending absence', async () => {
    const expected = ['canWithdraw', 'canJustify', 'canComment'];
    expect(await listPermissions(employee, absence)).toEqual(expected);
  });

  test('the owner may justify or cancel an approved absence', async () => {
    await approveRequest(manager, absence);
    const expected = ['canJustify', 'canCancel', 'canComment'];
    expect(await listPermissions(employee, absence)).toEqual(expected);
  });

  test("a manager may decide a report's request", async () => {
    expect(await listPermissions(manager, absence)).toEqual(['canDecide', 'canComment']);
  });

  test('a manager may not decide their own request', async () => {
    expect(await listPermissions(manager, managerExpense)).toEqual(['canWithdraw', 'canComment']);
  });

  test('a disabled module permits nothing', async () => {
    await overwriteCompany(server, organization.company, { modules: ['expenses'] });
    expect(await listPermissions(employee, absence)).toEqual([]);
  });
});

describe('badge counts', () => {
  async function getBadgeCounts(member) {
    return (await member.api.get('/me/badge-counts')).body;
  }

  test.each([
    ['employee', { pendingRequests: 2, pendingApprovals: 0, unreadAlerts: 0 }],
    ['manager', { pendingRequests: 1, pendingApprovals: 3, unreadAlerts: 3 }],
    ['admin', { pendingRequests: 1, pendingApprovals: 6, unreadAlerts: 1 }],
  ])('the %s has %o', async (persona, expected) => {
    expect(await getBadgeCounts(organization[persona])).toMatchObject(expected);
  });

  test.each(['employee', 'manager', 'admin'])(
    "the %s's count matches their list",
    async (persona) => {
      const viewer = organization[persona];
      const requestIds = await listRequestIds(viewer, 'view=approvals&status=pending');
      expect(requestIds).toHaveLength((await getBadgeCounts(viewer)).pendingApprovals);
    },
  );

  test("a decision turns the owner's pending request into an unread alert", async () => {
    await approveRequest(manager, expense);
    expect(await getBadgeCounts(employee)).toMatchObject({ pendingRequests: 1, unreadAlerts: 1 });
  });

  test("a disabled module's requests are not counted", async () => {
    await overwriteCompany(server, organization.company, { modules: ['requests'] });
    expect(await getBadgeCounts(manager)).toMatchObject({
      pendingRequests: 0,
      pendingApprovals: 2,
    });
  });
});
