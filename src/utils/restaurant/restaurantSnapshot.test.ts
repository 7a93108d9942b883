import { createSnapshot, updateSnapshot } from './restaurantSnapshot';
import { buildFoundEntry, buildSearchResult } from '../../../__tests__/support/fixtures';

it('truncates a provider name to 60 characters', () => {
  expect(createSnapshot(buildSearchResult({ name: 'a'.repeat(62) })).name).toBe(
    `${'a'.repeat(59)}…`,
  );
});

it('keeps the distance when the newer record has none', () => {
  const record = buildSearchResult({ rating: 3 });
  delete record.distanceMeters;

  expect(updateSnapshot(buildFoundEntry(), record)).toMatchObject({
    rating: 3,
    distanceMeters: 820,
  });
});

it('ignores an older record', () => {
  const olderRecord = buildSearchResult({ rating: 3, fetchedAt: '2027-01-01T00:00:00Z' });

  expect(updateSnapshot(buildFoundEntry(), olderRecord).rating).toBe(4.5);
});
