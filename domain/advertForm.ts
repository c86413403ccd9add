import { draftAdvertRules, publishedAdvertRules } from './advertRules';
import type { OwnAdvert } from './api/adverts';
import type { JobType } from './jobTypes';
import { centsToEuros, payInCents } from './pay';
import { Problem } from './problem';
import { checkForm } from './rules';
import { fromShiftRows, rowOfShift, type ShiftRow, toShiftRows } from './shiftRows';
import type { AdvertState } from './statuses';

/** An advert as it is typed. */
export type AdvertForm = {
  title: string;
  type: JobType | null;
  description: string;
  payPerHour: string;
  neighbourhood: string | null;
  shifts: ShiftRow[];
  questions: string[];
};

export type AdvertBody = Pick<OwnAdvert, keyof AdvertForm | 'state'>;

export const EMPTY_SHIFT_ROW: ShiftRow = { days: [], start: '', end: '' };

export const REQUIRED_TO_PUBLISH = [
  'title',
  'type',
  'description',
  'payPerHour',
  'neighbourhood',
  'shifts',
] as const;

export const toAdvertForm = (advert: Partial<OwnAdvert>): AdvertForm => ({
  title: advert.title ?? '',
  type: advert.type ?? null,
  description: advert.description ?? '',
  payPerHour: advert.payPerHour?.toFixed(2) ?? '',
  neighbourhood: advert.neighbourhood ?? null,
  shifts: advert.shifts?.length ? toShiftRows(advert.shifts) : [EMPTY_SHIFT_ROW],
  questions: advert.questions ?? [],
});

/** Problems name the form's own rows, such as `shifts[1].end`, and not the shifts that they expand to. */
export function checkAdvertForm(
  form: AdvertForm,
  state: AdvertState,
): { ok: true; body: AdvertBody } | { ok: false; problems: Problem[] } {
  const asked = form.questions.flatMap((question, index) => (question.trim() ? [index] : []));
  const rules: typeof draftAdvertRules = state === 'draft' ? draftAdvertRules : publishedAdvertRules;
  const result = checkForm(rules, {
    ...form,
    shifts: fromShiftRows(form.shifts),
    questions: asked.map((index) => form.questions[index]),
  });
  const dayless = form.shifts.flatMap(({ days, start, end }, row) =>
    days.length === 0 && (start || end) ? [new Problem('required', `shifts[${row}].days`)] : [],
  );
  if (result.ok && dayless.length === 0) {
    const cents = result.value.payPerHour;
    return { ok: true, body: { ...result.value, payPerHour: cents && centsToEuros(cents), state } };
  }
  const inFormTerms = ({ code, field, params }: Problem) =>
    new Problem(
      code,
      field?.replace(/^(shifts|questions)\[(\d+)\]/, (_, list: string, index: string) =>
        list === 'shifts'
          ? `shifts[${rowOfShift(form.shifts, Number(index))}]`
          : `questions[${asked[Number(index)]}]`,
      ),
      params,
    );
  return { ok: false, problems: [...(result.ok ? [] : result.problems.map(inFormTerms)), ...dayless] };
}

export function countCompleted(form: AdvertForm): number {
  const result = checkAdvertForm(form, 'live');
  const problems = result.ok ? [] : result.problems;
  return REQUIRED_TO_PUBLISH.filter((name) => !problems.some(({ field }) => field?.startsWith(name))).length;
}

export function isBelowReference(typedPay: string, referenceEuros: number): boolean {
  const result = checkForm({ cents: payInCents }, { cents: typedPay });
  return result.ok && centsToEuros(result.value.cents) < referenceEuros;
}
