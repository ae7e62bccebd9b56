import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { syncClockQueue } from '../../src/store/clock-queue/sync';
import { loadStore } from '../../src/store/store';
import { listPostedClocks, resetMocks } from '../support/clock-queue';
// What release 1.0.0 stored on a phone that had two pending clocks and a refused one.
import fixture from './format-1.json';

beforeEach(async () => {
  resetMocks();
  await AsyncStorage.multiSet(Object.entries(fixture.storage));
  for (const path of fixture.documentFiles)
    new File(Paths.document, path).create({ intermediates: true, overwrite: true });
});

test('the session and the preferences open', async () => {
  expect((await loadStore()).getState()).toMatchObject({
    session: { token: expect.any(String), profile: { member: { displayName: 'Eva Pinto' } } },
    preferences: { appearance: 'dark', language: 'pt' },
  });
});

test('the pending clocks are posted whole and in order', async () => {
  await (await loadStore()).dispatch(syncClockQueue());

  expect(listPostedClocks()).toMatchObject([
    { type: 'in', at: '2026-10-05T21:00:00.000Z', lat: 38.7, lng: -9.1, photoPath: 'new.jpg' },
    { type: 'out', at: '2026-10-06T06:00:00.000Z', lat: 38.7, lng: -9.1 },
  ]);
});

test('the refused clock stays, with its reason', async () => {
  const store = await loadStore();
  await store.dispatch(syncClockQueue());

  expect(store.getState().clockQueue.clocks).toMatchObject([
    { at: '2026-10-04T21:00:00.000Z', syncState: 'parked', refusalMessage: expect.any(String) },
  ]);
});
