import { chooseOption, getButton, getDialog, getText, openTab, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  createEmailAddress,
  createTeam,
  inviteToTeam,
  joinCompany,
} from '../support/people-actions';

async function createInvite(admin) {
  const input = { email: createEmailAddress(), displayName: 'Nuno Dias', role: 'employee' };
  return (await admin.api.post('/invites', input)).body;
}

async function confirmAction(page, label) {
  await getButton(page, label).click();
  await getButton(getDialog(page), label).click();
}

test('someone invited into a new team joins and reports to its manager', async ({
  openApp,
  server,
  organization: { admin },
}) => {
  const adminPage = await openApp(admin, { path: 'teams' });
  await createTeam(adminPage, 'Laundry');
  await getButton(adminPage, /^No manager/).click();
  await chooseOption(adminPage, 'Manager', 'Otto Weber');
  await getButton(adminPage, 'Save').click();
  const invite = await inviteToTeam(adminPage, 'Nuno Dias', 'Employee');

  const page = await openApp();
  await joinCompany(page, server, invite);
  await openTab(page, 'Profile');
  await expect(getText(page, 'Laundry')).toBeVisible();
  await expect(getText(page, 'Otto Weber')).toBeVisible();
  await expect(getButton(adminPage, /^Nuno Dias/)).not.toContainText('Not joined');
});

test('an admin moves a person into a team', async ({ openApp, organization: { admin, team } }) => {
  const page = await openApp(admin, { path: `teams/${team.id}` });
  await getButton(page, 'Add existing').click();
  await page.getByRole('radio', { name: 'Olga Reis' }).click();
  await expect(getButton(page, /^Olga Reis/)).toContainText('Kitchen');
});

test('a deleted team leaves the list', async ({ openApp, organization: { admin } }) => {
  const page = await openApp(admin, { path: 'teams' });
  await getButton(page, /^Kitchen/).click();
  await getButton(page, 'Delete team').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, /^Reception/)).toBeVisible();
  await expect(getButton(page, /^Kitchen/)).toBeHidden();
});

test('an expired invite is resent, and copied in a browser without a share sheet', async ({
  openApp,
  setTime,
  organization: { admin },
}) => {
  await createInvite(admin);
  await setTime('2026-11-02T09:00:00Z');
  const page = await openApp(admin, {
    path: 'invites',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getButton(page, /^Nuno Dias Expired/).click();
  await getButton(page, 'Resend').click();
  await getButton(page, 'Copy invitation').click();

  const [{ code }] = (await admin.api.get('/invites')).body.items;
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(code);
});

test('a revoked invite leaves the list of who has not joined', async ({
  openApp,
  organization: { admin },
}) => {
  await createInvite(admin);
  const page = await openApp(admin, { path: 'invites' });
  await getButton(page, /^Nuno Dias/).click();
  await confirmAction(page, 'Revoke');
  await getButton(page, 'Back').click();
  await expect(getText(page, 'No open invitations')).toBeVisible();
});

test("a change of role reaches the person's open app", async ({
  openApp,
  organization: { admin, employee },
}) => {
  const employeePage = await openApp(employee);
  await expect(getText(employeePage, 'Hello, Eva')).toBeVisible();

  const page = await openApp(admin, { path: 'people' });
  await page.getByRole('searchbox').fill('pinto');
  await expect(getButton(page, /^Olga Reis/)).toBeHidden();
  await getButton(page, /^Eva Pinto/).click();
  await getButton(page, 'Edit person').click();
  await page.getByRole('radio', { name: 'Admin' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(employeePage, 'Company settings')).toBeVisible();
});

test('deactivation signs the person out', async ({
  openApp,
  organization: { admin, employee },
}) => {
  const employeePage = await openApp(employee);
  await expect(getText(employeePage, 'Hello, Eva')).toBeVisible();

  const page = await openApp(admin, { path: `people/${employee.id}` });
  await getButton(page, 'Deactivate').click();
  await expect(getDialog(page)).toContainText('Their future shifts are deleted');
  await getButton(getDialog(page), 'Deactivate').click();
  await expect(getButton(employeePage, 'Send code')).toBeVisible();
});

test('deactivating a manager asks for a successor', async ({
  openApp,
  organization: { admin, manager, employee },
}) => {
  const page = await openApp(admin, { path: `people/${manager.id}` });
  await confirmAction(page, 'Deactivate');
  await chooseOption(page, 'New manager', 'Otto Weber');
  await getButton(getDialog(page), 'Deactivate').click();

  await expect(getButton(page, 'Reactivate')).toBeVisible();
  expect((await employee.api.get('/me')).body.member.managerName).toBe('Otto Weber');
});

test('a reactivated person signs in again', async ({
  openApp,
  server,
  organization: { admin, employee },
}) => {
  await admin.api.post(`/members/${employee.id}/deactivate`);
  const adminPage = await openApp(admin, { path: 'people' });
  await getButton(adminPage, 'Active').click();
  await adminPage.getByRole('radio', { name: 'Deactivated' }).click();
  await getButton(adminPage, /^Eva Pinto/).click();
  await confirmAction(adminPage, 'Reactivate');
  await expect(getButton(adminPage, 'Deactivate')).toBeVisible();

  const page = await openApp();
  await signIn(page, server, employee.email);
  await expect(getText(page, 'Hello, Eva')).toBeVisible();
});
