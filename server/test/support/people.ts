import { createEmailAddress, signIn } from './sign-in';

export function createInviteBody(values = {}) {
  return { email: createEmailAddress(), displayName: 'Inês Faria', role: 'employee', ...values };
}

export async function inviteMember(admin, values = {}) {
  const { body } = await admin.api.post('/invites', createInviteBody(values));
  return body;
}

/** Signs in as the invited address and submits the code. Returns the response. */
export async function acceptInvite(server, { email, code }) {
  const { api } = await signIn(server, email);
  return api.post('/invites/accept', { code });
}

export async function fetchMember(viewer, member) {
  const { body } = await viewer.api.get(`/members/${member.id}`);
  return body;
}

export async function fetchAuditEntries(admin, query = '') {
  const { body } = await admin.api.get(`/audit-entries?${query}`);
  return body.items;
}
