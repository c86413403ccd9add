import { Router } from 'express';
import { sql } from 'kysely';

import type { Context } from '../context';

export function healthRoutes({ db }: Context) {
  // The server listens only once the search index is built.
  return Router().get('/health', async (_req, res) => {
    await sql`select 1`.execute(db);
    res.json({ status: 'ok' });
  });
}
