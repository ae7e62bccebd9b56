import { createApiClient } from '@shiftlark/dev/api-client';
import { createOrganization } from '@shiftlark/dev/factories';
import { DAY_MS, MINUTE_MS } from '@shiftlark/domain/time/units';
import { describe, expect, test } from 'vitest';
import { startTestServer } from './support/server';
import { createEmailAddress, requestCode, signIn } from './support/sign-in';
import { connectSocket } from './support/socket';

const server = await startTestServer();
const api = createApiClient(server.url);

const verifyCode = (email, code) => api.post('/auth/otp/verify', { email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function sendWrongCodes(email, code, attemptCount) {
  await Promise.all(
    Array.from({ length: attemptCount }, () => verifyCode(email, getWrongCode(code))),
  );
}

describe('sign-in codes', () => {
  test('an address without a membership gets a token and no member', async () => {
    expect(await signIn(server)).toMatchObject({ token: expect.any(String), member: null });
  });

  test('a member signs in with their address padded and in another case', async () => {
    const { employee } = await createOrganization(server);
    const code = await requestCode(server, employee.email);
    const { body } = await verifyCode(` ${employee.email.toUpperCase()} `, code);
    expect(body.member).toMatchObject({
      id: employee.id,
      teamName: 'Kitchen',
      managerName: 'Marta Lopes',
    });
  });

  test('a wrong code is an error on the code field', async () => {
    const email = createEmailAddress();
    const response = await verifyCode(email, getWrongCode(await requestCode(server, email)));
    expect(response).toMatchObject({
      status: 422,
      body: { fields: { code: 'That code is wrong or has expired.' } },
    });
  });

  test('a code works once under concurrency', async () => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);
    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test('a code expires after ten minutes', async () => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);
    server.advanceTime(10 * MINUTE_MS);
    expect((await verifyCode(email, code)).status).toBe(422);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong attempts the right code gets %i', async (attemptCount, expectedStatus) => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);
    await sendWrongCodes(email, code, attemptCount);
    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  test('attempts are capped across codes', async () => {
    const email = createEmailAddress();
    for (let index = 0; index < 3; index++)
      await sendWrongCodes(email, await requestCode(server, email), 5);
    expect((await verifyCode(email, await requestCode(server, email))).status).toBe(429);
  });

  test('300 people sign in from one IP address', async () => {
    const results = await Promise.all(Array.from({ length: 300 }, () => signIn(server)));
    expect(results.filter((result) => result.token)).toHaveLength(300);
  });

  test('the mail is in the language of the request', async () => {
    const email = createEmailAddress();
    await createApiClient(server.url, undefined, 'pt-PT').post('/auth/otp/request', { email });
    expect(server.inbox.listMails(email)[0].subject).toMatch(/^\d{6} é o seu código/);
  });
});

describe('sessions', () => {
  test('the token is not stored', async () => {
    const { token } = await signIn(server);
    const { rows } = await server.context.pool.query('select * from sessions');
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  test('a session unused for 30 days ends', async () => {
    const account = await signIn(server);
    server.advanceTime(30 * DAY_MS);
    expect((await account.api.get('/me')).status).toBe(401);
  });

  test('use extends a session', async () => {
    const account = await signIn(server);
    server.advanceTime(29 * DAY_MS);
    await account.api.get('/me');
    server.advanceTime(29 * DAY_MS);
    expect((await account.api.get('/me')).status).toBe(200);
  });

  test('sign-out disconnects the socket', async () => {
    const { employee } = await createOrganization(server);
    const { socket } = await connectSocket(server, employee);
    await employee.api.post('/auth/sign-out');
    await expect.poll(() => socket.connected).toBe(false);
  });

  test("sign-out removes that phone's push token only", async () => {
    const { employee } = await createOrganization(server);
    const secondPhone = await signIn(server, employee.email);
    await employee.api.put('/me/push-token', { token: 'first' });
    await secondPhone.api.put('/me/push-token', { token: 'second' });
    await employee.api.post('/auth/sign-out');
    expect((await secondPhone.api.get('/me')).body.member.pushTokens).toEqual(['second']);
  });

  test('signing out everywhere ends the other sessions', async () => {
    const { employee } = await createOrganization(server);
    const secondPhone = await signIn(server, employee.email);
    await employee.api.post('/auth/sign-out-everywhere');
    expect((await secondPhone.api.get('/me')).status).toBe(401);
  });

  test('a socket with an unknown token is refused', async () => {
    await expect(connectSocket(server, { token: 'unknown' })).rejects.toThrow('unauthenticated');
  });
});
