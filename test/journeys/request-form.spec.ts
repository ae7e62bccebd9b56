import { MAX_FILE_BYTES } from '@shiftlark/domain/limits';
import { fillField, getButton, getText } from '../support/actions';
import { attachFile, createPdfFile } from '../support/attachments';
import { expect, test as journeyTest } from '../support/fixtures';
import { listRequests, submitRequestForm } from '../support/request-actions';

const test = journeyTest.extend({
  /** An expense form with its amount typed. */
  formPage: async ({ openApp, organization }, provide) => {
    const page = await openApp(organization.employee, { path: 'requests/new?type=expense' });
    await fillField(page, 'Amount', '42,50');
    await provide(page);
  },
});

const isUploadUrl = (url) => url.pathname === '/files';

test('a failed upload blocks the submit and is retried alone', async ({
  formPage: page,
  organization,
}) => {
  const uploadedNames = [];
  await page.route(isUploadUrl, (route) => {
    const name = new URL(route.request().url()).searchParams.get('name');
    const shouldFail = name === 'Hotel.pdf' && !uploadedNames.includes(name);
    uploadedNames.push(name);
    return shouldFail ? route.abort() : route.continue();
  });
  await attachFile(page, 'PDF', [
    await createPdfFile('Taxi.pdf'),
    await createPdfFile('Hotel.pdf'),
  ]);
  await getButton(page, 'Submit request').click();
  await expect(getText(page, 'A file was not uploaded. Retry it or remove it.')).toBeVisible();

  await getButton(page, 'Retry Hotel.pdf').click();
  await submitRequestForm(page);
  expect(uploadedNames.sort()).toEqual(['Hotel.pdf', 'Hotel.pdf', 'Taxi.pdf']);
  expect(await listRequests(organization.employee)).toMatchObject([
    { amount: '42.50', attachments: [expect.anything(), expect.anything()] },
  ]);
});

test('a file over 10 MB is refused, and the form submits once it is removed', async ({
  formPage: page,
  organization,
}) => {
  const buffer = Buffer.alloc(MAX_FILE_BYTES + 1);
  await attachFile(page, 'PDF', { name: 'Scan.pdf', mimeType: 'application/pdf', buffer });
  await expect(
    getText(page, 'This file is larger than 10 MB. Choose a smaller one.'),
  ).toBeVisible();

  await getButton(page, 'Remove Scan.pdf').click();
  await submitRequestForm(page);
  expect(await listRequests(organization.employee)).toMatchObject([{ attachments: [] }]);
});

test('a submit waits for a file that is still uploading', async ({
  formPage: page,
  organization,
}) => {
  const pausedRoutes = [];
  await page.route(isUploadUrl, (route) => pausedRoutes.push(route));
  await attachFile(page, 'PDF', await createPdfFile('Taxi.pdf'));
  await expect.poll(() => pausedRoutes.length).toBe(1);
  await getButton(page, 'Submit request').click();
  await expect(getButton(page, 'Submit request')).toBeDisabled();

  await pausedRoutes[0].continue();
  await expect
    .poll(() => listRequests(organization.employee))
    .toMatchObject([{ attachments: [{ name: 'Taxi.pdf' }] }]);
});

test('an offline submit is refused, and the kept form is sent on retry', async ({
  formPage: page,
  organization,
}) => {
  await page.context().setOffline(true);
  await getButton(page, 'Submit request').click();
  await expect(getText(page, /^You are offline/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('42,50');

  await page.context().setOffline(false);
  await getButton(page, 'Retry').click();
  await expect.poll(() => listRequests(organization.employee)).toMatchObject([{ amount: '42.50' }]);
});

test('leaving a filled form asks first', async ({ formPage: page }) => {
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('42,50');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getText(page, 'Hello, Eva')).toBeVisible();
});

test('a calendar that fails to download can be retried', async ({ openApp, organization }) => {
  const page = await openApp(organization.employee);
  await page.route('**/MonthGrid-*.js', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Ask for vacation').click();

  await getButton(page, 'Retry').click();

  await expect(page.getByRole('checkbox', { name: '19 October' })).toBeVisible();
});

test('the currency field says when its list cannot be loaded', async ({
  openApp,
  organization,
}) => {
  const page = await openApp(organization.employee);
  await page.route('**/currencies*', (route) => route.abort());
  await getButton(page, /expense/i).click();

  await expect(getText(page, 'The other choices could not be loaded.')).toBeVisible();
});
