import { expect } from '@playwright/test';

/** The banner that shows an alert on the page. */
export function getNotification(page) {
  return page.getByRole('status', { name: 'Notification' });
}

/** Alerts from before a device's registration raise no notification on it. */
export async function waitForPushRegistration(member) {
  await expect
    .poll(async () => (await member.api.get('/me')).body.member.pushTokens)
    .not.toEqual([]);
}
