import { limits } from './limits';
import { Problem } from './problem';
import { integer, listOf, objectOf, type Rule, text } from './rules';
import {
  DAY_MINUTES,
  GRID_START,
  mergeRanges,
  SLOT_MINUTES,
  SLOTS_PER_DAY,
  toClock,
  toMinutes,
  WEEK_DAYS,
  type WeekRange,
} from './week';

export const weekDay = integer(0, 6);

function minutesOfDay(input: unknown, latest: number): number {
  const clock = text(limits.shortText)(input);
  if (!/^\d{1,2}[:.][0-5]\d$/.test(clock) || toMinutes(clock) > latest) throw new Problem('bad_time');
  return toMinutes(clock);
}

export const startTime: Rule<string> = (input) => toClock(minutesOfDay(input, DAY_MINUTES - 1));

/** Time pickers have no 24:00, so an end of 00:00 means it. */
export const endTime: Rule<string> = (input) => toClock(minutesOfDay(input, DAY_MINUTES) || DAY_MINUTES);

const rangeFields = objectOf({ day: weekDay, start: startTime, end: endTime });

export const weekRange: Rule<WeekRange> = (input) => {
  const range = rangeFields(input);
  if (range.end <= range.start) throw new Problem('end_not_after_start', 'end');
  return range;
};

/** May be empty, as in a draft. Keeps the given order, so that error paths match the form. */
export const shiftList: Rule<WeekRange[]> = (input) => {
  const shifts = listOf(weekRange, limits.shifts)(input);
  const overlapping = shifts.findIndex((shift, index) =>
    shifts
      .slice(0, index)
      .some(({ day, start, end }) => day === shift.day && start < shift.end && shift.start < end),
  );
  if (overlapping >= 0) throw new Problem('shifts_overlap', `[${overlapping}]`);
  return shifts;
};

const gridRange: Rule<WeekRange> = (input) => {
  const range = weekRange(input);
  for (const edge of ['start', 'end'] as const) {
    const minutes = toMinutes(range[edge]);
    if (minutes < GRID_START || minutes % SLOT_MINUTES !== 0) throw new Problem('off_grid', edge);
  }
  return range;
};

export const availabilityGrid: Rule<WeekRange[]> = (input) => {
  const ranges = listOf(gridRange, WEEK_DAYS.length * SLOTS_PER_DAY)(input);
  if (ranges.length === 0) throw new Problem('no_availability');
  return mergeRanges(ranges);
};
