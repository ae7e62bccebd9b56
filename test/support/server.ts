import { fileURLToPath } from 'node:url';
import { startTemporaryServer } from '@shiftlark/dev/temporary-server';
import { runJobCommand } from '@shiftlark/server/jobs/command';
import { runQueuedJobs } from '@shiftlark/server/jobs/worker';

const DEV_APP_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** A Tuesday morning in Lisbon, so that no journey depends on when it runs. */
export const START_INSTANT = '2026-10-06T09:00:00+01:00';

/** The real server, serving the dev entry's web build. Its clock runs on from what `setTime` sets. */
export async function startJourneyServer() {
  let offsetMs = 0;
  const server = await startTemporaryServer({
    clock: { getTime: () => Date.now() + offsetMs },
    webAppDirectory: DEV_APP_DIRECTORY,
  });
  return {
    ...server,
    setTime(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
    /** Takes the arguments of `npm run job`. No job runs by itself in a journey. */
    runJob: (...args) => runJobCommand(server.context, args),
    runQueuedJobs: () => runQueuedJobs(server.context),
  };
}
