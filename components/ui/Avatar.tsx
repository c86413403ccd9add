import { View, StyleSheet } from 'react-native';

import { colors, corner } from '@/constants/theme';

import { Txt } from './Txt';

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  // Skips the "de" and "i" of a name that is written with capitals.
  const capitals = letters.filter((letter) => letter !== letter.toLowerCase());
  const initials = (capitals.length > 0 ? capitals : letters).slice(0, 2).join('');
  const sum = Array.from(name).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const backgroundColor = colors.avatars[sum % colors.avatars.length];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Txt kind="bar" color={colors.onDark} allowFontScaling={false} style={{ fontSize: size * 0.38 }}>
        {initials.toUpperCase()}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: corner.round, alignItems: 'center', justifyContent: 'center' },
});
