import { randomUUID } from 'node:crypto';
import { createCompany, createSignedInMember } from '@shiftlark/dev/factories';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createRecentOrganization,
  getWorkedMinutes,
  listInconsistencies,
  listOpenLabels,
  postManualClock,
  postSelfClock,
  postUnlocatedClock,
  runNightlyAt,
  runNightlyManually,
  seedShift,
  toOctoberInstant,
} from '../support/attendance';
import { startTestServer } from '../support/server';

const server = await startTestServer();

const TWO_DAYS_LATER = toOctoberInstant(8, '10:00');

/** The employee has a 09:00 to 18:00 shift on 6 October, with `clocks`, and the day is judged. */
async function createJudgedDay(clocks = {}) {
  const organization = await createRecentOrganization(server);
  await seedShift(server, organization.employee);
  for (const [type, time] of Object.entries(clocks)) {
    await postSelfClock(organization.employee, type, toOctoberInstant(6, time));
  }
  await runNightlyAt(server, organization.company, TWO_DAYS_LATER);
  return organization;
}

test('a manual out archives the missing_out', async () => {
  const { employee, manager } = await createJudgedDay({ in: '09:00' });

  await postManualClock(manager, employee, 'out', toOctoberInstant(6, '18:00'));

  expect(await listInconsistencies(manager, '')).toMatchObject([
    { kind: 'missing_out', status: 'archived', archiveNote: 'resolved by manual clock' },
  ]);
});

test('clocks that sync late archive the no_show', async () => {
  const { employee, manager } = await createJudgedDay();

  await postSelfClock(employee, 'in', toOctoberInstant(6, '09:00'));
  await postSelfClock(employee, 'out', toOctoberInstant(6, '18:00'));

  expect(await listInconsistencies(manager, '')).toMatchObject([
    { kind: 'no_show', archiveCause: 'synced_clock' },
  ]);
});

test('leave approved two days late archives the no_show', async () => {
  const { employee, manager } = await createJudgedDay();
  const id = randomUUID();
  await employee.api.post('/requests', {
    id,
    type: 'absence',
    startDate: '2026-10-06',
    endDate: '2026-10-06',
    reason: 'Flu',
  });

  await manager.api.post(`/requests/${id}/approve`);

  expect(await listInconsistencies(manager, '')).toMatchObject([
    { kind: 'no_show', archiveCause: 'leave' },
  ]);
});

test('removing the shift archives the no_show', async () => {
  const { employee, manager } = await createJudgedDay();
  const { body } = await employee.api.get('/work-days?from=2026-10-06&to=2026-10-06');

  await manager.api.delete(`/shifts/${body.items[0].shifts[0].id}`);

  expect(await listInconsistencies(manager, '')).toMatchObject([
    { kind: 'no_show', archiveCause: 'roster' },
  ]);
});

test('voiding a clock archives its location_missing', async () => {
  const { employee, manager } = await createRecentOrganization(server);
  const { body: clock } = await postUnlocatedClock(employee, 'in', toOctoberInstant(6, '09:00'));

  await manager.api.post(`/clock-events/${clock.id}/void`, { reason: 'By mistake' });

  expect(await listInconsistencies(manager, '')).toMatchObject([{ archiveCause: 'void' }]);
});

test('a late fact leaves open what is still true', async () => {
  const { employee, manager } = await createJudgedDay({ in: '09:25' });

  await postManualClock(manager, employee, 'out', toOctoberInstant(6, '18:00'));

  expect(await listOpenLabels(manager)).toEqual(['2026-10-06 late_in']);
});

test('what a late fact newly shows waits for the next run', async () => {
  const { company, employee, manager } = await createJudgedDay({ in: '09:00' });

  await postSelfClock(employee, 'out', toOctoberInstant(6, '15:00'));
  expect(await listOpenLabels(manager)).toEqual([]);

  await runNightlyAt(server, company, TWO_DAYS_LATER);
  expect(await listOpenLabels(manager)).toEqual(['2026-10-06 early_out']);
});

test('a disproved item is raised again when it becomes true again', async () => {
  const { company, employee, manager } = await createJudgedDay({ in: '09:00' });
  const { body: clock } = await postManualClock(
    manager,
    employee,
    'out',
    toOctoberInstant(6, '18:00'),
  );

  await manager.api.post(`/clock-events/${clock.id}/void`, { reason: 'Wrong person' });
  await runNightlyAt(server, company, TWO_DAYS_LATER);

  expect(await listOpenLabels(manager)).toEqual(['2026-10-06 missing_out']);
});

test('what a person archived stays archived', async () => {
  const { company, manager } = await createJudgedDay();
  const [item] = await listInconsistencies(manager);
  await manager.api.post(`/inconsistencies/${item.id}/archive`, { note: 'Swapped the day' });

  await runNightlyManually(server, company, '2026-10-06');

  expect(await listInconsistencies(manager, '')).toMatchObject([
    { archiveNote: 'Swapped the day' },
  ]);
});

test('a clock that races the run leaves no false no_show', async () => {
  const { company, employee, manager } = await createRecentOrganization(server);
  const days = [1, 2, 3, 4, 5, 6];
  for (const day of days) await seedShift(server, employee, { date: `2026-10-0${day}` });

  await Promise.all([
    runNightlyAt(server, company, TWO_DAYS_LATER),
    ...days.map((day) => postSelfClock(employee, 'in', toOctoberInstant(day, '09:00'))),
  ]);

  expect(await listInconsistencies(manager, 'status=open&kind=no_show')).toEqual([]);
});

test('the order in which clocks arrive changes neither the hours nor the open items', async () => {
  const judgingInstant = toOctoberInstant(12, '12:00');
  async function getOutcome(clocks, isJudgedAfterEach) {
    const company = await createCompany(server, { createdAt: toOctoberInstant(4, '00:00') });
    const member = await createSignedInMember(server, company);
    await seedShift(server, member, { date: '2026-10-05', start: '22:00', end: '06:00' });
    await seedShift(server, member, { date: '2026-10-07', start: '00:00', end: '08:00' });
    server.setTime(judgingInstant);
    for (const { type, hour, hasPosition } of clocks) {
      const at = new Date(Date.UTC(2026, 9, 5, hour)).toISOString();
      await (hasPosition ? postSelfClock : postUnlocatedClock)(member, type, at);
      if (isJudgedAfterEach) await runNightlyAt(server, company, judgingInstant);
    }
    await runNightlyAt(server, company, judgingInstant);
    return [await getWorkedMinutes(member), await listOpenLabels(member)];
  }
  const clock = fc.record({
    type: fc.constantFrom('in', 'out'),
    hour: fc.integer({ min: 12, max: 64 }),
    hasPosition: fc.boolean(),
  });
  const clockLists = fc.uniqueArray(clock, {
    selector: ({ hour }) => hour,
    minLength: 3,
    maxLength: 6,
  });

  await fc.assert(
    fc.asyncProperty(clockLists, async (clocks) => {
      const sortedClocks = clocks.toSorted((first, second) => first.hour - second.hour);
      expect(await getOutcome(clocks, true)).toEqual(await getOutcome(sortedClocks, false));
    }),
    { seed: 1, numRuns: 12 },
  );
});
