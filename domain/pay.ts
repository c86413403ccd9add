import { limits } from './limits';
import { Problem } from './problem';
import { type Rule, text, withoutInvisibles } from './rules';

// Spanish and Catalan writers also mark decimals with an apostrophe: 9'50.
const TYPED_EUROS =
  /^(?:€|eur)?\s*(-?\d+)(?:[.,'’´](\d{0,2}))?\s*(?:€|eur|euros?)?\s*(?:\/\s*(?:h|hr|hour|hora))?$/i;

/** Euros an hour, as a number or as typed, to integer cents. */
export const payInCents: Rule<number> = (input) => {
  const typed = text(limits.shortText)(typeof input === 'number' ? String(input) : input);
  const match = TYPED_EUROS.exec(withoutInvisibles(typed));
  if (!match) throw new Problem('bad_pay');
  const cents = Number(match[1]) * 100 + Number((match[2] ?? '').padEnd(2, '0'));
  if (cents < limits.payMinCents || cents > limits.payMaxCents) throw new Problem('pay_out_of_range');
  return cents;
};

export const centsToEuros = (cents: number) => cents / 100;

export const weeklyPay = (payPerHour: number, minutes: number) =>
  centsToEuros(Math.round((Math.round(payPerHour * 100) * minutes) / 60));
