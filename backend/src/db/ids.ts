import { limits } from '../../../domain/limits';
import { Problem } from '../../../domain/problem';
import { type Rule, text } from '../../../domain/rules';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const isId = (input: unknown): input is string => typeof input === 'string' && UUID.test(input);

/** Ids are opaque to callers, so a malformed one is simply an id of nothing. */
export const recordId: Rule<string> = (input) => {
  const id = text(limits.shortText)(input);
  if (!isId(id)) throw new Problem('not_found');
  return id;
};
