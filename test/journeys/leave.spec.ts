import { chooseOption, fillField, getButton, getDialog, getText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { ABSENCE, seedRequest, VACATION } from '../support/request-actions';

test("an admin fills in a country's holidays, then adds, changes and removes one", async ({
  openApp,
  organization: { admin },
}) => {
  const page = await openApp(admin, { path: 'holidays' });
  await getButton(page, 'Fill in public holidays').first().click();
  await chooseOption(page, 'Country', 'Australia');
  await chooseOption(page, 'Region', 'Australian Capital Territory');
  await getButton(page, 'Fill in').click();
  await expect(getButton(page, /Canberra Day/)).toBeVisible();

  await getButton(page, 'Add holiday').click();
  await fillField(page, 'Name', 'Staff party');
  await getDialog(page).getByLabel('Date').fill('2026-01-09');
  await getButton(page, 'Save').click();
  await getButton(page, /Staff party/).click();
  await fillField(page, 'Name', 'Staff day');
  await getButton(page, 'Save').click();

  await getButton(page, /Staff day/).click();
  await getButton(page, 'Remove').click();
  await getButton(page.getByRole('dialog', { name: 'Remove this holiday?' }), 'Remove').click();
  await expect(getText(page, 'Holiday removed')).toBeVisible();
  await expect(getButton(page, /Staff day/)).toHaveCount(0);
});

test('a balance follows the allowances, working weekdays and adjustments that an admin sets', async ({
  openApp,
  organization: { admin, employee },
}) => {
  await seedRequest(employee, VACATION);
  const page = await openApp(admin, { path: 'vacation-settings' });
  await expect(getButton(page, 'Eva Pinto No allowance set')).toBeVisible();
  await getButton(page, /^Yearly allowance/).click();
  await fillField(page, 'Days a year', '22');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Eva Pinto.*17 days left/)).toBeVisible();

  await getButton(page, /^Working days/).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, /Eva Pinto.*18 days left/).click();

  await getButton(page, /Company standard/).click();
  await fillField(page, 'Days a year', '25');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add: Adjustments').click();
  await page.getByRole('radio', { name: 'Deduct days' }).click();
  await fillField(page, 'Days', '1,5');
  await fillField(page, 'Reason', 'Joined in February');
  await getButton(page, 'Save').click();
  await expect(getText(page, '19.5 days left')).toBeVisible();

  await getButton(page, /^Remove: .*Joined in February/).click();
  await getButton(getDialog(page), 'Remove').click();
  await expect(getText(page, '21 days left')).toBeVisible();
});

test('8–14 June with a holiday on the 10th costs 4 days, shown once there is an allowance', async ({
  openApp,
  organization: { admin, manager, employee },
}) => {
  await admin.api.post('/holidays', { date: '2026-06-10', name: 'Portugal Day' });
  await seedRequest(
    employee,
    { type: 'vacation', startDate: '2026-06-08', endDate: '2026-06-14' },
    manager,
  );
  const page = await openApp(employee, { path: 'vacation-balance' });
  await expect(getText(page, 'No allowance set')).toBeVisible();

  await admin.api.patch('/company', { vacationAllowanceDays: 22 });
  await expect(getText(page, '18 days left')).toBeVisible();
});

test("the leave calendar lists who in a manager's team is away on a day, and opens the request", async ({
  openApp,
  organization: { manager, employee, colleague, otherManager, otherEmployee },
}) => {
  const requestId = await seedRequest(employee, VACATION, manager);
  await seedRequest(colleague, ABSENCE);
  await seedRequest(otherEmployee, VACATION, otherManager);
  const page = await openApp(manager, { path: 'leave-calendar' });
  const rows = getButton(page, /Vacation|Absence/);
  await expect(rows).toHaveText([/Caio Brandão.*Pending/, /Eva Pinto/]);

  await page.getByRole('checkbox', { name: '20 October 2026, Away: 1' }).click();
  await expect(rows).toHaveText([/Eva Pinto/]);
  await rows.click();
  await expect(page).toHaveURL(new RegExp(requestId));
});
