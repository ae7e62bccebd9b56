import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const MODULE_MOCKING_FILES = ['test/deployment/smtp-tls.test.ts'];

export default defineConfig({
  test: {
    // Far from every company in the tests, so that using the process's zone fails them.
    env: { TZ: 'Pacific/Auckland' },
    // A file opens up to 27 connections, of the 100 that PostgreSQL allows by default.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    // Each file has its own server and database, so files can share the imported modules.
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          isolate: false,
          include: ['test/**/*.test.ts'],
          exclude: MODULE_MOCKING_FILES,
        },
      },
      { extends: true, test: { name: 'isolated', include: MODULE_MOCKING_FILES } },
    ],
  },
});
