import type { Random } from "./types";

/** Returns a Mulberry32 generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function pickIndex(length: number, random: Random): number {
  return Math.floor(random() * length);
}

/** `values` must not be empty. */
export function pickOne<Value>(values: readonly Value[], random: Random): Value {
  return values[pickIndex(values.length, random)];
}

/** Returns up to `count` of `values` in random order, without repetition. */
export function pickMany<Value>(values: readonly Value[], count: number, random: Random): Value[] {
  const pool = values.slice();
  const pickedCount = Math.min(count, pool.length);
  for (let index = 0; index < pickedCount; index += 1) {
    const otherIndex = index + pickIndex(pool.length - index, random);
    [pool[index], pool[otherIndex]] = [pool[otherIndex], pool[index]];
  }
  return pool.slice(0, pickedCount);
}

export function shuffleValues<Value>(values: readonly Value[], random: Random): Value[] {
  return pickMany(values, values.length, random);
}
