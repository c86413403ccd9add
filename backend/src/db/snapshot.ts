import { sql } from 'kysely';

import type { Db } from './tables';

/** A database as plain data, the same from either engine: rows as JSON text, and the sequences' values. */
export type SnapshotPart = { table: string; rows: string } | { sequence: string; value: number };

const ROWS_PER_PART = 1000;

/** All in the schema, without the migrator's own and the unlogged ones, which hold nothing that lasts. */
export async function listTables(db: Db) {
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relpersistence = 'p'
      and relname !~ '^kysely_'`.execute(db);
  return rows.map(({ name }) => name);
}

/** `db` must be a repeatable-read transaction, so that the tables agree with each other. */
export async function* readSnapshot(db: Db): AsyncGenerator<SnapshotPart> {
  for (const table of await listTables(db)) {
    await sql`declare snapshot no scroll cursor for
      select row_to_json(source.*)::text as json from ${sql.id(table)} source`.execute(db);
    for (;;) {
      const { rows } = await sql<{ json: string }>`fetch ${sql.lit(ROWS_PER_PART)} from snapshot`.execute(db);
      if (rows.length === 0) break;
      yield { table, rows: `[${rows.map(({ json }) => json).join()}]` };
    }
    await sql`close snapshot`.execute(db);
  }
  const sequences = await sql<SnapshotPart>`
    select sequencename as sequence, last_value as value from pg_sequences
    where schemaname = current_schema() and last_value is not null and sequencename !~ '^socket_io_'`.execute(
    db,
  );
  yield* sequences.rows;
}

async function insertRows(db: Db, table: string, rows: string) {
  const stored = await sql<{ name: string }>`
    select column_name as name from information_schema.columns
    where table_schema = current_schema() and table_name = ${table} and is_generated = 'NEVER'`.execute(db);
  const columns = sql.join(stored.rows.map(({ name }) => sql.id(name)));
  await sql`insert into ${sql.id(table)} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${sql.id(table)}, ${rows})`.execute(db);
}

/** Replaces every row, within the transaction `db`. Foreign keys are put back, and so checked, at the end. */
export async function writeSnapshot(db: Db, parts: AsyncIterable<SnapshotPart>) {
  const tables = (await listTables(db)).map((name) => sql.id(name));
  const { rows: foreignKeys } = await sql<{ remove: string; restore: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db);

  for (const { remove } of foreignKeys) await sql.raw(remove).execute(db);
  for (const table of tables) await sql`alter table ${table} disable trigger user`.execute(db);
  await sql`truncate ${sql.join(tables)}`.execute(db);
  for await (const part of parts) {
    if ('table' in part) await insertRows(db, part.table, part.rows);
    else await sql`select setval(${part.sequence}, ${part.value})`.execute(db);
  }
  for (const table of tables) await sql`alter table ${table} enable trigger user`.execute(db);
  for (const { restore } of foreignKeys) await sql.raw(restore).execute(db);
  await sql`analyze ${sql.join(tables)}`.execute(db);
}
