import { Router } from 'express';

import type { Context } from '../context';

export function blockRoutes(_context: Context) {
  return Router();
}
