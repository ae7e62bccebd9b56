import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { measureLoadedScripts, SCRIPT_BUDGET_BYTES } from '@shiftlark/dev/script-size';
import { startTemporaryServices } from '@shiftlark/dev/temporary-server';
import { getButton, signIn } from '../support/actions';
import { expect } from '../support/fixtures';
import { SERVER_BUILD_DIRECTORY, test } from '../support/release-server';
import { isToolingSource, listBundledSources } from '../support/source-maps';

test('the built server holds nothing from dev/', async () => {
  const sources = await listBundledSources(SERVER_BUILD_DIRECTORY);
  expect(sources).toContain('../src/main.ts');
  expect(sources.filter(isToolingSource)).toEqual([]);
});

test('a member signs in to the built browser app', async ({
  startBuiltServer,
  openApp,
  server,
  organization,
}) => {
  const { url } = await startBuiltServer();
  const page = await openApp(undefined, { serverUrl: url });
  await signIn(page, server, organization.employee.email);
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('the scripts that Home loads stay within their size budget', async ({
  startBuiltServer,
  openApp,
  organization,
}) => {
  const { url } = await startBuiltServer();
  const page = await openApp(organization.employee, { serverUrl: url });
  await expect(getButton(page, 'Clock In')).toBeVisible();

  const byteCount = await measureLoadedScripts(page);

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(SCRIPT_BUDGET_BYTES);
});

test('scripts are served precompressed and immutable', async ({ startBuiltServer }) => {
  const { url } = await startBuiltServer();
  const html = await (await fetch(`${url}/app/profile`)).text();
  const [, scriptPath] = html.match(/<script src="([^"]+)"/);

  const { headers } = await fetch(url + scriptPath, {
    method: 'HEAD',
    headers: { 'accept-encoding': 'br, gzip' },
  });

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
});

test('servers that start together migrate an empty database', async ({ startBuiltServer }) => {
  const services = await startTemporaryServices();
  try {
    const builtServers = await Promise.all(
      Array.from({ length: 3 }, () => startBuiltServer(services.environment)),
    );
    for (const builtServer of builtServers) {
      expect((await fetch(`${builtServer.url}/health`)).status).toBe(200);
      await builtServer.stop();
    }
  } finally {
    await services.stop();
  }
});

test('SIGTERM lets a request in progress finish', async ({ startBuiltServer }) => {
  const builtServer = await startBuiltServer();
  const request = createHttpRequest(`${builtServer.url}/auth/otp/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');

  const exitCode = builtServer.stop();
  await expect.poll(() => builtServer.logEntries.map(({ msg }) => msg)).toContain('draining');
  request.end(JSON.stringify({ email: 'late@example.test' }));

  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});

test('a plain public address is refused', async ({ startBuiltServer }) => {
  await expect(startBuiltServer({ PUBLIC_URL: 'http://hr.example.test' })).rejects.toThrow(
    'PUBLIC_URL: must start with https://',
  );
});
