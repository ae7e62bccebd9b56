import { getButton, openTab } from '../support/actions';
import { defineScenes } from '../support/scenes';

async function previewEveryone(page) {
  await page.getByRole('radio', { name: 'Everyone' }).click();
  await getButton(page, /^People: \d+/).waitFor();
  await getButton(page, 'Preview').click();
  await page.getByRole('heading', { name: 'Preview' }).waitFor();
}

defineScenes([
  { name: 'schedule', persona: 'employee', path: 'schedule', hasStates: true },
  {
    name: 'schedule-report',
    persona: 'manager',
    path: ({ employee }) => `schedule?memberId=${employee.id}&date=2026-10-12`,
  },
  { name: 'roster', persona: 'admin', path: 'roster', hasStates: true },
  {
    name: 'roster-shift',
    persona: 'manager',
    path: 'roster',
    prepareScreen: (page) =>
      getButton(page, /^Eva Pinto, .*\d:\d/)
        .first()
        .click(),
  },
  { name: 'roster-pattern', persona: 'admin', path: 'roster/pattern' },
  {
    name: 'roster-rotation',
    persona: 'manager',
    path: 'roster/pattern',
    async prepareScreen(page) {
      await openTab(page, 'Rotation');
      await getButton(page, 'Add another shift').click();
    },
  },
  {
    name: 'roster-people',
    persona: 'admin',
    path: 'roster/pattern',
    async prepareScreen(page) {
      await getButton(page, /^People:/).click();
      await page.getByRole('checkbox', { name: 'Caio' }).click();
    },
  },
  {
    name: 'roster-preview',
    persona: 'admin',
    path: 'roster/pattern',
    prepareScreen: previewEveryone,
  },
  { name: 'roster-copy', persona: 'manager', path: 'roster/copy' },
  {
    name: 'roster-clear',
    persona: 'manager',
    path: 'roster/clear',
    prepareScreen: previewEveryone,
  },
]);
