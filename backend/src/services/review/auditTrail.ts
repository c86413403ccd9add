import { sql } from 'kysely';

import type { Page } from '../../../../domain/api/common';
import type { AuditEntry } from '../../../../domain/api/review';
import type { Context } from '../../context';
import { toPage } from '../../db/paging';

const emailOf = (column: string) =>
  sql<string | null>`coalesce(
    (select email from users where users.id = ${sql.ref(column)}),
    (select email from former_reviewers where user_id = ${sql.ref(column)}))`;

export async function listAudit(
  { db }: Context,
  { cursor, limit }: { cursor?: [number]; limit: number },
): Promise<Page<AuditEntry>> {
  const rows = await db
    .selectFrom('audit_log')
    .select(['id', 'action', 'details', 'created_at as createdAt'])
    .select([emailOf('actor_id').as('actorEmail'), emailOf('subject_user_id').as('subjectEmail')])
    .where('id', '<', cursor?.[0] ?? Number.MAX_SAFE_INTEGER)
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    ({ id }) => [id],
    (row) => ({ ...row, id: String(row.id), createdAt: row.createdAt.toISOString() }),
  );
}
