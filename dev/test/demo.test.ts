import {
  ALERT_KINDS,
  INCONSISTENCY_KINDS,
  REQUEST_STATUSES,
  REQUEST_TYPES,
} from '@shiftlark/domain/enums';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { seedDemoCompany } from '../src/demo/seed';
import { startTemporaryServer } from '../src/temporary-server';

async function listItems(member, path) {
  return (await member.api.get(path)).body.items;
}

async function collectValues(member, path, field) {
  return new Set((await listItems(member, path)).map((item) => item[field]));
}

describe.each([
  ['a weekday morning', '2026-10-06T09:00:00+01:00'],
  ['midnight on New Year’s Day', '2027-01-01T00:00:00Z'],
  ['late on the Sunday that the clocks go forward', '2027-03-28T23:30:00+01:00'],
])('seeded at %s', (_, instant) => {
  let server;
  let demo;
  beforeAll(async () => {
    server = await startTemporaryServer({ clock: { getTime: () => Date.parse(instant) } });
    demo = await seedDemoCompany(server);
  });
  afterAll(() => server.stop());

  test('the dashboard has every state', async () => {
    const members = await listItems(demo.admin, '/team-status');
    expect(members.map(({ state, shiftStatus }) => shiftStatus ?? state)).toEqual(
      expect.arrayContaining(['in', 'out', 'absent', 'overdue', 'day_off']),
    );
  });

  test('the employee reports to the manager and has not clocked today', async () => {
    expect(await listItems(demo.manager, '/team-status')).toContainEqual(
      expect.objectContaining({ memberId: demo.employee.id, state: 'not_yet_clocked' }),
    );
  });

  test.each(['open', 'archived'])('every kind of inconsistency is %s', async (status) => {
    expect(await collectValues(demo.admin, `/inconsistencies?status=${status}`, 'kind')).toEqual(
      new Set(INCONSISTENCY_KINDS),
    );
  });

  test('requests have every type and status', async () => {
    expect(await collectValues(demo.admin, '/requests', 'type')).toEqual(new Set(REQUEST_TYPES));
    expect(await collectValues(demo.employee, '/requests', 'status')).toEqual(
      new Set(REQUEST_STATUSES),
    );
  });

  test('the employee and the manager have every kind of alert between them', async () => {
    const alerts = [
      ...(await listItems(demo.employee, '/alerts')),
      ...(await listItems(demo.manager, '/alerts')),
    ];
    expect(new Set(alerts.map(({ kind }) => kind))).toEqual(new Set(ALERT_KINDS));
  });

  test.each(['clock_events', 'alerts', 'comments', 'audit_entries'])(
    'no row of %s is in the future',
    async (table) => {
      const { rowCount } = await server.context.pool.query(`select from ${table} where at > $1`, [
        instant,
      ]);
      expect(rowCount).toBe(0);
    },
  );
});

test('a failed seed stores no company', async () => {
  const server = await startTemporaryServer();
  onTestFinished(() => server.stop());
  vi.spyOn(server.context.fileStore, 'writeFile').mockRejectedValue(new Error('disk full'));

  await expect(seedDemoCompany(server)).rejects.toThrow('disk full');

  expect((await server.context.pool.query('select from companies')).rowCount).toBe(0);
});
