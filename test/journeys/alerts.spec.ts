import { fillField, getButton, getDialog, getText, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getNotification, waitForPushRegistration } from '../support/notifications';
import { ABSENCE, EXPENSE, listRequests, seedRequest, VACATION } from '../support/request-actions';

const getMarkReadButtons = (page) => getButton(page, /^Mark as read/);

async function createExpiringPolicy(admin, member) {
  const { body } = await admin.api.post('/policies', {
    memberId: member.id,
    insurer: 'Fidelidade',
    policyNumber: 'AP-1024',
    coverage: 'Health',
    expiresOn: '2026-10-20',
  });
  return body;
}

test('alerts are read by opening them, singly or all at once', async ({
  openApp,
  organization: { employee, manager },
}) => {
  for (const fields of [ABSENCE, VACATION, EXPENSE]) await seedRequest(employee, fields, manager);
  const page = await openApp(employee);
  await expect(getText(page, '3 unread alerts')).toBeVisible();
  await getButton(page, /^Marta Lopes approved your expense claim/).click();
  await expect(getText(page, /^Approved by Marta Lopes/)).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Alerts, 2 waiting');
  await openTab(page, 'Unread');
  await getMarkReadButtons(page).first().click();
  await expect(getText(page, '1 unread alert')).toBeVisible();
  await getButton(page, 'Mark all as read').click();
  await expect(getText(page, 'You are up to date')).toBeVisible();
});

test('an alert says that its target is gone or its module is off', async ({
  openApp,
  server,
  organization: { admin, employee },
}) => {
  const policy = await createExpiringPolicy(admin, employee);
  await server.runJob('expiry');
  await admin.api.delete(`/policies/${policy.id}`);
  const page = await openApp(employee, { path: 'alerts' });
  await getButton(page, /^Your Fidelidade policy/).click();
  await expect(getText(page, 'This item no longer exists')).toBeVisible();
  await getButton(page, 'Back').click();

  await admin.api.patch('/company', { modules: ['clock'] });
  await getButton(page, /Feature turned off/).click();
  await expect(getText(page, 'Your company has turned this feature off.')).toBeVisible();
});

test('a request is approved from its notification in one tap', async ({
  openApp,
  organization: { employee, manager },
}) => {
  const page = await openApp(manager);
  await waitForPushRegistration(manager);
  await seedRequest(employee, EXPENSE);
  await expect(getNotification(page)).toContainText('€42.50');
  await getButton(getNotification(page), /^Approve/).click();

  await expect(getNotification(page)).toBeHidden();
  expect(await listRequests(employee)).toMatchObject([{ status: 'approved' }]);
});

test('rejecting from a notification needs a reason', async ({
  openApp,
  organization: { employee, manager },
}) => {
  const page = await openApp(manager);
  await waitForPushRegistration(manager);
  await seedRequest(employee, EXPENSE);
  await getButton(getNotification(page), /^Reject/).click();
  await getButton(getDialog(page), 'Reject').click();
  await expect(getText(page, 'This is required.')).toBeVisible();

  await fillField(page, 'Reason', 'No receipt');
  await getButton(getDialog(page), 'Reject').click();
  await expect(getDialog(page)).toBeHidden();
  expect(await listRequests(employee)).toMatchObject([
    { status: 'rejected', rejectReason: 'No receipt' },
  ]);
});

test('an alert raised while the app was closed is shown at the next start only', async ({
  openApp,
  organization: { employee, manager },
}) => {
  const page = await openApp(manager);
  const appUrl = page.url();
  await waitForPushRegistration(manager);

  for (const [fields, title] of [
    [EXPENSE, 'New expense claim'],
    [VACATION, 'New vacation request'],
  ]) {
    await page.goto('about:blank');
    await seedRequest(employee, fields);
    await page.goto(appUrl);
    expect(await getNotification(page).textContent()).toContain(title);
  }
  await getButton(page, 'Dismiss').click();
  expect(await getNotification(page).count()).toBe(0);
});

test("a job's alerts are one banner, which leaves Back reachable and opens the list", async ({
  openApp,
  server,
  organization: { admin, colleague, employee, manager },
}) => {
  for (const member of [employee, colleague]) await createExpiringPolicy(admin, member);
  const page = await openApp(manager, { path: 'profile/privacy' });
  await waitForPushRegistration(manager);
  await server.runJob('expiry');

  await expect(getNotification(page)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(getNotification(page), '2 expiry dates to check').click();
  await expect(getMarkReadButtons(page)).toHaveCount(2);
});

test('a kind that is switched off is counted but raises no banner', async ({
  openApp,
  organization: { admin, employee, manager },
}) => {
  const page = await openApp(manager, { path: 'profile/notifications' });
  await waitForPushRegistration(manager);
  await page.getByRole('switch', { name: 'In the app: Requests to decide' }).click();
  await expect
    .poll(async () => (await manager.api.get('/me/notification-preferences')).body.request_new)
    .toEqual({ push: false, email: true });
  await getButton(page, 'Back').click();

  await seedRequest(employee, EXPENSE);
  await seedRequest(manager, EXPENSE, admin);
  expect(await getNotification(page).textContent()).toContain('Ada Nunes approved');
  await expect(page.getByRole('tab', { name: 'Alerts, 2 waiting' })).toBeVisible();
});
