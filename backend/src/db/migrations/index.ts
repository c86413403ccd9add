import { Migrator, sql } from 'kysely';

import type { Db } from '../tables';
import { accounts } from './001-accounts';
import { adverts } from './002-adverts';
import { hiring } from './003-hiring';
import { reports } from './004-reports';

/** SQL scripts, run once each in the order of their names. */
export const migrations = {
  '001-accounts': accounts,
  '002-adverts': adverts,
  '003-hiring': hiring,
  '004-reports': reports,
};

export async function migrate(db: Db) {
  const steps = Object.entries(migrations).map(([name, script]) => [
    name,
    { up: (transaction: Db) => sql.raw(script).execute(transaction) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
