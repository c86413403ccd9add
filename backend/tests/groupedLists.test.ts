import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { STATUS_GROUPS, STATUSES } from '../../domain/statuses';
import { newBusiness, ok, refused, startTestServer } from './support';
import { advertBody } from './support/adverts';
import { applicationAt, newPair } from './support/hiring';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

async function allIds(user, path, cursor = '') {
  const { items, nextCursor } = await ok(user.get(`${path}&limit=3${cursor}`));
  const rest = nextCursor ? await allIds(user, path, `&cursor=${nextCursor}`) : [];
  return [...items.map(({ id }) => id), ...rest];
}

const grouped = (newestFirst, field, groups) =>
  groups.flatMap((group) => newestFirst.filter((item) => item[field] === group).map(({ id }) => id));

test('applications page by status, newest first within each', async () => {
  const pair = await newPair(server);
  const made = [];
  for (const status of [...STATUSES, ...STATUSES]) made.unshift(await applicationAt(pair, status));
  for (const user of [pair.student, pair.business]) {
    assert.deepEqual(await allIds(user, '/applications?sort=status'), grouped(made, 'status', STATUS_GROUPS));
  }
  assert.deepEqual(
    await allIds(pair.business, '/applications?sort=status&status[]=hired&status[]=trial'),
    grouped(made, 'status', ['trial', 'hired']),
  );
  const { nextCursor } = await ok(pair.student.get('/applications?limit=1'));
  await refused(
    pair.student.get(`/applications?sort=status&cursor=${nextCursor}`),
    400,
    'bad_cursor',
    'cursor',
  );
});

test('a business’s adverts page by state, newest first within each', async () => {
  const business = await newBusiness(server);
  for (const state of ['live', 'draft', 'closed', 'draft', 'live', 'closed', 'live']) {
    const { id } = await ok(business.post('/adverts', advertBody()));
    if (state !== 'draft') await ok(business.patch(`/adverts/${id}`, { state: 'live' }));
    await ok(business.patch(`/adverts/${id}`, { state }));
  }
  const { items } = await ok(business.get('/me/adverts'));
  assert.deepEqual(
    await allIds(business, '/me/adverts?sort=state'),
    grouped(items, 'state', ['draft', 'live', 'closed']),
  );
});
