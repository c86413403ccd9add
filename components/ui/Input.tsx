import { useState } from 'react';
import { View, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, corner, space } from '@/constants/theme';

import { Txt } from './Txt';
import { Icon, type IconName } from './Icon';
import { FieldError } from './FieldError';

type Props = TextInputProps & { label: string; error?: string; hint?: string; icon?: IconName };

export function Input({ label, error, hint, icon, style, onFocus, onBlur, ...rest }: Props) {
  const [focused, setFocused] = useState(false);
  const borderColor = error ? colors.error : focused ? colors.forest : colors.inputOutline;
  return (
    <View style={styles.field}>
      <Txt kind="label" color={colors.secondary}>
        {label}
      </Txt>
      <View style={[styles.box, { borderColor }, focused && { backgroundColor: colors.card }]}>
        {icon && <Icon name={icon} color={colors.muted} />}
        <TextInput
          aria-label={label}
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
      </View>
      {hint && !error ? (
        <Txt kind="caption" color={colors.muted}>
          {hint}
        </Txt>
      ) : null}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderWidth: 1.5,
    borderRadius: corner.control,
    backgroundColor: colors.field,
  },
  typed: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    fontSize: 15,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 100, textAlignVertical: 'top' },
});
