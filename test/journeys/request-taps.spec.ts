import { countTaps, getButton, getText } from '../support/actions';
import { attachFile, createPhotoFile } from '../support/attachments';
import { expect, test } from '../support/fixtures';
import {
  ABSENCE,
  EXPENSE,
  listRequests,
  seedRequest,
  submitRequestForm,
  tapCalendarDays,
  VACATION,
} from '../support/request-actions';

// Each count starts on Home, and leaves out the taps in the system's camera.

test('reporting sick today takes 2 taps', async ({ openApp, organization: { employee } }) => {
  const page = await openApp(employee);
  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Report sick').click();
    await submitRequestForm(page);
  });

  expect(tapCount).toBe(2);
  expect(await listRequests(employee)).toMatchObject([
    { type: 'absence', startDate: '2026-10-06', endDate: '2026-10-06', reason: 'Sick' },
  ]);
});

test('sending the certificate for the latest absence takes 3 taps', async ({
  openApp,
  organization: { employee },
}) => {
  const absenceId = await seedRequest(employee, ABSENCE);
  await seedRequest(employee, { ...ABSENCE, startDate: '2026-09-01', endDate: '2026-09-01' });
  await seedRequest(employee, { ...ABSENCE, startDate: '2026-11-02', endDate: '2026-11-02' });
  const page = await openApp(employee);
  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Send certificate').click();
    await expect(getButton(page, 'Absence to justify: 2 Oct 2026')).toBeVisible();
    await attachFile(page, 'Camera', await createPhotoFile('Certificate.jpg'));
    await submitRequestForm(page);
  });

  expect(tapCount).toBe(3);
  expect(await listRequests(employee, 'type=justification')).toMatchObject([
    { linkedRequestId: absenceId, attachments: [{ mime: 'image/jpeg' }] },
  ]);
});

test('asking for vacation takes 4 taps', async ({ openApp, organization: { employee } }) => {
  const page = await openApp(employee);
  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Ask for vacation').click();
    await tapCalendarDays(page, '19 October', '23 October');
    await submitRequestForm(page);
  });

  expect(tapCount).toBe(4);
  expect(await listRequests(employee)).toMatchObject([VACATION]);
});

test('claiming an expense with its receipt takes 4 taps', async ({
  openApp,
  organization: { employee },
}) => {
  const page = await openApp(employee);
  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Claim expense').click();
    await page.getByRole('textbox', { name: 'Amount' }).click();
    await page.keyboard.type(EXPENSE.amount);
    await attachFile(page, 'Camera', await createPhotoFile('Receipt.jpg'));
    await submitRequestForm(page);
  });

  expect(tapCount).toBe(4);
  expect(await listRequests(employee)).toMatchObject([
    { ...EXPENSE, attachments: [{ name: 'Receipt.jpg' }] },
  ]);
});

test('approving takes 2 taps', async ({ openApp, organization: { employee, manager } }) => {
  await seedRequest(employee, EXPENSE);
  const page = await openApp(manager);
  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Approvals, 1 waiting').click();
    await getButton(page, 'Approve: Expense, Eva Pinto').click();
    await expect(getText(page, 'Nothing to decide')).toBeVisible();
  });

  expect(tapCount).toBe(2);
  expect(await listRequests(employee)).toMatchObject([{ status: 'approved' }]);
});
