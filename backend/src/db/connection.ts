import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config';
import { OperatorError } from '../operatorError';
import type { Database, Db } from './tables';

// Counts and counters stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** SQL with `$1` placeholders, under a name that no other statement has. */
export type Statement = { name: string; text: string };
export type RunPrepared = <Row>(statement: Statement, values: unknown[]) => Promise<Row[]>;

export type Engine = { pool: pg.Pool; runPrepared: RunPrepared; release?: () => Promise<void> };

export type Connection = {
  db: Db;
  /** Runs one hot statement as its own transaction, by the fastest way that the engine has. */
  runPrepared: RunPrepared;
  /** The PostgreSQL server's pool, which other processes may share; null on the embedded database. */
  sharedPool: pg.Pool | null;
  close(): Promise<void>;
};

async function openPostgres(connectionString: string, log: Logger): Promise<Engine> {
  const pool = new pg.Pool({
    connectionString,
    max: 10,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A client that loses its connection with no listener takes the process down, in use or idle.
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  pool.on('error', () => {});
  try {
    const { rows } = await pool.query<{ server_encoding: string }>('show server_encoding');
    if (rows[0]?.server_encoding !== 'UTF8') throw new Error('its encoding must be UTF8');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`The database in DATABASE_URL can't be used: ${message || code}`);
  }
  return {
    pool,
    runPrepared: async (statement, values) => (await pool.query({ ...statement, values })).rows,
  };
}

export async function connectDatabase(config: Config, log: Logger): Promise<Connection> {
  const { pool, runPrepared, release } = config.databaseUrl
    ? await openPostgres(config.databaseUrl, log)
    : await (await import('./embedded')).openEmbedded(config.dataDir, log);
  const db = new Kysely<Database>({ dialect: new PostgresDialect({ pool }) });
  async function close() {
    await db.destroy();
    await release?.();
  }
  return { db, runPrepared, sharedPool: config.databaseUrl ? pool : null, close };
}
