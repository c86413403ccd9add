import { sql } from 'kysely';

import type { Block } from '../../../domain/api/safety';
import { Problem } from '../../../domain/problem';
import { ROLES } from '../../../domain/statuses';
import type { Context } from '../context';
import { toPage } from '../db/paging';
import { inTransaction, type Tx } from '../db/transaction';
import { lockAccount } from './accounts';
import { blockedBetween } from './hiringSql';
import { cancelAppointments } from './standing';
import { changeThreads } from './threads';

export async function isBlocked({ db }: Context, oneId: string, otherId: string) {
  return (await db.selectNoFrom(blockedBetween(oneId, otherId).as('blocked')).executeTakeFirstOrThrow())
    .blocked;
}

const blocksBy = ({ db }: Context, blockerId: string) =>
  db
    .selectFrom('blocks')
    .select(['blocked_id', 'position', 'created_at'])
    .select(
      sql<string | null>`coalesce((select name from student_profiles where user_id = blocked_id),
        (select name from businesses where owner_user_id = blocked_id))`.as('name'),
    )
    .where('blocker_id', '=', blockerId);

const toBlock = (row: { blocked_id: string; name: string | null; created_at: Date }): Block => ({
  blockedId: row.blocked_id,
  name: row.name,
  createdAt: row.created_at.toISOString(),
});

/** Makes `change` to the blocks between two users, then brings their appointments and threads into line. */
async function changeBlocks(tx: Tx, userIds: [string, string], change: () => Promise<unknown>) {
  const business = await tx.db
    .selectFrom('businesses')
    .select('owner_user_id')
    .where('owner_user_id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .executeTakeFirst();
  const wasBlocked = await isBlocked(tx, ...userIds);
  await change();
  const blocked = await isBlocked(tx, ...userIds);
  if (!business || blocked === wasBlocked) return;
  const owner_id = business.owner_user_id;
  const pair = { owner_id, student_id: userIds[0] === owner_id ? userIds[1] : userIds[0] };
  if (blocked) await cancelAppointments(tx, pair, ['student_id', 'owner_id']);
  await changeThreads(tx, pair, { blocked });
}

export const addBlock = (context: Context, blockerId: string, blockedId: string) =>
  inTransaction(context, async (tx) => {
    if (blockedId === blockerId) throw new Problem('invalid', 'blockedId');
    await lockAccount(tx, blockerId);
    await tx.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', blockedId)
      .where('role', 'in', ROLES)
      .where('deleted_at', 'is', null)
      .executeTakeFirstOrThrow(() => new Problem('not_found'));
    await changeBlocks(tx, [blockerId, blockedId], () =>
      tx.db
        .insertInto('blocks')
        .values({ blocker_id: blockerId, blocked_id: blockedId })
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
    return toBlock(
      await blocksBy(tx, blockerId).where('blocked_id', '=', blockedId).executeTakeFirstOrThrow(),
    );
  });

export const liftBlock = (context: Context, blockerId: string, blockedId: string) =>
  inTransaction(context, (tx) =>
    changeBlocks(tx, [blockerId, blockedId], () =>
      tx.db
        .deleteFrom('blocks')
        .where('blocker_id', '=', blockerId)
        .where('blocked_id', '=', blockedId)
        .execute(),
    ),
  );

export async function listBlocks(
  context: Context,
  blockerId: string,
  page: { cursor?: [number]; limit: number },
) {
  let query = blocksBy(context, blockerId);
  if (page.cursor) query = query.where('position', '<', page.cursor[0]);
  const rows = await query
    .orderBy('position', 'desc')
    .limit(page.limit + 1)
    .execute();
  return toPage(rows, page.limit, (row) => [row.position], toBlock);
}
