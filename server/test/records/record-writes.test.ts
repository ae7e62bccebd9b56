import { randomUUID } from 'node:crypto';
import { createOrganization } from '@shiftlark/dev/factories';
import { SECOND_MS } from '@shiftlark/domain/time/units';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { auditEntries } from '../../src/db/tables/audit-entries';
import { createRecordBody, postRecord } from '../support/sample-records';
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

  test('create one record when a request is retried', async () => {
    const { admin, employee } = await createOrganization(server);
    const body = await createRecordBody(resource, admin, employee, { id: randomUUID() });

    const responses = await Promise.all([1, 2, 3].map(() => admin.api.post(`/${resource}`, body)));

    const { items } = (await admin.api.get(`/${resource}`)).body;
    expect(items).toMatchObject([{ id: body.id }]);
    for (const response of responses)
      expect(response).toMatchObject({ status: 201, body: items[0] });
  });

  test('are refused when their id belongs to a record with other content', async () => {
    const { admin, employee } = await createOrganization(server);
    const { id } = (await postRecord(resource, admin, employee, { [field]: 'Old' })).body;

    const response = await postRecord(resource, admin, employee, { id, [field]: 'New' });

    expect(response).toMatchObject({ status: 409, body: { code: 'record_already_saved' } });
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
