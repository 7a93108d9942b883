import {
  type Coordinates,
  DEFAULT_RADIUS_METERS,
  type Match,
  type MatchesRequest,
  type OptionalFilter,
  optionalFilterSchema,
  type PlacesResponse,
  type Restaurant,
  type SearchResult,
} from '@noshwheel/contract';

import { listCellsNear } from './grid';
import { findListing, generateCellListings } from './sampleListings';
import { type Scenario, simulateFailure } from './scenarios';
import { createThinListing, THIN_DATA_FILTERS } from './thinData';
import { decideMatch, getMatchCenter } from '../../server/src/names/decideMatch';
import { rankSuggestions } from '../../server/src/names/rankSuggestions';
import { CLOSED_SCHEDULE } from '../../server/src/openingHours/schedule';
import { selectCandidates } from '../../server/src/sources/candidates';
import {
  createRestaurant,
  createSearchResults,
  type Listing,
  type NearbyListing,
  selectWithinRadius,
} from '../../server/src/sources/listing';
import { matchesCriteria } from '../../server/src/sources/matchesCriteria';
import type {
  Attribution,
  PageCriteria,
  RequestContext,
  RestaurantSource,
  SearchCriteria,
  SearchPage,
  SuggestionCriteria,
} from '../../server/src/sources/RestaurantSource';

// The contract's 40 km would generate 25,000 listings for each name.
const NAME_SEARCH_RADIUS_METERS = DEFAULT_RADIUS_METERS;

/** Serves fictional restaurants around any point, and fails as `scenario` directs. */
export class FakeSource implements RestaurantSource {
  scenario: Scenario = 'normal';
  supportedFiltersOverride?: OptionalFilter[];
  private readonly overridesById = new Map<string, Partial<Restaurant>>();
  private readonly unlistedIds = new Set<string>();

  get supportedFilters(): OptionalFilter[] {
    const filters = this.scenario === 'thinData' ? THIN_DATA_FILTERS : optionalFilterSchema.options;
    return this.supportedFiltersOverride ?? filters;
  }

  async getAttribution(): Promise<Attribution> {
    return { attributionText: 'Sample data', attributionUrl: null };
  }

  async searchRestaurants(criteria: PageCriteria, context: RequestContext): Promise<SearchPage> {
    const listings = await this.listNearby(criteria.center, criteria.radiusMeters);
    const matches = listings.filter(listing => matchesCriteria(listing, criteria));
    const pageEnd = criteria.offset + criteria.limit;
    return {
      results: this.createResults(matches.slice(criteria.offset, pageEnd), context),
      hasMore: matches.length > pageEnd,
    };
  }

  async findCandidates(criteria: SearchCriteria, context: RequestContext): Promise<SearchResult[]> {
    const listings = await this.listNearby(criteria.center, criteria.radiusMeters);
    return this.createResults(selectCandidates(listings, criteria), context);
  }

  async isAreaCovered(): Promise<boolean> {
    return this.scenario !== 'uncovered';
  }

  async findSuggestions(
    { name, center }: SuggestionCriteria,
    context: RequestContext,
  ): Promise<SearchResult[]> {
    const listings = await this.listNearby(center, NAME_SEARCH_RADIUS_METERS);
    return this.createResults(rankSuggestions(name, listings), context);
  }

  matchRestaurants({ center, items }: MatchesRequest, context: RequestContext): Promise<Match[]> {
    const matches = items.map(async item => {
      const listings = await this.listNearby(
        getMatchCenter(item, center),
        NAME_SEARCH_RADIUS_METERS,
      );
      const { status, results } = decideMatch(item, listings);
      return { status, results: this.createResults(results, context) };
    });
    return Promise.all(matches);
  }

  async getRestaurants(providerIds: string[], { now }: RequestContext): Promise<PlacesResponse> {
    await simulateFailure(this.scenario);
    const listings = this.applyControls(providerIds.flatMap(id => findListing(id) ?? []));
    return {
      results: listings.map(listing => this.applyOverrides(createRestaurant(listing, now))),
      unlistedIds: providerIds.filter(id => !listings.some(listing => listing.providerId === id)),
    };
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
    this.supportedFiltersOverride = undefined;
    this.overridesById.clear();
    this.unlistedIds.clear();
  }

  private async listNearby(center: Coordinates, radiusMeters: number): Promise<NearbyListing[]> {
    await simulateFailure(this.scenario);
    const listings = listCellsNear(center, radiusMeters).flatMap(generateCellListings);
    return selectWithinRadius(this.applyControls(listings), center, radiusMeters);
  }

  private applyControls(listings: Listing[]): Listing[] {
    if (this.scenario === 'empty' || this.scenario === 'uncovered') {
      return [];
    }
    return listings
      .filter(listing => !this.unlistedIds.has(listing.providerId))
      .map(listing => (this.scenario === 'thinData' ? createThinListing(listing) : listing))
      .map(listing => this.applyOverrides(this.applyHoursOverride(listing)));
  }

  /** Makes the filters agree with an override of `isClosed` or `openIntervals`. */
  private applyHoursOverride(listing: Listing): Listing {
    const fields = this.overridesById.get(listing.providerId);
    if (fields?.isClosed) {
      return { ...listing, schedule: CLOSED_SCHEDULE };
    }
    return fields?.openIntervals === null ? { ...listing, schedule: null } : listing;
  }

  /** Applies to a listing for the filters, and again to the restaurant for its hours. */
  private applyOverrides<Value extends Listing | Restaurant>(value: Value): Value {
    const fields = this.overridesById.get(value.providerId);
    return fields ? { ...value, ...fields } : value;
  }

  private createResults(listings: NearbyListing[], { now }: RequestContext): SearchResult[] {
    return createSearchResults(listings, now).map(result => this.applyOverrides(result));
  }
}
