import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/jobs/ChipRow';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space, TOUCH_TARGET } from '@/constants/theme';
import { findClashes } from '@/domain/fit';
import { addRanges, removeRanges, WEEK_PRESETS } from '@/domain/slots';
import type { WeekRange } from '@/domain/week';
import { useWeekWords } from '@/hooks/useWeekWords';
import { useT } from '@/lib/i18n';

import { DayList } from './DayList';
import { DaySheet } from './DaySheet';
import { DayHeadings, HourRows } from './GridFrame';
import { PaintSurface } from './PaintSurface';
import { SLOT_HEIGHT } from './SlotCell';
import { GRID_MARGIN, useGridScroll } from './useGridScroll';

export type WeekEditorProps = {
  value: readonly WeekRange[];
  onChange: (week: WeekRange[]) => void;
  error?: string;
  /** Scrolls away above the presets. */
  heading?: ReactNode;
};

const PRESETS = Object.keys(WEEK_PRESETS) as (keyof typeof WEEK_PRESETS)[];

/** The grid is taller than a phone, so it scrolls by itself, under its pinned total, Undo and day names. */
export function WeekEditor({ value, onChange, error, heading }: WeekEditorProps) {
  const t = useT();
  const words = useWeekWords();
  const [past, setPast] = useState<WeekRange[][]>([]);
  const [openDay, setOpenDay] = useState<number | null>(null);
  const { scroller, scroll, measure, onScroll } = useGridScroll();

  const change = (week: WeekRange[]) => {
    setPast([...past, [...value]]);
    onChange(week);
  };
  const undo = () => {
    onChange(past.at(-1) ?? []);
    setPast(past.slice(0, -1));
  };

  return (
    <>
      <ScrollView
        ref={scroller}
        onScroll={onScroll}
        scrollEventThrottle={16}
        onLayout={(event) => measure('window', event)}
        stickyHeaderIndices={[1]}
        showsVerticalScrollIndicator={false}
      >
        <View style={styles.intro} onLayout={(event) => measure('intro', event)}>
          {heading}
          <ChipRow>
            {PRESETS.map((name) => {
              const chosen = findClashes(WEEK_PRESETS[name], value).length === 0;
              return (
                <Chip
                  key={name}
                  label={t(`jobs.grid.presets.${name}`)}
                  chosen={chosen}
                  style={styles.preset}
                  onPress={() => change((chosen ? removeRanges : addRanges)(value, WEEK_PRESETS[name]))}
                />
              );
            })}
          </ChipRow>
          <Txt kind="caption" color={colors.muted}>
            {t('jobs.grid.hint')}
          </Txt>
        </View>
        <View style={[styles.band, styles.pinned]} onLayout={(event) => measure('pinned', event)}>
          <View style={styles.tools}>
            <View style={styles.total}>
              <Txt kind="heading" aria-live="polite" maxFontSizeMultiplier={1.3}>
                {t('jobs.grid.total', { hours: words.hours(value) })}
              </Txt>
            </View>
            <IconButton
              icon="arrow-undo-outline"
              label={t('jobs.grid.undo')}
              disabled={past.length === 0}
              onPress={undo}
            />
            <IconButton
              icon="trash-outline"
              label={t('jobs.grid.clear')}
              disabled={value.length === 0}
              onPress={() => change([])}
            />
          </View>
          <DayHeadings
            heading={(day) => (
              <Pressable
                role="button"
                aria-label={t('jobs.grid.editDay', { day: words.day(day) })}
                onPress={() => setOpenDay(day)}
                style={({ pressed }) => [styles.day, pressed && styles.pressed]}
              >
                <Txt kind="tiny" color={colors.brand} maxFontSizeMultiplier={1.2}>
                  {words.dayShort(day)}
                </Txt>
                <Icon name="chevron-down" size={12} color={colors.brand} />
              </Pressable>
            )}
          />
        </View>
        <View style={styles.band}>
          <HourRows slotHeight={SLOT_HEIGHT} slotsPerLabel={2} margin={GRID_MARGIN}>
            <PaintSurface value={value} scroll={scroll} onChange={change} />
          </HourRows>
        </View>
        <View style={styles.list}>
          <DayList week={value} onOpen={setOpenDay} />
        </View>
      </ScrollView>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
      {openDay !== null && (
        <DaySheet day={openDay} week={value} onChange={change} onClose={() => setOpenDay(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.md },
  preset: { flexBasis: '45%', flexGrow: 1, paddingHorizontal: space.xs },
  // From edge to edge, which leaves each day the widest column.
  band: {
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  pinned: { paddingTop: space.sm, borderTopWidth: 1 },
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
  total: { flex: 1 },
  day: { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: corner.chip },
  pressed: { backgroundColor: colors.field },
  error: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  list: { padding: space.gutter },
});
