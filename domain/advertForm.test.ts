import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  checkAdvertForm,
  countCompleted,
  EMPTY_SHIFT_ROW,
  isBelowReference,
  toAdvertForm,
} from './advertForm';
import { fromShiftRows, toShiftRows } from './shiftRows';
import { advertTemplates } from './templates';
import { readTypedClock } from './typedClock';
import { inWeekOrder, toClock } from './week';

const mornings = { days: [0, 2, 4], start: '08:00', end: '12:00' };
const filled = {
  title: 'Barista',
  type: 'cafe' as const,
  description: 'Coffee.',
  payPerHour: '9,95',
  neighbourhood: 'n31',
  shifts: [mornings],
  questions: [],
};

function faults(changes: object) {
  const result = checkAdvertForm({ ...filled, ...changes }, 'live');
  return result.ok ? [] : result.problems.map(({ field, code }) => `${field} ${code}`);
}

test('a row becomes one shift a day, and untouched rows and questions are left out', () => {
  const result = checkAdvertForm(
    { ...filled, shifts: [EMPTY_SHIFT_ROW, mornings], questions: [' ', 'Why?'] },
    'live',
  );
  assert.ok(result.ok);
  assert.deepEqual(
    result.body.shifts.map(({ day }) => day),
    [0, 2, 4],
  );
  assert.deepEqual(result.body.questions, ['Why?']);
  assert.equal(result.body.payPerHour, 9.95);
});

test('errors name the row or question that the owner sees', () => {
  const second = (row: object) => faults({ shifts: [mornings, row] });
  assert.deepEqual(second({ days: [5], start: '22:00', end: '02:00' }), [
    'shifts[1].end end_not_after_start',
  ]);
  assert.deepEqual(second({ days: [1, 2], start: '11:00', end: '13:00' }), ['shifts[1] shifts_overlap']);
  assert.deepEqual(second({ days: [], start: '11:00', end: '13:00' }), ['shifts[1].days required']);
  assert.deepEqual(faults({ questions: ['', 'x'.repeat(201)] }), ['questions[1] too_long']);
});

test('an empty form saves as a draft, but does not publish', () => {
  const empty = toAdvertForm({});
  assert.ok(checkAdvertForm(empty, 'draft').ok);
  assert.equal(checkAdvertForm(empty, 'live').ok, false);
  assert.deepEqual([countCompleted(empty), countCompleted(filled)], [0, 6]);
});

test('only valid pay under the reference warns', () => {
  const warned = ['9,54', '9.55', '0', '', 'abc'].map((pay) => isBelowReference(pay, 9.55));
  assert.deepEqual(warned, [true, false, false, false, false]);
});

test('grouping shifts into rows loses and invents none', () => {
  const starts = fc.uniqueArray(fc.tuple(fc.nat(6), fc.nat(22)), { selector: String });
  fc.assert(
    fc.property(starts, (pairs) => {
      const shifts = pairs.map(([day, hour]) => ({
        day,
        start: toClock(hour * 60),
        end: toClock(hour * 60 + 30 + (day % 2)),
      }));
      assert.deepEqual(fromShiftRows(toShiftRows(shifts)).sort(inWeekOrder), shifts.sort(inWeekOrder));
    }),
    { seed: 7 },
  );
});

test('every template but Blank publishes once it has pay, a place and a shift', () => {
  for (const language of ['en', 'es', 'ca'] as const) {
    const templates = advertTemplates(language);
    assert.equal(templates.length, 8);
    for (const template of templates) {
      assert.equal(faults(template).length, template.id === 'blank' ? 3 : 0, `${language} ${template.id}`);
    }
  }
});

test('times are read as people type them', () => {
  const typed = [
    '9',
    '12',
    '930',
    '1230',
    '9.30',
    '9,30',
    ' 09:30 ',
    '9h',
    '24:00',
    '24:30',
    '9:75',
    '9:3',
    'x',
  ];
  const read = [
    '09:00',
    '12:00',
    '09:30',
    '12:30',
    '09:30',
    '09:30',
    '09:30',
    '09:00',
    '24:00',
    null,
    null,
    null,
    null,
  ];
  assert.deepEqual(typed.map(readTypedClock), read);
});
