import type { Form } from '@/hooks/useForm';

/** What onboarding and the edit screens give to the groups of fields that they share. */
export type FieldsProps<Values> = {
  values: Values;
  form: Form;
  onChange: (changes: Partial<Values>) => void;
};

export function bindFields<Values>({ values, form, onChange }: FieldsProps<Values>) {
  function set<Field extends keyof Values & string>(field: Field, value: Values[Field]) {
    const changes: Partial<Values> = {};
    changes[field] = value;
    onChange(changes);
    form.clear(field);
  }
  const choice = <Field extends keyof Values & string>(field: Field) => ({
    value: values[field],
    error: form.error(field),
    onChange: (value: Values[Field]) => set(field, value),
  });
  function typed<Field extends keyof Values & string>(field: Field) {
    const { onChange: onChangeText, ...state } = choice(field);
    return { ...state, onChangeText };
  }
  return { set, choice, typed };
}
