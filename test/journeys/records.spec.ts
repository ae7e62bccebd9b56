import { postRecord } from '../../server/test/support/sample-records';
import {
  chooseOption,
  fillField,
  getButton,
  getDialog,
  getText,
  openTab,
} from '../support/actions';
import { attachFile, createPdfFile } from '../support/attachments';
import { expect, test } from '../support/fixtures';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

async function deleteOpenRecord(page) {
  await getButton(page, 'Delete').click();
  await getButton(getDialog(page), 'Delete').click();
}

test('acceptance check 10: a document that expires in 30 days alerts the manager and the employee once', async ({
  openApp,
  server,
  organization: { manager, employee },
}) => {
  const managerPage = await openApp(manager);
  await getButton(managerPage, 'Employee documents').click();
  await getButton(managerPage, /^Eva Pinto/).click();
  await getButton(managerPage, 'Add document').first().click();
  await attachFile(managerPage, 'PDF', await createPdfFile('Permit.pdf'));
  await fillField(managerPage, 'Title', 'Work permit');
  await fillField(managerPage, 'Expiry date', '2026-11-05');
  await getButton(managerPage, 'Save').click();
  await expect(getButton(managerPage, /^Work permit/)).toContainText('Expires in 30 days');

  await server.runJob('expiry');
  await server.runJob('expiry');

  for (const member of [manager, employee]) {
    const page = await openApp(member);
    await openTab(page, 'Alerts');
    const alerts = getText(page, 'document “Work permit” expires on 5 Nov 2026');
    await expect(alerts).toHaveCount(1);
    await alerts.click();
    await expect(getHeading(page, 'Work permit')).toBeVisible();
  }
});

test('a manager renews an expired document with a new file, a new title and no expiry', async ({
  openApp,
  organization: { manager, employee },
}) => {
  await postRecord('documents', manager, employee, { expiresOn: '2026-10-01' });
  const page = await openApp(manager, { path: 'employee-documents' });
  await openTab(page, 'To renew (1)');
  await getButton(page, /^Passport Eva Pinto .*Expired/).click();

  await getButton(page, 'Edit or replace').click();
  await attachFile(page, 'PDF', await createPdfFile('Card.pdf'));
  await fillField(page, 'Title', 'Residence card');
  await getButton(page, 'Clear Expiry date').click();
  await getButton(page, 'Save').click();

  await expect(getHeading(page, 'Residence card')).toBeVisible();
  await expect(getButton(page, /^Card\.pdf/)).toBeVisible();
  await expect(getText(page, 'Does not expire')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Nothing to renew')).toBeVisible();
});

test('an edit keeps what someone else changed while the form was open', async ({
  openApp,
  organization: { admin, manager, employee },
}) => {
  const { id } = (await postRecord('documents', manager, employee)).body;
  const page = await openApp(manager, { path: `documents/${id}` });
  await getButton(page, 'Edit or replace').click();
  await fillField(page, 'Title', 'Residence card');
  await admin.api.patch(`/documents/${id}`, { expiresOn: '2030-05-01' });

  await getButton(page, 'Save').click();

  await expect(getHeading(page, 'Residence card')).toBeVisible();
  await expect(getText(page, '1 May 2030')).toBeVisible();
});

test("a deleted document leaves the employee's open list", async ({
  openApp,
  organization: { manager, employee },
}) => {
  const { id } = (await postRecord('documents', manager, employee)).body;
  const employeePage = await openApp(employee, { path: 'documents' });
  await expect(getButton(employeePage, /^Passport/)).toBeVisible();

  await deleteOpenRecord(await openApp(manager, { path: `documents/${id}` }));

  await expect(getText(employeePage, 'No documents yet')).toBeVisible();
});

test('an employee opens their PDF with a ticket, and cannot change it', async ({
  openApp,
  organization: { manager, employee },
}) => {
  const { file } = (await postRecord('documents', manager, employee)).body;
  const page = await openApp(employee);
  await getButton(page, 'Documents').click();
  await getButton(page, /^Passport/).click();

  const [response] = await Promise.all([
    page.context().waitForEvent('response', (response) => response.url().includes('ticket=')),
    getButton(page, new RegExp(`^${file.name}`)).click(),
  ]);

  expect(response.headers()['content-type']).toBe('application/pdf');
  expect(response.url()).not.toContain(employee.token);
  await expect(getButton(page, /^(Edit or replace|Delete)$/)).toHaveCount(0);
});

test('an admin adds, changes and removes a policy', async ({
  openApp,
  organization: { admin, employee },
}) => {
  const employeePage = await openApp(employee, { path: 'insurance' });
  const page = await openApp(admin, { path: 'company/insurance' });

  await getButton(page, 'Add policy').first().click();
  await chooseOption(page, 'Person', 'Eva Pinto');
  await fillField(page, 'Insurer', 'Tejo Saúde');
  await fillField(page, 'Policy number', 'TS-1');
  await fillField(page, 'Coverage', 'Dental care');
  await fillField(page, 'Expiry date', '2026-10-07');
  await getButton(page, 'Save').click();
  await expect(
    getButton(employeePage, /^Tejo Saúde Policy TS-1 Dental care Expires in 1 day/),
  ).toBeVisible();

  await getButton(page, /^Tejo Saúde/).click();
  await getButton(page, 'Edit policy').click();
  await fillField(page, 'Expiry date', '2027-10-07');
  await getButton(page, 'Save').click();
  await expect(getButton(employeePage, /Valid until 7 Oct 2027/)).toBeVisible();

  await deleteOpenRecord(page);
  await expect(getText(page, 'No policies yet')).toBeVisible();
});

test('an admin adds an allocation past 100% with a warning, lowers it and removes it', async ({
  openApp,
  organization: { admin, employee },
}) => {
  await postRecord('allocations', admin, employee, { percent: 60 });
  const page = await openApp(admin, { path: `projects?memberId=${employee.id}` });

  await getButton(page, 'Add allocation').click();
  await fillField(page, 'Project', 'Banquets');
  await fillField(page, 'Percentage', '70');
  await expect(getText(page, 'Projects add up to 130% on 6 Oct 2026.')).toBeVisible();
  await getButton(page, 'Save').click();

  await getButton(page, /^Banquets.*130% in total/).click();
  await getButton(page, 'Edit allocation').click();
  await fillField(page, 'Percentage', '40');
  await getButton(page, 'Save').click();
  await expect(getText(page, '40%')).toBeVisible();
  await expect(getText(page, 'Projects add up')).toBeHidden();

  await deleteOpenRecord(page);
  await expect(getButton(page, /^Terrace/)).toBeVisible();
  await expect(getButton(page, /^Banquets/)).toBeHidden();
});

test('a save that is retried after a lost answer adds one record', async ({
  openApp,
  organization: { admin, employee },
}) => {
  const page = await openApp(admin, { path: `projects/edit?memberId=${employee.id}` });
  await page.route('**/allocations', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await fillField(page, 'Project', 'Banquets');
  await fillField(page, 'Percentage', '70');

  await getButton(page, 'Save').click();
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Allocation saved').first()).toBeInViewport();
  expect((await employee.api.get('/allocations')).body.items).toHaveLength(1);
});
