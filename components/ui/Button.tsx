import { Pressable, StyleSheet, ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { colors, corner, space, TOUCH_TARGET } from '@/constants/theme';

import { Txt } from './Txt';
import { Icon, type IconName } from './Icon';

const kinds = {
  filled: { hue: colors.brand, solid: true, border: true },
  outlined: { hue: colors.brand, solid: false, border: true },
  bare: { hue: colors.brand, solid: false, border: false },
  danger: { hue: colors.error, solid: true, border: true },
  dangerOutlined: { hue: colors.error, solid: false, border: true },
};

const sizes = {
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, fontSize: 13 },
  medium: { minHeight: 48, paddingHorizontal: 20, fontSize: 15 },
  large: { minHeight: 56, paddingHorizontal: 28, fontSize: 16 },
};

type Props = {
  label: string;
  onPress: () => void;
  kind?: keyof typeof kinds;
  size?: keyof typeof sizes;
  /** Replaces the kind's colour, as on a job type's header. */
  hue?: string;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  kind = 'filled',
  size = 'medium',
  hue,
  icon,
  disabled,
  busy,
  style,
}: Props) {
  const { solid, border } = kinds[kind];
  const { fontSize, ...box } = sizes[size];
  const tint = hue ?? kinds[kind].hue;
  const ink = solid ? colors.onDark : tint;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        box,
        border && { borderWidth: 1.5, borderColor: tint },
        solid && { backgroundColor: tint },
        { opacity: disabled ? 0.5 : pressed ? 0.85 : 1 },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        <>
          {icon && <Icon name={icon} color={ink} />}
          <Txt kind="strong" color={ink} center style={[styles.label, { fontSize }]}>
            {label}
          </Txt>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: corner.control,
  },
  label: { flexShrink: 1, letterSpacing: 0.2 },
});
