import { sql } from 'kysely';

import type { Appointment } from '../../../domain/api/applications';
import type { Parties } from '../db/tables/hiring';
import type { Tx } from '../db/transaction';
import { studentSuspended } from './hiringSql';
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

export const lockBusinessesAppliedTo = ({ db }: Tx, studentId: string) =>
  db
    .selectFrom('businesses')
    .select('id')
    .where(
      'id',
      'in',
      db.selectFrom('applications').select('business_id').where('student_id', '=', studentId),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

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

const ownerIsSilenced = sql<boolean>`${studentSuspended}
  or exists (select from businesses where owner_user_id = owner_id and restricted)`;

/** After a business's restriction or a student's suspension has begun or ended, with the businesses locked. */
export const reconsiderThreads = (tx: Tx, party: Partial<Record<keyof Parties, string>>) =>
  changeThreads(tx, party, { owner_frozen: ownerIsSilenced });
