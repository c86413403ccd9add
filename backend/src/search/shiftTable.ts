import { limits } from '../../../domain/limits';
import { DAY_MINUTES, toMinutes, type WeekRange } from '../../../domain/week';

const CELLS_PER_SEAT = 1 + 2 * limits.shifts;

/** Every seat's shifts in one block of memory, since a sort by fit may read them all. */
export class ShiftTable {
  /** For each seat a count, then start, end, start, end… in minutes from Monday 00:00. */
  cells = new Uint16Array();

  put(seat: number, shifts: readonly WeekRange[]): void {
    if (this.from(seat) > this.cells.length) {
      const longer = new Uint16Array(Math.ceil((seat + 1) * 1.25) * CELLS_PER_SEAT);
      longer.set(this.cells);
      this.cells = longer;
    }
    const edges = shifts.flatMap(({ day, start, end }) =>
      [start, end].map((clock) => day * DAY_MINUTES + toMinutes(clock)),
    );
    this.cells.set([edges.length, ...edges], seat * CELLS_PER_SEAT);
  }

  /** A seat's starts and ends are the cells from `from` up to `until`. */
  from(seat: number): number {
    return seat * CELLS_PER_SEAT + 1;
  }

  until(seat: number): number {
    return this.from(seat) + this.cells[seat * CELLS_PER_SEAT]!;
  }

  forEach(seat: number, visit: (start: number, end: number) => void): void {
    for (let at = this.from(seat), until = this.until(seat); at < until; at += 2)
      visit(this.cells[at]!, this.cells[at + 1]!);
  }
}
