import { startTemporaryServer } from '@shiftlark/dev/temporary-server';
import { afterAll, beforeEach } from 'vitest';

const DEFAULT_INSTANT = '2026-10-06T09:00:00+01:00';

/**
 * Starts one server for a test file. Its clock stands still, at `DEFAULT_INSTANT` when each test
 * begins, until the test calls `setTime` or `advanceTime`.
 */
export async function startTestServer(options = {}) {
  let time = Date.parse(DEFAULT_INSTANT);
  const setTime = (instant) => {
    time = Date.parse(instant);
  };
  const advanceTime = (durationMs) => {
    time += durationMs;
  };

  const server = await startTemporaryServer({ clock: { getTime: () => time }, ...options });
  beforeEach(() => setTime(DEFAULT_INSTANT));
  afterAll(() => server.stop());
  return { ...server, setTime, advanceTime };
}
