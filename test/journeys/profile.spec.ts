import { getButton, getText } from '../support/actions';
import { expect, test } from '../support/fixtures';

test("the app follows the device's language", async ({ openApp, organization }) => {
  const page = await openApp(organization.employee, { locale: 'es-MX' });
  await expect(getText(page, 'Hola, Eva')).toBeVisible();
});

test('a language chosen in Profile applies to screens and e-mails', async ({
  openApp,
  organization: { employee },
}) => {
  const page = await openApp(employee, { path: 'profile' });
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Português' }).click();

  await expect(getButton(page, 'Terminar sessão')).toBeVisible();
  await expect.poll(async () => (await employee.api.get('/me')).body.language).toBe('pt');
});

test('a dark appearance chosen in Profile survives a reload', async ({ openApp, organization }) => {
  const page = await openApp(organization.employee, { path: 'profile', colorScheme: 'light' });
  await getButton(page, /^Appearance/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(15, 23, 42)');
});
