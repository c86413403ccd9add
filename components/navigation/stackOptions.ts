import { colors } from '@/constants/theme';

export const stackOptions = {
  headerShown: false,
  animation: 'slide_from_right',
  contentStyle: { backgroundColor: colors.page },
} as const;
