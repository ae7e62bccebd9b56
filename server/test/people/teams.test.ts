import { createOrganization } from '@shiftlark/dev/factories';
import { beforeEach, expect, test } from 'vitest';
import { fetchMember, inviteMember } from '../support/people';
import { startTestServer } from '../support/server';
import { connectSocket } from '../support/socket';

const server = await startTestServer();
let admin, employee, manager, otherEmployee, otherManager, team;

beforeEach(async () => {
  ({ admin, employee, manager, otherEmployee, otherManager, team } =
    await createOrganization(server));
});

test('an admin lists every team with its manager and active member count', async () => {
  await admin.api.post('/teams', { name: 'bar' });
  await admin.api.post(`/members/${otherEmployee.id}/deactivate`);
  expect((await admin.api.get('/teams')).body.items).toMatchObject([
    { name: 'bar', managerName: null, memberCount: 0 },
    { name: 'Kitchen', managerName: 'Marta Lopes', memberCount: 3 },
    { name: 'Reception', managerName: 'Otto Weber', memberCount: 1 },
  ]);
});

test('a manager lists only the teams in their scope', async () => {
  expect((await manager.api.get('/teams')).body.items).toMatchObject([{ name: 'Kitchen' }]);
});

test('a cursor continues the list', async () => {
  const { nextCursor } = (await admin.api.get('/teams?limit=1')).body;
  const { body } = await admin.api.get(`/teams?cursor=${nextCursor}`);
  expect(body.items).toMatchObject([{ name: 'Reception' }]);
});

test('names are unique without case', async () => {
  const { body } = await admin.api.post('/teams', { name: ' KITCHEN ' });
  expect(body.fields).toEqual({ name: 'A team with this name already exists. Use another name.' });
});

test('a new name reaches the open apps of its members', async () => {
  const { listPayloads } = await connectSocket(server, employee);
  await admin.api.patch(`/teams/${team.id}`, { name: 'KITCHEN' });
  expect(await listPayloads('changed')).toContain('members');
});

test('the first manager becomes the manager of those who were invited earlier', async () => {
  const { body: bar } = await admin.api.post('/teams', { name: 'Bar' });
  const waiter = await inviteMember(admin, { teamId: bar.id });
  const barManager = await inviteMember(admin, { teamId: bar.id, role: 'manager' });
  expect((await fetchMember(admin, waiter)).managerId).toBe(barManager.id);
});

test('members move to a new manager', async () => {
  await admin.api.patch(`/teams/${team.id}`, { managerId: otherManager.id });
  expect((await fetchMember(admin, employee)).managerId).toBe(otherManager.id);
});

test("another company's manager is refused", async () => {
  const other = await createOrganization(server);
  const { body } = await admin.api.patch(`/teams/${team.id}`, { managerId: other.manager.id });
  expect(body.code).toBe('manager_not_eligible');
});

test('deleting a team leaves its members without a team or manager', async () => {
  await admin.api.delete(`/teams/${team.id}`);
  expect(await fetchMember(admin, employee)).toMatchObject({ teamId: null, managerId: null });
});
