import { getButton, getText } from '../support/actions';
import { postSelfClock, toOctoberInstant } from '../support/attendance-actions';
import { expect, test } from '../support/fixtures';

const REMOVAL_NOTICE = 'That screen closed because an admin changed your access.';

test('turning every module off closes the open screen and leaves three tabs', async ({
  openApp,
  organization: { admin, employee },
}) => {
  const page = await openApp(employee, { path: 'schedule' });
  await expect(page.getByRole('heading', { name: 'Schedule' })).toBeVisible();
  await admin.api.patch('/company', { modules: [] });

  await expect(getText(page, REMOVAL_NOTICE)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Home/, /Alerts/, /Profile/]);
});

test('a demoted manager is returned to Home with the tabs of an employee', async ({
  openApp,
  organization: { admin, employee },
}) => {
  await admin.api.patch(`/members/${employee.id}`, { role: 'manager' });
  const page = await openApp(employee, { path: 'team' });
  await expect(page.getByRole('heading', { name: 'Team' })).toBeVisible();
  await admin.api.patch(`/members/${employee.id}`, { role: 'employee' });

  await expect(page.getByRole('heading', { name: 'Hello, Eva' })).toBeVisible();
  await expect(page.getByRole('tab').nth(1)).toHaveAccessibleName('Clocks');
});

test('an open expense form says that its module was turned off', async ({
  openApp,
  organization: { admin, employee },
}) => {
  const page = await openApp(employee, { path: 'requests/new?type=expense' });
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeVisible();
  await admin.api.patch('/company', { modules: ['requests'] });

  await expect(getText(page, 'Your company has turned this feature off.')).toBeVisible();
});

test("a person's open clocks are hidden from a manager who no longer has them", async ({
  openApp,
  organization: { admin, manager, employee, otherTeam },
}) => {
  await postSelfClock(employee, 'in', toOctoberInstant(5, '09:00'));
  const page = await openApp(manager, { path: `members/${employee.id}/clocks` });
  await expect(getButton(page, /5 October/)).toBeVisible();
  await admin.api.patch(`/members/${employee.id}`, { teamId: otherTeam.id });

  await expect(getText(page, 'This item no longer exists, or you cannot see it.')).toBeVisible();
  await expect(getButton(page, /5 October/)).toBeHidden();
});

test('notification preferences say when no module sends alerts', async ({
  openApp,
  organization: { admin, employee },
}) => {
  await admin.api.patch('/company', { modules: [] });
  const page = await openApp(employee, { path: 'profile/notifications' });

  await expect(getText(page, 'Nothing to notify you of')).toBeVisible();
});
