import { getButton } from '../support/actions';
import { expect } from '../support/fixtures';
import { getNotification } from '../support/notifications';
import { defineScenes } from '../support/scenes';

/** Makes a refresh return a copy of one of the demo's alerts, since a scene must not add records. */
async function showRequestNotification(page, { demo: { manager } }) {
  const appUrl = page.url();
  await page.waitForFunction(
    (id) => `shiftlark/localPush/tokens/${id}` in localStorage,
    manager.id,
  );
  await page.goto('about:blank');
  const { items } = (await manager.api.get('/alerts?unread=true')).body;
  const alert = { ...items.find(({ kind }) => kind === 'request_new'), id: 'copy' };
  await page.route('**/alerts?unread=true&limit=500', (route) =>
    route.fulfill({ json: { items: [alert] } }),
  );
  // A hidden page pauses the banner's timer.
  await page.addInitScript(() =>
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' }),
  );
  await page.goto(appUrl);
  await expect(getButton(getNotification(page), /^Approve/)).toBeVisible();
}

/** Changes only the profile that this page receives, since a scene must not change the demo. */
async function turnModulesOff(page, { demo: { employee } }) {
  const profile = (await employee.api.get('/me')).body;
  const json = { ...profile, company: { ...profile.company, modules: [] } };
  await page.route('**/me', (route) => route.fulfill({ json }));
  await page.reload();
  await page.getByText('Nothing to notify you of').waitFor();
}

defineScenes([
  { name: 'alerts', persona: 'manager', path: 'alerts', hasStates: true },
  { name: 'notification-banner', persona: 'manager', prepareScreen: showRequestNotification },
  { name: 'notification-preferences', persona: 'employee', path: 'profile/notifications' },
  {
    name: 'notification-preferences-empty',
    persona: 'employee',
    path: 'profile/notifications',
    prepareScreen: turnModulesOff,
  },
  { name: 'privacy', persona: 'employee', path: 'profile/privacy' },
  {
    name: 'delete-account',
    persona: 'employee',
    path: 'profile/privacy',
    prepareScreen: (page) => getButton(page, /^Delete account/).click(),
  },
  { name: 'audit-trail', persona: 'admin', path: 'audit-trail', hasStates: true },
  {
    name: 'audit-trail-dates',
    persona: 'admin',
    path: 'audit-trail',
    prepareScreen: (page) => getButton(page, 'Any date').click(),
  },
]);
