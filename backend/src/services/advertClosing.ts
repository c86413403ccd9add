import type { Tx } from '../db/transaction';

export async function closeAdvertsOf({ db }: Tx, businessId: string) {
  await db
    .updateTable('adverts')
    .set({ state: 'closed' })
    .where('business_id', '=', businessId)
    .where('state', '=', 'live')
    .execute();
}

export async function takeAdvertDown({ db }: Tx, advertId: string) {
  await db
    .updateTable('adverts')
    .set({ state: 'closed', taken_down: true })
    .where('id', '=', advertId)
    .where('state', '!=', 'draft')
    .execute();
}
