import type { Request } from 'express';
import { body } from 'express-validator';

import { Problem } from '../../../domain/problem';
import { checkAt, type Checked, type Rules } from '../../../domain/rules';
import { isId } from '../db/ids';

/** The clean values of `req.body` or `req.query`, and no other fields. Throws the first field's problem. */
export async function validate<R extends Rules>(input: unknown, rules: R): Promise<Checked<R>> {
  if (Array.isArray(input)) throw new Problem('invalid', undefined, { variant: 'json' });
  const request = { body: input ?? {} };
  const values: Record<string, unknown> = {};
  for (const [name, rule] of Object.entries(rules)) {
    const chain = body(name).customSanitizer((value) => (values[name] = checkAt(name, rule, value)));
    await chain.run(request, { dryRun: true });
  }
  return values as Checked<R>;
}

export function idParam(req: Request, name = 'id') {
  const id = req.params[name];
  if (!isId(id)) throw new Problem('not_found');
  return id;
}
