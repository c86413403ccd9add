import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { findClashes, fitByDay, overlapPct } from './fit';
import { mergeRanges, toClock, toMinutes } from './week';

const ranges = (step, from) =>
  fc.array(
    fc
      .tuple(
        fc.nat(2),
        fc.integer({ min: from / step, max: 1440 / step - 1 }),
        fc.integer({ min: 1, max: 420 / step }),
      )
      .map(([day, start, length]) => ({
        day,
        start: toClock(start * step),
        end: toClock(Math.min(1440, (start + length) * step)),
      })),
    { minLength: 1, maxLength: 8 },
  );
const minutesOf = (list) =>
  new Set(
    list.flatMap(({ day, start, end }) =>
      Array.from({ length: toMinutes(end) - toMinutes(start) }, (_, n) => day * 1440 + toMinutes(start) + n),
    ),
  );

test('the fit and the clashes agree with counting minute by minute', () => {
  fc.assert(
    fc.property(ranges(1, 0).map(mergeRanges), ranges(30, 420), (shifts, availability) => {
      const free = minutesOf(availability);
      const worked = [...minutesOf(shifts)];
      const uncovered = worked.filter((minute) => !free.has(minute));
      assert.deepEqual([...minutesOf(findClashes(shifts, availability))], uncovered);
      assert.equal(
        overlapPct(shifts, availability),
        Math.round(((worked.length - uncovered.length) * 100) / worked.length),
      );
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('merging keeps every minute and leaves no ranges that touch', () => {
  fc.assert(
    fc.property(ranges(30, 420), (list) => {
      const merged = mergeRanges(list);
      assert.deepEqual(minutesOf(merged), minutesOf(list));
      assert.ok(
        merged.slice(1).every((range, n) => range.day > merged[n].day || range.start > merged[n].end),
      );
    }),
    { seed: 7 },
  );
});

test('a clash shows even when the percentage rounds to 100', () => {
  const shifts = [{ day: 0, start: '06:59', end: '20:00' }];
  const free = [{ day: 0, start: '07:00', end: '24:00' }];
  assert.equal(overlapPct(shifts, free), 100);
  assert.equal(fitByDay(shifts, free)[0], 'clash');
});
