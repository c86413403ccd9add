import { hash, verify } from '@node-rs/argon2';

import { Problem } from '../../../domain/problem';
import type { Context } from '../context';

/** Argon2id, the library's default. */
export const hashPassword = (password: string) => hash(password);

/** With no stored hash it takes as long, so that timing does not say which emails have accounts. */
export async function passwordMatches(stored: string | null | undefined, password: string) {
  if (stored) return verify(stored, password);
  await hashPassword(password);
  return false;
}

/** For a signed-in call that asks for the password again. */
export async function confirmPassword({ db }: Context, userId: string, password: string) {
  const user = await db
    .selectFrom('users')
    .select('password_hash')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!(await passwordMatches(user?.password_hash, password))) {
    throw new Problem('wrong_password', 'password');
  }
}
