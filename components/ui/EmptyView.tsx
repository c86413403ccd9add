import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';

import { colors, space } from '@/constants/theme';

import { Txt } from './Txt';

type Props = { emoji: string; title: string; text?: string; children?: ReactNode };

export function EmptyView({ emoji, title, text, children }: Props) {
  return (
    <View style={styles.empty}>
      <Txt kind="page" center aria-hidden style={styles.emoji}>
        {emoji}
      </Txt>
      <Txt kind="bar" center>
        {title}
      </Txt>
      {text ? (
        <Txt color={colors.secondary} center>
          {text}
        </Txt>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: space.md, paddingVertical: space.end, paddingHorizontal: space.gutter },
  emoji: { fontSize: 40 },
});
