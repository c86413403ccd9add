import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { Problem, type ProblemBody, problemStatus } from '../../../domain/problem';
import { problemText } from '../../../locales/problemText';

// 25006 is a write to a read-only database, which the embedded one becomes on a full disk.
const DISK_FULL = /^(ENOSPC|EDQUOT|53100|25006)$/;
// Network failures, then PostgreSQL's: connection lost, shutting down or starting, too many clients.
const UNREACHABLE = /^(ECONN\w+|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|08\w{3}|57P0\d|53300)$/;
// node-postgres gives these no code.
const POOL_FAILURE = /^(Connection terminated|timeout exceeded when trying|Client has encountered a conn)/;

/** What to tell the caller about any error. Those that are not the caller's doing are logged. */
export function toProblem(error: unknown, log: Logger, during?: string): Problem {
  if (error instanceof Problem) return error;
  const {
    code = '',
    message = '',
    status = 500,
    type,
  } = Object(error) as Partial<{ code: string; message: string; status: number; type: string }>;
  if (status === 413) return new Problem('too_large');
  if (error instanceof URIError || status === 404) return new Problem('not_found');
  if (status < 500) return new Problem('invalid', undefined, type ? { variant: 'json' } : undefined);
  log.error({ err: error, during }, 'request failed');
  if (DISK_FULL.test(code)) return new Problem('storage_full');
  return new Problem(UNREACHABLE.test(code) || POOL_FAILURE.test(message) ? 'unavailable' : 'internal');
}

export const problemBody = ({ code, field, params }: Problem): ProblemBody => ({
  code,
  field,
  message: problemText({ code, params }),
  params,
});

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error, req, res, next) => {
    if (res.headersSent) return next(error);
    // The route's pattern, since the address itself may hold a code or a search.
    const problem = toProblem(error, log, `${req.method} ${req.route?.path ?? '*'}`);
    res.locals.problemCode = problem.code;
    res.status(problemStatus[problem.code]).json(problemBody(problem));
  };
