import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { startTestServer } from '../support';
import { assembleCast, CALLERS, request } from './cast';
import { ROUTES, spellOut } from './routeTable';

let server, cast;
before(async () => {
  server = await startTestServer();
  cast = await assembleCast(server);
});
after(() => server.close());

const mounted = (router) =>
  router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? mounted(handle) : [];
  });

test('the table has every mounted route, and no other', () => {
  assert.deepEqual(new Set(ROUTES.map(([route]) => route)), new Set(mounted(server.app.router)));
});

/** What this caller must not find in any answer. */
function secretsFrom(name, { student, business }) {
  if (name === 'reviewer') return [];
  return [
    student.idDocKey,
    student.studyProofKey,
    name !== 'student' && student.email,
    name !== 'business' && business.email,
  ].filter(Boolean);
}

for (const [route, statuses, good] of ROUTES) {
  test(`${route} answers ${statuses.join(' ')}`, async () => {
    const seen = {};
    for (const name of CALLERS) {
      const { status, text } = await request(cast[name], ...spellOut(route, good?.(cast, cast[name])));
      seen[name] = status;
      for (const secret of secretsFrom(name, cast))
        assert.ok(!text.includes(secret), `${name} was shown ${secret}`);
      if (/student/i.test(name)) assert.ok(!text.includes('taxId'), `${name} was shown a tax ID`);
    }
    assert.deepEqual(seen, Object.fromEntries(CALLERS.map((name, index) => [name, statuses[index]])));
  });
}
