import { defineDocsImage } from '../support/scenes';

defineDocsImage('screens', [
  { persona: 'manager' },
  { persona: 'manager', path: 'team' },
  { persona: 'manager', path: 'approvals' },
  { persona: 'employee', path: 'schedule', contextOptions: { colorScheme: 'dark' } },
]);

defineDocsImage('desktop', [
  {
    persona: 'manager',
    path: 'roster',
    contextOptions: { viewport: { width: 1360, height: 900 } },
  },
]);
