import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { cleanUp } from '../src/jobs/cleanUp';
import { newStudent, newUser, ok, refused, samplePdf, startTestServer, studentForm } from './support';

let server, db, files;
before(async () => {
  server = await startTestServer();
  ({ db, files } = server.context);
});
after(() => server.close());

const twoDaysAgo = new Date(Date.now() - 2 * 86_400_000);
const ageOnDisk = (key) =>
  fs.utimesSync(path.join(server.env.DATA_DIR, 'files', key), twoDaysAgo, twoDaysAgo);

test('an upload still unused after a day is erased, and the form asks for that file alone', async () => {
  const settled = await newStudent(server);
  const user = await newUser(server, 'student');
  const form = await studentForm(user);
  await db
    .updateTable('files')
    .set({ created_at: twoDaysAgo })
    .where('key', 'in', [form.cvKey, settled.cvKey])
    .execute();
  await cleanUp(server.context);

  assert.equal(await files.get(form.cvKey), null);
  await ok(settled.get(`/files/${settled.cvKey}`));
  await refused(user.put('/me/student', form), 400, 'file_expired', 'cvKey');
  await ok(user.put('/me/student', { ...form, cvKey: (await ok(user.upload('cv', samplePdf()))).key }));
});

test('old bytes with no row are erased, unless the database knows few of the files', async () => {
  const [stray, arriving] = [randomUUID(), randomUUID()];
  for (const key of [stray, arriving]) await files.put(key, samplePdf());
  ageOnDisk(stray);
  await cleanUp(server.context);
  assert.ok(await files.get(stray));

  const { cvKey } = await newStudent(server);
  ageOnDisk(cvKey);
  await cleanUp(server.context);
  assert.equal(await files.get(stray), null);
  assert.ok((await files.get(cvKey)) && (await files.get(arriving)));
});

test('an expired session is refused, then removed', async () => {
  const [idle, active] = [await newUser(server), await newUser(server)];
  await db.updateTable('sessions').set({ expires_at: twoDaysAgo }).where('user_id', '=', idle.id).execute();
  await refused(
    server.anonymous.post('/auth/refresh', { refreshToken: idle.refreshToken }),
    401,
    'unauthenticated',
  );
  await cleanUp(server.context);
  const left = await db
    .selectFrom('sessions')
    .select('user_id')
    .where('user_id', 'in', [idle.id, active.id])
    .execute();
  assert.deepEqual(left, [{ user_id: active.id }]);
});
