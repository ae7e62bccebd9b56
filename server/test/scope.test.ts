import { randomUUID } from 'node:crypto';
import { createOrganization, createSignedInMember } from '@shiftlark/dev/factories';
import { describe, expect, test } from 'vitest';
import { publishChange } from '../src/core/events';
import { hasSelfAuthority, loadSupervisors } from '../src/core/scope';
import { runInTransaction } from '../src/core/transaction';
import { createAlerts } from '../src/services/alerts/create-alerts';
import { startTestServer } from './support/server';
import { connectSocket } from './support/socket';

const server = await startTestServer();
const organization = await createOrganization(server);
const { company, admin, employee } = organization;

async function listMemberNames(viewer, query = '') {
  const { body } = await viewer.api.get(`/members?${query}`);
  return body.items.map((member) => member.displayName);
}

describe('member lists', () => {
  test.each([
    ['employee', ['Eva Pinto']],
    ['manager', ['Caio Brandão', 'Eva Pinto', 'Marta Lopes']],
    ['admin', ['Ada Nunes', 'Caio Brandão', 'Eva Pinto', 'Marta Lopes', 'Olga Reis', 'Otto Weber']],
  ])('the %s sees their scope', async (persona, expectedNames) => {
    expect(await listMemberNames(organization[persona])).toEqual(expectedNames);
  });

  test('search ignores case and diacritics', async () => {
    expect(await listMemberNames(admin, 'search=BRANDAO')).toEqual(['Caio Brandão']);
  });

  test('a cursor continues the list', async () => {
    const { body } = await admin.api.get('/members?limit=4');
    expect(await listMemberNames(admin, `cursor=${body.nextCursor}`)).toEqual([
      'Olga Reis',
      'Otto Weber',
    ]);
  });

  test('a malformed cursor is a validation error', async () => {
    expect((await admin.api.get('/members?cursor=abc')).status).toBe(422);
  });
});

describe('socket events', () => {
  test.each([
    ['employee', ['requests']],
    ['manager', ['requests']],
    ['admin', ['requests']],
    ['colleague', []],
    ['otherManager', []],
  ])("a change to the employee's record sends the %s %j", async (persona, expectedPayloads) => {
    const connection = await connectSocket(server, organization[persona]);
    publishChange(server.context, [employee], 'requests');
    expect(await connection.listPayloads('changed')).toEqual(expectedPayloads);
  });

  test('a transaction that rolls back sends nothing', async () => {
    const connection = await connectSocket(server, employee);
    const transaction = runInTransaction(server.context, async (context) => {
      publishChange(context, [employee], 'requests');
      throw new Error('rollback');
    });
    await expect(transaction).rejects.toThrow('rollback');
    expect(await connection.listEvents()).toEqual([]);
  });

  test('an alert with a repeated idempotency key is sent once', async () => {
    const connection = await connectSocket(server, employee);
    const alert = {
      kind: 'key_date',
      params: { memberName: employee.displayName, startDate: '2026-10-20' },
      memberId: employee.id,
      subjectMemberId: employee.id,
      targetType: 'request',
      targetId: randomUUID(),
      idempotencyKey: 'vacation',
    };
    await createAlerts(server.context, [alert]);
    await createAlerts(server.context, [alert]);
    expect(await connection.listPayloads('alerts')).toMatchObject([{ params: alert.params }]);
  });
});

describe('authority', () => {
  test('the only admin has authority over their own records', async () => {
    expect(await hasSelfAuthority(server.context, { company, member: admin })).toBe(true);
  });

  test('one of two admins has no authority over their own records', async () => {
    const other = await createOrganization(server);
    await createSignedInMember(server, other.company, { role: 'admin' });
    expect(
      await hasSelfAuthority(server.context, { company: other.company, member: other.admin }),
    ).toBe(false);
  });

  test('admins are alerted in place of a manager who has not joined', async () => {
    const other = await createOrganization(server);
    const { body: invitedManager } = await other.admin.api.post('/invites', {
      email: 'nuno@example.test',
      displayName: 'Nuno Dias',
      role: 'manager',
    });
    const report = { ...other.employee, managerId: invitedManager.id };
    const getSupervisorIds = await loadSupervisors(server.context, other.company.id, [report]);
    expect(getSupervisorIds(report)).toEqual([other.admin.id]);
  });
});
