import { type ComponentProps, type FormEvent, useId, useState } from 'react';

import { Problem } from '../../../domain/problem';
import { type Checked, checkForm, type Rules } from '../../../domain/rules';
import { explain } from '../api';
import { useChange } from '../hooks';
import { Failure } from './Failure';
import { WriteButton } from './WriteButton';

type Props<R extends Rules> = {
  rules: R;
  fields: Record<
    keyof R,
    Pick<ComponentProps<'input'>, 'type' | 'autoComplete' | 'autoFocus'> & {
      label: string;
      multiline?: boolean;
    }
  >;
  action: string;
  danger?: boolean;
  done?: string;
  /** For a form that its owner takes away once it is saved. */
  keepsText?: boolean;
  save: (values: Checked<R>) => Promise<unknown>;
};

/** Checks with the server's own rules, and keeps what was typed until it is saved. */
export function Form<R extends Rules>({ rules, fields, action, danger, done, keepsText, save }: Props<R>) {
  const id = useId();
  const [typos, setTypos] = useState<Problem[]>([]);
  const saving = useChange(save);
  const refusal = saving.error instanceof Problem && (saving.error.field ?? '') in fields && saving.error;

  function submit(event: FormEvent<HTMLFormElement>) {
    event.preventDefault();
    const form = event.currentTarget;
    const result = checkForm(rules, Object.fromEntries(new FormData(form)));
    setTypos(result.ok ? [] : result.problems);
    if (result.ok) saving.mutate(result.value, { onSuccess: () => keepsText || form.reset() });
    else saving.reset();
  }

  return (
    <form className="stack" noValidate onSubmit={submit}>
      {Object.entries(fields).map(([name, { label, multiline, ...input }]) => {
        const Control = multiline ? 'textarea' : 'input';
        const problem = (refusal ? [refusal] : typos).find(({ field }) => field === name);
        return (
          <div key={name}>
            <label>
              {label}
              <Control
                {...input}
                onInput={() => setTypos(typos.filter((typo) => typo !== problem))}
                name={name}
                aria-invalid={!!problem}
                aria-describedby={id + name}
              />
            </label>
            <p id={id + name} className="typo" aria-live="polite">
              {problem && explain(problem)}
            </p>
          </div>
        );
      })}
      {!refusal && <Failure error={saving.error} />}
      {done && saving.isSuccess && <p role="status">{done}</p>}
      <WriteButton className={danger ? 'danger' : 'primary'}>{action}</WriteButton>
    </form>
  );
}
