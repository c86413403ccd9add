import type { User } from '../../../domain/api/accounts';
import { Problem } from '../../../domain/problem';
import type { Context } from '../context';
import { inTransaction } from '../db/transaction';
import { replacePassword } from './accounts';
import { recordAudit } from './audit';
import { hashPassword } from './passwords';
import { digest, randomSecret } from './sessions';

const LIFETIME_MS = { sign_in: 5 * 60_000, password_reset: 24 * 60 * 60_000 };
type Purpose = keyof typeof LIFETIME_MS;

export async function issueCode({ db }: Context, purpose: Purpose, userId: string, challenge?: string) {
  const code = randomSecret();
  const expires_at = new Date(Date.now() + LIFETIME_MS[purpose]);
  await db
    .insertInto('one_time_codes')
    .values({ hash: digest(code), user_id: userId, purpose, challenge, expires_at })
    .execute();
  return code;
}

const spendCode = ({ db }: Context, purpose: Purpose, code: string) =>
  db
    .deleteFrom('one_time_codes')
    .using('users')
    .whereRef('users.id', '=', 'user_id')
    .where('hash', '=', digest(code))
    .where('purpose', '=', purpose)
    .where('expires_at', '>', new Date())
    .returning(['users.id', 'email', 'role', 'suspended_at', 'challenge'])
    .executeTakeFirst();

/** A wrong verifier spends the code too. */
export async function redeemSignInCode(context: Context, code: string, verifier: string): Promise<User> {
  const row = await spendCode(context, 'sign_in', code);
  if (!row?.email || row.challenge !== digest(verifier)) throw new Problem('bad_credentials');
  if (row.suspended_at) throw new Problem('suspended');
  return { id: row.id, email: row.email, role: row.role };
}

/** Null when no account has that email. Earlier links stop working. */
export const issueResetCode = (context: Context, email: string) =>
  inTransaction(context, async (tx) => {
    const user = await tx.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
    if (!user) return null;
    await tx.db.deleteFrom('one_time_codes').where('user_id', '=', user.id).execute();
    await recordAudit(tx, { actorId: null, action: 'password_link_issued', subjectUserId: user.id });
    return issueCode(tx, 'password_reset', user.id);
  });

export async function redeemResetCode(context: Context, code: string, password: string) {
  const hash = await hashPassword(password);
  await inTransaction(context, async (tx) => {
    const user = await spendCode(tx, 'password_reset', code);
    if (!user?.email) throw new Problem('link_expired');
    await replacePassword(tx, user.id, hash);
  });
}
