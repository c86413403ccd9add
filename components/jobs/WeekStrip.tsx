import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { statusLooks } from '@/constants/statusLooks';
import { colors, corner } from '@/constants/theme';
import type { DayFit } from '@/domain/fit';
import { useWeekWords } from '@/hooks/useWeekWords';

const looks = {
  none: { fill: colors.field, ink: colors.muted, icon: null },
  fits: { fill: colors.brand, ink: colors.onDark, icon: 'checkmark' },
  clash: { fill: statusLooks.applied.tile, ink: colors.amber, icon: 'close' },
} as const;

/** A tick or a cross for each day with a shift. The card speaks the same in words. */
export function WeekStrip({ days }: { days: DayFit[] }) {
  const words = useWeekWords();
  return (
    <View style={styles.strip}>
      {days.map((fit, day) => {
        const { fill, ink, icon } = looks[fit];
        return (
          <View key={day} style={[styles.day, { backgroundColor: fill }]}>
            <Txt kind="tiny" color={ink} maxFontSizeMultiplier={1.2}>
              {words.dayShort(day)}
            </Txt>
            {icon && <Icon name={icon} size={13} color={ink} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 3 },
  day: { flex: 1, minHeight: 34, alignItems: 'center', justifyContent: 'center', borderRadius: corner.tag },
});
