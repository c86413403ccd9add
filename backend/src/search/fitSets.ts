import { coveredPercent } from '../../../domain/fit';
import { DAY_MINUTES, SLOT_MINUTES, toMinutes, WEEK_DAYS, type WeekRange } from '../../../domain/week';
import { type Bits, type BitTable, forEachSeat, setBit, subtract, unite } from './bits';
import type { ShiftTable } from './shiftTable';

const WEEK_SLOTS = (WEEK_DAYS.length * DAY_MINUTES) / SLOT_MINUTES;
/** Runs of 1, 2, 4, 8 and 16 half hours. */
const RUN_LEVELS = 5;

/** A student's availability, laid out so that a shift's cover takes two look-ups. */
export class FreeTime {
  /** Free minutes in the week before each half hour. */
  private readonly before: number[] = new Array<number>(WEEK_SLOTS + 2).fill(0);

  constructor(availability: readonly WeekRange[]) {
    for (const { day, start, end } of availability) {
      const slotAfter = (clock: string) => (day * DAY_MINUTES + toMinutes(clock)) / SLOT_MINUTES + 1;
      this.before.fill(SLOT_MINUTES, slotAfter(start), slotAfter(end));
    }
    for (let slot = 1; slot < this.before.length; slot++) this.before[slot]! += this.before[slot - 1]!;
  }

  isFree(slot: number): boolean {
    return this.before[slot + 1]! > this.before[slot]!;
  }

  percentOf(shifts: ShiftTable, seat: number): number {
    const { cells } = shifts;
    let covered = 0;
    let total = 0;
    for (let at = shifts.from(seat), until = shifts.until(seat); at < until; at += 2) {
      covered += this.freeUntil(cells[at + 1]!) - this.freeUntil(cells[at]!);
      total += cells[at + 1]! - cells[at]!;
    }
    return coveredPercent(covered, total);
  }

  private freeUntil(minute: number): number {
    const slot = (minute / SLOT_MINUTES) | 0;
    return Math.min(this.before[slot]! + (minute % SLOT_MINUTES), this.before[slot + 1]!);
  }
}

/** Whether the advert has so few minutes in some half hour that missing them still rounds to 100%. */
function canRoundUp(shifts: ShiftTable, seat: number): boolean {
  let total = 0;
  let smallest = SLOT_MINUTES;
  shifts.forEach(seat, (start, end) => {
    total += end - start;
    smallest = Math.min(
      smallest,
      end - start,
      SLOT_MINUTES - (start % SLOT_MINUTES),
      end % SLOT_MINUTES || SLOT_MINUTES,
    );
  });
  return coveredPercent(total - smallest, total) === 100;
}

/** For each run of half hours, the adverts with a shift in it. A busy stretch is then a union of a few runs. */
export class FitSets {
  private readonly runs: number;
  private readonly rounders: number;

  constructor(
    private readonly table: BitTable,
    private readonly shifts: ShiftTable,
  ) {
    this.runs = table.reserve(RUN_LEVELS * WEEK_SLOTS);
    this.rounders = table.reserve(1);
  }

  mark(seat: number, on: boolean): void {
    setBit(this.table.row(this.rounders), seat, on && canRoundUp(this.shifts, seat));
    this.shifts.forEach(seat, (start, end) => {
      const first = Math.floor(start / SLOT_MINUTES);
      const after = Math.ceil(end / SLOT_MINUTES);
      for (let level = 0; level < RUN_LEVELS; level++) {
        for (let slot = Math.max(0, first + 1 - (1 << level)); slot < after; slot++) {
          setBit(this.run(level, slot), seat, on);
        }
      }
    });
  }

  /** Those of `candidates` whose overlap is 100%. */
  fitting(candidates: Bits, freeTime: FreeTime): Bits {
    const busyRuns: Bits[] = [];
    for (let start = 0, end = 0; start < WEEK_SLOTS; start = ++end) {
      while (end < WEEK_SLOTS && !freeTime.isFree(end)) end++;
      if (end === start) continue;
      const level = Math.min(RUN_LEVELS - 1, 31 - Math.clz32(end - start));
      const lastRun = end - (1 << level);
      for (let slot = start; slot < lastRun; slot += 1 << level) busyRuns.push(this.run(level, slot));
      busyRuns.push(this.run(level, lastRun));
    }
    const clashing = unite(this.table.borrow(), busyRuns);
    forEachSeat(this.table.row(this.rounders), (seat) => {
      setBit(clashing, seat, freeTime.percentOf(this.shifts, seat) < 100);
    });
    return subtract(clashing, candidates, clashing);
  }

  private run(level: number, slot: number): Bits {
    return this.table.row(this.runs + level * WEEK_SLOTS + slot);
  }
}
