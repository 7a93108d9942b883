import { findCachedSearch, insertSearch } from './searchCache';
import { DEFAULT_FILTERS } from './searchFilters';
import { createTestSearchResult, START_TIME } from '../../../__tests__/support/fixtures';

function createSearch({ latitude = 34, categories = [], address = '1 Main St' } = {}) {
  return {
    request: {
      area: { mode: 'near', latitude, longitude: -118 },
      filters: { ...DEFAULT_FILTERS, categories },
    },
    response: { results: [createTestSearchResult({ address })], receivedAt: START_TIME },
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

  it('matches a position 110 m away', () => {
    const { request } = createSearch({ latitude: 34.001 });

    expect(findCachedSearch([cachedSearch], request, START_TIME)).toBe(cachedSearch);
  });

  it.each([
    ['a position 1 km away', { latitude: 34.01 }],
    ['other filters', { categories: ['thai'] }],
  ])('does not match %s', (_name, differences) => {
    const { request } = createSearch(differences);

    expect(findCachedSearch([cachedSearch], request, START_TIME)).toBeUndefined();
  });
});
