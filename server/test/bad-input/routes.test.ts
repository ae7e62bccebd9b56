import { createOrganization } from '@shiftlark/dev/factories';
import { describe, expect, test } from 'vitest';
import { ALL_ROUTES } from '../../src/routes';
import { cases } from '../access/table';
import { startTestServer } from '../support/server';
import { listMutatedRequests } from './mutations';

const server = await startTestServer();

const NESTING_DEPTH = 100_000;
const PART_HEADER = '--x\r\ncontent-disposition: form-data; name="file"';

const BAD_JSON_BODIES = {
  'an empty body': '',
  'truncated JSON': '{"id":',
  'a number': '7',
  'deeply nested JSON': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  'JSON over 1 MB': JSON.stringify({ reason: 'x'.repeat(1024 * 1024) }),
};
const BAD_MULTIPART_BODIES = {
  'an empty body': '',
  'a cut-off upload': `${PART_HEADER}; filename="a.pdf"\r\n\r\n%PDF-1.7 name,email`,
  'a text field in place of the file': `${PART_HEADER}\r\n\r\ntext\r\n--x--\r\n`,
};

/** The valid request of the route's access case, with a caller who may send it. */
async function prepareValidRequest({ method, url: pattern }) {
  const { prepareRequest, expected } = cases.find(({ route }) => route === `${method} ${pattern}`);
  const organization = await createOrganization(server);
  const caller = expected.owner < 300 ? organization.employee : organization.admin;
  const { url = pattern, body } =
    (await prepareRequest?.({ ...organization, server, caller })) ?? {};
  return { caller, url, body };
}

/** A mutation can be valid. Otherwise the answer must be a 4xx whose message is fully interpolated. */
function isAcceptableResponse({ status, body }) {
  return (
    status < 300 ||
    (status < 500 && Boolean(body.code) && !/^errors\.|\{\{(?!count)/.test(body.message))
  );
}

async function sendRawBody(route, contentType, body) {
  const { caller, url } = await prepareValidRequest(route);
  const headers = { authorization: `Bearer ${caller.token}`, 'content-type': contentType };
  const response = await fetch(server.url + url, { method: route.method, headers, body });
  return { status: response.status, body: await response.json() };
}

const routesWithInput = ALL_ROUTES.filter((route) => route.body || route.query || route.params);

describe.each(routesWithInput)('$method $url', (route) => {
  test('no bad field gets a 500', async () => {
    const { caller, ...validRequest } = await prepareValidRequest(route);
    for (const { url, body } of listMutatedRequests(route, validRequest)) {
      const response = await caller.api.sendRequest(route.method, url, body);
      expect
        .soft(response, `${url} ${JSON.stringify(body)}`.slice(0, 500))
        .toSatisfy(isAcceptableResponse);
    }
  });

  if (!route.body && !route.isMultipart) return;
  const contentType = route.isMultipart ? 'multipart/form-data; boundary=x' : 'application/json';
  const isBodyOptional = route.body?.safeParse(undefined).success;
  const badBodies = Object.entries(route.isMultipart ? BAD_MULTIPART_BODIES : BAD_JSON_BODIES);
  test.each(badBodies.filter(([, body]) => body !== '' || !isBodyOptional))(
    '%s is refused with its cause',
    async (_, body) => {
      expect(await sendRawBody(route, contentType, body)).toMatchObject({
        status: expect.toBeOneOf([413, 422]),
        body: { message: expect.any(String) },
      });
    },
  );
});
