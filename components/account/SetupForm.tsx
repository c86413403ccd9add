import type { ComponentType, ReactNode } from 'react';

import type { Me } from '@/domain/api/accounts';
import type { Problem } from '@/domain/problem';
import { type Checked, checkForm, type Rules } from '@/domain/rules';
import { updateMe } from '@/hooks/updateMe';
import { useForm } from '@/hooks/useForm';
import { useStored } from '@/hooks/useStored';
import { useWrite } from '@/hooks/useWrite';
import { useT } from '@/lib/i18n';
import { showDone } from '@/lib/toast';

import type { FieldsProps } from './formParts';
import { SetupStep, StepHeading, type StepName } from './SetupStep';

export type PageProps<Values> = FieldsProps<Values> & { heading: ReactNode };

/** `Fields` go under the step's heading. A `Page` scrolls by itself, and places the heading. */
export type Step<Values> = { name: StepName; rules: Rules } & (
  { Fields: ComponentType<FieldsProps<Values>> } | { Page: ComponentType<PageProps<Values>> }
);

type Props<Values, R extends Rules> = {
  blank: Values;
  steps: [Step<Values>, ...Step<Values>[]];
  /** The rules of the whole form. */
  rules: R;
  /** Turns the values into what the rules check. */
  toInput?: (values: Values) => object;
  send: (input: Checked<R>) => Promise<Partial<Me>>;
};

/** An onboarding form, kept on the device with the step that it is on. */
export function SetupForm<Values extends object, R extends Rules>(props: Props<Values, R>) {
  const { blank, steps, rules, toInput, send } = props;
  const t = useT();
  const form = useForm();
  const [values, setValues, update] = useStored('setupValues', blank);
  const [step, setStep] = useStored('setupStep', 0);
  const current = steps[step] ?? steps[0];
  const onChange = (changes: object) => update((typed) => ({ ...typed, ...changes }));

  function reveal(problem?: Problem) {
    const [field = ''] = problem?.field?.split(/[.[]/) ?? [];
    const holder = steps.findIndex((candidate) => field in candidate.rules);
    if (holder >= 0) setStep(holder);
    // A file that the server no longer has must be picked again.
    if (steps[holder]?.name === 'documents') onChange({ [field]: undefined });
  }

  const submit = useWrite(send, {
    form,
    onProblem: reveal,
    onDone: (profile) => {
      updateMe(profile);
      showDone(t('account.submitted'));
      setValues(undefined);
      setStep(undefined);
    },
  });

  function next() {
    const input = toInput?.(values) ?? values;
    if (step < steps.length - 1) {
      if (form.check(current.rules, input)) setStep(step + 1);
      return;
    }
    const result = checkForm(rules, input);
    form.setProblems(result.ok ? [] : result.problems);
    if (result.ok) submit.run(result.value);
    else reveal(result.problems[0]);
  }

  const heading = <StepHeading name={current.name} step={step} steps={steps.length} />;
  const fields = { values, form, onChange };
  return (
    <SetupStep
      scroll={'Fields' in current}
      step={step}
      steps={steps.length}
      busy={submit.busy}
      onStep={setStep}
      onNext={next}
    >
      {'Fields' in current ? (
        <>
          {heading}
          <current.Fields {...fields} />
        </>
      ) : (
        <current.Page {...fields} heading={heading} />
      )}
    </SetupStep>
  );
}
