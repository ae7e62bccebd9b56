import { test as baseTest, expect } from '@playwright/test';
import { createSignedInState } from '@shiftlark/dev/browser-session';
import { createOrganization } from '@shiftlark/dev/factories';
import { monitorContext } from './page-monitor';
import { START_INSTANT, startJourneyServer } from './server';

export { expect };

export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const server = await startJourneyServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Moves the clock of the server and of every open app. */
  setTime: [
    async ({ server, browser }, provide) => {
      server.setTime(START_INSTANT);
      await provide(async (instant) => {
        server.setTime(instant);
        for (const context of browser.contexts()) await context.clock.setSystemTime(instant);
      });
    },
    { auto: true },
  ],

  organization: async ({ server }, provide) => provide(await createOrganization(server)),

  /**
   * Opens the app on a new device, signed in as `member` if one is given. The options are `path`
   * and those of a browser context. The test fails if the app logs an error or calls another host.
   */
  openApp: async ({ browser, server }, provide) => {
    const contexts = [];
    const problems = [];

    await provide(async (member, { path = '', serverUrl = server.url, ...contextOptions } = {}) => {
      const storageState = member ? await createSignedInState(serverUrl, member) : undefined;
      const context = await browser.newContext({
        storageState,
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      contexts.push(context);
      monitorContext(context, serverUrl, problems);
      await context.clock.setSystemTime(server.context.clock.getTime());
      const page = await context.newPage();
      await page.goto(`${serverUrl}/app/${path}`);
      return page;
    });

    for (const context of contexts) await context.close();
    expect(problems).toEqual([]);
  },
});
