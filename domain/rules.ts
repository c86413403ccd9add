import { Problem } from './problem';

/** Turns raw input into a clean value, or throws a `Problem`. */
export type Rule<T> = (input: unknown) => T;
export type Rules = Record<string, Rule<unknown>>;
export type Checked<R extends Rules> = { [K in keyof R]: ReturnType<R[K]> };

export const cleanText = (text: string) => text.replace(/\r\n/g, '\n').trim().normalize('NFC');

export const textLength = (text: string) => Array.from(cleanText(text)).length;

/** Drops the marks that copying from a contact card, a chat or a PDF leaves in a code or a number. */
export const withoutInvisibles = (text: string) => text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');

const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;

const isBlank = (input: unknown) => input == null || (typeof input === 'string' && !VISIBLE.test(input));

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const text =
  (max: number): Rule<string> =>
  (input) => {
    if (isBlank(input)) throw new Problem('required');
    if (typeof input !== 'string') throw new Problem('invalid');
    if (UNSTORABLE.test(input)) throw new Problem('bad_character');
    const clean = cleanText(input);
    if (clean.length > max && textLength(clean) > max) throw new Problem('too_long', undefined, { max });
    return clean;
  };

export const oneOf =
  <T extends string>(choices: readonly T[]): Rule<T> =>
  (input) => {
    if (isBlank(input)) throw new Problem('required');
    const choice = choices.find((candidate) => candidate === input);
    if (choice === undefined) throw new Problem('invalid');
    return choice;
  };

/** Takes digits too, since a query string has no numbers. */
export const integer =
  (min: number, max: number): Rule<number> =>
  (input) => {
    if (isBlank(input)) throw new Problem('required');
    const value = typeof input === 'string' && /^\d+$/.test(input) ? Number(input) : input;
    if (typeof value !== 'number' || !Number.isInteger(value) || value < min || value > max) {
      throw new Problem('invalid');
    }
    return value;
  };

export const flag: Rule<boolean> = (input) => {
  if (input === true || input === 'true') return true;
  if (input === false || input === 'false') return false;
  throw new Problem('invalid');
};

/** Left out stays `undefined`: "do not change this". */
export const optional =
  <T>(rule: Rule<T>): Rule<T | undefined> =>
  (input) =>
    input === undefined ? undefined : rule(input);

/** Left out, null or blank becomes `null`: "there is none". */
export const nullable =
  <T>(rule: Rule<T>): Rule<T | null> =>
  (input) =>
    isBlank(input) ? null : rule(input);

export function allOptional<R extends Rules>(rules: R) {
  const entries = Object.entries(rules).map(([name, rule]) => [name, optional(rule)]);
  return Object.fromEntries(entries) as { [K in keyof R]: Rule<ReturnType<R[K]> | undefined> };
}

export function checkAt<T>(path: string, rule: Rule<T>, input: unknown): T {
  try {
    return rule(input);
  } catch (error) {
    throw error instanceof Problem ? error.under(path) : error;
  }
}

export const listOf =
  <T>(rule: Rule<T>, max: number): Rule<T[]> =>
  (input) => {
    if (!Array.isArray(input)) throw new Problem(input == null ? 'required' : 'invalid');
    if (input.length > max) throw new Problem('too_many', undefined, { max });
    return input.map((item, index) => checkAt(`[${index}]`, rule, item));
  };

/** A query parameter given once or several times. Repeated values count once. */
export const repeatable =
  <T>(rule: Rule<T>): Rule<T[]> =>
  (input) => [...new Set([input].flat().map(rule))];

export const objectOf =
  <R extends Rules>(rules: R): Rule<Checked<R>> =>
  (input) => {
    if (input == null) throw new Problem('required');
    if (typeof input !== 'object' || Array.isArray(input)) throw new Problem('invalid');
    const result = checkForm(rules, input);
    if (!result.ok) throw result.problems[0];
    return result.value;
  };

export type FormResult<R extends Rules> =
  { ok: true; value: Checked<R> } | { ok: false; problems: Problem[] };

/** Checks every field, so that a form can show all of its errors at once. */
export function checkForm<R extends Rules>(rules: R, input: object): FormResult<R> {
  const value: Record<string, unknown> = {};
  const problems: Problem[] = [];
  for (const [name, rule] of Object.entries(rules)) {
    try {
      value[name] = checkAt(name, rule, (input as Record<string, unknown>)[name]);
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      problems.push(error);
    }
  }
  return problems.length > 0 ? { ok: false, problems } : { ok: true, value: value as Checked<R> };
}
