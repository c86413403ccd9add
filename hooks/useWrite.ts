import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Problem } from '@/domain/problem';
import { asProblem } from '@/lib/http';
import { showProblem, withdrawRetry } from '@/lib/toast';

import { type QueryRoot, refreshQueries } from './queryKeys';
import type { Form } from './useForm';
import { useOnline } from './useOnline';

type Options<Input, Result> = {
  onDone?: (result: Result, input: Input) => unknown;
  /** Refreshed after a refusal too, which often means that the screen was out of date. */
  refresh?: QueryRoot[];
  /** Shows the server's field errors. */
  form?: Form;
  /** Return true when the screen shows this problem itself, instead of a toast. */
  onProblem?: (problem: Problem) => boolean | void;
};

/** A write that is disabled offline, and whose 5xx or timeout offers a retry. */
export function useWrite<Input = void, Result = unknown>(
  send: (input: Input) => Promise<Result>,
  { onDone, refresh = [], form, onProblem }: Options<Input, Result> = {},
) {
  const online = useOnline();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (input: Input) => send(input),
    onSuccess: (result, input) => onDone?.(result, input),
    onError: (error, input): void => {
      const problem = asProblem(error);
      if (onProblem?.(problem)) return;
      if (form && problem.field) form.setProblems([problem]);
      else showProblem(problem, () => mutate(input));
    },
    onSettled: () => void refreshQueries(...refresh),
  });
  // The offer ends when the user leaves the screen or sends again.
  useEffect(() => (isError ? withdrawRetry : undefined), [isError]);
  return { run: mutate, busy: isPending, disabled: !online };
}
