import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, corner, space, TOUCH_TARGET } from '@/constants/theme';

import { Txt } from './Txt';

type Props = {
  label: string;
  chosen: boolean;
  onPress: () => void;
  /** A round white filter pill, instead of a form chip. */
  pill?: boolean;
  /** One of a row that shares the screen's width, with its count under its label. */
  column?: boolean;
  /** One of a list of full-width choices, read from the left. */
  row?: boolean;
  emoji?: string;
  count?: number;
  role?: 'checkbox' | 'radio';
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  chosen,
  onPress,
  pill,
  column,
  row,
  emoji,
  count,
  role = 'checkbox',
  spokenLabel,
  style,
}: Props) {
  const ink = chosen ? colors.onDark : colors.secondary;
  // A column can't grow with its text.
  const largest = column ? 1.2 : undefined;
  return (
    <Pressable
      role={role}
      aria-checked={chosen}
      aria-label={spokenLabel ?? (count === undefined ? label : `${label}, ${count}`)}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        pill && styles.pill,
        column && styles.column,
        row && styles.row,
        chosen && styles.chosen,
        pressed && { opacity: 0.85 },
        style,
      ]}
    >
      <Txt kind="label" color={ink} center={!row} maxFontSizeMultiplier={largest} style={styles.label}>
        {emoji ? `${emoji} ${label}` : label}
      </Txt>
      {count !== undefined && (
        <Txt kind="tiny" color={chosen ? ink : colors.muted} maxFontSizeMultiplier={largest}>
          {count}
        </Txt>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: corner.chip,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  pill: { borderRadius: corner.round, backgroundColor: colors.card },
  column: {
    flex: 1,
    flexDirection: 'column',
    gap: 0,
    minWidth: 0,
    paddingHorizontal: 0,
    borderRadius: corner.control,
  },
  row: { justifyContent: 'space-between', paddingVertical: space.sm },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
  label: { flexShrink: 1 },
});
