import { Router } from 'express';

import type { Context } from '../context';

export function reportRoutes(_context: Context) {
  return Router();
}
