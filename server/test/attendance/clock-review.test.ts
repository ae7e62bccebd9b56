import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { auditEntries } from '../../src/db/tables/audit-entries';
import {
  buildManualClock,
  createRecentOrganization,
  listStoredClocks,
  postManualClock,
  postSelfClock,
  toOctoberInstant,
} from '../support/attendance';
import { startTestServer } from '../support/server';

const server = await startTestServer();

const NOW = toOctoberInstant(6, '09:00');

function postVoid(manager, clock) {
  return manager.api.post(`/clock-events/${clock.id}/void`, { reason: 'Wrong person' });
}

function listAuditEntries(clock) {
  return server.context.db.select().from(auditEntries).where(eq(auditEntries.entityId, clock.id));
}

describe('a manual clock', () => {
  test('needs no photo or position, and shows who added it', async () => {
    const { employee, manager } = await createRecentOrganization(server, {
      photoRequired: true,
      locationRequired: true,
    });

    await postManualClock(manager, employee, 'in', toOctoberInstant(6, '07:00'));

    expect(await listStoredClocks(employee)).toMatchObject([
      {
        source: 'manual',
        reason: 'Forgot',
        createdByName: 'Marta Lopes',
        isLocationMissing: false,
        marks: [],
      },
    ]);
  });

  test('is refused in the future', async () => {
    const { employee, manager } = await createRecentOrganization(server);

    const response = await postManualClock(manager, employee, 'in', toOctoberInstant(6, '09:01'));

    expect(response).toMatchObject({ status: 422, body: { code: 'clock_in_future' } });
  });

  test('needs a reason', async () => {
    const { employee, manager } = await createRecentOrganization(server);

    const { body } = await manager.api.post('/clock-events', {
      ...buildManualClock(employee, 'in', NOW),
      reason: '  ',
    });

    expect(body.fields).toEqual({ reason: 'This is required.' });
  });

  test.each([
    ['in', 409],
    ['out', 201],
  ])('of type %s beside a self in gets %i', async (type, status) => {
    const { employee, manager } = await createRecentOrganization(server);
    await postSelfClock(employee, 'in', NOW);

    expect((await postManualClock(manager, employee, type, NOW)).status).toBe(status);
  });

  test('is audited once, however often it is retried', async () => {
    const { employee, manager } = await createRecentOrganization(server);
    const clock = buildManualClock(employee, 'in', NOW);

    await manager.api.post('/clock-events', clock);
    await manager.api.post('/clock-events', clock);

    expect(await listAuditEntries(clock)).toMatchObject([
      { action: 'created', actorId: manager.id },
    ]);
  });
});

describe('voiding', () => {
  test('keeps the clock in its day and removes its hours', async () => {
    const { employee, manager } = await createRecentOrganization(server);
    await postSelfClock(employee, 'in', toOctoberInstant(6, '07:00'));
    const { body: clock } = await postSelfClock(employee, 'out', NOW);

    await postVoid(manager, clock);

    const { body } = await employee.api.get('/work-days?from=2026-10-06&to=2026-10-06');
    const voided = { voidedByName: 'Marta Lopes', voidedAt: NOW, voidReason: 'Wrong person' };
    expect(body.items).toMatchObject([{ workedSeconds: 0, events: [{ voidedAt: null }, voided] }]);
  });

  test('frees the time for another clock', async () => {
    const { employee, manager } = await createRecentOrganization(server);
    await postVoid(manager, (await postSelfClock(employee, 'in', NOW)).body);

    expect((await postManualClock(manager, employee, 'in', NOW)).status).toBe(201);
  });

  test('happens once when two people race', async () => {
    const { admin, employee, manager } = await createRecentOrganization(server);
    const { body: clock } = await postSelfClock(employee, 'in', NOW);

    const responses = await Promise.all([postVoid(manager, clock), postVoid(admin, clock)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await listAuditEntries(clock)).toHaveLength(1);
  });

  test.each([
    ['manager', false, 403],
    ['admin', true, 200],
  ])(
    'their own clock, the only %s has canVoid %s and gets %i',
    async (persona, canVoid, status) => {
      const member = (await createRecentOrganization(server))[persona];
      const { body: clock } = await postSelfClock(member, 'in', NOW);

      expect(await listStoredClocks(member)).toMatchObject([{ canVoid }]);
      expect((await postVoid(member, clock)).status).toBe(status);
    },
  );
});

describe('marks', () => {
  test('an offline clock is marked but needs no confirmation', async () => {
    const { employee } = await createRecentOrganization(server);

    await postSelfClock(employee, 'in', toOctoberInstant(6, '07:00'), { sentAt: NOW });

    expect(await listStoredClocks(employee)).toMatchObject([
      { marks: ['synced_later'], needsConfirmation: false },
    ]);
  });

  test("confirming clears a skewed clock's warning and keeps its mark", async () => {
    const { employee, manager } = await createRecentOrganization(server);
    const { body: clock } = await postSelfClock(employee, 'in', NOW, {
      sentAt: toOctoberInstant(6, '09:05'),
    });

    const before = await manager.api.get(`/clock-events/${clock.id}`);
    const after = await manager.api.post(`/clock-events/${clock.id}/confirm`);

    expect(before.body).toMatchObject({ needsConfirmation: true, canConfirm: true });
    expect(after.body).toMatchObject({
      marks: ['clock_skew'],
      needsConfirmation: false,
      confirmedByName: 'Marta Lopes',
    });
  });
});

test("a manual clock's id cannot be reused for another time", async () => {
  const { employee, manager } = await createRecentOrganization(server);
  const clock = buildManualClock(employee, 'in', toOctoberInstant(6, '07:00'));
  await manager.api.post('/clock-events', clock);

  expect(await manager.api.post('/clock-events', { ...clock, at: NOW })).toMatchObject({
    status: 422,
    body: { code: 'clock_id_taken' },
  });
});
