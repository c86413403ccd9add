import { View, StyleSheet } from 'react-native';

import { colors, space } from '@/constants/theme';

import { Txt } from './Txt';

export function GroupLabel({ label }: { label: string }) {
  return (
    <View style={styles.group}>
      <View style={styles.rule} />
      <Txt kind="tiny" color={colors.muted} role="heading" aria-level={2}>
        {label}
      </Txt>
      <View style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.outline },
});
