import type { Appointment } from '../../../domain/api/applications';
import type { Parties } from '../db/tables/hiring';
import type { Tx } from '../db/transaction';
import { storeNotification } from './notifications';
import { announceThreads, changeThreads } from './threads';

/** Applying, moves, blocks and review decisions about one business take turns on its row. */
export const lockBusiness = ({ db }: Tx, businessId: string) =>
  db
    .selectFrom('businesses')
    .select(['owner_user_id', 'verification', 'restricted'])
    .where('id', '=', businessId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

export const isComing = (appointment: Appointment | null) =>
  appointment !== null && Date.parse(appointment.at) > Date.now();

export async function announceThreadOf(tx: Tx, applicationId: string) {
  announceThreads(
    tx,
    await tx.db.selectFrom('threads').selectAll().where('application_id', '=', applicationId).execute(),
  );
}

export async function cancelAppointments(
  tx: Tx,
  between: Partial<Record<keyof Parties, string>>,
  told: (keyof Parties)[],
) {
  const booked = await tx.db
    .selectFrom('applications')
    .selectAll()
    .where((eb) => eb.and(between))
    .where('appointment', 'is not', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const application of booked.filter(({ appointment }) => isComing(appointment))) {
    const { id: applicationId, status } = application;
    await tx.db
      .updateTable('applications')
      .set({ appointment: null })
      .where('id', '=', applicationId)
      .execute();
    for (const party of told) {
      await storeNotification(tx, {
        userId: application[party],
        kind: 'appointment',
        applicationId,
        status,
        cancelled: true,
      });
    }
    await announceThreadOf(tx, applicationId);
  }
}

/** For a business that is rejected or suspended. */
export async function freezeHiring(tx: Tx, businessId: string) {
  const owner = { owner_id: (await lockBusiness(tx, businessId)).owner_user_id };
  await cancelAppointments(tx, owner, ['student_id']);
  await changeThreads(tx, owner, { owner_frozen: true });
}

/** For a business that is approved. */
export async function thawHiring(tx: Tx, businessId: string) {
  await changeThreads(
    tx,
    { owner_id: (await lockBusiness(tx, businessId)).owner_user_id },
    { owner_frozen: false },
  );
}

/** A suspended student can't come, so nobody is left waiting for her. */
export const cancelStudentAppointments = (tx: Tx, studentId: string) =>
  cancelAppointments(tx, { student_id: studentId }, ['owner_id']);
