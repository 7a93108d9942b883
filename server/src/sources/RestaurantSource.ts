import type {
  CategoryAlias,
  Coordinates,
  PriceLevel,
  Restaurant,
  SearchResult,
  SourceInfo,
} from '@noshwheel/contract';

export interface SearchCriteria {
  center: Coordinates;
  radiusMeters: number;
  /** A restaurant matches if it has any of these. Empty matches all. */
  categories: CategoryAlias[];
  /** A restaurant matches if it has any of these. Empty matches all. */
  priceLevels: PriceLevel[];
  includeUnknownHours: boolean;
  offset: number;
  limit: number;
}

export interface RequestContext {
  /** The instant at which opening hours are evaluated; becomes each record's `fetchedAt`. */
  now: Date;
  /** Identifies the client for quota accounting. Must not be logged. */
  clientKey: string;
}

export interface SearchPage {
  /** Open at `now`, inside the radius, unique and nearest first. Full except on the last page. */
  results: SearchResult[];
  hasMore: boolean;
}

/** Each method rejects with `SourceUnavailableError` when the underlying service fails. */
export interface RestaurantSource {
  readonly info: SourceInfo;
  searchRestaurants(criteria: SearchCriteria, context: RequestContext): Promise<SearchPage>;
  /** Resolves to null when the source does not list `providerId`. */
  getRestaurant(providerId: string, context: RequestContext): Promise<Restaurant | null>;
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}
