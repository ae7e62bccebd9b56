import { fillField, getButton, getDialog, getText } from '../support/actions';
import { expect, test } from '../support/fixtures';

const getSwitch = (page, name) => page.getByRole('switch', { name, exact: true });
const fetchCompany = async (member) => (await member.api.get('/me')).body.company;

test('acceptance check 11: disabling Projects hides its tile, and enabling it restores the allocations', async ({
  openApp,
  organization: { admin, employee },
}) => {
  await admin.api.post('/allocations', {
    memberId: employee.id,
    projectName: 'Winter menu',
    percent: 40,
    from: '2026-10-01',
  });
  const employeePage = await openApp(employee);
  await expect(getButton(employeePage, 'Projects')).toBeVisible();

  const adminPage = await openApp(admin, { path: 'company' });
  await getSwitch(adminPage, 'Projects').click();
  await expect(getDialog(adminPage)).toContainText('Allocations are hidden from everyone');
  await getButton(adminPage, 'Turn off').click();
  await expect(getButton(employeePage, 'Projects')).toBeHidden();

  await getSwitch(adminPage, 'Projects').click();
  await getButton(employeePage, 'Projects').click();
  await expect(getText(employeePage, 'Winter menu')).toBeVisible();
});

test('an admin requires a photo and a location', async ({ openApp, organization: { admin } }) => {
  const page = await openApp(admin);
  await getButton(page, 'Company settings').click();
  await getSwitch(page, 'Require a photo').click();
  await getSwitch(page, 'Require location').click();
  await expect
    .poll(() => fetchCompany(admin))
    .toMatchObject({ photoRequired: true, locationRequired: true });
});

test('a switch changes before the server answers, and rolls back if the save fails', async ({
  openApp,
  organization: { admin },
}) => {
  const page = await openApp(admin, { path: 'company' });
  const pendingRoutes = [];
  await page.route(
    (url) => url.pathname === '/company',
    (route) => pendingRoutes.push(route),
  );
  await getSwitch(page, 'Require a photo').click();
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await expect(getSwitch(page, 'Require a photo')).toBeChecked();

  await pendingRoutes[0].abort();
  await expect(getText(page, 'Shiftlark cannot reach the server.')).toBeVisible();
  await expect(getSwitch(page, 'Require a photo')).not.toBeChecked();
});

test("an admin changes the company's name, time zone and currency", async ({
  openApp,
  organization: { admin },
}) => {
  const page = await openApp(admin, { path: 'company' });
  await getButton(page, /^Hotel Aurora/).click();
  await fillField(page, 'Company name', 'Aurora Lodge');
  await getButton(page, /^Time zone:/).click();
  await page.getByRole('searchbox').fill('Europe/London');
  await page.getByRole('radio', { name: 'Europe/London' }).click();
  await getButton(page, /^Currency:/).click();
  await page.getByRole('searchbox').fill('british');
  await page.getByRole('radio', { name: 'GBP' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Aurora Lodge/)).toContainText('Europe/London · GBP');
});

test('an admin sets the lead days of alerts', async ({ openApp, organization: { admin } }) => {
  const page = await openApp(admin, { path: 'company' });
  await getButton(page, /^Early alerts/).click();
  await fillField(page, 'Days ahead', '14');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Early alerts/)).toContainText('14 days before');
});

test('an admin sets a retention period after a warning that it is irreversible', async ({
  openApp,
  organization: { admin },
}) => {
  const page = await openApp(admin, { path: 'company' });
  await getButton(page, /^Erase selfies/).click();
  await expect(getDialog(page)).toContainText('Erasing cannot be undone');
  await fillField(page, 'Days to keep them', '90');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Erase selfies/)).toContainText('After 90 days');
});
