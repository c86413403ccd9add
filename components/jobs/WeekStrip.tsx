import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { statusLooks } from '@/constants/statusLooks';
import { colors, corner } from '@/constants/theme';
import type { DayFit } from '@/domain/fit';
import { useFormat } from '@/hooks/useFormat';

const looks = {
  none: { ink: colors.muted, icon: null },
  fits: { ink: colors.onDark, icon: 'checkmark' },
  clash: { ink: colors.amber, icon: 'close' },
} as const;

function DayMark({ name, fit }: { name: string; fit: DayFit }) {
  const { ink, icon } = looks[fit];
  return (
    <View style={[styles.day, styles[fit]]}>
      <Txt kind="tiny" color={ink} maxFontSizeMultiplier={1.2}>
        {name}
      </Txt>
      {icon && <Icon name={icon} size={13} color={ink} />}
    </View>
  );
}

/** A tick or a cross for each day with a shift. The card speaks the same in words. */
export function WeekStrip({ days }: { days: DayFit[] }) {
  const { dayShort } = useFormat();
  return (
    <View style={styles.strip}>
      {days.map((fit, day) => (
        <DayMark key={day} name={dayShort(day)} fit={fit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 3 },
  day: { flex: 1, minHeight: 34, alignItems: 'center', justifyContent: 'center', borderRadius: corner.tag },
  none: { backgroundColor: colors.field },
  fits: { backgroundColor: colors.brand },
  clash: { backgroundColor: statusLooks.applied.tile },
});
