import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { colors, corner } from '@/constants/theme';

/** A day, or the start of the unread messages. */
export function Marker({ label, strong }: { label: string; strong?: boolean }) {
  return (
    <View style={styles.line}>
      <View style={[styles.pill, strong && styles.strong]}>
        <Txt kind="tiny" color={strong ? colors.onDark : colors.chat.markerText}>
          {label}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', paddingVertical: 10 },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderRadius: corner.sheet,
    backgroundColor: colors.chat.marker,
  },
  strong: { backgroundColor: colors.chat.header },
});
