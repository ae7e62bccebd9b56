import { createApiClient } from '@shiftlark/dev/api-client';
import { createOrganization } from '@shiftlark/dev/factories';
import { DAY_MS } from '@shiftlark/domain/time/units';
import { beforeEach, describe, expect, test } from 'vitest';
import { runQueuedJobs } from '../../src/jobs/worker';
import { acceptInvite, createInviteBody, fetchMember, inviteMember } from '../support/people';
import { startTestServer } from '../support/server';
import { createEmailAddress } from '../support/sign-in';

const INVITES_PER_DAY = 8;

const server = await startTestServer({ environment: { INVITES_PER_DAY: `${INVITES_PER_DAY}` } });
let admin, employee, manager, team;

beforeEach(async () => {
  ({ admin, employee, manager, team } = await createOrganization(server));
});

async function deliverMails(email) {
  await runQueuedJobs(server.context);
  return server.inbox.listMails(email);
}

describe('inviting', () => {
  test("creates a member who reports to the team's manager before joining", async () => {
    const invite = await inviteMember(admin, { teamId: team.id });
    expect(await fetchMember(manager, invite)).toMatchObject({
      managerId: manager.id,
      joinedAt: null,
    });
  });

  test("mails the code in the inviter's language", async () => {
    const invite = await inviteMember({ api: createApiClient(server.url, admin.token, 'pt') });
    expect(await deliverMails(invite.email)).toMatchObject([
      {
        subject: 'Junte-se a Hotel Aurora no Shiftlark',
        text: expect.stringContaining(invite.code),
      },
    ]);
  });

  test('stores the code in neither the invite nor its job', async () => {
    const { code, id } = await inviteMember(admin);
    const { rows } = await server.context.pool.query(
      "select * from invites join graphile_worker._private_jobs on payload->>'memberId' = member_id::text where member_id = $1",
      [id],
    );
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(code);
  });

  test('lists the invite with its code', async () => {
    const invite = await inviteMember(admin);
    expect((await admin.api.get('/invites?search=ines')).body.items).toEqual([invite]);
  });

  test("refuses a member's address", async () => {
    const error = await inviteMember(admin, { email: employee.email.toUpperCase() });
    expect(error.code).toBe('member_email_taken');
  });

  test('concurrent invites to one address create one member', async () => {
    const body = createInviteBody();
    const responses = await Promise.all([1, 2].map(() => admin.api.post('/invites', body)));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  test("refuses another company's team", async () => {
    const other = await createOrganization(server);
    expect((await inviteMember(admin, { teamId: other.team.id })).code).toBe('team_not_found');
  });

  test('is limited for each company', async () => {
    for (let index = 0; index < INVITES_PER_DAY; index++) await inviteMember(admin);
    expect((await admin.api.post('/invites', createInviteBody())).status).toBe(429);
  });

  test('brings a former member back to their own record', async () => {
    await admin.api.post(`/members/${employee.id}/deactivate`);
    const invite = await inviteMember(admin, { email: employee.email });
    const { body } = await acceptInvite(server, invite);
    expect(body.member).toMatchObject({
      id: employee.id,
      joinedAt: employee.joinedAt,
      leftAt: null,
    });
  });
});

describe('accepting', () => {
  test('ignores case, spaces and dashes', async () => {
    const { id, email, code } = await inviteMember(admin);
    const typedCode = ` ${code.toLowerCase().replace('-', ' ')} `;
    const { body } = await acceptInvite(server, { email, code: typedCode });
    expect(body).toMatchObject({ member: { id }, company: { name: 'Hotel Aurora' } });
  });

  test('works once', async () => {
    const invite = await inviteMember(admin);
    await acceptInvite(server, invite);
    expect((await acceptInvite(server, invite)).body.code).toBe('invalid_invite_code');
  });

  test('works only for the invited address', async () => {
    const { code } = await inviteMember(admin);
    const { body } = await acceptInvite(server, { email: createEmailAddress(), code });
    expect(body.code).toBe('invalid_invite_code');
  });

  test('fails after 14 days', async () => {
    const invite = await inviteMember(admin);
    server.advanceTime(14 * DAY_MS);
    expect((await acceptInvite(server, invite)).body.code).toBe('invite_expired');
  });

  test("fails for another company's active member", async () => {
    const other = await createOrganization(server);
    const invite = await inviteMember(admin, { email: other.employee.email });
    expect((await acceptInvite(server, invite)).body.code).toBe('already_member');
  });
});

describe('resending', () => {
  test('renews an expired code', async () => {
    const invite = await inviteMember(admin);
    server.advanceTime(20 * DAY_MS);
    await admin.api.post(`/invites/${invite.id}/resend`);
    expect((await acceptInvite(server, invite)).status).toBe(200);
  });

  test('sends another mail', async () => {
    const invite = await inviteMember(admin);
    await deliverMails(invite.email);
    await admin.api.post(`/invites/${invite.id}/resend`);
    expect(await deliverMails(invite.email)).toHaveLength(2);
  });

  test('is limited to five an hour', async () => {
    const url = `/invites/${(await inviteMember(admin)).id}/resend`;
    for (let index = 0; index < 5; index++) await admin.api.post(url);
    expect((await admin.api.post(url)).status).toBe(429);
  });

  test('a corrected address gets a new code', async () => {
    const invite = await inviteMember(admin);
    const email = createEmailAddress();
    await admin.api.patch(`/members/${invite.id}`, { email });
    const [{ code }] = (await admin.api.get(`/invites?memberId=${invite.id}`)).body.items;
    expect(code).not.toBe(invite.code);
    expect(await deliverMails(email)).toMatchObject([{ text: expect.stringContaining(code) }]);
  });
});

describe('revoking', () => {
  async function createRevokedInvite() {
    const invite = await inviteMember(admin);
    await admin.api.delete(`/invites/${invite.id}`);
    return invite;
  }

  test('cancels a mail that is still queued', async () => {
    expect(await deliverMails((await createRevokedInvite()).email)).toEqual([]);
  });

  test('allows the address to be invited again', async () => {
    const { email } = await createRevokedInvite();
    expect((await acceptInvite(server, await inviteMember(admin, { email }))).status).toBe(200);
  });

  test('invalidates the code, also after a new invite', async () => {
    const invite = await createRevokedInvite();
    await inviteMember(admin, { email: invite.email });
    expect((await acceptInvite(server, invite)).body.code).toBe('invalid_invite_code');
  });

  test('releases the reports of an invited manager', async () => {
    const invite = await inviteMember(admin, { role: 'manager' });
    await admin.api.patch(`/members/${employee.id}`, { managerId: invite.id });
    await admin.api.delete(`/invites/${invite.id}`);
    expect((await fetchMember(admin, employee)).managerId).toBe(manager.id);
  });
});
