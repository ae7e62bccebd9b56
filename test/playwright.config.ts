import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '@shiftlark/dev/chromium';

export default defineConfig({
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    { name: 'release', testDir: 'release' },
    { name: 'accessibility', testDir: 'scenes', grep: /@accessibility/ },
    { name: 'screenshots', testDir: 'scenes', grep: /@screenshots/ },
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 4),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: 38.7223, longitude: -9.1393, accuracy: 12 },
  },
});
