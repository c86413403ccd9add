import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space } from '@/constants/theme';

export function FactPill({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.pill}>
      <Icon name={icon} size={14} />
      <Txt kind="label" color={colors.brand} style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  text: { flexShrink: 1, minWidth: 0 },
});
