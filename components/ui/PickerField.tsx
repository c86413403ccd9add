import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { colors, corner, space } from '@/constants/theme';
import { useT } from '@/lib/i18n';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Txt } from './Txt';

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
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    // The iOS control cannot be empty, so what it first shows becomes the value.
    onPick(wallTime);
    setRevealed(true);
  };
  const box = [styles.box, { borderColor: error ? colors.error : colors.inputOutline }];
  return (
    <View style={styles.field}>
      <Txt kind="label" color={colors.secondary}>
        {label}
      </Txt>
      {revealed && shown ? (
        <View style={box}>
          {/* iOS takes the 24-hour clock from the locale alone. */}
          <DateTimePicker
            {...picker}
            display="compact"
            themeVariant="light"
            locale={mode === 'time' ? 'en-GB' : undefined}
            accessibilityLabel={label}
          />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={shown}
          onPress={open}
          style={({ pressed }) => [box, pressed && { opacity: 0.85 }]}
        >
          <Icon name={mode === 'time' ? 'time-outline' : 'calendar-outline'} color={colors.muted} />
          <Txt color={shown ? colors.ink : colors.muted}>{shown || t('desk.choose')}</Txt>
        </Pressable>
      )}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.lg,
    borderWidth: 1.5,
    borderRadius: corner.control,
    backgroundColor: colors.field,
  },
});
