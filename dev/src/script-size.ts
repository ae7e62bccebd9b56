import { gzipSync } from 'node:zlib';

/** The most JavaScript, gzipped, that the browser app may load before it shows Home. */
export const SCRIPT_BUDGET_BYTES = 800_000;

/** The part of a Playwright page that is needed here. */
interface BrowserPage {
  requests(): Promise<{ url(): string }[]>;
}

/** The gzipped size, in bytes, of every script that `page` has loaded. */
export async function measureLoadedScripts(page: BrowserPage): Promise<number> {
  const urls = (await page.requests()).map((request) => request.url());
  let byteCount = 0;
  for (const url of urls.filter((resourceUrl) => resourceUrl.endsWith('.js'))) {
    const response = await fetch(url);
    byteCount += gzipSync(await response.arrayBuffer()).length;
  }
  return byteCount;
}
