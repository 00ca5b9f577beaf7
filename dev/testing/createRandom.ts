import { v4 as createUuid } from 'uuid';

export interface Random {
  /** Returns a number in (0, 1). */
  next(): number;
  nextInteger(min: number, max: number): number;
  /** A `skew` above 1 favours the first items. */
  pickItem<Item>(items: readonly Item[], skew?: number): Item;
  nextId(): string;
}

/** The Park–Miller generator. `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  return {
    next,
    nextInteger: (min, max) => min + Math.floor(next() * (max - min + 1)),
    pickItem: (items, skew = 1) => items[Math.floor(next() ** skew * items.length)]!,
    nextId: () => createUuid({ random: new Uint8Array(16).map(() => next() * 256) }),
  };
}
