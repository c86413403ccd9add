import type { Problem } from '@/domain/problem';
import { type Checked, checkForm, type Rules } from '@/domain/rules';

import { useForm } from './useForm';
import { useStored } from './useStored';

/** An onboarding form, kept on the device with the step that it is on. `steps` holds each step's rules. */
export function useSetupDraft<Values extends object>(blank: Values, steps: Rules[]) {
  const form = useForm();
  const [values, setValues, update] = useStored('setupValues', blank);
  const [step, setStep] = useStored('setupStep', 0);

  function reveal(problem?: Problem) {
    const [field = ''] = problem?.field?.split(/[.[]/) ?? [];
    const holder = steps.findIndex((rules) => field in rules);
    if (holder >= 0) setStep(holder);
  }

  return {
    fields: {
      values,
      form,
      onChange: (changes: Partial<Values>) => update((current) => ({ ...current, ...changes })),
    },
    progress: { step, steps: steps.length, onStep: setStep },
    reveal,
    /** Moves on if this step is right. After the last step it gives the whole form's clean values. */
    advance<R extends Rules>(rules: R, input: object): Checked<R> | undefined {
      if (step < steps.length - 1) {
        if (form.check(steps[step] ?? {}, input)) setStep(step + 1);
        return;
      }
      const result = checkForm(rules, input);
      form.setProblems(result.ok ? [] : result.problems);
      if (result.ok) return result.value;
      reveal(result.problems[0]);
    },
    discard() {
      setValues(undefined);
      setStep(undefined);
    },
  };
}
