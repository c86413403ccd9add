import { sql } from 'kysely';

import type { Context } from '../context';
import { onHold } from './hiringSql';

export async function businessMayReadCv({ db }: Context, businessUserId: string, studentId: string) {
  const application = await db
    .selectFrom('applications')
    .innerJoin('businesses', 'businesses.id', 'applications.business_id')
    .select('applications.id')
    .where('owner_id', '=', businessUserId)
    .where('student_id', '=', studentId)
    .where('status', 'not in', ['rejected', 'withdrawn'])
    .where('restricted', '=', false)
    .where(sql<boolean>`not ${onHold}`)
    .limit(1)
    .executeTakeFirst();
  return application !== undefined;
}
