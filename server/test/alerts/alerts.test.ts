import { createApiClient } from '@shiftlark/dev/api-client';
import { createOrganization } from '@shiftlark/dev/factories';
import { MINUTE_MS } from '@shiftlark/domain/time/units';
import { beforeEach, describe, expect, test } from 'vitest';
import { overwriteMember } from '../support/overwrite-member';
import { createSampleAlert, listAlertTitles } from '../support/sample-alerts';
import { startTestServer } from '../support/server';
import { connectSocket } from '../support/socket';

const OLDER_TITLE = 'New vacation request from Eva Pinto';
const NEWER_TITLE = 'New vacation request from Caio Brandão';
const PREFERENCES_URL = '/me/notification-preferences';

const server = await startTestServer();
let manager, otherManager, employee, colleague;

beforeEach(async () => {
  ({ manager, otherManager, employee, colleague } = await createOrganization(server));
  await createSampleAlert(server, manager, employee);
  server.advanceTime(MINUTE_MS);
  await createSampleAlert(server, manager, colleague);
});

const getUnreadCount = async (member) =>
  (await member.api.get('/me/badge-counts')).body.unreadAlerts;

async function markNewestAlertRead() {
  const { body } = await manager.api.get('/alerts');
  return manager.api.post(`/alerts/${body.items[0].id}/read`);
}

describe('GET /alerts', () => {
  test('pages from the newest alert', async () => {
    const { body } = await manager.api.get('/alerts?limit=1');

    expect(body.items).toMatchObject([{ title: NEWER_TITLE, kind: 'request_new', read: false }]);
    expect(await listAlertTitles(manager, `?cursor=${body.nextCursor}`)).toEqual([OLDER_TITLE]);
  });

  test('gives titles in the language of the request', async () => {
    const api = createApiClient(server.url, manager.token, 'pt');
    expect(await listAlertTitles({ api })).toContain('Eva Pinto enviou um pedido de férias');
  });

  test('neither lists nor counts an alert whose subject left the scope', async () => {
    await overwriteMember(server, colleague, { managerId: otherManager.id });

    expect(await listAlertTitles(manager)).toEqual([OLDER_TITLE]);
    expect(await getUnreadCount(manager)).toBe(1);
  });

  test.each(['cursor=abc', 'unread=perhaps', 'limit=0'])('refuses %s', async (query) => {
    expect((await manager.api.get(`/alerts?${query}`)).status).toBe(422);
  });
});

describe('marking as read', () => {
  test('removes one alert from the unread list only', async () => {
    const { body } = await markNewestAlertRead();

    expect(body).toMatchObject({ title: NEWER_TITLE, read: true });
    expect(await listAlertTitles(manager, '?unread=true')).toEqual([OLDER_TITLE]);
    expect(await listAlertTitles(manager)).toEqual([NEWER_TITLE, OLDER_TITLE]);
  });

  test("read-all marks only the caller's alerts", async () => {
    await createSampleAlert(server, employee, employee);

    await manager.api.post('/alerts/read-all');

    expect(await getUnreadCount(manager)).toBe(0);
    expect(await getUnreadCount(employee)).toBe(1);
  });

  test("makes the member's other devices refetch", async () => {
    const socket = await connectSocket(server, manager);
    await markNewestAlertRead();
    expect(await socket.listPayloads('changed')).toEqual(['alerts']);
  });
});

describe('notification preferences', () => {
  test('default to on for every kind and channel', async () => {
    const { body } = await manager.api.get(PREFERENCES_URL);
    expect(Object.values(body)).toEqual(Array(6).fill({ push: true, email: true }));
  });

  test('a change keeps the values that it omits', async () => {
    await manager.api.patch(PREFERENCES_URL, { reply: { push: false, email: false } });

    const { body } = await manager.api.patch(PREFERENCES_URL, { reply: { push: true } });

    expect(body).toMatchObject({
      reply: { push: true, email: false },
      key_date: { push: true, email: true },
    });
  });

  test('do not suppress alert records', async () => {
    await employee.api.patch(PREFERENCES_URL, { request_new: { push: false, email: false } });
    await createSampleAlert(server, employee, employee);
    expect(await getUnreadCount(employee)).toBe(1);
  });

  test.each([{ birthday: { push: true } }, { reply: { sms: true } }, { reply: { push: 'no' } }])(
    'refuse %j',
    async (body) => {
      expect((await manager.api.patch(PREFERENCES_URL, body)).status).toBe(422);
    },
  );
});
