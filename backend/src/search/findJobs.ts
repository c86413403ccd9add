import type { JobFilters, JobSort } from '../../../domain/api/adverts';
import type { WeekRange } from '../../../domain/week';
import { type Bits, firstSeat, intersect, subtract } from './bits';
import { FreeTime } from './fitSets';
import { jobJson } from './listedJob';
import { Ranking, type Standing } from './ranking';
import type { Seating } from './seating';
import { Selection } from './selection';

export type JobQuery = JobFilters & { sort: JobSort; limit: number; after?: Standing };

export type Seeker = {
  availability: readonly WeekRange[] | null;
  /** Users with a block between them and the seeker, in either direction. */
  hiddenOwners: readonly string[];
  appliedTo: readonly string[];
};

export type FoundJobs = { itemsJson: string[]; total: number; next?: Standing; facetsJson?: string };

/** A seat's rank, and an upper bound on the ranks in a word of seats. */
type Scale = { at: (seat: number) => number; topIn: (word: number) => number };

const flatScale = (rank: number): Scale => ({ at: () => rank, topIn: () => rank });

/** Goes from the last seat down. Later words are mostly newer, so the page fills early and the rest is skipped. */
function offerAll({ latestIn, timeAt, jobAt }: Seating, ranking: Ranking, seats: Bits, scale: Scale): void {
  for (let word = seats.length - 1; word >= 0; word--) {
    if (seats[word] === 0 || !ranking.hasRoomFor(scale.topIn(word), latestIn[word]!)) continue;
    for (let ones = seats[word]!; ones !== 0; ones &= ones - 1) {
      const seat = firstSeat(word, ones);
      const rank = scale.at(seat);
      const time = timeAt[seat]!;
      if (ranking.hasRoomFor(rank, time)) ranking.offer({ rank, time, id: jobAt[seat]!.id, seat });
    }
  }
}

export function findJobs(seating: Seating, query: JobQuery, seeker: Seeker): FoundJobs {
  const { table, shifts, centsAt, topCentsIn, jobAt } = seating;
  const freeTime = seeker.availability && new FreeTime(seeker.availability);
  const selection = new Selection(seating, query, freeTime, seeker.hiddenOwners);
  const { matches, fitting } = selection;
  // One more than the page, to learn whether another follows.
  const ranking = new Ranking(query.limit + 1, query.after);

  if (query.sort === 'pay') {
    offerAll(seating, ranking, matches, { at: (seat) => centsAt[seat]!, topIn: (word) => topCentsIn[word]! });
  } else if (query.sort === 'fit' && freeTime) {
    offerAll(seating, ranking, intersect(table.borrow(), matches, fitting), flatScale(100));
    if (!ranking.isFull) {
      const partial: Scale = { at: (seat) => freeTime.percentOf(shifts, seat), topIn: () => 99 };
      offerAll(seating, ranking, subtract(table.borrow(), matches, fitting), partial);
    }
  } else {
    offerAll(seating, ranking, matches, flatScale(0));
  }

  const page = ranking.best.slice(0, query.limit);
  return {
    itemsJson: page.map(({ seat, id }) =>
      jobJson(jobAt[seat]!, freeTime && freeTime.percentOf(shifts, seat), seeker.appliedTo.includes(id)),
    ),
    total: selection.total,
    next: ranking.isFull ? page.at(-1) : undefined,
    facetsJson: query.after ? undefined : selection.facetsJson(),
  };
}
