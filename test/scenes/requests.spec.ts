import { fillField, getButton, getText, openTab } from '../support/actions';
import { attachFile, createPdfFile, createPhotoFile } from '../support/attachments';
import { listRequests, tapCalendarDays } from '../support/request-actions';
import { defineScenes } from '../support/scenes';

/** The path, ending in a request's id, of the demo employee's first request that matches `query`. */
function buildRequestPath(query, prefix = 'requests/') {
  return async ({ employee }) => prefix + (await listRequests(employee, query))[0].id;
}

/** Answers the thread's request itself, since a scene must not add records. */
async function showLongThread(page, { demo: { manager } }) {
  const items = Array.from({ length: 25 }, (_, index) => ({
    id: `comment-${index}`,
    authorId: manager.id,
    authorName: manager.displayName,
    body: 'Could you send the receipt as well?',
    at: '2026-10-05T09:00:00.000Z',
  }));
  await page.route('**/comments?*', (route) =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await page.reload();
  await getButton(page, 'Show earlier comments').scrollIntoViewIfNeeded();
}

defineScenes([
  { name: 'my-requests', persona: 'employee', path: 'requests', hasStates: true },
  { name: 'new-request', persona: 'employee', path: 'requests/new' },
  {
    name: 'new-request-currency',
    persona: 'employee',
    path: 'requests/new?type=expense',
    prepareScreen: (page) => getButton(page, /^Currency:/).click(),
  },
  {
    name: 'new-request-currency-failed',
    persona: 'employee',
    path: 'requests/new',
    async prepareScreen(page) {
      await page.route('**/currencies*', (route) => route.abort());
      await page.getByRole('radio', { name: 'Expense' }).click();
      await getText(page, 'The other choices could not be loaded.').waitFor();
    },
  },
  {
    name: 'request-long-thread',
    persona: 'employee',
    path: buildRequestPath('status=pending'),
    prepareScreen: showLongThread,
  },
  {
    name: 'new-request-vacation',
    persona: 'employee',
    path: 'requests/new?type=vacation',
    async prepareScreen(page) {
      await tapCalendarDays(page, '19 October', '22 October');
      await getText(page, /^Costs/).waitFor();
    },
  },
  {
    name: 'new-request-expense',
    persona: 'employee',
    path: 'requests/new?type=expense',
    async prepareScreen(page) {
      await fillField(page, 'Amount', '42.50');
      await attachFile(page, 'Camera', await createPhotoFile('Card slip.jpg'));
      await getText(page, 'Attached').waitFor();
      await page.route('**/files?*', (route) => route.abort());
      await attachFile(page, 'PDF', await createPdfFile('Market invoice.pdf'));
      await getButton(page, /^Retry/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'new-request-justification',
    persona: 'employee',
    path: 'requests/new?type=justification',
  },
  {
    name: 'new-request-cancellation',
    persona: 'employee',
    path: buildRequestPath(
      'type=vacation&status=approved',
      'requests/new?type=cancellation&linkedRequestId=',
    ),
  },
  {
    name: 'request-expense',
    persona: 'employee',
    path: buildRequestPath('type=expense&status=pending'),
  },
  { name: 'request-absence', persona: 'employee', path: buildRequestPath('type=absence') },
  {
    name: 'request-vacation',
    persona: 'manager',
    path: buildRequestPath('type=vacation&status=pending'),
  },
  { name: 'approvals', persona: 'manager', path: 'approvals', hasStates: true },
  {
    name: 'approvals-selection',
    persona: 'admin',
    path: 'approvals',
    async prepareScreen(page) {
      await getButton(page, 'Approve several').click();
      await page.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'approvals-reject',
    persona: 'manager',
    path: 'approvals',
    prepareScreen: (page) =>
      getButton(page, /^Reject:/)
        .first()
        .click(),
  },
  {
    name: 'approvals-decided',
    persona: 'manager',
    path: 'approvals',
    prepareScreen: (page) => openTab(page, 'Decided'),
  },
]);
