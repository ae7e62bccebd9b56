import { getButton, getDialog, getText } from '../support/actions';
import { signInToNewCompany } from '../support/people-actions';
import { defineScenes } from '../support/scenes';

const getManagerPath = ({ manager }) => `people/${manager.id}`;

defineScenes([
  { name: 'company-settings', persona: 'admin', path: 'company' },
  {
    name: 'company-modules',
    persona: 'admin',
    path: 'company',
    prepareScreen: (page) =>
      getText(page, 'Clocking').evaluate((heading) => heading.scrollIntoView()),
  },
  {
    name: 'company-module-off',
    persona: 'admin',
    path: 'company',
    prepareScreen: (page) => page.getByRole('switch', { name: 'Clock' }).click(),
  },
  {
    name: 'company-retention',
    persona: 'admin',
    path: 'company',
    prepareScreen: (page) => getButton(page, /^Erase selfies/).click(),
  },
  {
    name: 'company-setup',
    persona: 'admin',
    path: 'company',
    prepareScreen: (page) => getButton(page, /^Audit trail/).scrollIntoViewIfNeeded(),
  },
  { name: 'company-details', persona: 'admin', path: 'company/details' },
  { name: 'company-setup-guide', prepareScreen: signInToNewCompany },
  { name: 'company-people', persona: 'admin', path: 'people' },
  { name: 'company-person', persona: 'admin', path: getManagerPath },
  { name: 'company-edit-person', persona: 'admin', path: (demo) => `${getManagerPath(demo)}/edit` },
  {
    name: 'company-successor',
    persona: 'admin',
    path: getManagerPath,
    async prepareScreen(page) {
      await getButton(page, 'Deactivate').click();
      await getButton(getDialog(page), 'Deactivate').click();
      await getText(page, 'Who takes over?').waitFor();
    },
  },
  { name: 'company-teams', persona: 'admin', path: 'teams' },
  {
    name: 'company-new-team',
    persona: 'admin',
    path: 'teams',
    prepareScreen: (page) => getButton(page, 'New team').click(),
  },
  { name: 'company-team', persona: 'admin', path: ({ employee }) => `teams/${employee.teamId}` },
  { name: 'company-invites', persona: 'admin', path: 'invites', hasStates: true },
  { name: 'company-new-invite', persona: 'admin', path: 'invites/new' },
  {
    name: 'company-invite-code',
    persona: 'admin',
    path: 'invites',
    prepareScreen: (page) => getButton(page, /^Beatriz Leão/).click(),
  },
]);
