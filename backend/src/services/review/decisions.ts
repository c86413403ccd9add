import type { BusinessCase, Decision, StudentCase } from '../../../../domain/api/review';
import { Problem } from '../../../../domain/problem';
import type { Context } from '../../context';
import { inTransaction, type Tx } from '../../db/transaction';
import { recordAudit } from '../audit';
import { storeNotification } from '../notifications';
import { businessCases, studentCases, toCase } from './cases';
import { restoreBusiness, restrictBusiness } from './restriction';

function decidedColumns({ verification, rejectReason, revision }: Decision, current: { revision: number }) {
  if (verification === 'rejected' && !rejectReason) throw new Problem('required', 'rejectReason');
  if (revision !== current.revision) throw new Problem('stale_review');
  return {
    verification,
    reject_reason: verification === 'rejected' ? rejectReason : null,
    revision: revision + 1,
    decided_at: new Date(),
  };
}

/** Taken first, as a profile edit, a suspension and a deletion do, so that they all take turns. */
export const lockSubject = ({ db }: Tx, userId: string) =>
  db
    .selectFrom('users')
    .select(['role', 'suspended_at'])
    .where('id', '=', userId)
    .where('deleted_at', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Problem('not_found'));

async function announce(
  tx: Tx,
  reviewerId: string,
  userId: string,
  kind: string,
  { verification }: Decision,
) {
  await storeNotification(tx, { userId, kind: 'verification', verification });
  await recordAudit(tx, { actorId: reviewerId, action: `${kind}_${verification}`, subjectUserId: userId });
}

export const decideStudent = (context: Context, reviewerId: string, userId: string, decision: Decision) =>
  inTransaction(context, async (tx): Promise<StudentCase> => {
    await lockSubject(tx, userId);
    const student = studentCases(tx).where('user_id', '=', userId);
    const columns = decidedColumns(
      decision,
      await student.executeTakeFirstOrThrow(() => new Problem('not_found')),
    );
    await tx.db.updateTable('student_profiles').set(columns).where('user_id', '=', userId).execute();
    await announce(tx, reviewerId, userId, 'student', decision);
    return toCase(await student.executeTakeFirstOrThrow());
  });

export const decideBusiness = (context: Context, reviewerId: string, id: string, decision: Decision) =>
  inTransaction(context, async (tx): Promise<BusinessCase> => {
    const business = businessCases(tx).where('businesses.id', '=', id);
    const { ownerUserId } = await business.executeTakeFirstOrThrow(() => new Problem('not_found'));
    const owner = await lockSubject(tx, ownerUserId);
    const columns = decidedColumns(decision, await business.executeTakeFirstOrThrow());
    await tx.db.updateTable('businesses').set(columns).where('id', '=', id).execute();
    if (decision.verification === 'rejected') await restrictBusiness(tx, ownerUserId);
    else if (!owner.suspended_at) await restoreBusiness(tx, ownerUserId);
    await announce(tx, reviewerId, ownerUserId, 'business', decision);
    return toCase(await business.executeTakeFirstOrThrow());
  });
