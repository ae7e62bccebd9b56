import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import { ImageManipulator } from 'expo-image-manipulator';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { useAttendance } from '../src/hooks/useAttendance';
import { useClockSync } from '../src/hooks/useClockSync';
import { MembershipContext } from '../src/hooks/useMembership';
import { ClockCard } from '../src/screens/home/ClockCard';
import { sessionEnded } from '../src/store/session';
import { loadStore } from '../src/store/store';
import { readStoredQueue } from '../src/services/clocks/queue-storage';
import {
  createErrorResponse,
  createResponse,
  createSignedInStore,
  createTemporaryPhoto,
  listPostedClocks,
  listStoredClocks,
  listWorkDaysMock,
  MEMBER_ID,
  postClockMock,
  resetMocks,
  START_INSTANT,
  storeClock,
} from './support/clock-queue';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const NETWORK_ERROR = new TypeError('Network request failed');
const onRender = jest.fn();

function ClockHome() {
  useClockSync(MEMBER_ID);
  const attendance = useAttendance(MEMBER_ID, '2026-10-06');
  onRender(attendance.clocks.length);
  return <ClockCard attendance={attendance} />;
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderClockCard(companyValues) {
  const store = await createSignedInStore(companyValues);
  render(
    <Provider store={store}>
      <MembershipContext value={store.getState().session.profile}>
        <ClockHome />
      </MembershipContext>
    </Provider>,
  );
  await advanceTime(100);
  return store;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

beforeEach(resetMocks);

test('a clock is confirmed with a haptic tick', async () => {
  await renderClockCard();
  await pressButton('Clock In');
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('a synced clock is never missing from a render, although each refetch is stale', async () => {
  await renderClockCard();
  await pressButton('Clock In');
  const clockCounts = onRender.mock.calls.flat();
  expect(await listStoredClocks()).toEqual([]);
  expect(listWorkDaysMock).toHaveBeenCalledTimes(2);
  expect(clockCounts.slice(clockCounts.indexOf(1))).not.toContain(0);
  expect(screen.getByText('In since 09:00')).toBeOnTheScreen();
});

test("after a duplicate is dropped, the card shows the server's clock", async () => {
  const serverClock = { id: 'other', type: 'in', at: START_INSTANT, timezone: 'Europe/Lisbon' };
  await renderClockCard();
  postClockMock.mockResolvedValue(createErrorResponse(409, 'duplicate_clock'));
  listWorkDaysMock.mockResolvedValue(
    createResponse(200, { items: [{ events: [serverClock], shifts: [] }] }),
  );
  await pressButton('Clock In');
  expect(screen.getByText('In since 09:00')).toBeOnTheScreen();
});

test('sign-out clears the stored work days and synced clocks', async () => {
  const store = await renderClockCard();
  await pressButton('Clock In');
  screen.unmount();
  store.dispatch(sessionEnded());
  await advanceTime(100);
  expect((await loadStore()).getState().recentWorkDays.memberId).toBeNull();
  expect((await readStoredQueue(MEMBER_ID)).syncedClocks).toEqual([]);
});

test('with no stored work days and no server, the person can still clock out', async () => {
  listWorkDaysMock.mockRejectedValue(NETWORK_ERROR);
  postClockMock.mockRejectedValue(NETWORK_ERROR);
  await renderClockCard();
  await pressButton('Clock Out');
  expect(await listStoredClocks()).toMatchObject([{ type: 'out' }]);
});

describe('a pending clock', () => {
  beforeEach(async () => {
    await storeClock();
    postClockMock.mockRejectedValue(NETWORK_ERROR);
    await renderClockCard();
    postClockMock.mockClear();
  });

  test('is retried with growing delays', async () => {
    for (let second = 0; second < 20; second++) await advanceTime(1000);
    // The delays are at most 2, 4 and 8 s, and the fourth ends after 22 s at the earliest.
    expect(postClockMock).toHaveBeenCalledTimes(3);
  });

  test('is sent when the app returns to the foreground', async () => {
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await advanceTime(0);
    expect(postClockMock).toHaveBeenCalledTimes(1);
  });

  test('is sent when the network returns', async () => {
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    listener({ isConnected: true });
    await advanceTime(0);
    expect(postClockMock).toHaveBeenCalledTimes(1);
  });
});

test('a selfie comes from the front camera, is shrunk, and is timed at the shutter', async () => {
  const picture = { uri: createTemporaryPhoto('original.jpg'), width: 3000, height: 4000 };
  const image = { saveAsync: async () => ({ uri: createTemporaryPhoto() }) };
  const imageContext = { resize: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(imageContext);
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ granted: true });
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture);
  await renderClockCard({ photoRequired: true });
  await pressButton('Clock In');

  const camera = screen.UNSAFE_getByType(CameraView);
  act(() => camera.props.onCameraReady());
  jest.setSystemTime(Date.parse(START_INSTANT) + 30_000);
  await pressButton('Take photo');

  expect(imageContext.resize).toHaveBeenCalledWith({ height: 1280 });
  expect(CameraView.prototype.takePictureAsync.mock.contexts[0].props.facing).toBe('front');
  expect(new File(picture.uri).exists).toBe(false);
  expect(listPostedClocks()).toMatchObject([
    { at: '2026-10-06T08:00:30.000Z', photoPath: 'new.jpg' },
  ]);
});

test.each([
  ['camera', { photoRequired: true }],
  ['required location', { locationRequired: true }],
])('a denied %s blocks the clock and links to Settings', async (_name, companyValues) => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ granted: false });
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: false });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await renderClockCard(companyValues);
  await pressButton('Clock In');
  await pressButton('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(listPostedClocks()).toEqual([]);
});

test('the offer to turn location on shows the prompt, and goes once it is allowed', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  await renderClockCard();
  await pressButton('Turn on');
  expect(screen.queryByText(/location/i)).toBeNull();
});
