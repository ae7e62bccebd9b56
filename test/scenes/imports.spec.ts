import { getButton, getText } from '../support/actions';
import { pickCsvFile } from '../support/import-actions';
import { signInToNewCompany } from '../support/people-actions';
import { defineScenes } from '../support/scenes';

const PEOPLE_LINES = [
  'Full name,Work e-mail,Role,Department,Locker',
  'Rita Sol,rita.sol@example.test,Manager,Laundry,14',
  'Nuno Dias,nuno.dias@example.test,Employee,Laundry,15',
];

function definePreviewScene(name, kind, listLines) {
  return {
    name,
    persona: 'admin',
    path: `import/${kind}`,
    async prepareScreen(page, { demo }) {
      await pickCsvFile(page, listLines(demo));
      await getText(page, /^(How the file is read|This file has no rows)/).waitFor();
    },
  };
}

defineScenes([
  { name: 'import-start', persona: 'admin', path: 'import/people' },
  definePreviewScene('import-preview', 'people', () => PEOPLE_LINES),
  definePreviewScene('import-errors', 'people', () => [
    ...PEOPLE_LINES,
    'Vera Cruz,vera.example.test,Astronaut,Laundry,16',
  ]),
  definePreviewScene('import-question', 'shifts', ({ employee }) => [
    'E-mail,Date,Start,End',
    `${employee.email},03/04/2027,09:00,17:00`,
  ]),
  definePreviewScene('import-refused', 'people', () => PEOPLE_LINES.slice(0, 1)),
  {
    name: 'import-result',
    async prepareScreen(page, fixtures) {
      await signInToNewCompany(page, fixtures);
      await getButton(page, /^Or import everyone/).click();
      await pickCsvFile(page, PEOPLE_LINES);
      await getButton(page, 'Import 2 people').click();
      await getText(page, '2 people imported').waitFor();
    },
  },
]);
