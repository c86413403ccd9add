import { CompiledQuery } from 'kysely';

import type { Context } from '../context';
import type { Statement } from './connection';

/** A context whose queries all run in one transaction. */
export type Tx = Context & { afterCommit(effect: () => unknown): void };

const DEADLOCK = '40P01';
const ATTEMPTS = 4;

export const sqlState = (error: unknown) => (error as { code?: unknown } | null)?.code;

/**
 * `work` may run again after a deadlock, so whatever leaves the database goes in `afterCommit`.
 * It must use only `tx`: the embedded database has one connection, and the outer context would wait for it.
 */
export async function inTransaction<T>(context: Context | Tx, work: (tx: Tx) => Promise<T>): Promise<T> {
  if ('afterCommit' in context) return work(context);
  for (let attempt = 1; ; attempt++) {
    const effects: (() => unknown)[] = [];
    try {
      const result = await context.db.transaction().execute((db) =>
        work({
          ...context,
          db,
          runPrepared: async <Row>({ text }: Statement, values: unknown[]) =>
            (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows,
          afterCommit: (effect) => void effects.push(effect),
        }),
      );
      for (const effect of effects) await runEffect(context, effect);
      return result;
    } catch (error) {
      if (sqlState(error) !== DEADLOCK || attempt === ATTEMPTS) throw error;
    }
  }
}

/** The change is committed by now, so a failure here must not be reported as the change's. */
async function runEffect({ log }: Context, effect: () => unknown) {
  try {
    await effect();
  } catch (err) {
    log.error({ err }, 'a step after commit failed');
  }
}
