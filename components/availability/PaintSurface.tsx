import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Txt } from '@/components/ui/Txt';
import { colors, corner, space } from '@/constants/theme';
import { isFree, paintStroke, SLOTS, slotStart } from '@/domain/slots';
import { WEEK_DAYS, type WeekRange } from '@/domain/week';

import { useScrollLock } from './dragScrolling';
import { SLOT_HEIGHT, SlotCell } from './SlotCell';
import type { GridScroll } from './useGridScroll';
import { usePainting } from './usePainting';

type Props = { value: readonly WeekRange[]; scroll: GridScroll; onChange: (week: WeekRange[]) => void };

/** Hidden from screen readers, which edit the same week through the list of days. */
export function PaintSurface({ value, scroll, onChange }: Props) {
  const surface = useRef<View>(null);
  const [width, setWidth] = useState(1);
  const { stroke, gesture } = usePainting(width, scroll, (from, to) =>
    onChange(paintStroke(value, from, to)),
  );
  useScrollLock(surface, stroke !== null);
  const week = stroke ? paintStroke(value, stroke.from, stroke.to) : value;
  return (
    <View
      ref={surface}
      aria-hidden
      testID="paint-surface"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.days}>
          {WEEK_DAYS.map((day) => (
            <View key={day} style={styles.day}>
              {SLOTS.map((slot) => (
                <SlotCell key={slot} day={day} slot={slot} free={isFree(week, { day, slot })} />
              ))}
            </View>
          ))}
        </View>
      </GestureDetector>
      {stroke && (
        // The finger covers the cell, so its times float above it, or below it under the pinned bar.
        <View style={[styles.readout, { top: (stroke.to.slot + (stroke.nearTop ? 3 : -3)) * SLOT_HEIGHT }]}>
          <Txt kind="label" color={colors.onDark}>
            {slotStart(Math.min(stroke.from.slot, stroke.to.slot))}–
            {slotStart(Math.max(stroke.from.slot, stroke.to.slot) + 1)}
          </Txt>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row' },
  day: { flex: 1, marginHorizontal: 1, borderRadius: corner.tag, overflow: 'hidden' },
  readout: {
    position: 'absolute',
    alignSelf: 'center',
    pointerEvents: 'none',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.round,
    backgroundColor: colors.ink,
  },
});
