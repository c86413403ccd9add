import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/theme';
import { useT } from '@/lib/i18n';

export function LegalLinks() {
  const t = useT();
  return (
    <View style={styles.links}>
      {(['privacy', 'terms'] as const).map((page) => (
        <Button
          key={page}
          label={t(`account.${page}`)}
          kind="bare"
          size="small"
          hue={colors.muted}
          onPress={() => router.push(`/${page}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', justifyContent: 'center' } });
