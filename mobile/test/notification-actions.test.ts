import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import '../src/App';
import { setCurrentLanguage } from '../src/i18n/i18n';
import { removeStoredValue, writeStoredValue } from '../src/services/storage';
import {
  buildAlert,
  displayAlerts,
  getLastNotification,
  mockResponses,
  storeManagerSession,
} from './support/notifications';

const APPROVE_ROUTE = 'POST /requests/request-1/approve';
const REJECT_ROUTE = 'POST /requests/request-1/reject';
const DECIDED_RESPONSE = { body: { memberName: 'Eva Pinto' } };

// Importing the app registers this handler. No test here renders a component.
const [[handleBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;

async function pressAction(id, { input, alert = buildAlert() } = {}) {
  const notification = await displayAlerts(alert);
  await handleBackgroundEvent({
    type: EventType.ACTION_PRESS,
    detail: { notification, pressAction: { id }, input },
  });
}

function listActions({ android, ios }) {
  const [categories] = notifee.setNotificationCategories.mock.lastCall;
  const category = categories.find(({ id }) => id === ios.categoryId);
  const actions = Platform.OS === 'ios' ? category?.actions : android.actions;
  return (actions ?? []).map(({ title, input }) => (input ? `${title} with input` : title));
}

beforeEach(async () => {
  jest.clearAllMocks();
  setCurrentLanguage('en');
  await storeManagerSession();
});

test('a new request offers Approve, and Reject with typed input', async () => {
  expect(listActions(await displayAlerts(buildAlert()))).toEqual(['Approve', 'Reject with input']);
});

test('a reply offers no action', async () => {
  const alert = buildAlert({ kind: 'reply', params: { authorName: 'Eva' } });
  expect(listActions(await displayAlerts(alert))).toEqual([]);
});

test('markup in a name stays text', async () => {
  const alert = buildAlert({ params: { memberName: '<b>Eva', requestType: 'expense' } });
  const expectedName = Platform.OS === 'android' ? '&lt;b>Eva' : '<b>Eva';
  expect((await displayAlerts(alert)).body).toBe(`New expense claim from ${expectedName}`);
});

test('Approve posts with the stored session and cancels the notification', async () => {
  const calls = mockResponses({ [APPROVE_ROUTE]: DECIDED_RESPONSE });
  await pressAction('approve');
  expect(calls).toMatchObject([{ route: APPROVE_ROUTE, authorization: 'Bearer marta-token' }]);
  expect(notifee.cancelNotification).toHaveBeenCalledWith('alert-1');
});

test('Reject posts the typed reason', async () => {
  const calls = mockResponses({ [REJECT_ROUTE]: DECIDED_RESPONSE });
  await pressAction('reject', { input: 'No receipt' });
  expect(calls).toMatchObject([{ route: REJECT_ROUTE, body: { reason: 'No receipt' } }]);
});

test.each([undefined, '', '  '])(
  'Reject with input %p posts nothing and says so',
  async (input) => {
    const calls = mockResponses();
    await pressAction('reject', { input });
    expect(calls).toEqual([]);
    expect(getLastNotification().body).toContain('The request is still pending.');
    expect(listActions(getLastNotification())).toHaveLength(2);
  },
);

test('a decision without a response says so and keeps the actions', async () => {
  mockResponses();
  await pressAction('approve');
  expect(getLastNotification().body).toContain('Your decision may not have been saved.');
  expect(listActions(getLastNotification())).toHaveLength(2);
});

test('a decision that lost a race names the decider and drops the actions', async () => {
  const body = {
    code: 'request_already_rejected',
    message: 'Ada has already rejected this request.',
  };
  mockResponses({ [APPROVE_ROUTE]: { status: 409, body } });
  await pressAction('approve');
  expect(getLastNotification().body).toContain(body.message);
  expect(listActions(getLastNotification())).toEqual([]);
});

test('an error uses the stored language', async () => {
  await writeStoredValue('preferences', { appearance: 'system', language: 'pt' });
  await pressAction('reject');
  expect(getLastNotification().body).toContain('O pedido continua pendente.');
});

test("another member's notification posts nothing", async () => {
  const calls = mockResponses();
  await pressAction('approve', { alert: buildAlert({ memberId: 'otto' }) });
  expect(calls).toEqual([]);
  expect(notifee.cancelNotification).toHaveBeenCalledWith('alert-1');
});

test('an action without a session posts nothing', async () => {
  const calls = mockResponses();
  await removeStoredValue('session');
  await pressAction('approve');
  expect(calls).toEqual([]);
});
