import { getLaunchOptions } from '@shiftlark/dev/chromium';
import { createOrganization } from '@shiftlark/dev/factories';
import { getButton, getText } from '../support/actions';
import { getHeading, listClocks } from '../support/clock-actions';
import { expect, test } from '../support/fixtures';

test.use({ launchOptions: getLaunchOptions('deny'), permissions: ['geolocation'] });

test('a denied camera blocks a photo clock and points to the settings', async ({
  openApp,
  server,
}) => {
  const { employee } = await createOrganization(server, { photoRequired: true });
  const page = await openApp(employee);
  await getButton(page, 'Clock In').click();
  await expect(getText(page, /not allowed to use the camera.*site settings/)).toBeVisible();

  await getButton(page, 'Cancel').click();
  await expect(getHeading(page, 'Not clocked in')).toBeVisible();
  expect(await listClocks(employee)).toEqual([]);
});
