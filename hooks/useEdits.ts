import { useState } from 'react';

import { cleanText } from '@/domain/rules';

import { useForm } from './useForm';

/** Unsaved changes laid over a saved record. */
export function useEdits<Values extends object>(original: Values) {
  const form = useForm();
  const [edits, setEdits] = useState<Partial<Values>>({});
  const [saved, setSaved] = useState(false);
  const changed = (Object.keys(edits) as (keyof Values)[]).filter((field) => {
    const value = edits[field];
    return (typeof value === 'string' ? cleanText(value) : value) !== original[field];
  });
  return {
    fields: {
      values: { ...original, ...edits },
      form,
      onChange: (changes: Partial<Values>) => setEdits((current) => ({ ...current, ...changes })),
    },
    state: { edited: changed.length > 0, saved },
    touches: (names: readonly (keyof Values)[]) => names.some((name) => changed.includes(name)),
    markSaved: () => setSaved(true),
  };
}
