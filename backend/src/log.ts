import pino from 'pino';

import type { Config } from './config';

// Database errors carry the failing row in `detail`, and pool errors the whole client: list what is kept.
const err = (error: Error & { code?: string }) => ({
  type: error.name,
  code: error.code,
  stack: error.stack,
});

// A line that can't be written, as to a full disk, is dropped. Pino's own stream would end the process.
process.stdout.on('error', () => {});

export const openLog = (config: Config) =>
  pino({ level: config.logLevel, serializers: { err } }, process.stdout);
