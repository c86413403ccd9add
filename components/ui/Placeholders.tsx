import { View, StyleSheet } from 'react-native';

import { colors, corner, space } from '@/constants/theme';
import { useT } from '@/lib/i18n';

export function Placeholders() {
  const t = useT();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {[0, 1, 2].map((card) => (
        <View key={card} style={styles.card}>
          {(['40%', '100%', '80%', '50%'] as const).map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  card: { gap: space.md, padding: space.lg, borderRadius: corner.card, backgroundColor: colors.tinted },
  bar: { height: 14, borderRadius: corner.tag, backgroundColor: colors.page },
});
