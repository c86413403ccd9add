import { sql } from 'kysely';

import type { Page } from '../../../../domain/api/common';
import type { FoundAccount } from '../../../../domain/api/review';
import { Problem } from '../../../../domain/problem';
import { checkForm } from '../../../../domain/rules';
import { taxId } from '../../../../domain/taxId';
import type { Context } from '../../context';
import { type TimePage, toPage } from '../../db/paging';
import { inTransaction } from '../../db/transaction';
import { recordAudit } from '../audit';
import { signOutEverywhere } from '../sessions';
import { businessCases, studentCases, toCase } from './cases';
import { lockSubject } from './decisions';
import { oldestFirst } from './oldestFirst';
import { followStudentSuspension, restoreBusiness, restrictBusiness } from './restriction';

const MANY_MATCHES = 1000;

const members = ({ db }: Context) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'role', 'suspended_at', 'created_at'])
    .where('deleted_at', 'is', null)
    .where('role', 'is distinct from', 'reviewer')
    .$narrowType<{ email: string }>();

type Member = Awaited<ReturnType<ReturnType<typeof members>['executeTakeFirstOrThrow']>>;

async function withProfiles(context: Context, rows: Member[]) {
  const anyOfThem = sql<string>`any(${rows.map(({ id }) => id)}::uuid[])`;
  const students = await studentCases(context).where('user_id', '=', anyOfThem).execute();
  const businesses = await businessCases(context).where('owner_user_id', '=', anyOfThem).execute();
  return ({ id, email, role, suspended_at }: Member): FoundAccount => {
    const student = students.find(({ userId }) => userId === id);
    const business = businesses.find(({ ownerUserId }) => ownerUserId === id);
    return {
      id,
      email,
      role,
      suspended: suspended_at !== null,
      student: student ? toCase(student) : null,
      business: business ? toCase(business) : null,
    };
  };
}

/** A condition on `users`: the start of an email, or the starts of the words of a name or tax ID. */
async function matching({ db }: Context, q: string) {
  const asTaxId = checkForm({ q: taxId }, { q });
  const words = asTaxId.ok ? asTaxId.value.q : q;
  const byEmail = sql`starts_with(folded(email) collate "C", folded(${q}))`;
  const students = sql`select user_id from student_profiles where name_words(name) @@ (select word_starts(${q}))`;
  const owners = sql`select owner_user_id from businesses
    where name_words(name || ' ' || tax_id) @@ (select word_starts(${words}))`;
  const { rows } = await sql<{ id: string }>`select id from users where ${byEmail}
    union all ${students} union all ${owners} limit ${MANY_MATCHES}`.execute(db);
  if (rows.length < MANY_MATCHES) return sql<boolean>`id = any(${rows.map(({ id }) => id)}::uuid[])`;
  // Among so many, walking the accounts in order fills a page sooner than sorting every match.
  // `offset 0` keeps the planner from gathering them all anyway.
  return sql<boolean>`(${byEmail} or exists (${students} and user_id = users.id offset 0)
    or exists (${owners} and owner_user_id = users.id offset 0))`;
}

export async function findAccounts(
  context: Context,
  { q, ...page }: TimePage & { q: string },
): Promise<Page<FoundAccount>> {
  const found = members(context).where(await matching(context, q));
  const rows = await oldestFirst(found, ['created_at', 'id'], page);
  return toPage(rows, page.limit, (row) => [row.created_at, row.id], await withProfiles(context, rows));
}

export const changeSuspension = (context: Context, reviewerId: string, userId: string, suspended: boolean) =>
  inTransaction(context, async (tx) => {
    const subject = await lockSubject(tx, userId);
    if (subject.role === 'reviewer') throw new Problem('not_found');
    if (suspended !== (subject.suspended_at !== null)) {
      const suspended_at = suspended ? new Date() : null;
      await tx.db.updateTable('users').set({ suspended_at }).where('id', '=', userId).execute();
      if (suspended) await signOutEverywhere(tx, userId);
      if (subject.role === 'student') await followStudentSuspension(tx, userId, suspended);
      else await (suspended ? restrictBusiness : restoreBusiness)(tx, userId);
      const action = suspended ? 'user_suspended' : 'suspension_lifted';
      await recordAudit(tx, { actorId: reviewerId, action, subjectUserId: userId });
    }
    const member = await members(tx).where('id', '=', userId).executeTakeFirstOrThrow();
    return (await withProfiles(tx, [member]))(member);
  });
