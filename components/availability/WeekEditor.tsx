import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/jobs/ChipRow';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space, TOUCH_TARGET } from '@/constants/theme';
import { findClashes } from '@/domain/fit';
import { addRanges, rangesOn, removeRanges, WEEK_PRESETS } from '@/domain/slots';
import { WEEK_DAYS, type WeekRange } from '@/domain/week';
import { useWeekWords } from '@/hooks/useWeekWords';
import { useT } from '@/lib/i18n';

import { DaySheet } from './DaySheet';
import { GridFrame } from './GridFrame';
import { PaintSurface } from './PaintSurface';
import { SLOT_HEIGHT } from './SlotCell';

type Props = { value: readonly WeekRange[]; onChange: (week: WeekRange[]) => void };

const PRESETS = Object.keys(WEEK_PRESETS) as (keyof typeof WEEK_PRESETS)[];

export function WeekEditor({ value, onChange }: Props) {
  const t = useT();
  const words = useWeekWords();
  const [past, setPast] = useState<WeekRange[][]>([]);
  const [openDay, setOpenDay] = useState<number | null>(null);

  const change = (week: WeekRange[]) => {
    setPast([...past, [...value]]);
    onChange(week);
  };
  const undo = () => {
    onChange(past.at(-1) ?? []);
    setPast(past.slice(0, -1));
  };

  return (
    <View style={styles.editor}>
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
      <Card style={styles.card}>
        <View style={styles.line}>
          <Txt kind="heading" aria-live="polite" style={styles.grow}>
            {t('jobs.grid.total', { hours: words.hours(value) })}
          </Txt>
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
        <Txt kind="caption" color={colors.muted}>
          {t('jobs.grid.hint')}
        </Txt>
        <GridFrame
          slotHeight={SLOT_HEIGHT}
          slotsPerLabel={2}
          dayHeading={(day) => (
            <Pressable
              role="button"
              aria-label={t('jobs.grid.editDay', { day: words.day(day) })}
              onPress={() => setOpenDay(day)}
              style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
            >
              <Txt kind="tiny" color={colors.brand} maxFontSizeMultiplier={1.2}>
                {words.dayShort(day)}
              </Txt>
              <Icon name="chevron-down" size={12} color={colors.brand} />
            </Pressable>
          )}
        >
          <PaintSurface value={value} onChange={change} />
        </GridFrame>
      </Card>
      <Card style={styles.list}>
        {WEEK_DAYS.map((day) => {
          const times = rangesOn(value, day).map(words.times).join(', ') || t('jobs.grid.notFree');
          return (
            <Pressable
              key={day}
              role="button"
              aria-label={`${words.day(day)}: ${times}`}
              onPress={() => setOpenDay(day)}
              style={({ pressed }) => [styles.line, styles.day, pressed && styles.pressed]}
            >
              <Txt kind="strong">{words.day(day)}</Txt>
              <Txt kind="small" color={colors.secondary} style={[styles.grow, styles.times]}>
                {times}
              </Txt>
              <Icon name="chevron-forward" size={16} color={colors.muted} />
            </Pressable>
          );
        })}
      </Card>
      {openDay !== null && (
        <DaySheet day={openDay} week={value} onChange={change} onClose={() => setOpenDay(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space.md },
  preset: { flexBasis: '45%', flexGrow: 1, paddingHorizontal: space.xs },
  card: { gap: space.sm, padding: space.md },
  list: { gap: 0, padding: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  heading: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.chip,
  },
  day: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md, borderRadius: corner.control },
  times: { textAlign: 'right' },
  pressed: { backgroundColor: colors.field },
});
