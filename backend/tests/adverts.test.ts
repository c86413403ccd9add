import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { sql } from 'kysely';

import { inTransaction } from '../src/db/transaction';
import { takeAdvertDown } from '../src/services/advertClosing';
import { newBusiness, newStudent, ok, refused, startTestServer } from './support';
import { advertBody, publish, weekly } from './support/adverts';

let server, cafe, student;
before(async () => {
  server = await startTestServer();
  cafe = await newBusiness(server);
  student = await newStudent(server, { availability: [weekly(4, '20:00', '24:00')] });
});
after(() => server.close());

const edit = (advert, fields) => cafe.patch(`/adverts/${advert.id}`, fields);

test('Scenario 2: a shift and a free range that end at 24:00 reload unchanged and fit', async () => {
  const { id } = await publish(cafe, { shifts: [weekly(4, '20:00', '00:00')] });
  const job = await ok(student.get(`/adverts/${id}`));
  assert.deepEqual(job.shifts, [weekly(4, '20:00', '24:00')]);
  assert.deepEqual((await ok(student.get('/me'))).student.availability, job.shifts);
  assert.equal(job.overlapPct, 100);
  assert.equal((await ok(student.get('/adverts?fitsMe=true'))).items[0].id, id);
});

test('Scenario 4: pay typed with a comma or a dot is kept to the cent, and bad pay is a field error', async () => {
  for (const [typed, euros] of [
    ['9,95', 9.95],
    ['9.95', 9.95],
    ['10,2', 10.2],
    [1, 1],
    [100, 100],
  ]) {
    assert.equal((await publish(cafe, { payPerHour: typed })).payPerHour, euros);
  }
  await refused(cafe.post('/adverts', { payPerHour: '9,955' }), 400, 'bad_pay', 'payPerHour');
  for (const payPerHour of ['0,99', 0, 100.01]) {
    await refused(cafe.post('/adverts', { payPerHour }), 400, 'pay_out_of_range', 'payPerHour');
  }
});

test('shifts may touch or start early, but not overlap or cross midnight', async () => {
  await publish(cafe, { shifts: [weekly(0, '05:10', '09:00'), weekly(0, '09:00', '10:00')] });
  const post = (...shifts) => cafe.post('/adverts', { shifts });
  await refused(post(weekly(0, '22:00', '02:00')), 400, 'end_not_after_start', 'shifts[0].end');
  await refused(
    post(weekly(0, '09:00', '11:00'), weekly(0, '10:59', '12:00')),
    400,
    'shifts_overlap',
    'shifts[1]',
  );
  await refused(post(weekly(7, '09:00', '11:00')), 400, 'invalid', 'shifts[0].day');
});

test('text is kept as typed, within its limits', async () => {
  const title = `<b>"Cafè" '); --</b> ☕`;
  assert.equal((await publish(cafe, { title: ` ${title.normalize('NFD')} ` })).title, title);
  await refused(cafe.post('/adverts', { title: 'x'.repeat(61) }), 400, 'too_long', 'title');
  await refused(cafe.post('/adverts', { questions: Array(6).fill('Why?') }), 400, 'too_many', 'questions');
  await refused(cafe.post('/adverts', { neighbourhood: 'd06' }), 400, 'invalid', 'neighbourhood');
});

test('a draft may be empty, but publishing names what is missing', async () => {
  const draft = await ok(cafe.post('/adverts', {}));
  assert.deepEqual([draft.state, draft.title, draft.shifts, draft.publishedAt], ['draft', null, [], null]);
  for (const field of ['title', 'type', 'description', 'payPerHour', 'neighbourhood', 'shifts']) {
    await refused(edit(draft, { state: 'live' }), 400, field === 'shifts' ? 'no_shifts' : 'required', field);
    await ok(edit(draft, { [field]: advertBody()[field] }));
  }
  assert.equal((await ok(edit(draft, { state: 'live' }))).state, 'live');
  await refused(edit(draft, { title: ' ' }), 400, 'required', 'title');
});

test('only a verified business publishes, and only a business drafts', async () => {
  const pending = await newBusiness(server, { verified: false });
  await refused(pending.post('/adverts', advertBody({ state: 'live' })), 403, 'not_verified');
  const { id } = await ok(pending.post('/adverts', advertBody()));
  await refused(pending.patch(`/adverts/${id}`, { state: 'live' }), 403, 'not_verified');
  await refused(student.post('/adverts', advertBody()), 403, 'forbidden');
  for (const call of [student.get, cafe.get, cafe.patch, cafe.delete]) {
    await refused(call(`/adverts/${id}`), 404, 'not_found');
  }
});

test('an advert goes from draft to live, then between live and closed; only a draft is deleted', async () => {
  const advert = await ok(cafe.post('/adverts', advertBody()));
  await refused(edit(advert, { state: 'closed' }), 409, 'illegal_move');
  const { publishedAt } = await ok(edit(advert, { state: 'live' }));
  assert.equal((await ok(edit(advert, { state: 'live', title: 'New' }))).publishedAt, publishedAt);
  await refused(edit(advert, { state: 'draft' }), 409, 'illegal_move');
  await ok(edit(advert, { state: 'closed' }));
  await refused(cafe.delete(`/adverts/${advert.id}`), 409, 'illegal_move');
  assert.ok((await ok(edit(advert, { state: 'live' }))).publishedAt > publishedAt);

  const { id } = await ok(cafe.post('/adverts', {}));
  assert.equal((await cafe.delete(`/adverts/${id}`)).status, 204);
  await refused(cafe.get(`/adverts/${id}`), 404, 'not_found');
});

test('an advert that was taken down stays closed', async () => {
  const advert = await publish(cafe);
  await inTransaction(server.context, (tx) => takeAdvertDown(tx, advert.id));
  await refused(edit(advert, { state: 'live' }), 409, 'illegal_move');
  assert.equal((await ok(cafe.get(`/adverts/${advert.id}`))).takenDown, true);
});

test('an applicant still opens a closed advert, and her overlap follows its shifts', async () => {
  const [advert, other] = [await publish(cafe), await publish(cafe)];
  const application = await ok(student.post('/applications', { advertId: advert.id, answers: [] }));
  const own = await ok(edit(advert, { state: 'closed', shifts: [weekly(4, '19:00', '21:00')] }));
  await ok(edit(other, { state: 'closed' }));
  assert.deepEqual([own.applicantCount, own.newApplicantCount], [1, 1]);
  assert.equal((await ok(student.get(`/applications/${application.id}`))).overlapPct, 50);
  const job = await ok(student.get(`/adverts/${advert.id}`));
  assert.deepEqual([job.state, job.applied, job.applicationId], ['closed', true, application.id]);
  assert.doesNotMatch(JSON.stringify(job), /B12345674|applicantCount/);
  await refused(student.get(`/adverts/${other.id}`), 404, 'not_found');
});

test('a business pages through its own adverts by state, and may have 500', async () => {
  const shop = await newBusiness(server);
  const live = await publish(shop);
  await sql`insert into adverts (business_id) select ${shop.businessId} from generate_series(1, 498)`.execute(
    server.context.db,
  );
  const racing = await Promise.all([shop.post('/adverts', {}), shop.post('/adverts', {})]);
  assert.deepEqual(racing.map(({ body }) => body.code).sort(), ['too_many_adverts', undefined]);

  const ids = new Set();
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(shop.get(`/me/adverts?limit=100${cursor && `&cursor=${cursor}`}`));
    for (const { id } of page.items) ids.add(id);
    cursor = page.nextCursor;
  }
  assert.equal(ids.size, 500);
  const page = await ok(shop.get('/me/adverts?state[]=live&state[]=closed'));
  assert.deepEqual(
    page.items.map(({ id }) => id),
    [live.id],
  );
  assert.deepEqual(page.counts, { draft: 499, live: 1, closed: 0 });
});

test('retries with one clientId make one advert, which holds what was sent last', async () => {
  const [shop, other] = [await newBusiness(server), await newBusiness(server)];
  const save = (fields, owner = shop) => ok(owner.post('/adverts', advertBody({ clientId: 'a', ...fields })));
  const [{ id }] = await Promise.all([save(), save(), save()]);
  const live = await save({ title: 'Head barista', state: 'live' });
  assert.deepEqual([live.id, live.title, live.state], [id, 'Head barista', 'live']);
  assert.deepEqual(await save({ title: 'Head barista', state: 'draft' }), live);
  await ok(shop.patch(`/adverts/${id}`, { state: 'closed' }));
  assert.equal((await save({ state: 'live' })).state, 'closed');
  assert.deepEqual((await ok(shop.get('/me/adverts'))).counts, { draft: 0, live: 0, closed: 1 });
  assert.notEqual((await save({}, other)).id, id);
});
