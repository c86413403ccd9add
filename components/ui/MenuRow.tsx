import { View, Pressable, StyleSheet } from 'react-native';

import { colors, corner, space, wash } from '@/constants/theme';

import { Txt } from './Txt';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; label: string; detail?: string; onPress: () => void };

export function MenuRow({ icon, label, detail, onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.field }]}
    >
      <View style={styles.tile}>
        <Icon name={icon} />
      </View>
      <Txt style={styles.label}>{label}</Txt>
      {detail ? (
        <Txt kind="small" color={colors.muted}>
          {detail}
        </Txt>
      ) : null}
      <Icon name="chevron-forward" size={16} color={colors.muted} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  tile: { padding: 7, borderRadius: corner.chip, backgroundColor: wash(colors.brand, 0.06) },
  label: { flex: 1, fontWeight: '500' },
});
