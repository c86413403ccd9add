// The package's index would put every country's numbers into the app.
import { validate } from 'stdnum/lib/cjs/es/nif.js';

import { limits } from './limits';
import { Problem } from './problem';
import { type Rule, text, withoutInvisibles } from './rules';

/** A Spanish NIF, NIE or company tax ID, to its nine plain characters. */
export const taxId: Rule<string> = (input) => {
  const result = validate(withoutInvisibles(text(limits.shortText)(input)).replace(/\s/g, ''));
  if (!result.isValid) throw new Problem('bad_tax_id');
  return result.compact;
};
