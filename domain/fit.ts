import { inWeekOrder, mergeRanges, totalMinutes, WEEK_DAYS, type WeekRange } from './week';

export type DayFit = 'none' | 'fits' | 'clash';

/** The parts of the shifts that the availability leaves uncovered, in week order. */
export function findClashes(shifts: readonly WeekRange[], availability: readonly WeekRange[]): WeekRange[] {
  const free = mergeRanges(availability);
  const clashes: WeekRange[] = [];
  for (const { day, start, end } of [...shifts].sort(inWeekOrder)) {
    let coveredUntil = start;
    for (const range of free) {
      if (range.day !== day || range.end <= coveredUntil || range.start >= end) continue;
      if (range.start > coveredUntil) clashes.push({ day, start: coveredUntil, end: range.start });
      coveredUntil = range.end;
    }
    if (coveredUntil < end) clashes.push({ day, start: coveredUntil, end });
  }
  return clashes;
}

/** Rounds half up, in integers so that no float error can tip it. */
export const coveredPercent = (coveredMinutes: number, shiftMinutes: number) =>
  shiftMinutes === 0 ? 0 : Math.floor((coveredMinutes * 200 + shiftMinutes) / (shiftMinutes * 2));

export function overlapPct(shifts: readonly WeekRange[], availability: readonly WeekRange[]): number {
  const minutes = totalMinutes(shifts);
  return coveredPercent(minutes - totalMinutes(findClashes(shifts, availability)), minutes);
}

export function fitByDay(shifts: readonly WeekRange[], availability: readonly WeekRange[]): DayFit[] {
  const clashes = findClashes(shifts, availability);
  return WEEK_DAYS.map((day) => {
    if (clashes.some((clash) => clash.day === day)) return 'clash';
    return shifts.some((shift) => shift.day === day) ? 'fits' : 'none';
  });
}
