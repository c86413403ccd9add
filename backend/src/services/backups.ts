import fs from 'node:fs/promises';
import path from 'node:path';

import type { Context } from '../context';
import { currentSchema, migrate, SCHEMAS } from '../db/migrate';
import { listTables, readSnapshot, type SnapshotPart, writeSnapshot } from '../db/snapshot';
import type { Db } from '../db/tables';
import { OperatorError } from '../operatorError';
import { nullIfMissing, openDiskStore } from '../storage/fileStore';

/** The database here may have the schema of any release. */
export type Stores = Pick<Context, 'db' | 'files'>;

type Manifest = { schema: string; createdAt: Date; rowBytes: number; fileCount?: number };

const layout = (folder: string) => ({
  rows: path.join(folder, 'database.jsonl'),
  files: path.join(folder, 'files'),
  /** Written last: a backup without it was cut short. */
  manifest: path.join(folder, 'manifest.json'),
});

const listFiles = (db: Db) => db.selectFrom('files').select(['key', 'size']).execute();

async function* toLines(parts: AsyncIterable<SnapshotPart>) {
  for await (const part of parts) yield `${JSON.stringify(part)}\n`;
}

async function* readParts(file: string): AsyncGenerator<SnapshotPart> {
  for await (const line of (await fs.open(file)).readLines()) yield JSON.parse(line);
}

async function fillBackup({ db, files }: Stores, paths: ReturnType<typeof layout>) {
  const store = await openDiskStore(paths.files);
  const wasFound = new Map<string, boolean>();

  /** Copies the files that have not been looked for yet. False if one of them has gone. */
  async function copyNewFiles(keys: string[]) {
    const fresh = keys.filter((key) => !wasFound.has(key));
    for (const key of fresh) {
      const bytes = await files.get(key);
      if (bytes) await store.put(key, bytes);
      wasFound.set(key, bytes !== null);
    }
    return fresh.every((key) => wasFound.get(key));
  }

  /** Null when a file of this snapshot was erased before it could be copied. */
  async function takeSnapshot(snapshot: Db) {
    const keys = (await listFiles(snapshot)).map(({ key }) => key);
    if (!(await copyNewFiles(keys))) return null;
    await fs.writeFile(paths.rows, toLines(readSnapshot(snapshot)), { mode: 0o600, flush: true });
    return { keys: new Set(keys), schema: await currentSchema(snapshot) };
  }

  // The slow copy comes before the snapshot, which holds up every request on the embedded database.
  await copyNewFiles((await listFiles(db)).map(({ key }) => key));
  let taken = null;
  while (!taken) taken = await db.transaction().setIsolationLevel('repeatable read').execute(takeSnapshot);
  const { keys, schema } = taken;
  for (const key of wasFound.keys()) if (!keys.has(key)) await store.remove(key);

  const fileCount = [...keys].filter((key) => wasFound.get(key)).length;
  const manifest = { schema, createdAt: new Date(), rowBytes: (await fs.stat(paths.rows)).size, fileCount };
  await fs.writeFile(paths.manifest, JSON.stringify(manifest), { mode: 0o600, flush: true });
  return { missingFiles: keys.size - fileCount };
}

export async function writeBackup(stores: Stores, folder: string) {
  if (!(await currentSchema(stores.db))) {
    throw new OperatorError('This database is empty. Check DATA_DIR and DATABASE_URL.');
  }
  if ((await fs.readdir(folder).catch(nullIfMissing))?.length) {
    throw new OperatorError(`${folder} is not empty. Name a new folder for the backup.`);
  }
  const paths = layout(folder);
  try {
    return await fillBackup(stores, paths);
  } catch (error) {
    // Half a backup is of no use, and holds identity documents.
    for (const part of Object.values(paths)) await fs.rm(part, { recursive: true, force: true });
    throw error;
  }
}

/** A restore empties every table, so the only ones allowed are those that a failed restore left. */
async function checkIsNew(db: Db, schema: string) {
  const current = await currentSchema(db);
  const inUse = current
    ? current > schema || (await db.selectFrom('users').select('id').limit(1).executeTakeFirst())
    : (await listTables(db)).length > 0;
  if (inUse)
    throw new OperatorError('This database is already in use. Restore into a new DATA_DIR or database.');
}

/** Loads the rows into the tables of the release that made them, then upgrades those as a start would. */
export async function restoreBackup({ db, files }: Stores, folder: string) {
  const paths = layout(folder);
  const incomplete = new OperatorError(`${folder} is not a complete backup.`);
  const manifest: Manifest | null = await fs
    .readFile(paths.manifest, 'utf8')
    .then((json) => JSON.parse(json || 'null'), nullIfMissing);
  const rows = await fs.stat(paths.rows).catch(nullIfMissing);
  const names = await fs.readdir(paths.files).catch(nullIfMissing);
  if (!manifest || !names || rows?.size !== manifest.rowBytes || names.length < (manifest.fileCount ?? 0)) {
    throw incomplete;
  }
  if (!SCHEMAS.includes(manifest.schema)) {
    throw new OperatorError('A later version made this backup. Install that version to restore it.');
  }

  await checkIsNew(db, manifest.schema);
  await migrate(db, manifest.schema);
  const store = await openDiskStore(paths.files);
  await db.transaction().execute(async (transaction) => {
    await writeSnapshot(transaction, readParts(paths.rows));
    for (const { key, size } of await listFiles(transaction)) {
      const bytes = await store.get(key);
      if (bytes && bytes.length !== size) throw incomplete;
      if (bytes) await files.put(key, bytes);
    }
  });
  await migrate(db);
}
