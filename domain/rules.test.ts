import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { searchAreas } from './areas';
import { payInCents } from './pay';
import { text } from './rules';
import { availabilityGrid, shiftList } from './weekRules';

test('Scenario 4: pay is read as people type it', () => {
  assert.deepEqual(
    ['9,95', '9.95', '10,2', ' 12 € ', "9'50", 100].map(payInCents),
    [995, 995, 1020, 1200, 950, 10000],
  );
  for (const typed of ['9,955', '1.000,00', 'ten', '1e1'])
    assert.throws(() => payInCents(typed), { code: 'bad_pay' });
  for (const typed of ['0,99', 0, '-5', '100.01'])
    assert.throws(() => payInCents(typed), { code: 'pay_out_of_range' });
});

test('every legal pay survives the trip through euros', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 10000 }), (cents) => payInCents(cents / 100) === cents),
    { seed: 7, numRuns: 2000 },
  );
});

test('text is trimmed, normalised and counted in code points', () => {
  assert.equal(text(6)('  Gra\u0300cia '), 'Gràcia');
  assert.equal(text(2)('😀😀'), '😀😀');
  assert.throws(() => text(2)('😀😀😀'), { code: 'too_long' });
  for (const typed of ['a\0', 'a\ud83d']) assert.throws(() => text(9)(typed), { code: 'bad_character' });
});

test('shifts may touch and end at midnight, but not overlap or cross it', () => {
  const shift = (start, end) => ({ day: 4, start, end });
  assert.deepEqual(shiftList([shift('9:00', '20:00'), shift('20:00', '00:00')]), [
    shift('09:00', '20:00'),
    shift('20:00', '24:00'),
  ]);
  assert.throws(() => shiftList([shift('22:00', '02:00')]), { field: '[0].end' });
  assert.throws(() => shiftList([shift('09:00', '12:00'), shift('11:59', '13:00')]), { field: '[1]' });
  assert.throws(() => availabilityGrid([shift('06:30', '09:00')]), { code: 'off_grid' });
});

test('the area search ignores accents, case, hyphens and articles', () => {
  const codes = (query) =>
    searchAreas(query).flatMap((group) => group.neighbourhoods.map(({ code }) => code));
  assert.deepEqual(codes('GRACIA'), ['n28', 'n29', 'n30', 'n31', 'n32']);
  for (const query of ['poble sec', 'El Poble-Sec', 'poblesec']) assert.deepEqual(codes(query), ['n11']);
  assert.deepEqual(codes('born'), ['n04']);
  assert.equal(codes('').length, 73);
});
