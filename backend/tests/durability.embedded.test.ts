import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { sql } from 'kysely';

import { embeddedHousekeeping } from '../src/jobs/schedule';
import { recordAudit } from '../src/services/audit';
import { freshData, newUser, ok, runCommand, signIn, spawnServer, startTestServer } from './support';
import { eventually } from './support/hiring';

test('every commit is synced to disk, reads are not, and housekeeping runs', async (t) => {
  const { context, close } = await startTestServer();
  t.after(close);
  const syncs = t.mock.method(fs, 'fsyncSync').mock;
  const insert = { name: 'insert', text: `insert into audit_log (action, details) values ($1, '{}')` };
  for (let commit = 0; commit < 10; commit++) {
    syncs.resetCalls();
    if (commit % 2) await context.runPrepared(insert, ['test']);
    else await recordAudit(context, { actorId: null, action: 'test' });
    assert.ok(syncs.callCount() >= 1);
  }
  syncs.resetCalls();
  await context.db.selectFrom('audit_log').selectAll().execute();
  assert.equal(syncs.callCount(), 0);

  const state = sql`select checkpoint_lsn::text as lsn, reltuples from pg_control_checkpoint(), pg_class where relname = 'audit_log'`;
  const [earlier] = (await state.execute(context.db)).rows;
  for (const job of embeddedHousekeeping) await job.run(context);
  const [later] = (await state.execute(context.db)).rows;
  assert.notEqual(later.lsn, earlier.lsn);
  assert.equal(later.reltuples, 10);
});

test('a second process is refused, and a killed one loses nothing', async (t) => {
  const { env, discard } = await freshData();
  let server = await spawnServer(env);
  t.after(() => server.stop().then(discard));
  const second = await runCommand(env).finished;
  assert.equal(second.code, 1);
  assert.match(second.output, /Another process is using/);

  const user = await newUser(server, 'student');
  await server.stop('SIGKILL');
  server = await spawnServer(env);
  assert.equal((await ok((await signIn(server, user)).get('/me'))).user.role, 'student');
});

test('on a nearly full disk writes are refused and reads go on, until there is room again', async (t) => {
  const server = await startTestServer({ LOG_LEVEL: 'silent' });
  t.after(server.close);
  const user = await newUser(server, 'student');
  const write = () => user.put('/me/push-token', { pushToken: 'token' });

  const statfs = t.mock.method(fs.promises, 'statfs', async () => ({ bavail: 0, bsize: 4096 }));
  await eventually(async () => (await write()).status === 507);
  for (const address of ['/health', '/me', '/adverts']) await ok(user.get(address));
  for (const job of embeddedHousekeeping) assert.equal(await job.run(server.context), false);

  statfs.mock.restore();
  await eventually(async () => (await write()).status === 200);
});

test(
  'a log that can take no more lines does not end the process',
  { skip: !fs.existsSync('/dev/full') },
  () => {
    const script = `const log = require('./backend/src/log').openLog({ logLevel: 'info' });
    log.info('one');
    setTimeout(() => log.info('two'));`;
    const stdio = ['ignore', fs.openSync('/dev/full', 'w'), 'inherit'];
    const { status } = spawnSync(process.execPath, ['--import', 'tsx', '-e', script], {
      stdio,
      timeout: 60_000,
    });
    assert.equal(status, 0);
  },
);

test(
  'a disk that fills without warning gives an error, and loses nothing that was acknowledged',
  { timeout: 120_000 },
  async (t) => {
    const { env, discard } = await freshData();
    let server = await spawnServer({
      ...env,
      NODE_OPTIONS: '--require ./backend/tests/support/fullDisk.cjs',
    });
    t.after(() => server.stop('SIGKILL').then(discard));
    const user = await newUser(server);

    const marker = path.join(env.DATA_DIR, 'FULL');
    fs.writeFileSync(marker, '');
    // The process is on its way out, so on a busy machine the connection may drop before the answer.
    const { status } = await user
      .post('/auth/logout', { refreshToken: user.refreshToken })
      .catch(() => ({ status: 503 }));
    assert.ok([503, 507].includes(status), String(status));

    // It must neither hang nor answer from a database that has stopped.
    assert.notEqual((await user.get('/me').catch(() => ({}))).status, 200);
    assert.equal((await server.finished).code, 1);
    fs.rmSync(marker);
    server = await spawnServer(env);
    await signIn(server, user);
  },
);
