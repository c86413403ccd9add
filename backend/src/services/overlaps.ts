import { sql } from 'kysely';

import { overlapPct } from '../../../domain/fit';
import { OPEN_STATUSES } from '../../../domain/statuses';
import type { Tx } from '../db/transaction';

/** Keeps `overlapPct` of open applications in step with a changed grid or changed shifts. */
export async function refreshOpenOverlaps({ db }: Tx, changed: { studentId: string } | { advertId: string }) {
  const open = db
    .selectFrom('applications')
    .where('status', 'in', OPEN_STATUSES)
    .where((eb) =>
      'studentId' in changed
        ? eb('student_id', '=', changed.studentId)
        : eb('advert_id', '=', changed.advertId),
    );
  // Locked before reading, so that a grid and shifts that change together each see the other.
  const locked = await open.select('id').orderBy('id').forNoKeyUpdate().execute();
  if (locked.length === 0) return;
  const rows = await open
    .innerJoin('adverts', 'adverts.id', 'advert_id')
    .innerJoin('student_profiles', 'user_id', 'student_id')
    .select(['applications.id', 'shifts', 'availability'])
    .execute();
  const overlaps = rows.map(({ id, shifts, availability }) => ({
    id,
    pct: overlapPct(shifts, availability),
  }));
  await sql`update applications set overlap_pct = fresh.pct
    from jsonb_to_recordset(${JSON.stringify(overlaps)}) as fresh (id uuid, pct integer)
    where applications.id = fresh.id`.execute(db);
}
