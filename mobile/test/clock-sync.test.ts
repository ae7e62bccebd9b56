import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import Toast from 'react-native-toast-message';
import { findClockPhotoUri } from '../src/services/clocks/photo-storage';
import { syncClockQueue } from '../src/store/clock-queue/sync';
import { sessionEnded } from '../src/store/session';
import {
  createErrorResponse,
  createResponse,
  createSignedInStore,
  listPostedClocks,
  listStoredClocks,
  MEMBER_ID,
  postClockMock,
  resetMocks,
  signIn,
  START_INSTANT,
  storeClock,
} from './support/clock-queue';

let store;
const syncQueue = () => store.dispatch(syncClockQueue());

beforeEach(async () => {
  resetMocks();
  store = await createSignedInStore();
});

describe('with two pending clocks', () => {
  const BOTH_CLOCKS = [{ id: 'first' }, { id: 'second' }];

  beforeEach(async () => {
    await storeClock({ id: 'second', type: 'out', at: '2026-10-06T07:00:00.000Z' });
    await storeClock({ id: 'first', type: 'in', at: '2026-10-06T05:00:00.000Z' });
  });

  test('they are posted in order, with their own times and the time of sending', async () => {
    await syncQueue();
    expect(listPostedClocks()).toMatchObject([
      { memberId: MEMBER_ID, at: '2026-10-06T05:00:00.000Z', sentAt: START_INSTANT },
      { memberId: MEMBER_ID, at: '2026-10-06T07:00:00.000Z', sentAt: START_INSTANT },
    ]);
  });

  test('a 2xx with the event removes the clock', async () => {
    await syncQueue();
    expect(await listStoredClocks()).toEqual([]);
  });

  test('a 409 drops the clock and says so', async () => {
    postClockMock.mockResolvedValueOnce(createErrorResponse(409, 'duplicate_clock'));
    await syncQueue();
    expect(await listStoredClocks()).toEqual([]);
    expect(Toast.show.mock.lastCall[0]).toMatchObject({
      type: 'error',
      text1: expect.stringContaining('Your 06:00 clock was dropped'),
    });
  });

  test.each([
    ['no network', () => Promise.reject(new TypeError('Network request failed'))],
    ['a 408', () => createErrorResponse(408, 'malformed_request')],
    ['a 429', () => createErrorResponse(429, 'rate_limited')],
    ['a 500', () => createErrorResponse(500, 'internal_error')],
    ["a proxy's 502 page", () => createResponse(502, '<html>Bad gateway</html>')],
    ['a Wi-Fi login page', () => createResponse(200, '<html>Sign in</html>')],
    ['a Wi-Fi login page with status 403', () => createResponse(403, '<html>Sign in</html>')],
    ['a 200 without the event', () => createResponse(200, { captive: true })],
    ['a 204', () => createResponse(204, '')],
    ['a 401', () => createErrorResponse(401, 'unauthenticated')],
  ])('%s keeps both pending and holds back the second', async (_name, sendAnswer) => {
    postClockMock.mockImplementationOnce(sendAnswer);
    await syncQueue();
    expect(listPostedClocks()).toMatchObject([{ id: 'first' }]);
    expect(await listStoredClocks()).toMatchObject([
      { syncState: 'pending' },
      { syncState: 'pending' },
    ]);
  });

  test('a timeout keeps both', async () => {
    global.fetch = (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    await Promise.all([syncQueue(), jest.advanceTimersByTimeAsync(20_000)]);
    expect(await listStoredClocks()).toMatchObject(BOTH_CLOCKS);
  });

  test.each([403, 404, 422])(
    'a %i parks the clock with its reason, and the next is sent',
    async (status) => {
      postClockMock.mockResolvedValueOnce(createErrorResponse(status, 'refusal'));
      await syncQueue();
      await syncQueue();
      expect(listPostedClocks()).toMatchObject(BOTH_CLOCKS);
      expect(await listStoredClocks()).toMatchObject([
        { id: 'first', syncState: 'parked', refusalMessage: 'Message of refusal' },
      ]);
    },
  );

  test('after a 401, the sync resumes when the same member signs in', async () => {
    postClockMock.mockResolvedValueOnce(createErrorResponse(401, 'unauthenticated'));
    await syncQueue();
    expect(store.getState().session.token).toBeNull();
    signIn(store, MEMBER_ID);
    await syncQueue();
    expect(await listStoredClocks()).toEqual([]);
  });

  test('concurrent syncs post each clock once', async () => {
    await Promise.all([syncQueue(), syncQueue(), syncQueue()]);
    expect(listPostedClocks()).toMatchObject(BOTH_CLOCKS);
  });
});

describe('with a photo', () => {
  const storePhotoClock = (values) =>
    storeClock({ id: randomUUID(), hasLocalPhoto: true, ...values });

  test('it is uploaded from the document directory as multipart, with the token', async () => {
    const { id } = await storePhotoClock();
    await syncQueue();
    expect(File.prototype.upload.mock.contexts[0].uri).toContain(
      `/document/clock-photos/${id}.jpg`,
    );
    expect(File.prototype.upload.mock.calls).toMatchObject([
      [
        'https://shiftlark.test/files',
        { fieldName: 'file', headers: { authorization: 'Bearer token-eva' } },
      ],
    ]);
    expect(listPostedClocks()).toMatchObject([{ photoPath: 'new.jpg' }]);
  });

  test('it stays on the device until the server has the clock', async () => {
    const { id } = await storePhotoClock();
    postClockMock.mockResolvedValueOnce(createErrorResponse(500, 'internal_error'));
    await syncQueue();
    expect(await findClockPhotoUri(id)).toBeDefined();
    await syncQueue();
    expect(await findClockPhotoUri(id)).toBeUndefined();
    expect(File.prototype.upload).toHaveBeenCalledTimes(1);
  });

  test('a failed upload keeps the clock pending', async () => {
    await storePhotoClock();
    File.prototype.upload.mockRejectedValueOnce(new Error('Network is unreachable'));
    await syncQueue();
    expect(listPostedClocks()).toEqual([]);
    expect(await listStoredClocks()).toMatchObject([{ syncState: 'pending' }]);
  });

  test('a swept upload is uploaded again', async () => {
    await storePhotoClock({ uploadPath: 'swept.jpg' });
    postClockMock.mockResolvedValueOnce(createErrorResponse(422, 'upload_not_found'));
    await syncQueue();
    expect(listPostedClocks()).toMatchObject([
      { photoPath: 'swept.jpg' },
      { photoPath: 'new.jpg' },
    ]);
    expect(await listStoredClocks()).toEqual([]);
  });

  test('the clock is not posted if another member signs in during the upload', async () => {
    await storePhotoClock();
    File.prototype.upload.mockImplementationOnce(async () => {
      store.dispatch(sessionEnded());
      signIn(store, 'caio');
      return { status: 201, body: '{"path":"new.jpg"}' };
    });
    await syncQueue();
    expect(listPostedClocks()).toEqual([]);
    expect(await listStoredClocks()).toMatchObject([{ syncState: 'pending' }]);
  });
});
