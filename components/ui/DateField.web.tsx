import { View } from 'react-native';

import { colors, corner, space } from '@/constants/theme';

import { FieldError } from './FieldError';
import type { WallFieldProps } from './PickerField';
import { Txt } from './Txt';

export function DateField({ label, value, onChange, error }: WallFieldProps) {
  return (
    <View style={{ gap: 6 }}>
      <Txt kind="label" color={colors.secondary}>
        {label}
      </Txt>
      <input
        type="date"
        aria-label={label}
        max="9999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          padding: `14px ${space.lg}px`,
          border: `1.5px solid ${error ? colors.error : colors.inputOutline}`,
          borderRadius: corner.control,
          background: colors.field,
          color: colors.ink,
          font: '15px system-ui, sans-serif',
        }}
      />
      <FieldError message={error} />
    </View>
  );
}
