import type { ReactNode } from 'react';
import { View, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, corner, shadow, space } from '@/constants/theme';

import { Txt } from './Txt';

type Props = {
  title?: string;
  emoji?: string;
  tinted?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
};

export function Card({ title, emoji, tinted, style, testID, children }: Props) {
  return (
    <View testID={testID} style={[styles.card, tinted && { backgroundColor: colors.tinted }, style]}>
      {title ? (
        <Txt kind="heading" role="heading" aria-level={2}>
          {emoji ? `${emoji} ${title}` : title}
        </Txt>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    ...shadow.small,
  },
});
