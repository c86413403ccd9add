import { START_PRESETS } from '../../../domain/api/adverts';
import { DAY_MINUTES, toMinutes, WEEK_DAYS } from '../../../domain/week';
import { addAll, type Bits, type BitTable, forEachSeat, setBit, subtract } from './bits';
import type { WeekSpans } from './listedJob';

/** Inclusive bounds on a shift's start, in minutes of the day. */
export type StartRange = { from: number; to: number };

export const toStartRange = ({ startFrom = '00:00', startTo = '23:59' }): StartRange => ({
  from: toMinutes(startFrom),
  to: toMinutes(startTo),
});

export const ANY_START = toStartRange({});

/** The ranges that have a set of their own for each day, widest first. Others are put together from these. */
const KEPT_RANGES: StartRange[] = [
  ANY_START,
  ...Object.values(START_PRESETS).map(toStartRange),
  ...Array.from({ length: 48 }, (_, half) => ({ from: half * 30, to: half * 30 + 29 })),
  ...Array.from({ length: 48 }, (_, half) => ({ from: half * 30, to: half * 30 })),
];
const HALF_HOURS = KEPT_RANGES.length - 96;

/** Which adverts have one and the same shift on a day and starting within a range. */
export class StartSets {
  private readonly firstRow: number;

  constructor(
    private readonly table: BitTable,
    private readonly spansAt: readonly WeekSpans[],
  ) {
    this.firstRow = table.reserve(WEEK_DAYS.length * KEPT_RANGES.length);
  }

  mark(seat: number, on: boolean): void {
    const spans = this.spansAt[seat]!;
    for (let at = 0; at < spans.length; at += 2) {
      const day = Math.floor(spans[at]! / DAY_MINUTES);
      const minute = spans[at]! % DAY_MINUTES;
      KEPT_RANGES.forEach(({ from, to }, range) => {
        if (from <= minute && minute <= to) setBit(this.kept(day, range), seat, on);
      });
    }
  }

  /** The result may be one of the index's own sets: do not change it. */
  on(day: number, { from, to }: StartRange): Bits {
    const whole = KEPT_RANGES.findIndex((kept) => kept.from === from && kept.to === to);
    if (whole >= 0) return this.kept(day, whole);

    const found = this.table.borrow();
    for (let minute = from; minute <= to;) {
      const half = Math.floor(minute / 30);
      const range = KEPT_RANGES.findIndex((kept) => kept.from === minute && kept.to <= to);
      if (range >= 0) {
        addAll(found, this.kept(day, range));
        minute = KEPT_RANGES[range]!.to + 1;
        continue;
      }
      const unsure = subtract(this.table.borrow(), this.kept(day, HALF_HOURS + half), found);
      forEachSeat(unsure, (seat) => {
        setBit(found, seat, this.startsWithin(seat, day * DAY_MINUTES + from, day * DAY_MINUTES + to));
      });
      minute = (half + 1) * 30;
    }
    return found;
  }

  private startsWithin(seat: number, from: number, to: number): boolean {
    return this.spansAt[seat]!.some((minute, at) => at % 2 === 0 && from <= minute && minute <= to);
  }

  private kept(day: number, range: number): Bits {
    return this.table.row(this.firstRow + day * KEPT_RANGES.length + range);
  }
}
