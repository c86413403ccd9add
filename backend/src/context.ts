import type { KeyObject } from 'node:crypto';

import type { Logger } from 'pino';

import type { Config } from './config';
import type { Connection } from './db/connection';
import type { Events } from './realtime/events';
import type { Search } from './search';
import type { FileStore } from './storage/fileStore';

/** What a service works with. Every service function takes it as its first argument. */
export type Context = Pick<Connection, 'db' | 'runPrepared' | 'sharedPool'> & {
  config: Config;
  log: Logger;
  files: FileStore;
  events: Events;
  search: Search;
  signingKey: KeyObject;
};
