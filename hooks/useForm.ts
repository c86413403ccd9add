import { useState } from 'react';

import type { Problem } from '@/domain/problem';
import { type Checked, checkForm, type Rules } from '@/domain/rules';
import { useT } from '@/lib/i18n';
import { observable } from '@/lib/observable';
import { withdrawRetry } from '@/lib/toast';

/** Rises each time that a form is refused. */
export const refusals = observable(0);

const isWithin = (path: string | undefined, field: string) =>
  path === field || !!path?.startsWith(`${field}.`) || !!path?.startsWith(`${field}[`);

/** A form's field errors, from the domain's rules or from the server. The values stay with the caller. */
export function useForm() {
  const t = useT();
  const [problems, show] = useState<Problem[]>([]);
  const setProblems = (found: Problem[]) => {
    show(found);
    if (found.length > 0) refusals.set(refusals.get() + 1);
  };
  const keep = (stillHolds: (problem: Problem) => boolean) => {
    // A retry would send what was typed before this edit.
    withdrawRetry();
    show((all) => all.filter(stillHolds));
  };
  return {
    problems,
    setProblems,
    /** The clean values, or null once the errors are on show. */
    check<R extends Rules>(rules: R, values: object): Checked<R> | null {
      const result = checkForm(rules, values);
      setProblems(result.ok ? [] : result.problems);
      return result.ok ? result.value : null;
    },
    /** The error at this path or under it: `shifts[0]` also finds `shifts[0].end`. */
    error(field: string) {
      const problem = problems.find((candidate) => isWithin(candidate.field, field));
      return problem && t.problem(problem);
    },
    /** After an edit, call one of these two. */
    keep,
    clear: (field: string) => keep((problem) => !isWithin(problem.field, field)),
  };
}

export type Form = ReturnType<typeof useForm>;
