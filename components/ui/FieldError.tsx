import { colors } from '@/constants/theme';

import { Txt } from './Txt';

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Txt kind="caption" color={colors.error} role="alert">
      {message}
    </Txt>
  );
}
