import { AxeBuilder } from '@axe-core/playwright';
import { seedDemoCompany } from '@shiftlark/dev/demo/seed';
import { saveContactSheet, saveDocsImage } from './contact-sheet';
import { test as journeyTest, expect } from './fixtures';
import { captureScreen, captureVariants, waitForRender } from './scene-variants';
import { START_INSTANT } from './server';

const test = journeyTest.extend({
  /** Shared by the scenes of one worker, so a scene must not change it. */
  demo: [
    async ({ server }, provide) => {
      server.setTime(START_INSTANT);
      await provide(await seedDemoCompany(server));
    },
    { scope: 'worker', timeout: 240_000 },
  ],
});

const getSkeletons = (page) => page.getByRole('progressbar', { name: 'Loading', exact: true });
const isApiUrl = (url) => !url.pathname.startsWith('/app');

async function waitForContent(page) {
  await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible();
  await expect(page.locator('[aria-busy=true]:not([role=button])')).toHaveCount(0);
  await page.waitForLoadState('networkidle');
  await expect(getSkeletons(page)).toHaveCount(0);
}

async function openScene(
  { persona, path, prepareScreen, contextOptions },
  { openApp, server, demo },
) {
  const resolvedPath = typeof path === 'function' ? await path(demo) : path;
  const page = await openApp(demo[persona], { path: resolvedPath, ...contextOptions });
  await prepareScreen?.(page, { server, demo });
  await waitForContent(page);
  return page;
}

async function listSeriousViolations(axeBuilder) {
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function captureStates(page) {
  const empty = await captureScreen(page);
  const { promise: failureSignal, resolve: failRequests } = createSignal();
  await page.route(isApiUrl, (route) => failureSignal.then(() => route.abort()));
  await page.reload();
  await expect(page.getByRole('heading').first()).toBeVisible();
  const loading = await captureScreen(page);
  failRequests();
  await expect(getSkeletons(page)).toHaveCount(0);
  return [empty, loading, await captureScreen(page)];
}

function createSignal() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/**
 * Declares an accessibility test and the screenshots of each scene, which is one state of a screen:
 *   name            the file name of its screenshots
 *   persona         a key of the demo company; omitted for a signed-out device
 *   path            its address under /app/, or a function of the demo company that gives it
 *   prepareScreen   optional steps on the page, such as opening a dialog
 *   contextOptions  optional options of the browser context
 *   hasStates       also draws the screen empty, loading and failed, in a company without data
 */
export function defineScenes(scenes) {
  for (const scene of scenes) {
    test(`${scene.name} has no serious violation @accessibility`, async ({
      openApp,
      server,
      demo,
    }) => {
      const page = await openScene(scene, { openApp, server, demo });
      expect(await listSeriousViolations(new AxeBuilder({ page }))).toEqual([]);
      await page.emulateMedia({ colorScheme: 'dark' });
      await waitForRender(page);
      expect(
        await listSeriousViolations(new AxeBuilder({ page }).withRules('color-contrast')),
      ).toEqual([]);
    });

    test(`${scene.name} @screenshots`, async ({ openApp, server, demo, organization }) => {
      const { phoneImages, desktopImage } = await captureVariants(
        await openScene(scene, { openApp, server, demo }),
      );
      await saveContactSheet(scene.name, phoneImages);
      await saveContactSheet(`${scene.name}.desktop`, [desktopImage]);
      if (!scene.hasStates) return;
      const emptyPage = await openScene(scene, { openApp, server, demo: organization });
      await saveContactSheet(`${scene.name}.states`, await captureStates(emptyPage));
    });
  }
}

/** Declares the picture docs/images/<name>.png, which shows `scenes` side by side. */
export function defineDocsImage(name, scenes) {
  test(`docs-${name} @screenshots`, async ({ openApp, server, demo }) => {
    const images = [];
    for (const scene of scenes)
      images.push(await captureScreen(await openScene(scene, { openApp, server, demo })));
    await saveDocsImage(name, images);
  });
}
