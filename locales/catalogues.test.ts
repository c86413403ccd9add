import assert from 'node:assert/strict';
import { test } from 'node:test';

import { errors as caErrors } from './ca/errors';
import { catalogues } from './catalogues';
import { errors as enErrors } from './en/errors';
import { errors as esErrors } from './es/errors';

const errors = { en: enErrors, es: esErrors, ca: caErrors };
const flatten = (words, path = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
const wordsOf = (language) => ({ ...catalogues[language], errors: errors[language] });
const placeholders = (language) =>
  Object.fromEntries(
    flatten(wordsOf(language)).map(([key, value]) => [
      key,
      [...new Set(value.match(/%\{\w+\}|\{\{\w+\}\}/g))].sort(),
    ]),
  );

for (const language of ['es', 'ca']) {
  test(`${language} has every English key, with the same placeholders`, () => {
    assert.deepEqual(placeholders(language), placeholders('en'));
  });

  test(`no part of ${language} is left in English`, () => {
    for (const [part, words] of Object.entries(wordsOf(language)))
      assert.notDeepEqual(words, wordsOf('en')[part], part);
  });
}
