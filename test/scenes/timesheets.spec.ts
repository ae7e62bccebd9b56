import { getButton } from '../support/actions';
import { defineScenes } from '../support/scenes';

const getSeptemberPath = ({ employee }) =>
  `timesheets/${employee.id}?from=2026-09-01&to=2026-09-30`;

const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());

defineScenes([
  { name: 'timesheets-overview', persona: 'admin', path: 'timesheets', hasStates: true },
  {
    name: 'timesheets-people',
    persona: 'manager',
    path: 'timesheets',
    async prepareScreen(page) {
      await getButton(page, 'Previous').click();
      await getButton(page, / Worked /)
        .first()
        .waitFor();
      await page.getByRole('img', { name: 'Hours worked by day' }).waitFor();
      await scrollToHeading(page, 'People');
    },
  },
  {
    name: 'timesheets-period',
    persona: 'manager',
    path: 'timesheets',
    prepareScreen: (page) => getButton(page, 'This month').click(),
  },
  {
    name: 'timesheets-export',
    persona: 'manager',
    path: 'timesheets',
    prepareScreen: (page) => getButton(page, 'Export').click(),
  },
  {
    name: 'timesheets-member',
    persona: 'employee',
    path: ({ employee }) => `timesheets/${employee.id}`,
  },
  {
    name: 'timesheets-days',
    persona: 'employee',
    path: getSeptemberPath,
    prepareScreen: (page) => scrollToHeading(page, 'Days'),
  },
]);
