import { MAX_IMPORT_FILE_BYTES } from '@shiftlark/domain/imports/limits';
import { listDates } from '@shiftlark/domain/time/dates';
import { getButton, getText } from '../support/actions';
import { attachFile } from '../support/attachments';
import { expect, test } from '../support/fixtures';
import { pickCsvFile } from '../support/import-actions';

const SHIFT_HEADER = 'E-mail,Date,Start,End';

test("an admin imports 300 people and a month's roster", async ({
  openApp,
  organization: { admin },
}) => {
  const emails = Array.from({ length: 300 }, (_, index) => `worker${index}@example.test`);
  const dates = listDates({ from: '2026-11-01', to: '2026-11-30' });
  const page = await openApp(admin, { path: 'import/people' });

  await pickCsvFile(page, [
    'Name,E-mail,Team',
    ...emails.map((email, index) => `Worker ${index},${email},Line ${index % 10}`),
  ]);
  await expect(getText(page, '300 people will be invited by e-mail. 10 new teams')).toBeVisible();
  await getButton(page, 'Import 300 people').click();
  await expect(getText(page, '300 people imported')).toBeVisible();

  await getButton(page, 'Import a roster').click();
  await pickCsvFile(page, [
    SHIFT_HEADER,
    ...emails.flatMap((email) => dates.map((date) => `${email},${date},22:00,06:00`)),
  ]);
  await getButton(page, 'Import 9,000 shifts').click();
  await expect(getText(page, '9,000 shifts imported')).toBeVisible({ timeout: 60_000 });

  const [lastWorker] = (await admin.api.get('/members?search=worker299')).body.items;
  const { body } = await admin.api.get(
    `/shifts?memberId=${lastWorker.id}&from=2026-11-01&to=2026-11-30`,
  );
  expect(body.items).toHaveLength(30);
});

test('an ambiguous roster is saved only after the order of day and month is chosen', async ({
  openApp,
  organization: { admin, employee },
}) => {
  const page = await openApp(admin, { path: 'import/shifts' });
  await pickCsvFile(page, [SHIFT_HEADER, `${employee.email},11/12/2026,09:00,17:00`]);
  await expect(getText(page, 'does the day or the month come first?')).toBeVisible();
  await expect(getButton(page, 'Import 1 shift')).toBeHidden();

  await page.getByRole('radio', { name: 'Month first' }).click();
  await getButton(page, 'Import 1 shift').click();
  await expect(getText(page, '1 shift imported')).toBeVisible();
  const { body } = await employee.api.get('/shifts?from=2026-11-10&to=2026-12-13');
  expect(body.items).toMatchObject([{ date: '2026-11-12' }]);
});

test('a file with errors lists each with its line and cannot be saved', async ({
  openApp,
  organization: { admin },
}) => {
  const page = await openApp(admin, { path: 'import/people' });
  await pickCsvFile(page, [
    'Name,E-mail,Role',
    'Rita Sol,rita@example.test,Employee',
    'Nuno Dias,nuno.example.test,Employee',
    'Vera Cruz,vera@example.test,Astronaut',
  ]);
  await expect(getText(page, /^Line \d+$/)).toHaveText(['Line 3', 'Line 4']);
  await expect(getText(page, 'Use Employee, Manager or Admin.')).toBeVisible();
  await expect(getButton(page, /^Import \d/)).toBeHidden();
});

test('an ignored column can be matched to a field', async ({
  openApp,
  organization: { admin, employee },
}) => {
  const page = await openApp(admin, { path: 'import/people' });
  await pickCsvFile(page, ['Name,E-mail,Locker', `Eva Pinto,${employee.email},K-17`]);
  await getButton(page, /^Locker.*Ignored/).click();
  await page.getByRole('radio', { name: 'Employee number' }).click();
  await expect(getText(page, 'Employee number: none → K-17')).toBeVisible();

  await getButton(page, 'Import 1 person').click();
  await expect
    .poll(async () => (await employee.api.get('/me')).body.member.employeeNumber)
    .toBe('K-17');
});

test('the downloaded XLSX template is accepted and changes nothing', async ({
  openApp,
  organization: { admin },
}) => {
  const page = await openApp(admin, { path: 'import/people' });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Template: Excel').click(),
  ]);
  await attachFile(page, 'Choose a file', await download.path());
  await expect(getText(page, 'Everything in this file is already in Shiftlark.')).toBeVisible();
});

test('a manager with a namesake is asked about', async ({
  openApp,
  organization: { admin, manager },
}) => {
  const page = await openApp(admin, { path: 'import/people' });
  await pickCsvFile(page, [
    'Name,E-mail,Role,Manager',
    'Marta Lopes,namesake@example.test,Manager,',
    'Nuno Dias,nuno@example.test,Employee,Marta Lopes',
  ]);
  await page.getByRole('radio', { name: manager.email }).click();
  await getButton(page, 'Import 2 people').click();
  await expect(getText(page, '2 people imported')).toBeVisible();
  expect((await admin.api.get('/members?search=nuno')).body.items).toMatchObject([
    { managerId: manager.id },
  ]);
});

test('a missing required column is asked about', async ({ openApp, organization: { admin } }) => {
  const page = await openApp(admin, { path: 'import/people' });
  await pickCsvFile(page, ['Name,Reach at,Role', 'Nuno Dias,nuno@example.test,Employee']);
  await page.getByRole('radio', { name: 'Reach at' }).click();
  await expect(getButton(page, 'Import 1 person')).toBeVisible();
});

test('a failed save keeps the preview and can be repeated', async ({
  openApp,
  organization: { admin },
}) => {
  const page = await openApp(admin, { path: 'import/people' });
  await pickCsvFile(page, ['Name,E-mail', 'Nuno Dias,nuno@example.test']);
  await page.route('**/imports/people', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Import 1 person').click();
  await expect(getText(page, 'Shiftlark cannot reach the server.')).toBeVisible();

  await getButton(page, 'Import 1 person').click();
  await expect(getText(page, '1 person imported')).toBeVisible();
});

test('an oversize file is refused without being uploaded', async ({
  openApp,
  organization: { admin },
}) => {
  const page = await openApp(admin, { path: 'import/people' });
  await page.route('**/imports/people/preview', (route) => route.abort());
  await pickCsvFile(page, ['x'.repeat(MAX_IMPORT_FILE_BYTES + 1)]);
  await expect(
    getText(page, 'This file is larger than 15 MB. Choose a smaller one.'),
  ).toBeVisible();
});
