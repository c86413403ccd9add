import assert from 'node:assert/strict';
import { stringify } from 'node:querystring';
import { after, before, beforeEach, test } from 'node:test';

import fc from 'fast-check';
import { sql } from 'kysely';

import { anyGrid, anyOffer, anyQuery, bruteForce, tidyFacets } from '../../tests/support/searchOracle';
import { openSearch } from '../src/search';
import { prepareSeekerReads } from '../src/services/seekers';
import { readAccessToken } from '../src/services/sessions';
import { newBusiness, newStudent, newUser, ok, refused, signInReviewer, startTestServer } from './support';
import { publish, weekly } from './support/adverts';

let server, cafe, student;
before(async () => {
  server = await startTestServer();
  [cafe, student] = [await newBusiness(server), await newStudent(server)];
});
beforeEach(() => server.context.db.updateTable('adverts').set({ state: 'closed' }).execute());
after(() => server.close());

const search = (query = '') => ok(student.get(`/adverts?${query}`));
const titles = async (query = '') => (await search(query)).items.map(({ title }) => title);

test('Scenario 3: Sunday is day 6, and the Monday filter leaves it out', async () => {
  await publish(cafe, { title: 'Sunday', shifts: [weekly(6, '10:00', '14:00')] });
  await publish(cafe, { title: 'Monday', shifts: [weekly(0, '10:00', '14:00')] });
  assert.deepEqual(await titles('day=0'), ['Monday']);
  assert.deepEqual((await search('day=6')).items[0].shifts, [weekly(6, '10:00', '14:00')]);
  assert.deepEqual(await titles('day[]=0&day%5B%5D=6'), ['Monday', 'Sunday']);
});

test('one and the same shift must be on the day and start within the inclusive range', async () => {
  await publish(cafe, { title: 'Split', shifts: [weekly(0, '09:00', '11:00'), weekly(1, '18:00', '20:00')] });
  assert.deepEqual(await titles('day=0&startFrom=18:00'), []);
  assert.deepEqual(await titles('day=1&startFrom=18:00&startTo=18:00'), ['Split']);
  assert.deepEqual(await titles('day=1&startFrom=18:01&startTo=24:00'), []);
  assert.deepEqual(await titles('startTo=08:59'), []);
});

test('a malformed filter or cursor gets a 400 that names the field', async () => {
  await Promise.all([publish(cafe), publish(cafe)]);
  const { nextCursor } = await search('limit=1&sort=pay');
  const queries = `day=7 day=monday type=pilot neighbourhood=n74 startFrom=25:00 startTo=noon fitsMe=yes sort=best
    sort=pay&sort=fit limit=101 limit=0 cursor=nonsense cursor=${nextCursor} startFrom=12:00&startTo=11:00`;
  for (const query of queries.split(/\s+/)) {
    const { status, body } = await student.get(`/adverts?${query}`);
    assert.deepEqual([status, body.field], [400, query.split('=')[0]], query);
  }
});

test('a caller with no grid gets no overlap, and one who signed out gets nothing', async () => {
  await publish(cafe);
  const user = await newUser(server, 'student');
  assert.equal((await ok(user.get('/adverts'))).items[0].overlapPct, null);
  assert.equal((await ok(user.get('/adverts?fitsMe=true'))).total, 0);
  await ok(user.post('/auth/logout', { refreshToken: user.refreshToken }));
  await refused(user.get('/adverts'), 401, 'unauthenticated');
});

test('searches that share a read each get their own grid and session', async () => {
  const readSeeker = prepareSeekerReads(server.context);
  const availability = [weekly(1, '09:00', '10:00')];
  const [hers, mine] = [await newStudent(server, { availability }), student].map(({ accessToken }) =>
    readAccessToken(server.context, accessToken),
  );
  const seekers = await Promise.all(
    [hers, { ...hers, sessionId: mine.sessionId }, mine, hers].map(readSeeker),
  );
  assert.deepEqual(
    seekers.map((seeker) => seeker?.availability),
    [availability, undefined, student.availability, availability],
  );
});

test('a renamed business is out of Jobs until it is approved', async () => {
  const bar = await newBusiness(server);
  const { id } = await publish(bar);
  assert.equal((await search()).total, 1);
  await ok(bar.patch('/me/business', { name: 'Bar Nou' }));
  assert.equal((await search()).total, 0);
  await refused(student.get(`/adverts/${id}`), 404, 'not_found');

  const reviewer = await signInReviewer(server);
  const [{ revision }] = (await ok(reviewer.get('/review/businesses'))).items;
  await ok(reviewer.post(`/review/businesses/${bar.businessId}`, { verification: 'verified', revision }));
  assert.equal((await search()).items[0].business.name, 'Bar Nou');
});

test('a block from either side hides the adverts, until it is lifted', async () => {
  const { id } = await publish(cafe);
  await ok(student.post('/applications', { advertId: id, answers: [] }));
  for (const [blocker, blocked] of [
    [student, cafe],
    [cafe, student],
  ]) {
    await ok(blocker.post('/blocks', { blockedId: blocked.id }));
    assert.equal((await search()).facets.without.all, 0);
    await refused(student.get(`/adverts/${id}`), 404, 'not_found');
    await ok(blocker.delete(`/blocks/${blocked.id}`));
    assert.equal((await search()).total, 1);
  }
});

test('`applied` holds while a new application would be refused', async () => {
  const { id } = await publish(cafe);
  const applied = async () => (await search()).items[0].applied;
  const applyThen = async (mover, status) => {
    const application = await ok(student.post('/applications', { advertId: id, answers: [] }));
    assert.equal(await applied(), true);
    await ok(mover.post(`/applications/${application.id}/status`, { status }));
  };
  await applyThen(student, 'withdrawn');
  assert.equal(await applied(), false);
  await applyThen(cafe, 'rejected');
  assert.equal(await applied(), true);
  for (const state of ['closed', 'live']) await ok(cafe.patch(`/adverts/${id}`, { state }));
  assert.equal(await applied(), false);
});

test('with many businesses writing at once, each change is in the very next search', async () => {
  const owners = await Promise.all([1, 2, 3, 4].map(() => newBusiness(server)));
  await Promise.all(
    owners.map(async (owner) => {
      const { id } = await publish(owner);
      for (let payPerHour = 11; payPerHour < 20; payPerHour++) {
        await ok(owner.patch(`/adverts/${id}`, { payPerHour }));
        assert.equal((await search()).items.find((job) => job.id === id).payPerHour, payPerHour);
      }
    }),
  );
});

test('searches through the API equal a brute force, with writes in between', async () => {
  const jobs = new Map();
  const rounds = fc.sample(fc.tuple(anyOffer, anyOffer, anyGrid, anyQuery, fc.nat()), {
    seed: 31,
    numRuns: 25,
  });
  const remember = ({ id, title, type, neighbourhood, payPerHour, shifts, publishedAt }) => {
    const business = { id: cafe.businessId, ownerUserId: cafe.id, name: cafe.name };
    jobs.set(id, { id, title, type, neighbourhood, payPerHour, shifts, publishedAt, business });
  };
  for (const [offer, change, availability, query, pick] of rounds) {
    remember(await publish(cafe, offer));
    const id = [...jobs.keys()][pick % jobs.size];
    remember(await ok(cafe.patch(`/adverts/${id}`, { ...change, state: pick % 5 ? 'live' : 'closed' })));
    if (pick % 5 === 0) jobs.delete(id);
    await ok(student.patch('/me/student', { availability }));

    const expected = bruteForce([...jobs.values()], query, { availability, hiddenOwners: [], appliedTo: [] });
    const asked = stringify(JSON.parse(JSON.stringify({ ...query, limit: 2 })));
    let page = await search(asked);
    assert.deepEqual([page.total, tidyFacets(page.facets)], [expected.items.length, expected.facets]);
    const items = [...page.items];
    while (page.nextCursor) {
      page = await search(`${asked}&cursor=${page.nextCursor}`);
      items.push(...page.items);
    }
    assert.deepEqual(items, expected.items);
  }
});

test('a new process loads every live advert, however many batches that takes', async () => {
  const { db } = server.context;
  const { id } = await publish(cafe);
  await sql`insert into adverts (business_id, title, type, description, pay_cents, neighbourhood, shifts, state, published_at)
    select business_id, title, type, description, pay_cents, neighbourhood, shifts, state, published_at
    from adverts, generate_series(1, 2100) where id = ${id}`.execute(db);
  const nobody = { availability: null, hiddenOwners: [], appliedTo: [] };
  const fresh = await (await openSearch(db)).find(0, { sort: 'newest', limit: 20 }, nobody);
  assert.equal(fresh.total, 2101);
  assert.deepEqual(
    fresh.itemsJson.map((json) => JSON.parse(json).id),
    (await search('sort=newest')).items.map((job) => job.id),
  );
});
