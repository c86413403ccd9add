import { sql } from 'kysely';

import type { draftAdvertRules } from '../../../domain/advertRules';
import { limits } from '../../../domain/limits';
import { Problem } from '../../../domain/problem';
import type { Checked } from '../../../domain/rules';
import { type AdvertState, nextAdvertState } from '../../../domain/statuses';
import type { Context } from '../context';
import { inTransaction, type Tx } from '../db/transaction';
import { readAdvert } from './advertViews';
import { refreshOpenOverlaps } from './overlaps';

/** `payPerHour` is in cents here. */
type Content = Checked<typeof draftAdvertRules>;
type AdvertForm = Content & { state: AdvertState };

/** Holds the row, so that a rejection can't slip in between the check and the publish. */
const lockBusiness = ({ db }: Tx, ownerId: string) =>
  db
    .selectFrom('businesses')
    .select(['id', 'verification', 'restricted'])
    .where('owner_user_id', '=', ownerId)
    .forNoKeyUpdate()
    .executeTakeFirst();

async function lockOwnAdvert(tx: Tx, ownerId: string, id: string) {
  const business = await lockBusiness(tx, ownerId);
  if (!business) throw new Problem('not_found');
  const advert = await tx.db
    .selectFrom('adverts')
    .select(['title', 'type', 'description', 'pay_cents as payPerHour', 'neighbourhood', 'shifts'])
    .select(['questions', 'state', 'taken_down as takenDown'])
    .where('id', '=', id)
    .where('business_id', '=', business.id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!advert) throw new Problem('not_found');
  return { business, advert };
}

function publishedNow(business: { verification: string; restricted: boolean }) {
  if (business.verification !== 'verified' || business.restricted) throw new Problem('not_verified');
  return { published_at: sql<Date>`clock_timestamp()` };
}

function toColumns(form: AdvertForm) {
  if (form.state !== 'draft') {
    const needed = ['title', 'type', 'description', 'payPerHour', 'neighbourhood'] as const;
    const missing = needed.find((field) => form[field] === null);
    if (missing) throw new Problem('required', missing);
    if (form.shifts.length === 0) throw new Problem('no_shifts', 'shifts');
  }
  return {
    title: form.title,
    type: form.type,
    description: form.description,
    pay_cents: form.payPerHour,
    neighbourhood: form.neighbourhood,
    shifts: JSON.stringify(form.shifts),
    questions: JSON.stringify(form.questions),
    state: form.state,
  };
}

/** A repeated `clientId` edits the advert that it made, since the form may have changed between the tries. */
export const createAdvert = (
  context: Context,
  ownerId: string,
  { clientId = null, ...form }: AdvertForm & { clientId?: string | null },
) =>
  inTransaction(context, async (tx) => {
    const business = await lockBusiness(tx, ownerId);
    if (!business) throw new Problem('not_verified');
    const earlier = await tx.db
      .selectFrom('adverts')
      .select(['id', 'state'])
      .where('business_id', '=', business.id)
      .where('client_id', '=', clientId)
      .executeTakeFirst();
    if (earlier) {
      // A retry may publish a draft, but never unpublishes or reopens.
      const state = earlier.state === 'draft' ? form.state : earlier.state;
      return editAdvert(tx, ownerId, earlier.id, { ...form, state });
    }
    const { count } = await tx.db
      .selectFrom('adverts')
      .select(sql<number>`count(*)`.as('count'))
      .where('business_id', '=', business.id)
      .executeTakeFirstOrThrow();
    const max = limits.advertsPerBusiness;
    if (count >= max) throw new Problem('too_many_adverts', undefined, { max });
    const { id } = await tx.db
      .insertInto('adverts')
      .values({
        ...(form.state === 'live' && publishedNow(business)),
        ...toColumns(form),
        business_id: business.id,
        client_id: clientId,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return readAdvert(tx, ownerId, id);
  });

export const editAdvert = (context: Context, ownerId: string, id: string, edit: Partial<AdvertForm>) =>
  inTransaction(context, async (tx) => {
    const { business, advert } = await lockOwnAdvert(tx, ownerId, id);
    const given = Object.entries(edit).filter(([, value]) => value !== undefined);
    const form: AdvertForm = { ...advert, ...Object.fromEntries(given) };
    const moves = form.state !== advert.state;
    if (moves && form.state !== nextAdvertState[advert.state]) throw new Problem('illegal_move');
    if (moves && advert.takenDown) throw new Problem('illegal_move', undefined, { variant: 'taken_down' });
    await tx.db
      .updateTable('adverts')
      .set({ ...(moves && form.state === 'live' && publishedNow(business)), ...toColumns(form) })
      .where('id', '=', id)
      .execute();
    if (edit.shifts) await refreshOpenOverlaps(tx, { advertId: id });
    return readAdvert(tx, ownerId, id);
  });

export const deleteDraft = (context: Context, ownerId: string, id: string) =>
  inTransaction(context, async (tx) => {
    const { advert } = await lockOwnAdvert(tx, ownerId, id);
    if (advert.state !== 'draft') throw new Problem('illegal_move');
    await tx.db.deleteFrom('adverts').where('id', '=', id).execute();
  });
