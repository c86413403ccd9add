import { sql } from 'kysely';

import type { Context } from '../context';
import { hasRoomFor } from '../storage/diskSpace';
import { cleanUp } from './cleanUp';

type Job = { name: string; everyMinutes: number; atStart?: boolean; run(context: Context): Promise<unknown> };

/** On a full disk, a checkpoint would stop the database. */
const whenThereIsRoom =
  (statement: string) =>
  async ({ db, config }: Context) =>
    (await hasRoomFor('database', config.dataDir)) && sql.raw(statement).execute(db);

/** What a PostgreSQL server's background processes do by themselves, and the embedded one has none for. */
export const embeddedHousekeeping: Job[] = [
  { name: 'checkpoint', everyMinutes: 1, run: whenThereIsRoom('checkpoint') },
  { name: 'vacuum', everyMinutes: 15, run: whenThereIsRoom('vacuum (analyze)') },
];

/** Runs the jobs one at a time. The returned function stops them, and waits for the one in progress. */
export function startJobs(context: Context) {
  const jobs: Job[] = [{ name: 'clean-up', everyMinutes: 60, atStart: true, run: cleanUp }];
  if (!context.sharedPool) jobs.push(...embeddedHousekeeping);

  let queue: Promise<unknown> = Promise.resolve();
  const timers = jobs.map(({ name, everyMinutes, atStart, run }) => {
    const enqueue = () => {
      queue = queue
        .then(() => run(context))
        .catch((err) => context.log.error({ err, job: name }, 'job failed'));
    };
    if (atStart) enqueue();
    return setInterval(enqueue, everyMinutes * 60_000).unref();
  });
  return async () => {
    timers.forEach(clearInterval);
    await queue;
  };
}
