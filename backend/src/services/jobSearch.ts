import type { JobFilters, JobSort } from '../../../domain/api/adverts';
import { Problem } from '../../../domain/problem';
import type { Context } from '../context';
import { encodeCursor } from '../db/paging';
import { prepareSeekerReads } from './seekers';
import type { Claims } from './sessions';

export type JobRequest = JobFilters & {
  cursor?: [sort: JobSort, rank: number, time: number, id: string];
  limit: number;
};

export function prepareJobSearch(context: Context) {
  const readSeeker = prepareSeekerReads(context);

  /** Gives the JSON of a `JobPage`. */
  return async function searchJobs(claims: Claims, request: JobRequest): Promise<string> {
    const { cursor, sort = 'fit', startFrom, startTo } = request;
    const seeker = await readSeeker(claims);
    if (!seeker) throw new Problem('unauthenticated');
    if (startFrom && startTo && startFrom > startTo) throw new Problem('from_after_to', 'startFrom');
    if (cursor && cursor[0] !== sort) throw new Problem('bad_cursor', 'cursor');

    const after = cursor && { rank: cursor[1], time: cursor[2], id: cursor[3] };
    const { itemsJson, next, total, facetsJson } = await context.search.find(
      seeker.revision,
      { ...request, sort, after },
      seeker,
    );
    const nextCursor = next ? `"${encodeCursor([sort, next.rank, next.time, next.id])}"` : null;
    const facets = facetsJson ? `,"facets":${facetsJson}` : '';
    return `{"items":[${itemsJson.join()}],"nextCursor":${nextCursor},"total":${total}${facets}}`;
  };
}
