import type { Server } from 'node:http';

import type { Context } from '../context';

export async function attachRealtime(_httpServer: Server, _context: Context) {
  return { async close() {} };
}
