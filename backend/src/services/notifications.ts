import { sql } from 'kysely';

import type { Badges, UserNotification } from '../../../domain/api/notifications';
import type { Context } from '../context';
import { type TimePage, toPage } from '../db/paging';
import type { Tx } from '../db/transaction';
import { onHold } from './hiringSql';

type Cause = Pick<UserNotification, 'kind' | 'applicationId' | 'status' | 'verification' | 'cancelled'>;

/** Names are read, not copied, so that they go when an account does. */
const detailed = ({ db }: Context) =>
  db
    .selectFrom('notifications as n')
    .leftJoin('applications as a', 'a.id', 'n.application_id')
    .leftJoin('adverts', 'adverts.id', 'a.advert_id')
    .selectAll('n')
    .select([
      'adverts.title',
      sql<string | null>`case when n.user_id = a.student_id
        then (select name from businesses where owner_user_id = a.owner_id)
        else (select name from student_profiles where user_id = a.student_id) end`.as('peer_name'),
    ]);

type Row = Awaited<ReturnType<ReturnType<typeof detailed>['executeTakeFirstOrThrow']>>;

const toNotification = (row: Row): UserNotification => ({
  id: row.id,
  kind: row.kind,
  applicationId: row.application_id ?? undefined,
  threadId: row.thread_id ?? undefined,
  status: row.status ?? undefined,
  verification: row.verification ?? undefined,
  cancelled: row.cancelled ?? undefined,
  advertTitle: row.title ?? undefined,
  peerName: row.application_id ? row.peer_name : undefined,
  createdAt: row.created_at.toISOString(),
  readAt: row.read_at?.toISOString() ?? null,
});

/** Stored with its cause, and emitted once that commits. A deleted account, which has no id, gets none. */
export async function storeNotification(
  tx: Tx,
  { userId, applicationId, ...cause }: Cause & { userId: string | null },
) {
  if (!userId) return;
  const { id } = await tx.db
    .insertInto('notifications')
    .values({ user_id: userId, application_id: applicationId, ...cause })
    .returning('id')
    .executeTakeFirstOrThrow();
  const notification = toNotification(await detailed(tx).where('n.id', '=', id).executeTakeFirstOrThrow());
  tx.afterCommit(() => tx.events.emit([userId], 'notification:new', { notification }));
}

export async function listNotifications(
  context: Context,
  userId: string,
  { unread, cursor, limit }: TimePage & { unread?: boolean },
) {
  let query = detailed(context).where('n.user_id', '=', userId);
  if (unread) query = query.where('n.read_at', 'is', null);
  if (cursor) query = query.where(sql<boolean>`(n.created_at, n.id) < (${cursor[0]}, ${cursor[1]})`);
  const rows = await query
    .orderBy('n.created_at', 'desc')
    .orderBy('n.id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.created_at, row.id], toNotification);
}

/** Opening an application does not read its chat, so `applicationId` leaves the message notification. */
export async function markNotificationsRead(
  { db }: Context,
  userId: string,
  which: { ids: string[] } | { applicationId: string },
) {
  const unread = db
    .selectFrom('notifications')
    .select('id')
    .where('user_id', '=', userId)
    .where('read_at', 'is', null)
    .where((eb) =>
      'ids' in which
        ? sql<boolean>`id = any(${which.ids}::uuid[])`
        : eb('application_id', '=', which.applicationId).and('kind', '<>', 'message'),
    )
    // The order in which a batch of messages locks them.
    .orderBy('thread_id')
    .forNoKeyUpdate();
  await db.updateTable('notifications').set({ read_at: new Date() }).where('id', 'in', unread).execute();
}

export async function countBadges({ db }: Context, userId: string) {
  const { rows } = await sql<Badges>`select
    (select coalesce(sum(case when student_id = ${userId} then student_unread else owner_unread end), 0)
      from threads where (student_id = ${userId} or owner_id = ${userId}) and not blocked) as messages,
    (select count(*) from notifications join applications on applications.id = application_id
      where user_id = ${userId} and read_at is null and kind <> 'message' and not ${onHold}) as applications,
    (select count(*) from notifications
      where user_id = ${userId} and read_at is null and kind = 'verification') as verification
  `.execute(db);
  return rows[0];
}
