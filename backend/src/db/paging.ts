import type { Page } from '../../../domain/api/common';
import { limits } from '../../../domain/limits';
import { Problem } from '../../../domain/problem';
import { integer, optional, type Rule } from '../../../domain/rules';
import { isId } from './ids';

/** Parts of a cursor. Sort on `timestamptz(3)` columns, which a Date holds exactly. */
export const cursorPart = {
  instant(input: unknown) {
    const at = new Date(typeof input === 'string' && /^2\d{3}-/.test(input) ? input : NaN);
    if (Number.isNaN(at.getTime())) throw new Problem('invalid');
    return at;
  },
  id(input: unknown) {
    if (!isId(input)) throw new Problem('invalid');
    return input;
  },
  number: integer(0, Number.MAX_SAFE_INTEGER),
};

export const encodeCursor = (key: readonly unknown[]) =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

/** Rules for `cursor` and `limit`. The cursor comes out as the last row's sort key, one value for each part. */
export function pageRules<Key extends unknown[]>(...parts: { [I in keyof Key]: Rule<Key[I]> }) {
  const cursor: Rule<Key> = (input) => {
    try {
      const key: unknown = JSON.parse(Buffer.from(String(input), 'base64url').toString());
      if (!Array.isArray(key) || key.length !== parts.length) throw new Problem('invalid');
      return parts.map((part, index) => part(key[index])) as Key;
    } catch {
      throw new Problem('bad_cursor');
    }
  };
  const limit: Rule<number> = (input) => integer(1, limits.pageSize)(input ?? limits.defaultPageSize);
  return { cursor: optional(cursor), limit };
}

/** The usual sort key: an instant, then an id. */
export const timePageRules = pageRules(cursorPart.instant, cursorPart.id);
export type TimePage = { cursor?: [Date, string]; limit: number };

/** `rows` were read with `limit + 1`: the extra one only says that there is more. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => readonly unknown[],
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    nextCursor: last ? encodeCursor(keyOf(last)) : null,
  };
}
