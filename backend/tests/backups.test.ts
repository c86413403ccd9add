import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { sql } from 'kysely';

import { readConfig } from '../src/config';
import { currentSchema, migrate, SCHEMAS } from '../src/db/migrate';
import { openStores, startServer } from '../src/server';
import { restoreBackup, writeBackup } from '../src/services/backups';
import { freshData, newStudent, ok, PASSWORD, samplePdf, signIn, startTestServer } from './support';
import { applicationAt, connectDevice, newPair, wholeHistory } from './support/hiring';

/** Written by the `backup` command at schema 004, with invented people. It must restore for ever. */
const OLD_BACKUP = path.join(__dirname, 'fixtures/backup-004');
const OLD_STUDENT = { email: 'b21c7c34-e0be-4ba3-b485-b9b89f7b629c@example.com', password: PASSWORD };

let server, scratch;
before(async () => {
  server = await startTestServer();
  scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'student-jobs-backup-'));
});
after(async () => {
  await server.close();
  fs.rmSync(scratch, { recursive: true });
});

/** Runs `fill` on a new database, then serves it. */
async function serveAfter(t, fill) {
  const { env, discard } = await freshData();
  const { stores, close } = await openStores(readConfig(env));
  await fill(stores).finally(close);
  const restored = await startServer(readConfig(env));
  t.after(() => restored.close().then(discard));
  return restored;
}

const replaceCv = async (student, line) =>
  ok(student.patch('/me/student', { cvKey: (await ok(student.upload('cv', samplePdf(line)))).key }));

async function currentCv(student) {
  return ok(student.get(`/files/${(await ok(student.get('/me'))).student.cvKey}`));
}

test('a backup made while people write holds one moment, with its files and no others', async (t) => {
  const pair = await newPair(server);
  const { threadId } = await applicationAt(pair, 'shortlisted');
  const device = await connectDevice(t, pair.student);
  await device.send(threadId, 'Before');
  const folder = path.join(scratch, 'busy');
  let writing = true;
  const writers = [() => device.send(threadId, 'During'), () => replaceCv(pair.student, 'New CV')].map(
    async (write) => {
      while (writing) await write();
    },
  );
  const result = await writeBackup(server.context, folder).finally(() => (writing = false));
  await Promise.all(writers);
  assert.deepEqual(result, { missingFiles: 0 });

  const restored = await serveAfter(t, (stores) => restoreBackup(stores, folder));
  const rows = await restored.context.db.selectFrom('files').select('key').execute();
  assert.deepEqual(fs.readdirSync(path.join(folder, 'files')).sort(), rows.map(({ key }) => key).sort());
  const student = await signIn(restored, pair.student);
  await currentCv(student);
  const history = await wholeHistory(student, threadId);
  const { message } = await (await connectDevice(t, student)).send(threadId, 'After');
  assert.deepEqual([history[0].text, message.seq], ['Before', history.length + 1]);
});

// The embedded database lets nobody write during its snapshot.
test(
  'a file erased during the snapshot makes it start again',
  { skip: !process.env.TEST_DATABASE_URL },
  async (t) => {
    const student = await newStudent(server);
    const { db, files } = server.context;
    let doomed = student.cvKey;
    const lines = ['Second CV', 'Third CV'];
    async function get(key) {
      if (key === doomed && lines.length > 0) doomed = (await replaceCv(student, lines.shift())).cvKey;
      return files.get(key);
    }
    const folder = path.join(scratch, 'raced');
    assert.deepEqual(await writeBackup({ db, files: { get } }, folder), { missingFiles: 0 });
    const restored = await serveAfter(t, (stores) => restoreBackup(stores, folder));
    assert.deepEqual(await currentCv(await signIn(restored, student)), samplePdf('Third CV'));
  },
);

test('a backup reports lost uploads, and leaves nothing behind when it fails', async () => {
  const { db, files } = server.context;
  const { cvKey } = await newStudent(server);
  const lost = { get: async (key) => (key === cvKey ? null : files.get(key)) };
  assert.deepEqual(await writeBackup({ db, files: lost }, path.join(scratch, 'lost')), { missingFiles: 1 });

  const failing = { get: (key) => (key === cvKey ? Promise.reject(new Error('I/O error')) : files.get(key)) };
  await assert.rejects(writeBackup({ db, files: failing }, path.join(scratch, 'failed')), /I\/O error/);
  assert.deepEqual(fs.readdirSync(path.join(scratch, 'failed')), []);
});

test('a backup from an older schema is restored and upgraded, and a spoilt one is refused', async (t) => {
  const spoilt = path.join(scratch, 'spoilt');
  const restored = await serveAfter(t, async (stores) => {
    const [file] = fs.readdirSync(path.join(OLD_BACKUP, 'files'));
    const manifest = JSON.parse(fs.readFileSync(path.join(OLD_BACKUP, 'manifest.json'), 'utf8'));
    for (const [name, content, reason] of [
      ['database.jsonl', '', /not a complete backup/],
      [`files/${file}`, 'cut short', /not a complete backup/],
      ['manifest.json', JSON.stringify({ ...manifest, fileCount: 7 }), /not a complete backup/],
      ['manifest.json', JSON.stringify({ ...manifest, schema: '999-future' }), /A later version/],
    ]) {
      fs.cpSync(OLD_BACKUP, spoilt, { recursive: true });
      fs.writeFileSync(path.join(spoilt, name), content);
      await assert.rejects(restoreBackup(stores, spoilt), reason);
    }
    await restoreBackup(stores, OLD_BACKUP);
    assert.equal(await currentSchema(stores.db), SCHEMAS.at(-1));
  });

  const student = await signIn(restored, OLD_STUDENT);
  assert.deepEqual(await currentCv(student), samplePdf('Sample CV'));
  assert.equal((await ok(student.get('/adverts'))).total, 3);
  assert.equal((await ok(student.get('/blocks'))).items[0].name, 'Blocked Bar');
  const { items } = await ok(student.get('/applications'));
  assert.deepEqual(items.map(({ status }) => status).sort(), ['rejected', 'trial']);
  const { threadId } = items.find(({ status }) => status === 'trial');
  await (await connectDevice(t, student)).send(threadId, 'Still here');
  assert.deepEqual(
    (await wholeHistory(student, threadId)).map(({ text }) => text),
    ['Hola!', 'Bon dia 😀', 'Still here'],
  );
});

test('a restore refuses a database that holds another program’s tables', async (t) => {
  const { env, discard } = await freshData();
  const { stores, close } = await openStores(readConfig(env));
  t.after(() => close().then(discard));
  await sql`create table invoices as select 1 as number`.execute(stores.db);
  await assert.rejects(restoreBackup(stores, OLD_BACKUP), /already in use/);
  assert.deepEqual((await sql`select number from invoices`.execute(stores.db)).rows, [{ number: 1 }]);
});

test('a database that a later version has upgraded is left alone', async () => {
  const { db } = server.context;
  await sql`insert into kysely_migration values ('999-future', now()::text)`.execute(db);
  await assert.rejects(migrate(db), /A later version has upgraded/);
});
