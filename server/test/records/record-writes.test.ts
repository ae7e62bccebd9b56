import { createOrganization } from '@shiftlark/dev/factories';
import { SECOND_MS } from '@shiftlark/domain/time/units';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { auditEntries } from '../../src/db/tables/audit-entries';
import { postRecord } from '../support/sample-records';
import { startTestServer } from '../support/server';
import { connectSocket } from '../support/socket';

const server = await startTestServer();

describe.each([
  ['documents', 'title'],
  ['policies', 'insurer'],
  ['allocations', 'projectName'],
])('writes to %s', (resource, field) => {
  test('are audited with the previous and the new value', async () => {
    const { admin, employee } = await createOrganization(server);
    const { id } = (await postRecord(resource, admin, employee, { [field]: 'Old' })).body;
    server.advanceTime(SECOND_MS);
    await admin.api.patch(`/${resource}/${id}`, { [field]: 'New' });
    server.advanceTime(SECOND_MS);
    await admin.api.delete(`/${resource}/${id}`);

    const entries = await server.context.db
      .select({ action: auditEntries.action, changes: auditEntries.changes })
      .from(auditEntries)
      .where(eq(auditEntries.entityId, id))
      .orderBy(auditEntries.at);

    expect(entries).toEqual([
      { action: 'created', changes: expect.arrayContaining([{ field, from: null, to: 'Old' }]) },
      { action: 'updated', changes: [{ field, from: 'Old', to: 'New' }] },
      { action: 'deleted', changes: expect.arrayContaining([{ field, from: 'New', to: null }]) },
    ]);
  });

  test("reach the member's open app, and not a colleague's", async () => {
    const { admin, employee, colleague } = await createOrganization(server);
    const employeeSocket = await connectSocket(server, employee);
    const colleagueSocket = await connectSocket(server, colleague);

    await postRecord(resource, admin, employee);

    expect(await employeeSocket.listPayloads('changed')).toEqual([resource]);
    expect(await colleagueSocket.listPayloads('changed')).toEqual([]);
  });
});
