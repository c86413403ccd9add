import type { Db } from '../db/tables';

export type Search = Awaited<ReturnType<typeof openSearch>>;

export async function openSearch(_db: Db) {
  return {};
}
