/** Every error code, with the HTTP status that carries it. `locales/<language>/errors.ts` has the words. */
export const problemStatus = {
  invalid: 400,
  required: 400,
  too_long: 400,
  too_short: 400,
  too_many: 400,
  bad_character: 400,
  bad_email: 400,
  bad_tax_id: 400,
  bad_pay: 400,
  pay_out_of_range: 400,
  bad_time: 400,
  end_not_after_start: 400,
  shifts_overlap: 400,
  no_shifts: 400,
  off_grid: 400,
  no_availability: 400,
  from_after_to: 400,
  not_in_future: 400,
  no_such_time: 400,
  bad_cursor: 400,
  file_expired: 400,
  documents_needed: 400,
  wrong_password: 400,
  link_expired: 400,
  too_many_adverts: 400,
  unauthenticated: 401,
  bad_credentials: 401,
  forbidden: 403,
  not_verified: 403,
  suspended: 403,
  not_found: 404,
  email_taken: 409,
  role_fixed: 409,
  already_applied: 409,
  advert_closed: 409,
  advert_changed: 409,
  illegal_move: 409,
  stale_review: 409,
  last_reviewer: 409,
  thread_readonly: 409,
  too_large: 413,
  wrong_file_type: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ProblemCode = keyof typeof problemStatus;

/** Values for the message's `%{placeholders}`. `variant` picks the wording `<code>_<variant>`. */
export type ProblemParams = Record<string, string | number> & { variant?: string };

export type ProblemBody = { code: ProblemCode; field?: string; message: string; params?: ProblemParams };

/** A refusal that the user can act on, raised alike by forms and by the server. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly field?: string,
    readonly params?: ProblemParams,
  ) {
    super(field ? `${code} (${field})` : code);
  }

  /** The same problem, seen from the object or list that holds the value at `path`. */
  under(path: string): Problem {
    const separator = !this.field || this.field.startsWith('[') ? '' : '.';
    return new Problem(this.code, `${path}${separator}${this.field ?? ''}`, this.params);
  }
}
