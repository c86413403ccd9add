import type { Page } from '../../../../domain/api/common';
import type { Reviewer } from '../../../../domain/api/review';
import { Problem } from '../../../../domain/problem';
import type { Context } from '../../context';
import { type TimePage, toPage } from '../../db/paging';
import { inTransaction } from '../../db/transaction';
import { addAccount, type Credentials } from '../accounts';
import { recordAudit } from '../audit';
import { signOutEverywhere } from '../sessions';
import { oldestFirst } from './oldestFirst';

const reviewers = ({ db }: Context) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'created_at'])
    .where('role', '=', 'reviewer')
    .where('deleted_at', 'is', null)
    .$narrowType<{ email: string }>();

const toReviewer = ({
  id,
  email,
  created_at,
}: {
  id: string;
  email: string;
  created_at: Date;
}): Reviewer => ({
  id,
  email,
  createdAt: created_at.toISOString(),
});

export async function listReviewers(context: Context, page: TimePage): Promise<Page<Reviewer>> {
  const rows = await oldestFirst(reviewers(context), ['created_at', 'id'], page);
  return toPage(rows, page.limit, (row) => [row.created_at, row.id], toReviewer);
}

export const addReviewer = (context: Context, actorId: string, credentials: Credentials) =>
  inTransaction(context, async (tx) => {
    const { id } = await addAccount(tx, credentials, 'reviewer');
    await recordAudit(tx, { actorId, action: 'reviewer_added', subjectUserId: id });
    return toReviewer(await reviewers(tx).where('id', '=', id).executeTakeFirstOrThrow());
  });

export const removeReviewer = (context: Context, actorId: string, id: string) =>
  inTransaction(context, async (tx) => {
    // Locks the whole team, so that two reviewers who remove each other leave one.
    const team = await reviewers(tx).orderBy('id').forNoKeyUpdate().execute();
    const leaving = team.find((reviewer) => reviewer.id === id);
    if (!leaving) throw new Problem('not_found');
    if (team.length === 1) throw new Problem('last_reviewer');
    await tx.db.insertInto('former_reviewers').values({ user_id: id, email: leaving.email }).execute();
    await tx.db
      .updateTable('users')
      .set({ email: null, password_hash: null, deleted_at: new Date() })
      .where('id', '=', id)
      .execute();
    await signOutEverywhere(tx, id);
    await recordAudit(tx, { actorId, action: 'reviewer_removed', subjectUserId: id });
  });
