import { fillField, getButton, getDialog, getText, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { EXPENSE, listRequests, seedRequest, VACATION } from '../support/request-actions';

test('acceptance check 6: a rejection needs a reason, and alerts the employee', async ({
  openApp,
  organization: { employee, manager },
}) => {
  await seedRequest(employee, EXPENSE);
  const page = await openApp(manager, { path: 'approvals' });
  await getButton(page, /^Eva Pinto.*€42\.50/).click();
  await expect(page.getByRole('heading', { name: 'Expense' })).toBeVisible();
  await getButton(page, /^Reject/).click();
  await getButton(getDialog(page), 'Reject').click();
  await expect(getText(page, 'This is required.')).toBeVisible();
  expect(await listRequests(employee)).toMatchObject([{ status: 'pending' }]);

  await fillField(page, 'Reason', 'No receipt');
  await getButton(getDialog(page), 'Reject').click();
  await expect(getText(page, 'Rejected', { exact: true })).toBeVisible();

  const employeePage = await openApp(employee, { path: 'alerts' });
  await getButton(employeePage, /Marta Lopes rejected your expense claim/)
    .first()
    .click();
  await expect(getText(employeePage, /^Rejected by Marta Lopes.*No receipt/)).toBeVisible();
});

test("a reply from a card reaches the employee's open thread", async ({
  openApp,
  organization: { employee, manager },
}) => {
  const requestId = await seedRequest(employee, EXPENSE);
  const employeePage = await openApp(employee, { path: `requests/${requestId}` });
  const page = await openApp(manager, { path: 'approvals' });
  await getButton(page, 'Reply to Eva Pinto').click();
  const replyInput = page.getByRole('textbox', { name: 'Reply' });
  await expect(replyInput).toBeFocused();
  await replyInput.fill('Which event was this for?');
  await getButton(page, 'Send reply').click();

  await expect(replyInput).toHaveValue('');
  await expect(getText(employeePage, 'Which event was this for?')).toBeVisible();
});

test('approving several at once names the one that was refused', async ({
  openApp,
  organization: { employee, colleague, manager },
}) => {
  await seedRequest(colleague, EXPENSE);
  await seedRequest(employee, VACATION);
  await seedRequest(employee, { ...VACATION, startDate: '2026-10-22' });
  const page = await openApp(manager, { path: 'approvals' });
  await getButton(page, 'Approve several').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Approve (3)').click();

  await expect(getDialog(page)).toContainText(/Eva Pinto · 22–23 Oct 2026.*overlap a vacation/);
  await getButton(page, 'Close').click();
  await openTab(page, 'Decided');
  await expect(getButton(page, /Approved/)).toHaveCount(2);
});

test('a selected request that a filter hides is not approved', async ({
  openApp,
  organization: { employee, colleague, manager },
}) => {
  await seedRequest(colleague, EXPENSE);
  await seedRequest(employee, VACATION);
  const page = await openApp(manager, { path: 'approvals' });
  await getButton(page, 'Approve several').click();
  await page.getByRole('checkbox', { name: 'Eva Pinto' }).click();
  await page.getByRole('checkbox', { name: 'Caio Brandão' }).click();
  await getButton(page, 'All types').click();
  await page.getByRole('radio', { name: 'Expense' }).click();
  await getButton(page, 'Approve (1)').click();

  await expect(getText(page, '1 request approved')).toBeVisible();
  expect(await listRequests(manager, 'status=pending')).toMatchObject([{ type: 'vacation' }]);
});

test('the second of two deciders is told who acted', async ({
  openApp,
  organization: { employee, manager, admin },
}) => {
  const requestId = await seedRequest(employee, EXPENSE);
  const page = await openApp(manager, { path: 'approvals' });
  await getButton(page, /^Reject/).click();
  await fillField(page, 'Reason', 'No receipt');
  await admin.api.post(`/requests/${requestId}/approve`);
  await getButton(getDialog(page), 'Reject').click();

  await expect(getDialog(page)).toContainText('Ada Nunes has already approved this request.');
});
