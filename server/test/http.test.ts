import { createApiClient } from '@shiftlark/dev/api-client';
import { createOrganization } from '@shiftlark/dev/factories';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createLogger } from '../src/core/logger';
import { parseSettings } from '../src/core/settings';
import { startTestServer } from './support/server';
import { uploadPdf } from './support/uploads';

const logLines = [];
const server = await startTestServer({
  log: createLogger('info', { write: (line) => logLines.push(line) }),
});
const api = createApiClient(server.url);

describe('errors', () => {
  test('a validation error names each field in the language of the request', async () => {
    const { body } = await createApiClient(server.url, undefined, 'es').post(
      '/auth/otp/request',
      {},
    );
    expect(body).toEqual({
      code: 'validation_failed',
      message: 'Revisa los campos marcados.',
      fields: { email: 'Este campo es obligatorio.' },
    });
  });

  test.each([
    ['/unknown', 'not_found'],
    ['/members/%E0%A4%A', 'malformed_request'],
  ])('GET %s has the common error shape', async (path, code) => {
    expect((await api.get(path)).body).toEqual({ code, message: expect.any(String) });
  });

  test('JSON over 1 MB is refused', async () => {
    expect((await api.post('/auth/otp/request', { email: 'x'.repeat(1_048_577) })).status).toBe(
      413,
    );
  });
});

describe('logs', () => {
  test('a request is logged without its ticket', async () => {
    const { employee } = await createOrganization(server);
    const { body } = await employee.api.post(`/files/${await uploadPdf(employee)}/ticket`);
    await api.get(body.url);
    await expect.poll(() => logLines.join()).toContain('"route":"/files/:path"');
    expect(logLines.join()).not.toContain(body.url.split('=')[1]);
  });

  test('a failed query is logged without its parameters', async () => {
    const error = await server.context.db
      .execute(sql`select ${'private reason'} from missing`)
      .catch((cause) => cause);
    server.context.log.error({ err: error }, 'query failed');
    expect(logLines.at(-1)).toContain('does not exist');
    expect(logLines.at(-1)).not.toContain('private reason');
  });
});

test('the OpenAPI description is generated from the schemas', async () => {
  const { body } = await api.get('/openapi.json');
  const { schema } = body.paths['/auth/otp/verify'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['email', 'code']);
});

test('each invalid setting is named', () => {
  expect(() =>
    parseSettings({ ...server.environment, SMTP_URL: 'mail', APP_SECRET: undefined }),
  ).toThrow('SMTP_URL: must be an smtp:// or smtps:// URL\nAPP_SECRET: is not set');
});

test('a route without a body accepts a JSON content type', async () => {
  const { employee } = await createOrganization(server);
  const response = await fetch(`${server.url}/alerts/read-all`, {
    method: 'POST',
    headers: { authorization: `Bearer ${employee.token}`, 'content-type': 'application/json' },
  });
  expect(response.status).toBe(204);
});
