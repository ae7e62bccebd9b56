import { chooseOption, getButton } from '../support/actions';
import { defineScenes } from '../support/scenes';

defineScenes([
  { name: 'leave-calendar', persona: 'admin', path: 'leave-calendar', hasStates: true },
  { name: 'holidays', persona: 'admin', path: 'holidays', hasStates: true },
  {
    name: 'holidays-fill',
    persona: 'admin',
    path: 'holidays',
    async prepareScreen(page) {
      await getButton(page, 'Fill in public holidays').click();
      await chooseOption(page, 'Country', 'Australia');
      await getButton(page, /^Region:/).waitFor();
    },
  },
  { name: 'vacation-balance', persona: 'employee', path: 'vacation-balance', hasStates: true },
  {
    name: 'vacation-adjustment',
    persona: 'admin',
    path: ({ employee }) => `vacation-balance?memberId=${employee.id}`,
    prepareScreen: (page) => getButton(page, 'Add: Adjustments').click(),
  },
  { name: 'vacation-settings', persona: 'admin', path: 'vacation-settings', hasStates: true },
  {
    name: 'vacation-weekdays',
    persona: 'admin',
    path: 'vacation-settings',
    prepareScreen: (page) => getButton(page, /^Working days/).click(),
  },
]);
