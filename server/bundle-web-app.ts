import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

// Copies the exported browser app beside the built server, and compresses it once for all requests.

const OUTPUT_DIRECTORY = 'dist/web';
const COMPRESSIBLE_EXTENSIONS = ['.js', '.css', '.html', '.ttf'];

async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content));
}

await cp('../mobile/dist', OUTPUT_DIRECTORY, { recursive: true });
const paths = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(
  paths
    .filter((path) => COMPRESSIBLE_EXTENSIONS.includes(extname(path)))
    .map((path) => compressFile(join(OUTPUT_DIRECTORY, path))),
);
