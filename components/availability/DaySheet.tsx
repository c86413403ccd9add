import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { colors, space } from '@/constants/theme';
import { toggled } from '@/domain/jobFilters';
import { addRanges, copyDay, rangesOn, removeRanges, slotStart } from '@/domain/slots';
import { SLOTS_PER_DAY, WEEK_DAYS, type WeekRange } from '@/domain/week';
import { useWeekWords } from '@/hooks/useWeekWords';
import { useT } from '@/lib/i18n';

type StepperProps = {
  label: string;
  slot: number;
  min: number;
  max: number;
  onChange: (slot: number) => void;
};

function SlotStepper({ label, slot, min, max, onChange }: StepperProps) {
  const t = useT();
  return (
    <View style={styles.line}>
      <Txt color={colors.secondary} style={styles.grow}>
        {label}
      </Txt>
      <IconButton
        icon="remove"
        label={t('jobs.grid.earlier', { label })}
        disabled={slot <= min}
        onPress={() => onChange(slot - 1)}
      />
      <Txt kind="bar" aria-live="polite">
        {slotStart(slot)}
      </Txt>
      <IconButton
        icon="add"
        label={t('jobs.grid.later', { label })}
        disabled={slot >= max}
        onPress={() => onChange(slot + 1)}
      />
    </View>
  );
}

type Props = {
  day: number;
  week: readonly WeekRange[];
  onChange: (week: WeekRange[]) => void;
  onClose: () => void;
};

/** Edits one day without gestures, and copies it to others. */
export function DaySheet({ day, week, onChange, onClose }: Props) {
  const t = useT();
  const words = useWeekWords();
  const [from, setFrom] = useState(18);
  const [until, setUntil] = useState(26);
  const [targets, setTargets] = useState<number[]>([]);
  const ranges = rangesOn(week, day);
  const added = { day, start: slotStart(from), end: slotStart(until) };
  return (
    <Sheet open title={words.day(day)} onClose={onClose}>
      {ranges.length === 0 && <Txt color={colors.muted}>{t('jobs.grid.notFree')}</Txt>}
      {ranges.map((range) => (
        <View key={range.start} style={styles.line}>
          <Txt kind="heading" color={colors.brand} style={styles.grow}>
            {words.times(range)}
          </Txt>
          <IconButton
            icon="trash-outline"
            label={t('jobs.remove', { name: words.times(range) })}
            onPress={() => onChange(removeRanges(week, [range]))}
          />
        </View>
      ))}
      <SlotStepper
        label={t('jobs.grid.from')}
        slot={from}
        min={0}
        max={SLOTS_PER_DAY - 1}
        onChange={(slot) => {
          setFrom(slot);
          setUntil(Math.max(until, slot + 1));
        }}
      />
      <SlotStepper
        label={t('jobs.grid.until')}
        slot={until}
        min={1}
        max={SLOTS_PER_DAY}
        onChange={(slot) => {
          setUntil(slot);
          setFrom(Math.min(from, slot - 1));
        }}
      />
      <Button
        kind="outlined"
        label={t('jobs.grid.add', { times: words.times(added) })}
        onPress={() => onChange(addRanges(week, [added]))}
      />
      <Txt kind="heading">{t('jobs.grid.copyTo')}</Txt>
      <View style={styles.targets}>
        {WEEK_DAYS.filter((other) => other !== day).map((other) => (
          <Chip
            key={other}
            label={words.dayShort(other)}
            spokenLabel={words.day(other)}
            chosen={targets.includes(other)}
            style={styles.target}
            onPress={() => setTargets(toggled(targets, other))}
          />
        ))}
      </View>
      <Button
        icon="copy-outline"
        label={t('jobs.grid.copy')}
        disabled={targets.length === 0}
        onPress={() => {
          onChange(copyDay(week, day, targets));
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  targets: { flexDirection: 'row', gap: 3 },
  target: { flex: 1, paddingHorizontal: 0 },
  grow: { flex: 1 },
});
