import { getButton, getText } from '../support/actions';
import { listClocks, queueClockIn } from '../support/clock-actions';
import { expect } from '../support/fixtures';
import { defineScenes } from '../support/scenes';

async function getMarkedClockPath({ employee }) {
  const clocks = await listClocks(employee);
  return `clocks/${clocks.find((clock) => clock.needsConfirmation).id}`;
}

/** Changes the company as this page sees it, because scenes share the demo company. */
async function overrideCompany(page, values) {
  await page.route('**/me', async (route) => {
    const profile = await (await route.fetch()).json();
    await route.fulfill({ json: { ...profile, company: { ...profile.company, ...values } } });
  });
  await page.reload({ waitUntil: 'networkidle' });
}

defineScenes([
  { name: 'home', persona: 'employee', hasStates: true },
  { name: 'home-manager', persona: 'manager' },
  {
    name: 'home-tiles',
    persona: 'admin',
    prepareScreen: (page) => getButton(page, 'Projects').focus(),
  },
  {
    name: 'home-pending-sync',
    persona: 'employee',
    contextOptions: { permissions: [] },
    async prepareScreen(page) {
      await overrideCompany(page, { photoRequired: false });
      await queueClockIn(page);
    },
  },
  {
    name: 'home-needs-attention',
    persona: 'employee',
    async prepareScreen(page) {
      const json = {
        code: 'clock_photo_required',
        message: 'Your company requires a photo with each clock.',
      };
      await page.route('**/clock-events', (route) => route.fulfill({ status: 422, json }));
      await overrideCompany(page, { photoRequired: false });
      await getButton(page, 'Clock In').click();
      await expect(getText(page, '1 clock needs attention')).toBeVisible();
    },
  },
  {
    name: 'clock-capture',
    persona: 'employee',
    async prepareScreen(page) {
      await overrideCompany(page, { photoRequired: true });
      await getButton(page, 'Clock In').click();
      await expect(getButton(page, 'Take photo')).toBeEnabled();
    },
  },
  {
    name: 'clock-location-blocked',
    persona: 'employee',
    contextOptions: { permissions: [] },
    async prepareScreen(page) {
      await overrideCompany(page, { photoRequired: true, locationRequired: true });
      await getButton(page, 'Clock In').click();
      await expect(getButton(page, 'Retry')).toBeVisible();
    },
  },
  { name: 'my-clocks', persona: 'employee', path: 'clocks', hasStates: true },
  {
    name: 'member-clocks',
    persona: 'manager',
    path: ({ employee }) => `members/${employee.id}/clocks?date=2026-09-29`,
  },
  {
    name: 'clock-photo',
    persona: 'employee',
    path: async ({ employee }) => `clocks/${(await listClocks(employee))[0].id}`,
  },
  { name: 'clock-detail', persona: 'manager', path: getMarkedClockPath },
  {
    name: 'clock-void',
    persona: 'manager',
    path: getMarkedClockPath,
    prepareScreen: (page) => getButton(page, 'Void').click(),
  },
]);
