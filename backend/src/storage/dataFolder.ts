import { createSecretKey, randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import type { Config } from '../config';
import { OperatorError } from '../operatorError';
import { nullIfMissing } from './fileStore';

const KEY_FILE = 'signing.key';
const OWN_ENTRY = /^((database|signing\.key)(\..+)?|files|operator\.json|lost\+found)$/;

/** A folder that holds other things too, such as /srv, keeps its mode. What goes in it is owner-only. */
export async function prepareDataFolder(dataDir: string) {
  try {
    await fs.mkdir(dataDir, { recursive: true });
    if ((await fs.readdir(dataDir)).every((name) => OWN_ENTRY.test(name))) await fs.chmod(dataDir, 0o700);
    await fs.access(dataDir, fs.constants.W_OK);
  } catch (error) {
    throw new OperatorError(`DATA_DIR must be a folder that this user owns. ${(error as Error).message}`);
  }
}

/** With the wrong settings a command would make a new database, and as root files that the server can't open. */
export async function checkHoldsData({ dataDir, databaseUrl }: Config) {
  const stats = await fs.stat(path.join(dataDir, databaseUrl ? KEY_FILE : 'database')).catch(nullIfMissing);
  if (!stats) {
    throw new OperatorError(
      `No server with these settings has used ${dataDir}. Check DATA_DIR and DATABASE_URL.`,
    );
  }
  if (!databaseUrl && process.getuid && process.getuid() !== stats.uid) {
    throw new OperatorError(`Run this as the user that owns ${dataDir}.`);
  }
}

/** Linking a finished draft into place makes processes that start together agree on one whole key. */
export async function loadSigningKey(dataDir: string) {
  const file = path.join(dataDir, KEY_FILE);
  const stored = await fs.readFile(file).catch(nullIfMissing);
  if (stored) return createSecretKey(stored);
  const draft = `${file}.${randomUUID()}`;
  await fs.writeFile(draft, randomBytes(32), { mode: 0o600, flush: true });
  await fs.link(draft, file).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EEXIST') throw error;
  });
  await fs.rm(draft);
  return createSecretKey(await fs.readFile(file));
}
