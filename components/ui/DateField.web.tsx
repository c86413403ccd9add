import { useState } from 'react';

import { colors } from '@/constants/theme';

import { Field } from './Field';
import type { WallFieldProps } from './PickerField';

export function DateField({ label, value, onChange, error }: WallFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} error={error} focused={focused}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={!!error}
        max="9999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          padding: '13px 0',
          border: 0,
          outline: 0,
          background: 'none',
          color: colors.ink,
          font: '16px -apple-system, "Segoe UI", Roboto, sans-serif',
        }}
      />
    </Field>
  );
}
