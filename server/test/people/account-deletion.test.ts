import { createOrganization } from '@shiftlark/dev/factories';
import { beforeEach, expect, test } from 'vitest';
import { loadSupervisors } from '../../src/core/scope';
import { acceptInvite, fetchMember, inviteMember } from '../support/people';
import { startTestServer } from '../support/server';
import { signIn } from '../support/sign-in';

const server = await startTestServer();
let admin, company, employee, manager;

beforeEach(async () => {
  ({ admin, company, employee, manager } = await createOrganization(server));
});

test('ends the session', async () => {
  await employee.api.delete('/me');
  expect((await employee.api.get('/me')).status).toBe(401);
});

test('a later sign-in starts without a membership', async () => {
  await employee.api.delete('/me');
  expect((await signIn(server, employee.email)).member).toBeNull();
});

test("keeps the employer's record", async () => {
  await employee.api.delete('/me');
  expect(await fetchMember(admin, employee)).toMatchObject({
    displayName: 'Eva Pinto',
    active: true,
    authUserId: null,
  });
});

test('the member can be invited back', async () => {
  await employee.api.delete('/me');
  const { body: invite } = await admin.api.post(`/invites/${employee.id}/resend`);
  expect((await acceptInvite(server, invite)).body.member.id).toBe(employee.id);
});

test('the address can be invited again', async () => {
  await employee.api.delete('/me');
  const invite = await inviteMember(admin, { email: employee.email });
  expect((await acceptInvite(server, invite)).body.member.id).toBe(employee.id);
});

test("admins take over a deleted manager's alerts", async () => {
  await manager.api.delete('/me');
  const getSupervisorIds = await loadSupervisors(server.context, company.id, [employee]);
  expect(getSupervisorIds(employee)).toEqual([admin.id]);
});

test('the last admin is refused while others can sign in', async () => {
  expect((await admin.api.delete('/me')).body.code).toBe('last_admin');
});

test("deleting a company's only account cancels its invites", async () => {
  const founder = await signIn(server);
  await founder.api.post('/companies', { name: 'Café', timezone: 'UTC', displayName: 'Ana' });
  const invite = await inviteMember(founder);
  await founder.api.delete('/me');
  expect((await acceptInvite(server, invite)).body.code).toBe('invalid_invite_code');
});

test('a former member can delete their account', async () => {
  await admin.api.post(`/members/${employee.id}/deactivate`);
  await (await signIn(server, employee.email)).api.delete('/me');
  expect((await fetchMember(admin, employee)).authUserId).toBeNull();
});
