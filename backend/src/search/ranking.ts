/** Where an advert stands in a sorted list. Higher ranks come first, then later times, then greater ids. */
export type Standing = { rank: number; time: number; id: string };

const comesBefore = (a: Standing, b: Standing) =>
  a.rank !== b.rank ? a.rank > b.rank : a.time !== b.time ? a.time > b.time : a.id > b.id;

/** Keeps the first `size` adverts after a cursor, of those offered in any order. */
export class Ranking {
  readonly best: (Standing & { seat: number })[] = [];
  private last: Standing | undefined;

  constructor(
    private readonly size: number,
    private readonly after: Standing | undefined,
  ) {}

  get isFull(): boolean {
    return this.last !== undefined;
  }

  /** False when nothing of at most this rank and time can get in. */
  hasRoomFor(rank: number, time: number): boolean {
    const { last } = this;
    return !last || rank > last.rank || (rank === last.rank && time >= last.time);
  }

  offer(entry: Standing & { seat: number }): void {
    if (this.after && !comesBefore(this.after, entry)) return;
    const { best } = this;
    let place = best.length;
    for (; place > 0 && comesBefore(entry, best[place - 1]!); place--) best[place] = best[place - 1]!;
    best[place] = entry;
    if (best.length > this.size) best.pop();
    this.last = best[this.size - 1];
  }
}
