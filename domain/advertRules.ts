import { neighbourhoodCode } from './areas';
import { JOB_TYPES } from './jobTypes';
import { limits } from './limits';
import { payInCents } from './pay';
import { Problem } from './problem';
import { listOf, nullable, oneOf, type Rule, text } from './rules';
import type { WeekRange } from './week';
import { shiftList } from './weekRules';

export const questionList: Rule<string[]> = (input) =>
  listOf(text(limits.shortText), limits.questions)(input ?? []);

const anyShifts: Rule<WeekRange[]> = (input) => shiftList(input ?? []);

const someShifts: Rule<WeekRange[]> = (input) => {
  const shifts = anyShifts(input);
  if (shifts.length === 0) throw new Problem('no_shifts');
  return shifts;
};

/** What a live or closed advert needs. `payPerHour` goes in as euros and comes out as cents. */
export const publishedAdvertRules = {
  title: text(limits.title),
  type: oneOf(JOB_TYPES),
  description: text(limits.description),
  payPerHour: payInCents,
  neighbourhood: neighbourhoodCode,
  shifts: someShifts,
  questions: questionList,
};

/** A draft may be incomplete, but what it has must be valid. */
export const draftAdvertRules = {
  title: nullable(publishedAdvertRules.title),
  type: nullable(publishedAdvertRules.type),
  description: nullable(publishedAdvertRules.description),
  payPerHour: nullable(payInCents),
  neighbourhood: nullable(neighbourhoodCode),
  shifts: anyShifts,
  questions: questionList,
};
