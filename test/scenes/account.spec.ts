import { fillField, getButton, openTab, requestCode, signIn } from '../support/actions';
import { defineScenes } from '../support/scenes';

const NEW_EMAIL = 'rita.sol@example.test';

defineScenes([
  { name: 'sign-in' },
  {
    name: 'sign-in-code',
    async prepareScreen(page) {
      await requestCode(page, NEW_EMAIL);
      await fillField(page, 'Sign-in code', '482');
    },
  },
  { name: 'join-company', prepareScreen: (page, { server }) => signIn(page, server, NEW_EMAIL) },
  {
    name: 'create-company',
    async prepareScreen(page, { server }) {
      await signIn(page, server, NEW_EMAIL);
      await openTab(page, 'Create');
      await getButton(page, 'Create company').click();
    },
  },
  { name: 'not-found', persona: 'employee', path: 'no/such/screen' },
  { name: 'profile', persona: 'employee', path: 'profile' },
  {
    name: 'profile-language',
    persona: 'employee',
    path: 'profile',
    prepareScreen: (page) => getButton(page, /^Language/).click(),
  },
  {
    name: 'sign-out',
    persona: 'employee',
    path: 'profile',
    prepareScreen: (page) => getButton(page, 'Sign out').click(),
  },
]);
