import { colors } from '@/constants/theme';

export type MessageFieldProps = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  /** Enter, in a browser. A phone's return key breaks the line. */
  onSubmit: () => void;
};

export const fieldLook = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  maxHeight: 120,
  borderRadius: 24,
  // Safari on iOS zooms the page into any smaller field.
  fontSize: 16,
  color: colors.chat.text,
  backgroundColor: colors.card,
};
