import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseReleaseSettings } from './core/release-settings';
import { runEntryPoint, waitForStopSignal } from './process';
import { createDependencies } from './runtime';
import { startServer } from './server';

/** Missing when the server was built alone. */
const WEB_APP_DIRECTORY = fileURLToPath(new URL('./web', import.meta.url));

await runEntryPoint(async () => {
  const server = await startServer(
    createDependencies(parseReleaseSettings(process.env)),
    existsSync(WEB_APP_DIRECTORY) ? WEB_APP_DIRECTORY : undefined,
  );
  await Promise.all([waitForStopSignal(), server.startJobs()]);
  server.context.log.info('draining');
  await server.stop();
});
