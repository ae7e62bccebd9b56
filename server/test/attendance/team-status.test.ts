import { expect, test } from 'vitest';
import {
  createRecentOrganization,
  listInconsistencies,
  postSelfClock,
  postUnlocatedClock,
  seedApprovedLeave,
  seedShift,
  toOctoberInstant,
} from '../support/attendance';
import { overwriteMember } from '../support/overwrite-member';
import { startTestServer } from '../support/server';
import { connectSocket } from '../support/socket';
import { uploadPhoto } from '../support/uploads';

const server = await startTestServer();

const NOW = toOctoberInstant(6, '09:00');

async function listRows(manager) {
  return (await manager.api.get('/team-status')).body.items;
}

async function getRow(manager, member) {
  return (await listRows(manager)).find((row) => row.memberId === member.id);
}

test('a manager sees their own team, by name', async () => {
  const { manager } = await createRecentOrganization(server);

  expect(await listRows(manager)).toMatchObject([
    {
      displayName: 'Caio Brandão',
      teamName: 'Kitchen',
      state: 'not_yet_clocked',
      shiftStatus: 'day_off',
    },
    { displayName: 'Eva Pinto' },
    { displayName: 'Marta Lopes' },
  ]);
});

test('a leaver is not listed', async () => {
  const { employee, manager } = await createRecentOrganization(server);
  await overwriteMember(server, employee, { active: false, leftAt: NOW });

  expect(await getRow(manager, employee)).toBeUndefined();
});

test('a row tells since when its member is overdue', async () => {
  const { employee, manager } = await createRecentOrganization(server);
  await seedShift(server, employee, { start: '08:35' });

  expect(await getRow(manager, employee)).toMatchObject({
    shiftStatus: 'overdue',
    dueAt: toOctoberInstant(6, '08:35'),
  });
});

test('approved leave shows as absent', async () => {
  const { employee, manager } = await createRecentOrganization(server);
  await seedApprovedLeave(server, employee, {
    type: 'absence',
    startDate: '2026-10-06',
    endDate: '2026-10-06',
  });

  expect(await getRow(manager, employee)).toMatchObject({ state: 'absent', leaveType: 'absence' });
});

test('a row counts open inconsistencies', async () => {
  const { employee, manager } = await createRecentOrganization(server);
  await postUnlocatedClock(employee, 'in', NOW);

  expect(await getRow(manager, employee)).toMatchObject({ state: 'in', openInconsistencyCount: 1 });
});

test('an old synced clock does not replace a newer state', async () => {
  const { employee, manager } = await createRecentOrganization(server);
  await postSelfClock(employee, 'in', NOW);

  await postSelfClock(employee, 'out', toOctoberInstant(6, '06:00'));

  expect(await getRow(manager, employee)).toMatchObject({ state: 'in', lastClock: { at: NOW } });
});

test('a voided clock gives no state', async () => {
  const { employee, manager } = await createRecentOrganization(server);
  const { body: clock } = await postSelfClock(employee, 'in', NOW);

  await manager.api.post(`/clock-events/${clock.id}/void`, { reason: 'By mistake' });

  expect(await getRow(manager, employee)).toMatchObject({
    state: 'not_yet_clocked',
    lastClock: null,
  });
});

test.each(['employee', 'manager', 'admin'])(
  'a live clock reaches the %s as one event, with no refetch',
  async (persona) => {
    const organization = await createRecentOrganization(server);
    const { listEvents } = await connectSocket(server, organization[persona]);

    const { id, memberId } = (await postSelfClock(organization.employee, 'in', NOW)).body;

    expect(await listEvents()).toEqual([
      { name: 'clocks', payload: { id, memberId, type: 'in', at: NOW, timezone: 'Europe/Lisbon' } },
    ]);
  },
);

test('a clock that synced later makes open apps refetch', async () => {
  const { employee, manager } = await createRecentOrganization(server);
  const { listPayloads } = await connectSocket(server, manager);

  await postSelfClock(employee, 'in', toOctoberInstant(5, '09:00'));

  expect(await listPayloads('changed')).toEqual(['clocks']);
});

test.each(['colleague', 'otherManager', 'outsider'])(
  'the %s gets no record, photo or socket event',
  async (persona) => {
    const organization = await createRecentOrganization(server);
    const { employee } = organization;
    const viewer = organization[persona] ?? (await createRecentOrganization(server)).admin;
    const { listEvents } = await connectSocket(server, viewer);
    const photoPath = await uploadPhoto(employee);

    const { body: clock } = await postSelfClock(employee, 'in', NOW, {
      photoPath,
      lat: null,
      lng: null,
    });

    expect((await organization.manager.api.get(`/files/${photoPath}`)).status).toBe(200);
    expect((await viewer.api.get(`/files/${photoPath}`)).status).toBe(404);
    expect((await viewer.api.get(`/clock-events/${clock.id}`)).status).toBe(404);
    expect(await listInconsistencies(viewer)).toEqual([]);
    expect(await listEvents()).toEqual([]);
  },
);
