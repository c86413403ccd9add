import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { statusLooks } from '@/constants/statusLooks';
import { colors, corner, space } from '@/constants/theme';
import { findClashes } from '@/domain/fit';
import { rangesOn } from '@/domain/slots';
import { GRID_START, SLOT_MINUTES, toMinutes, WEEK_DAYS, type WeekRange } from '@/domain/week';
import { useWeekWords } from '@/hooks/useWeekWords';
import { useT } from '@/lib/i18n';

import { DayHeadings, HourRows } from './GridFrame';

export type WeekPictureProps = { value: readonly WeekRange[]; shifts?: readonly WeekRange[] };

const SLOT_HEIGHT = 7;

const offsetOf = (clock: string) => (Math.max(0, toMinutes(clock) - GRID_START) / SLOT_MINUTES) * SLOT_HEIGHT;

function Blocks({ ranges, look }: { ranges: WeekRange[]; look: StyleProp<ViewStyle> }) {
  return ranges.map(({ start, end }) => (
    // A shift that ends before the grid starts still shows, as a sliver at the top.
    <View
      key={start}
      style={[
        styles.block,
        look,
        { top: offsetOf(start), height: Math.max(4, offsetOf(end) - offsetOf(start)) },
      ]}
    />
  ));
}

export function WeekPicture({ value, shifts = [] }: WeekPictureProps) {
  const t = useT();
  const words = useWeekWords();
  const layers = [
    { name: t('jobs.grid.free'), ranges: value, look: styles.free },
    { name: t('jobs.grid.shift'), ranges: shifts, look: styles.shift },
    { name: t('jobs.grid.clash'), ranges: findClashes(shifts, value), look: styles.clash },
  ].filter(({ ranges }) => ranges.length > 0);
  const spoken = layers
    .map(({ name, ranges }) => `${name}: ${ranges.map(words.range).join(', ')}`)
    .join('. ');
  return (
    <View accessible role="img" aria-label={spoken} testID="week-picture">
      <DayHeadings
        heading={(day) => (
          <Txt kind="tiny" center color={colors.secondary} maxFontSizeMultiplier={1.1}>
            {words.dayShort(day)}
          </Txt>
        )}
      />
      <HourRows slotHeight={SLOT_HEIGHT} slotsPerLabel={4} margin={space.sm}>
        <View style={styles.days}>
          {WEEK_DAYS.map((day) => (
            <View key={day} style={styles.day}>
              {layers.map(({ name, ranges, look }) => (
                <Blocks key={name} ranges={rangesOn(ranges, day)} look={look} />
              ))}
            </View>
          ))}
        </View>
      </HourRows>
      <View style={styles.legend}>
        {layers.map(({ name, look }) => (
          <View key={name} style={styles.key}>
            <View style={[styles.swatch, look]} />
            <Txt kind="caption" color={colors.secondary}>
              {name}
            </Txt>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flex: 1, flexDirection: 'row' },
  day: { flex: 1, marginHorizontal: 1, borderRadius: corner.tag, backgroundColor: colors.field },
  block: { position: 'absolute', left: 0, right: 0, borderRadius: 4 },
  free: { backgroundColor: colors.faint },
  shift: { marginHorizontal: 3, borderWidth: 2, borderColor: colors.forest, backgroundColor: colors.brand },
  clash: {
    marginHorizontal: 3,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.amber,
    backgroundColor: statusLooks.applied.tile,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 14, height: 14, borderRadius: 4 },
});
