import type { Request, RequestHandler } from 'express';

import { Problem } from '../../../domain/problem';
import type { Context } from '../context';
import { type Account, type Claims, loadAccount, readAccessToken } from '../services/sessions';

type Identified = Request & { claims?: Claims; account?: Account };

/** First step, with no SQL: the token is ours and has not expired. */
export const checkToken =
  (context: Context): RequestHandler =>
  (req: Identified, _res, next) => {
    req.claims = readAccessToken(context, /^Bearer (.+)$/i.exec(req.headers.authorization ?? '')?.[1]);
    next();
  };

/** Second step: its session and account are still alive. */
export const checkAccount =
  (context: Context): RequestHandler =>
  async (req: Identified, _res, next) => {
    req.account = await loadAccount(context, claimsOf(req));
    next();
  };

export function claimsOf({ claims }: Identified) {
  if (!claims) throw new Problem('unauthenticated');
  return claims;
}

/** Who is calling. With `roles`, anyone else is refused. */
export function caller<R extends Account['role'] = Account['role']>({ account }: Identified, ...roles: R[]) {
  if (!account) throw new Problem('unauthenticated');
  if (roles.length > 0 && !roles.some((role) => role === account.role)) throw new Problem('forbidden');
  return account as Account & { role: R };
}
