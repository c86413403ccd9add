import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { colors, space } from '@/constants/theme';
import { slotStart, SLOTS } from '@/domain/slots';
import { SLOTS_PER_DAY, WEEK_DAYS } from '@/domain/week';

const Hour = ({ slot }: { slot: number }) => (
  <Txt kind="tiny" color={colors.muted} maxFontSizeMultiplier={1.2} style={styles.hour}>
    {slotStart(slot)}
  </Txt>
);

/** A heading over each column of `HourRows`. */
export function DayHeadings({ heading }: { heading: (day: number) => ReactNode }) {
  return (
    <View style={styles.row}>
      {/* As wide as the hours below, at any text size. */}
      <View aria-hidden style={styles.unseen}>
        <Hour slot={0} />
      </View>
      {WEEK_DAYS.map((day) => (
        <View key={day} style={styles.fill}>
          {heading(day)}
        </View>
      ))}
    </View>
  );
}

type Props = { slotHeight: number; slotsPerLabel: number; margin: number; children: ReactNode };

/** The grid, with each hour's label centred on the line where it starts. */
export function HourRows({ slotHeight, slotsPerLabel, margin, children }: Props) {
  const height = slotHeight * slotsPerLabel;
  return (
    <View style={[styles.row, { height: SLOTS_PER_DAY * slotHeight, marginVertical: margin }]}>
      <View aria-hidden style={{ top: -height / 2, pointerEvents: 'none' }}>
        {[...SLOTS, SLOTS_PER_DAY]
          .filter((slot) => slot % slotsPerLabel === 0)
          .map((slot) => (
            <View key={slot} style={{ height, justifyContent: 'center' }}>
              <Hour slot={slot} />
            </View>
          ))}
      </View>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  hour: { marginRight: space.xs, fontVariant: ['tabular-nums'] },
  unseen: { opacity: 0 },
  fill: { flex: 1 },
});
