import { DEFAULT_FILTERS } from '@noshwheel/contract';

import { findCachedSearch, insertSearch, recenterResponse } from './searchCache';
import { createTestSearchResult, START_TIME } from '../../../__tests__/support/fixtures';

function createSearch({ latitude = 34, categories = [], address = '1 Main St' } = {}) {
  return {
    request: {
      area: { mode: 'near', latitude, longitude: -118 },
      filters: { ...DEFAULT_FILTERS, categories },
    },
    response: {
      results: [createTestSearchResult({ address })],
      center: { latitude, longitude: -118 },
      receivedAt: START_TIME,
    },
  };
}

describe('insertSearch', () => {
  it('replaces an earlier search for the same request', () => {
    const search = createSearch({ address: 'New' });

    expect(insertSearch([createSearch()], search, START_TIME)).toEqual([search]);
  });

  it('drops the oldest of 11 searches', () => {
    const searches = Array.from({ length: 10 }, (_, latitude) => createSearch({ latitude }));
    const search = createSearch();

    expect(insertSearch(searches, search, START_TIME)).toEqual([search, ...searches.slice(0, 9)]);
  });

  it('drops older searches beyond 1 MB of UTF-8', () => {
    const address = '寿'.repeat(200_000);
    const searches = [createSearch({ latitude: 1, address })];

    expect(insertSearch(searches, createSearch({ address }), START_TIME)).toHaveLength(1);
  });
});

describe('findCachedSearch', () => {
  const cachedSearch = createSearch();

  it('returns the search that is centered nearest', () => {
    const searches = [createSearch({ latitude: 34.03 }), cachedSearch];
    const { request } = createSearch({ latitude: 34.01 });

    expect(findCachedSearch(searches, request, START_TIME)).toBe(cachedSearch);
  });

  it.each([
    ['a position beyond the radius', { latitude: 34.1 }],
    ['other filters', { categories: ['thai'] }],
  ])('does not match %s', (_name, differences) => {
    const { request } = createSearch(differences);

    expect(findCachedSearch([cachedSearch], request, START_TIME)).toBeUndefined();
  });
});

it('omits a result beyond the radius of the new center', () => {
  const { results } = recenterResponse(createSearch(), { latitude: 34.2, longitude: -118.4 });

  expect(results).toEqual([]);
});
