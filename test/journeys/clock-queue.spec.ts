import { createOrganization, overwriteCompany } from '@shiftlark/dev/factories';
import { getButton, getDialog, getText, openTab, signIn, signOut } from '../support/actions';
import {
  blockApi,
  getHeading,
  listClocks,
  seedClock,
  queueClockIn,
} from '../support/clock-actions';
import { expect, test } from '../support/fixtures';

/** Matches the first minutes after a journey starts, at 09:00 in Lisbon. */
const START_TIME = expect.stringMatching(/^2026-10-06T08:0/);

test('acceptance check 4: an offline clock is pending sync, then saved with its original time', async ({
  openApp,
  setTime,
  organization: { employee },
}) => {
  await seedClock(employee, 'in', '2026-10-06T06:00');
  const page = await openApp(employee);
  await expect(getHeading(page, 'In since 06:00')).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, 'Clock Out').click();
  await openTab(page, 'Clocks');
  await getButton(page, /^Out at 09:0\d Pending sync$/).click();
  await expect(getHeading(page, /^Out at 09:0\d$/)).toBeVisible();

  await setTime('2026-10-06T11:30:00+01:00');
  await page.context().setOffline(false);
  await expect(getText(page, /^6 Oct 2026, 11:3\d$/)).toBeVisible();
  await expect(getText(page, 'Pending sync')).toHaveCount(0);
  expect(await listClocks(employee)).toMatchObject([
    { type: 'out', at: START_TIME },
    { type: 'in' },
  ]);
});

test('a clock whose answer is lost is stored once', async ({
  openApp,
  organization: { employee },
}) => {
  const page = await openApp(employee);
  await page.route('**/clock-events', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const replayResponse = page.waitForResponse('**/clock-events');
  await getButton(page, 'Clock In').click();

  expect((await replayResponse).status()).toBe(201);
  await expect(getText(page, 'pending sync')).toHaveCount(0);
  expect(await listClocks(employee)).toHaveLength(1);
});

test('a queued clock waits for its owner while the next person uses the phone', async ({
  openApp,
  server,
  organization: { employee, colleague, manager },
}) => {
  const page = await openApp(employee);
  const unblockApi = await queueClockIn(page);
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await expect(getText(page, '1 clock has not been sent')).toBeVisible();
  await getButton(getDialog(page), 'Sign out').click();
  await unblockApi();

  await signIn(page, server, colleague.email);
  await getButton(page, 'Clock In').click();
  await expect.poll(() => listClocks(colleague)).toHaveLength(1);
  expect(await listClocks(employee, manager)).toEqual([]);

  await signOut(page);
  await signIn(page, server, employee.email);
  await expect
    .poll(() => listClocks(employee, manager))
    .toMatchObject([{ type: 'in', at: START_TIME }]);
});

test('the state and a photo clock survive restarts while the server is unreachable', async ({
  openApp,
  server,
}) => {
  const { employee, company } = await createOrganization(server);
  await seedClock(employee, 'in', '2026-10-06T06:00');
  await overwriteCompany(server, company, { photoRequired: true });
  const page = await openApp(employee);
  await expect(getHeading(page, 'In since 06:00')).toBeVisible();

  const unblockApi = await blockApi(page);
  await page.reload();
  await expect(getHeading(page, 'In since 06:00')).toBeVisible();
  await getButton(page, 'Clock Out').click();
  await getButton(page, 'Take photo').click();
  await expect(getText(page, '1 clock pending sync')).toBeVisible();
  await page.reload();
  await expect(getHeading(page, /^Out since 09:0\d$/)).toBeVisible();

  await unblockApi();
  await expect
    .poll(() => listClocks(employee))
    .toMatchObject([{ type: 'out', photoPath: expect.any(String) }, { type: 'in' }]);
});

test('two browser tabs share one queue', async ({
  openApp,
  setTime,
  organization: { employee },
}) => {
  const firstTab = await openApp(employee);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());
  await expect(getHeading(secondTab, 'Not clocked in')).toBeVisible();

  const unblockApi = await queueClockIn(firstTab);
  await setTime('2026-10-06T13:00:00+01:00');
  await getButton(secondTab, 'Clock Out').click();
  await expect(getText(firstTab, '2 clocks pending sync')).toBeVisible();

  await unblockApi();
  // The next retry sends them, after at most the 15 s wait for a position.
  await expect
    .poll(() => listClocks(employee), { timeout: 45_000 })
    .toMatchObject([{ type: 'out' }, { type: 'in' }]);
  for (const tab of [firstTab, secondTab]) {
    await expect(getText(tab, 'pending sync')).toHaveCount(0);
    await expect(getHeading(tab, /^Out since 13:0\d$/)).toBeVisible();
  }
});

test('a refused clock needs attention, with its reason, until a retry succeeds', async ({
  openApp,
  server,
  organization: { employee, company },
}) => {
  const page = await openApp(employee);
  const unblockApi = await queueClockIn(page);
  await overwriteCompany(server, company, { photoRequired: true });
  await unblockApi();
  await expect(getText(page, '1 clock needs attention')).toBeVisible();

  await openTab(page, 'Clocks');
  await getButton(page, /^In at .* requires a photo .* Needs attention$/).click();
  await overwriteCompany(server, company, { photoRequired: false });
  await getButton(page, 'Retry').click();
  await expect.poll(() => listClocks(employee)).toMatchObject([{ type: 'in', at: START_TIME }]);
});

test('a refused clock can be discarded for good', async ({
  openApp,
  server,
  organization: { employee, company },
}) => {
  const page = await openApp(employee);
  const unblockApi = await queueClockIn(page);
  await overwriteCompany(server, company, { modules: [] });
  await unblockApi();
  await getButton(page, 'Discard').click();
  await getButton(getDialog(page), 'Discard').click();
  await expect(getText(page, 'needs attention')).toHaveCount(0);

  await page.reload();
  await expect(getHeading(page, 'Hello, Eva')).toBeVisible();
  await expect(getButton(page, 'Clock In')).toHaveCount(0);
  await expect(getText(page, 'needs attention')).toHaveCount(0);
});
