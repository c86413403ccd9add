import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

import { readConfig } from '../../src/config';
import { startServer } from '../../src/server';
import { apiClient } from './client';
import { REVIEWER } from './people';

const root = path.resolve(__dirname, '../../..');

/** Making an embedded database takes seconds, and copying one does not. */
async function emptyEmbeddedDatabase() {
  const { dependencies } = JSON.parse(fs.readFileSync(path.join(root, 'package.json'), 'utf8'));
  const template = path.join(root, '.cache', `pglite-${dependencies['@electric-sql/pglite']}`);
  if (fs.existsSync(template)) return template;
  const draft = `${template}-${randomUUID()}`;
  fs.mkdirSync(draft, { recursive: true });
  await (await PGlite.create(draft)).close();
  // Another test process may have got there first.
  await fs.promises.rename(draft, template).catch(() => fs.rmSync(draft, { recursive: true }));
  return template;
}

async function administer(adminUrl, statement) {
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of a server with its own empty data: on PostgreSQL with an `adminUrl`, else embedded. */
export async function freshData(adminUrl = process.env.TEST_DATABASE_URL) {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'student-jobs-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (adminUrl) await administer(adminUrl, `create database ${name}`);
  else fs.cpSync(await emptyEmbeddedDatabase(), path.join(dataDir, 'database'), { recursive: true });
  return {
    env: {
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: adminUrl ? new URL(`/${name}`, adminUrl).href : '',
      REVIEWER_EMAIL: REVIEWER.email,
      REVIEWER_PASSWORD: REVIEWER.password,
      RATE_LIMIT_FACTOR: '1000',
      LOG_LEVEL: 'error',
    },
    async discard() {
      if (adminUrl) await administer(adminUrl, `drop database ${name} with (force)`);
      fs.rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

/** The real server, in this process, on fresh data. `settings` are environment variables. */
export async function startTestServer(settings = {}) {
  const data = await freshData();
  const env = { ...data.env, ...settings };
  const server = await startServer(readConfig(env));
  return {
    ...server,
    env,
    anonymous: apiClient(server.url),
    async close() {
      await server.close();
      await data.discard();
    },
  };
}

/** The real command, in a process of its own. */
export function runCommand(env, ...args) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'backend/src/main.ts', ...args], {
    cwd: root,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const finished = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, finished, output: () => output };
}

/** A server that can be killed, and started again on the same `env`. */
export async function spawnServer(env) {
  const { child, finished, output } = runCommand(env);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const listening = /Listening on (\S+)\n/.exec(output());
      if (listening) resolve(listening[1]);
    });
    finished.then(() => reject(new Error(`The server did not start:\n${output()}`)));
  });
  return {
    url,
    output,
    finished,
    pid: child.pid,
    anonymous: apiClient(url),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return finished;
    },
  };
}
