import { createFoundSnapshot, updateSnapshot } from './restaurantSnapshot';
import { createTestFoundEntry, createTestSearchResult } from '../../../__tests__/support/fixtures';

it('truncates a provider name to 60 characters', () => {
  expect(createFoundSnapshot(createTestSearchResult({ name: 'a'.repeat(62) }), null).name).toBe(
    `${'a'.repeat(59)}…`,
  );
});

it('keeps the distance when the newer record has none', () => {
  const record = createTestSearchResult({ rating: 3 });
  delete record.distanceMeters;

  expect(updateSnapshot(createTestFoundEntry(), record)).toMatchObject({
    rating: 3,
    searchDistance: { meters: 820 },
  });
});

it('ignores an older record', () => {
  const olderRecord = createTestSearchResult({ rating: 3, fetchedAt: '2027-01-01T00:00:00Z' });

  expect(updateSnapshot(createTestFoundEntry(), olderRecord).rating).toBe(4.5);
});
