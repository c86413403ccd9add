import { sql } from 'kysely';

import type { JobFilters, JobPage, JobSort } from '../../../domain/api/adverts';
import { Problem } from '../../../domain/problem';
import type { Context } from '../context';
import { encodeCursor } from '../db/paging';
import { CURRENT_REVISION } from '../search';
import type { Seeker } from '../search/findJobs';
import { appliedAdvertIds, blockedUserIds } from './hiringSql';
import { type Claims, sessionIsAlive } from './sessions';

export type JobRequest = JobFilters & {
  cursor?: [sort: JobSort, rank: number, time: number, id: string];
  limit: number;
};

export function prepareJobSearch({ db, runPrepared, search }: Context) {
  const userId = sql.ref<string>('users.id');
  const seekerStatement = {
    name: 'load_seeker',
    text: sql`
      select
        (select availability from student_profiles where user_id = users.id),
        ${blockedUserIds(userId)} as "hiddenOwners",
        ${appliedAdvertIds(userId)} as "appliedTo",
        ${sql.raw(CURRENT_REVISION)} as revision
      from users where id = $1 and ${sql.raw(sessionIsAlive('users', '$2'))}`.compile(db).sql,
  };

  return async function searchJobs(claims: Claims, request: JobRequest): Promise<JobPage> {
    const { cursor, sort = 'fit', startFrom, startTo } = request;
    const [seeker] = await runPrepared<Seeker & { revision: number }>(seekerStatement, [
      claims.userId,
      claims.sessionId,
    ]);
    if (!seeker) throw new Problem('unauthenticated');
    if (startFrom && startTo && startFrom > startTo) throw new Problem('from_after_to', 'startFrom');
    if (cursor && cursor[0] !== sort) throw new Problem('bad_cursor', 'cursor');

    const after = cursor && { rank: cursor[1], time: cursor[2], id: cursor[3] };
    const { items, next, total, facets } = await search.find(
      seeker.revision,
      { ...request, sort, after },
      seeker,
    );
    return {
      items,
      nextCursor: next ? encodeCursor([sort, next.rank, next.time, next.id]) : null,
      total,
      facets,
    };
  };
}
