import { fillField, getButton, getDialog, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';

const DESKTOP_OPTIONS = { viewport: { width: 900, height: 800 } };
/** More than the app keeps mounted, with tabs among them. */
const RAIL_ITEMS = [
  'Approvals',
  'Roster',
  'Alerts',
  'Profile',
  'Alerts',
  'Timesheets',
  'Team',
  'Schedule',
  'Insurance',
  'Projects',
  'Inconsistencies',
];

async function expectScreen(page, title) {
  await expect(page.getByRole('heading').first()).toHaveText(title);
  await expect(page).toHaveTitle(`${title} · Shiftlark`);
}

async function openRailItems(page) {
  for (const name of RAIL_ITEMS) {
    await openTab(page.getByRole('navigation'), name);
    await expectScreen(page, name);
  }
}

async function retraceRailItems(page) {
  for (const name of RAIL_ITEMS.toReversed()) {
    await expectScreen(page, name);
    await page.goBack();
  }
}

test("the browser's Back and Forward retrace the side rail", async ({ openApp, organization }) => {
  const page = await openApp(organization.manager, DESKTOP_OPTIONS);
  await openRailItems(page);

  await retraceRailItems(page);
  await expectScreen(page, 'Hello, Marta');
  await page.goForward();
  await expectScreen(page, 'Approvals');
});

test('a form that is left by the side rail keeps its input', async ({ openApp, organization }) => {
  const path = 'requests/new?type=expense';
  const page = await openApp(organization.manager, { ...DESKTOP_OPTIONS, path });
  await fillField(page, 'Amount', '42.50');

  await openRailItems(page);
  await retraceRailItems(page);
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('42.50');
});

test('Space selects a tab, a radio and a checkbox', async ({ openApp, organization }) => {
  const page = await openApp(organization.employee);
  await page.getByRole('tab', { name: 'Requests' }).press('Space');
  await getButton(page, 'New request').first().press('Enter');
  await page.getByRole('radio', { name: 'Vacation' }).press('Space');
  const day = page.getByRole('checkbox', { name: ', 19 October' });
  await day.press('Space');

  await expect(day).toBeChecked();
});

test('Tab does not stop in an inactive tab', async ({ openApp, organization }) => {
  const page = await openApp(organization.employee);
  await openTab(page, 'Requests');
  await getButton(page, 'New request').first().press('Shift+Tab');

  await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
});

test('Tab does not stop in a covered screen', async ({ openApp, organization }) => {
  const page = await openApp(organization.employee);
  await getButton(page, 'Schedule').click();
  await getButton(page, 'Back').press('Shift+Tab');

  await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
});

test('Escape closes a dialog and returns the focus', async ({ openApp, organization }) => {
  const page = await openApp(organization.employee, { path: 'profile' });
  await getButton(page, /^Language/).press('Enter');
  await expect(getDialog(page)).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(getDialog(page)).toBeHidden();
  await expect(getButton(page, /^Language/)).toBeFocused();
});

test('Tab goes from an opened sheet to its first control', async ({ openApp, organization }) => {
  const page = await openApp(organization.employee, { path: 'profile' });
  await getButton(page, /^Language/).press('Enter');
  const closeButton = getButton(getDialog(page), 'Close');
  await closeButton.waitFor();
  await page.keyboard.press('Tab');

  await expect(closeButton).toBeFocused();
});

test('the side rail does not open a filtered screen twice', async ({ openApp, organization }) => {
  const page = await openApp(organization.manager, {
    ...DESKTOP_OPTIONS,
    path: 'approvals?tab=decided',
  });
  await openTab(page.getByRole('navigation'), 'Approvals');
  await getButton(page, 'Back').click();

  await expectScreen(page, 'Hello, Marta');
});

test("the side rail keeps a tab's filter", async ({ openApp, organization }) => {
  const page = await openApp(organization.manager, { ...DESKTOP_OPTIONS, path: 'team?status=in' });
  await openTab(page.getByRole('navigation'), 'Home');
  await openTab(page.getByRole('navigation'), 'Team');

  await expect(page.getByRole('checkbox', { name: '0 In' })).toBeChecked();
});

test('the side rail does not select Home for a screen opened by its URL', async ({
  openApp,
  organization,
}) => {
  const page = await openApp(organization.admin, { ...DESKTOP_OPTIONS, path: 'people' });
  await expectScreen(page, 'People');

  await expect(page.getByRole('navigation').getByRole('tab', { selected: true })).toHaveCount(0);
});
