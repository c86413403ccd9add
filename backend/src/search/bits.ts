/**
 * A set of the index's seats, 32 to a word. `wide` is the same memory at 64 a time, which halves a pass over it.
 * Sets that meet in one call have the same length, a multiple of 4.
 */
export type Bits = Int32Array & { wide: BigInt64Array };

function emptyBits(words: number): Bits {
  const bits = new Int32Array(words);
  return Object.assign(bits, { wide: new BigInt64Array(bits.buffer) });
}

export function setBit(bits: Bits, seat: number, on: boolean): void {
  if (on) bits[seat >> 5]! |= 1 << seat;
  else bits[seat >> 5]! &= ~(1 << seat);
}

/** Takes at least one set. Four go to a pass, to write the target less often. */
export function unite(target: Bits, sets: readonly Bits[]): Bits {
  const { wide } = target;
  target.set(sets[0]!);
  for (let next = 1; next < sets.length; next += 4) {
    const a = sets[next]!.wide;
    const b = sets[next + 1]?.wide ?? a;
    const c = sets[next + 2]?.wide ?? a;
    const d = sets[next + 3]?.wide ?? a;
    for (let at = 0; at < wide.length; at++) wide[at]! |= a[at]! | b[at]! | c[at]! | d[at]!;
  }
  return target;
}

export function intersect(target: Bits, { wide: a }: Bits, { wide: b }: Bits): Bits {
  const { wide } = target;
  for (let at = 0; at < wide.length; at++) wide[at] = a[at]! & b[at]!;
  return target;
}

export function subtract(target: Bits, { wide: a }: Bits, { wide: b }: Bits): Bits {
  const { wide } = target;
  // V8 compiles `^` on these to one instruction, but not `~`.
  for (let at = 0; at < wide.length; at++) wide[at] = a[at]! & (b[at]! ^ -1n);
  return target;
}

export function onesIn(word: number): number {
  const pairs = (word - ((word >>> 1) & 0x55555555)) | 0;
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Adds four words at a time in binary, bit by bit, and counts only the carries (the Harley–Seal method). */
export function countShared(a: Bits, b: Bits): number {
  let ones = 0;
  let twos = 0;
  let fours = 0;
  for (let word = 0; word < a.length; word += 4) {
    const first = a[word]! & b[word]!;
    const second = a[word + 1]! & b[word + 1]!;
    const third = a[word + 2]! & b[word + 2]!;
    const fourth = a[word + 3]! & b[word + 3]!;
    const earlyCarry = (first & second) | ((first ^ second) & ones);
    ones ^= first ^ second;
    const lateCarry = (third & fourth) | ((third ^ fourth) & ones);
    ones ^= third ^ fourth;
    fours += onesIn((earlyCarry & lateCarry) | ((earlyCarry ^ lateCarry) & twos));
    twos ^= earlyCarry ^ lateCarry;
  }
  return 4 * fours + 2 * onesIn(twos) + onesIn(ones);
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
    return this.rows.push(...Array.from({ length: count }, () => emptyBits(this.words))) - count;
  }

  row(number: number): Bits {
    return this.rows[number]!;
  }

  makeRoomFor(seat: number): void {
    if (seat >> 5 < this.words) return;
    this.words = 4 * Math.ceil((this.words * 1.0625 + 1) / 4);
    this.rows = this.rows.map((row) => {
      const longer = emptyBits(this.words);
      longer.set(row);
      return longer;
    });
    this.scratch = [];
  }

  /** A set to overwrite, valid until `reclaim`. */
  borrow(): Bits {
    return (this.scratch[this.lent++] ??= emptyBits(this.words));
  }

  reclaim(): void {
    this.lent = 0;
  }
}
