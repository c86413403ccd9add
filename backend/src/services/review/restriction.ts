import type { Tx } from '../../db/transaction';
import { closeAdvertsOf } from '../advertClosing';
import { cancelAppointments, lockBusinessesAppliedTo, reconsiderThreads } from '../standing';

const setRestricted = ({ db }: Tx, ownerUserId: string, restricted: boolean) =>
  db
    .updateTable('businesses')
    .set({ restricted })
    .where('owner_user_id', '=', ownerUserId)
    .where('restricted', '=', !restricted)
    .returning('id');

/** What a rejection and a suspension both do to a business. */
export async function restrictBusiness(tx: Tx, ownerUserId: string) {
  const business = await setRestricted(tx, ownerUserId, true).executeTakeFirst();
  if (!business) return;
  await closeAdvertsOf(tx, business.id);
  await cancelAppointments(tx, { owner_id: ownerUserId }, ['student_id']);
  await reconsiderThreads(tx, { owner_id: ownerUserId });
}

/** Only for a verified business. Its adverts stay closed until it reopens them. */
export async function restoreBusiness(tx: Tx, ownerUserId: string) {
  const business = await setRestricted(tx, ownerUserId, false)
    .where('verification', '=', 'verified')
    .executeTakeFirst();
  if (business) await reconsiderThreads(tx, { owner_id: ownerUserId });
}

/** A suspended student can't come or answer, so nobody is left waiting for her. */
export async function followStudentSuspension(tx: Tx, studentId: string, suspended: boolean) {
  await lockBusinessesAppliedTo(tx, studentId);
  if (suspended) await cancelAppointments(tx, { student_id: studentId }, ['owner_id']);
  await reconsiderThreads(tx, { student_id: studentId });
}
