import assert from 'node:assert/strict';
import { test } from 'node:test';

import { watchForMissedEvents } from './missedEvents';

/** Each beat lists the batch numbers that arrive before its sweep. Returns the beats that report a loss. */
function lossesIn(beats, watch = watchForMissedEvents()) {
  return beats.flatMap((numbers, beat) => {
    for (const number of numbers) watch.hear('peer', number);
    return watch.sweep() ? [beat] : [];
  });
}

const silence = (beats) => Array(beats).fill([]);

test('batches that overtake each other are no loss', () => {
  assert.deepEqual(lossesIn([[41], [43], [42, 44], [45]]), []);
});

test('a skipped batch is reported once', () => {
  assert.deepEqual(lossesIn([[1], [3], [4], [5], [6]]), [2]);
});

test('a peer that falls silent is a loss, unless it said goodbye', () => {
  assert.equal(lossesIn([[1], ...silence(30)]).length, 1);
  const watch = watchForMissedEvents();
  watch.hear('peer', 1);
  watch.forget('peer');
  assert.deepEqual(lossesIn(silence(30), watch), []);
});

test('a peer that is first heard late is a loss, unless that is its first batch', () => {
  assert.deepEqual(lossesIn([...silence(8), [1], [2], [3]]), []);
  assert.deepEqual(lossesIn([...silence(8), [5], [6], [7]]), [9]);
});
