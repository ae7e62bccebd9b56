import { createSignedInMember } from '@shiftlark/dev/factories';
import { countTaps, fillField, getButton, getDialog, getText, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { listShifts, postShift } from '../support/shift-actions';

const listShiftDays = async (member) =>
  (await listShifts(member)).map(({ date }) => Number(date.slice(-2)));

async function selectGroup(page, groupName, memberCount) {
  await page.getByRole('radio', { name: groupName }).click();
  await expect(getButton(page, `People: ${memberCount} people`)).toBeVisible();
}

test('rostering a team of 40 for a month takes six taps from Home', async ({
  openApp,
  server,
  organization: { company, team, admin, employee },
}) => {
  for (let memberCount = 3; memberCount < 40; memberCount++)
    await createSignedInMember(server, company, { teamId: team.id });
  const page = await openApp(admin);

  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Roster').click();
    await getButton(page, 'Pattern').click();
    await selectGroup(page, 'Kitchen', 40);
    await page.getByRole('radio', { name: 'Next month' }).click();
    await getButton(page, 'Preview').click();
    await getButton(page, 'Save 840 shifts').click();
  });

  expect(tapCount).toBe(6);
  await expect(page.getByRole('heading', { name: 'Roster' })).toBeVisible();
  await expect(getButton(page, 'Eva Pinto, Mon, 2 Nov, 09:00–17:00')).toBeVisible();
  expect(await listShifts(employee)).toHaveLength(21);
});

test('a staggered rotation previews its clash and holiday, and saves the rest', async ({
  openApp,
  organization: { admin, manager, employee, colleague },
}) => {
  await postShift(manager, employee, { date: '2026-10-11', start: '22:00', end: '10:00' });
  await admin.api.post('/holidays', { date: '2026-10-14', name: 'Town festival' });
  const page = await openApp(manager, { path: 'roster/pattern?date=2026-10-12' });
  await getButton(page, 'People: Choose').click();
  await page.getByRole('checkbox', { name: 'Eva Pinto' }).click();
  await page.getByRole('searchbox').fill('Brandão');
  await getButton(page, 'Select all').click();
  await expect(page.getByRole('heading', { name: '2 people' })).toBeVisible();
  await getButton(page, 'Done').click();
  await openTab(page, 'Rotation');
  await fillField(page, 'Days between people', '4');
  await page.getByRole('switch', { name: 'Skip holidays' }).click();
  await getButton(page, 'Preview').click();

  await expect(getDialog(page)).toContainText(
    'This overlaps the shift of 11 Oct 2026, 22:00–10:00.',
  );
  await expect(getDialog(page)).toContainText('1 shift on a holiday is skipped.');
  expect(await listShifts(colleague)).toEqual([]);

  await getButton(page, 'Save 5 shifts').click();
  await expect(getText(page, '5 shifts saved')).toBeVisible();
  expect(await listShiftDays(employee)).toEqual([11, 13, 15]);
  expect(await listShiftDays(colleague)).toEqual([16, 17, 18]);
});

test('a week is copied to the next two, and the first copy is cleared', async ({
  openApp,
  organization: { manager, employee },
}) => {
  await postShift(manager, employee);
  const page = await openApp(manager, { path: 'roster' });
  await getButton(page, 'Copy').click();
  await selectGroup(page, 'Everyone', 3);
  await fillField(page, 'Weeks in a row', '2');
  await getButton(page, 'Preview').click();
  await getButton(page, 'Save 2 shifts').click();
  await expect(getButton(page, 'Eva Pinto, Wed, 14 Oct, 09:00–17:00')).toBeVisible();

  await getButton(page, 'Clear').click();
  await selectGroup(page, 'Everyone', 3);
  await getButton(page, 'Preview').click();
  await getButton(page, 'Remove 1 shift').click();
  await expect(getButton(page, 'Eva Pinto, Wed, 14 Oct, No shift')).toBeVisible();
  expect(await listShiftDays(employee)).toEqual([7, 21]);
});

test('the roster keeps its team filter after a bulk change', async ({
  openApp,
  organization: { admin, employee, team },
}) => {
  await postShift(admin, employee);
  const page = await openApp(admin, { path: `roster?teamId=${team.id}` });
  await getButton(page, 'Clear').click();
  await selectGroup(page, 'Everyone', 6);
  await getButton(page, 'Preview').click();
  await getButton(page, 'Remove 1 shift').click();

  await expect(page.getByRole('heading', { name: 'Roster' })).toBeVisible();
  await expect(getButton(page, team.name)).toBeVisible();
});
