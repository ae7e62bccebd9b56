import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { test as journeyTest } from './fixtures';

export const SERVER_BUILD_DIRECTORY = fileURLToPath(new URL('../../server/dist', import.meta.url));

/** Runs what `npm start` runs. `stop` sends SIGTERM and returns the exit code. */
async function spawnBuiltServer(environment) {
  const child = spawn(process.execPath, [`${SERVER_BUILD_DIRECTORY}/main.js`], {
    env: { ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = once(child, 'close');
  const logEntries = [];
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  const url = await new Promise((resolve, reject) => {
    exit.then(() => reject(new Error(errorOutput)));
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      const address = entry.msg?.match(/^Server listening at (.+)/)?.[1];
      if (address) resolve(address);
    });
  });

  return {
    url,
    logEntries,
    async stop() {
      child.kill('SIGTERM');
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}

export const test = journeyTest.extend({
  /** Starts a built server on the database of the `server` fixture, which sets records up. */
  startBuiltServer: async ({ server, setTime }, provide) => {
    // A built server has no movable clock.
    await setTime(new Date().toISOString());
    const builtServers = [];
    await provide(async (overrides) => {
      const builtServer = await spawnBuiltServer({ ...server.environment, ...overrides });
      builtServers.push(builtServer);
      return builtServer;
    });
    await Promise.all(builtServers.map((builtServer) => builtServer.stop()));
  },
});
