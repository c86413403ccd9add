import { type SelectQueryBuilder, sql } from 'kysely';

import type { TimePage } from '../../db/paging';

/** One page of a query, and a row more, in the order of an instant and an id. */
export function oldestFirst<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  [instant, id]: [string, string],
  { cursor, limit }: TimePage,
) {
  const key = sql`${sql.ref(instant)}, ${sql.ref(id)}`;
  return (cursor ? query.where(sql<boolean>`(${key}) > (${cursor[0]}, ${cursor[1]})`) : query)
    .orderBy(sql.ref(instant))
    .orderBy(sql.ref(id))
    .limit(limit + 1)
    .execute();
}

export const rowCount = sql<number>`count(*)::integer`.as('total');
