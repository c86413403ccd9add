import { START_PRESETS } from '../../../domain/api/adverts';
import { DAY_MINUTES, toMinutes, WEEK_DAYS } from '../../../domain/week';
import { type Bits, type BitTable, forEachSeat, setBit, unite } from './bits';
import type { ShiftTable } from './shiftTable';

/** Inclusive bounds on a shift's start, in minutes of the day. */
export type StartRange = { from: number; to: number };

export const toStartRange = ({ startFrom = '00:00', startTo = '23:59' }): StartRange => ({
  from: toMinutes(startFrom),
  to: toMinutes(startTo),
});

export const ANY_START = toStartRange({});

/** Stands for a day in `StartSets.on`. */
export const ANY_DAY = WEEK_DAYS.length;

const QUARTER = 15;

const every = (step: number, length: number): StartRange[] =>
  Array.from({ length: DAY_MINUTES / step }, (_, at) => ({ from: at * step, to: at * step + length - 1 }));

/** The ranges that have a set of their own for each day, widest first. Others are put together from these. */
const KEPT_RANGES = [
  ANY_START,
  ...Object.values(START_PRESETS).map(toStartRange),
  ...every(60, 60),
  ...every(QUARTER, QUARTER),
  ...every(QUARTER, 1),
].map((range, row) => ({ ...range, row }));

const RANGES_AROUND = Array.from({ length: DAY_MINUTES }, (_, minute) =>
  KEPT_RANGES.filter(({ from, to }) => from <= minute && minute <= to),
);

/** Which adverts have one and the same shift on a day and starting within a range. */
export class StartSets {
  private readonly firstRow: number;

  constructor(
    private readonly table: BitTable,
    private readonly shifts: ShiftTable,
  ) {
    this.firstRow = table.reserve((ANY_DAY + 1) * KEPT_RANGES.length);
  }

  mark(seat: number, on: boolean): void {
    this.shifts.forEach(seat, (start) => {
      for (const { row } of RANGES_AROUND[start % DAY_MINUTES]!) {
        setBit(this.kept(Math.floor(start / DAY_MINUTES), row), seat, on);
        setBit(this.kept(ANY_DAY, row), seat, on);
      }
    });
  }

  /** The result may be one of the index's own sets: do not change it. */
  on(day: number, range: StartRange): Bits {
    const parts: Bits[] = [];
    for (let minute = range.from; minute <= range.to;) {
      const around = RANGES_AROUND[minute]!;
      const inside = around.find(({ from, to }) => from >= range.from && to <= range.to);
      const { row, to } = inside ?? around.at(-1)!;
      parts.push(inside ? this.kept(day, row) : this.checkEach(this.kept(day, row), day, range));
      minute = to + 1;
    }
    return parts.length === 1 ? parts[0]! : unite(this.table.borrow(), parts);
  }

  /** For a quarter of an hour that the range cuts through. */
  private checkEach(candidates: Bits, day: number, { from, to }: StartRange): Bits {
    const found = this.table.borrow().fill(0);
    const isWantedStart = (minute: number) =>
      (day === ANY_DAY || day === Math.floor(minute / DAY_MINUTES)) &&
      from <= minute % DAY_MINUTES &&
      minute % DAY_MINUTES <= to;
    forEachSeat(candidates, (seat) =>
      this.shifts.forEach(seat, (start) => isWantedStart(start) && setBit(found, seat, true)),
    );
    return found;
  }

  private kept(day: number, row: number): Bits {
    return this.table.row(this.firstRow + day * KEPT_RANGES.length + row);
  }
}
