import {
  GRID_START,
  mergeRanges,
  SLOT_MINUTES,
  SLOTS_PER_DAY,
  toClock,
  WEEK_DAYS,
  type WeekRange,
} from './week';
import { findClashes } from './fit';

/** One half hour of the availability grid; slot 0 starts at 07:00. */
export type Cell = { day: number; slot: number };

export const SLOTS = Array.from({ length: SLOTS_PER_DAY }, (_, slot) => slot);

export const slotStart = (slot: number) => toClock(GRID_START + slot * SLOT_MINUTES);

export const onDays = (days: readonly number[], start: string, end: string): WeekRange[] =>
  days.map((day) => ({ day, start, end }));

const WEEKDAYS = WEEK_DAYS.slice(0, 5);

export const WEEK_PRESETS = {
  mornings: onDays(WEEKDAYS, '07:00', '14:00'),
  afternoons: onDays(WEEKDAYS, '14:00', '19:00'),
  evenings: onDays(WEEKDAYS, '19:00', '24:00'),
  weekends: onDays(WEEK_DAYS.slice(5), '07:00', '24:00'),
};

export function isFree(week: readonly WeekRange[], { day, slot }: Cell): boolean {
  const time = slotStart(slot);
  return week.some((range) => range.day === day && range.start <= time && time < range.end);
}

export const addRanges = (week: readonly WeekRange[], ranges: readonly WeekRange[]) =>
  mergeRanges([...week, ...ranges]);

export const removeRanges = (week: readonly WeekRange[], ranges: readonly WeekRange[]) =>
  findClashes(week, ranges);

/** Fills the rectangle between two cells, or erases it when the stroke began on a free one. */
export function paintStroke(week: readonly WeekRange[], from: Cell, to: Cell): WeekRange[] {
  const block = onDays(
    WEEK_DAYS.slice(Math.min(from.day, to.day), Math.max(from.day, to.day) + 1),
    slotStart(Math.min(from.slot, to.slot)),
    slotStart(Math.max(from.slot, to.slot) + 1),
  );
  return isFree(week, from) ? removeRanges(week, block) : addRanges(week, block);
}

export const rangesOn = <T extends WeekRange>(week: readonly T[], day: number) =>
  week.filter((range) => range.day === day);

/** The target days become the same as the source day. */
export const copyDay = (week: readonly WeekRange[], source: number, targets: readonly number[]) =>
  addRanges(
    week.filter(({ day }) => !targets.includes(day)),
    rangesOn(week, source).flatMap(({ start, end }) => onDays(targets, start, end)),
  );
