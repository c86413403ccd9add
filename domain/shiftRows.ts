import { inWeekOrder, type WeekRange } from './week';

/** One time range on several days: how the editor takes shifts, and how cards sum them up. */
export type ShiftRow = { days: number[]; start: string; end: string };

export function toShiftRows(shifts: readonly WeekRange[]): ShiftRow[] {
  const rows: ShiftRow[] = [];
  for (const { day, start, end } of [...shifts].sort(inWeekOrder)) {
    const row = rows.find((known) => known.start === start && known.end === end);
    if (row) row.days.push(day);
    else rows.push({ days: [day], start, end });
  }
  return rows;
}

export const fromShiftRows = (rows: readonly ShiftRow[]): WeekRange[] =>
  rows.flatMap(({ days, start, end }) => days.map((day) => ({ day, start, end })));

/** The row that gave `fromShiftRows(rows)[shiftIndex]`. */
export const rowOfShift = (rows: readonly ShiftRow[], shiftIndex: number) =>
  rows.flatMap(({ days }, row) => days.map(() => row))[shiftIndex];
