import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

export const EXPENSE = { type: 'expense', amount: '42.50' };
export const ABSENCE = { type: 'absence', startDate: '2026-10-06', endDate: '2026-10-06' };
export const VACATION = { type: 'vacation', startDate: '2026-12-14', endDate: '2026-12-18' };

export function postRequest(member, fields) {
  return member.api.post('/requests', { id: randomUUID(), ...fields });
}

/** Returns the pending request. */
export async function submitRequest(member, fields) {
  const response = await postRequest(member, fields);
  expect(response).toMatchObject({ status: 201 });
  return response.body;
}

export function approveRequest(decider, request) {
  return decider.api.post(`/requests/${request.id}/approve`);
}

export function rejectRequest(decider, request, reason = 'No receipt') {
  return decider.api.post(`/requests/${request.id}/reject`, { reason });
}

export function withdrawRequest(member, request) {
  return member.api.post(`/requests/${request.id}/withdraw`);
}

/** Returns the approved request. */
export async function createApprovedRequest(member, decider, fields) {
  const response = await approveRequest(decider, await submitRequest(member, fields));
  expect(response).toMatchObject({ status: 200 });
  return response.body;
}

export async function getRequest(viewer, request) {
  return (await viewer.api.get(`/requests/${request.id}`)).body;
}

export async function listRequestIds(viewer, query = '') {
  const { body } = await viewer.api.get(`/requests?${query}`);
  return body.items.map(({ id }) => id);
}

/** What a response matches when `field` was refused with the error `code`. */
export function matchFieldError(field, code) {
  return { status: 422, body: { fields: { [field]: expect.any(String) }, code } };
}
