import { Router } from 'express';

import type { Context } from '../context';

export function applicationRoutes(_context: Context) {
  return Router();
}
