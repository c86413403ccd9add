import { sql } from 'kysely';

import type { OwnAdvert, OwnAdvertPage } from '../../../domain/api/adverts';
import { overlapPct } from '../../../domain/fit';
import { centsToEuros } from '../../../domain/pay';
import { Problem } from '../../../domain/problem';
import { ADVERT_STATES, type AdvertState } from '../../../domain/statuses';
import type { Context } from '../context';
import { grouping } from '../db/grouping';
import { toPage } from '../db/paging';
import { alreadyApplied, blockedBetween, onHold } from './hiringSql';

const withBusiness = ({ db }: Context) =>
  db.selectFrom('adverts').innerJoin('businesses', 'businesses.id', 'adverts.business_id');

const ownAdverts = (context: Context, ownerId: string) =>
  withBusiness(context)
    .where('owner_user_id', '=', ownerId)
    .selectAll('adverts')
    .select((eb) => {
      const applicants = eb
        .selectFrom('applications')
        .select(sql<number>`count(*)`.as('count'))
        .whereRef('advert_id', '=', 'adverts.id')
        .where(sql<boolean>`not ${onHold}`);
      return [applicants.as('applicants'), applicants.where('status', '=', 'applied').as('new_applicants')];
    });

type OwnRow = Awaited<ReturnType<ReturnType<typeof ownAdverts>['executeTakeFirstOrThrow']>>;

const contentOf = (row: Omit<OwnRow, 'applicants' | 'new_applicants'>) => ({
  id: row.id,
  title: row.title,
  type: row.type,
  description: row.description,
  payPerHour: row.pay_cents && centsToEuros(row.pay_cents),
  neighbourhood: row.neighbourhood,
  shifts: row.shifts,
  questions: row.questions,
  state: row.state,
  publishedAt: row.published_at?.toISOString() ?? null,
});

const toOwnAdvert = (row: OwnRow): OwnAdvert => ({
  ...contentOf(row),
  createdAt: row.created_at.toISOString(),
  takenDown: row.taken_down,
  applicantCount: row.applicants ?? 0,
  newApplicantCount: row.new_applicants ?? 0,
});

type ListQuery = { state?: AdvertState[]; sort?: 'state'; cursor?: [number, Date, string]; limit: number };

export async function listOwnAdverts(
  context: Context,
  ownerId: string,
  { state, sort, cursor, limit }: ListQuery,
): Promise<OwnAdvertPage> {
  const { rank, after } = grouping('state', sort && ADVERT_STATES);
  let query = ownAdverts(context, ownerId)
    .select(rank.as('rank'))
    .orderBy(rank)
    .orderBy('adverts.created_at', 'desc')
    .orderBy('adverts.id', 'desc');
  if (state?.length) query = query.where('state', 'in', state);
  if (cursor) {
    query = query.where(
      after(cursor[0], sql`(adverts.created_at, adverts.id) < (${cursor[1]}, ${cursor[2]})`),
    );
  }
  const rows = await query.limit(limit + 1).execute();
  const tallies = await withBusiness(context)
    .select(['state', sql<number>`count(*)`.as('count')])
    .where('owner_user_id', '=', ownerId)
    .groupBy('state')
    .execute();
  const counts = { draft: 0, live: 0, closed: 0 };
  for (const tally of tallies) counts[tally.state] = tally.count;
  return { ...toPage(rows, limit, (row) => [row.rank, row.created_at, row.id], toOwnAdvert), counts };
}

/** A `JobDetail`. Its owner gets it in any state, and with the fields of an `OwnAdvert` too. */
export async function readAdvert(context: Context, viewerId: string, id: string) {
  const row = await withBusiness(context)
    .selectAll('adverts')
    .select(['owner_user_id', 'name', 'address', 'lat', 'lon', 'photo_key', 'verification', 'restricted'])
    .select('businesses.neighbourhood as business_neighbourhood')
    .select((eb) => [
      alreadyApplied(viewerId, 'adverts').as('applied'),
      eb
        .selectFrom('student_profiles')
        .select('availability')
        .where('user_id', '=', viewerId)
        .as('availability'),
      eb
        .selectFrom('applications')
        .select('applications.id')
        .whereRef('advert_id', '=', 'adverts.id')
        .where('student_id', '=', viewerId)
        .orderBy('applications.created_at', 'desc')
        .limit(1)
        .as('application_id'),
    ])
    .where('adverts.id', '=', id)
    .where(sql<boolean>`not ${blockedBetween(viewerId, sql.ref('businesses.owner_user_id'))}`)
    .executeTakeFirst();
  const isListed = row?.state === 'live' && row.verification === 'verified' && !row.restricted;
  const isOwner = row?.owner_user_id === viewerId;
  if (!row || !(isListed || isOwner || row.application_id)) throw new Problem('not_found');

  const detail = {
    ...contentOf(row),
    // While its business waits for a new check, a live advert takes no applications.
    state: isListed ? 'live' : 'closed',
    overlapPct: row.availability && overlapPct(row.shifts, row.availability),
    applied: row.applied,
    applicationId: row.application_id,
    business: {
      id: row.business_id,
      ownerUserId: row.owner_user_id,
      name: row.name,
      address: row.address,
      neighbourhood: row.business_neighbourhood,
      location: row.lat === null || row.lon === null ? null : { lat: row.lat, lon: row.lon },
      photoKey: row.photo_key,
    },
  };
  if (!isOwner) return detail;
  const own = await ownAdverts(context, viewerId).where('adverts.id', '=', id).executeTakeFirst();
  if (!own) throw new Problem('not_found');
  return { ...detail, ...toOwnAdvert(own) };
}
