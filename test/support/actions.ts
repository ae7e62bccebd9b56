import { expect } from '@playwright/test';

/** Screens under the top one stay in the page, hidden from roles but not from `getByText`. */
export function getText(page, text, options) {
  return page.getByText(text, options).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

/** Every dialog and sheet has this role. */
export function getDialog(page) {
  return page.getByRole('dialog');
}

export async function openTab(page, name) {
  const tab = page.getByRole('tab', { name });
  await tab.click();
  // A tab shows as selected at once, and changes the screen from a timer that precedes this one.
  await tab.page().evaluate(() => new Promise((resolve) => setTimeout(resolve)));
}

export async function fillField(page, name, text) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Opens the picker labelled `fieldLabel` and chooses an option from its sheet. */
export async function chooseOption(page, fieldLabel, optionName) {
  await getButton(page, new RegExp(`^${fieldLabel}:`)).click();
  await getDialog(page).getByRole('radio', { name: optionName }).click();
}

export async function requestCode(page, email) {
  await fillField(page, 'E-mail address', email);
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
}

/** Signs in on screen, with the code that arrives over SMTP. */
export async function signIn(page, server, email) {
  await requestCode(page, email);
  await fillField(page, 'Sign-in code', server.inbox.getSignInCode(email));
}

export async function signOut(page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getButton(getDialog(page), 'Sign out').click();
}

/** Counts the pointer presses that `page` receives while `performSteps` runs. */
export async function countTaps(page, performSteps) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await performSteps();
  return counter.evaluate((state) => state.tapCount);
}
