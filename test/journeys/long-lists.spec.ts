import { createSignedInMember } from '@shiftlark/dev/factories';
import { fillField, getButton, getText } from '../support/actions';
import { postSelfClock, toOctoberInstant } from '../support/attendance-actions';
import { expect, test } from '../support/fixtures';
import { EXPENSE, seedRequest } from '../support/request-actions';

/** Their names run from "Person 100" upwards. */
function createNumberedMembers(server, company, memberCount) {
  return Promise.all(
    Array.from({ length: memberCount }, (_, index) =>
      createSignedInMember(server, company, { displayName: `Person ${100 + index}` }),
    ),
  );
}

test('a scrolled dashboard stays virtualized while clocks reorder it', async ({
  openApp,
  server,
  organization: { admin, company },
}) => {
  const members = await createNumberedMembers(server, company, 300);
  const page = await openApp(admin, { path: 'team' });
  const rows = getButton(page, /^Person \d+/);
  for (const name of [/^Person 110/, /^Person 125/, /^Person 140/])
    await getButton(page, name).scrollIntoViewIfNeeded();

  for (const [index, member] of members.slice(-16).entries()) {
    await postSelfClock(member, 'in', toOctoberInstant(6, '09:00'));
    await expect(page.getByRole('checkbox', { name: `${index + 1} In` })).toBeVisible();
  }

  // Five screens of about nine rows.
  expect(await rows.count()).toBeLessThan(55);
});

test.describe('a scrolled timesheet table', () => {
  let page;

  test.beforeEach(async ({ openApp, server, organization: { admin, company } }) => {
    await createNumberedMembers(server, company, 130);
    page = await openApp(admin, { path: 'timesheets', viewport: { width: 1280, height: 800 } });
    for (let number = 100; number <= 220; number += 10)
      await getButton(page, new RegExp(`^Person ${number}`)).scrollIntoViewIfNeeded();
  });

  test('keeps its column headings in view', async () => {
    await expect(page.getByText('Person', { exact: true })).toBeInViewport();
  });

  test('unmounts its first rows', async () => {
    await expect(getButton(page, /^Person 120/)).toHaveCount(0);
  });
});

test.describe('a thread of 55 comments', () => {
  let page;
  let comments;

  async function sendReply(text) {
    await fillField(page, 'Reply', text);
    await getButton(page, 'Send reply').click();
    await expect(page.getByRole('textbox', { name: 'Reply' })).toBeEmpty();
  }

  test.beforeEach(async ({ openApp, server, organization: { employee } }) => {
    const targetId = await seedRequest(employee, EXPENSE);
    for (let number = 1; number <= 55; number++) {
      server.setTime(toOctoberInstant(6, `12:${String(number).padStart(2, '0')}`));
      await employee.api.post('/comments', {
        targetType: 'request',
        targetId,
        body: `Note ${number}`,
      });
    }
    page = await openApp(employee, { path: `requests/${targetId}` });
    comments = getText(page, /^Note \d+$/);
    await getText(page, 'Note 55').waitFor();
  });

  test('opens with the latest 20', async () => {
    await expect(comments).toHaveCount(20);
  });

  test('shows 20 earlier ones on request', async () => {
    await getButton(page, 'Show earlier comments').click();

    await expect(comments.first()).toHaveText('Note 16');
  });

  test('does not scroll to its end when earlier ones are shown', async () => {
    await page.getByRole('textbox', { name: 'Reply' }).focus();
    await expect(comments.last()).toBeInViewport({ ratio: 1 });
    await getButton(page, 'Show earlier comments').click();
    // Longer than a smooth scroll.
    await page.waitForTimeout(1000);

    await expect(comments.last()).not.toBeInViewport();
  });

  test('scrolls to a comment that is added', async () => {
    await sendReply('Note 56');

    await expect(getText(page, 'Note 56')).toBeInViewport();
  });

  test('hides none when one is added', async () => {
    await sendReply('Note 56');

    await expect(comments).toHaveCount(21);
  });
});
