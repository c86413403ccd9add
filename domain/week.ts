/** `[start, end)` on one weekday in Barcelona wall time. Day 0 is Monday; times are `HH:mm`. */
export type WeekRange = { day: number; start: string; end: string };

export const WEEK_DAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const DAY_MINUTES = 24 * 60;

/** The availability grid: half hours from 07:00 to 24:00. */
export const GRID_START = 7 * 60;
export const SLOT_MINUTES = 30;
export const SLOTS_PER_DAY = (DAY_MINUTES - GRID_START) / SLOT_MINUTES;

export const toMinutes = (clock: string) => Number(clock.slice(0, -3)) * 60 + Number(clock.slice(-2));

export const twoDigits = (value: number) => String(value).padStart(2, '0');

export const toClock = (minutes: number) =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

export const totalMinutes = (ranges: readonly WeekRange[]) =>
  ranges.reduce((sum, { start, end }) => sum + toMinutes(end) - toMinutes(start), 0);

export const inWeekOrder = (a: WeekRange, b: WeekRange) =>
  a.day - b.day || toMinutes(a.start) - toMinutes(b.start);

/** Sorts ranges and joins those that touch or overlap. */
export function mergeRanges(ranges: readonly WeekRange[]): WeekRange[] {
  const merged: WeekRange[] = [];
  for (const range of [...ranges].sort(inWeekOrder)) {
    const last = merged.at(-1);
    if (last?.day !== range.day || range.start > last.end) merged.push({ ...range });
    else if (range.end > last.end) last.end = range.end;
  }
  return merged;
}
