import { getText } from '../support/actions';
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
