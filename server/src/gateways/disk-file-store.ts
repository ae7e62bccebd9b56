import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './file-store';

export function createDiskFileStore(rootDirectory: string): FileStore {
  // Sharded by prefix, so that no directory holds millions of selfies.
  const resolvePath = (path: string): string => join(rootDirectory, path.slice(0, 2), path);

  return {
    async writeFile(path, content) {
      const diskPath = resolvePath(path);
      await mkdir(dirname(diskPath), { recursive: true, mode: 0o700 });
      await writeFile(diskPath, content, { flush: true, mode: 0o600 });
    },
    async openFile(path) {
      const handle = await open(resolvePath(path));
      return handle.createReadStream();
    },
    async deleteFile(path) {
      await rm(resolvePath(path), { force: true });
    },
  };
}
