import { beforeEach, describe, expect, test } from 'vitest';
import {
  createRecentOrganization,
  listOpenLabels,
  postSelfClock,
  runNightlyAt,
  seedShift,
  toOctoberInstant,
} from '../support/attendance';
import { acceptInvite, inviteMember } from '../support/people';
import { createApprovedRequest } from '../support/requests';
import { startTestServer } from '../support/server';
import { signIn } from '../support/sign-in';

const server = await startTestServer();
let company, admin, manager, employee;
beforeEach(async () => {
  ({ company, admin, manager, employee } = await createRecentOrganization(server, {
    vacationAllowanceDays: 22,
  }));
});

const deactivateEmployee = () => admin.api.post(`/members/${employee.id}/deactivate`);
const fetchBody = async (path) => (await admin.api.get(path)).body;
const listMemberIds = async (path) => (await fetchBody(path)).items.map(({ memberId }) => memberId);

describe('leave that outlasts a member who left on 6 October', () => {
  const NOVEMBER = 'from=2026-11-01&to=2026-11-30';

  async function deactivateDuringLeave(type) {
    const leave = { type, startDate: '2026-10-05', endDate: '2026-11-03' };
    await createApprovedRequest(employee, manager, leave);
    await deactivateEmployee();
  }

  test.each(['vacation', 'absence'])('counts as %s up to that date', async (type) => {
    await deactivateDuringLeave(type);
    const { totals } = await fetchBody(`/timesheets/${employee.id}?from=2026-10-01&to=2026-10-31`);
    expect(totals[`${type}Days`]).toBe(2);
  });

  test('returns its later days to the balance', async () => {
    await deactivateDuringLeave('vacation');
    const { totals } = await fetchBody(`/members/${employee.id}/vacation-balance`);
    expect(totals).toMatchObject({ takenDays: 2, bookedDays: 0, leftDays: 20 });
  });

  test.each(['/timesheets', '/leave-calendar'])("is not in November's %s", async (path) => {
    await deactivateDuringLeave('vacation');
    expect(await listMemberIds(`${path}?${NOVEMBER}`)).not.toContain(employee.id);
  });
});

test('a revoked invite leaves no vacation balance to settle', async () => {
  const { id } = await inviteMember(admin);
  await admin.api.delete(`/invites/${id}`);
  expect(await listMemberIds('/vacation-balances')).not.toContain(id);
});

describe('a returning member', () => {
  /** A clock makes the job judge the two previous days again. */
  async function workOnOctober8() {
    server.setTime(toOctoberInstant(8, '18:00'));
    const member = { id: employee.id, api: (await signIn(server, employee.email)).api };
    await postSelfClock(member, 'in', toOctoberInstant(8, '09:00'));
    await postSelfClock(member, 'out', toOctoberInstant(8, '18:00'));
  }

  async function listLabelsAfterMissingOctober9() {
    await seedShift(server, employee, { date: '2026-10-09' });
    await workOnOctober8();
    await runNightlyAt(server, company, toOctoberInstant(10, '05:00'));
    return listOpenLabels(admin);
  }

  test('gets no no_show for a shift before they accepted the new invite', async () => {
    await deactivateEmployee();
    const invite = await inviteMember(admin, { email: employee.email });
    await seedShift(server, employee, { date: '2026-10-07' });
    await runNightlyAt(server, company, toOctoberInstant(8, '08:00'));
    await acceptInvite(server, invite);

    expect(await listLabelsAfterMissingOctober9()).toEqual(['2026-10-09 no_show']);
  });

  test('gets no no_show for the shift during which they were deactivated', async () => {
    await seedShift(server, employee, { start: '08:55' });
    await deactivateEmployee();
    await runNightlyAt(server, company, toOctoberInstant(8, '08:00'));
    await admin.api.post(`/members/${employee.id}/reactivate`);

    expect(await listLabelsAfterMissingOctober9()).toEqual(['2026-10-09 no_show']);
  });
});
