import { createApiClient } from '@shiftlark/dev/api-client';
import {
  createCompany,
  createOrganization,
  createSignedInMember,
  overwriteCompany,
} from '@shiftlark/dev/factories';
import { describe, expect, test } from 'vitest';
import { ALL_ROUTES } from '../../src/routes';
import { startTestServer } from '../support/server';
import { cases, PERSONAS } from './table';

const server = await startTestServer();

async function getCaller(persona, organization, expected) {
  switch (persona) {
    case 'owner':
      return organization.employee;
    case 'outsider':
      return createSignedInMember(server, await createCompany(server), { role: 'admin' });
    case 'signedOut':
      return { ...organization.employee, api: createApiClient(server.url) };
    case 'moduleOff':
      return getCaller(
        PERSONAS.find((candidate) => expected[candidate] < 300) ?? 'admin',
        organization,
      );
    default:
      return organization[persona];
  }
}

test('every registered route has an access case', () => {
  const registeredRoutes = ALL_ROUTES.map(({ method, url }) => `${method} ${url}`);
  expect(new Set(cases.map(({ route }) => route))).toEqual(new Set(registeredRoutes));
});

describe.concurrent.each(cases)('$route', ({ route, prepareRequest, expected }) => {
  test.each(PERSONAS)('as %s', async (persona) => {
    const [method, pattern] = route.split(' ');
    const organization = await createOrganization(server);
    const caller = await getCaller(persona, organization, expected);
    const { url = pattern, body } =
      (await prepareRequest?.({ ...organization, server, caller })) ?? {};
    if (persona === 'moduleOff')
      await overwriteCompany(server, organization.company, { modules: [] });

    const response = await caller.api.sendRequest(method, url, body);

    expect(response.status).toBe(expected[persona]);
  });
});
