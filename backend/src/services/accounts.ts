import type { User } from '../../../domain/api/accounts';
import { Problem } from '../../../domain/problem';
import type { Role } from '../../../domain/statuses';
import type { Context } from '../context';
import { inTransaction, type Tx } from '../db/transaction';
import { confirmPassword, hashPassword, passwordMatches } from './passwords';
import { type Account, randomSecret, signOutEverywhere, startSession } from './sessions';

export type Credentials = { email: string; password: string };

export async function addAccount(
  { db }: Context,
  { email, password }: Credentials,
  role: User['role'] = null,
) {
  const row = await db
    .insertInto('users')
    .values({ email, password_hash: await hashPassword(password), role })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!row) throw new Problem('email_taken', 'email');
  return { id: row.id, email, role } satisfies User;
}

const accountWith = ({ db }: Context, email: string) =>
  db.selectFrom('users').select(['id', 'role', 'password_hash', 'suspended_at']).where('email', '=', email);

/** The owner of these credentials, suspended or not. */
export async function identify(context: Context, { email, password }: Credentials) {
  const row = await accountWith(context, email).executeTakeFirst();
  if (!(await passwordMatches(row?.password_hash, password)) || !row) throw new Problem('bad_credentials');
  return row;
}

/** Runs `grant` for the owner of these credentials. */
export async function withCredentials<T>(
  context: Context,
  credentials: Credentials,
  grant: (tx: Tx, user: User) => Promise<T>,
) {
  const { email } = credentials;
  const { password_hash: hash } = await identify(context, credentials);
  return inTransaction(context, async (tx) => {
    // Hashing is slow. A new password or a suspension that came meanwhile must not leave this sign-in alive.
    const row = await accountWith(tx, email).forShare().executeTakeFirst();
    if (!row || row.password_hash !== hash) throw new Problem('bad_credentials');
    if (row.suspended_at) throw new Problem('suspended');
    return grant(tx, { id: row.id, email, role: row.role });
  });
}

/** Makes one user's writes take turns, and refuses one that lost a race with the account's deletion. */
export async function lockAccount({ db }: Tx, userId: string) {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deleted_at', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Problem('unauthenticated'));
}

export async function chooseRole({ db }: Context, userId: string, role: Role) {
  await db
    .updateTable('users')
    .set({ role })
    .where('id', '=', userId)
    .where((eb) => eb('role', 'is', null).or('role', '=', role))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Problem('role_fixed'));
}

export async function replacePassword(tx: Tx, userId: string, hash: string) {
  await lockAccount(tx, userId);
  await tx.db.updateTable('users').set({ password_hash: hash }).where('id', '=', userId).execute();
  await signOutEverywhere(tx, userId);
}

export async function changePassword(
  context: Context,
  { userId, email, role }: Account,
  { password, newPassword }: { password: string; newPassword: string },
) {
  await confirmPassword(context, userId, password);
  const hash = await hashPassword(newPassword);
  return inTransaction(context, async (tx) => {
    await replacePassword(tx, userId, hash);
    return startSession(tx, { id: userId, email, role });
  });
}

/** A token stands for a device, so it leaves whoever used that device before. */
export const storePushToken = (context: Context, userId: string, token: string | null) =>
  inTransaction(context, async (tx) => {
    await lockAccount(tx, userId);
    await tx.db.updateTable('users').set({ push_token: null }).where('push_token', '=', token).execute();
    await tx.db.updateTable('users').set({ push_token: token }).where('id', '=', userId).execute();
  });

/** Returns the sign-in only when its password was made up here, for the operator to see once. */
export async function ensureFirstReviewer(context: Context): Promise<Credentials | null> {
  const reviewers = context.db.selectFrom('users').select('id').where('role', '=', 'reviewer');
  const hasReviewer = () => reviewers.where('deleted_at', 'is', null).limit(1).executeTakeFirst();
  if (await hasReviewer()) return null;
  const { reviewerEmail: email, reviewerPassword } = context.config;
  const credentials = { email, password: reviewerPassword ?? randomSecret().slice(0, 20) };
  try {
    await addAccount(context, credentials, 'reviewer');
    return reviewerPassword ? null : credentials;
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    // Another process that started at the same moment may have made it.
    if (!(await hasReviewer())) context.log.error('No reviewer: REVIEWER_EMAIL belongs to another account.');
    return null;
  }
}
