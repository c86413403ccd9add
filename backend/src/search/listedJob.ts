import type { Job } from '../../../domain/api/adverts';
import { DAY_MINUTES, toMinutes, type WeekRange } from '../../../domain/week';

/** A live advert of a verified business, without what depends on who is looking. */
export type ListedJob = Omit<Job, 'overlapPct' | 'applied'>;

/** Start, end, start, end… in minutes from Monday 00:00. */
export type WeekSpans = readonly number[];

export const toWeekSpans = (ranges: readonly WeekRange[]): WeekSpans =>
  ranges.flatMap(({ day, start, end }) => [
    day * DAY_MINUTES + toMinutes(start),
    day * DAY_MINUTES + toMinutes(end),
  ]);
