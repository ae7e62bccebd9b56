import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

const TOOLING_PATTERN = /(^|\/)(dev|test|bench)\//;

/** The project's own files in the bundles under `directory`, according to their source maps. */
export async function listBundledSources(directory) {
  const sources = [];
  for (const path of await readdir(directory, { recursive: true })) {
    if (!path.endsWith('.map')) continue;
    sources.push(...JSON.parse(await readFile(join(directory, path), 'utf8')).sources);
  }
  return sources.filter((source) => !/node_modules\/(?!@shiftlark)/.test(source));
}

export function isToolingSource(source) {
  return TOOLING_PATTERN.test(source);
}
