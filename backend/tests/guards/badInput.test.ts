import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import fc from 'fast-check';

import { startTestServer } from '../support';
import { assembleCast, CALLERS, request } from './cast';
import { ROUTES, spellOut } from './routeTable';

const RUNS_FOR_EACH_FIELD = Number(process.env.FUZZ_RUNS ?? 12);

let server, cast;
before(async () => {
  server = await startTestServer();
  cast = await assembleCast(server);
});
after(() => server.close());

const NUMBERS = [0, -1, 1.5, 2 ** 31, 2 ** 53 - 1, 1e308, '9'.repeat(30), '1e3', '٣'];
const INSTANTS = [
  '2026-02-30T10:00:00Z',
  '2999-13-01T00:00Z',
  '9999-12-31T23:59:59-23:59',
  '0000-01-01T00:00:00Z',
];
const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\u202e',
  '👩‍👩‍👧‍👦',
  '𝅘𝅥𝅮'.repeat(60),
  "'; --",
  '%',
  '\\',
  '$1',
  '__proto__',
  'x'.repeat(3000),
];
const SHAPES = [null, true, [], [[]], [null], ['a', 'b'], {}, { toString: 1, valueOf: 1 }, { length: 1e9 }];

const cursorPiece = fc.constantFrom(...NUMBERS, ...INSTANTS, '2027-01-01T00:00:00.000Z', 'pay', randomUUID());
const oddValue = fc.oneof(
  fc.constantFrom(...NUMBERS, ...INSTANTS),
  fc.constantFrom(...TEXTS),
  fc.constantFrom(...SHAPES),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
  fc
    .array(cursorPiece, { maxLength: 4 })
    .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url')),
);

const oddHeaders = fc.dictionary(
  fc.constantFrom(
    'authorization',
    'content-type',
    'content-encoding',
    'accept-language',
    'range',
    'x-forwarded-for',
  ),
  fc.constantFrom(
    '',
    'ÿ',
    'gzip',
    'Bearer a.b.c',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
    'application/json; charset=utf-7',
    'x'.repeat(2000),
  ),
  { minKeys: 1, maxKeys: 2 },
);

/** The paths of all values in a request, with one item standing for each list. */
function slots(value, path = []) {
  if (value === null || typeof value !== 'object' || Buffer.isBuffer(value)) return [path];
  const entries = Array.isArray(value) ? Object.entries(value).slice(0, 1) : Object.entries(value);
  return [
    ...(path[0] === 'body' ? [path] : []),
    ...entries.flatMap(([key, inner]) => slots(inner, [...path, key])),
  ];
}

const replaced = (whole, [key, ...rest], value) =>
  key === undefined
    ? value
    : Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, {
        [key]: replaced(whole[key], rest, value),
      });

function assertHandled({ status, text, type }) {
  assert.ok(status < 500, `${status} ${text}`);
  if (status < 400 || type.includes('html')) return;
  const { code, message } = JSON.parse(text);
  assert.ok(code && message && !message.includes('undefined'), text);
}

/** A valid oddity can send a profile back to review, which would leave later routes refusing everything. */
async function keepVerified() {
  for (const table of ['student_profiles', 'businesses']) {
    await server.context.db.updateTable(table).set({ verification: 'verified' }).execute();
  }
}

for (const [index, [route, statuses, good = () => ({})]] of ROUTES.entries()) {
  test(`${route} takes odd input without a server error`, async () => {
    const caller = cast[CALLERS[statuses.lastIndexOf(Math.min(...statuses))]];
    const sending = (arbitrary, seed, toRequest) =>
      fc.assert(
        fc.asyncProperty(arbitrary, async (odd) => assertHandled(await request(caller, ...toRequest(odd)))),
        { seed: index * 100 + seed, numRuns: RUNS_FOR_EACH_FIELD, endOnFailure: true },
      );

    for (const [seed, slot] of slots(good(cast, caller)).entries()) {
      await sending(oddValue, seed, (odd) => spellOut(route, replaced(good(cast, caller), slot, odd)));
    }
    await sending(oddHeaders, 99, (headers) => [...spellOut(route, good(cast, caller)), headers]);
    await keepVerified();
  });
}

test('a body past the limit, or a broken address, is refused with a code', async () => {
  const { status, text } = await request(cast.otherBusiness, 'POST', '/adverts', {
    title: 'x'.repeat(200_000),
  });
  assert.deepEqual([status, JSON.parse(text).code], [413, 'too_large']);
  assert.equal((await request(cast.otherBusiness, 'GET', '/adverts/%E0%A4%A')).status, 404);
});
