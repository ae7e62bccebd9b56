import { expect } from '@playwright/test';
import { getDialog } from './actions';

/** Adds a shift through the API, by default on the Wednesday after the journeys' start. */
export async function postShift(manager, member, fields) {
  const shift = {
    memberId: member.id,
    date: '2026-10-07',
    start: '09:00',
    end: '17:00',
    ...fields,
  };
  expect((await manager.api.post('/shifts', shift)).status).toBe(201);
}

export async function listShifts(member) {
  return (await member.api.get('/shifts?from=2026-10-01&to=2026-12-31')).body.items;
}

export async function fillShiftTimes(page, start, end) {
  await getDialog(page).getByLabel('Start', { exact: true }).fill(start);
  await getDialog(page).getByLabel('End', { exact: true }).fill(end);
}
