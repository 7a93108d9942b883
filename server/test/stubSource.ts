import { optionalFilterSchema } from '@noshwheel/contract';

import type { RestaurantSource } from '../src/sources/RestaurantSource';

/** Creates a source of Jest mocks that lists no restaurants and supports every filter. */
export function createStubSource(): jest.Mocked<RestaurantSource> {
  return {
    supportedFilters: optionalFilterSchema.options,
    getAttribution: jest.fn().mockResolvedValue({ attributionText: 'Stub', attributionUrl: null }),
    searchRestaurants: jest.fn().mockResolvedValue({ results: [], hasMore: false }),
    findCandidates: jest.fn().mockResolvedValue([]),
    isAreaCovered: jest.fn().mockResolvedValue(true),
    findSuggestions: jest.fn().mockResolvedValue([]),
    matchRestaurants: jest.fn().mockResolvedValue([]),
    getRestaurants: jest.fn(async providerIds => ({ results: [], unlistedIds: providerIds })),
    checkHealth: jest.fn().mockResolvedValue(undefined),
    close: jest.fn().mockResolvedValue(undefined),
  };
}
