import type { Context } from '../context';
import { isId } from '../db/ids';
import { inTransaction } from '../db/transaction';
import { recordAudit } from '../services/audit';
import { eraseFiles } from '../services/files';

const BATCH = 200;
const daysAgo = (days: number) => new Date(Date.now() - days * 24 * 60 * 60 * 1000);

// Rows are taken with `skip locked`, so several processes can clean up at once, and none erases
// what a save in progress is about to use.

async function inBatches(eraseBatch: () => Promise<number>) {
  while ((await eraseBatch()) === BATCH);
}

const eraseDecidedDocuments = (context: Context) =>
  inTransaction(context, async (tx) => {
    const students = await tx.db
      .selectFrom('student_profiles')
      .select(['user_id', 'id_doc_key', 'study_proof_key'])
      .where('verification', '!=', 'pending')
      .where('decided_at', '<=', daysAgo(tx.config.documentRetentionDays))
      .where((eb) => eb('id_doc_key', 'is not', null).or('study_proof_key', 'is not', null))
      .limit(BATCH)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    for (const student of students) {
      await eraseFiles(tx, [student.id_doc_key, student.study_proof_key]);
      await recordAudit(tx, { actorId: null, action: 'documents_erased', subjectUserId: student.user_id });
    }
    return students.length;
  });

const eraseUnusedUploads = (context: Context) =>
  inTransaction(context, async (tx) => {
    const files = await tx.db
      .selectFrom('files')
      .select('key')
      .where('in_use', '=', false)
      .where('created_at', '<', daysAgo(1))
      .limit(BATCH)
      .forUpdate()
      .skipLocked()
      .execute();
    await eraseFiles(
      tx,
      files.map(({ key }) => key),
    );
    return files.length;
  });

/** Bytes with no row: left by a crash between a commit and the erasure that follows it. */
async function eraseStrayBytes({ db, files, log }: Context) {
  const keys = [];
  for await (const key of files.keysStoredBefore(daysAgo(1))) if (isId(key)) keys.push(key);
  const strays = [];
  for (let start = 0; start < keys.length; start += BATCH) {
    const batch = keys.slice(start, start + BATCH);
    const rows = await db.selectFrom('files').select('key').where('key', 'in', batch).execute();
    const known = new Set(rows.map(({ key }) => key));
    strays.push(...batch.filter((key) => !known.has(key)));
  }
  // A database that knows few of them is more likely the wrong one, by a mistake in DATABASE_URL.
  if (strays.length > keys.length / 2) {
    log.warn({ files: strays.length }, 'this database knows few of the older stored files; they are kept');
    return;
  }
  for (const key of strays) await files.remove(key);
}

export async function cleanUp(context: Context) {
  await inBatches(() => eraseDecidedDocuments(context));
  await inBatches(() => eraseUnusedUploads(context));
  await eraseStrayBytes(context);
  for (const table of ['sessions', 'one_time_codes', 'wrong_guesses'] as const) {
    await context.db.deleteFrom(table).where('expires_at', '<', new Date()).execute();
  }
}
