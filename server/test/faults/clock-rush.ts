import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient, createUploadForm } from '@shiftlark/dev/api-client';
import { createCompany, createSignedInMember } from '@shiftlark/dev/factories';
import { expect } from 'vitest';
import { buildSelfClock, listStoredClocks, toOctoberInstant } from '../support/attendance';

const PHONE_COUNT = 20;
const CLOCKS_PER_PHONE = 10;
const MAX_ATTEMPT_COUNT = 300;
const RETRY_DELAY_MS = 50;

/** Retries what the phone's queue retries: a network error or a 5xx. Any other error fails the test. */
async function postUntilAcknowledged(rush, sendRequest) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const response = await sendRequest().catch(() => undefined);
    if (response && response.status < 500) {
      expect(response.status).toBe(201);
      return response.body;
    }
    rush.retryCount++;
    await sleep(RETRY_DELAY_MS);
  }
  throw new Error(`No acknowledgement after ${MAX_ATTEMPT_COUNT} attempts`);
}

/** 20 phones post 10 clocks each, concurrently. `onProgress` gets the count of acknowledged clocks. */
export async function runClockRush(
  server,
  { getServerUrl = () => server.url, photo, onProgress } = {},
) {
  const company = await createCompany(server);
  const members = await Promise.all(
    Array.from({ length: PHONE_COUNT }, () => createSignedInMember(server, company)),
  );
  const rush = { members, acknowledgedIds: [], retryCount: 0 };

  async function postClocks(member) {
    const postBody = (path, body) =>
      postUntilAcknowledged(rush, () =>
        createApiClient(getServerUrl(), member.token).post(path, body),
      );
    for (let index = 0; index < CLOCKS_PER_PHONE; index++) {
      const file = photo && (await postBody('/files', createUploadForm(photo, 'selfie.jpg')));
      const clock = buildSelfClock(
        member,
        index % 2 === 0 ? 'in' : 'out',
        toOctoberInstant(6, `0${index}:00`),
        { photoPath: file?.path },
      );
      const { id } = await postBody('/clock-events', clock);
      rush.acknowledgedIds.push(id);
      await onProgress?.(rush.acknowledgedIds.length);
    }
  }

  await Promise.all(members.map(postClocks));
  return rush;
}

/** The clocks of `members` as `serverUrl` lists them, each with its member. */
async function listRushClocks({ members }, serverUrl) {
  const clocks = [];
  for (const { token } of members) {
    const member = { api: createApiClient(serverUrl, token) };
    clocks.push(...(await listStoredClocks(member)).map((clock) => ({ ...clock, member })));
  }
  return clocks;
}

export async function expectEachClockStoredOnce(rush, serverUrl) {
  const storedIds = (await listRushClocks(rush, serverUrl)).map((clock) => clock.id);
  expect(rush.acknowledgedIds).toHaveLength(PHONE_COUNT * CLOCKS_PER_PHONE);
  expect(storedIds.toSorted()).toEqual(rush.acknowledgedIds.toSorted());
}

export async function expectEachPhotoReadable(rush, serverUrl, photo) {
  for (const { member, photoPath } of await listRushClocks(rush, serverUrl)) {
    const { body } = await member.api.get(`/files/${photoPath}`);
    expect(photo.equals(body)).toBe(true);
  }
}
