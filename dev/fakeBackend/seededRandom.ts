import { createHash } from 'node:crypto';

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface SeededRandom {
  /** Returns a number in [0, 1). */
  generateFraction(): number;
  generateBoolean(probabilityOfTrue: number): boolean;
  /** Both bounds are inclusive. */
  generateInteger(min: number, max: number): number;
  selectItem<Item>(items: readonly Item[]): Item;
}

export function createSeededRandom(seed: string): SeededRandom {
  const generator = xoroshiro128plus(createHash('sha256').update(seed).digest().readInt32BE());
  return {
    generateFraction: () => uniformFloat64(generator),
    generateBoolean: probabilityOfTrue => uniformFloat64(generator) < probabilityOfTrue,
    generateInteger: (min, max) => uniformInt(generator, min, max),
    selectItem: <Item>(items: readonly Item[]) =>
      items[uniformInt(generator, 0, items.length - 1)] as Item,
  };
}
