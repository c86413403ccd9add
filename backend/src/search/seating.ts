import { NEIGHBOURHOODS } from '../../../domain/barcelona';
import { JOB_TYPES } from '../../../domain/jobTypes';
import { type Bits, BitTable, setBit } from './bits';
import { FitSets } from './fitSets';
import { type ListedJob, toWeekSpans, type WeekSpans } from './listedJob';
import { StartSets } from './startSets';

export const NEIGHBOURHOOD_CODES = NEIGHBOURHOODS.map(({ code }) => code);

/** Gives each listed advert a numbered seat, and keeps every set and column over those seats up to date. */
export class Seating {
  readonly table = new BitTable();
  readonly jobAt: (ListedJob | undefined)[] = [];
  readonly spansAt: WeekSpans[] = [];
  readonly timeAt: number[] = [];
  readonly centsAt: number[] = [];
  readonly neighbourhoodAt: number[] = [];
  /** Upper bounds for each word of 32 seats, which let a sort skip it. */
  readonly latestIn: number[] = [];
  readonly topCentsIn: number[] = [];
  readonly fits = new FitSets(this.table, this.spansAt);
  readonly starts = new StartSets(this.table, this.spansAt);

  private readonly takenRow = this.table.reserve(1);
  private readonly typeRows = this.table.reserve(JOB_TYPES.length);
  private readonly neighbourhoodRows = this.table.reserve(NEIGHBOURHOOD_CODES.length);
  private readonly seatOf = new Map<string, number>();
  private readonly seatsOfOwner = new Map<string, Set<number>>();
  private readonly vacant: number[] = [];

  put(job: ListedJob): void {
    this.remove(job.id);
    const seat = this.vacant.pop() ?? this.jobAt.length;
    const word = seat >> 5;
    this.table.makeRoomFor(seat);
    this.jobAt[seat] = job;
    this.spansAt[seat] = toWeekSpans(job.shifts);
    this.timeAt[seat] = Date.parse(job.publishedAt);
    this.centsAt[seat] = Math.round(job.payPerHour * 100);
    this.neighbourhoodAt[seat] = NEIGHBOURHOOD_CODES.indexOf(job.neighbourhood);
    this.latestIn[word] = Math.max(this.latestIn[word] ?? 0, this.timeAt[seat]);
    this.topCentsIn[word] = Math.max(this.topCentsIn[word] ?? 0, this.centsAt[seat]);
    this.seatOf.set(job.id, seat);
    const owner = job.business.ownerUserId;
    this.seatsOfOwner.set(owner, (this.seatsOfOwner.get(owner) ?? new Set<number>()).add(seat));
    this.mark(seat, job, true);
  }

  remove(id: string): void {
    const seat = this.seatOf.get(id);
    if (seat === undefined) return;
    const job = this.jobAt[seat]!;
    this.mark(seat, job, false);
    this.seatsOfOwner.get(job.business.ownerUserId)?.delete(seat);
    this.seatOf.delete(id);
    this.jobAt[seat] = undefined;
    this.vacant.push(seat);
  }

  allExcept(ownerIds: readonly string[]): Bits {
    const seats = this.table.borrow();
    seats.set(this.table.row(this.takenRow));
    for (const owner of ownerIds) this.seatsOfOwner.get(owner)?.forEach((seat) => setBit(seats, seat, false));
    return seats;
  }

  ofType(type: ListedJob['type']): Bits {
    return this.table.row(this.typeRows + JOB_TYPES.indexOf(type));
  }

  inNeighbourhood(code: string): Bits {
    return this.table.row(this.neighbourhoodRows + NEIGHBOURHOOD_CODES.indexOf(code));
  }

  private mark(seat: number, job: ListedJob, on: boolean): void {
    setBit(this.table.row(this.takenRow), seat, on);
    setBit(this.ofType(job.type), seat, on);
    setBit(this.inNeighbourhood(job.neighbourhood), seat, on);
    this.fits.mark(seat, on);
    this.starts.mark(seat, on);
  }
}
