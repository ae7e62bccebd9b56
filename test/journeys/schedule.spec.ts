import { fillField, getButton, getDialog, getText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { seedRequest, VACATION } from '../support/request-actions';
import { fillShiftTimes, listShifts, postShift } from '../support/shift-actions';

test('an open week shows split and overnight shifts, leave and holidays as they are added', async ({
  openApp,
  organization: { admin, manager, employee },
}) => {
  const page = await openApp(employee, { path: 'schedule' });
  await getButton(page, 'Next').click();
  await getButton(page, 'Next').click();
  await expect(getText(page, '19–25 Oct 2026')).toBeVisible();
  await expect(getText(page, 'No shifts this week')).toBeVisible();

  await postShift(manager, employee, { date: '2026-10-19', start: '08:00', end: '12:00' });
  await postShift(manager, employee, { date: '2026-10-19', start: '18:00', end: '21:00' });
  // The clocks go back during this night.
  await postShift(manager, employee, {
    date: '2026-10-24',
    start: '22:00',
    end: '08:00',
    breakMinutes: 30,
  });
  await expect(getText(page, '10 h 30 min · 30 min break · Ends next day')).toBeVisible();
  await expect(getText(page, '17 h 30')).toBeVisible();

  await admin.api.post('/holidays', { date: '2026-10-20', name: 'Town festival' });
  await expect(getText(page, 'Town festival')).toBeVisible();
  await seedRequest(employee, { ...VACATION, startDate: '2026-10-22' }, manager);
  await expect(getText(page, 'Vacation', { exact: true })).toHaveCount(2);
});

test('an overlapping shift is refused with its cause, and the form keeps its input', async ({
  openApp,
  organization: { manager, employee },
}) => {
  await postShift(manager, employee, { start: '22:00', end: '08:00' });
  const page = await openApp(manager, { path: 'roster' });
  await getButton(page, 'Eva Pinto, Thu, 8 Oct, No shift').click();
  await fillShiftTimes(page, '07:00', '15:00');
  await fillField(page, 'Break (min)', '45');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'This overlaps the shift of 7 Oct 2026, 22:00–08:00.')).toBeVisible();

  await getDialog(page).getByLabel('Start').fill('08:00');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Eva Pinto, Thu, 8 Oct, 08:00–15:00')).toBeVisible();
  expect((await listShifts(employee))[1].breakMinutes).toBe(45);
});

test('a manager shortens a shift, splits the day and removes the first part', async ({
  openApp,
  organization: { manager, employee },
}) => {
  await postShift(manager, employee);
  const page = await openApp(manager, { path: 'roster' });
  await getButton(page, /09:00–17:00/).click();
  await fillShiftTimes(page, '09:00', '13:00');
  await getButton(page, 'Save').click();

  await getButton(page, /09:00–13:00/).click();
  await getButton(page, 'Add another').click();
  await fillShiftTimes(page, '18:00', '22:00');
  await getButton(page, 'Save').click();

  await getButton(page, /09:00–13:00/).click();
  await getButton(page, 'Remove').click();
  await getButton(page.getByRole('dialog', { name: 'Remove this shift?' }), 'Remove').click();
  await expect(getText(page, 'Shift removed')).toBeVisible();
  await expect(getDialog(page)).toHaveCount(0);
  expect(await listShifts(employee)).toMatchObject([{ start: '18:00', end: '22:00' }]);
});

test('a manager finds their own week in the roster, where only later shifts are editable', async ({
  openApp,
  organization: { admin, manager },
}) => {
  await postShift(admin, manager, { date: '2026-10-06', start: '08:00' });
  await postShift(admin, manager);
  const page = await openApp(manager, { path: 'roster' });
  await getButton(page, 'Search and filter').click();
  await page.getByRole('searchbox').fill('marta');
  await expect(getButton(page, /Wed, 7 Oct/)).toHaveCount(1);
  await getButton(page, 'Marta Lopes 17 h').click();

  await expect(getText(page, '08:00–17:00')).toBeVisible();
  await expect(getButton(page, /–17:00/)).toHaveText([/09:00–17:00/]);
  await expect(getButton(page, /^Add shift on/)).toHaveCount(6);
});
