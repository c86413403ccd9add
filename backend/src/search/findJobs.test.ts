import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { overlapPct } from '../../../domain/fit';
import { anyGrid, anyOffer, anyQuery, bruteForce, tidyFacets } from '../../../tests/support/searchOracle';
import { findJobs } from './findJobs';
import { Seating } from './seating';

const anyId = fc.integer({ min: 0, max: 399 }).map((number) => `advert-${number}`);
const anyOwner = fc.constantFrom('ana', 'biel', 'carla', 'dani');
const anyJob = fc.tuple(anyId, anyOwner, anyOffer, fc.nat(20)).map(([id, owner, offer, second]) => ({
  id,
  title: `"${id}" \\ Gràcia ☕`,
  ...offer,
  publishedAt: new Date(1e12 + second * 1000).toISOString(),
  business: { id: owner, ownerUserId: owner, name: owner },
}));
const anySeeker = fc.record({
  availability: fc.option(anyGrid, { freq: 10 }),
  hiddenOwners: fc.array(anyOwner, { maxLength: 1 }),
  appliedTo: fc.array(anyId),
});
const anyRound = fc.record({
  puts: fc.array(anyJob, { maxLength: 90, size: 'max' }),
  removals: fc.array(anyId, { maxLength: 40, size: 'max' }),
  query: anyQuery,
  seeker: anySeeker,
});

const itemsOf = ({ itemsJson }) => itemsJson.map((json) => JSON.parse(json));

test('results, order, totals, facets and pages equal a brute force, with writes in between', () => {
  const property = fc.property(fc.array(anyRound, { minLength: 6, maxLength: 6 }), (rounds) => {
    const seating = new Seating();
    const jobs = new Map();
    for (const { puts, removals, query, seeker } of rounds) {
      for (const job of puts) {
        seating.put(job);
        jobs.set(job.id, job);
      }
      for (const id of removals) {
        seating.remove(id);
        jobs.delete(id);
      }
      const expected = bruteForce([...jobs.values()], query, seeker);
      let page = findJobs(seating, query, seeker);
      assert.deepEqual(tidyFacets(JSON.parse(page.facetsJson)), expected.facets);
      const items = itemsOf(page);
      while (page.next) {
        assert.equal(page.itemsJson.length, query.limit);
        page = findJobs(seating, { ...query, after: page.next }, seeker);
        assert.notEqual(page.itemsJson.length, 0);
        items.push(...itemsOf(page));
      }
      assert.equal(page.total, expected.items.length);
      assert.deepEqual(items, expected.items);
      for (const job of items) {
        assert.equal(job.overlapPct, seeker.availability && overlapPct(job.shifts, seeker.availability));
      }
    }
  });
  fc.assert(property, { seed: 73, numRuns: 20, endOnFailure: true });
});

test('a few uncovered minutes that round to 100% pass the fit filter, and one more does not', () => {
  const seating = new Seating();
  const [job] = fc.sample(anyJob, { seed: 1, numRuns: 1 });
  seating.put({ ...job, id: 'rounds up', shifts: [{ day: 0, start: '06:57', end: '16:57' }] });
  seating.put({ ...job, id: 'rounds down', shifts: [{ day: 0, start: '06:56', end: '16:56' }] });
  const seeker = {
    availability: [{ day: 0, start: '07:00', end: '17:00' }],
    hiddenOwners: [],
    appliedTo: [],
  };
  const items = itemsOf(findJobs(seating, { fitsMe: true, sort: 'fit', limit: 20 }, seeker));
  assert.deepEqual(
    items.map(({ id }) => id),
    ['rounds up'],
  );
});
