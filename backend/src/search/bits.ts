/** A set of the index's seats, 32 to a word. Sets that meet in one call have the same length. */
export type Bits = Int32Array;

export function setBit(bits: Bits, seat: number, on: boolean): void {
  if (on) bits[seat >> 5]! |= 1 << seat;
  else bits[seat >> 5]! &= ~(1 << seat);
}

/** Four sets to a pass, to write the target less often. */
export function addAll(target: Bits, sets: readonly Bits[]): Bits {
  for (let at = 0; at < sets.length; at += 4) {
    const [a = target, b = a, c = a, d = a] = sets.slice(at, at + 4);
    for (let word = 0; word < target.length; word++)
      target[word]! |= a[word]! | b[word]! | c[word]! | d[word]!;
  }
  return target;
}

export function intersect(target: Bits, a: Bits, b: Bits): Bits {
  for (let word = 0; word < target.length; word++) target[word] = a[word]! & b[word]!;
  return target;
}

export function subtract(target: Bits, a: Bits, b: Bits): Bits {
  for (let word = 0; word < target.length; word++) target[word] = a[word]! & ~b[word]!;
  return target;
}

export function countShared(a: Bits, b: Bits): number {
  let count = 0;
  for (let word = 0; word < a.length; word++) {
    let ones = a[word]! & b[word]!;
    ones -= (ones >>> 1) & 0x55555555;
    ones = (ones & 0x33333333) + ((ones >>> 2) & 0x33333333);
    count += Math.imul((ones + (ones >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
  }
  return count;
}

/** The seat of the lowest set bit of `ones`, which is part of word number `word`. */
export const firstSeat = (word: number, ones: number) => (word << 5) + 31 - Math.clz32(ones & -ones);

export function forEachSeat(bits: Bits, visit: (seat: number) => void): void {
  for (let word = 0; word < bits.length; word++) {
    for (let ones = bits[word]!; ones !== 0; ones &= ones - 1) visit(firstSeat(word, ones));
  }
}

/** Sets that grow together, and scratch sets of the same length so that a search allocates none. */
export class BitTable {
  words = 0;
  private rows: Bits[] = [];
  private scratch: Bits[] = [];
  private lent = 0;

  /** Adds empty rows, and gives the number of the first. */
  reserve(count: number): number {
    return this.rows.push(...Array.from({ length: count }, () => new Int32Array(this.words))) - count;
  }

  row(number: number): Bits {
    return this.rows[number]!;
  }

  makeRoomFor(seat: number): void {
    if (seat >> 5 < this.words) return;
    this.words = Math.ceil(this.words * 1.125) + 4;
    this.rows = this.rows.map((row) => {
      const longer = new Int32Array(this.words);
      longer.set(row);
      return longer;
    });
    this.scratch = [];
  }

  /** An empty set, valid until `reclaim`. */
  borrow(): Bits {
    return (this.scratch[this.lent++] ??= new Int32Array(this.words)).fill(0);
  }

  reclaim(): void {
    this.lent = 0;
  }
}
