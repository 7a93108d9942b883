import { createId, selectRandomIndex, shuffleItems } from './random';
import { createSeededBytes } from '../../../__tests__/support/fixtures';

const COUNTS = Array.from({ length: 39 }, (_, index) => index + 2);

describe('selectRandomIndex', () => {
  it.each(COUNTS)('maps the same number of byte values to each of %i indexes', count => {
    const unreadBytes = Array.from({ length: 256 }, (_, byte) => byte);
    const readByte = () => Uint8Array.of(unreadBytes.pop());
    const frequencies = Array(count).fill(0);

    while (unreadBytes.length > 0) {
      frequencies[selectRandomIndex(count, readByte)] += 1;
    }

    expect(frequencies).toEqual(Array(count).fill(Math.floor(256 / count)));
  });

  it.each([0, 257])('throws for a count of %i', count => {
    expect(() => selectRandomIndex(count, createSeededBytes(1))).toThrow(RangeError);
  });
});

describe('shuffleItems', () => {
  it('returns every item once', () => {
    expect(shuffleItems([1, 2, 3], createSeededBytes(1)).sort()).toEqual([1, 2, 3]);
  });

  it('puts each item among the first 8 about equally often', () => {
    const getRandomBytes = createSeededBytes(1);
    const items = Array.from({ length: 40 }, (_, index) => index);
    const frequencies = Array(40).fill(0);

    for (let sampleIndex = 0; sampleIndex < 5_000; sampleIndex++) {
      shuffleItems(items, getRandomBytes)
        .slice(0, 8)
        .forEach(item => (frequencies[item] += 1));
    }

    // The mean is 1,000 and the standard deviation 28.
    expect(Math.min(...frequencies)).toBeGreaterThan(900);
    expect(Math.max(...frequencies)).toBeLessThan(1_100);
  });
});

it('creates an id from the given bytes', () => {
  const getZeroBytes = byteCount => new Uint8Array(byteCount);

  expect(createId(getZeroBytes)).toBe('00000000-0000-4000-8000-000000000000');
});
