import { Router } from 'express';

import type { Context } from '../context';

export function threadRoutes(_context: Context) {
  return Router();
}
