import { isDeepStrictEqual } from 'node:util';

import { overlapPct } from '../../../domain/fit';
import { answersTo } from '../../../domain/hiringRules';
import { Problem } from '../../../domain/problem';
import { checkAt } from '../../../domain/rules';
import type { Context } from '../context';
import { isId } from '../db/ids';
import { inTransaction, type Tx } from '../db/transaction';
import { lockAccount } from './accounts';
import { readApplication } from './applicationViews';
import { isBlocked } from './blocks';
import { alreadyApplied } from './hiringSql';
import { storeNotification } from './notifications';
import { lockBusiness } from './standing';

type Form = { advertId: string; answers: unknown; questions: unknown };

async function lockAdvert(tx: Tx, advertId: string) {
  const missing = () => new Problem('not_found');
  if (!isId(advertId)) throw missing();
  const published = tx.db
    .selectFrom('adverts')
    .selectAll()
    .where('id', '=', advertId)
    .where('state', '<>', 'draft');
  const business = await lockBusiness(tx, (await published.executeTakeFirstOrThrow(missing)).business_id);
  return { business, advert: await published.forShare().executeTakeFirstOrThrow(missing) };
}

const hasApplied = ({ db }: Tx, studentId: string, advertId: string) =>
  db
    .selectFrom('adverts')
    .select('id')
    .where('id', '=', advertId)
    .where(alreadyApplied(studentId, 'adverts'))
    .executeTakeFirst();

/** The checks run in the order in which their refusals rank. */
export const applyToAdvert = (context: Context, studentId: string, form: Form) =>
  inTransaction(context, async (tx) => {
    await lockAccount(tx, studentId);
    const { availability } = await tx.db
      .selectFrom('student_profiles')
      .select('availability')
      .where('user_id', '=', studentId)
      .where('verification', '=', 'verified')
      .executeTakeFirstOrThrow(() => new Problem('not_verified'));
    const { business, advert } = await lockAdvert(tx, form.advertId);
    if (await isBlocked(tx, studentId, business.owner_user_id)) throw new Problem('not_found');
    if (await hasApplied(tx, studentId, advert.id)) throw new Problem('already_applied');
    if (advert.state !== 'live' || business.verification !== 'verified' || business.restricted) {
      throw new Problem('advert_closed');
    }
    const seen = form.questions ?? advert.questions;
    if (!Array.isArray(seen)) throw new Problem('invalid', 'questions');
    if (!isDeepStrictEqual(seen, advert.questions)) throw new Problem('advert_changed');
    const answers = checkAt('answers', answersTo(advert.questions), form.answers);

    const { id } = await tx.db
      .insertInto('applications')
      .values({
        advert_id: advert.id,
        business_id: advert.business_id,
        student_id: studentId,
        owner_id: business.owner_user_id,
        status: 'applied',
        questions: JSON.stringify(advert.questions),
        answers: JSON.stringify(answers),
        history: JSON.stringify([{ status: 'applied', at: new Date() }]),
        overlap_pct: overlapPct(advert.shifts, availability),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await storeNotification(tx, { userId: business.owner_user_id, kind: 'application', applicationId: id });
    return readApplication(tx, { userId: studentId, role: 'student' }, id);
  });
