import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { cleanUp } from '../src/jobs/cleanUp';
import {
  businessForm,
  newBusiness,
  newStudent,
  newUser,
  ok,
  refused,
  sampleJpeg,
  samplePdf,
  signInReviewer,
  startTestServer,
  studentForm,
} from './support';

let server, db;
before(async () => {
  server = await startTestServer();
  db = server.context.db;
});
after(() => server.close());

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000);
const setStudent = ({ id }, columns) =>
  db.updateTable('student_profiles').set(columns).where('user_id', '=', id).execute();
const isStored = async (key) => (await server.context.files.get(key)) !== null;
const uploadJpeg = async (user, kind) => (await ok(user.upload(kind, await sampleJpeg()))).key;

test('a new student is pending, with clean text, merged availability and no document keys', async () => {
  const user = await newUser(server, 'student');
  await refused(user.patch('/me/student', { name: 'Only a name' }), 404, 'not_found');
  const availability = [
    { day: 4, start: '22:00', end: '24:00' },
    { day: 4, start: '20:00', end: '22:00' },
  ];
  const form = await studentForm(user, { name: ' Nu\u0301ria 李 ', availability });
  const profile = await ok(user.put('/me/student', form));
  assert.equal(profile.name, 'Núria 李');
  assert.equal(profile.verification, 'pending');
  assert.deepEqual(profile.availability, [{ day: 4, start: '20:00', end: '24:00' }]);
  assert.ok(!JSON.stringify(profile).includes(form.idDocKey) && !('studyProofKey' in profile));
  assert.deepEqual((await ok(user.get('/me'))).student, profile);
  assert.deepEqual(await ok(user.put('/me/student', form)), profile);
  await refused(user.patch('/me/student', { name: 'a\0b' }), 400, 'bad_character', 'name');
  await refused(user.put('/me/business', businessForm()), 403, 'forbidden');
});

test('a file key is taken only from its uploader, in the field of its kind', async () => {
  const [student, other] = [await newStudent(server), await newStudent(server)];
  for (const cvKey of [other.cvKey, student.studyProofKey, 'nonsense']) {
    await refused(student.patch('/me/student', { cvKey }), 400, 'file_expired', 'cvKey');
  }
});

test('only a new name, university, ID or study proof sends a student back to review', async () => {
  const student = await newStudent(server);
  const cvKey = (await ok(student.upload('cv', samplePdf()))).key;
  for (const [edit, verification] of [
    [{ course: 'Law', neighbourhood: 'n04', cvKey, name: student.name }, 'verified'],
    [{ availability: [{ day: 0, start: '09:00', end: '10:00' }] }, 'verified'],
    [{ name: 'Another Name' }, 'pending'],
    [{ university: 'UPF' }, 'pending'],
    [{ idDocKey: await uploadJpeg(student, 'idDoc') }, 'pending'],
    [{ studyProofKey: await uploadJpeg(student, 'studyProof') }, 'pending'],
  ]) {
    await setStudent(student, { verification: 'verified' });
    assert.equal((await ok(student.patch('/me/student', edit))).verification, verification);
  }
  for (const replaced of [student.cvKey, student.idDocKey, student.studyProofKey]) {
    assert.equal(await isStored(replaced), false);
  }
});

test('a rejected student sees the reason, and resubmits by saving', async () => {
  const student = await newStudent(server, { verified: false });
  await setStudent(student, { verification: 'rejected', reject_reason: 'Blurred' });
  assert.equal((await ok(student.get('/me'))).student.rejectReason, 'Blurred');
  const saved = await ok(student.patch('/me/student', {}));
  assert.deepEqual([saved.verification, saved.rejectReason], ['pending', null]);
});

test('a rejected student’s grid alone just saves, even once her documents are erased', async () => {
  const student = await newStudent(server, { verified: false });
  await setStudent(student, { verification: 'rejected', reject_reason: 'Blurred', id_doc_key: null });
  const availability = [{ day: 2, start: '09:00', end: '10:00' }];
  const saved = await ok(student.patch('/me/student', { availability }));
  assert.deepEqual(
    [saved.verification, saved.rejectReason, saved.availability],
    ['rejected', 'Blurred', availability],
  );
});

test('a business is rechecked for a new name, tax ID or address, and a new address drops the old point', async () => {
  const location = { lat: 41.4, lon: 2.15 };
  const business = await newBusiness(server, { taxId: 'es b-1234567.4', location });
  const edit = (fields) => ok(business.patch('/me/business', fields));
  const kept = await edit({ contactRole: 'Manager', taxId: 'b12345674' });
  assert.deepEqual([kept.taxId, kept.verification, kept.location], ['B12345674', 'verified', location]);
  await refused(business.patch('/me/business', { taxId: 'B12345675' }), 400, 'bad_tax_id', 'taxId');
  for (const fields of [{ name: 'Other' }, { taxId: '12345678Z' }, { address: 'Carrer Gran 2' }]) {
    await db.updateTable('businesses').set({ verification: 'verified' }).where('id', '=', kept.id).execute();
    assert.equal((await edit(fields)).verification, 'pending');
  }
  assert.equal((await edit({})).location, null);
});

test('a business’s picture stays through other edits, and is erased when removed', async () => {
  const business = await newBusiness(server);
  const photoKey = await uploadJpeg(business, 'photo');
  await ok(business.patch('/me/business', { photoKey }));
  assert.equal((await ok(business.put('/me/business', businessForm()))).photoKey, photoKey);
  assert.equal((await ok(business.patch('/me/business', { photoKey: null }))).photoKey, null);
  assert.equal(await isStored(photoKey), false);
});

test('documents go 30 days after a decision, never while pending, and a new check then asks for new ones', async () => {
  const [old, recent, waiting] = [
    await newStudent(server),
    await newStudent(server),
    await newStudent(server),
  ];
  await setStudent(old, { decided_at: daysAgo(31) });
  await setStudent(recent, { decided_at: daysAgo(29) });
  await setStudent(waiting, { decided_at: daysAgo(31), verification: 'pending' });
  await cleanUp(server.context);

  for (const key of [old.idDocKey, old.studyProofKey]) assert.equal(await isStored(key), false);
  for (const key of [old.cvKey, recent.idDocKey, waiting.idDocKey]) assert.equal(await isStored(key), true);
  await refused((await signInReviewer(server)).get(`/files/${old.idDocKey}`), 404, 'not_found');
  const profile = await ok(old.patch('/me/student', { course: 'Law' }));
  assert.deepEqual([profile.verification, profile.documentsOnFile], ['verified', false]);

  const edit = { name: 'Another Name', studyProofKey: await uploadJpeg(old, 'studyProof') };
  await refused(old.patch('/me/student', edit), 400, 'documents_needed', 'idDocKey');
  const saved = await ok(old.patch('/me/student', { ...edit, idDocKey: await uploadJpeg(old, 'idDoc') }));
  assert.deepEqual([saved.verification, saved.documentsOnFile], ['pending', true]);
});
