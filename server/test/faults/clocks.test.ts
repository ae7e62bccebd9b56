import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { createSampleImage } from '@shiftlark/dev/sample-files';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../support/server';
import { expectEachClockStoredOnce, expectEachPhotoReadable, runClockRush } from './clock-rush';
import { startServerProcess } from './server-process';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });

/** Forwards every request, and closes the connection in place of every third answer. */
async function startLossyProxy() {
  let answerCount = 0;
  const proxy = createServer((client) => {
    const upstream = connect(Number(new URL(server.url).port), '127.0.0.1');
    client
      .on('error', () => upstream.destroy())
      .on('close', () => upstream.destroy())
      .pipe(upstream);
    upstream.on('error', () => client.destroy());
    upstream.on('data', (answer) =>
      ++answerCount % 3 === 0 ? client.destroy() : client.write(answer),
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => proxy.close());
  return `http://127.0.0.1:${proxy.address().port}`;
}

test('a server killed in a rush loses and doubles no clock', async () => {
  const serverProcess = await startServerProcess(server);
  let serverUrl = serverProcess.url;

  const rush = await runClockRush(server, {
    getServerUrl: () => serverUrl,
    async onProgress(acknowledgedCount) {
      if (acknowledgedCount !== 80) return;
      await serverProcess.killProcess();
      serverUrl = server.url;
    },
  });

  expect(rush.retryCount).toBeGreaterThan(0);
  await expectEachClockStoredOnce(rush, server.url);
});

test('answers dropped on the way to the phone double no clock', async () => {
  const proxyUrl = await startLossyProxy();

  const rush = await runClockRush(server, { getServerUrl: () => proxyUrl });

  expect(rush.retryCount).toBeGreaterThan(0);
  await expectEachClockStoredOnce(rush, server.url);
});

test('a failing file store leaves no clock without its photo', async () => {
  const { fileStore } = server.context;
  const { writeFile } = fileStore;
  let writeCount = 0;
  const writeSpy = vi
    .spyOn(fileStore, 'writeFile')
    .mockImplementation((path, content) =>
      ++writeCount % 3 === 0 ? Promise.reject(new Error('ENOSPC')) : writeFile(path, content),
    );
  onTestFinished(() => writeSpy.mockRestore());
  const photo = await createSampleImage();

  const rush = await runClockRush(server, { photo });

  expect(rush.retryCount).toBeGreaterThan(0);
  await expectEachClockStoredOnce(rush, server.url);
  await expectEachPhotoReadable(rush, server.url, photo);
});
