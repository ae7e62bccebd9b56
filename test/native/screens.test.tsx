import notifee from '@notifee/react-native';
import { ROLES } from '@shiftlark/domain/enums';
import { App } from '@shiftlark/mobile/src/App';
import { navigationRef, openScreen } from '@shiftlark/mobile/src/navigation/navigate';
import { SCREENS } from '@shiftlark/mobile/src/navigation/screens';
import { socket } from '@shiftlark/mobile/src/services/socket';
import { writeStoredValue } from '@shiftlark/mobile/src/services/storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native/pure';
import {
  DEMO_SERVER,
  fetchFromServer,
  fetchJson,
  fetchScreenParams,
  requestLog,
} from './demo-client';

const POLL_INTERVAL_MS = 50;
const MAX_POLL_COUNT = 400;
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 180 } } };

let paramsByScreen;

/** Waits for the navigator, for every request, and for every skeleton and spinner to be replaced. */
async function waitUntilLoaded() {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    await act(() => new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS)));
    expect(console.error.mock.calls).toEqual([]);
    expect(requestLog.failures).toEqual([]);

    const [placeholder] = screen.queryAllByLabelText('Loading');
    // A chart waits for its width, and Jest lays nothing out.
    if (placeholder) fireEvent(placeholder, 'layout', LAYOUT_EVENT);
    else if (navigationRef.isReady() && requestLog.pendingCount === 0) return;
  }
  throw new Error(`The screen was still loading after ${MAX_POLL_COUNT} polls`);
}

/** A string outside `Text` renders in a browser, but is an error on a phone. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

function listScreenNames(role) {
  return Object.keys(SCREENS).filter(
    (name) => name === 'Home' || (SCREENS[name].role ?? 'employee') === role,
  );
}

beforeAll(async () => {
  jest.useFakeTimers({
    now: DEMO_SERVER.startTime,
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.spyOn(console, 'error');
  jest.spyOn(socket, 'connect').mockReturnThis();
  notifee.getInitialNotification.mockResolvedValue(null);
  globalThis.fetch = fetchFromServer;
  paramsByScreen = await fetchScreenParams();
});

afterEach(() => {
  console.error.mockClear();
  requestLog.failures = [];
});

describe.each(ROLES)('the %s', (role) => {
  beforeAll(async () => {
    const profile = await fetchJson(role, '/me');
    await writeStoredValue('session', {
      token: DEMO_SERVER.tokens[role],
      profile,
      retiredTokens: [],
    });
    render(<App />);
    await waitUntilLoaded();
  });

  afterEach(() => act(async () => openScreen('Home')));
  afterAll(() => screen.unmount());

  test.each(listScreenNames(role))('opens %s without an error', async (name) => {
    await act(async () => openScreen(name, paramsByScreen[name]));
    await waitUntilLoaded();

    expect(navigationRef.getCurrentRoute().name).toBe(name);
    expect([screen.toJSON()].flat().flatMap(listStringsOutsideText)).toEqual([]);
  });
});
