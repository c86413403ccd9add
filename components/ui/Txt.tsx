import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { colors, type } from '@/constants/theme';

type Kind = keyof typeof type;
type Props = TextProps & { kind?: Kind; color?: string; center?: boolean };

// On the web a registered style is a class name, and any other is worked out again at every render.
const looks = new Map<string, TextStyle>();

function lookOf(kind: Kind, color: string): TextStyle {
  // Without `minWidth`, a browser lets one long word push its row off the screen.
  const look =
    looks.get(kind + color) ?? StyleSheet.create({ text: { ...type[kind], color, minWidth: 0 } }).text;
  looks.set(kind + color, look);
  return look;
}

export function Txt({ kind = 'body', color = colors.ink, center, style, ...rest }: Props) {
  return <Text {...rest} style={[lookOf(kind, color), center && styles.center, style]} />;
}

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
