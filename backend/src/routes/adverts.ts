import { Router } from 'express';

import type { Context } from '../context';

export function advertSearchRoutes(_context: Context) {
  return Router();
}

export function advertRoutes(_context: Context) {
  return Router();
}
