import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { getButton, getText } from './actions';

export const EXPENSE = { type: 'expense', amount: '42.50' };
export const ABSENCE = { type: 'absence', startDate: '2026-10-02', endDate: '2026-10-02' };
export const VACATION = { type: 'vacation', startDate: '2026-10-19', endDate: '2026-10-23' };

/** Submits a request through the API, and approves it if `approver` is given. */
export async function seedRequest(member, fields, approver) {
  const id = randomUUID();
  expect((await member.api.post('/requests', { id, ...fields })).status).toBe(201);
  if (approver) expect((await approver.api.post(`/requests/${id}/approve`)).status).toBe(200);
  return id;
}

export async function listRequests(viewer, query = '') {
  return (await viewer.api.get(`/requests?${query}`)).body.items;
}

export async function submitRequestForm(page) {
  await getButton(page, 'Submit request').click();
  await expect(getText(page, 'Request sent for approval')).toBeVisible();
}

/** Each of `dayNames` is in the calendar's open month, such as "19 October". */
export async function tapCalendarDays(page, ...dayNames) {
  for (const dayName of dayNames)
    await page.getByRole('checkbox', { name: `, ${dayName}` }).click();
}
