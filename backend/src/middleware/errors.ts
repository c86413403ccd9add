import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { Problem, type ProblemBody, problemStatus } from '../../../domain/problem';
import { problemText } from '../../../locales/problemText';

const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
// Network failures, then PostgreSQL's: connection lost, shutting down or starting, too many clients.
const UNREACHABLE = /^(ECONN\w+|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|08\w{3}|57P0\d|53300)$/;
// node-postgres gives these no code.
const POOL_FAILURE = /^(Connection terminated|timeout exceeded when trying|Client has encountered a conn)/;

/** What to tell the caller about any error. Those that are not the caller's doing are logged. */
export function toProblem(error: unknown, log: Logger): Problem {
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
  log.error({ err: error }, 'request failed');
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
  (error, _req, res, next) => {
    if (res.headersSent) return next(error);
    const problem = toProblem(error, log);
    res.locals.problemCode = problem.code;
    res.status(problemStatus[problem.code]).json(problemBody(problem));
  };
