import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import type { Context } from '../context';
import { CURRENT_REVISION } from '../search';
import type { Seeker } from '../search/findJobs';
import { appliedAdvertIds, blockedUserIds } from './hiringSql';
import { type Claims, sessionIsAlive } from './sessions';

type Row = { seeker: (Seeker & { revision: number }) | null };

/**
 * The one SQL read of a search; it gives null for a session that has ended. Searches that arrive in the same
 * turn of the event loop share it. It starts after all of them arrived, so none sees stale data.
 */
export function prepareSeekerReads({ db, runPrepared }: Context) {
  const userId = sql.ref('users.id');
  // The subselects hide the arrays' lengths from the planner, so that it keeps one plan.
  const { sql: text } = sql`
    select (
      select json_build_object(
        'availability', (select availability from student_profiles where user_id = users.id),
        'hiddenOwners', ${blockedUserIds(userId)},
        'appliedTo', ${appliedAdvertIds(userId)},
        'revision', ${sql.raw(CURRENT_REVISION)})
      from users where users.id = caller.user_id and ${sql.raw(sessionIsAlive('users', 'caller.session_id'))}
    ) as seeker
    from unnest((select $1::uuid[]), (select $2::uuid[])) with ordinality as caller (user_id, session_id, place)
    order by place`.compile(db);
  let gathering: { callers: Claims[]; rows: Promise<Row[]> } | undefined;

  function gather() {
    const callers: Claims[] = [];
    const rows = setImmediate().then(() => {
      gathering = undefined;
      const ids = [callers.map((each) => each.userId), callers.map((each) => each.sessionId)];
      return runPrepared<Row>({ name: 'load_seekers', text }, ids);
    });
    return { callers, rows };
  }

  return async (claims: Claims) => {
    const { callers, rows } = (gathering ??= gather());
    const place = callers.push(claims) - 1;
    return (await rows)[place]?.seeker;
  };
}
