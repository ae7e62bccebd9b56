import { createOrganization } from '@shiftlark/dev/factories';
import { expect, test } from 'vitest';
import { fetchAuditEntries } from '../support/people';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const { admin, employee } = await createOrganization(server);

server.setTime('2026-10-05T23:59:00+01:00');
await admin.api.post('/teams', { name: 'Bar' });
server.setTime('2026-10-06T00:00:00+01:00');
await admin.api.patch(`/members/${employee.id}`, { role: 'admin' });
server.setTime('2026-10-07T00:00:00+01:00');
await employee.api.patch('/company', { modules: ['clock'], workingWeekdays: [1] });

async function fetchEntityTypes(query) {
  return (await fetchAuditEntries(admin, query)).map(({ entityType }) => entityType);
}

test('entries are listed newest first', async () => {
  expect(await fetchEntityTypes()).toEqual(['company', 'member', 'team']);
});

test('an entry names its actor and its member', async () => {
  expect(await fetchAuditEntries(admin, 'entityType=member')).toMatchObject([
    {
      actorName: 'Ada Nunes',
      memberName: 'Eva Pinto',
      action: 'updated',
      changes: [{ field: 'role', from: 'employee', to: 'admin' }],
    },
  ]);
});

test('the member filter matches the actor or the subject', async () => {
  expect(await fetchEntityTypes(`memberId=${employee.id}`)).toEqual(['company', 'member']);
});

test("dates are days in the company's zone", async () => {
  expect(await fetchEntityTypes('from=2026-10-06&to=2026-10-06')).toEqual(['member']);
});

test('a reversed range is refused', async () => {
  expect((await admin.api.get('/audit-entries?from=2026-10-07&to=2026-10-06')).status).toBe(422);
});

test('a cursor continues the list', async () => {
  const { nextCursor } = (await admin.api.get('/audit-entries?limit=2')).body;
  expect(await fetchEntityTypes(`cursor=${nextCursor}`)).toEqual(['team']);
});

test("another company's admin sees none of them", async () => {
  const other = await createOrganization(server);
  expect(await fetchAuditEntries(other.admin, `memberId=${employee.id}`)).toEqual([]);
});

test('the database refuses to delete entries', async () => {
  await expect(server.context.pool.query('delete from audit_entries')).rejects.toThrow(
    'DELETE is not allowed',
  );
});
