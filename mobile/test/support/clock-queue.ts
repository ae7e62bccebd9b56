import { File, Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import Toast from 'react-native-toast-message';
import { saveClockPhoto } from '../../src/services/clocks/photo-storage';
import { readStoredQueue, writeQueueEntry } from '../../src/services/clocks/queue-storage';
import { signedIn } from '../../src/store/session';
import { loadStore } from '../../src/store/store';

export const MEMBER_ID = 'eva';
export const START_INSTANT = '2026-10-06T08:00:00.000Z';
export const LOCATION = { coords: { latitude: 38.7, longitude: -9.1, accuracy: 12 } };

export function createResponse(status, body) {
  return { status, text: async () => (typeof body === 'string' ? body : JSON.stringify(body)) };
}

export function createErrorResponse(status, code) {
  return createResponse(status, { code, message: `Message of ${code}` });
}

/** Answers each `POST /clock-events`, and receives its parsed body. */
export const postClockMock = jest.fn();
/** Answers each `GET /work-days`. */
export const listWorkDaysMock = jest.fn();

/** Resets the mocks to a phone that has a position and a server that accepts everything. */
export function resetMocks() {
  jest.useFakeTimers({ now: Date.parse(START_INSTANT) });
  jest.clearAllMocks();
  postClockMock.mockReset().mockImplementation(async (clock) => createResponse(201, clock));
  listWorkDaysMock.mockReset().mockResolvedValue(createResponse(200, { items: [] }));
  global.fetch = (url, { body }) =>
    url.endsWith('/clock-events') ? postClockMock(JSON.parse(body)) : listWorkDaysMock();
  jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 201, body: '{"path":"new.jpg"}' });
  jest.spyOn(Toast, 'show');
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(LOCATION);
}

export function createPendingPromise() {
  return new Promise(() => undefined);
}

export function signIn(store, memberId, companyValues = {}) {
  const company = { timezone: 'Europe/Lisbon', modules: ['clock'], ...companyValues };
  store.dispatch(
    signedIn({ token: `token-${memberId}`, member: { id: memberId, role: 'employee' }, company }),
  );
}

export async function createSignedInStore(companyValues) {
  const store = await loadStore();
  signIn(store, MEMBER_ID, companyValues);
  return store;
}

export function createTemporaryPhoto(name = 'selfie.jpg') {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return file.uri;
}

/** Writes a pending clock straight to storage, as an earlier run of the app would have. */
export async function storeClock(values = {}) {
  const clock = {
    id: 'first',
    memberId: MEMBER_ID,
    type: 'in',
    at: '2026-10-06T05:00:00.000Z',
    timezone: 'Europe/Lisbon',
    source: 'self',
    syncState: 'pending',
    hasLocalPhoto: false,
    ...values,
  };
  if (clock.hasLocalPhoto) await saveClockPhoto(clock.id, createTemporaryPhoto());
  await writeQueueEntry(clock);
  return clock;
}

export async function listStoredClocks() {
  return (await readStoredQueue(MEMBER_ID)).clocks;
}

export function listPostedClocks() {
  return postClockMock.mock.calls.map(([clock]) => clock);
}
