import { randomUUID } from 'node:crypto';
import { createOrganization } from '@shiftlark/dev/factories';
import { getTableName } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { getSessionId } from '../../src/core/sessions';
import { MEMBER_DATA_SOURCES } from '../../src/db/queries/personal-data';
import { startTestServer } from '../support/server';
import { signIn } from '../support/sign-in';
import { uploadPdf } from '../support/uploads';

const ACCOUNT_TABLES = ['accounts', 'sessions', 'companies', 'members'];
const EXCLUDED_TABLES = {
  holidays: 'company data',
  invites: 'a credential, deleted when the member joins',
  judging_cursors: 'job state',
  pending_work_days: 'job state',
  rate_limits: 'counters under hashed keys',
  roster_exempt_dates: 'company data',
  sign_in_codes: 'a credential, deleted at sign-in',
  socket_io_attachments: 'messages in transit',
  teams: "company data; the member's record has the team's name",
};

const server = await startTestServer();

async function createDiscussedRequest() {
  const organization = await createOrganization(server);
  const { employee, manager } = organization;
  const id = randomUUID();
  const attachments = [await uploadPdf(employee)];
  await employee.api.post('/requests', { id, type: 'other', reason: 'A new uniform', attachments });
  await manager.api.post('/comments', {
    id: randomUUID(),
    targetType: 'request',
    targetId: id,
    body: 'Which size?',
  });
  return organization;
}

const fetchDataText = async ({ api }) => JSON.stringify((await api.get('/me/data')).body);

test('every table is exported or has a reason to be excluded', async () => {
  const { rows } = await server.context.pool.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const memberTables = Object.values(MEMBER_DATA_SOURCES).map(({ table }) => getTableName(table));
  const coveredTables = [...ACCOUNT_TABLES, ...memberTables, ...Object.keys(EXCLUDED_TABLES)];
  expect(coveredTables.sort()).toEqual(rows.map((row) => row.tablename).sort());
});

test("holds the member's records, files and the comments on them", async () => {
  const { employee } = await createDiscussedRequest();
  expect((await employee.api.get('/me/data')).body).toMatchObject({
    accounts: [{ email: employee.email }],
    members: [{ displayName: 'Eva Pinto', teamName: 'Kitchen' }],
    requests: [{ reason: 'A new uniform' }],
    files: [{ name: 'receipt.pdf' }],
    comments: [{ body: 'Which size?' }],
    alerts: [{ kind: 'reply' }],
  });
});

test("a manager's copy holds their comments but not their reports' records", async () => {
  const { manager } = await createDiscussedRequest();
  expect((await manager.api.get('/me/data')).body).toMatchObject({
    comments: [{ body: 'Which size?' }],
    requests: [],
    files: [],
    alerts: [],
  });
});

test('a former member gets their records', async () => {
  const { admin, employee } = await createDiscussedRequest();
  await admin.api.post(`/members/${employee.id}/deactivate`);
  expect(await fetchDataText(await signIn(server, employee.email))).toContain('A new uniform');
});

test('holds no session id', async () => {
  const account = await signIn(server);
  expect(await fetchDataText(account)).not.toContain(getSessionId(account.token));
});
