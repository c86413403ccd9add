import { type RawBuilder, type Selectable, sql } from 'kysely';

import type { Thread } from '../../../domain/api/chat';
import { Problem } from '../../../domain/problem';
import type { Role } from '../../../domain/statuses';
import type { Context } from '../context';
import { type TimePage, toPage } from '../db/paging';
import type { HiringTables, Parties } from '../db/tables/hiring';
import type { Tx } from '../db/transaction';

type ThreadRow = Selectable<HiringTables['threads']>;
type Membership = Parties & Pick<ThreadRow, 'id' | 'closed' | 'blocked' | 'owner_frozen'>;
type MessageRow = Omit<Selectable<HiringTables['messages']>, 'sent_at'> & { sent_at: Date | string };

export type Member = { userId: string; role: Role };

export const partyColumn = { student: 'student_id', business: 'owner_id' } as const;

const CHANNEL_PREFIX = 'thread:';
export const channelOf = (threadId: string) => CHANNEL_PREFIX + threadId;
export const threadIdOf = (channel: string) =>
  channel.startsWith(CHANNEL_PREFIX) ? channel.slice(CHANNEL_PREFIX.length) : 'none';

export const toMessage = (thread: Parties, row: MessageRow) => ({
  id: row.id,
  threadId: row.thread_id,
  seq: row.seq,
  senderId: row.from_student ? thread.student_id : thread.owner_id,
  text: row.text,
  sentAt: new Date(row.sent_at).toISOString(),
  clientId: row.client_id,
});

/** What the client is shown. `send_messages` decides the same, under the thread's lock. */
const isReadOnly = (thread: Membership, userId: string) =>
  thread.closed ||
  thread.blocked ||
  !thread.student_id ||
  !thread.owner_id ||
  (thread.owner_frozen && thread.owner_id === userId);

const membershipStatement = {
  name: 'find_membership',
  text: `select id, student_id, owner_id, closed, blocked, owner_frozen
    from threads where id = $1 and $2 in (student_id, owner_id)`,
};

export async function findMembership({ runPrepared }: Context, userId: string, threadId: string) {
  const [thread] = await runPrepared<Membership>(membershipStatement, [threadId, userId]);
  if (!thread) throw new Problem('not_found');
  return thread;
}

export async function signalTyping(context: Context, userId: string, threadId: string) {
  if (isReadOnly(await findMembership(context, userId, threadId), userId))
    throw new Problem('thread_readonly');
  context.events.emit([channelOf(threadId)], 'thread:typing', { threadId }, userId);
}

/** Tells both members, after the commit, to fetch these threads again, and first whether they may still write. */
export function announceThreads(tx: Tx, threads: Membership[]) {
  tx.afterCommit(() => {
    for (const thread of threads) {
      const members = [thread.student_id, thread.owner_id].filter((id) => id !== null);
      const silenced = members.filter((id) => isReadOnly(thread, id));
      tx.events.emit(silenced, 'thread:readonly', { threadId: thread.id });
      tx.events.emit(members, 'thread:changed', { threadId: thread.id });
    }
  });
}

type ThreadChange = Partial<Omit<Membership, 'id' | 'owner_frozen'> & { owner_frozen: RawBuilder<boolean> }>;

/** Waits for any send under way, and locks in the order that sends do. */
export async function changeThreads(
  tx: Tx,
  which: Partial<Record<'application_id' | keyof Parties, string>>,
  change: ThreadChange,
) {
  const locked = tx.db
    .selectFrom('threads')
    .select('id')
    .where((eb) => eb.and(which))
    .orderBy('id')
    .forNoKeyUpdate();
  announceThreads(
    tx,
    await tx.db.updateTable('threads').set(change).where('id', 'in', locked).returningAll().execute(),
  );
}

const allThreads = ({ db }: Context) => db.selectFrom('threads').selectAll();

/** The page of threads is chosen first, so the joins cost the same however many there are. */
const withDetails = ({ db }: Context, chosen: ReturnType<typeof allThreads>) =>
  db
    .selectFrom(chosen.as('t'))
    .innerJoin('applications as a', 'a.id', 't.application_id')
    .selectAll('t')
    .select([
      'a.advert_id',
      'a.status',
      'a.appointment',
      sql<string>`(select title from adverts where id = a.advert_id)`.as('title'),
      sql<string | null>`(select name from student_profiles where user_id = t.student_id)`.as('student_name'),
      sql<string | null>`(select name from businesses where owner_user_id = t.owner_id)`.as('business_name'),
      sql<MessageRow | null>`(select to_json(m) from messages m where thread_id = t.id and seq = t.last_seq)`.as(
        'last_message',
      ),
    ])
    .orderBy('t.last_message_at', 'desc')
    .orderBy('t.id', 'desc')
    .execute();

function toThread(row: Awaited<ReturnType<typeof withDetails>>[number], userId: string): Thread {
  const isStudent = row.student_id === userId;
  return {
    id: row.id,
    applicationId: row.application_id,
    channelName: channelOf(row.id),
    lastMessageAt: row.last_message_at.toISOString(),
    lastMessage: row.last_message && toMessage(row, row.last_message),
    unread: isStudent ? row.student_unread : row.owner_unread,
    readOnly: isReadOnly(row, userId),
    hidden: row.blocked,
    readSeq: isStudent ? row.student_read_seq : row.owner_read_seq,
    peerReadSeq: isStudent ? row.owner_read_seq : row.student_read_seq,
    peer: isStudent
      ? { userId: row.owner_id, name: row.business_name }
      : { userId: row.student_id, name: row.student_name },
    advertId: row.advert_id,
    advertTitle: row.title,
    status: row.status,
    appointment: row.appointment,
  };
}

export async function readThread(context: Context, userId: string, threadId: string) {
  const [row] = await withDetails(
    context,
    allThreads(context)
      .where('id', '=', threadId)
      .where((eb) => eb('student_id', '=', userId).or('owner_id', '=', userId)),
  );
  if (!row) throw new Problem('not_found');
  return toThread(row, userId);
}

export async function listThreads(
  context: Context,
  { userId, role }: Member,
  { hidden = false, closed, cursor, limit }: TimePage & { hidden?: boolean; closed?: boolean },
) {
  let query = allThreads(context).where(partyColumn[role], '=', userId).where('blocked', '=', hidden);
  if (closed !== undefined) query = query.where('closed', '=', closed);
  if (cursor) query = query.where(sql<boolean>`(last_message_at, id) < (${cursor[0]}, ${cursor[1]})`);
  const page = query
    .orderBy('last_message_at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  return toPage(
    await withDetails(context, page),
    limit,
    (row) => [row.last_message_at, row.id],
    (row) => toThread(row, userId),
  );
}
