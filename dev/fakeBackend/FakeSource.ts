import {
  type OptionalFilter,
  optionalFilterSchema,
  type Restaurant,
  type SearchResult,
  type SourceInfo,
} from '@noshwheel/contract';

import { listCellsNear } from './grid';
import { findListing, generateCellListings } from './sampleListings';
import { SourceRateLimitError, SourceUnavailableError } from '../../server/src/sources/errors';
import {
  createRestaurant,
  type Listing,
  matchesAny,
  selectWithinRadius,
} from '../../server/src/sources/listing';
import type {
  RequestContext,
  RestaurantSource,
  SearchCriteria,
  SearchPage,
} from '../../server/src/sources/RestaurantSource';

export const SCENARIOS = [
  'normal',
  'rateLimited',
  'timeout',
  'empty',
  'unavailable',
  'malformed',
] as const;
export type Scenario = (typeof SCENARIOS)[number];

const RETRY_AFTER_SECONDS = 60;

function matchesCriteria(restaurant: Restaurant, criteria: SearchCriteria): boolean {
  return (
    !restaurant.isClosed &&
    (restaurant.openIntervals !== null || criteria.includeUnknownHours) &&
    matchesAny(restaurant.categoryAliases, criteria.categories) &&
    matchesAny([restaurant.priceLevel], criteria.priceLevels)
  );
}

/** Serves fictional restaurants around any point, and fails as `scenario` directs. */
export class FakeSource implements RestaurantSource {
  scenario: Scenario = 'normal';
  supportedFilters: OptionalFilter[] = optionalFilterSchema.options;
  private readonly overridesById = new Map<string, Partial<Restaurant>>();
  private readonly unlistedIds = new Set<string>();

  get info(): SourceInfo {
    return {
      attributionText: 'Sample data',
      attributionUrl: null,
      supportedFilters: this.supportedFilters,
    };
  }

  async searchRestaurants(criteria: SearchCriteria, { now }: RequestContext): Promise<SearchPage> {
    await this.simulateFailure();

    const listings = listCellsNear(criteria.center, criteria.radiusMeters)
      .flatMap(generateCellListings)
      .filter(listing => this.isListed(listing))
      .map(listing => this.applyOverrides(listing));
    const pageEnd = criteria.offset + criteria.limit;

    const matches: SearchResult[] = [];
    for (const { listing, distanceMeters } of selectWithinRadius(listings, criteria)) {
      const restaurant = this.applyOverrides(createRestaurant(listing, now));
      if (matchesCriteria(restaurant, criteria)) {
        matches.push({ ...restaurant, distanceMeters });
      }
      if (matches.length > pageEnd) {
        break;
      }
    }
    return { results: matches.slice(criteria.offset, pageEnd), hasMore: matches.length > pageEnd };
  }

  async getRestaurant(providerId: string, { now }: RequestContext): Promise<Restaurant | null> {
    await this.simulateFailure();

    const listing = findListing(providerId);
    return listing && this.isListed(listing)
      ? this.applyOverrides(createRestaurant(listing, now))
      : null;
  }

  async checkHealth(): Promise<void> {}

  async close(): Promise<void> {}

  overrideRestaurant(providerId: string, fields: Partial<Restaurant>): void {
    this.overridesById.set(providerId, { ...this.overridesById.get(providerId), ...fields });
  }

  unlistRestaurant(providerId: string): void {
    this.unlistedIds.add(providerId);
  }

  reset(): void {
    this.scenario = 'normal';
    this.supportedFilters = optionalFilterSchema.options;
    this.overridesById.clear();
    this.unlistedIds.clear();
  }

  private async simulateFailure(): Promise<void> {
    switch (this.scenario) {
      case 'rateLimited':
        throw new SourceRateLimitError('scenario is rateLimited', RETRY_AFTER_SECONDS);
      case 'unavailable':
        throw new SourceUnavailableError('scenario is unavailable');
      case 'timeout':
        // Never settles.
        return new Promise(() => {});
    }
  }

  private isListed({ providerId }: Listing): boolean {
    return this.scenario !== 'empty' && !this.unlistedIds.has(providerId);
  }

  /** Applies to a listing for its coordinates, and again to the restaurant for its open status. */
  private applyOverrides<Value extends Listing | Restaurant>(value: Value): Value {
    const fields = this.overridesById.get(value.providerId);
    return fields ? { ...value, ...fields } : value;
  }
}
