import { Router } from 'express';

import type { Context } from '../context';

export function reviewRoutes(_context: Context) {
  return Router();
}
