import { randomUUID } from 'node:crypto';
import { createOrganization } from '@shiftlark/dev/factories';
import { selectCompany } from '../../src/db/queries/companies';
import { requests } from '../../src/db/tables/requests';
import { shifts } from '../../src/db/tables/shifts';
import { nightlyJobs } from '../../src/jobs/nightly';
import { judgeDate } from '../../src/services/inconsistencies/judging';

/** An instant in early October 2026 in Lisbon: `toOctoberInstant(6, '09:00')`. */
export function toOctoberInstant(day, time) {
  return new Date(`2026-10-${String(day).padStart(2, '0')}T${time}+01:00`).toISOString();
}

/** The nightly job's first run starts at the company's creation. */
export function createRecentOrganization(server, values = {}) {
  return createOrganization(server, { createdAt: '2026-10-01T00:00:00.000Z', ...values });
}

export function buildSelfClock(member, type, at, values = {}) {
  const position = { lat: 38.7223, lng: -9.1393, accuracyM: 12 };
  return {
    id: randomUUID(),
    memberId: member.id,
    type,
    at,
    source: 'self',
    ...position,
    ...values,
  };
}

export function postSelfClock(member, type, at, values = {}) {
  return member.api.post('/clock-events', buildSelfClock(member, type, at, values));
}

export function postUnlocatedClock(member, type, at) {
  return postSelfClock(member, type, at, { lat: null, lng: null, accuracyM: null });
}

export function buildManualClock(member, type, at) {
  return { id: randomUUID(), memberId: member.id, type, at, source: 'manual', reason: 'Forgot' };
}

export function postManualClock(manager, member, type, at) {
  return manager.api.post('/clock-events', buildManualClock(member, type, at));
}

export async function seedShift(server, member, values = {}) {
  await server.context.db.insert(shifts).values({
    memberId: member.id,
    date: '2026-10-06',
    start: '09:00',
    end: '18:00',
    breakMinutes: 0,
    timezone: 'Europe/Lisbon',
    ...values,
  });
}

export async function seedApprovedLeave(server, member, values) {
  await server.context.db.insert(requests).values({
    id: randomUUID(),
    memberId: member.id,
    reason: 'Leave',
    status: 'approved',
    createdAt: '2026-01-01T00:00:00.000Z',
    ...values,
  });
}

/** The scheduled run, as the queue starts it for one company. */
export async function runNightlyAt(server, company, instant) {
  server.setTime(instant);
  await nightlyJobs[0].runFromQueue(server.context, { companyId: company.id });
}

export async function runNightlyManually(server, company, date) {
  await judgeDate(server.context, await selectCompany(server.context.db, company.id), date);
}

export async function listInconsistencies(viewer, query = 'status=open') {
  return (await viewer.api.get(`/inconsistencies?${query}`)).body.items;
}

/** The open items that `viewer` sees, as sorted `date kind` labels. */
export async function listOpenLabels(viewer) {
  return (await listInconsistencies(viewer)).map(({ date, kind }) => `${date} ${kind}`).sort();
}

export async function listStoredClocks(member) {
  return (await member.api.get('/clock-events')).body.items;
}

/** The days of 2026 with worked time, as minutes by date. */
export async function getWorkedMinutes(member) {
  const { body } = await member.api.get('/work-days?from=2026-01-01&to=2026-12-31');
  const workedDays = body.items.filter((day) => day.workedMinutes > 0);
  return Object.fromEntries(workedDays.map((day) => [day.date, day.workedMinutes]));
}
