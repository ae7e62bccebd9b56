import { createOrganization } from '@shiftlark/dev/factories';
import { DAY_MS, toInstant } from '@shiftlark/domain/time/units';
import { buildSelfClock } from '../../server/test/support/attendance';
import { getButton } from '../support/actions';
import { createTlsEnvironment } from '../support/certificate';
import { expect } from '../support/fixtures';
import { test as releaseTest } from '../support/release-server';

const CONNECT_PACKET_PATTERN = /^40/;

const test = releaseTest.extend({
  tlsServers: async ({ startBuiltServer }, provide) => {
    const environment = await createTlsEnvironment();
    await provide(
      await Promise.all([startBuiltServer(environment), startBuiltServer(environment)]),
    );
  },
});

// The certificate is self-signed.
test.use({ ignoreHTTPSErrors: true });

async function postClockIn(request, { url }, member, time) {
  const response = await request.post(`${url}/clock-events`, {
    headers: { authorization: `Bearer ${member.token}` },
    data: buildSelfClock(member, 'in', toInstant(time)),
  });
  await expect(response).toBeOK();
}

/** Reloads `page`, and returns its socket's frames once it has connected. Later ones are appended. */
async function recordSocketFrames(page) {
  const url = page.url();
  const frames = [];
  await page.goto('about:blank');
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(payload)),
  );
  await page.goto(url);
  await expect.poll(() => frames).toContainEqual(expect.stringMatching(CONNECT_PACKET_PATTERN));
  return frames;
}

test('over TLS, a clock on one server reaches a manager on the other', async ({
  tlsServers: [firstServer, secondServer],
  organization: { manager, employee },
  openApp,
  request,
}) => {
  const page = await openApp(manager, { serverUrl: secondServer.url, path: 'team' });
  const frames = await recordSocketFrames(page);
  await expect(getButton(page, /^Eva Pinto, Not yet clocked/)).toBeVisible();

  await postClockIn(request, firstServer, employee, Date.now());

  expect(page.url()).toMatch(/^https:/);
  await expect.poll(() => frames).toContainEqual(expect.stringContaining(employee.id));
  await expect(getButton(page, /^Eva Pinto, In/)).toBeVisible();
});

test('of two servers, one runs a nightly job', async ({ tlsServers, server, request }) => {
  const { company, manager, employee } = await createOrganization(server, {
    createdAt: toInstant(Date.now() - 4 * DAY_MS),
  });
  await postClockIn(request, tlsServers[0], employee, Date.now() - 3 * DAY_MS);

  // The schedule queues this job every quarter of an hour.
  const { rows } = await server.context.pool.query(
    "select id from graphile_worker.add_job('nightly', $1)",
    [{ companyId: company.id }],
  );
  const listRuns = () =>
    tlsServers.flatMap(({ logEntries }) => logEntries.filter(({ jobId }) => jobId === rows[0].id));
  await expect.poll(listRuns).not.toEqual([]);
  await Promise.all(tlsServers.map((tlsServer) => tlsServer.stop()));

  expect(listRuns()).toHaveLength(1);
  expect((await manager.api.get('/alerts')).body.items).toMatchObject([{ kind: 'inconsistency' }]);
});
