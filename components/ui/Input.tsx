import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/constants/theme';

import { Field, type FieldProps } from './Field';

/** `action` is a button inside the box, after the text. */
type Props = TextInputProps & FieldProps & { ref?: Ref<TextInput>; action?: ReactNode };

export function Input({ label, error, hint, icon, action, style, onFocus, onBlur, ...rest }: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} icon={icon} focused={focused}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.muted}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.typed, rest.multiline && styles.tall, style]}
      />
      {action}
    </Field>
  );
}

const styles = StyleSheet.create({
  typed: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    // Safari on iOS zooms the page into any smaller field.
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 100, textAlignVertical: 'top' },
});
