import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Far from every company in the tests, so that using the process's zone fails them.
    env: { TZ: 'Pacific/Auckland' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
