import { sql } from 'kysely';

import { centsToEuros } from '../../../domain/pay';
import type { Db } from '../db/tables';
import { findJobs, type JobQuery, type Seeker } from './findJobs';
import type { ListedJob } from './listedJob';
import { Seating } from './seating';

const BATCH = 2000;

/** Where the adverts stand now. Read it before a search, and the search sees every change committed until then. */
export const CURRENT_REVISION = '(select coalesce(max(revision), 0) from advert_changes)';

const changesAfter = (revision: number) => sql<Change>`
    select c.advert_id as id, c.revision, (
      select json_build_object(
        'id', a.id, 'title', a.title, 'type', a.type, 'neighbourhood', a.neighbourhood,
        'payPerHour', a.pay_cents, 'shifts', a.shifts, 'publishedAt', a.published_at,
        'business', json_build_object('id', b.id, 'ownerUserId', b.owner_user_id, 'name', b.name))
      from adverts a join businesses b on b.id = a.business_id
      where a.id = c.advert_id and a.state = 'live' and b.verification = 'verified' and not b.restricted
    ) as job
    from advert_changes c where c.revision > ${revision} order by c.revision limit ${BATCH}`;

type Change = { id: string; revision: number; job: ListedJob | null };

export type Search = Awaited<ReturnType<typeof openSearch>>;

export async function openSearch(db: Db) {
  const seating = new Seating();
  let seen = 0;
  let loading: Promise<void> | undefined;

  async function loadChanges() {
    let upTo = seen;
    for (let more = true; more;) {
      const { rows: changes } = await changesAfter(upTo).execute(db);
      for (const { id, revision, job } of changes) {
        upTo = revision;
        if (!job) {
          seating.remove(id);
          continue;
        }
        job.payPerHour = centsToEuros(job.payPerHour);
        job.publishedAt = new Date(job.publishedAt).toISOString();
        seating.put(job);
      }
      more = changes.length === BATCH;
    }
    // Only now: an advert that changed again between two batches has moved to a later one.
    seen = upTo;
  }

  const catchUp = () => (loading ??= loadChanges().finally(() => (loading = undefined)));
  await catchUp();

  return {
    async find(revision: number, query: JobQuery, seeker: Seeker) {
      // A load that was already under way may have read too early. One that starts now can't have.
      if (seen < revision) await loading;
      if (seen < revision) await catchUp();
      return findJobs(seating, query, seeker);
    },
  };
}
