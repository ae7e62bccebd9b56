import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigate';
import { socket } from '../src/services/socket';
import { createMemoryPushGateway } from './support/memory-push-gateway';
import {
  buildAlert,
  displayAlerts,
  getLastNotification,
  mockResponses,
  storeManagerSession,
} from './support/notifications';

jest.mock('../src/services/socket', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  return {
    socket: Object.assign(new EventEmitter(), { connect: jest.fn(), disconnect: jest.fn() }),
  };
});
jest.useFakeTimers();

const TITLE = 'New expense claim from Eva Pinto';
const REQUEST_ROUTE = { name: 'RequestDetail', params: { id: 'request-1' } };
const [[handleForegroundEvent]] = notifee.onForegroundEvent.mock.calls;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressNotification = (notification) =>
  act(() => handleForegroundEvent({ type: EventType.PRESS, detail: { notification } }));

async function renderApp(pushGateway) {
  render(<App pushGateway={pushGateway} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await advanceTime(100);
}

async function emitSocketAlert() {
  await act(async () => socket.emit('alerts', [buildAlert()]));
  await advanceTime(2500);
}

let gateway;

beforeEach(async () => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  gateway = createMemoryPushGateway();
  mockResponses();
  await storeManagerSession();
});

test("the gateway's token is sent to the server", async () => {
  const calls = mockResponses();
  await renderApp(gateway);
  expect(calls.find(({ route }) => route === 'PUT /me/push-token').body).toEqual({
    token: 'memory-push-token',
  });
});

test('without a gateway an alert shows as a banner, and no permission is requested', async () => {
  await renderApp();
  await emitSocketAlert();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

test('an alert from both the gateway and the socket shows once', async () => {
  await renderApp(gateway);
  await act(() => gateway.emitMessage(buildAlert()));
  await emitSocketAlert();
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('an alert shown as a banner raises no notification after a restart', async () => {
  await renderApp(gateway);
  await emitSocketAlert();
  screen.unmount();
  await renderApp(gateway);
  await act(() => gateway.emitMessage(buildAlert()));
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('a denied permission falls back to a banner', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  await renderApp(gateway);
  await act(() => gateway.emitMessage(buildAlert()));
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('a group that arrives in two batches is one notification', async () => {
  const [firstAlert, ...laterAlerts] = ['a', 'b', 'c'].map((id) =>
    buildAlert({ id, groupKey: 'night' }),
  );
  await renderApp(gateway);
  await act(() => gateway.emitMessage(firstAlert));
  await act(() => gateway.emitMessage(...laterAlerts));
  expect(getLastNotification()).toMatchObject({ id: 'a', body: '3 new requests' });
});

test("another member's message is not shown", async () => {
  await renderApp(gateway);
  await act(() => gateway.emitMessage(buildAlert({ memberId: 'otto' })));
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('a press opens the item', async () => {
  await renderApp(gateway);
  await pressNotification(await displayAlerts(buildAlert()));
  expect(navigationRef.getCurrentRoute()).toMatchObject(REQUEST_ROUTE);
});

test('a press opens the item from a cold start', async () => {
  const notification = await displayAlerts(buildAlert());
  if (Platform.OS === 'android')
    notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  else await pressNotification(notification);
  await renderApp(gateway);
  expect(navigationRef.getCurrentRoute()).toMatchObject(REQUEST_ROUTE);
});

test("the gateway's onOpen opens the item", async () => {
  await renderApp(gateway);
  await act(() => gateway.emitOpen(buildAlert()));
  expect(navigationRef.getCurrentRoute()).toMatchObject(REQUEST_ROUTE);
});

test("a press on another member's notification opens nothing", async () => {
  await renderApp(gateway);
  await pressNotification(await displayAlerts(buildAlert({ memberId: 'otto' })));
  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

test('the end of the session cancels shown notifications', async () => {
  await renderApp(gateway);
  expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
  mockResponses({
    'GET /me': { status: 401, body: { code: 'unauthenticated', message: 'Sign in again.' } },
  });
  await act(async () => socket.emit('changed', ['company']));
  await waitFor(() => expect(notifee.cancelAllNotifications).toHaveBeenCalled());
});
