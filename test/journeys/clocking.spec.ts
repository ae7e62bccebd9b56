import { createOrganization } from '@shiftlark/dev/factories';
import { countTaps, getButton, getText, openTab } from '../support/actions';
import { getHeading, listClocks, seedClock } from '../support/clock-actions';
import { expect, test } from '../support/fixtures';

function addNightShift({ manager, employee }) {
  return manager.api.post('/shifts', {
    memberId: employee.id,
    date: '2026-10-07',
    start: '22:00',
    end: '06:00',
  });
}

test('acceptance check 1: a photo clock takes two taps and is listed with its photo', async ({
  openApp,
  server,
}) => {
  const { employee } = await createOrganization(server, { photoRequired: true });
  const page = await openApp(employee);
  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Clock In').click();
    await getButton(page, 'Take photo').click();
    await expect(getHeading(page, /^In since 09:0\d$/)).toBeVisible();
  });
  expect(tapCount).toBe(2);
  await expect
    .poll(() => listClocks(employee))
    .toMatchObject([{ type: 'in', lat: 38.7223, photoPath: expect.stringMatching(/\.jpg$/) }]);

  await openTab(page, 'Clocks');
  await getButton(page, /^Clock photo In at 09:0\d$/).click();
  await expect(getText(page, '38.72230, -9.13930 (±12 m)')).toBeVisible();
  const photo = getButton(page, 'Clock photo').locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test('acceptance check 3: a second tap within a minute shows an error and stores nothing', async ({
  openApp,
  organization: { employee },
}) => {
  const page = await openApp(employee);
  await getButton(page, 'Clock In').click();
  await getButton(page, 'Clock Out').click();

  await expect(getText(page, 'There is already a clock within a minute')).toBeInViewport();
  await expect(getHeading(page, /^In since/)).toBeVisible();
  await expect.poll(() => listClocks(employee)).toMatchObject([{ type: 'in' }]);
});

test('a small phone shows the next shift with no tap and clocks in with one', async ({
  openApp,
  organization,
}) => {
  await addNightShift(organization);
  const page = await openApp(organization.employee, { viewport: { width: 360, height: 640 } });
  await expect(getText(page, 'Shift tomorrow, 22:00–06:00')).toBeInViewport();
  await expect(getButton(page, 'Clock In')).toBeInViewport({ ratio: 1 });

  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Clock In').click();
    await expect(getText(page, /^Clocked in at/)).toBeInViewport();
  });
  expect(tapCount).toBe(1);
});

test('a required location blocks the clock until it is allowed', async ({ openApp, server }) => {
  const { employee } = await createOrganization(server, { locationRequired: true });
  const page = await openApp(employee, { permissions: [] });
  await getButton(page, 'Clock In').click();
  await expect(getText(page, 'your company requires your location')).toBeVisible();
  expect(await listClocks(employee)).toEqual([]);

  await page.context().grantPermissions(['geolocation']);
  await getButton(page, 'Retry').click();
  await expect.poll(() => listClocks(employee)).toMatchObject([{ type: 'in', lat: 38.7223 }]);
});

test('a clock-in past its deadline leaves a notice and makes the next clock an in', async ({
  openApp,
  organization: { employee },
}) => {
  await seedClock(employee, 'in', '2026-10-05T13:55');
  const page = await openApp(employee);
  await expect(getText(page, 'No clock-out since 13:55')).toBeVisible();
  await expect(getButton(page, 'Clock In')).toBeEnabled();
});

test('Home follows a clock made on another device', async ({
  openApp,
  organization: { employee },
}) => {
  const page = await openApp(employee);
  await expect(getHeading(page, 'Not clocked in')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await seedClock(employee, 'in', '2026-10-06T09:00');
  await expect(getHeading(page, 'In since 09:00')).toBeVisible();
});

test('without the clock module, Home shows the next shift and no clock button', async ({
  openApp,
  server,
}) => {
  const organization = await createOrganization(server, { modules: ['schedule', 'requests'] });
  await addNightShift(organization);
  const page = await openApp(organization.employee);
  await expect(getText(page, 'Shift tomorrow, 22:00–06:00')).toBeVisible();
  await expect(getButton(page, 'Clock In')).toHaveCount(0);
});
