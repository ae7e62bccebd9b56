import notifee from '@notifee/react-native';
import { buildNotifications } from '../../src/services/notifications/notification';
import { showSystemNotification } from '../../src/services/notifications/system';
import { writeStoredValue } from '../../src/services/storage';

const MANAGER_PROFILE = {
  email: 'marta@example.test',
  language: 'en',
  member: { id: 'marta', displayName: 'Marta Lopes', email: 'marta@example.test', role: 'manager' },
  company: { id: 'aurora', name: 'Aurora', timezone: 'Europe/Lisbon', modules: ['expenses'] },
};

export function buildAlert(values = {}) {
  return {
    id: 'alert-1',
    memberId: 'marta',
    subjectMemberId: 'eva',
    kind: 'request_new',
    params: { memberName: 'Eva Pinto', requestType: 'expense' },
    targetType: 'request',
    targetId: 'request-1',
    groupKey: null,
    read: false,
    at: '2026-10-06T08:00:00.000Z',
    ...values,
  };
}

export function storeManagerSession() {
  return writeStoredValue('session', {
    token: 'marta-token',
    profile: MANAGER_PROFILE,
    retiredTokens: [],
  });
}

/**
 * Answers `fetch` from `responses`, which maps "METHOD /path" to `{ status, body }`. Any other call
 * gets a network error. Returns the array in which the calls are recorded.
 */
export function mockResponses(responses = {}) {
  const calls = [];
  globalThis.fetch = async (url, { method = 'GET', headers, body }) => {
    const route = `${method} ${url.replace(/^https:\/\/[^/]+|\?.*$/g, '')}`;
    calls.push({ route, authorization: headers.authorization, body: body && JSON.parse(body) });
    const response = responses[route];
    if (!response) throw new TypeError('Network request failed');
    return { status: response.status ?? 200, text: async () => JSON.stringify(response.body) };
  };
  return calls;
}

export function getLastNotification() {
  return notifee.displayNotification.mock.lastCall[0];
}

/** Returns the notification that notifee was asked to display for `alerts`. */
export async function displayAlerts(...alerts) {
  await showSystemNotification(buildNotifications(alerts)[0]);
  return getLastNotification();
}
