import { randomUUID } from 'node:crypto';
import {
  createOrganization,
  createSignedInMember,
  overwriteCompany,
} from '@shiftlark/dev/factories';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { auditEntries } from '../../src/db/tables/audit-entries';
import { listAlerts } from '../support/alerts';
import { overwriteMember } from '../support/overwrite-member';
import {
  ABSENCE,
  approveRequest,
  createApprovedRequest,
  EXPENSE,
  getRequest,
  listRequestIds,
  rejectRequest,
  submitRequest,
  VACATION,
  withdrawRequest,
} from '../support/requests';
import { startTestServer } from '../support/server';

const RACE_OPTIONS = { repeats: 5 };

const server = await startTestServer();
let company, admin, manager, employee, otherEmployee, request;
beforeEach(async () => {
  ({ company, admin, manager, employee, otherEmployee } = await createOrganization(server));
  request = await submitRequest(employee, EXPENSE);
});

describe('a decision', () => {
  test('records who made it and when', async () => {
    expect((await approveRequest(manager, request)).body).toMatchObject({
      status: 'approved',
      decidedBy: manager.id,
      decidedByName: 'Marta Lopes',
      decidedAt: '2026-10-06T08:00:00.000Z',
    });
  });

  test('to reject needs a reason', async () => {
    expect((await rejectRequest(manager, request, '  ')).status).toBe(422);
    expect((await getRequest(employee, request)).status).toBe('pending');
  });

  test('to reject keeps its reason', async () => {
    const { body } = await rejectRequest(manager, request, 'Over budget');
    expect(body).toMatchObject({ status: 'rejected', rejectReason: 'Over budget' });
  });

  test('alerts the owner', async () => {
    await rejectRequest(manager, request);
    const params = { deciderName: 'Marta Lopes', requestType: 'expense', status: 'rejected' };
    expect(await listAlerts(employee)).toMatchObject([{ kind: 'request_decided', params }]);
  });

  test("marks the manager's alert about that request alone as read", async () => {
    const otherRequest = await submitRequest(employee, EXPENSE);
    await approveRequest(admin, request);
    const unreadAlerts = (await listAlerts(manager)).filter(({ read }) => !read);
    expect(unreadAlerts).toMatchObject([{ targetId: otherRequest.id }]);
  });

  test('does not alert an owner who has left', async () => {
    await overwriteMember(server, employee, { active: false });
    expect((await approveRequest(manager, request)).status).toBe(200);
    await overwriteMember(server, employee, { active: true });
    expect(await listAlerts(employee)).toEqual([]);
  });

  test('is audited', async () => {
    await approveRequest(manager, request);
    const entries = await server.context.db
      .select()
      .from(auditEntries)
      .where(eq(auditEntries.entityId, request.id));
    expect(entries).toMatchObject([
      { actorId: manager.id, changes: [{ field: 'status', from: 'pending', to: 'approved' }] },
    ]);
  });
});

describe('own requests', () => {
  test('a manager cannot decide theirs', async () => {
    const response = await approveRequest(manager, await submitRequest(manager, EXPENSE));
    expect(response).toMatchObject({ status: 403, body: { code: 'own_record' } });
  });

  test('the only admin decides theirs, and is not alerted', async () => {
    await createApprovedRequest(admin, admin, EXPENSE);
    expect(await listAlerts(admin)).toEqual([]);
  });

  test('one of two admins cannot decide theirs', async () => {
    await createSignedInMember(server, company, { role: 'admin' });
    expect((await approveRequest(admin, await submitRequest(admin, EXPENSE))).status).toBe(403);
  });
});

describe('conflicts', () => {
  test('a second decision is told who made the first', async () => {
    await approveRequest(manager, request);
    expect(await rejectRequest(admin, request)).toMatchObject({
      status: 409,
      body: { message: 'Marta Lopes has already approved this request.' },
    });
  });

  test('a decision after a withdrawal is told who withdrew', async () => {
    await withdrawRequest(employee, request);
    const { body } = await approveRequest(manager, request);
    expect(body.message).toBe('Eva Pinto has already withdrawn this request.');
  });

  test('a decided request cannot be withdrawn', async () => {
    await rejectRequest(manager, request);
    expect((await withdrawRequest(employee, request)).body.code).toBe('request_already_rejected');
  });

  test('approve racing reject gives one outcome and one alert', RACE_OPTIONS, async () => {
    const responses = await Promise.all([
      approveRequest(manager, request),
      rejectRequest(admin, request),
    ]);
    const { status } = await getRequest(employee, request);
    const expectedStatuses = status === 'approved' ? [200, 409] : [409, 200];
    expect(responses.map((response) => response.status)).toEqual(expectedStatuses);
    expect(await listAlerts(employee)).toMatchObject([{ params: { status } }]);
  });

  test('approve racing withdraw gives one outcome, alerted if approved', RACE_OPTIONS, async () => {
    const responses = await Promise.all([
      approveRequest(manager, request),
      withdrawRequest(employee, request),
    ]);
    const isApproved = (await getRequest(employee, request)).status === 'approved';
    expect(responses.map(({ status }) => status)).toEqual(isApproved ? [200, 409] : [409, 200]);
    expect(await listAlerts(employee)).toHaveLength(isApproved ? 1 : 0);
  });
});

describe('approving several', () => {
  async function listApprovalErrors(requests) {
    const ids = requests.map(({ id }) => id);
    const { body } = await manager.api.post('/requests/approve', { ids });
    return body.items.map(({ error }) => error?.code ?? null);
  }

  test('gives a result for each', async () => {
    const requests = [
      await submitRequest(employee, VACATION),
      await submitRequest(employee, VACATION),
      await submitRequest(otherEmployee, ABSENCE),
      await submitRequest(manager, ABSENCE),
      request,
    ];
    await overwriteCompany(server, company, { modules: ['requests'] });
    expect(await listApprovalErrors(requests)).toEqual([
      null,
      'vacation_overlap',
      'not_found',
      'own_record',
      'module_disabled',
    ]);
  });

  test('continues after a refusal', async () => {
    await listApprovalErrors([{ id: randomUUID() }, request]);
    expect(await listRequestIds(employee, 'status=approved')).toEqual([request.id]);
  });

  test('counts a repeated id once', async () => {
    expect(await listApprovalErrors([request, request])).toEqual([null]);
  });
});

test('a decision dismisses the alert that an admin got before the member had a manager', async () => {
  await overwriteMember(server, employee, { managerId: null });
  const absence = await submitRequest(employee, ABSENCE);
  await overwriteMember(server, employee, { managerId: manager.id });

  await approveRequest(manager, absence);

  expect((await admin.api.get('/alerts')).body.items).toMatchObject([{ read: true }]);
});
