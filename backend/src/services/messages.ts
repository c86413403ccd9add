import { sql } from 'kysely';

import type { MessagePage } from '../../../domain/api/chat';
import { Problem } from '../../../domain/problem';
import { integer } from '../../../domain/rules';
import type { Context } from '../context';
import { inTransaction } from '../db/transaction';
import { findMembership, toMessage } from './threads';

export const messageSeq = integer(0, 2 ** 31 - 1);

export async function listMessages(
  context: Context,
  userId: string,
  threadId: string,
  { before, after, limit }: { before?: number; after?: number; limit: number },
): Promise<MessagePage> {
  const thread = await findMembership(context, userId, threadId);
  let query = context.db.selectFrom('messages').selectAll().where('thread_id', '=', threadId);
  if (before !== undefined) query = query.where('seq', '<', before);
  if (after !== undefined) query = query.where('seq', '>', after);
  const rows = await query
    .orderBy('seq', after === undefined ? 'desc' : 'asc')
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit).map((row) => toMessage(thread, row));
  return { items: after === undefined ? items.reverse() : items, hasMore: rows.length > limit };
}

/** The mark only moves forward, and never past the last message. */
export const markThreadRead = (context: Context, userId: string, mark: { threadId: string; seq: number }) =>
  inTransaction(context, async ({ db, events, afterCommit }) => {
    const { threadId } = mark;
    const thread = await db
      .selectFrom('threads')
      .selectAll()
      .where('id', '=', threadId)
      .where((eb) => eb('student_id', '=', userId).or('owner_id', '=', userId))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Problem('not_found'));
    const side = thread.student_id === userId ? 'student' : 'owner';
    const seq = Math.min(mark.seq, thread.last_seq);
    if (seq <= thread[`${side}_read_seq`]) return;

    const stillUnread = sql<number>`(select count(*) from messages
      where thread_id = ${threadId} and seq > ${seq} and from_student = ${side === 'owner'})`;
    const updated = await db
      .updateTable('threads')
      .set(`${side}_read_seq`, seq)
      .set(`${side}_unread`, stillUnread)
      .where('id', '=', threadId)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (updated[`${side}_unread`] === 0) {
      await db
        .updateTable('notifications')
        .set({ read_at: new Date() })
        .where((eb) => eb.and({ user_id: userId, thread_id: threadId, kind: 'message' }))
        .where('read_at', 'is', null)
        .execute();
    }
    const audience = thread.blocked ? [userId] : [thread.student_id, thread.owner_id];
    afterCommit(() => events.emit(audience, 'thread:read', { threadId, seq, userId }));
  });
