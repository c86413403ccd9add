import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useT } from '@/lib/i18n';

import { ChoiceField } from './ChoiceField';
import { Field } from './Field';

export type WallFieldProps = {
  label: string;
  /** Empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
};

type Props = Pick<WallFieldProps, 'label' | 'error'> & {
  mode: 'date' | 'time';
  shown: string;
  /** A wall time written as UTC, so that the phone's own zone and clock changes never shift it. */
  wallTime: string;
  onPick: (wallTime: string) => void;
};

/** The phone's own picker: a dialog on Android, a compact control on iOS. */
export function PickerField({ label, error, mode, shown, wallTime, onPick }: Props) {
  const t = useT();
  const [revealed, setRevealed] = useState(false);
  const picker = {
    value: new Date(wallTime),
    mode,
    timeZoneName: 'UTC',
    onChange: (event: DateTimePickerEvent, picked?: Date) => {
      if (event.type === 'set' && picked) onPick(picked.toISOString());
    },
  };
  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    // The iOS control cannot be empty, so what it first shows becomes the value.
    onPick(wallTime);
    setRevealed(true);
  };
  if (revealed && shown) {
    return (
      <Field label={label} error={error}>
        {/* iOS takes the 24-hour clock from the locale alone. */}
        <DateTimePicker
          {...picker}
          display="compact"
          themeVariant="light"
          locale={mode === 'time' || t.language === 'en' ? 'en-GB' : t.language}
          accessibilityLabel={label}
        />
      </Field>
    );
  }
  return (
    <ChoiceField label={label} error={error} value={shown} placeholder={t('desk.choose')} onPress={open} />
  );
}
