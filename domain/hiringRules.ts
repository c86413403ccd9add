import { limits } from './limits';
import { Problem } from './problem';
import { checkAt, listOf, nullable, oneOf, type Rule, text } from './rules';

/** One non-blank answer for each question. */
export const answersTo =
  (questions: readonly string[]): Rule<string[]> =>
  (input) => {
    const answers = listOf((answer) => answer, questions.length)(input ?? []);
    return questions.map((_, index) => checkAt(`[${index}]`, text(limits.answer), answers[index]));
  };

const ZONED_INSTANT = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

const futureInstant: Rule<string> = (input) => {
  const [typed, date] = ZONED_INSTANT.exec(text(limits.shortText)(input)) ?? [];
  const at = new Date(typed ?? NaN);
  // Date rolls 30 February over into March instead of refusing it.
  if (
    !date ||
    Number.isNaN(at.getTime()) ||
    at.getUTCFullYear() > 9999 ||
    !new Date(date).toISOString().startsWith(date)
  ) {
    throw new Problem('invalid');
  }
  if (at.getTime() <= Date.now()) throw new Problem('not_in_future');
  return at.toISOString();
};

export const appointmentRules = { at: futureInstant, place: text(limits.shortText) };

export const messageText = text(limits.message);

export const REPORT_REASONS = ['spam', 'harassment', 'fake', 'unsafe', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportRules = { reason: oneOf(REPORT_REASONS), note: nullable(text(limits.note)) };
