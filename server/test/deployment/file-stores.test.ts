import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { MAX_FILE_BYTES } from '@shiftlark/domain/limits';
import { afterAll, describe, expect, test } from 'vitest';
import { parseSettings } from '../../src/core/settings';
import { createDependencies } from '../../src/runtime';
import { MINIMAL_ENVIRONMENT } from '../support/environment';
import { startFakeS3Server } from '../support/s3-server';

/** `url` is written as http://KEY:SECRET@127.0.0.1:8333/BUCKET. */
function parseS3Url(url) {
  const { origin, pathname, username, password } = new URL(url);
  return {
    S3_ENDPOINT: origin,
    S3_BUCKET: pathname.slice(1),
    S3_ACCESS_KEY_ID: username,
    S3_SECRET_ACCESS_KEY: password,
  };
}

function createStore(environment) {
  return createDependencies(parseSettings({ ...MINIMAL_ENVIRONMENT, ...environment })).fileStore;
}

const createPath = () => `${randomUUID()}.pdf`;

const filesDirectory = await mkdtemp(join(tmpdir(), 'shiftlark-files-'));
const fakeS3Server = await startFakeS3Server();
const { TEST_S3_URL } = process.env;
const s3Environment = TEST_S3_URL ? parseS3Url(TEST_S3_URL) : fakeS3Server.environment;

afterAll(async () => {
  fakeS3Server.stop();
  await rm(filesDirectory, { recursive: true });
});

describe.each([
  ['disk', { FILES_DIR: filesDirectory }],
  ['S3', s3Environment],
])('the %s store', (_, environment) => {
  const store = createStore(environment);

  test('returns the bytes of the largest allowed file', async () => {
    const path = createPath();
    const content = randomBytes(MAX_FILE_BYTES);
    await store.writeFile(path, content);
    expect(content.equals(await buffer(await store.openFile(path)))).toBe(true);
  });

  test('shares its files with another server', async () => {
    const path = createPath();
    await store.writeFile(path, Buffer.from('receipt'));
    expect(await text(await createStore(environment).openFile(path))).toBe('receipt');
  });

  test('rejects opening a deleted file', async () => {
    const path = createPath();
    await store.writeFile(path, Buffer.from('receipt'));
    await store.deleteFile(path);
    await expect(store.openFile(path)).rejects.toThrow();
  });

  test('deletes a missing file without an error', async () => {
    await expect(store.deleteFile(createPath())).resolves.toBeUndefined();
  });
});

test('the S3 store rejects a write with a wrong key', async () => {
  const store = createStore({ ...s3Environment, S3_ACCESS_KEY_ID: 'wrong-key' });
  await expect(store.writeFile(createPath(), Buffer.from('receipt'))).rejects.toMatchObject({
    name: 'InvalidAccessKeyId',
  });
});
