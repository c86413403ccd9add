import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { space } from '@/constants/theme';

/** For each button of a `ButtonRow`. */
export const sharedWidth: ViewStyle = {
  flexGrow: 1,
  flexShrink: 1,
  minWidth: '40%',
  paddingHorizontal: space.md,
};

/** Two buttons side by side, or one above the other when their labels do not fit. */
export const ButtonRow = ({ children }: { children: ReactNode }) => (
  <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space.sm }}>{children}</View>
);
