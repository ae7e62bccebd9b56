import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/job-cli.ts', 'src/formats/*-worker.js'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The domain workspace is TypeScript source, so it is bundled; other packages are installed.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@shiftlark/domain'),
});
await cp('src/db/migrations', 'dist/migrations', { recursive: true });
