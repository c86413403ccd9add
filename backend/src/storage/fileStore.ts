import fs from 'node:fs/promises';
import path from 'node:path';

import { hasRoomFor } from './diskSpace';

export type FileStore = {
  /** Resolves once the bytes would survive a power cut. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  remove(key: string): Promise<void>;
  keysStoredBefore(time: Date): AsyncIterable<string>;
};

export function nullIfMissing(error: NodeJS.ErrnoException) {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export async function openDiskStore(folder: string): Promise<FileStore> {
  await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  const pathOf = (key: string) => path.join(folder, key);
  const remove = (key: string) => fs.rm(pathOf(key), { force: true });
  return {
    remove,
    async put(key, bytes) {
      if (!(await hasRoomFor('uploads', folder))) {
        const error = new Error(`The disk that holds ${folder} is nearly full.`);
        throw Object.assign(error, { code: 'ENOSPC', syscall: 'statfs' });
      }
      try {
        await fs.writeFile(pathOf(key), bytes, { mode: 0o600, flush: true });
      } catch (error) {
        await remove(key);
        throw error;
      }
      // Windows can't sync a folder, and needs no such step.
      if (process.platform === 'win32') return;
      const directory = await fs.open(folder);
      await directory.sync().finally(() => directory.close());
    },
    get: (key) => fs.readFile(pathOf(key)).catch(nullIfMissing),
    async *keysStoredBefore(time) {
      for await (const { name } of await fs.opendir(folder)) {
        const stats = await fs.stat(pathOf(name)).catch(nullIfMissing);
        if (stats && stats.mtime < time) yield name;
      }
    },
  };
}
