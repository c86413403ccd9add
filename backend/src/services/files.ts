import { randomUUID } from 'node:crypto';

import type { FileKind, UploadedFile } from '../../../domain/api/accounts';
import { limits } from '../../../domain/limits';
import { Problem } from '../../../domain/problem';
import { cleanText } from '../../../domain/rules';
import type { Context } from '../context';
import { isId } from '../db/ids';
import { inTransaction, type Tx } from '../db/transaction';
import { cleanUpload } from '../storage/cleanUpload';
import { lockAccount } from './accounts';
import { recordAudit } from './audit';
import { businessMayReadCv } from './cvAccess';
import type { Account } from './sessions';

/** The name is only ever shown, and its ending says what the bytes really are. */
function displayName(typed: string, extension: string) {
  const stem = cleanText(typed.replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, '')).replace(/\.\w{1,5}$/, '');
  const kept = Array.from(stem).slice(0, limits.shortText - extension.length - 1);
  return `${kept.join('') || 'file'}.${extension}`;
}

export async function storeUpload(
  context: Context,
  ownerId: string,
  upload: { kind: FileKind; name: string; bytes: Buffer },
): Promise<UploadedFile> {
  const { bytes, contentType, extension } = await cleanUpload(upload.kind, upload.bytes);
  const file = { key: randomUUID(), name: displayName(upload.name, extension), size: bytes.length };
  await context.files.put(file.key, bytes);
  try {
    await inTransaction(context, async (tx) => {
      await lockAccount(tx, ownerId);
      const row = { ...file, owner_id: ownerId, kind: upload.kind, content_type: contentType };
      await tx.db.insertInto('files').values(row).execute();
    });
  } catch (error) {
    await context.files.remove(file.key);
    throw error;
  }
  return file;
}

type Ownership = { kind: FileKind; owner_id: string; in_use: boolean };

const isDocument = (kind: FileKind) => kind === 'idDoc' || kind === 'studyProof';

async function mayRead(context: Context, { userId, role }: Account, file: Ownership) {
  if (isDocument(file.kind)) return role === 'reviewer';
  if (file.kind === 'photo' || file.owner_id === userId) return true;
  return role === 'business' && file.in_use && businessMayReadCv(context, userId, file.owner_id);
}

export async function readStoredFile(context: Context, reader: Account, key: string) {
  const file = await context.db.selectFrom('files').selectAll().where('key', '=', key).executeTakeFirst();
  const bytes = file && (await mayRead(context, reader, file)) && (await context.files.get(key));
  if (!file || !bytes) throw new Problem('not_found');
  if (isDocument(file.kind)) {
    await recordAudit(context, {
      actorId: reader.userId,
      action: 'document_read',
      subjectUserId: file.owner_id,
      details: { kind: file.kind, key },
    });
  }
  return { bytes, kind: file.kind, name: file.name, contentType: file.content_type };
}

/** Puts an upload to use in the profile field of its kind. */
export async function claimFile({ db }: Tx, ownerId: string, kind: FileKind, key: string) {
  const refusal = () => new Problem('file_expired', `${kind}Key`);
  if (!isId(key)) throw refusal();
  await db
    .updateTable('files')
    .set({ in_use: true })
    .where((eb) => eb.and({ key, owner_id: ownerId, kind }))
    .returning('key')
    .executeTakeFirstOrThrow(refusal);
}

/** The rows go with the transaction, and the bytes once it has committed. */
export async function eraseFiles(tx: Tx, keys: (string | null | undefined)[]) {
  const present = keys.filter(isId);
  if (present.length === 0) return;
  await tx.db.deleteFrom('files').where('key', 'in', present).execute();
  for (const key of present) tx.afterCommit(() => tx.files.remove(key));
}

/** A student's profile must be deleted first: it can't be without its CV. */
export async function eraseFilesOf(tx: Tx, ownerId: string) {
  const rows = await tx.db.selectFrom('files').select('key').where('owner_id', '=', ownerId).execute();
  await eraseFiles(
    tx,
    rows.map(({ key }) => key),
  );
}
