import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { signUpRules } from './accountRules';
import { searchAreas } from './areas';
import { payInCents } from './pay';
import { text } from './rules';
import { taxId } from './taxId';
import { availabilityGrid, shiftList } from './weekRules';

test('Scenario 4: pay is read as people type it', () => {
  assert.deepEqual(
    ['9,95', '9.95', '10,2', ' 12 € ', "9'50", 100].map(payInCents),
    [995, 995, 1020, 1200, 950, 10000],
  );
  for (const typed of ['10´50', 'EUR 10.5', '10,50 €/hora', '\u200e10,50'])
    assert.equal(payInCents(typed), 1050);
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

test('invisible characters are no text, and no part of a tax ID or an email', () => {
  for (const typed of ['\u200b', ' \u3164 ']) assert.throws(() => text(9)(typed), { code: 'required' });
  assert.equal(text(9)('👩\u200d🍳'), '👩\u200d🍳');
  assert.equal(taxId('\u202aB12345674\u202c'), 'B12345674');
  assert.throws(() => signUpRules.email('\u202aaina@ub.edu'), { code: 'bad_character' });
});

test('a new email is refused with what was pasted or slipped in around it', () => {
  for (const typed of ['a@ub.edu,', '<a@ub.edu>', 'mailto:a@ub.edu', 'a..b@ub.edu', 'a.@ub.edu', 'a@ub.edu!'])
    assert.throws(() => signUpRules.email(typed), { code: 'bad_email' });
  for (const typed of ["o'neil+jobs@alumnes.ub.edu", 'núria_2@correu.cat'])
    assert.equal(signUpRules.email(typed), typed);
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
  assert.deepEqual(codes('barrio de Gracia'), codes('gracia'));
  assert.deepEqual(codes('St. Antoni'), ['n10']);
  assert.deepEqual(codes('izquierda del ensanche'), ['n08', 'n09']);
  assert.deepEqual(codes('Грасия'), []);
  assert.equal(codes('').length, 73);
});
