import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fromCityTime, nextShifts, toCityTime } from './cityTime';

test('an instant reads as Barcelona time, with Monday as day 0', () => {
  assert.deepEqual(toCityTime('2027-01-10T23:30:00Z'), { date: '2027-01-11', time: '00:30', day: 0 });
  assert.deepEqual(toCityTime('2027-07-04T08:00:00Z'), { date: '2027-07-04', time: '10:00', day: 6 });
});

test('clock changes skip an hour in spring and repeat one in autumn', () => {
  assert.equal(fromCityTime('2027-03-28', '02:30'), null);
  assert.equal(fromCityTime('2027-03-28', '03:30').toISOString(), '2027-03-28T01:30:00.000Z');
  assert.equal(fromCityTime('2027-10-31', '02:30').toISOString(), '2027-10-31T00:30:00.000Z');
  assert.equal(fromCityTime('2027-02-30', '10:00'), null);
});

test('a shift that has started today comes last', () => {
  const shifts = [
    { day: 2, start: '09:00', end: '13:00' },
    { day: 2, start: '18:00', end: '20:00' },
    { day: 0, start: '09:00', end: '13:00' },
  ];
  assert.deepEqual(
    nextShifts(shifts, { date: '2027-01-06', time: '10:00', day: 2 }).map((shift) => shift.daysAhead),
    [0, 5, 7],
  );
});
