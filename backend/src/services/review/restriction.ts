import type { Tx } from '../../db/transaction';
import { closeAdvertsOf } from '../advertClosing';
import { freezeHiring, thawHiring } from '../standing';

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
  await freezeHiring(tx, business.id);
}

/** Only for a verified business. Its adverts stay closed until it reopens them. */
export async function restoreBusiness(tx: Tx, ownerUserId: string) {
  const business = await setRestricted(tx, ownerUserId, false)
    .where('verification', '=', 'verified')
    .executeTakeFirst();
  if (business) await thawHiring(tx, business.id);
}
