import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestServer } from './support';
import { checkAgainstOpenApi, documentedOperations } from './support/openApi';

const routesIn = ({ stack = [] }) =>
  stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
      : routesIn(handle),
  );

test('openapi.yaml lists exactly the routes that are mounted', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const mounted = routesIn(server.app.router)
    .filter((route) => !/ \/($|(app|console)\b|\{)/.test(route))
    .map((route) => route.replace(/:(\w+)/g, '{$1}'));
  const documented = documentedOperations.map(({ method, template }) => `${method} ${template}`);
  assert.deepEqual(documented.sort(), mounted.sort());
});

test('a response with a missing or an extra field, or another status, fails the check', () => {
  const headers = { 'content-type': 'application/json' };
  const check = (status, body) => () => checkAgainstOpenApi('GET', '/me/badges', { status, headers, body });
  const badges = { messages: 1, applications: 0, verification: 0 };
  check(200, badges)();
  assert.throws(check(200, { messages: 1 }), /applications/);
  assert.throws(check(200, { ...badges, email: 'x' }), /email/);
  assert.throws(check(201, badges), /201/);
  assert.throws(check(404, { code: 'not_found' }), /message/);
});
