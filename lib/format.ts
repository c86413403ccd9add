import { daysBetween, toCityTime, weekDayOf } from '@/domain/cityTime';
import { WEEK_DAYS, type WeekRange } from '@/domain/week';

import type { Translate } from './i18n';

type Moment = string | number | Date;

/** Dates and times are Barcelona's, on a 24-hour clock, wherever the phone is. */
export function formatterFor(t: Translate) {
  const decimal = (digits: string) => (t.language === 'en' ? digits : digits.replace('.', ','));
  const weekDay = (length: 'day' | 'dayShort') => {
    const names = WEEK_DAYS.map((day) => t(`common.${length}.d${day}`));
    return (day: number) => names[day]!;
  };
  const dayShort = weekDay('dayShort');
  const calendar = new Intl.DateTimeFormat(t.language === 'en' ? 'en-GB' : t.language, {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'short',
  });
  const euros = (amount: number) => `${decimal(amount.toFixed(2))} €`;
  const time = (moment: Moment) => toCityTime(moment).time;
  /** Takes `YYYY-MM-DD`. The year shows when it is not this one. */
  const date = (day: string) => {
    const year = day.slice(0, 4);
    const thisYear = toCityTime(Date.now()).date.startsWith(year);
    return `${dayShort(weekDayOf(day))} ${calendar.format(new Date(day))}${thisYear ? '' : ` ${year}`}`;
  };
  const relativeDate = (day: string) => {
    const key = (['common.yesterday', 'common.today', 'common.tomorrow'] as const)[
      daysBetween(toCityTime(Date.now()).date, day) + 1
    ];
    return key ? t(key) : date(day);
  };
  return {
    day: weekDay('day'),
    dayShort,
    euros,
    pay: (amount: number) => `${euros(amount)}/h`,
    hours: (minutes: number) => `${decimal(String(Math.round(minutes / 6) / 10))} h`,
    range: ({ day, start, end }: WeekRange) => `${dayShort(day)} ${start}–${end}`,
    time,
    date,
    relativeDate,
    dateTime: (moment: Moment) => `${date(toCityTime(moment).date)}, ${time(moment)}`,
  };
}
