import { sql } from 'kysely';

import type { Queue, ReportCase, Resolution } from '../../../../domain/api/review';
import { Problem } from '../../../../domain/problem';
import type { ReportState } from '../../../../domain/reviewRules';
import type { Context } from '../../context';
import { type TimePage, toPage } from '../../db/paging';
import { inTransaction } from '../../db/transaction';
import { takeAdvertDown } from '../advertClosing';
import { recordAudit } from '../audit';
import { eraseSettledEvidence } from '../reports';
import { changeSuspension } from './accounts';
import { oldestFirst, rowCount } from './oldestFirst';

const unlessDeleted = (column: string, value: string) =>
  sql<
    string | null
  >`(select ${sql.raw(value)} from users u where u.id = ${sql.ref(column)} and u.deleted_at is null)`;

const SHOWN_NAME = `coalesce(
  (select name from student_profiles where user_id = u.id),
  (select name from businesses where owner_user_id = u.id),
  u.email)`;

const reportCases = ({ db }: Context) =>
  db
    .selectFrom('reports')
    .select(['id', 'advert_id as advertId', 'reason', 'note', 'evidence', 'state', 'action'])
    .select([
      'created_at as createdAt',
      unlessDeleted('target_user_id', 'u.id').as('targetUserId'),
      unlessDeleted('target_user_id', SHOWN_NAME).as('targetName'),
    ]);

const toReportCase = (row: Omit<ReportCase, 'createdAt'> & { createdAt: Date }): ReportCase => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export async function listReports(
  context: Context,
  { state = 'open', ...page }: TimePage & { state?: ReportState },
): Promise<Queue<ReportCase>> {
  const queue = reportCases(context).where('state', '=', state);
  const rows = await oldestFirst(queue, ['created_at', 'id'], page);
  const { total } = await queue.clearSelect().select(rowCount).executeTakeFirstOrThrow();
  return { ...toPage(rows, page.limit, (row) => [row.createdAt, row.id], toReportCase), total };
}

export const resolveReport = (
  context: Context,
  reviewerId: string,
  id: string,
  { state, action }: Resolution,
) =>
  inTransaction(context, async (tx) => {
    if (state === 'dismissed' && action) throw new Problem('invalid', 'action');
    const stored = await tx.db
      .selectFrom('reports')
      .select(['state', 'reporter_id', 'target_user_id', 'advert_id'])
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Problem('not_found'));
    if (stored.state !== 'open') throw new Problem('stale_review');
    await tx.db.updateTable('reports').set({ state, action }).where('id', '=', id).execute();

    const report = reportCases(tx).where('id', '=', id);
    const { reporterId, targetUserId } = await report
      .select(unlessDeleted('reporter_id', 'u.id').as('reporterId'))
      .executeTakeFirstOrThrow();
    if (action === 'take_down') {
      if (!stored.advert_id) throw new Problem('invalid', 'action');
      await takeAdvertDown(tx, stored.advert_id);
    }
    if (action === 'suspend' && targetUserId) await changeSuspension(tx, reviewerId, targetUserId, true);
    if (!reporterId) await eraseSettledEvidence(tx, stored.reporter_id);
    if (!targetUserId) await eraseSettledEvidence(tx, stored.target_user_id);
    await recordAudit(tx, {
      actorId: reviewerId,
      action: action === 'take_down' ? 'advert_taken_down' : `report_${state}`,
      subjectUserId: stored.target_user_id,
      details: { reportId: id },
    });
    return toReportCase(await report.executeTakeFirstOrThrow());
  });
