import { isDeepStrictEqual } from 'node:util';

import type { Selectable } from 'kysely';

import type { Appointment } from '../../../domain/api/applications';
import { appointmentRules } from '../../../domain/hiringRules';
import { Problem } from '../../../domain/problem';
import { checkAt, objectOf } from '../../../domain/rules';
import { hasFallenThrough, legalMoves, needsAppointment, type Status } from '../../../domain/statuses';
import type { Context } from '../context';
import type { HiringTables } from '../db/tables/hiring';
import { inTransaction, type Tx } from '../db/transaction';
import { readApplication } from './applicationViews';
import { onHold } from './hiringSql';
import { storeNotification } from './notifications';
import { announceThreadOf, isComing, lockBusiness } from './standing';
import { changeThreads, type Member, partyColumn } from './threads';

type Row = Selectable<HiringTables['applications']>;

const heldUp = () => new Problem('illegal_move', undefined, { variant: 'on_hold' });

async function lockApplication(tx: Tx, { userId, role }: Member, id: string) {
  const own = tx.db
    .selectFrom('applications')
    .selectAll()
    .where('id', '=', id)
    .where(partyColumn[role], '=', userId);
  const missing = () => new Problem('not_found');
  const business = await lockBusiness(tx, (await own.executeTakeFirstOrThrow(missing)).business_id);
  if (role === 'business' && business.restricted) throw new Problem('not_verified');
  return own.select(onHold.as('onHold')).forNoKeyUpdate().executeTakeFirstOrThrow(missing);
}

/** Makes a move that is already known to be legal, with the business locked. */
export async function recordMove(tx: Tx, application: Row, status: Status, booked?: Appointment) {
  const { id: applicationId, student_id, owner_id } = application;
  const appointment = booked ?? (isComing(application.appointment) ? null : application.appointment);
  await tx.db
    .updateTable('applications')
    .set((eb) => ({
      status,
      history: JSON.stringify([...application.history, { status, at: new Date() }]),
      appointment: appointment && JSON.stringify(appointment),
      rejected_publication:
        status === 'rejected'
          ? eb.selectFrom('adverts').select('published_at').where('adverts.id', '=', application.advert_id)
          : null,
    }))
    .where('id', '=', applicationId)
    .where('status', '=', application.status)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Problem('illegal_move'));

  if (status === 'shortlisted') {
    await tx.db
      .insertInto('threads')
      .values({ application_id: applicationId, student_id, owner_id })
      .execute();
  }
  await changeThreads(tx, { application_id: applicationId }, { closed: hasFallenThrough(status) });
  for (const userId of status === 'withdrawn' ? [student_id, owner_id] : [student_id]) {
    await storeNotification(tx, { userId, kind: 'status', applicationId, status });
  }
}

export const moveApplication = (
  context: Context,
  mover: Member,
  id: string,
  { status, appointment }: { status: Status; appointment: unknown },
) =>
  inTransaction(context, async (tx) => {
    const application = await lockApplication(tx, mover, id);
    const whoseMove = status === 'withdrawn' ? 'student' : 'business';
    if (status !== 'applied' && mover.role !== whoseMove) throw new Problem('forbidden');
    if (status !== application.status) {
      if (!legalMoves(application.status, mover.role).includes(status)) throw new Problem('illegal_move');
      if (application.onHold && status !== 'withdrawn') throw heldUp();
      const booked = needsAppointment(status)
        ? { kind: status, ...checkAt('appointment', objectOf(appointmentRules), appointment) }
        : undefined;
      await recordMove(tx, application, status, booked);
    }
    return readApplication(tx, mover, id);
  });

export const reschedule = (context: Context, owner: Member, id: string, slot: Omit<Appointment, 'kind'>) =>
  inTransaction(context, async (tx) => {
    const application = await lockApplication(tx, owner, id);
    const { status } = application;
    if (!needsAppointment(status)) throw new Problem('illegal_move');
    if (application.onHold) throw heldUp();
    const appointment = { kind: status, ...slot };
    if (!isDeepStrictEqual(appointment, application.appointment)) {
      await tx.db
        .updateTable('applications')
        .set({ appointment: JSON.stringify(appointment) })
        .where('id', '=', id)
        .execute();
      await storeNotification(tx, {
        userId: application.student_id,
        kind: 'appointment',
        applicationId: id,
        status,
      });
      await announceThreadOf(tx, id);
    }
    return readApplication(tx, owner, id);
  });
