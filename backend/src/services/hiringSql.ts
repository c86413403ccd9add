import { type Expression, sql } from 'kysely';

/** A value, or a reference to a column. */
type UserId = string | Expression<unknown>;

export const blockedBetween = (one: UserId, other: UserId) =>
  sql<boolean>`exists (select from blocks where (blocker_id = ${one} and blocked_id = ${other})
    or (blocker_id = ${other} and blocked_id = ${one}))`;

/** For a query on `applications` or `threads`. */
export const studentSuspended = sql<boolean>`exists (select from users
  where users.id = student_id and suspended_at is not null)`;

/** For a query on `applications`: out of both sides' lists, and the business can neither move it nor read the CV. */
export const onHold = sql<boolean>`(${blockedBetween(sql.ref('student_id'), sql.ref('owner_id'))} or ${studentSuspended})`;

export const blockedUserIds = (userId: UserId) =>
  sql<string[]>`array(select blocked_id::text from blocks where blocker_id = ${userId}
    union all select blocker_id::text from blocks where blocked_id = ${userId})`;

const barsAnotherTry = sql`(earlier.status not in ('rejected', 'withdrawn')
  or earlier.rejected_publication = (select published_at from adverts target where target.id = earlier.advert_id))`;

/** Whether applying to the advert in the table or alias `adverts` would get `already_applied`. */
export const alreadyApplied = (studentId: UserId, adverts: string) =>
  sql<boolean>`exists (select from applications earlier
    where earlier.student_id = ${studentId} and earlier.advert_id = ${sql.ref(`${adverts}.id`)} and ${barsAnotherTry})`;

export const appliedAdvertIds = (studentId: UserId) =>
  sql<string[]>`array(select advert_id::text from applications earlier
    where earlier.student_id = ${studentId} and ${barsAnotherTry})`;
