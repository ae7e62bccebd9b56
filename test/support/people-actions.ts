import { randomUUID } from 'node:crypto';
import { createCompany, createSignedInMember } from '@shiftlark/dev/factories';
import { INVITE_CODE_PATTERN } from '@shiftlark/domain/invite-codes';
import { fillField, getButton, getText, signIn } from './actions';

export const createEmailAddress = () => `${randomUUID()}@example.test`;

/** Starts on Teams and ends on the new team's screen. */
export async function createTeam(page, name) {
  await getButton(page, 'New team').first().click();
  await fillField(page, 'Team name', name);
  await getButton(page, 'Save').click();
  await getButton(page, new RegExp(`^${name}`)).click();
}

/** Starts on a team's screen and returns to it. */
export async function inviteToTeam(page, displayName, role) {
  const email = createEmailAddress();
  await getButton(page, 'Invite').click();
  await fillField(page, 'Name', displayName);
  await fillField(page, 'E-mail address', email);
  await page.getByRole('radio', { name: role }).click();
  await getButton(page, 'Send invitation').click();
  const code = await getText(page, INVITE_CODE_PATTERN).textContent();
  await getButton(page, 'Back').click();
  return { email, code };
}

export async function joinCompany(page, server, { email, code }) {
  await signIn(page, server, email);
  await fillField(page, 'Invite code', code);
  await getButton(page, 'Join company').click();
}

/** Signs in as the admin of a company that has nobody else. */
export async function signInToNewCompany(page, { server }) {
  const admin = await createSignedInMember(server, await createCompany(server), { role: 'admin' });
  await signIn(page, server, admin.email);
  await getText(page, 'Set up your company').waitFor();
}
