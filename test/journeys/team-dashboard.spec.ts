import { countTaps, getButton, getDialog, getText, openTab } from '../support/actions';
import {
  postSelfClock,
  seedShift,
  selectRadio,
  toOctoberInstant,
} from '../support/attendance-actions';
import { expect, test } from '../support/fixtures';

const getRows = (page) => getButton(page, /^[^,]+, (In|Out|Absent|Not yet clocked)\b/);
const getSocketBanner = (page) => getText(page, /Live updates are interrupted/);

test('acceptance check 12: a manager sees only their team, and a clock within 5 s', async ({
  openApp,
  organization: { manager, employee },
}) => {
  const page = await openApp(manager, { path: 'team' });
  await expect(getRows(page)).toHaveText([/Caio Brandão/, /Eva Pinto/, /Marta Lopes/]);

  await postSelfClock(employee, 'in', toOctoberInstant(6, '09:00'));

  await expect(getButton(page, 'Eva Pinto, In, In at 09:00')).toBeVisible({ timeout: 5000 });
  await expect(page.getByRole('checkbox', { name: '1 In' })).toBeVisible();
});

test('one tap shows who is missing, first in the list and kept current', async ({
  openApp,
  server,
  setTime,
  organization: { manager, employee },
}) => {
  await seedShift(server, employee);
  await setTime(toOctoberInstant(6, '09:25'));
  const page = await openApp(manager);

  expect(await countTaps(page, () => openTab(page, 'Team'))).toBe(1);
  await expect(getRows(page).first()).toHaveText(/Eva Pinto.*2[56] min overdue/);

  await openTab(page, 'Home');
  await setTime(toOctoberInstant(6, '09:39:55'));
  await openTab(page, 'Team');
  await expect(getRows(page).first()).toContainText('40 min overdue');
});

test('a response that is older than a clock does not undo it', async ({
  openApp,
  organization: { manager, employee, colleague },
  server,
}) => {
  const page = await openApp(manager, { path: 'team' });
  await expect(getRows(page)).toHaveCount(3);
  await openTab(page, 'Home');
  await seedShift(server, colleague, { start: '14:00' });
  const { body: staleStatus } = await manager.api.get('/team-status');
  const heldRoutes = [];
  await page.route('**/team-status', (route) => heldRoutes.push(route));
  await openTab(page, 'Team');
  await expect.poll(() => heldRoutes).toHaveLength(1);

  await postSelfClock(employee, 'in', toOctoberInstant(6, '09:00'));
  await expect(getButton(page, /^Eva Pinto, In/)).toBeVisible();
  await heldRoutes[0].fulfill({ json: staleStatus });

  await expect(getRows(page)).toHaveText([/In at 09:00/, /Due 14:00/, /Day off/]);
});

test('without its socket the dashboard shows a banner and polls', async ({
  openApp,
  organization: { manager, employee },
}) => {
  const page = await openApp(manager, { path: 'team' });
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await expect(getSocketBanner(page)).toBeVisible();
  await expect(getRows(page)).toHaveCount(3);

  await postSelfClock(employee, 'in', toOctoberInstant(6, '09:00'));

  await expect(getButton(page, /^Eva Pinto, In/)).toBeVisible();
});

test("the banner's Retry reconnects the socket", async ({ openApp, organization }) => {
  const page = await openApp(organization.manager, { path: 'team' });
  let attemptCount = 0;
  await page.routeWebSocket(/socket\.io/, (socket) =>
    attemptCount++ === 0 ? socket.close() : socket.connectToServer(),
  );
  await page.reload();

  await getButton(page, 'Retry').click();

  await expect(getSocketBanner(page)).toBeHidden();
});

test("filters narrow the list, and a row opens that person's clocks", async ({
  openApp,
  organization: { admin, employee, otherEmployee },
}) => {
  await postSelfClock(employee, 'in', toOctoberInstant(6, '09:00'));
  await postSelfClock(otherEmployee, 'in', toOctoberInstant(6, '09:00'));
  const page = await openApp(admin, { path: 'team' });

  await page.getByRole('searchbox').fill('brandao');
  await expect(getRows(page)).toHaveText([/Caio Brandão/]);
  await getButton(page, 'Clear Search').click();

  await page.getByRole('checkbox', { name: '2 In' }).click();
  await expect(getRows(page)).toHaveText([/Eva Pinto/, /Olga Reis/]);

  await getButton(page, 'All teams').click();
  await selectRadio(getDialog(page), 'Reception');
  await expect(getRows(page)).toHaveText([/Olga Reis/]);

  await getRows(page).click();
  await expect(page.getByRole('heading', { name: 'Olga Reis' })).toBeVisible();
});
