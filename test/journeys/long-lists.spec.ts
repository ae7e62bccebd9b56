import { createSignedInMember } from '@shiftlark/dev/factories';
import { getButton } from '../support/actions';
import { postSelfClock, toOctoberInstant } from '../support/attendance-actions';
import { expect, test } from '../support/fixtures';

test('a scrolled dashboard stays virtualized while clocks reorder it', async ({
  openApp,
  server,
  organization: { admin, company },
}) => {
  const members = await Promise.all(
    Array.from({ length: 300 }, (_, index) =>
      createSignedInMember(server, company, { displayName: `Person ${100 + index}` }),
    ),
  );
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
