import { NEIGHBOURHOODS } from '../../../domain/barcelona';
import { JOB_TYPES } from '../../../domain/jobTypes';
import { type Bits, BitTable, onesIn, setBit } from './bits';
import { FitSets } from './fitSets';
import { type ListedJob, type SeatedJob, toSeatedJob } from './listedJob';
import { ShiftTable } from './shiftTable';
import { StartSets } from './startSets';

/** A neighbourhood's seats. They fill whole words, so that it is filtered and counted 32 seats at a time. */
type Section = { words: number[]; vacant: number[] };

/** Gives each listed advert a numbered seat, and keeps every set and column over those seats up to date. */
export class Seating {
  readonly table = new BitTable();
  readonly jobAt: (SeatedJob | undefined)[] = [];
  readonly shifts = new ShiftTable();
  readonly timeAt: number[] = [];
  readonly centsAt: number[] = [];
  /** Upper bounds for each word of 32 seats, which let a sort skip it. */
  readonly latestIn: number[] = [];
  readonly topCentsIn: number[] = [];
  readonly fits = new FitSets(this.table, this.shifts);
  readonly starts = new StartSets(this.table, this.shifts);

  private readonly takenRow = this.table.reserve(1);
  private readonly typeRows = this.table.reserve(JOB_TYPES.length);
  private readonly sections = new Map<string, Section>(
    NEIGHBOURHOODS.map(({ code }) => [code, { words: [], vacant: [] }]),
  );
  private readonly seatOf = new Map<string, number>();
  private readonly seatsOfOwner = new Map<string, Set<number>>();

  put(job: ListedJob): void {
    this.remove(job.id);
    const seat = this.findSeatIn(job.neighbourhood);
    const word = seat >> 5;
    this.jobAt[seat] = toSeatedJob(job);
    this.shifts.put(seat, job.shifts);
    this.timeAt[seat] = Date.parse(job.publishedAt);
    this.centsAt[seat] = Math.round(job.payPerHour * 100);
    this.latestIn[word] = Math.max(this.latestIn[word]!, this.timeAt[seat]);
    this.topCentsIn[word] = Math.max(this.topCentsIn[word]!, this.centsAt[seat]);
    this.seatOf.set(job.id, seat);
    const owner = job.business.ownerUserId;
    this.seatsOfOwner.set(owner, (this.seatsOfOwner.get(owner) ?? new Set<number>()).add(seat));
    this.mark(seat, true);
  }

  remove(id: string): void {
    const seat = this.seatOf.get(id);
    if (seat === undefined) return;
    const { ownerId, neighbourhood } = this.jobAt[seat]!;
    this.mark(seat, false);
    this.seatsOfOwner.get(ownerId)?.delete(seat);
    this.seatOf.delete(id);
    this.jobAt[seat] = undefined;
    this.sections.get(neighbourhood)!.vacant.push(seat);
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

  inNeighbourhoods(codes: readonly string[]): Bits {
    const seats = this.table.borrow().fill(0);
    for (const code of codes) for (const word of this.sections.get(code)!.words) seats[word] = -1;
    return seats;
  }

  /** How many of `seats` lie in each of `NEIGHBOURHOODS`. */
  tallyByNeighbourhood(seats: Bits): number[] {
    const tally = [];
    for (const { words } of this.sections.values()) {
      let count = 0;
      for (const word of words) count += onesIn(seats[word]!);
      tally.push(count);
    }
    return tally;
  }

  private findSeatIn(neighbourhood: string): number {
    const { words, vacant } = this.sections.get(neighbourhood)!;
    if (vacant.length === 0) {
      const word = this.latestIn.push(0) - 1;
      this.topCentsIn.push(0);
      words.push(word);
      for (let bit = 31; bit >= 0; bit--) vacant.push(word * 32 + bit);
      this.table.makeRoomFor(word * 32);
    }
    return vacant.pop()!;
  }

  private mark(seat: number, on: boolean): void {
    const job = this.jobAt[seat]!;
    setBit(this.table.row(this.takenRow), seat, on);
    setBit(this.ofType(job.type), seat, on);
    this.fits.mark(seat, on);
    this.starts.mark(seat, on);
  }
}
