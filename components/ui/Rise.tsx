import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { type StyleProp, type ViewStyle } from 'react-native';

type Props = { order?: number; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Fades a block in while it rises. Reanimated skips it under reduced motion. */
export function Rise({ order = 0, style, children }: Props) {
  return (
    <Animated.View entering={FadeInDown.duration(350).delay(order * 80)} style={style}>
      {children}
    </Animated.View>
  );
}
