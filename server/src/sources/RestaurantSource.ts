import type {
  Coordinates,
  Match,
  MatchesRequest,
  OptionalFilter,
  PlacesResponse,
  SearchFilters,
  SearchResult,
  SourceInfo,
} from '@noshwheel/contract';

export interface RequestContext {
  /** The present: each record's `fetchedAt`, and the time to which its `isClosed` refers. */
  now: Date;
  /** Identifies the client for quota accounting. Must not be logged. */
  clientKey: string;
}

export interface SearchCriteria extends SearchFilters {
  center: Coordinates;
  /** The time at which a restaurant must be open. */
  openAt: Date;
}

export interface PageCriteria extends SearchCriteria {
  offset: number;
  limit: number;
}

export interface SearchPage {
  /** Unique and nearest first. Full except on the last page. */
  results: SearchResult[];
  hasMore: boolean;
}

export interface SuggestionCriteria {
  /** As the user typed it. Must not be logged. */
  name: string;
  center: Coordinates;
}

export type Attribution = Omit<SourceInfo, 'supportedFilters'>;

/**
 * A method rejects with `SourceUnavailableError` or `SourceRateLimitError` when the underlying
 * service fails. One that takes several items rejects only if it fails for all of them.
 */
export interface RestaurantSource {
  readonly supportedFilters: OptionalFilter[];
  getAttribution(): Promise<Attribution>;
  searchRestaurants(criteria: PageCriteria, context: RequestContext): Promise<SearchPage>;
  /** Applies the rule of `candidates.ts`. */
  findCandidates(criteria: SearchCriteria, context: RequestContext): Promise<SearchResult[]>;
  /** Whether any restaurant is within `MAX_RADIUS_METERS`. Called only after an empty result. */
  isAreaCovered(center: Coordinates, context: RequestContext): Promise<boolean>;
  findSuggestions(criteria: SuggestionCriteria, context: RequestContext): Promise<SearchResult[]>;
  /** Resolves to one match for each item, in order. */
  matchRestaurants(request: MatchesRequest, context: RequestContext): Promise<Match[]>;
  /** `providerIds` is unique and holds arbitrary text. Results keep its order and its ids. */
  getRestaurants(providerIds: string[], context: RequestContext): Promise<PlacesResponse>;
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}
