import { createHash, createHmac, randomBytes } from 'node:crypto';

import jwt from 'jsonwebtoken';

import type { SignedIn, User } from '../../../domain/api/accounts';
import { Problem } from '../../../domain/problem';
import type { Context } from '../context';
import { inTransaction, type Tx } from '../db/transaction';

const IDLE_SESSION_MS = 90 * 24 * 60 * 60 * 1000;

/** What an access token says. The session may have ended since. */
export type Claims = { userId: string; sessionId: string; expiresAt: number };
export type Account = Claims & Pick<User, 'email' | 'role'>;

export const randomSecret = () => randomBytes(32).toString('base64url');
export const digest = (secret: string) => createHash('sha256').update(secret).digest('base64url');

export function readAccessToken({ signingKey }: Context, token: unknown): Claims {
  try {
    const claims = jwt.verify(token as string, signingKey, { algorithms: ['HS256'] });
    const { sub, sid, exp } = claims as { sub: string; sid: string; exp: number };
    return { userId: sub, sessionId: sid, expiresAt: exp * 1000 };
  } catch {
    throw new Problem('unauthenticated');
  }
}

/** A SQL condition on a `users` row, given its alias and the placeholder that holds the session's id. */
export const sessionIsAlive = (user: string, sessionId: string) =>
  `(${user}.suspended_at is null and ${user}.deleted_at is null
    and exists (select from sessions where sessions.id = ${sessionId} and sessions.user_id = ${user}.id))`;

const accountStatement = {
  name: 'load_account',
  text: `select email, role from users where id = $1 and ${sessionIsAlive('users', '$2')}`,
};

export async function loadAccount({ runPrepared }: Context, claims: Claims): Promise<Account> {
  const [user] = await runPrepared<Omit<User, 'id'>>(accountStatement, [claims.userId, claims.sessionId]);
  if (!user) throw new Problem('unauthenticated');
  return { ...claims, ...user };
}

function signedIn(context: Context, user: User, sessionId: string, refreshToken: string): SignedIn {
  const accessToken = jwt.sign({ sid: sessionId }, context.signingKey, {
    subject: user.id,
    expiresIn: context.config.accessTokenSeconds,
  });
  return { accessToken, refreshToken, user: { id: user.id, email: user.email, role: user.role } };
}

export async function startSession(context: Context, user: User) {
  const refreshToken = randomSecret();
  const { id } = await context.db
    .insertInto('sessions')
    .values({
      user_id: user.id,
      refresh_hash: digest(refreshToken),
      expires_at: new Date(Date.now() + IDLE_SESSION_MS),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return signedIn(context, user, id, refreshToken);
}

/** The successor is derived from the token, so a repeat after a lost reply, or from a second tab, gets the same one. */
export async function refreshSession(context: Context, token: string) {
  const successor = createHmac('sha256', context.signingKey).update(`refresh:${token}`).digest('base64url');
  const hash = digest(token);
  const row = await context.db
    .updateTable('sessions')
    .from('users')
    .set({
      previous_hash: hash,
      refresh_hash: digest(successor),
      expires_at: new Date(Date.now() + IDLE_SESSION_MS),
    })
    .whereRef('users.id', '=', 'sessions.user_id')
    .where((eb) => eb('refresh_hash', '=', hash).or('previous_hash', '=', hash))
    .where('expires_at', '>', new Date())
    .where('suspended_at', 'is', null)
    .returning(['sessions.id as sessionId', 'users.id', 'users.email', 'users.role'])
    .executeTakeFirst();
  if (!row?.email) throw new Problem('unauthenticated');
  return signedIn(context, { ...row, email: row.email }, row.sessionId, successor);
}

const clearPushToken = ({ db }: Tx, userId: string) =>
  db.updateTable('users').set({ push_token: null }).where('id', '=', userId).execute();

export const endSession = (context: Context, token: string) =>
  inTransaction(context, async (tx) => {
    const hash = digest(token);
    const session = await tx.db
      .deleteFrom('sessions')
      .where((eb) => eb('refresh_hash', '=', hash).or('previous_hash', '=', hash))
      .returning(['id', 'user_id'])
      .executeTakeFirst();
    if (!session) return;
    await clearPushToken(tx, session.user_id);
    tx.afterCommit(() => tx.events.closeSockets({ userId: session.user_id, sessionId: session.id }));
  });

export async function signOutEverywhere(tx: Tx, userId: string) {
  await clearPushToken(tx, userId);
  await tx.db.deleteFrom('sessions').where('user_id', '=', userId).execute();
  await tx.db.deleteFrom('one_time_codes').where('user_id', '=', userId).execute();
  tx.afterCommit(() => tx.events.closeSockets({ userId }));
}
