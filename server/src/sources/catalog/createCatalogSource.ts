import { createPool } from './database';
import { querySimilarListings, querySuggestions } from './nameQueries';
import { queryDatasetNames, queryListings } from './recordQueries';
import { queryCandidates, queryCoverage, queryPage } from './searchQueries';
import { decideMatch } from '../../names/decideMatch';
import { createRestaurant, createSearchResults } from '../listing';
import type { RestaurantSource } from '../RestaurantSource';

export interface CatalogSourceOptions {
  databaseUrl: string;
}

/** A merged catalog is under OpenStreetMap's license, so the attribution links to the first. */
const DATASETS = [
  {
    name: 'osm',
    credit: 'OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: 'overture', credit: 'Overture Maps Foundation', url: 'https://overturemaps.org' },
];

/** Connects on first use and only reads, so `databaseUrl` may name a replica. */
export function createCatalogSource({ databaseUrl }: CatalogSourceOptions): RestaurantSource {
  const pool = createPool(databaseUrl);

  return {
    supportedFilters: ['excludeChains', 'includeUnknownHours'],

    async getAttribution() {
      const datasetNames = await queryDatasetNames(pool);
      const datasets = DATASETS.filter(({ name }) => datasetNames.includes(name));
      return {
        attributionText: `© ${datasets.map(({ credit }) => credit).join(', ')}`,
        attributionUrl: datasets[0]?.url ?? null,
      };
    },

    async searchRestaurants(criteria, { now }) {
      // One more than `limit` shows whether another page follows.
      const listings = await queryPage(pool, { ...criteria, limit: criteria.limit + 1 }, now);
      return {
        results: createSearchResults(listings.slice(0, criteria.limit), now),
        hasMore: listings.length > criteria.limit,
      };
    },

    async findCandidates(criteria, { now }) {
      return createSearchResults(await queryCandidates(pool, criteria, now), now);
    },

    isAreaCovered: center => queryCoverage(pool, center),

    async findSuggestions(criteria, { now }) {
      return createSearchResults(await querySuggestions(pool, criteria, now), now);
    },

    async matchRestaurants(request, { now }) {
      const listingsByItem = await querySimilarListings(pool, request, now);
      return request.items.map((item, index) => {
        const { status, results } = decideMatch(item, listingsByItem[index] ?? []);
        return { status, results: createSearchResults(results, now) };
      });
    },

    async getRestaurants(providerIds, { now }) {
      const listings = await queryListings(pool, providerIds, now);
      const listedIds = listings.map(listing => listing.providerId);
      return {
        results: listings.map(listing => createRestaurant(listing, now)),
        unlistedIds: providerIds.filter(providerId => !listedIds.includes(providerId)),
      };
    },

    async checkHealth() {
      await queryDatasetNames(pool);
    },

    close: () => pool.end(),
  };
}
