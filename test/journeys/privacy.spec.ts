import { readFile } from 'node:fs/promises';
import { signInMember } from '@shiftlark/dev/factories';
import { getButton, getDialog, getText, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { EXPENSE, seedRequest } from '../support/request-actions';

const PRIVACY_OPTIONS = { path: 'profile/privacy' };

const getSignInHeading = (page) => page.getByRole('heading', { name: 'Sign in' });

async function deleteAccount(page) {
  await getButton(page, /^Delete account/).click();
  await expect(getDialog(page)).toContainText('keeps its work records');
  await getButton(getDialog(page), 'Delete').click();
}

test("Privacy follows the company's settings", async ({
  openApp,
  organization: { admin, employee },
}) => {
  const page = await openApp(employee, { path: 'profile' });
  await getButton(page, /^Privacy and account/).click();
  await expect(getText(page, 'Your company has set no time limit.')).toBeVisible();

  await admin.api.patch('/company', { photoRequired: true, retentionDays: 90 });
  await expect(getText(page, 'The time of each clock, with a selfie.')).toBeVisible();
  await expect(getText(page, 'Erased 90 days after the clock.')).toBeVisible();
});

test('a member downloads a copy of their data', async ({ openApp, organization: { employee } }) => {
  const requestId = await seedRequest(employee, EXPENSE);
  const page = await openApp(employee, PRIVACY_OPTIONS);
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, /^Get a copy of your data/).click();
  const download = await downloadPromise;
  expect(await readFile(await download.path(), 'utf8')).toContain(requestId);
});

test('signing out everywhere signs out another open device', async ({
  openApp,
  server,
  organization: { employee },
}) => {
  const otherPage = await openApp(await signInMember(server, employee));
  const page = await openApp(employee, PRIVACY_OPTIONS);
  await getButton(page, /^Sign out everywhere/).click();
  await getButton(getDialog(page), 'Sign out').click();
  await expect(getSignInHeading(page)).toBeVisible();
  await expect(getSignInHeading(otherPage)).toBeVisible();
});

test('a member deletes their account', async ({ openApp, organization: { employee } }) => {
  const page = await openApp(employee, PRIVACY_OPTIONS);
  await deleteAccount(page);
  await expect(getSignInHeading(page)).toBeVisible();
  await expect(getText(page, 'Your account was deleted')).toBeVisible();
  expect((await employee.api.get('/me')).status).toBe(401);
});

test('the last admin is told to name another admin first', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin, PRIVACY_OPTIONS);
  await deleteAccount(page);
  await expect(getDialog(page)).toContainText('The company needs an admin.');
});

test('an account without a membership deletes itself', async ({ openApp, server }) => {
  const page = await openApp();
  await signIn(page, server, 'no.company@example.test');
  await deleteAccount(page);
  await expect(getText(page, 'Your account was deleted')).toBeVisible();
});

test('an admin filters the audit trail by kind, person and dates', async ({
  openApp,
  organization: { admin, employee, manager },
}) => {
  await admin.api.patch('/company', { alertLeadDays: 14 });
  await seedRequest(employee, EXPENSE, manager);
  const page = await openApp(admin, { path: 'audit-trail' });
  const changes = getText(page, /→ \w/);
  async function changeFilter(chipName, optionName) {
    await getButton(page, chipName).click();
    await getDialog(page).getByRole('radio', { name: optionName }).click();
  }
  await expect(changes).toHaveText(['Pending → Approved', '30 days → 14 days']);

  await changeFilter('All types', 'Settings');
  await expect(changes).toHaveText(['30 days → 14 days']);
  await changeFilter('Settings', 'All types');
  await changeFilter('Everyone', 'Marta Lopes');
  await expect(changes).toHaveText(['Pending → Approved']);

  await getButton(page, 'Any date').click();
  await page.getByRole('checkbox', { name: ', 5 October' }).click();
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Nothing found')).toBeVisible();
});
