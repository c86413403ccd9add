import type { ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View, StyleSheet } from 'react-native';

import { colors, space } from '@/constants/theme';
import { useTopInset } from '@/hooks/useTopInset';

import { Txt } from './Txt';

type Props = { title: string; subtitle?: string; dark?: boolean; action?: ReactNode; children?: ReactNode };

/** The header of a tab. */
export function PageTitle({ title, subtitle, dark, action, children }: Props) {
  const focused = useIsFocused();
  return (
    <View style={[styles.block, { paddingTop: useTopInset() + space.lg }, dark && styles.dark]}>
      {dark && focused ? <StatusBar style="light" /> : null}
      <View style={styles.line}>
        <View style={styles.words}>
          <Txt kind={dark ? 'hero' : 'page'} role="heading" color={dark ? colors.onDark : colors.ink}>
            {title}
          </Txt>
          {subtitle ? (
            <Txt kind="small" color={dark ? colors.onDarkSoft : colors.muted}>
              {subtitle}
            </Txt>
          ) : null}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  dark: { backgroundColor: colors.forest, paddingBottom: space.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
