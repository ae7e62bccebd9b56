import { expect } from '@playwright/test';
import { getButton, getText } from './actions';
import { postSelfClock } from './attendance-actions';

/** Stores a self clock at `localTime`, which is Lisbon summer time such as "2026-10-06T08:00". */
export async function seedClock(member, type, localTime, values) {
  const { status, body } = await postSelfClock(member, type, `${localTime}:00+01:00`, values);
  expect(status).toBe(201);
  return body;
}

/** Newest first. */
export async function listClocks(member, viewer = member) {
  return (await viewer.api.get(`/clock-events?memberId=${member.id}`)).body.items;
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name });
}

/** Makes the server unreachable for everything but the app's files. Resolves to the inverse action. */
export async function blockApi(page) {
  await page.context().route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  return () => page.context().unrouteAll();
}

/** Leaves a clock-in pending. Resolves to a function that makes the server reachable again. */
export async function queueClockIn(page) {
  await expect(getHeading(page, 'Not clocked in')).toBeVisible();
  const unblockApi = await blockApi(page);
  await getButton(page, 'Clock In').click();
  await expect(getText(page, '1 clock pending sync')).toBeVisible();
  return unblockApi;
}
