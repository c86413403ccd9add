import { type businessRules, REVIEWED_BUSINESS_FIELDS } from '../../../domain/accountRules';
import type { Business } from '../../../domain/api/accounts';
import type { Checked } from '../../../domain/rules';
import type { Context } from '../context';
import { inTransaction } from '../db/transaction';
import { lockAccount } from './accounts';
import { claimFile, eraseFiles } from './files';
import { applyEdit, backToReview, nextRevision, noProfileYet } from './profileEdits';

type BusinessForm = Checked<typeof businessRules>;

const ownedBy = ({ db }: Context, userId: string) =>
  db
    .selectFrom('businesses')
    .select(['id', 'owner_user_id as ownerUserId', 'name', 'tax_id as taxId', 'type', 'neighbourhood'])
    .select(['address', 'contact_role as contactRole', 'lat', 'lon', 'photo_key as photoKey'])
    .select(['verification', 'reject_reason as rejectReason'])
    .where('owner_user_id', '=', userId);

export async function findOwnBusiness(context: Context, userId: string): Promise<Business | null> {
  const row = await ownedBy(context, userId).executeTakeFirst();
  if (!row) return null;
  const { lat, lon, ...business } = row;
  return { ...business, location: lat === null || lon === null ? null : { lat, lon } };
}

export const saveBusiness = (context: Context, userId: string, form: Partial<BusinessForm>) =>
  inTransaction(context, async (tx) => {
    await lockAccount(tx, userId);
    const stored = await ownedBy(tx, userId).forNoKeyUpdate().executeTakeFirst();
    const { location, photoKey, ...details } = form;
    if (!stored && Object.values<unknown>(details).includes(undefined)) throw noProfileYet();
    const { next, changed } = applyEdit(stored, { ...details, photoKey });
    if (photoKey && changed('photoKey')) await claimFile(tx, userId, 'photo', photoKey);

    const pointIsOutdated = location !== undefined || changed('address');
    const columns = {
      name: next.name,
      tax_id: next.taxId,
      type: next.type,
      neighbourhood: next.neighbourhood,
      address: next.address,
      contact_role: next.contactRole,
      photo_key: next.photoKey,
      ...(pointIsOutdated && { lat: location?.lat ?? null, lon: location?.lon ?? null }),
    };
    if (stored) {
      const needsCheck = stored.verification === 'rejected' || REVIEWED_BUSINESS_FIELDS.some(changed);
      const seenByReviewer = (['type', 'neighbourhood', 'contactRole', 'photoKey'] as const).some(changed);
      await tx.db
        .updateTable('businesses')
        .set({ ...columns, ...(seenByReviewer && nextRevision), ...(needsCheck && backToReview) })
        .where('id', '=', stored.id)
        .execute();
      if (changed('photoKey')) await eraseFiles(tx, [stored.photoKey]);
    } else {
      await tx.db
        .insertInto('businesses')
        .values({ ...columns, owner_user_id: userId })
        .execute();
    }
    return findOwnBusiness(tx, userId);
  });
