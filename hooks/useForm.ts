import { useState } from 'react';

import type { Problem } from '@/domain/problem';
import { type Checked, checkForm, type Rules } from '@/domain/rules';
import { useT } from '@/lib/i18n';

const isWithin = (path: string | undefined, field: string) =>
  path === field || !!path?.startsWith(`${field}.`) || !!path?.startsWith(`${field}[`);

/** A form's field errors, from the domain's rules or from the server. The values stay with the caller. */
export function useForm() {
  const t = useT();
  const [problems, setProblems] = useState<Problem[]>([]);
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
    clear: (field: string) => setProblems((all) => all.filter((problem) => !isWithin(problem.field, field))),
  };
}

export type Form = ReturnType<typeof useForm>;
