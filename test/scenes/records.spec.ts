import { getButton, openTab } from '../support/actions';
import { defineScenes } from '../support/scenes';

/** The steps of a scene that taps each named button in turn. */
function tapButtons(...names) {
  return async (page) => {
    for (const name of names) await getButton(page, name).click();
  };
}

const getDocumentsPath = ({ employee }) => `documents?memberId=${employee.id}`;

defineScenes([
  { name: 'records-documents', persona: 'employee', path: 'documents', hasStates: true },
  { name: 'records-by-person', persona: 'manager', path: 'employee-documents' },
  {
    name: 'records-to-renew',
    persona: 'manager',
    path: 'employee-documents',
    prepareScreen: (page) => openTab(page, 'To renew'),
  },
  {
    name: 'records-document-detail',
    persona: 'manager',
    path: getDocumentsPath,
    prepareScreen: tapButtons(/^Food hygiene/),
  },
  { name: 'records-document-form', persona: 'manager', path: 'documents/edit' },
  { name: 'records-insurance', persona: 'employee', path: 'insurance' },
  {
    name: 'records-policy-detail',
    persona: 'employee',
    path: 'insurance',
    prepareScreen: tapButtons(/^Tejo Saúde/),
  },
  { name: 'records-policy-form', persona: 'admin', path: 'insurance/edit' },
  { name: 'records-projects', persona: 'employee', path: 'projects' },
  { name: 'records-company-projects', persona: 'admin', path: 'company/projects', hasStates: true },
  {
    name: 'records-allocation-detail',
    persona: 'admin',
    path: 'company/projects',
    prepareScreen: tapButtons(/^Weddings.*120%/),
  },
  {
    name: 'records-allocation-form',
    persona: 'admin',
    path: 'company/projects',
    prepareScreen: tapButtons(/^Weddings.*120%/, 'Edit allocation'),
  },
]);
