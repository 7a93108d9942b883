import uuid from 'react-native-uuid';

export type RandomByteSource = (byteCount: number) => Uint8Array;

const BYTE_VALUE_COUNT = 256;

function getRandomByte(getRandomBytes: RandomByteSource): number {
  const [byte] = getRandomBytes(1);
  if (byte === undefined) {
    throw new Error('getRandomBytes(1) returned an empty array');
  }
  return byte;
}

/** Uniform in [0, count). Rejection sampling discards the byte values that cause modulo bias. */
export function selectRandomIndex(count: number, getRandomBytes: RandomByteSource): number {
  if (count < 1 || count > BYTE_VALUE_COUNT) {
    throw new RangeError(`count must be from 1 to ${BYTE_VALUE_COUNT}, received ${count}`);
  }
  const unbiasedValueCount = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % count);
  let byte = getRandomByte(getRandomBytes);
  while (byte >= unbiasedValueCount) {
    byte = getRandomByte(getRandomBytes);
  }
  return byte % count;
}

/** Uniform over 256 evenly spaced values from -1 to 1. */
export function selectRandomSignedFraction(getRandomBytes: RandomByteSource): number {
  return (getRandomByte(getRandomBytes) / (BYTE_VALUE_COUNT - 1)) * 2 - 1;
}

/** Returns a uniformly random permutation. */
export function shuffleItems<Item>(items: Item[], getRandomBytes: RandomByteSource): Item[] {
  const shuffledItems: Item[] = [];
  for (const item of items) {
    shuffledItems.splice(selectRandomIndex(shuffledItems.length + 1, getRandomBytes), 0, item);
  }
  return shuffledItems;
}

export function createId(getRandomBytes: RandomByteSource): string {
  // Without `random`, the library uses Math.random.
  return uuid.v4({ random: Array.from(getRandomBytes(16)) });
}
