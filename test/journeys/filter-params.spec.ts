import { getButton, getDialog, getText, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { EXPENSE, seedRequest, VACATION } from '../support/request-actions';

function getSelectedTab(page, name) {
  return page.getByRole('tab', { name, selected: true });
}

for (const { path, query, title } of [
  { path: 'clocks', query: 'month=2026-09-01', title: 'September 2026' },
  { path: 'leave-calendar', query: 'month=2026-09-01', title: 'September 2026' },
  { path: 'timesheets', query: 'from=2026-09-01&to=2026-09-30', title: 'September 2026' },
  { path: 'roster', query: 'date=2026-09-28', title: '28 Sep – 4 Oct 2026' },
  { path: 'holidays', query: 'year=2025', title: '2025' },
  { path: 'vacation-balance', query: 'year=2025', title: '2025' },
  { path: 'vacation-settings', query: 'year=2025', title: '2025' },
]) {
  test(`the period of /${path} survives a reload`, async ({ openApp, organization }) => {
    const page = await openApp(organization.admin, { path });
    await getButton(page, 'Previous').click();
    await expect(page).toHaveURL(({ search }) => search === `?${query}`);
    await page.reload();

    await expect(getText(page, title, { exact: true })).toBeVisible();
  });
}

for (const { path, query, view } of [
  { path: 'requests', query: 'status=rejected', view: 'Rejected' },
  { path: 'alerts', query: 'filter=unread', view: 'Unread' },
  { path: 'approvals', query: 'tab=decided', view: 'Decided' },
  { path: 'inconsistencies', query: 'status=archived', view: 'Archived' },
  { path: 'employee-documents', query: 'view=expiring', view: 'To renew' },
]) {
  test(`the view of /${path} survives a reload`, async ({ openApp, organization }) => {
    const page = await openApp(organization.admin, { path });
    await openTab(page, view);
    await expect(page).toHaveURL(({ search }) => search === `?${query}`);
    await page.reload();

    await expect(getSelectedTab(page, view)).toBeVisible();
  });
}

test('a filtered list has the same rows after a reload', async ({ openApp, organization }) => {
  await seedRequest(organization.employee, EXPENSE);
  await seedRequest(organization.employee, VACATION);
  const page = await openApp(organization.manager, { path: 'approvals' });
  await getButton(page, 'All types').click();
  await getDialog(page).getByRole('radio', { name: 'Expense' }).click();
  await expect(page).toHaveURL(/type=expense/);
  await page.reload();

  await expect(getButton(page, /^Approve: /)).toHaveAccessibleName(/Expense/);
});

test('a filter that is turned off leaves the address', async ({ openApp, organization }) => {
  const page = await openApp(organization.manager, { path: 'team?status=in' });
  await page.getByRole('checkbox', { checked: true }).click();

  await expect(page).toHaveURL(/\/app\/team$/);
});

test('an invalid filter in an address is ignored', async ({ openApp, organization }) => {
  const page = await openApp(organization.employee, { path: 'requests?status=lost' });

  await expect(getSelectedTab(page, 'Pending')).toBeVisible();
});

test('a tab keeps its filter while another tab is open', async ({ openApp, organization }) => {
  const page = await openApp(organization.employee, { path: 'requests' });
  await openTab(page, 'Rejected');
  await openTab(page, 'Profile');
  await expect(page).toHaveURL(/profile$/);
  await openTab(page, 'Requests');

  await expect(getSelectedTab(page, 'Rejected')).toBeVisible();
});

test("the browser's Back returns to a tab's latest filter", async ({ openApp, organization }) => {
  const page = await openApp(organization.employee, { path: 'requests?status=approved' });
  await openTab(page, 'Rejected');
  await expect(page).toHaveURL(/rejected$/);
  await openTab(page, 'Profile');
  await expect(page).toHaveURL(/profile$/);
  await page.goBack();

  await expect(getSelectedTab(page, 'Rejected')).toBeVisible();
});

test("a filter adds no entry to the browser's history", async ({ openApp, organization }) => {
  const page = await openApp(organization.employee);
  await openTab(page, 'Requests');
  await openTab(page, 'Rejected');
  await expect(page).toHaveURL(/rejected$/);
  await page.goBack();

  await expect(getButton(page, 'Clock In')).toBeVisible();
});

test("Home's hours open the current month", async ({ openApp, organization }) => {
  const page = await openApp(organization.employee, { path: 'clocks?month=2026-08-01' });
  await openTab(page, 'Home');
  await getButton(page, /This month/).click();

  await expect(getText(page, 'October 2026', { exact: true })).toBeVisible();
});
