import type { TextStyle, ViewStyle } from 'react-native';

export { colors, wash } from './palette';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32, end: 40 } as const;

export const corner = { tag: 6, chip: 8, control: 12, card: 16, sheet: 20, round: 999 } as const;

export const TOUCH_TARGET = 44;

export const type = {
  page: { fontSize: 28, fontWeight: '900', letterSpacing: -0.5 },
  hero: { fontSize: 24, fontWeight: '900' },
  section: { fontSize: 19, fontWeight: '800', letterSpacing: -0.3 },
  cardTitle: { fontSize: 17, fontWeight: '800' },
  bar: { fontSize: 17, fontWeight: '700' },
  heading: { fontSize: 15, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  strong: { fontSize: 14, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 19 },
  label: { fontSize: 13, fontWeight: '600' },
  caption: { fontSize: 12, fontWeight: '500' },
  tiny: { fontSize: 11, fontWeight: '600', letterSpacing: 0.3 },
} satisfies Record<string, TextStyle>;

export const shadow = {
  small: { boxShadow: '0 1px 3px rgba(13,43,29,0.06)' },
  medium: { boxShadow: '0 4px 8px rgba(13,43,29,0.08)' },
} satisfies Record<string, ViewStyle>;
