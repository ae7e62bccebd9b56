import { fillField, getButton, getDialog, getText, openTab } from '../support/actions';
import { attachFile, createPdfFile, createPhotoFile } from '../support/attachments';
import { expect, test } from '../support/fixtures';
import { getNotification, waitForPushRegistration } from '../support/notifications';
import {
  ABSENCE,
  EXPENSE,
  listRequests,
  seedRequest,
  submitRequestForm,
  tapCalendarDays,
  VACATION,
} from '../support/request-actions';

test('acceptance check 5: an expense of 0 is blocked, and 42.50 with a PDF reaches the manager', async ({
  openApp,
  organization: { employee, manager },
}) => {
  const managerPage = await openApp(manager);
  await waitForPushRegistration(manager);
  const page = await openApp(employee, { path: 'requests' });
  await getButton(page, 'New request').first().click();
  await page.getByRole('radio', { name: 'Expense' }).click();
  await fillField(page, 'Amount', '0');
  await getButton(page, 'Submit request').click();
  await expect(getText(page, 'Enter an amount greater than 0.')).toBeVisible();
  expect(await listRequests(employee)).toEqual([]);

  await fillField(page, 'Amount', '42.50');
  await attachFile(page, 'PDF', await createPdfFile('Receipt.pdf'));
  await submitRequestForm(page);
  await expect(getButton(page, /€42\.50.*Pending/)).toBeVisible();

  await getNotification(managerPage).getByText('New expense claim from Eva Pinto').click();
  const [pdfResponse] = await Promise.all([
    managerPage
      .context()
      .waitForEvent('response', (response) => response.url().includes('ticket=')),
    getButton(managerPage, /^Receipt\.pdf/).click(),
  ]);
  expect(pdfResponse.headers()['content-type']).toBe('application/pdf');
});

test('acceptance check 7: the manager sees the absence that a justification links to', async ({
  openApp,
  organization: { employee, manager },
}) => {
  const absenceId = await seedRequest(employee, ABSENCE, manager);
  const page = await openApp(employee, { path: `requests/${absenceId}` });
  await getButton(page, 'Justify').click();
  await attachFile(page, 'Gallery', await createPhotoFile('Certificate.jpg'));
  await submitRequestForm(page);
  await expect(getButton(page, /Pending.*Justification/)).toBeVisible();

  const managerPage = await openApp(manager, { path: 'approvals' });
  await getButton(managerPage, /^Eva Pinto.*Justification/).click();
  await getButton(managerPage, /^Certificate\.jpg/).click();
  await expect(getDialog(managerPage).getByRole('img', { name: 'Certificate.jpg' })).toBeVisible();
  await getButton(managerPage, 'Close').click();
  await expect(managerPage.getByRole('heading', { name: 'Linked absence' })).toBeVisible();
  await getButton(managerPage, /^Fri, 2 Oct 2026.*Approved.*Absence/).click();
  await expect(managerPage).toHaveURL(new RegExp(absenceId));
});

test('a vacation over the allowance warns the employee and the manager', async ({
  openApp,
  organization: { employee, manager, admin },
}) => {
  await admin.api.patch('/company', { vacationAllowanceDays: 3 });
  const warning = 'Costs 5 working days. That is 2 days over the 2026 allowance.';
  const page = await openApp(employee, { path: 'requests/new?type=vacation' });
  await tapCalendarDays(page, '19 October', '25 October');
  await expect(getText(page, warning)).toBeInViewport();
  await submitRequestForm(page);

  await expect(getText(await openApp(manager, { path: 'approvals' }), warning)).toBeVisible();
});

test('cancelled leave reads as cancelled and returns its days', async ({
  openApp,
  organization: { employee, manager, admin },
}) => {
  await admin.api.patch('/company', { vacationAllowanceDays: 22 });
  await seedRequest(employee, VACATION, manager);
  const page = await openApp(employee, { path: 'requests' });
  await expect(getText(page, '17 vacation days left')).toBeVisible();
  await openTab(page, 'Approved');
  await getButton(page, /^19–23 Oct 2026/).click();
  await getButton(page, 'Cancel leave').click();
  await submitRequestForm(page);
  await expect(getButton(page, /Pending.*Leave cancellation/)).toBeVisible();
  await expect(getButton(page, 'Cancel leave')).toBeHidden();

  const [cancellation] = await listRequests(manager, 'status=pending');
  await manager.api.post(`/requests/${cancellation.id}/approve`);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Cancelled.*Vacation/)).toBeVisible();
  await expect(getText(page, '22 vacation days left')).toBeVisible();
});

test('a pending request is withdrawn from Home', async ({
  openApp,
  organization: { employee },
}) => {
  await seedRequest(employee, EXPENSE);
  const page = await openApp(employee);
  await getButton(page, /^€42\.50/).click();
  await getButton(page, 'Withdraw').click();
  await getButton(getDialog(page), 'Withdraw').click();

  await expect(getText(page, /^Withdrawn on 6 Oct 2026/)).toBeVisible();
  await expect(getButton(page, 'Withdraw')).toBeHidden();
});

test('the form offers only the types of the modules that are on', async ({
  openApp,
  organization: { employee, admin },
}) => {
  await admin.api.patch('/company', { modules: ['expenses'] });
  const page = await openApp(employee, { path: 'requests/new' });
  await expect(page.getByRole('radio')).toHaveText([/Expense/, /Allowance/]);
});
