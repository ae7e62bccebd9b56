const path = require('node:path');
const mobileConfig = require('@shiftlark/mobile/jest.config.js');

const MOBILE_DIRECTORY = path.dirname(require.resolve('@shiftlark/mobile/jest.config.js'));

module.exports = {
  testTimeout: 120_000,
  globalSetup: './start-server.cjs',
  globalTeardown: './stop-server.cjs',
  projects: mobileConfig.projects.map((project) => ({
    ...project,
    rootDir: MOBILE_DIRECTORY,
    roots: [__dirname],
    testMatch: ['**/*.test.tsx'],
  })),
};
