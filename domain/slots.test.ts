import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { copyDay, isFree, paintStroke, SLOTS } from './slots';
import { WEEK_DAYS } from './week';
import { availabilityGrid } from './weekRules';

const cell = fc.record({ day: fc.nat(6), slot: fc.nat(SLOTS.length - 1) });
const strokes = fc.array(fc.tuple(cell, cell), { maxLength: 8 });
const everyCell = WEEK_DAYS.flatMap((day) => SLOTS.map((slot) => ({ day, slot })));
const between = (value, a, b) => Math.min(a, b) <= value && value <= Math.max(a, b);
const weekOf = (list) => list.reduce((week, [from, to]) => paintStroke(week, from, to), []);

test('a stroke changes its rectangle and nothing else, and leaves a week that the server accepts', () => {
  fc.assert(
    fc.property(strokes, cell, cell, (earlier, from, to) => {
      const before = weekOf(earlier);
      const after = paintStroke(before, from, to);
      for (const at of everyCell) {
        const inside = between(at.day, from.day, to.day) && between(at.slot, from.slot, to.slot);
        assert.equal(isFree(after, at), inside ? !isFree(before, from) : isFree(before, at));
      }
      if (after.length > 0) assert.deepEqual(availabilityGrid(after), after);
    }),
    { seed: 7 },
  );
});

test('copying a day replaces the target days only', () => {
  fc.assert(
    fc.property(strokes, fc.nat(6), fc.subarray([...WEEK_DAYS]), (earlier, source, targets) => {
      const before = weekOf(earlier);
      const after = copyDay(before, source, targets);
      for (const at of everyCell) {
        assert.equal(
          isFree(after, at),
          isFree(before, targets.includes(at.day) ? { ...at, day: source } : at),
        );
      }
    }),
    { seed: 7 },
  );
});
