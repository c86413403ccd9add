import { colors, space } from '@/constants/theme';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Txt } from './Txt';

type Props = FieldProps & { value?: string | null; placeholder: string; onPress: () => void };

/** A field whose value is picked elsewhere, in a sheet or a dialog. */
export function ChoiceField({ value, placeholder, onPress, ...field }: Props) {
  const shown = value || placeholder;
  return (
    <Field {...field} choice={{ spoken: `${field.label}: ${shown}`, onPress }}>
      <Txt color={value ? colors.ink : colors.muted} style={{ flex: 1, paddingVertical: space.md }}>
        {shown}
      </Txt>
      <Icon name="chevron-down" color={colors.muted} />
    </Field>
  );
}
