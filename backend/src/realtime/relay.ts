import { randomUUID } from 'node:crypto';

import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Server } from 'socket.io';

import type { Context } from '../context';
import type { Signal } from './events';
import { BEAT_MS, watchForMissedEvents } from './missedEvents';

const GATHER_MS = 25;
const RELISTEN_MS = 150;
const RELAY_EVENT = 'relay';

type Handlers = { onSignal(signal: Signal): void; onMissed(): void };
/** The adapter's private parts, which is why its version is pinned. `client` is set while it listens. */
type PubSub = {
  client?: pg.PoolClient;
  publish(message: unknown): Promise<void>;
  initClient(): Promise<void>;
  scheduleReconnection(): void;
};
type Envelope = { from: string; number: number; last: boolean; signals: string };

/**
 * Carries signals to the other processes on this database. They go in batches, because every NOTIFY is a
 * commit that takes a lock on the whole database server.
 */
export function openRelay(io: Server, { config, log }: Context, { onSignal, onMissed }: Handlers) {
  // One connection listens and one publishes, so neither waits behind requests.
  const pool = new pg.Pool({
    connectionString: config.databaseUrl ?? undefined,
    max: 2,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  });
  const report = (err: unknown) => log.debug({ err }, 'relay between processes failed');
  pool.on('error', report);
  // The adapter never gives back a listening connection that has died.
  const held = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => held.add(client));
  pool.on('release', (_error, client) => held.delete(client));
  pool.on('connect', (client) => {
    client.on('error', report);
    client.once('end', () => setImmediate(() => held.has(client) && client.release(true)));
  });
  io.adapter(createAdapter(pool, { errorHandler: report }));
  const pubSub = (io.of('/').adapter as unknown as { client: PubSub }).client;

  // One publication at a time keeps large events, which go through a table, in order with small ones.
  const publish = pubSub.publish.bind(pubSub);
  let publishing = Promise.resolve();
  pubSub.publish = (message) => (publishing = publishing.then(() => publish(message)).catch(report));

  // The adapter itself would stay deaf for up to three seconds after the database is back.
  let watch = watchForMissedEvents();
  let retry: NodeJS.Timeout | undefined;
  async function listenAgain() {
    await pubSub.initClient();
    if (!pubSub.client) return;
    watch = watchForMissedEvents();
    onMissed();
  }
  pubSub.scheduleReconnection = () => {
    clearTimeout(retry);
    retry = setTimeout(listenAgain, RELISTEN_MS);
  };

  const from = randomUUID();
  let number = 0;
  let waiting: Signal[] = [];
  let gathering: NodeJS.Timeout | undefined;

  function flush(last = false) {
    clearTimeout(gathering);
    gathering = undefined;
    const envelope: Envelope = { from, number: ++number, last, signals: JSON.stringify(waiting) };
    waiting = [];
    io.serverSideEmit(RELAY_EVENT, envelope);
  }

  io.on(RELAY_EVENT, (envelope: Envelope) => {
    watch.hear(envelope.from, envelope.number);
    if (envelope.last) watch.forget(envelope.from);
    (JSON.parse(envelope.signals) as Signal[]).forEach(onSignal);
  });

  const beat = setInterval(() => {
    flush();
    // A socket closed during an outage could not come back, and its phone would wait longer each try.
    if (pubSub.client && watch.sweep()) onMissed();
  }, BEAT_MS);

  return {
    pass(signal: Signal) {
      waiting.push(signal);
      gathering ??= setTimeout(flush, GATHER_MS);
    },
    async close() {
      clearInterval(beat);
      clearTimeout(retry);
      pubSub.scheduleReconnection = () => {};
      flush(true);
      await publishing;
      await io.of('/').adapter.close();
      await publishing;
      // A listening connection that was still being opened would never be given back.
      const sweep = setInterval(
        () => held.forEach((client) => void (client as unknown as pg.Client).end()),
        50,
      );
      await pool.end().finally(() => clearInterval(sweep));
    },
  };
}
