import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createSampleImage } from '@shiftlark/dev/sample-files';
import { startTemporaryServices } from '@shiftlark/dev/temporary-server';
import { onTestFinished, test } from 'vitest';
import { parseSettings } from '../../src/core/settings';
import { createDependencies } from '../../src/runtime';
import { startServer } from '../../src/server';
import { startTestServer } from '../support/server';
import { expectEachClockStoredOnce, expectEachPhotoReadable, runClockRush } from './clock-rush';

const runProgram = promisify(execFile);
const server = await startTestServer();

test('a backup restored into an empty database has every clock, photo and session', async () => {
  const photo = await createSampleImage();
  const rush = await runClockRush(server, { photo });
  const source = server.environment;
  const { environment: target, stop } = await startTemporaryServices();
  onTestFinished(stop);

  const dumpPath = join(target.FILES_DIR, 'shiftlark.dump');
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, source.DATABASE_URL]);
  await runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${target.DATABASE_URL}`,
    dumpPath,
  ]);
  await cp(source.FILES_DIR, target.FILES_DIR, { recursive: true });
  const restoredServer = await startServer(createDependencies(parseSettings(target)));
  onTestFinished(() => restoredServer.stop());

  await expectEachClockStoredOnce(rush, restoredServer.url);
  await expectEachPhotoReadable(rush, restoredServer.url, photo);
});
