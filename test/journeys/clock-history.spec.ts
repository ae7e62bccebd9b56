import { countTaps, fillField, getButton, getDialog, getText, openTab } from '../support/actions';
import { seedClock } from '../support/clock-actions';
import { expect, test } from '../support/fixtures';

test("one tap shows the month's hours, and a night counts in the month it began", async ({
  openApp,
  organization: { employee },
}) => {
  await seedClock(employee, 'in', '2026-09-30T22:00');
  await seedClock(employee, 'out', '2026-10-01T06:00');
  await seedClock(employee, 'in', '2026-10-02T09:00');
  await seedClock(employee, 'out', '2026-10-02T13:00');
  await seedClock(employee, 'in', '2026-10-05T09:00');
  await seedClock(employee, 'out', '2026-10-05T16:30');
  const page = await openApp(employee);

  const tapCount = await countTaps(page, async () => {
    await openTab(page, 'Clocks');
    await expect(getText(page, '11 h 30 min worked')).toBeVisible();
  });
  expect(tapCount).toBe(1);
  await getButton(page, 'Previous').click();
  await expect(getButton(page, /30 September 2026 22:00–06:00 8 h/)).toBeVisible();
});

test('a manager voids a clock, and its owner sees who did it and why', async ({
  openApp,
  organization: { employee, manager },
}) => {
  await seedClock(employee, 'in', '2026-10-06T07:00');
  const employeePage = await openApp(employee, { path: 'clocks' });
  const page = await openApp(manager, { path: `members/${employee.id}/clocks` });
  await getButton(page, 'In at 07:00 Synced later').click();
  await getButton(page, 'Void').click();
  await fillField(page, 'Reason', 'Day off');
  await getButton(getDialog(page), 'Void').click();

  await expect(getText(employeePage, 'Voided by Marta Lopes: Day off')).toBeVisible();
  await expect(getText(employeePage, '0 h worked')).toBeVisible();
});

test('a manager confirms a clock from a phone whose time was off', async ({
  openApp,
  organization: { employee, manager },
}) => {
  const sentAt = '2026-10-06T08:30:00+01:00';
  const clock = await seedClock(employee, 'in', '2026-10-06T08:30', { sentAt });
  const page = await openApp(manager, { path: `clocks/${clock.id}` });
  await expect(getText(page, 'confirm or void this clock')).toBeVisible();
  await getButton(page, 'Confirm').click();

  await expect(getText(page, 'Confirmed by Marta Lopes')).toBeVisible();
  await expect(getText(page, 'confirm or void this clock')).toHaveCount(0);
});
