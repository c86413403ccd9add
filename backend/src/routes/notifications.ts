import { Router } from 'express';

import type { Context } from '../context';

export function notificationRoutes(_context: Context) {
  return Router();
}
