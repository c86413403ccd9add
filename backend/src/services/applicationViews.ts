import { sql } from 'kysely';

import type { Applicant, Application, ApplicationPage } from '../../../domain/api/applications';
import type { JobType } from '../../../domain/jobTypes';
import { centsToEuros } from '../../../domain/pay';
import { Problem } from '../../../domain/problem';
import { hasFallenThrough, type Status, STATUS_GROUPS } from '../../../domain/statuses';
import type { Context } from '../context';
import { grouping } from '../db/grouping';
import { toPage } from '../db/paging';
import { onHold } from './hiringSql';
import { type Member, partyColumn } from './threads';

const applicationsOf = ({ db }: Context, { userId, role }: Member) =>
  db.selectFrom('applications').where(partyColumn[role], '=', userId);

const withDetails = ({ db }: Context, chosen: ReturnType<typeof applicationsOf>, rank = sql<number>`0`) =>
  db
    .selectFrom(
      chosen
        .selectAll()
        .select([onHold.as('on_hold'), rank.as('rank')])
        .as('a'),
    )
    .innerJoin('adverts', 'adverts.id', 'a.advert_id')
    .innerJoin('businesses', 'businesses.id', 'a.business_id')
    .leftJoin('student_profiles as s', 's.user_id', 'a.student_id')
    .leftJoin('threads', 'threads.application_id', 'a.id')
    .selectAll('a')
    .select(['threads.id as thread_id', 'businesses.name as business_name'])
    .select(['adverts.title', 'adverts.type', 'adverts.neighbourhood', 'pay_cents', 'shifts', 'state'])
    .select(['s.name', 's.university', 's.course', 's.neighbourhood as home', 's.availability', 's.cv_key'])
    // Only drafts lack these, and drafts have no applications.
    .$narrowType<{ title: string; type: JobType; neighbourhood: string; pay_cents: number }>()
    .orderBy('a.rank')
    .orderBy('a.position', 'desc')
    .execute();

type Row = Awaited<ReturnType<typeof withDetails>>[number];

function toApplicant(row: Row): Applicant | null {
  const { name, university } = row;
  if (name === null || university === null) return null;
  return hasFallenThrough(row.status) || row.on_hold
    ? { name, university, course: null, neighbourhood: null, availability: null, cvKey: null }
    : {
        name,
        university,
        course: row.course,
        neighbourhood: row.home,
        availability: row.availability,
        cvKey: row.cv_key,
      };
}

const toApplication = (row: Row, { role }: Member): Application => ({
  id: row.id,
  advertId: row.advert_id,
  studentId: row.student_id,
  status: row.status,
  questions: row.questions,
  answers: row.answers,
  history: row.history,
  appointment: row.appointment,
  overlapPct: row.overlap_pct,
  threadId: row.thread_id,
  onHold: row.on_hold,
  advert: {
    id: row.advert_id,
    title: row.title,
    type: row.type,
    neighbourhood: row.neighbourhood,
    payPerHour: centsToEuros(row.pay_cents),
    shifts: row.shifts,
    state: row.state,
    business: { id: row.business_id, ownerUserId: row.owner_id, name: row.owner_id && row.business_name },
  },
  ...(role === 'business' && { student: toApplicant(row) }),
});

export async function refuseIfRestricted({ db }: Context, { userId, role }: Member) {
  if (role !== 'business') return;
  const business = await db
    .selectFrom('businesses')
    .select('restricted')
    .where('owner_user_id', '=', userId)
    .executeTakeFirst();
  if (business?.restricted) throw new Problem('not_verified');
}

const checkOwnsAdvert = ({ db }: Context, ownerId: string, advertId: string) =>
  db
    .selectFrom('adverts')
    .innerJoin('businesses', 'businesses.id', 'adverts.business_id')
    .select('adverts.id')
    .where('adverts.id', '=', advertId)
    .where('owner_user_id', '=', ownerId)
    .executeTakeFirstOrThrow(() => new Problem('not_found'));

export async function readApplication(context: Context, viewer: Member, id: string) {
  const [row] = await withDetails(context, applicationsOf(context, viewer).where('id', '=', id));
  if (!row) throw new Problem('not_found');
  await refuseIfRestricted(context, viewer);
  return toApplication(row, viewer);
}

type ListQuery = {
  advertId?: string;
  status?: Status[];
  sort?: 'status';
  cursor?: [number, number];
  limit: number;
};

export async function listApplications(
  context: Context,
  viewer: Member,
  { advertId, status, sort, cursor, limit }: ListQuery,
): Promise<ApplicationPage> {
  await refuseIfRestricted(context, viewer);
  if (advertId && viewer.role === 'business') await checkOwnsAdvert(context, viewer.userId, advertId);
  let listed = applicationsOf(context, viewer).where(sql<boolean>`not ${onHold}`);
  if (advertId) listed = listed.where('advert_id', '=', advertId);
  const counts = await listed
    .select((eb) => ['status', eb.fn.countAll<number>().as('count')])
    .groupBy('status')
    .execute();
  if (status?.length) listed = listed.where('status', 'in', status);
  const { rank, after } = grouping('status', sort && STATUS_GROUPS);
  if (cursor) listed = listed.where(after(cursor[0], sql`position < ${cursor[1]}`));
  const rows = await withDetails(
    context,
    listed
      .orderBy(rank)
      .orderBy('position', 'desc')
      .limit(limit + 1),
    rank,
  );
  return {
    ...toPage(
      rows,
      limit,
      (row) => [row.rank, row.position],
      (row) => toApplication(row, viewer),
    ),
    counts: Object.fromEntries(counts.map((row) => [row.status, row.count])),
  };
}
