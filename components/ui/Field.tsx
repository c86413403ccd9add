import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, corner, space } from '@/constants/theme';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

export type FieldProps = { label: string; error?: string; hint?: string; icon?: IconName };

type Props = FieldProps & {
  focused?: boolean;
  /** Makes the box a button that opens a choice, and is read out as `spoken`. */
  choice?: { spoken: string; onPress: () => void };
  children: ReactNode;
};

/** A label, an outlined box around the control, and the hint or error under it. */
export function Field({ label, error, hint, icon, focused, choice, children }: Props) {
  const box = [styles.box, focused && styles.focused, !!error && styles.wrong];
  const inside = (
    <>
      {icon && <Icon name={icon} color={colors.muted} />}
      {children}
    </>
  );
  return (
    <View style={styles.field}>
      <Txt kind="label" color={colors.secondary}>
        {label}
      </Txt>
      {choice ? (
        <Pressable
          role="button"
          aria-label={choice.spoken}
          onPress={() => choice.onPress()}
          style={({ pressed }) => [box, pressed && styles.pressed]}
        >
          {inside}
        </Pressable>
      ) : (
        <View style={box}>{inside}</View>
      )}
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
    minHeight: 50,
    paddingHorizontal: space.md,
    borderWidth: 1.5,
    borderColor: colors.inputOutline,
    borderRadius: corner.control,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.forest, backgroundColor: colors.card },
  wrong: { borderColor: colors.error },
  pressed: { opacity: 0.85 },
});
