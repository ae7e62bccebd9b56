import { createOrganization } from '@shiftlark/dev/factories';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { runInTransaction } from '../src/core/transaction';
import { lockCompany } from '../src/db/queries/locks';
import { createDueAlerts } from '../src/services/records/expiry-alerts';
import { postSelfClock, toOctoberInstant } from './support/attendance';
import { listAlertTitles } from './support/sample-alerts';
import { postRecord } from './support/sample-records';
import { postShift } from './support/schedule';
import { startTestServer } from './support/server';

const WRITE_COUNT = 20;

const server = await startTestServer({ environment: { DATABASE_POOL_SIZE: '3' } });
let company, admin, manager, employee;
beforeEach(async () => {
  ({ company, admin, manager, employee } = await createOrganization(server));
});

/** Holds the lock during `operation`, as an import on another server does. */
function runWhileLocked(operation) {
  return runInTransaction(server.context, async ({ db }) => {
    await lockCompany(db, company.id);
    return operation(db);
  });
}

async function countBlockedConnections(db) {
  const { rowCount } = await db.execute(
    sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
  );
  return rowCount;
}

test.each([
  ['shifts', (index) => postShift(manager, employee, { date: `2026-11-${index + 10}` })],
  ['teams', (index) => admin.api.post('/teams', { name: `Team ${index}` })],
])('%s that wait for the lock leave a connection for clocks', async (_resource, postWrite) => {
  let writes;
  const clockResponse = await runWhileLocked(async (db) => {
    writes = Array.from({ length: WRITE_COUNT }, (_, index) => postWrite(index));
    await expect.poll(() => countBlockedConnections(db)).toBeGreaterThan(0);
    return postSelfClock(employee, 'in', toOctoberInstant(6, '09:00'));
  });

  const responses = [clockResponse, ...(await Promise.all(writes))];
  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([201]));
});

test('the expiry job does not need the lock', async () => {
  await postRecord('policies', admin, employee, { expiresOn: '2026-10-20' });
  await runWhileLocked(() => createDueAlerts(server.context, company, '2026-10-06'));
  expect(await listAlertTitles(employee)).toHaveLength(1);
});
