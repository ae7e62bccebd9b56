import { fillField, getButton, getDialog, getText, openTab, signIn } from '../support/actions';
import { attachFile, createPdfFile } from '../support/attachments';
import { expect, test as journeyTest } from '../support/fixtures';
import { createTeam, inviteToTeam, joinCompany } from '../support/people-actions';
import { submitRequestForm, tapCalendarDays } from '../support/request-actions';
import { START_INSTANT, startJourneyServer } from '../support/server';

const test = journeyTest.extend({
  /** A server of its own, because the worker's database holds the records of earlier journeys. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  emptyServer: async ({}, provide) => {
    const server = await startJourneyServer();
    server.setTime(START_INSTANT);
    await provide(server);
    await server.stop();
  },
});

test('a company is created and run from an empty database with only the screens', async ({
  emptyServer,
  openApp,
}) => {
  test.slow();
  const openDevice = () => openApp(undefined, { serverUrl: emptyServer.url });
  const adminPage = await openDevice();
  const managerPage = await openDevice();
  const employeePage = await openDevice();

  await test.step('the admin creates the company', async () => {
    await signIn(adminPage, emptyServer, 'rita@example.test');
    await openTab(adminPage, 'Create');
    await fillField(adminPage, 'Company name', 'Padaria Sol');
    await fillField(adminPage, 'Your name', 'Rita Sol');
    await getButton(adminPage, 'Create company').click();
  });

  await test.step('a manager and an employee are invited into a team and join', async () => {
    await getButton(adminPage, /^Create a team/).click();
    await createTeam(adminPage, 'Bakery');
    await joinCompany(
      managerPage,
      emptyServer,
      await inviteToTeam(adminPage, 'Marta Lopes', 'Manager'),
    );
    await joinCompany(
      employeePage,
      emptyServer,
      await inviteToTeam(adminPage, 'Nuno Dias', 'Employee'),
    );
    await expect(getText(employeePage, 'Hello, Nuno')).toBeVisible();
  });

  await test.step('the manager rosters the employee', async () => {
    await getButton(managerPage, 'Roster').click();
    await getButton(managerPage, 'Nuno Dias, Tue, 6 Oct, No shift').click();
    await getDialog(managerPage).getByLabel('End', { exact: true }).fill('15:00');
    await getButton(managerPage, 'Save').click();
    await expect(getText(employeePage, 'Shift now, 09:00–15:00')).toBeVisible();
    await getButton(managerPage, 'Back').click();
  });

  await test.step('the employee clocks in and the manager sees it', async () => {
    await getButton(employeePage, 'Clock In').click();
    await openTab(managerPage, 'Team');
    await expect(getButton(managerPage, /^Nuno Dias/)).toContainText(/In at 09:0\d/);
    await openTab(managerPage, 'Home');
  });

  await test.step('the employee asks for vacation and the manager approves it', async () => {
    await getButton(employeePage, 'Ask for vacation').click();
    await tapCalendarDays(employeePage, '19 October', '23 October');
    await submitRequestForm(employeePage);
    await getButton(managerPage, /^Approvals/).click();
    await getButton(managerPage.getByRole('main'), 'Approve: Vacation, Nuno Dias').click();
    await employeePage.goto(`${emptyServer.url}/app/alerts`);
    await expect(
      getButton(employeePage.getByRole('main'), /^Marta Lopes approved your vacation/),
    ).toBeVisible();
    await managerPage.goBack();
  });

  await test.step('the manager uploads a document and the employee sees it', async () => {
    await getButton(managerPage, 'Employee documents').click();
    await getButton(managerPage, /^Nuno Dias/).click();
    await getButton(managerPage, 'Add document').first().click();
    await attachFile(managerPage, 'PDF', await createPdfFile('contract.pdf'));
    await fillField(managerPage, 'Title', 'Work contract');
    await getButton(managerPage, 'Save').click();
    await openTab(employeePage, 'Home');
    await getButton(employeePage, 'Documents').click();
    await expect(getText(employeePage, 'Work contract')).toBeVisible();
  });
});
