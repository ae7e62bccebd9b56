import { createApiClient } from '@shiftlark/dev/api-client';
import { createCompany, createSignedInMember } from '@shiftlark/dev/factories';
import { expect, test } from 'vitest';
import { startTestServer } from './support/server';

const server = await startTestServer();

test.each([
  ['en', 'Swiss Franc'],
  ['pt', 'Franco suíço'],
  ['es', 'Franco suizo'],
])('currencies are named in %s', async (language, name) => {
  const { token } = await createSignedInMember(server, await createCompany(server));
  const { body } = await createApiClient(server.url, token, language).get('/currencies');
  expect(body.items).toContainEqual({ code: 'CHF', name });
});
