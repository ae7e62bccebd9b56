import {
  fillField,
  getButton,
  getDialog,
  getText,
  openTab,
  requestCode,
  signIn,
  signOut,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createEmailAddress } from '../support/people-actions';

test('a member signs in with a mailed code and stays signed in after a reload', async ({
  openApp,
  server,
  organization,
}) => {
  const page = await openApp();
  await signIn(page, server, organization.employee.email);
  await expect(getText(page, 'Hello, Eva')).toBeVisible();

  await page.reload();
  await expect(getText(page, 'Hello, Eva')).toBeVisible();
});

test('a wrong code shows an inline error', async ({ openApp, server }) => {
  const page = await openApp();
  const email = createEmailAddress();
  await requestCode(page, email);
  await fillField(
    page,
    'Sign-in code',
    server.inbox.getSignInCode(email) === '000000' ? '000001' : '000000',
  );
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
});

test('an unreachable server shows the retry banner and keeps the address', async ({ openApp }) => {
  const page = await openApp();
  const email = createEmailAddress();
  await page.route('**/auth/otp/request', (route) => route.abort(), { times: 1 });
  await fillField(page, 'E-mail address', email);
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText('Shiftlark cannot reach the server.');

  await getButton(page, 'Retry').click();
  await expect(getText(page, `code sent to ${email}`)).toBeVisible();
});

test('a new account creates a company and lands on Home as its admin', async ({
  openApp,
  server,
}) => {
  const page = await openApp(undefined, { path: 'schedule' });
  await signIn(page, server, createEmailAddress());
  await openTab(page, 'Create');
  await fillField(page, 'Company name', 'Padaria Sol');
  await fillField(page, 'Your name', 'Rita Sol');
  await getButton(page, 'Time zone: Europe/Lisbon').click();
  await page.getByRole('searchbox').fill('barcelona');
  await getDialog(page).getByRole('radio', { name: 'Europe/Madrid' }).click();
  await getButton(page, 'Create company').click();

  await expect(getText(page, 'Hello, Rita')).toBeVisible();
  await openTab(page, 'Profile');
  await expect(getText(page, 'Admin', { exact: true })).toBeVisible();
});

test('an invited person joins with their invite code', async ({
  openApp,
  server,
  organization,
}) => {
  const email = createEmailAddress();
  const { body: invite } = await organization.admin.api.post('/invites', {
    email,
    displayName: 'Nuno Dias',
    role: 'employee',
  });
  const page = await openApp();
  await signIn(page, server, email);
  await fillField(page, 'Invite code', invite.code.toLowerCase());
  await getButton(page, 'Join company').click();
  await expect(getText(page, 'Hello, Nuno')).toBeVisible();
});

test('a session that ends on the server returns to Sign in', async ({ openApp, organization }) => {
  const page = await openApp(organization.employee);
  await expect(getText(page, 'Hello, Eva')).toBeVisible();
  await organization.employee.api.post('/auth/sign-out-everywhere');
  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('a sign-out made offline reaches the server when the network returns', async ({
  openApp,
  organization: { employee },
}) => {
  const page = await openApp(employee);
  await expect(getText(page, 'Hello, Eva')).toBeVisible();
  await page.context().setOffline(true);
  await signOut(page);
  await expect(getButton(page, 'Send code')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(async () => (await employee.api.get('/me')).status).toBe(401);
});
