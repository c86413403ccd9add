import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Problem } from './problem';
import { taxId } from './taxId';
// Invented IDs, typed as people type them.
import cases from './taxId.cases.json';

for (const { input, valid, normalised } of cases) {
  test(`tax ID ${JSON.stringify(input)} is ${valid ? normalised : 'refused'}`, () => {
    if (valid) assert.equal(taxId(input), normalised);
    else assert.throws(() => taxId(input), Problem);
  });
}
