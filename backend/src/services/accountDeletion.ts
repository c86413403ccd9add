import { OPEN_STATUSES, type Status } from '../../../domain/statuses';
import type { Context } from '../context';
import type { Parties } from '../db/tables/hiring';
import { inTransaction, type Tx } from '../db/transaction';
import { type Credentials, identify, lockAccount } from './accounts';
import { closeAdvertsOf } from './advertClosing';
import { recordMove } from './applicationMoves';
import { eraseFilesOf } from './files';
import { confirmPassword } from './passwords';
import { eraseSettledEvidence } from './reports';
import { removeReviewer } from './review/team';
import { type Account, signOutEverywhere } from './sessions';
import { lockBusinessesAppliedTo } from './standing';
import { changeThreads } from './threads';

/** Takes the user out of every application and thread, and ends the open ones with `ending`. */
async function leaveApplications(tx: Tx, party: keyof Parties, userId: string, ending: Status) {
  await changeThreads(tx, { [party]: userId }, { [party]: null });
  const applications = await tx.db
    .updateTable('applications')
    .set(party === 'student_id' ? { student_id: null, answers: '[]' } : { owner_id: null, appointment: null })
    .where(party, '=', userId)
    .returningAll()
    .execute();
  for (const application of applications) {
    if (OPEN_STATUSES.includes(application.status)) await recordMove(tx, application, ending);
  }
}

async function eraseStudent(tx: Tx, userId: string) {
  await lockBusinessesAppliedTo(tx, userId);
  await leaveApplications(tx, 'student_id', userId, 'withdrawn');
  await tx.db.deleteFrom('student_profiles').where('user_id', '=', userId).execute();
}

/** The row stays, empty, because students' applications still point at its adverts. */
async function eraseBusiness(tx: Tx, userId: string) {
  const business = await tx.db
    .updateTable('businesses')
    .set({ name: '', tax_id: '', address: '', contact_role: '', neighbourhood: '', lat: null, lon: null })
    .set({ photo_key: null, verification: 'rejected', reject_reason: null, restricted: true })
    .where('owner_user_id', '=', userId)
    .returning('id')
    .executeTakeFirst();
  if (!business) return;
  await closeAdvertsOf(tx, business.id);
  await tx.db
    .deleteFrom('adverts')
    .where('business_id', '=', business.id)
    .where('state', '=', 'draft')
    .execute();
  await tx.db
    .updateTable('adverts')
    .set({ description: '' })
    .where('business_id', '=', business.id)
    .execute();
  await leaveApplications(tx, 'owner_id', userId, 'rejected');
}

async function erase(context: Context, userId: string, role: Account['role']) {
  if (role === 'reviewer') return removeReviewer(context, userId, userId);
  await inTransaction(context, async (tx) => {
    const { db } = tx;
    await lockAccount(tx, userId);
    await signOutEverywhere(tx, userId);
    // Both, because the role may have been chosen since this request was read.
    await eraseStudent(tx, userId);
    await eraseBusiness(tx, userId);
    await eraseFilesOf(tx, userId);
    await eraseSettledEvidence(tx, userId);
    await db.deleteFrom('notifications').where('user_id', '=', userId).execute();
    await db
      .deleteFrom('blocks')
      .where((eb) => eb('blocker_id', '=', userId).or('blocked_id', '=', userId))
      .execute();
    await db
      .updateTable('users')
      .set({ email: null, password_hash: null, deleted_at: new Date() })
      .where('id', '=', userId)
      .execute();
  });
}

export async function eraseAccount(context: Context, { userId, role }: Account, password: string) {
  await confirmPassword(context, userId, password);
  await erase(context, userId, role);
}

/** The way out for a suspended user, who can't sign in. */
export async function eraseAccountByCredentials(context: Context, credentials: Credentials) {
  const { id, role } = await identify(context, credentials);
  await erase(context, id, role);
}
