import { parseSettings } from './core/settings';
import { runEntryPoint, waitForStopSignal } from './process';
import { createDependencies } from './runtime';
import { startServer } from './server';

await runEntryPoint(async () => {
  const server = await startServer(createDependencies(parseSettings(process.env)));
  await server.startJobs();
  await waitForStopSignal();
  await server.stop();
});
