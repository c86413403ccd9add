import { totalMinutes, type WeekRange } from '@/domain/week';
import { useT } from '@/lib/i18n';

import { useFormat } from './useFormat';

/** Shifts, free hours and the fit, in the user's language. */
export function useWeekWords() {
  const t = useT();
  const { day, dayShort, range, hours } = useFormat();
  const times = ({ start, end }: WeekRange) => `${start}–${end}`;
  return {
    day,
    dayShort,
    range,
    times,
    hours: (ranges: readonly WeekRange[]) => hours(totalMinutes(ranges)),
    fit: (percent: number) => (percent === 100 ? t('jobs.fit.whole') : t('jobs.fit.part', { percent })),
    upcoming(shift: WeekRange & { daysAhead: number }) {
      if (shift.daysAhead < 2)
        return `${t(shift.daysAhead ? 'common.tomorrow' : 'common.today')} ${times(shift)}`;
      return shift.daysAhead === 7
        ? `${t('jobs.nextWeek', { day: dayShort(shift.day) })} ${times(shift)}`
        : range(shift);
    },
  };
}
