import { overwriteCompany } from '@shiftlark/dev/factories';
import { MODULES } from '@shiftlark/domain/enums';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { alerts } from '../../src/db/tables/alerts';
import { clockEvents } from '../../src/db/tables/clock-events';
import { runJobCommand } from '../../src/jobs/command';
import {
  createRecentOrganization,
  listInconsistencies,
  listOpenLabels,
  postSelfClock,
  runNightlyAt,
  runNightlyManually,
  seedShift,
  toOctoberInstant,
} from '../support/attendance';
import { overwriteMember } from '../support/overwrite-member';
import { startTestServer } from '../support/server';

const server = await startTestServer();

const DUE = toOctoberInstant(7, '04:30');
const NIGHT = { start: '22:00', end: '08:00' };

async function createRosteredOrganization(shift = {}) {
  const organization = await createRecentOrganization(server);
  await seedShift(server, organization.employee, shift);
  return organization;
}

function listAlerts(member) {
  return server.context.db.select().from(alerts).where(eq(alerts.memberId, member.id));
}

describe('due days', () => {
  test('a day is judged from 04:30 on the next', async () => {
    const { company, manager } = await createRosteredOrganization();

    await runNightlyAt(server, company, toOctoberInstant(7, '04:29'));
    expect(await listOpenLabels(manager)).toEqual([]);

    await runNightlyAt(server, company, DUE);
    expect(await listOpenLabels(manager)).toEqual(['2026-10-06 no_show']);
  });

  test('nobody is flagged until four hours after a rostered night', async () => {
    const { company, colleague, employee, manager } = await createRosteredOrganization(NIGHT);
    await seedShift(server, colleague, NIGHT);
    await postSelfClock(employee, 'in', toOctoberInstant(6, '21:55'));

    await runNightlyAt(server, company, DUE);
    await runNightlyAt(server, company, toOctoberInstant(7, '11:59'));
    expect(await listOpenLabels(manager)).toEqual([]);

    await runNightlyAt(server, company, toOctoberInstant(7, '12:00'));
    expect(await listOpenLabels(manager)).toEqual(['2026-10-06 missing_out', '2026-10-06 no_show']);
  });

  test('a run catches up after downtime', async () => {
    const { company, employee, manager } = await createRosteredOrganization();
    await seedShift(server, employee, { date: '2026-10-19' });
    await runNightlyAt(server, company, toOctoberInstant(6, '05:00'));

    await runNightlyAt(server, company, toOctoberInstant(22, '05:00'));

    expect(await listOpenLabels(manager)).toEqual(['2026-10-06 no_show', '2026-10-19 no_show']);
  });

  test.each([
    ['has not joined', { joinedAt: null }],
    ['joined after the shift began', { joinedAt: toOctoberInstant(6, '15:00') }],
    ['has no account', { authUserId: null }],
    ['has left', { active: false, leftAt: toOctoberInstant(5, '18:00') }],
  ])('someone who %s gets no no_show', async (_description, values) => {
    const { company, employee, manager } = await createRosteredOrganization();
    await overwriteMember(server, employee, values);

    await runNightlyAt(server, company, DUE);

    expect(await listOpenLabels(manager)).toEqual([]);
  });

  test('a position that retention erased is not missing', async () => {
    const { company, employee, manager } = await createRosteredOrganization();
    await postSelfClock(employee, 'in', toOctoberInstant(6, '09:00'));
    await postSelfClock(employee, 'out', toOctoberInstant(6, '18:00'));
    await server.context.db
      .update(clockEvents)
      .set({ lat: null, lng: null })
      .where(eq(clockEvents.memberId, employee.id));

    await runNightlyAt(server, company, DUE);

    expect(await listOpenLabels(manager)).toEqual([]);
  });
});

describe('alerts', () => {
  test("each of a night's items alerts the manager, under one group key", async () => {
    const { company, colleague, manager } = await createRosteredOrganization();
    await seedShift(server, colleague);

    await runNightlyAt(server, company, DUE);

    const alert = { kind: 'inconsistency', groupKey: `nightly:${DUE}` };
    expect(await listAlerts(manager)).toMatchObject([alert, alert]);
  });

  test('concurrent and repeated runs raise and alert once', async () => {
    const { company, manager } = await createRosteredOrganization();

    await Promise.all(Array.from({ length: 4 }, () => runNightlyAt(server, company, DUE)));
    await runNightlyManually(server, company, '2026-10-06');

    expect(await listInconsistencies(manager, '')).toHaveLength(1);
    expect(await listAlerts(manager)).toHaveLength(1);
  });

  test('an old in that syncs just before its out alerts nobody', async () => {
    const { company, employee, manager } = await createRecentOrganization(server);
    await runNightlyAt(server, company, toOctoberInstant(9, '05:00'));

    await postSelfClock(employee, 'in', toOctoberInstant(6, '09:00'));
    await postSelfClock(employee, 'out', toOctoberInstant(6, '18:00'));
    await runNightlyAt(server, company, toOctoberInstant(9, '05:15'));

    expect(await listAlerts(manager)).toEqual([]);
  });
});

describe('a manual run', () => {
  test.each([[['nightly']], [['nightly', '--date', '2026-10-06']]])(
    '%j judges a day that is not due',
    async (args) => {
      const { manager } = await createRosteredOrganization();
      server.setTime(toOctoberInstant(7, '00:10'));

      await runJobCommand(server.context, args);

      expect(await listOpenLabels(manager)).toEqual(['2026-10-06 no_show']);
    },
  );

  test('does not replace the scheduled run of that day', async () => {
    const { company, employee, manager } = await createRosteredOrganization();
    await runNightlyManually(server, company, '2026-10-06');

    await postSelfClock(employee, 'in', toOctoberInstant(6, '09:00'));
    await runNightlyAt(server, company, DUE);

    expect(await listOpenLabels(manager)).toEqual(['2026-10-06 missing_out']);
  });
});

describe('modules', () => {
  test('with the schedule off, only unpaired clocks are raised', async () => {
    const { company, employee, manager } = await createRosteredOrganization();
    await postSelfClock(employee, 'in', toOctoberInstant(6, '10:00'));
    await overwriteCompany(server, company, { modules: ['clock'] });

    await runNightlyAt(server, company, DUE);

    expect(await listOpenLabels(manager)).toEqual(['2026-10-06 missing_out']);
  });

  test('with the clock off, a manual run raises nothing', async () => {
    const { company, manager } = await createRosteredOrganization();
    await overwriteCompany(server, company, { modules: ['schedule'] });

    await runNightlyManually(server, company, '2026-10-06');

    expect(await listOpenLabels(manager)).toEqual([]);
  });

  test.each(['clock', 'schedule'])(
    'when %s comes back on, only later shifts are judged',
    async (module) => {
      const { company, employee, manager } = await createRosteredOrganization();
      await seedShift(server, employee, { date: '2026-10-07' });
      await seedShift(server, employee, { date: '2026-10-08' });
      await overwriteCompany(server, company, {
        modules: MODULES.filter((other) => other !== module),
      });
      await runNightlyAt(server, company, toOctoberInstant(7, '19:00'));
      await overwriteCompany(server, company, { modules: [...MODULES] });

      await postSelfClock(employee, 'in', toOctoberInstant(8, '09:30'));
      await postSelfClock(employee, 'out', toOctoberInstant(8, '18:00'));
      await runNightlyAt(server, company, toOctoberInstant(9, '05:00'));

      expect(await listOpenLabels(manager)).toEqual(['2026-10-08 late_in']);
    },
  );
});
