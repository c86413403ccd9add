import fs from 'node:fs/promises';
import path from 'node:path';

import type { Context } from '../context';
import { migrations } from '../db/migrations';
import { readSnapshot, type SnapshotPart, writeSnapshot } from '../db/snapshot';
import { OperatorError } from '../operatorError';
import { type FileStore, nullIfMissing, openDiskStore } from '../storage/fileStore';

const schema = Object.keys(migrations).at(-1);

const layout = (folder: string) => ({
  rows: path.join(folder, 'database.jsonl'),
  files: path.join(folder, 'files'),
  /** Written last: a backup without it was cut short. */
  manifest: path.join(folder, 'manifest.json'),
});

const fileKeys = async ({ db }: Pick<Context, 'db'>) =>
  (await db.selectFrom('files').select('key').execute()).map(({ key }) => key);

/** Leaves out a file that was erased since its key was read. */
async function copyFiles(keys: Iterable<string>, from: FileStore, to: FileStore) {
  for (const key of keys) {
    const bytes = await from.get(key);
    if (bytes) await to.put(key, bytes);
  }
}

async function* toLines(parts: AsyncIterable<SnapshotPart>) {
  for await (const part of parts) yield `${JSON.stringify(part)}\n`;
}

async function* readParts(file: string): AsyncGenerator<SnapshotPart> {
  for await (const line of (await fs.open(file)).readLines()) yield JSON.parse(line);
}

export async function writeBackup(context: Context, folder: string) {
  if ((await fs.readdir(folder).catch(nullIfMissing))?.length) {
    throw new OperatorError(`${folder} is not empty. Name a new folder for the backup.`);
  }
  const paths = layout(folder);
  const store = await openDiskStore(paths.files);

  // The slow copy comes before the snapshot, so that only what changed meanwhile is left for after it.
  const copied = new Set(await fileKeys(context));
  await copyFiles(copied, context.files, store);
  const keys = await context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => {
      const rows = await fs.open(paths.rows, 'w', 0o600);
      try {
        await fs.writeFile(rows, toLines(readSnapshot(db)));
        await rows.sync();
      } finally {
        await rows.close();
      }
      return fileKeys({ db });
    });
  const added = keys.filter((key) => !copied.delete(key));
  await copyFiles(added, context.files, store);
  for (const erased of copied) await store.remove(erased);

  const manifest = { schema, createdAt: new Date(), rowBytes: (await fs.stat(paths.rows)).size };
  await fs.writeFile(paths.manifest, JSON.stringify(manifest), { flush: true });
}

export async function restoreBackup(context: Context, folder: string) {
  const paths = layout(folder);
  const manifest = JSON.parse((await fs.readFile(paths.manifest, 'utf8').catch(nullIfMissing)) ?? 'null');
  const rows = await fs.stat(paths.rows).catch(nullIfMissing);
  const files = await fs.readdir(paths.files).catch(nullIfMissing);
  if (!manifest || !files || rows?.size !== manifest.rowBytes) {
    throw new OperatorError(`${folder} is not a complete backup.`);
  }
  if (manifest.schema !== schema) {
    throw new OperatorError('Another version made this backup. Restore it with that version, then upgrade.');
  }
  await context.db.transaction().execute(async (db) => {
    if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
      throw new OperatorError('This database already has accounts. Restore into a new DATA_DIR or database.');
    }
    await writeSnapshot(db, readParts(paths.rows));
    await copyFiles(await fileKeys({ db }), await openDiskStore(paths.files), context.files);
  });
}
