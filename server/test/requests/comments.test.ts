import { randomUUID } from 'node:crypto';
import { createOrganization, overwriteCompany } from '@shiftlark/dev/factories';
import { MINUTE_MS } from '@shiftlark/domain/time/units';
import { beforeEach, describe, expect, test } from 'vitest';
import { listAlerts } from '../support/alerts';
import { overwriteMember } from '../support/overwrite-member';
import { EXPENSE, rejectRequest, submitRequest } from '../support/requests';
import { startTestServer } from '../support/server';

const server = await startTestServer();
let company, admin, manager, otherManager, employee, target;
beforeEach(async () => {
  ({ company, admin, manager, otherManager, employee } = await createOrganization(server));
});

function postComment(author, body, fields = {}) {
  server.advanceTime(MINUTE_MS);
  return author.api.post('/comments', { ...target, body, ...fields });
}

function getComments(viewer) {
  return viewer.api.get(`/comments?${new URLSearchParams(target)}`);
}

async function listReplyAlerts(member) {
  return (await listAlerts(member)).filter(({ kind }) => kind === 'reply');
}

/** A clock without a position raises `location_missing` at once. */
async function createInconsistency() {
  const clock = { id: randomUUID(), memberId: employee.id, type: 'in', source: 'self' };
  await employee.api.post('/clock-events', { ...clock, at: '2026-10-06T08:00:00Z' });
  return (await employee.api.get('/inconsistencies')).body.items[0];
}

describe.each([
  ['request', () => submitRequest(employee, EXPENSE), ['clock', 'requests']],
  ['inconsistency', createInconsistency, ['expenses', 'requests']],
])('target type %s', (targetType, createTarget, unrelatedModules) => {
  beforeEach(async () => {
    target = { targetType, targetId: (await createTarget()).id };
  });

  test('the thread is listed oldest first, with names', async () => {
    await postComment(manager, 'Where was this?');
    await postComment(employee, ' In Porto ');
    expect((await getComments(admin)).body.items).toMatchObject([
      { authorName: 'Marta Lopes', body: 'Where was this?' },
      { authorName: 'Eva Pinto', body: 'In Porto' },
    ]);
  });

  test("the manager's comment alerts the owner alone", async () => {
    await postComment(manager, 'Where was this?');
    const expected = { ...target, params: { authorName: 'Marta Lopes' } };
    expect(await listReplyAlerts(employee)).toMatchObject([expected]);
    expect(await listReplyAlerts(manager)).toEqual([]);
  });

  test("the owner's comment alerts the manager alone", async () => {
    await postComment(employee, 'In Porto');
    const alerts = await Promise.all([manager, employee, admin].map(listReplyAlerts));
    expect(alerts).toMatchObject([[target], [], []]);
  });

  test('another manager can neither read nor write', async () => {
    expect((await getComments(otherManager)).status).toBe(404);
    expect((await postComment(otherManager, 'Hello')).status).toBe(404);
  });

  test("a comment needs the target's module", async () => {
    await overwriteCompany(server, company, { modules: unrelatedModules });
    expect((await postComment(employee, 'Hello')).status).toBe(403);
  });
});

describe('a comment', () => {
  let request;
  beforeEach(async () => {
    request = await submitRequest(employee, EXPENSE);
    target = { targetType: 'request', targetId: request.id };
  });

  test.each([
    [0, 422],
    [1000, 201],
    [1001, 422],
  ])('of %i characters gets %i', async (length, expectedStatus) => {
    expect((await postComment(employee, 'x'.repeat(length))).status).toBe(expectedStatus);
  });

  test('by the owner alerts the admin who asked', async () => {
    await postComment(admin, 'Where was this?');
    await postComment(employee, 'In Porto');
    expect(await listReplyAlerts(admin)).toHaveLength(1);
  });

  test('by the owner alerts the admin who decided', async () => {
    await rejectRequest(admin, request);
    await postComment(employee, 'Why?');
    expect(await listReplyAlerts(admin)).toHaveLength(1);
  });

  test('does not alert an owner who has left', async () => {
    await overwriteMember(server, employee, { active: false });
    await postComment(manager, 'Paid with the last salary');
    await overwriteMember(server, employee, { active: true });
    expect(await listReplyAlerts(employee)).toEqual([]);
  });

  test('that is retried is stored and alerted once', async () => {
    const { body } = await postComment(employee, 'In Porto');
    expect((await postComment(employee, 'In Porto', { id: body.id })).body).toEqual(body);
    expect(await listReplyAlerts(manager)).toHaveLength(1);
  });

  test('that is retried with other text is refused', async () => {
    const { body } = await postComment(employee, 'In Porto');
    expect((await postComment(employee, 'In Braga', { id: body.id })).status).toBe(409);
  });
});
