import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { createApp } from './app';
import { type Config, urlOf } from './config';
import type { Context } from './context';
import { connectDatabase } from './db/connection';
import { migrate } from './db/migrate';
import { openLog } from './log';
import { OperatorError } from './operatorError';
import { attachRealtime } from './realtime';
import { createEvents } from './realtime/events';
import { openSearch } from './search';
import { ensureFirstReviewer } from './services/accounts';
import { loadSigningKey, prepareDataFolder } from './storage/dataFolder';
import { openDiskStore } from './storage/fileStore';

const SHUTDOWN_GRACE_MS = 10_000;

/** The database and the files as they are, with no migration run. */
export async function openStores(config: Config) {
  await prepareDataFolder(config.dataDir);
  const log = openLog(config);
  const files = await openDiskStore(path.join(config.dataDir, 'files'));
  const signingKey = await loadSigningKey(config.dataDir);
  const { close, ...database } = await connectDatabase(config, log);
  return { stores: { ...database, config, log, files, signingKey }, close };
}

/** Everything that services need, without listening. */
export async function openContext(config: Config) {
  const { stores, close } = await openStores(config);
  await migrate(stores.db).catch(async (error) => {
    await close();
    throw error;
  });
  const context: Context = { ...stores, search: await openSearch(stores.db), events: createEvents() };
  return { context, close };
}

export async function startServer(config: Config) {
  const { context, close: closeDatabase } = await openContext(config);
  const app = createApp(context);
  const httpServer = createServer({ keepAliveTimeout: 65_000 }, app);
  const realtime = await attachRealtime(httpServer, context);

  /** Lets requests in flight finish, then closes the database cleanly. */
  async function shutDown() {
    const drained = new Promise((resolve) => httpServer.close(resolve));
    const sweep = setInterval(() => httpServer.closeIdleConnections(), 50);
    const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await Promise.all([realtime.close(), drained]);
    clearInterval(sweep);
    clearTimeout(deadline);
    await closeDatabase();
  }
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= shutDown());

  await once(httpServer.listen(config.port, config.host), 'listening').catch(async (error: Error) => {
    await close();
    throw new OperatorError(`Can't listen there; check HOST and PORT. ${error.message}`);
  });
  const { port } = httpServer.address() as AddressInfo;
  const url = urlOf({ host: config.host, port });
  const firstReviewer = await ensureFirstReviewer(context);
  return { url, app, context, firstReviewer, close };
}
