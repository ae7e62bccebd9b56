import { getButton, getText, openTab } from '../support/actions';
import { fillClockTime, saveClock, selectRadio } from '../support/attendance-actions';
import { defineScenes } from '../support/scenes';

async function getOpenItem(viewer, kind) {
  return (await viewer.api.get(`/inconsistencies?status=open&kind=${kind}`)).body.items[0];
}

async function getAddClockPath({ manager }) {
  const { memberId } = await getOpenItem(manager, 'missing_out');
  return `add-clock?memberId=${memberId}`;
}

const waitForSuggestion = (page) => getText(page, /^Counts/).waitFor();

defineScenes([
  { name: 'team-dashboard', persona: 'admin', path: 'team', hasStates: true },
  {
    name: 'team-dashboard-polling',
    persona: 'manager',
    path: 'team',
    async prepareScreen(page) {
      await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
      await page.reload();
      await getButton(page, 'Retry').waitFor();
      await page.getByRole('checkbox', { name: /Not yet clocked/ }).click();
    },
  },
  { name: 'inconsistencies', persona: 'manager', path: 'inconsistencies', hasStates: true },
  {
    name: 'inconsistencies-archived',
    persona: 'manager',
    path: 'inconsistencies',
    prepareScreen: (page) => openTab(page, 'Archived'),
  },
  {
    name: 'inconsistencies-archive-several',
    persona: 'manager',
    path: 'inconsistencies',
    async prepareScreen(page) {
      await getButton(page, 'Archive several').click();
      await getButton(page, 'Select all').click();
      await getButton(page, /^Archive \(/).click();
    },
  },
  {
    name: 'inconsistency-detail',
    persona: 'manager',
    path: async ({ manager }) =>
      `inconsistencies/${(await getOpenItem(manager, 'missing_out')).id}`,
  },
  {
    name: 'inconsistency-own',
    persona: 'employee',
    path: async ({ employee }) => `inconsistencies/${(await getOpenItem(employee, 'late_in')).id}`,
  },
  {
    name: 'add-clock',
    persona: 'manager',
    path: getAddClockPath,
    prepareScreen: waitForSuggestion,
  },
  {
    name: 'add-clock-confirmation',
    persona: 'manager',
    path: getAddClockPath,
    async prepareScreen(page) {
      await waitForSuggestion(page);
      await selectRadio(page, 'In');
      await selectRadio(page, 'Forgot');
      await saveClock(page);
      await getButton(page, 'Save anyway').waitFor();
    },
  },
  {
    name: 'add-clock-repeated-time',
    persona: 'manager',
    path: 'add-clock',
    prepareScreen: (page) => fillClockTime(page, '2025-10-26', '01:30'),
  },
  {
    name: 'new-correction',
    persona: 'employee',
    path: async ({ employee }) =>
      `new-correction?clockId=${(await employee.api.get('/clock-events')).body.items[0].id}`,
  },
]);
