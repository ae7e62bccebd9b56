import { describe, expect, test } from 'vitest';
import {
  createRecentOrganization,
  listInconsistencies,
  postSelfClock,
  postUnlocatedClock,
  runNightlyAt,
  seedShift,
  toOctoberInstant,
} from '../support/attendance';
import { startTestServer } from '../support/server';

const server = await startTestServer();

const NOTE = 'No signal in the cellar';

/** Gives each of `personas` a `location_missing`, on consecutive days from 1 October. */
async function createItems(...personas) {
  const organization = await createRecentOrganization(server);
  for (const [index, persona] of personas.entries()) {
    await postUnlocatedClock(organization[persona], 'in', toOctoberInstant(index + 1, '08:00'));
  }
  const items = (await listInconsistencies(organization.admin)).toReversed();
  return { ...organization, ids: items.map((item) => item.id) };
}

describe('the list', () => {
  test.each([
    ['', ['2026-10-03', '2026-10-02', '2026-10-01']],
    ['view=supervised', ['2026-10-02', '2026-10-01']],
    ['from=2026-10-02&to=2026-10-02', ['2026-10-02']],
    ['kind=no_show', []],
    ['status=archived', []],
  ])('with the query "%s" has %j', async (query, expectedDates) => {
    const { manager } = await createItems('employee', 'colleague', 'manager', 'otherEmployee');

    expect((await listInconsistencies(manager, query)).map((item) => item.date)).toEqual(
      expectedDates,
    );
  });

  test('is filtered by person', async () => {
    const { colleague, manager } = await createItems('employee', 'colleague');

    expect(await listInconsistencies(manager, `memberId=${colleague.id}`)).toMatchObject([
      { memberName: 'Caio Brandão', canArchive: true },
    ]);
  });

  test('continues from its cursor', async () => {
    const { manager, ids } = await createItems('employee', 'colleague');
    const { nextCursor } = (await manager.api.get('/inconsistencies?limit=1')).body;

    expect(await listInconsistencies(manager, `cursor=${nextCursor}`)).toMatchObject([
      { id: ids[0] },
    ]);
  });

  test('shows employees their own items, which they cannot archive', async () => {
    const { employee } = await createItems('employee', 'colleague');

    expect(await listInconsistencies(employee)).toMatchObject([
      { memberId: employee.id, canArchive: false },
    ]);
  });
});

describe('a late_in', () => {
  const expectedFinding = {
    clock: { at: toOctoberInstant(6, '09:25') },
    shift: { start: '09:00' },
    deviationSeconds: 1500,
  };

  async function createLateIn() {
    const { company, employee, manager } = await createRecentOrganization(server);
    await seedShift(server, employee);
    await postSelfClock(employee, 'in', toOctoberInstant(6, '09:25'));
    await runNightlyAt(server, company, toOctoberInstant(7, '05:00'));
    const [item] = await listInconsistencies(manager, 'kind=late_in');
    return { manager, item };
  }

  test('says how late in the list', async () => {
    const { item } = await createLateIn();

    expect(item.findings).toMatchObject([expectedFinding]);
  });

  test("says how late in its detail, beside the day's shift and clocks", async () => {
    const { manager, item } = await createLateIn();

    expect((await manager.api.get(`/inconsistencies/${item.id}`)).body).toMatchObject({
      findings: [expectedFinding],
      workDay: { shifts: [{ end: '18:00' }], events: [{ type: 'in' }] },
    });
  });
});

describe('archiving', () => {
  test('records who archived and why', async () => {
    const { manager, ids } = await createItems('employee');

    const { body } = await manager.api.post(`/inconsistencies/${ids[0]}/archive`, { note: NOTE });

    expect(body).toMatchObject({
      status: 'archived',
      archivedByName: 'Marta Lopes',
      archiveNote: NOTE,
      archiveCause: null,
    });
  });

  test('needs a note', async () => {
    const { manager, ids } = await createItems('employee');

    expect(
      (await manager.api.post(`/inconsistencies/${ids[0]}/archive`, { note: ' ' })).status,
    ).toBe(422);
  });

  test('an archived item is a conflict', async () => {
    const { manager, ids } = await createItems('employee');
    await manager.api.post('/inconsistencies/archive', { ids, note: NOTE });

    expect(
      (await manager.api.post(`/inconsistencies/${ids[0]}/archive`, { note: NOTE })).status,
    ).toBe(409);
  });

  test('several keeps the note of one that was already archived', async () => {
    const { manager, ids } = await createItems('employee', 'colleague');
    await manager.api.post(`/inconsistencies/${ids[0]}/archive`, { note: 'Earlier note' });

    await manager.api.post('/inconsistencies/archive', { ids, note: NOTE });

    expect(await listInconsistencies(manager, 'status=archived')).toMatchObject([
      { archiveNote: NOTE },
      { archiveNote: 'Earlier note' },
    ]);
  });

  test.each([
    ['manager', 403],
    ['otherEmployee', 404],
  ])("several with the %s's among them gets %i and archives none", async (persona, status) => {
    const { admin, manager, ids } = await createItems('employee', persona);

    expect((await manager.api.post('/inconsistencies/archive', { ids, note: NOTE })).status).toBe(
      status,
    );
    expect(await listInconsistencies(admin)).toHaveLength(2);
  });
});
