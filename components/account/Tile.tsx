import { Pressable, StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { colors, corner, space, wash } from '@/constants/theme';

type Props = { emoji: string; title: string; text: string; chosen?: boolean; onPress?: () => void };

/** A selling point on Welcome, or with `onPress` one of a row of choices. */
export function Tile({ emoji, title, text, chosen, onPress }: Props) {
  const content = (
    <>
      <View aria-hidden style={styles.square}>
        <Txt kind="section">{emoji}</Txt>
      </View>
      <Txt kind="heading">{title}</Txt>
      <Txt kind="small" color={colors.secondary}>
        {text}
      </Txt>
    </>
  );
  if (!onPress) return <View style={styles.tile}>{content}</View>;
  return (
    <Pressable
      role="radio"
      aria-label={title}
      aria-checked={chosen}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, chosen && styles.chosen, pressed && { opacity: 0.85 }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: space.xs,
    padding: space.lg,
    borderRadius: corner.card,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  chosen: { borderColor: colors.brand, backgroundColor: wash(colors.sage, 0.22) },
  square: {
    alignSelf: 'flex-start',
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    backgroundColor: colors.tinted,
  },
});
