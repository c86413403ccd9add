import { Migrator, sql } from 'kysely';

import { OperatorError } from '../operatorError';
import { migrations } from './migrations';
import type { Db } from './tables';

/** A schema goes by the name of its last migration. */
export const SCHEMAS = Object.keys(migrations);

/** Undefined for a new database. */
export async function currentSchema(db: Db) {
  const { rows } = await sql<{ found: boolean }>`
    select to_regclass('kysely_migration') is not null as found`.execute(db);
  if (!rows[0]?.found) return undefined;
  const last = await sql<{ name: string }>`
    select name from kysely_migration order by name desc limit 1`.execute(db);
  return last.rows[0]?.name;
}

/** Runs the migrations that are due, up to `target` if there is one. */
export async function migrate(db: Db, target?: string) {
  const current = await currentSchema(db);
  if (current && !SCHEMAS.includes(current)) {
    throw new OperatorError('A later version has upgraded this database. Install that version.');
  }
  const steps = Object.entries(migrations).map(([name, script]) => [
    name,
    { up: (transaction: Db) => sql.raw(script).execute(transaction) },
  ]);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(steps) } });
  const { error } = await (target ? migrator.migrateTo(target) : migrator.migrateToLatest());
  if (error) throw new OperatorError(`The database's tables can't be set up: ${(error as Error).message}`);
}
