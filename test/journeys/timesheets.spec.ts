import { readFile } from 'node:fs/promises';
import { sumBy } from '@shiftlark/domain/collections';
import { parsePayrollRows, parseRecordPages } from '../../server/test/timesheets/read-exports';
import { createRecordWriter } from '../../server/test/timesheets/records';
import { createSampleMonth } from '../../server/test/timesheets/sample-month';
import { getButton, getDialog, getText, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';

/** Exports through the sheet, and returns the downloaded bytes. */
async function downloadExport(page, formatName, rowChoice) {
  await getButton(page, 'Export').click();
  await getDialog(page).getByRole('radio', { name: formatName }).click();
  if (rowChoice) await openTab(getDialog(page), rowChoice);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(getDialog(page), /^Export/).click(),
  ]);
  await expect(getDialog(page)).toBeHidden();
  return readFile(await download.path());
}

function sumWorkedMinutes(rows, memberName) {
  const memberRows = rows.filter((row) => row.Name === memberName);
  return Math.round(sumBy(memberRows, (row) => row['Worked hours']) * 60);
}

test('My clocks, the timesheet and the PDF agree to the minute for a night worker', async ({
  openApp,
  server,
  setTime,
}) => {
  await setTime('2026-11-03T09:00:00Z');
  const { nightWorker } = await createSampleMonth(server);
  const page = await openApp(nightWorker, { path: 'clocks' });

  await getButton(page, 'Previous').click();
  await expect(getText(page, /49 h 38 min/)).toBeVisible();

  await getButton(page, /^Timesheet/).click();
  await expect(getButton(page, /24 October 2026 22:00–08:00 11 h /)).toBeVisible();
  await expect(getText(page, 'Worked 49 h 38 min')).toBeVisible();
  await expect(page.getByRole('img', { name: '31 Oct 2026: 8 h 07 min' })).toBeVisible();
  const [recordPage] = await parseRecordPages(await downloadExport(page, 'PDF'));
  expect(recordPage).toContain('Worked 49 h 38 min');

  await getButton(page, /, 8 October 2026/).click();
  await expect(getText(page, /Tapped by mistake/).first()).toBeVisible();
});

test("a manager's timesheets, CSV and XLSX agree to the minute, including a leaver", async ({
  openApp,
  server,
  setTime,
}) => {
  await setTime('2026-11-03T09:00:00Z');
  const { manager, nightWorker, leaver } = await createSampleMonth(server);
  const page = await openApp(manager);
  await getButton(page, 'Timesheets').click();

  await getButton(page, 'This month').click();
  await page.getByRole('radio', { name: 'Last month' }).click();

  await expect(getButton(page, /^Inês.* Worked 49 h 38 /)).toBeVisible();
  await expect(getButton(page, /^João Leão.* Left 10 Oct Worked 6 h 10 /)).toBeVisible();
  for (const [format, rowChoice] of [
    ['csv', 'Row per day'],
    ['xlsx', 'Row per person'],
  ]) {
    const rows = await parsePayrollRows(await downloadExport(page, format, rowChoice), format);
    expect(sumWorkedMinutes(rows, nightWorker.displayName)).toBe(49 * 60 + 38);
    expect(sumWorkedMinutes(rows, leaver.displayName)).toBe(6 * 60 + 10);
  }
});

test('the desktop grid shows one team and a custom range, with the night of the 31st', async ({
  openApp,
  server,
  setTime,
}) => {
  await setTime('2026-11-03T09:00:00Z');
  const { admin } = await createSampleMonth(server);
  const page = await openApp(admin, { path: 'timesheets', viewport: { width: 1280, height: 900 } });

  await getButton(page, 'This month').click();
  await getButton(getDialog(page), 'Previous').click();
  await page.getByRole('checkbox', { name: '24 October 2026' }).click();
  await page.getByRole('checkbox', { name: '31 October 2026' }).click();
  await getButton(page, 'Show these dates').click();
  await expect(getButton(page, /^Olga Reis/)).toBeVisible();
  await getButton(page, 'All teams').click();
  await page.getByRole('radio', { name: 'Kitchen' }).click();

  await expect(
    getButton(page, /^Inês.* Worked 19 h 07 Scheduled 19 h Difference \+7 min/),
  ).toBeVisible();
  await expect(getButton(page, /^Olga Reis/)).toBeHidden();
  await page.getByRole('searchbox').fill('brandao');
  await expect(getButton(page, / Worked /)).toHaveText([/^Caio Brandão/]);
});

test('a payroll warning is mentioned before an export, and opens its fix', async ({
  openApp,
  server,
  organization: { manager, employee },
}) => {
  const { insertShift, insertRequest } = createRecordWriter(server, employee);
  await insertShift('2026-10-02', '09:00', '17:00');
  await insertShift('2026-10-20', '09:00', '17:00');
  await insertRequest({ type: 'absence', startDate: '2026-10-02', endDate: '2026-10-02' });
  const page = await openApp(manager, { path: 'timesheets' });
  await expect(
    getButton(page, /^Eva Pinto.* 1 to check .*Scheduled 16 h 8 h expected Difference −8 h/),
  ).toBeVisible();

  await getButton(page, 'Export').click();
  await expect(getDialog(page)).toContainText('1 item is still to check');
  await getButton(getDialog(page), 'Close').last().click();
  await getButton(page, /^Absence not yet decided/).click();
  await getButton(page, /^Approve/).click();
  await expect(getButton(page, /^Approve/)).toBeHidden();
  await getButton(page, 'Back').click();

  await expect(
    getButton(page, /^Eva Pinto Kitchen Worked .*Difference 0 h Leave 1 day/),
  ).toBeVisible();
});
