import type { ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { goBack } from '@/lib/goBack';
import { View, StyleSheet } from 'react-native';

import { colors, space, TOUCH_TARGET } from '@/constants/theme';
import { useT } from '@/lib/i18n';
import { useTopInset } from '@/hooks/useTopInset';

import { Txt } from './Txt';
import { IconButton } from './IconButton';

type Props = {
  title?: string;
  /** A dark fill that runs under the status bar. */
  fill?: string;
  action?: ReactNode;
  /** Takes the title's place. */
  middle?: ReactNode;
  onBack?: () => void;
  children?: ReactNode;
};

export function TopBar({ title, fill, action, middle, onBack = goBack, children }: Props) {
  const t = useT();
  const focused = useIsFocused();
  return (
    <View style={[styles.bar, { paddingTop: useTopInset() + space.md, backgroundColor: fill }]}>
      {fill && focused ? <StatusBar style="light" /> : null}
      <View style={styles.line}>
        <IconButton icon="arrow-back" label={t('common.back')} onDark={!!fill} onPress={onBack} />
        <View style={styles.middle}>
          {middle ??
            (title ? (
              <Txt
                kind="bar"
                role="heading"
                center
                numberOfLines={2}
                color={fill ? colors.onDark : colors.ink}
              >
                {title}
              </Txt>
            ) : null)}
        </View>
        {action ?? <View style={styles.balance} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  middle: { flex: 1 },
  balance: { width: TOUCH_TARGET },
});
