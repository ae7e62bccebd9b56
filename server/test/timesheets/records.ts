import { randomUUID } from 'node:crypto';
import { clockEvents } from '../../src/db/tables/clock-events';
import { inconsistencies } from '../../src/db/tables/inconsistencies';
import { requests } from '../../src/db/tables/requests';
import { shifts } from '../../src/db/tables/shifts';

export const OCTOBER = 'from=2026-10-01&to=2026-10-31';
export const NOVEMBER = 'from=2026-11-01&to=2026-11-30';

const timezone = 'Europe/Lisbon';
const createdAt = '2026-09-01T00:00:00Z';

/** Returns functions that insert records of `member` directly, with any timestamps. */
export function createRecordWriter(server, member) {
  async function insertRow(table, values) {
    const row = { id: randomUUID(), memberId: member.id, ...values };
    await server.context.db.insert(table).values(row);
    return row;
  }

  const insertClock = (type, at, values = {}) =>
    insertRow(clockEvents, {
      type,
      at,
      timezone,
      source: 'self',
      createdBy: member.id,
      createdAt: at,
      ...values,
    });
  const insertRequest = (values) => insertRow(requests, { reason: '', createdAt, ...values });

  return {
    insertClock,
    insertRequest,
    insertPair: (inAt, outAt, outValues = {}) =>
      Promise.all([insertClock('in', inAt), insertClock('out', outAt, outValues)]),
    insertShift: (date, start, end, breakMinutes = 0) =>
      insertRow(shifts, { date, start, end, breakMinutes, timezone }),
    insertInconsistency: (values) => insertRow(inconsistencies, { createdAt, ...values }),
    insertPayment: (amount, values = {}) =>
      insertRequest({
        type: 'expense',
        amount,
        currency: 'EUR',
        status: 'approved',
        decidedAt: '2026-10-15T12:00:00Z',
        ...values,
      }),
  };
}
