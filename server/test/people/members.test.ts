import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createOrganization } from '@shiftlark/dev/factories';
import { beforeEach, describe, expect, test } from 'vitest';
import { selectShifts, upsertShifts } from '../../src/db/queries/shifts';
import { applyOrganizationChange } from '../../src/services/organization/apply-change';
import { fetchAuditEntries, fetchMember } from '../support/people';
import { startTestServer } from '../support/server';
import { signIn } from '../support/sign-in';
import { connectSocket } from '../support/socket';
import { uploadPdf } from '../support/uploads';

const server = await startTestServer();
let admin, colleague, company, employee, manager, otherManager, otherTeam;

beforeEach(async () => {
  ({ admin, colleague, company, employee, manager, otherManager, otherTeam } =
    await createOrganization(server));
});

const changeMember = (member, change) => admin.api.patch(`/members/${member.id}`, change);
const deactivateMember = (member, body) => admin.api.post(`/members/${member.id}/deactivate`, body);
const reactivateMember = (member) => admin.api.post(`/members/${member.id}/reactivate`);

describe('changing a member', () => {
  test('a new name is searchable', async () => {
    await changeMember(employee, { displayName: 'Eva Simões' });
    expect((await admin.api.get('/members?search=simoes')).body.items).toHaveLength(1);
  });

  test('a move is audited with names', async () => {
    await changeMember(employee, { teamId: otherTeam.id });
    const [entry] = await fetchAuditEntries(admin);
    expect(entry.changes).toEqual([
      { field: 'teamName', from: 'Kitchen', to: 'Reception' },
      { field: 'managerName', from: 'Marta Lopes', to: 'Otto Weber' },
    ]);
  });

  test('a move makes the old and the new manager refetch', async () => {
    const resyncedIds = new Set();
    for (const member of [manager, otherManager]) {
      const { socket } = await connectSocket(server, member);
      socket.on('resync', () => resyncedIds.add(member.id));
    }
    await changeMember(employee, { teamId: otherTeam.id });
    await expect.poll(() => resyncedIds).toEqual(new Set([manager.id, otherManager.id]));
  });

  test("a new admin's socket receives the whole company's events", async () => {
    const { socket, listPayloads } = await connectSocket(server, employee);
    await Promise.all([once(socket, 'resync'), changeMember(employee, { role: 'admin' })]);
    await changeMember(colleague, { employeeNumber: '7' });
    expect(await listPayloads('changed')).toContain('members');
  });

  test('an employee number is unique in the company', async () => {
    await changeMember(colleague, { employeeNumber: 'A7' });
    expect((await changeMember(employee, { employeeNumber: ' A7' })).body.code).toBe(
      'employee_number_taken',
    );
  });

  test('an empty employee number clears it', async () => {
    await changeMember(employee, { employeeNumber: 'A7' });
    expect((await changeMember(employee, { employeeNumber: ' ' })).body.employeeNumber).toBeNull();
  });

  test('the address of a member who has joined is fixed', async () => {
    expect((await changeMember(employee, { email: 'new@example.test' })).body.code).toBe(
      'member_email_locked',
    );
  });

  test('of two admins who demote each other at once, one remains', async () => {
    await changeMember(employee, { role: 'admin' });
    const responses = await Promise.all([
      changeMember(employee, { role: 'employee' }),
      employee.api.patch(`/members/${admin.id}`, { role: 'employee' }),
    ]);
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});

describe('deactivation', () => {
  test('ends the token', async () => {
    await deactivateMember(employee);
    expect((await employee.api.get('/me')).status).toBe(401);
  });

  test('disconnects the socket', async () => {
    const { socket } = await connectSocket(server, employee);
    await deactivateMember(employee);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('ends file tickets', async () => {
    const { body } = await employee.api.post(`/files/${await uploadPdf(employee)}/ticket`);
    await deactivateMember(employee);
    expect((await fetch(server.url + body.url)).status).toBe(401);
  });

  test("keeps the member in their manager's scope", async () => {
    await deactivateMember(employee);
    expect(await fetchMember(manager, employee)).toMatchObject({
      active: false,
      leftAt: '2026-10-06T08:00:00.000Z',
    });
  });

  test('removes only the shifts that have not started', async () => {
    const times = { start: '08:00', end: '16:00', breakMinutes: 0, timezone: company.timezone };
    const dates = ['2026-10-05', '2026-10-06', '2026-10-07'];
    const rows = dates.map((date) => ({ ...times, id: randomUUID(), memberId: employee.id, date }));
    await upsertShifts(server.context.db, rows);

    await deactivateMember(employee);

    const shifts = await selectShifts(server.context.db, [employee.id], {
      from: dates[0],
      to: dates[2],
    });
    expect(shifts.map(({ date }) => date)).toEqual(['2026-10-05', '2026-10-06']);
  });

  test('is refused for a manager with reports', async () => {
    expect(await deactivateMember(manager)).toMatchObject({
      status: 409,
      body: { code: 'member_has_reports' },
    });
  });

  test('hands the reports to a successor', async () => {
    await deactivateMember(manager, { successorId: otherManager.id });
    expect((await fetchMember(admin, employee)).managerId).toBe(otherManager.id);
  });

  test('is refused for the last admin', async () => {
    expect((await deactivateMember(admin)).body.code).toBe('last_admin');
  });
});

describe('reactivation', () => {
  test('restores the membership at the next sign-in', async () => {
    await deactivateMember(employee);
    await reactivateMember(employee);
    expect((await signIn(server, employee.email)).member).toMatchObject({
      id: employee.id,
      leftAt: null,
    });
  });

  test('invites a member who has joined another company since', async () => {
    await deactivateMember(employee);
    const { api } = await signIn(server, employee.email);
    await api.post('/companies', { name: 'Café', timezone: 'UTC', displayName: 'Eva' });
    await reactivateMember(employee);
    expect((await admin.api.get('/invites')).body.items).toMatchObject([{ id: employee.id }]);
  });
});

test('a bulk change may name a manager who comes thousands of rows later', async () => {
  const managerId = randomUUID();
  const buildMember = (id, values) => ({
    id,
    email: `${id}@example.test`,
    displayName: 'Rui',
    ...values,
  });
  const newMembers = [
    ...Array.from({ length: 2100 }, () =>
      buildMember(randomUUID(), { role: 'employee', managerId }),
    ),
    buildMember(managerId, { role: 'manager' }),
  ];
  await applyOrganizationChange(server.context, { member: admin, company }, { newMembers }, 'en');
  expect((await fetchMember(admin, newMembers[0])).managerId).toBe(managerId);
});

test('a change of `active` deactivates and reactivates', async () => {
  for (const active of [false, true]) {
    const { body } = await admin.api.patch(`/members/${employee.id}`, { active });
    expect(body.active).toBe(active);
  }
});
