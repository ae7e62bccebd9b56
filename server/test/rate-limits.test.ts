import { createApiClient } from '@shiftlark/dev/api-client';
import { createOrganization } from '@shiftlark/dev/factories';
import { beforeEach, expect, test, vi } from 'vitest';
import { rateLimits } from '../src/db/tables/libraries';
import { postImport } from './support/imports';
import { createInviteBody, inviteMember } from './support/people';
import { startTestServer } from './support/server';
import { createEmailAddress } from './support/sign-in';
import { uploadPdf } from './support/uploads';

const server = await startTestServer({
  environment: { INVITES_PER_DAY: '1', LOG_LEVEL: 'silent' },
});
const { db, mailer } = server.context;
let admin, employee;
beforeEach(async () => {
  ({ admin, employee } = await createOrganization(server));
});

const postInvite = () => admin.api.post('/invites', createInviteBody());

test('a refused invite uses no quota', async () => {
  await inviteMember(admin, { email: employee.email });
  expect((await postInvite()).status).toBe(201);
});

test('an import past the invite limit uses no quota', async () => {
  const lines = ['Name,E-mail', 'Ana,ana@example.test', 'Rui,rui@example.test'];
  expect((await postImport(admin, 'people', lines)).status).toBe(429);
  expect((await postInvite()).status).toBe(201);
});

test('sign-in codes that could not be mailed use no quota', async () => {
  const email = createEmailAddress();
  const postCodeRequest = () => createApiClient(server.url).post('/auth/otp/request', { email });
  const sendMail = vi.spyOn(mailer, 'sendMail').mockRejectedValue(new Error('SMTP is down'));
  for (let attempt = 0; attempt < 10; attempt++) await postCodeRequest();
  sendMail.mockRestore();

  expect((await postCodeRequest()).status).toBe(204);
});

test("uploads stop at a member's daily volume", async () => {
  await uploadPdf(employee);
  await db.update(rateLimits).set({ points: 2000 * 1024 });

  expect(await uploadPdf(employee)).toBeUndefined();
  expect(await uploadPdf(admin)).toEqual(expect.any(String));
});
