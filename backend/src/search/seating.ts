import { NEIGHBOURHOODS } from '../../../domain/barcelona';
import { JOB_TYPES } from '../../../domain/jobTypes';
import { type Bits, BitTable, firstSeat, setBit, subtract } from './bits';
import { FitSets } from './fitSets';
import { type ListedJob, type SeatedJob, toSeatedJob, toWeekSpans, type WeekSpans } from './listedJob';
import { StartSets } from './startSets';

const NEIGHBOURHOOD_NUMBERS = new Map(NEIGHBOURHOODS.map(({ code }, number) => [code, number]));

/** Gives each listed advert a numbered seat, and keeps every set and column over those seats up to date. */
export class Seating {
  readonly table = new BitTable();
  readonly jobAt: (SeatedJob | undefined)[] = [];
  readonly spansAt: WeekSpans[] = [];
  readonly timeAt: number[] = [];
  readonly centsAt: number[] = [];
  /** Upper bounds for each word of 32 seats, which let a sort skip it. */
  readonly latestIn: number[] = [];
  readonly topCentsIn: number[] = [];
  readonly fits = new FitSets(this.table, this.spansAt);
  readonly starts = new StartSets(this.table, this.spansAt);

  private readonly takenRow = this.table.reserve(1);
  private readonly typeRows = this.table.reserve(JOB_TYPES.length);
  private readonly neighbourhoodRows = this.table.reserve(NEIGHBOURHOODS.length);
  private readonly neighbourhoodAt: number[] = [];
  private readonly takenByNeighbourhood = NEIGHBOURHOODS.map(() => 0);
  private readonly seatOf = new Map<string, number>();
  private readonly seatsOfOwner = new Map<string, Set<number>>();
  private readonly vacant: number[] = [];

  put(job: ListedJob): void {
    this.remove(job.id);
    const seat = this.vacant.pop() ?? this.jobAt.length;
    const word = seat >> 5;
    this.table.makeRoomFor(seat);
    this.jobAt[seat] = toSeatedJob(job);
    this.spansAt[seat] = toWeekSpans(job.shifts);
    this.timeAt[seat] = Date.parse(job.publishedAt);
    this.centsAt[seat] = Math.round(job.payPerHour * 100);
    this.neighbourhoodAt[seat] = NEIGHBOURHOOD_NUMBERS.get(job.neighbourhood)!;
    this.latestIn[word] = Math.max(this.latestIn[word] ?? 0, this.timeAt[seat]);
    this.topCentsIn[word] = Math.max(this.topCentsIn[word] ?? 0, this.centsAt[seat]);
    this.seatOf.set(job.id, seat);
    const owner = job.business.ownerUserId;
    this.seatsOfOwner.set(owner, (this.seatsOfOwner.get(owner) ?? new Set<number>()).add(seat));
    this.mark(seat, true);
  }

  remove(id: string): void {
    const seat = this.seatOf.get(id);
    if (seat === undefined) return;
    this.mark(seat, false);
    this.seatsOfOwner.get(this.jobAt[seat]!.ownerId)?.delete(seat);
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
    return this.table.row(this.neighbourhoodRows + NEIGHBOURHOOD_NUMBERS.get(code)!);
  }

  /** How many of `seats`, which are `size` in all, lie in each neighbourhood. */
  tallyByNeighbourhood(seats: Bits, size: number): number[] {
    // When they are most of the index, it is quicker to take away the others.
    const most = 2 * size > this.seatOf.size;
    const tally = this.takenByNeighbourhood.map((taken) => (most ? taken : 0));
    const visited = most ? subtract(this.table.borrow(), this.table.row(this.takenRow), seats) : seats;
    const step = most ? -1 : 1;
    const { neighbourhoodAt } = this;
    for (let word = 0; word < visited.length; word++) {
      for (let ones = visited[word]!; ones !== 0; ones &= ones - 1)
        tally[neighbourhoodAt[firstSeat(word, ones)]!]! += step;
    }
    return tally;
  }

  private mark(seat: number, on: boolean): void {
    const job = this.jobAt[seat]!;
    setBit(this.table.row(this.takenRow), seat, on);
    setBit(this.ofType(job.type), seat, on);
    setBit(this.inNeighbourhood(job.neighbourhood), seat, on);
    this.takenByNeighbourhood[this.neighbourhoodAt[seat]!]! += on ? 1 : -1;
    this.fits.mark(seat, on);
    this.starts.mark(seat, on);
  }
}
