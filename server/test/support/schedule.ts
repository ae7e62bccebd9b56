import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { auditEntries } from '../../src/db/tables/audit-entries';
import { requests } from '../../src/db/tables/requests';
import { recordVacationCost } from '../../src/services/leave/leave-days';

export const DAY_SHIFT = { start: '09:00', end: '17:00', breakMinutes: 60 };
export const NIGHT_SHIFT = { start: '22:00', end: '08:00', breakMinutes: 0 };

export function postShift(caller, member, values = {}) {
  return caller.api.post('/shifts', {
    memberId: member.id,
    date: '2026-10-12',
    ...DAY_SHIFT,
    ...values,
  });
}

export async function createShift(caller, member, values = {}) {
  const { status, body } = await postShift(caller, member, values);
  expect(status).toBe(201);
  return body;
}

export async function listShifts(member) {
  return (await member.api.get('/shifts?from=2026-01-01&to=2026-12-31')).body.items;
}

export async function createHoliday(admin, date, name = 'Town festival') {
  const { status, body } = await admin.api.post('/holidays', { date, name });
  expect(status).toBe(201);
  return body;
}

/** Stores an approved vacation with its cost, unless `values` says otherwise. */
export async function insertLeave({ context }, company, member, startDate, endDate, values = {}) {
  const leave = {
    id: randomUUID(),
    memberId: member.id,
    type: 'vacation',
    status: 'approved',
    startDate,
    endDate,
    reason: '',
    createdAt: '2026-01-01T00:00:00.000Z',
    ...values,
  };
  await context.db.insert(requests).values(leave);
  if (leave.type === 'vacation' && leave.status === 'approved') {
    await recordVacationCost(context, company, leave);
  }
  return leave;
}

export async function listAuditedChanges({ context }, entityId, action) {
  const entries = await context.db
    .select()
    .from(auditEntries)
    .where(and(eq(auditEntries.entityId, entityId), eq(auditEntries.action, action)));
  return entries.flatMap(({ changes }) => changes);
}
