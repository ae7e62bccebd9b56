import { randomUUID } from 'node:crypto';
import { createApiClient } from '@shiftlark/dev/api-client';

export const createEmailAddress = () => `${randomUUID()}@example.test`;

export async function requestCode(server, email) {
  await createApiClient(server.url).post('/auth/otp/request', { email });
  return server.inbox.getSignInCode(email);
}

/** Signs in as a person does, with a code sent over SMTP. */
export async function signIn(server, email = createEmailAddress()) {
  const code = await requestCode(server, email);
  const { body } = await createApiClient(server.url).post('/auth/otp/verify', { email, code });
  return { ...body, api: createApiClient(server.url, body.token) };
}
