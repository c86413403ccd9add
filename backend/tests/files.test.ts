import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';

import sharp from 'sharp';

import {
  newBusiness,
  newStudent,
  newUser,
  ok,
  refused,
  sampleImage,
  sampleJpeg,
  samplePdf,
  signInReviewer,
  startTestServer,
} from './support';

const MIB = 2 ** 20;
let server, user, reviewer;
before(async () => {
  server = await startTestServer();
  user = await newUser(server, 'student');
  reviewer = await signInReviewer(server);
});
after(() => server.close());

const padded = (bytes, size) => Buffer.concat([bytes], size);

async function businessAppliedToBy(student) {
  const business = await newBusiness(server);
  const advert = await ok(
    business.post('/adverts', {
      title: 'Barista',
      type: 'cafe',
      description: 'Coffee and tables.',
      payPerHour: 10,
      neighbourhood: 'n31',
      shifts: [{ day: 0, start: '09:00', end: '13:00' }],
      state: 'live',
    }),
  );
  const application = await ok(student.post('/applications', { advertId: advert.id, answers: [] }));
  return Object.assign(business, { move: `/applications/${application.id}/status` });
}

test('every kind of caller against every kind of file', async () => {
  const student = await newStudent(server);
  const employers = {};
  for (const name of ['applied', 'rejecting', 'withdrawnFrom', 'blocked', 'blocking', 'restricted']) {
    employers[name] = await businessAppliedToBy(student);
  }
  await ok(employers.rejecting.post(employers.rejecting.move, { status: 'rejected' }));
  await ok(student.post(employers.withdrawnFrom.move, { status: 'withdrawn' }));
  await ok(student.post('/blocks', { blockedId: employers.blocked.id }));
  await ok(employers.blocking.post('/blocks', { blockedId: student.id }));
  const rejection = { verification: 'rejected', rejectReason: 'Not a real business', revision: 2 };
  await ok(reviewer.post(`/review/businesses/${employers.restricted.businessId}`, rejection));
  const photoKey = (await ok(employers.applied.upload('photo', await sampleJpeg()))).key;
  await ok(employers.applied.patch('/me/business', { photoKey }));

  const keys = {
    cv: student.cvKey,
    unusedCv: (await ok(student.upload('cv', samplePdf()))).key,
    studyProof: student.studyProofKey,
    idDoc: student.idDocKey,
    photo: photoKey,
  };
  const callers = {
    ...employers,
    owner: student,
    reviewer,
    noRole: await newUser(server),
    otherStudent: await newStudent(server),
    otherBusiness: await newBusiness(server),
  };
  const alsoReads = { owner: ['cv', 'unusedCv'], applied: ['cv'], reviewer: ['studyProof', 'idDoc'] };

  for (const [kind, key] of Object.entries(keys)) {
    await refused(server.anonymous.get(`/files/${key}`), 401, 'unauthenticated');
    for (const [name, caller] of Object.entries(callers)) {
      const { status, headers } = await caller.get(`/files/${key}`);
      assert.equal(
        status,
        kind === 'photo' || alsoReads[name]?.includes(kind) ? 200 : 404,
        `${name}, ${kind}`,
      );
      assert.equal(headers['cache-control'] === 'no-store', kind !== 'photo');
    }
  }
  const reads = await server.context.db
    .selectFrom('audit_log')
    .selectAll()
    .where('subject_user_id', '=', student.id)
    .orderBy('id')
    .execute();
  assert.deepEqual(
    reads.map((row) => [row.action, row.actor_id, row.details.kind]),
    ['studyProof', 'idDoc'].map((kind) => ['document_read', reviewer.id, kind]),
  );
});

test('a file is judged by its bytes, and keeps a readable name', async () => {
  const file = await ok(user.upload('cv', samplePdf(), 'Currículum Núria.html', 'text/html'));
  assert.equal(file.name, 'Currículum Núria.pdf');
  const { body, headers } = await user.get(`/files/${file.key}`);
  assert.deepEqual([body, headers['content-type']], [samplePdf(), 'application/pdf']);
  assert.equal(fs.statSync(path.join(server.env.DATA_DIR, 'files', file.key)).mode & 0o077, 0);

  for (const [kind, bytes] of [
    ['cv', await sampleJpeg()],
    ['cv', Buffer.alloc(0)],
    ['idDoc', samplePdf()],
    ['idDoc', (await sampleJpeg()).subarray(0, 400)],
    ['photo', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['studyProof', Buffer.from('plain text')],
  ]) {
    await refused(user.upload(kind, bytes, 'file.pdf', 'application/pdf'), 415, 'wrong_file_type', 'file');
  }
  await refused(user.upload('selfie', samplePdf()), 400, 'invalid', 'kind');
  await refused(user.post('/files', { kind: 'cv' }), 400, 'required', 'file');
  await refused(user.get('/files/not-a-key'), 404, 'not_found');
});

test('Scenario 12: HEIC bytes named passport.jpg are refused with what to send instead', async () => {
  const heic = padded(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 4096);
  const { message } = await refused(
    user.upload('idDoc', heic, 'passport.jpg', 'image/jpeg'),
    415,
    'wrong_file_type',
  );
  assert.match(message, /HEIC.*JPEG/);
});

test('a photo is stored upright and without its location', async () => {
  const sideways = await sampleImage(300, 100)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 24/1 0/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(sideways).metadata()).exif);
  const { key } = await ok(user.upload('idDoc', sideways));
  const { width, height, exif } = await sharp(await ok(reviewer.get(`/files/${key}`))).metadata();
  assert.deepEqual([width, height, exif], [100, 300, undefined]);
});

test('the limits are inclusive: 5 MiB a PDF, 10 MiB and 50 megapixels a photo', async () => {
  for (const [kind, bytes, max] of [
    ['cv', samplePdf(), 5],
    ['studyProof', samplePdf(), 5],
    ['idDoc', await sampleJpeg(), 10],
  ]) {
    await ok(user.upload(kind, padded(bytes, max * MIB)));
    const { message } = await refused(
      user.upload(kind, padded(bytes, max * MIB + 1)),
      413,
      'too_large',
      'file',
    );
    assert.match(message, new RegExp(`over ${max} MB`));
  }
  const huge = await sampleImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer();
  assert.match((await refused(user.upload('idDoc', huge), 413, 'too_large')).message, /50 megapixels/);
});

test('a nearly full disk refuses uploads, and everything else goes on', async (t) => {
  const { key } = await ok(user.upload('cv', samplePdf()));
  t.mock.method(fs.promises, 'statfs', async () => ({ bavail: 16_384, bsize: 4096 }));
  t.mock.method(server.context.log, 'error', () => {});
  await refused(user.upload('cv', samplePdf()), 507, 'storage_full');
  await ok(user.get(`/files/${key}`));
  await newUser(server);
});
