import type { AdvertCopy, Evidence, FiledReport, MessageCopy } from '../../../domain/api/review';
import type { ReportReason } from '../../../domain/hiringRules';
import { centsToEuros } from '../../../domain/pay';
import { Problem } from '../../../domain/problem';
import { EVIDENCE_MESSAGES } from '../../../domain/reviewRules';
import type { Context } from '../context';
import { listMessages } from './messages';
import { readThread } from './threads';

type ReportForm = {
  targetUserId: string;
  advertId: string | null;
  threadId: string | null;
  reason: ReportReason;
  note: string | null;
};

async function copyAdvert(
  { db }: Context,
  reporterId: string,
  { targetUserId, advertId }: ReportForm,
): Promise<AdvertCopy | null> {
  if (!advertId) return null;
  const advert = await db
    .selectFrom('adverts as a')
    .innerJoin('businesses as b', 'b.id', 'a.business_id')
    .select(['title', 'description', 'pay_cents', 'a.neighbourhood', 'shifts', 'questions', 'owner_user_id'])
    .where('a.id', '=', advertId)
    .where('state', '<>', 'draft')
    .where('owner_user_id', 'in', [targetUserId, reporterId])
    .executeTakeFirstOrThrow(() => new Problem('not_found'));
  // A business may name its own advert when it reports an applicant; that advert is not what is accused.
  if (advert.owner_user_id === reporterId) return null;
  const { title, description, pay_cents: cents, neighbourhood, shifts, questions } = advert;
  return { title, description, payPerHour: cents && centsToEuros(cents), neighbourhood, shifts, questions };
}

async function copyMessages(
  context: Context,
  reporterId: string,
  { targetUserId, threadId }: ReportForm,
): Promise<MessageCopy[] | null> {
  if (!threadId) return null;
  const { peer } = await readThread(context, reporterId, threadId);
  if (peer.userId !== targetUserId) throw new Problem('not_found');
  const { items } = await listMessages(context, reporterId, threadId, { limit: EVIDENCE_MESSAGES });
  return items.map(({ senderId, text, sentAt }) => ({
    from: senderId === reporterId ? 'reporter' : 'target',
    text,
    sentAt,
  }));
}

export async function fileReport(
  context: Context,
  reporterId: string,
  form: ReportForm,
): Promise<FiledReport> {
  const { targetUserId, reason, note } = form;
  if (targetUserId === reporterId) throw new Problem('invalid', 'targetUserId');
  await context.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', targetUserId)
    .where('role', 'in', ['student', 'business'])
    .executeTakeFirstOrThrow(() => new Problem('not_found'));
  const evidence: Evidence = {
    advert: await copyAdvert(context, reporterId, form),
    messages: await copyMessages(context, reporterId, form),
  };
  const advertId = evidence.advert && form.advertId;
  const { id, state, created_at } = await context.db
    .insertInto('reports')
    .values({
      reporter_id: reporterId,
      target_user_id: targetUserId,
      advert_id: advertId,
      reason,
      note,
      evidence: JSON.stringify(evidence),
    })
    .returning(['id', 'state', 'created_at'])
    .executeTakeFirstOrThrow();
  return { id, reporterId, targetUserId, advertId, reason, note, state, createdAt: created_at.toISOString() };
}

/** Only an open report keeps what a deleted account wrote. */
export async function eraseSettledEvidence({ db }: Context, deletedUserId: string) {
  await db
    .updateTable('reports')
    .set({ note: null, evidence: JSON.stringify({ advert: null, messages: null } satisfies Evidence) })
    .where('state', '<>', 'open')
    .where((eb) => eb('reporter_id', '=', deletedUserId).or('target_user_id', '=', deletedUserId))
    .execute();
}
