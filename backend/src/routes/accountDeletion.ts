import { Router } from 'express';

import type { Context } from '../context';

export function accountDeletionRoutes(_context: Context) {
  return Router();
}
