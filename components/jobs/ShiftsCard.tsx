import { router } from 'expo-router';

import { AvailabilityGrid } from '@/components/availability/AvailabilityGrid';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { colors } from '@/constants/theme';
import { findClashes } from '@/domain/fit';
import { limits } from '@/domain/limits';
import { rangesOn } from '@/domain/slots';
import { GRID_START, inWeekOrder, toMinutes, totalMinutes, type WeekRange } from '@/domain/week';
import { useWeekWords } from '@/hooks/useWeekWords';
import { useT } from '@/lib/i18n';

type Props = { shifts: readonly WeekRange[]; availability: readonly WeekRange[] };

export function ShiftsCard({ shifts, availability }: Props) {
  const t = useT();
  const words = useWeekWords();
  const clashes = findClashes(shifts, availability).map((clash) =>
    t('jobs.detail.clash', { range: words.range(clash) }),
  );
  const inOrder = [...shifts].sort(inWeekOrder);
  const days = [...new Set(inOrder.map(({ day }) => day))].map(
    (day) => `${words.day(day)} ${rangesOn(inOrder, day).map(words.times).join(', ')}`,
  );
  return (
    <Card emoji="🗓️" title={t('jobs.detail.shifts')}>
      <Txt color={colors.secondary}>{days.join('\n')}</Txt>
      {clashes.length === 0 ? (
        <Notice tone="done" text={t('jobs.detail.allFree')} />
      ) : (
        <Notice tone="waiting" icon="alert-circle-outline" text={clashes.join('\n')} />
      )}
      {shifts.some(({ start }) => toMinutes(start) < GRID_START) && <Notice text={t('jobs.detail.early')} />}
      {totalMinutes(shifts) > limits.studyPermitHours * 60 && (
        <Notice text={t('jobs.detail.permit', { hours: limits.studyPermitHours })} />
      )}
      <AvailabilityGrid value={availability} shifts={shifts} />
      <Button
        size="small"
        kind="outlined"
        icon="create-outline"
        label={t('jobs.grid.edit')}
        onPress={() => router.push('/availability')}
      />
    </Card>
  );
}
