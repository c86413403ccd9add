import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, StyleSheet } from 'react-native';

import { colors, space } from '@/constants/theme';
import { useT } from '@/lib/i18n';
import { useOnline } from '@/hooks/useOnline';

import { Txt } from './Txt';
import { Icon } from './Icon';

export function OfflineBar() {
  const t = useT();
  const { top } = useSafeAreaInsets();
  if (useOnline()) return null;
  return (
    <View role="alert" aria-live="polite" style={[styles.bar, { paddingTop: top + space.sm }]}>
      <Icon name="cloud-offline-outline" size={16} color={colors.onDark} />
      <Txt kind="label" color={colors.onDark}>
        {t('common.offline')}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: space.sm,
    paddingBottom: space.sm,
    backgroundColor: colors.error,
  },
});
