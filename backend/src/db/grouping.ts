import { type RawBuilder, sql } from 'kysely';

import { Problem } from '../../../domain/problem';

/**
 * Pages a list by `groups` of a column's values, in their order. A cursor starts with its row's rank, which is
 * 0 in a list with no groups.
 */
export function grouping(column: string, groups?: readonly string[]) {
  // The cast keeps `order by` from reading the 0 as a column's number.
  const rank = groups
    ? sql<number>`array_position(${groups}::text[], ${sql.ref(column)})`
    : sql<number>`0::integer`;
  return {
    rank,
    after(cursorRank: number, laterInGroup: RawBuilder<unknown>) {
      if (groups ? !groups[cursorRank - 1] : cursorRank !== 0) throw new Problem('bad_cursor', 'cursor');
      return sql<boolean>`(${rank} > ${cursorRank} or (${rank} = ${cursorRank} and ${laterInGroup}))`;
    },
  };
}
