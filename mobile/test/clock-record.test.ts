import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { recordClock } from '../src/store/clock-queue/record';
import { syncClockQueue } from '../src/store/clock-queue/sync';
import { loadStore } from '../src/store/store';
import {
  createPendingPromise,
  createSignedInStore,
  listPostedClocks,
  listStoredClocks,
  LOCATION,
  MEMBER_ID,
  resetMocks,
  START_INSTANT,
} from './support/clock-queue';

const CLOCK_IN = { type: 'in', at: START_INSTANT };

async function recordClockIn(companyValues) {
  const store = await createSignedInStore(companyValues);
  await store.dispatch(recordClock(CLOCK_IN));
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

beforeEach(resetMocks);

test('Android asks for GPS, which works without a network', async () => {
  await recordClockIn();
  expect(Location.getCurrentPositionAsync.mock.lastCall[0].accuracy).toBe(
    Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
  );
});

describe('storage', () => {
  test('a failed write rejects, and nothing is posted', async () => {
    const store = await createSignedInStore();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk is full'));
    await expect(store.dispatch(recordClock(CLOCK_IN))).rejects.toMatchObject({
      code: 'not_stored',
    });
    expect(listPostedClocks()).toEqual([]);
  });

  test.each(['{"version":1,"val', '{"version":1,"value":{}}', '{}'])(
    'the unreadable entry %s is kept and reported, and blocks no clock',
    async (text) => {
      const key = `shiftlark/clock-queue/${MEMBER_ID}/damaged`;
      await AsyncStorage.setItem(key, text);
      const store = await recordClockIn();
      expect(listPostedClocks()).toHaveLength(1);
      expect(await AsyncStorage.getItem(key)).toBe(text);
      expect(store.getState().clockQueue.hasUnreadableClocks).toBe(true);
    },
  );

  test('of two concurrent taps, the second is a duplicate', async () => {
    const store = await createSignedInStore();
    const results = await Promise.allSettled([
      store.dispatch(recordClock(CLOCK_IN)),
      store.dispatch(recordClock(CLOCK_IN)),
    ]);
    await jest.advanceTimersByTimeAsync(0);
    expect(listPostedClocks()).toHaveLength(1);
    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'duplicate_clock' } },
    ]);
  });
});

describe('an optional location', () => {
  test('a position up to 60 s old is used without a new fix', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(LOCATION);
    await recordClockIn();
    expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 });
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
    expect(listPostedClocks()).toMatchObject([{ lat: 38.7, lng: -9.1, accuracyM: 12 }]);
  });

  test('without the permission, the clock is posted at once and no prompt shows', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
    await recordClockIn();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(listPostedClocks()).toEqual([expect.not.objectContaining({ lat: expect.anything() })]);
  });

  test('without a fix, the clock is stored at once and posted after 15 s', async () => {
    Location.getCurrentPositionAsync.mockImplementation(createPendingPromise);
    const store = await recordClockIn();
    await jest.advanceTimersByTimeAsync(14_999);
    await store.dispatch(syncClockQueue());
    expect(await listStoredClocks()).toMatchObject([CLOCK_IN]);
    await jest.advanceTimersByTimeAsync(1);
    expect(listPostedClocks()).toMatchObject([CLOCK_IN]);
  });

  test('a clock survives the app ending while it waits for the fix', async () => {
    Location.getCurrentPositionAsync.mockImplementation(createPendingPromise);
    await recordClockIn();
    jest.clearAllTimers();
    jest.setSystemTime(Date.parse('2026-10-06T08:05:00Z'));
    const restartedStore = await loadStore();
    await restartedStore.dispatch(syncClockQueue());
    expect(listPostedClocks()).toMatchObject([CLOCK_IN]);
  });

  test('a fix that arrives after a long suspension is discarded', async () => {
    Location.getCurrentPositionAsync.mockImplementation(async () => {
      jest.setSystemTime(Date.parse('2026-10-06T16:00:00Z'));
      return LOCATION;
    });
    await recordClockIn();
    expect(listPostedClocks()).toEqual([expect.not.objectContaining({ lat: expect.anything() })]);
  });
});

describe('a required location', () => {
  test('the clock keeps the time of the tap while it waits for the fix', async () => {
    Location.getCurrentPositionAsync.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 9000, LOCATION)),
    );
    await Promise.all([
      recordClockIn({ locationRequired: true }),
      jest.advanceTimersByTimeAsync(9000),
    ]);
    expect(listPostedClocks()).toMatchObject([{ at: START_INSTANT, lat: 38.7 }]);
  });

  test('no fix within 15 s blocks the clock', async () => {
    Location.getCurrentPositionAsync.mockImplementation(createPendingPromise);
    const [result] = await Promise.allSettled([
      recordClockIn({ locationRequired: true }),
      jest.advanceTimersByTimeAsync(15_000),
    ]);
    expect(result.reason).toMatchObject({ code: 'location_unavailable' });
    expect(await listStoredClocks()).toEqual([]);
  });
});
