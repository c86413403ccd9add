import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 18,
  color = colors.brand,
}: {
  name: IconName;
  size?: number;
  color?: string;
}) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
