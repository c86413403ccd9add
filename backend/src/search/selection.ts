import { type Facets, type JobFilters, START_PRESETS } from '../../../domain/api/adverts';
import { neighbourhoodsIn } from '../../../domain/areas';
import { DISTRICTS, NEIGHBOURHOODS } from '../../../domain/barcelona';
import { JOB_TYPES } from '../../../domain/jobTypes';
import { WEEK_DAYS } from '../../../domain/week';
import { type Bits, countShared, intersect, unite } from './bits';
import { byArea, byDay, byPreset, byType } from './facetJson';
import type { FreeTime } from './fitSets';
import type { Seating } from './seating';
import { ANY_DAY, ANY_START, type StartRange, toStartRange } from './startSets';

const PRESET_RANGES = Object.values(START_PRESETS).map(toStartRange);
const MEMBERS = new Map([...NEIGHBOURHOODS, ...DISTRICTS].map(({ code }) => [code, neighbourhoodsIn(code)]));

/** The adverts that pass each filter of one search. A filter that is not in use has no set. */
export class Selection {
  readonly matches: Bits;
  readonly fitting: Bits;
  readonly total: number;

  private readonly visible: Bits;
  private readonly days: readonly number[];
  private readonly startsByDay: Bits[];
  private readonly when: Bits | undefined;
  private readonly where: Bits | undefined;
  private readonly what: Bits | undefined;
  private readonly fit: Bits | undefined;

  constructor(
    private readonly seating: Seating,
    filters: JobFilters,
    freeTime: FreeTime | null,
    hiddenOwners: readonly string[],
  ) {
    const { day, type, neighbourhood, startFrom, startTo } = filters;
    const range = toStartRange(filters);
    seating.table.reclaim();
    this.visible = seating.allExcept(hiddenOwners);
    this.fitting = freeTime ? seating.fits.fitting(this.visible, freeTime) : seating.table.borrow().fill(0);
    this.days = day?.length ? day : [ANY_DAY];
    this.startsByDay = WEEK_DAYS.map((each) => seating.starts.on(each, range));
    const chosenStarts = day?.length ? day.map((each) => this.startsByDay[each]!) : this.startsByDay;

    if (day?.length || startFrom || startTo) this.when = this.anyOf(chosenStarts);
    if (type?.length) this.what = this.anyOf(type.map((each) => seating.ofType(each)));
    if (neighbourhood?.length) {
      const chosen = neighbourhood.flatMap((area) => MEMBERS.get(area)!);
      this.where = seating.inNeighbourhoods(chosen.map(({ code }) => code));
    }
    if (filters.fitsMe) this.fit = this.fitting;
    this.matches = this.allOf(this.when, this.where, this.what, this.fit);
    this.total = countShared(this.matches, this.matches);
  }

  /** The JSON of `Facets`. */
  facetsJson(): string {
    const { when, where, what, fit, seating } = this;
    const anyTime = when ? this.allOf(where, what, fit) : this.matches;
    const anywhere = where ? this.allOf(when, what, fit) : this.matches;
    const anyType = what ? this.allOf(when, where, fit) : this.matches;
    const anyFit = fit ? this.allOf(when, where, what) : this.matches;
    const startingIn = (range: StartRange) =>
      countShared(anyTime, this.anyOf(this.days.map((day) => seating.starts.on(day, range))));
    const without: Facets['without'] = {
      day: when ? countShared(anyTime, this.anyOf(this.startsByDay)) : this.total,
      start: when ? startingIn(ANY_START) : this.total,
      neighbourhood: this.count(anywhere),
      type: this.count(anyType),
      fitsMe: this.count(anyFit),
      all: this.count(this.visible),
    };
    return (
      `{"day":${byDay(this.startsByDay.map((starts) => countShared(anyTime, starts)))},` +
      `"type":${byType(JOB_TYPES.map((type) => countShared(anyType, seating.ofType(type))))},` +
      `"neighbourhood":${byArea(seating.tallyByNeighbourhood(anywhere))},` +
      `"start":${byPreset(PRESET_RANGES.map(startingIn))},` +
      `"fitsMe":${countShared(anyFit, this.fitting)},"without":${JSON.stringify(without)}}`
    );
  }

  private count(seats: Bits): number {
    return seats === this.matches ? this.total : countShared(seats, seats);
  }

  private anyOf(sets: Bits[]): Bits {
    return sets.length === 1 ? sets[0]! : unite(this.seating.table.borrow(), sets);
  }

  private allOf(...sets: (Bits | undefined)[]): Bits {
    return sets.reduce<Bits>(
      (kept, set) => (set ? intersect(this.seating.table.borrow(), kept, set) : kept),
      this.visible,
    );
  }
}
