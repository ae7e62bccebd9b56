import { createOrganization } from '@shiftlark/dev/factories';
import { expect, test } from 'vitest';
import { inviteMember } from '../support/people';
import { startTestServer } from '../support/server';

const server = await startTestServer();

async function fetchMemberNames(viewer, query) {
  const { body } = await viewer.api.get(`/members?${new URLSearchParams(query)}`);
  return body.items.map(({ displayName }) => displayName);
}

test('the counts include invited members and exclude leavers and other companies', async () => {
  const { admin, employee } = await createOrganization(server);
  await createOrganization(server);
  await inviteMember(admin);
  await inviteMember(admin);
  await admin.api.post(`/members/${employee.id}/deactivate`);

  const { body } = await admin.api.get('/company/counts');
  expect(body).toEqual({ memberCount: 7, invitedCount: 2, teamCount: 2 });
});

test('the role filter matches exactly that role', async () => {
  const { admin } = await createOrganization(server);
  expect(await fetchMemberNames(admin, { role: 'manager' })).toEqual(['Marta Lopes', 'Otto Weber']);
});

test('excludedId omits one member', async () => {
  const { admin, manager } = await createOrganization(server);
  const names = await fetchMemberNames(admin, { minimumRole: 'manager', excludedId: manager.id });
  expect(names).toEqual(['Ada Nunes', 'Otto Weber']);
});
