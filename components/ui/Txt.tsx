import { Text, type TextProps } from 'react-native';

import { colors, type } from '@/constants/theme';

type Props = TextProps & { kind?: keyof typeof type; color?: string; center?: boolean };

export function Txt({ kind = 'body', color = colors.ink, center, style, ...rest }: Props) {
  return <Text {...rest} style={[type[kind], { color }, center && { textAlign: 'center' }, style]} />;
}
