import { randomUUID } from 'node:crypto';
import { createCompany, createSignedInMember } from '@shiftlark/dev/factories';
import { afterEach, expect, test, vi } from 'vitest';
import { insertInBulk } from '../../src/db/sql';
import { members } from '../../src/db/tables/members';
import { startTestServer } from '../support/server';
import { readPayrollRows } from './read-exports';
import { OCTOBER } from './records';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const company = await createCompany(server);
const admin = await createSignedInMember(server, company, { role: 'admin', displayName: 'Ada' });
const employees = Array.from({ length: 200 }, (_, index) => {
  const name = `member ${1000 + index}`;
  return {
    id: randomUUID(),
    companyId: company.id,
    email: `${index}@example.test`,
    displayName: name,
    searchName: name,
    role: 'employee',
  };
});
await insertInBulk(server.context.db, members, employees);

afterEach(() => vi.restoreAllMocks());

/** Fails the clock query of the chunk that contains `member`. */
function failClockQuery(member) {
  const { pool } = server.context;
  const runQuery = pool.query.bind(pool);
  vi.spyOn(pool, 'query').mockImplementation((query, values) =>
    query.text?.includes('clock_events') && values.flat().includes(member.id)
      ? Promise.reject(new Error('connection lost'))
      : runQuery(query, values),
  );
}

test('an export of several chunks has each member once, in order', async () => {
  const rows = await readPayrollRows(admin.api, 'csv', `${OCTOBER}&by=person`);
  expect(rows.map(({ Name }) => Name)).toEqual(
    [admin, ...employees].map(({ displayName }) => displayName),
  );
});

test.each([
  ['payroll?format=xlsx&', 169],
  ['working-time?', 84],
])('a year of %s is limited to %i people', async (path, maximum) => {
  const response = await admin.api.get(`/exports/${path}from=2026-01-01&to=2026-12-31`);
  expect(response.status).toBe(422);
  expect(response.body.message).toContain(`the limit is ${maximum} people`);
});

test.each(['payroll', 'working-time'])('%s answers 500 if its first chunk fails', async (path) => {
  failClockQuery(admin);
  const response = await admin.api.get(`/exports/${path}?${OCTOBER}`);
  expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } });
});

test.each(['payroll', 'working-time'])(
  '%s aborts the download if a later chunk fails',
  async (path) => {
    failClockQuery(employees[60]);
    await expect(admin.api.get(`/exports/${path}?${OCTOBER}`)).rejects.toThrow(TypeError);
  },
);
