import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { API_URL, APP_PORT, LAN_ADDRESS } from './settings';

const READINESS_POLL_INTERVAL_MS = 250;

interface ExpoServer {
  /** Resolves with false if the process exits before it answers. */
  waitUntilReady(): Promise<boolean>;
  waitForExit(): Promise<unknown>;
  stop(): Promise<void>;
}

/** Starts Expo's development server for the dev entry, which calls the API at `API_URL`. */
export function startExpoServer(): ExpoServer {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const args = ['start', '--port', APP_PORT, LAN_ADDRESS ? '--lan' : '--localhost'];
  const child = spawn(process.execPath, [cliPath, ...args], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    // Without these two, Expo calls its hosted API and downloads React Native DevTools.
    env: { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env, API_URL },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exit = once(child, 'exit');
  process.once('exit', () => child.kill());

  return {
    async waitUntilReady() {
      while (child.exitCode === null && child.signalCode === null) {
        const response = await fetch(`http://127.0.0.1:${APP_PORT}/status`).catch(() => undefined);
        if (response?.ok) return true;
        await sleep(READINESS_POLL_INTERVAL_MS);
      }
      return false;
    },
    waitForExit: () => exit,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
