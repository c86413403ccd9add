import { createSecretKey, randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

export async function prepareDataFolder(dataDir: string) {
  await fs.mkdir(dataDir, { recursive: true });
  await fs.chmod(dataDir, 0o700);
}

/** Linking a finished draft into place makes processes that start together agree on one whole key. */
export async function loadSigningKey(dataDir: string) {
  const file = path.join(dataDir, 'signing.key');
  const stored = await fs.readFile(file).catch(() => null);
  if (stored) return createSecretKey(stored);
  const draft = `${file}.${randomUUID()}`;
  await fs.writeFile(draft, randomBytes(32), { mode: 0o600, flush: true });
  await fs.link(draft, file).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EEXIST') throw error;
  });
  await fs.rm(draft);
  return createSecretKey(await fs.readFile(file));
}
