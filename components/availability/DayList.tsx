import { Pressable, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space, TOUCH_TARGET } from '@/constants/theme';
import { rangesOn } from '@/domain/slots';
import { WEEK_DAYS, type WeekRange } from '@/domain/week';
import { useWeekWords } from '@/hooks/useWeekWords';
import { useT } from '@/lib/i18n';

type Props = { week: readonly WeekRange[]; onOpen: (day: number) => void };

/** The week in words, which is how a screen reader reads and edits it. */
export function DayList({ week, onOpen }: Props) {
  const t = useT();
  const words = useWeekWords();
  return (
    <Card style={styles.list}>
      {WEEK_DAYS.map((day) => {
        const times = rangesOn(week, day).map(words.times).join(', ') || t('jobs.grid.notFree');
        return (
          <Pressable
            key={day}
            role="button"
            aria-label={`${words.day(day)}: ${times}`}
            onPress={() => onOpen(day)}
            style={({ pressed }) => [styles.day, pressed && styles.pressed]}
          >
            <Txt kind="strong">{words.day(day)}</Txt>
            <Txt kind="small" color={colors.secondary} style={styles.times}>
              {times}
            </Txt>
            <Icon name="chevron-forward" size={16} color={colors.muted} />
          </Pressable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, padding: space.xs },
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
  },
  times: { flex: 1, textAlign: 'right' },
  pressed: { backgroundColor: colors.field },
});
