import type { RestaurantSource } from '../src/sources/RestaurantSource';

/** Creates a source of Jest mocks that lists no restaurants and supports every filter. */
export function createStubSource(): jest.Mocked<RestaurantSource> {
  return {
    info: {
      attributionText: 'Stub data',
      attributionUrl: 'https://example.com',
      supportedFilters: ['priceLevels', 'includeUnknownHours'],
    },
    searchRestaurants: jest.fn().mockResolvedValue({ results: [], hasMore: false }),
    getRestaurant: jest.fn().mockResolvedValue(null),
    checkHealth: jest.fn().mockResolvedValue(undefined),
    close: jest.fn().mockResolvedValue(undefined),
  };
}
