import { StyleSheet, View, type ViewProps } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { colors, corner } from '@/constants/theme';

/** Draws nothing at zero. */
export function UnreadCount({ count, style, ...view }: ViewProps & { count: number }) {
  if (count === 0) return null;
  return (
    <View {...view} style={[styles.disc, style]}>
      <Txt kind="tiny" color={colors.onDark} maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: corner.round,
    backgroundColor: colors.brand,
  },
});
