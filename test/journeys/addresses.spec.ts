import { getButton, getText, signIn, signOut } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { EXPENSE, seedRequest } from '../support/request-actions';

test('a record survives a reload, with Home behind it', async ({
  openApp,
  organization: { employee },
}) => {
  const id = await seedRequest(employee, EXPENSE);
  const page = await openApp(employee);
  await getButton(page, /42\.50/).click();
  await expect(page).toHaveURL(new RegExp(`/app/requests/${id}$`));
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Expense' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Clock In')).toBeVisible();
});

test('a link opened while signed out continues after sign-in', async ({
  openApp,
  server,
  organization: { employee },
}) => {
  const id = await seedRequest(employee, EXPENSE);
  const page = await openApp(undefined, { path: `requests/${id}` });
  await signIn(page, server, employee.email);

  await expect(page.getByRole('heading', { name: 'Expense' })).toBeVisible();
});

test('the sign-in after a sign-out starts on Home', async ({ openApp, server, organization }) => {
  const page = await openApp(organization.employee);
  await signOut(page);
  await signIn(page, server, organization.colleague.email);

  await expect(page.getByRole('heading', { name: 'Hello, Caio' })).toBeVisible();
});

for (const [description, path] of [
  ['an unknown address', 'no/such/screen'],
  ["another role's address", 'company'],
  ['an address with a malformed id', 'requests/123'],
]) {
  test(`${description} is explained, and leads to Home`, async ({ openApp, organization }) => {
    const page = await openApp(organization.employee, { path });

    await expect(getText(page, 'This link cannot be opened')).toBeVisible();
    await getButton(page, 'Go to Home').click();
    await expect(getButton(page, 'Clock In')).toBeVisible();
  });
}
