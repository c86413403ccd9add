import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { colors } from '@/constants/theme';
import { slotStart, SLOTS } from '@/domain/slots';
import { SLOTS_PER_DAY, WEEK_DAYS } from '@/domain/week';

type Props = {
  slotHeight: number;
  slotsPerLabel: number;
  dayHeading: (day: number) => ReactNode;
  children: ReactNode;
};

const HOURS_WIDTH = 38;

/** The day headings and the hour labels around the grid. */
export function GridFrame({ slotHeight, slotsPerLabel, dayHeading, children }: Props) {
  return (
    <View>
      <View style={styles.headings}>
        {WEEK_DAYS.map((day) => (
          <View key={day} style={styles.fill}>
            {dayHeading(day)}
          </View>
        ))}
      </View>
      <View style={[styles.body, { height: SLOTS_PER_DAY * slotHeight }]}>
        <View aria-hidden style={styles.hours}>
          {[...SLOTS, SLOTS_PER_DAY]
            .filter((slot) => slot % slotsPerLabel === 0)
            .map((slot) => (
              <Txt
                key={slot}
                kind="tiny"
                color={colors.muted}
                maxFontSizeMultiplier={1.1}
                style={[styles.hour, { top: slot * slotHeight - 7 }]}
              >
                {slotStart(slot)}
              </Txt>
            ))}
        </View>
        <View style={styles.fill}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: 'row', marginLeft: HOURS_WIDTH, marginBottom: 4 },
  body: { flexDirection: 'row', marginBottom: 6 },
  hours: { width: HOURS_WIDTH },
  hour: { position: 'absolute', left: 0 },
  fill: { flex: 1 },
});
