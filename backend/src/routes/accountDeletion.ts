import { Router } from 'express';

import { typedPassword } from '../../../domain/accountRules';
import type { Context } from '../context';
import { caller } from '../middleware/authenticate';
import { wrongPasswordLimit } from '../middleware/rateLimits';
import { validate } from '../middleware/validate';
import { eraseAccount } from '../services/accountDeletion';

export function accountDeletionRoutes(context: Context) {
  return Router().delete('/me', wrongPasswordLimit(context), async (req, res) => {
    const { password } = await validate(req.body, { password: typedPassword });
    await eraseAccount(context, caller(req), password);
    res.status(204).end();
  });
}
