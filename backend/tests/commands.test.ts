import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import { request } from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import {
  apiClient,
  freshData,
  newBusiness,
  newStudent,
  ok,
  PASSWORD,
  runCommand,
  samplePdf,
  signIn,
  spawnServer,
} from './support';
import { connectDevice } from './support/hiring';

// The source is always embedded, so with TEST_DATABASE_URL the restore is also the move to PostgreSQL.
let source, target, scratch, server, restored;
before(async () => {
  [source, target] = [await freshData(''), await freshData()];
  scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'student-jobs-backup-'));
  server = await spawnServer({ ...source.env, LOG_LEVEL: 'debug' });
});
after(async () => {
  await Promise.all([server?.stop(), restored?.stop()]);
  await Promise.all([source.discard(), target.discard()]);
  fs.rmSync(scratch, { recursive: true });
});

async function succeeds(env, ...args) {
  const { code, output } = await runCommand(env, ...args).finished;
  assert.equal(code, 0, output);
  return output;
}

async function fails(reason, env, ...args) {
  const { code, output } = await runCommand(env, ...args).finished;
  assert.equal(code, 1);
  assert.match(output, reason);
  assert.doesNotMatch(output, /^\s+at /m);
}

const advertForm = {
  title: 'Cambrer/a "cap de setmana" \\ ☕',
  type: 'cafe',
  description: 'Line one\nLine two',
  payPerHour: '9,95',
  neighbourhood: 'n31',
  shifts: [{ day: 5, start: '09:00', end: '13:00' }],
  state: 'live',
};

test('a backup of a running server restores to the same service', async () => {
  const [student, business] = [await newStudent(server), await newBusiness(server)];
  const advert = await ok(business.post('/adverts', advertForm));
  const application = await ok(student.post('/applications', { advertId: advert.id, answers: [] }));
  await ok(business.post(`/applications/${application.id}/status`, { status: 'shortlisted' }));
  const read = (client) =>
    Promise.all(
      ['/me', '/adverts', '/applications', '/threads', '/notifications'].map((list) => ok(client.get(list))),
    );
  const original = await read(student);

  const folder = path.join(scratch, 'backup');
  await succeeds(source.env, 'backup', folder);
  await fails(/not empty/, source.env, 'backup', folder);
  await fails(/already in use/, source.env, 'restore', folder);
  await fails(/not a complete backup/, source.env, 'restore', scratch);
  await succeeds(target.env, 'restore', folder);

  restored = await spawnServer(target.env);
  const { accessToken } = await ok(
    restored.anonymous.post('/auth/refresh', { refreshToken: student.refreshToken }),
  );
  const again = apiClient(restored.url, accessToken);
  assert.deepEqual(await read(again), original);
  assert.deepEqual(await ok(again.get(`/files/${student.cvKey}`)), samplePdf('Sample CV'));
  // New rows need the counters and triggers to have come along.
  await ok((await newBusiness(restored)).post('/adverts', advertForm));
  assert.equal((await ok(again.get('/adverts'))).total, 2);

  const link = /\/auth\/reset\S+/.exec(
    await succeeds(target.env, 'reset-password', student.email.toUpperCase()),
  )[0];
  await ok(restored.anonymous.post(link, new URLSearchParams({ password: 'a different one' })));
  await signIn(restored, { email: student.email, password: 'a different one' });

  for (const secret of [PASSWORD, student.accessToken, student.refreshToken]) {
    assert.ok(!server.output().includes(secret));
  }
});

test('a mistake on the command line is explained without a stack trace', async () => {
  await fails(/No account has the email/, source.env, 'reset-password', 'nobody@example.com');
  const elsewhere = { ...source.env, DATA_DIR: path.join(scratch, 'typo') };
  await fails(/Check DATA_DIR and DATABASE_URL/, elsewhere, 'backup', path.join(scratch, 'of nothing'));
  assert.ok(!fs.existsSync(elsewhere.DATA_DIR));
  await fails(/PORT must be/, { PORT: 'eighty' });
  await fails(/Usage/, {}, 'bakup');
});

test('SIGTERM lets an upload finish, and waits for no phone that has gone silent', async (t) => {
  const student = await newStudent(server);
  const { socket } = await connectDevice(t, student);
  const closed = new Promise((resolve) => socket.once('disconnect', resolve));
  const upgrade = { connection: 'upgrade', upgrade: 'websocket', 'sec-websocket-version': 13 };
  const handshake = request(`${server.url}/socket.io/?EIO=4&transport=websocket`, {
    headers: { ...upgrade, 'sec-websocket-key': Buffer.alloc(16).toString('base64') },
  });
  const [, silent] = await once(handshake.end(), 'upgrade');
  const cutOff = once(silent.resume(), 'close');

  const form = new FormData();
  form.set('kind', 'cv');
  form.set('file', new Blob([samplePdf()]), 'cv.pdf');
  const encoded = new Response(form);
  const headers = {
    authorization: `Bearer ${student.accessToken}`,
    'content-type': encoded.headers.get('content-type'),
    expect: '100-continue',
  };
  const upload = request(`${server.url}/files`, { method: 'POST', headers });
  await once(upload, 'continue');

  const stopped = server.stop();
  // The upload has ten seconds, so it succeeds only if the silent socket is cut off before that.
  await Promise.all([closed, cutOff]);
  const [reply] = await once(upload.end(Buffer.from(await encoded.arrayBuffer())), 'response');
  assert.equal(reply.resume().statusCode, 201);
  assert.equal((await stopped).code, 0);
  assert.ok(!fs.existsSync(path.join(source.env.DATA_DIR, 'database.lock')));
});
