import type { SourceInfo } from '@noshwheel/contract';

import { createPool, queryCatalog } from './database';
import { buildRestaurantQuery, buildSearchQuery, HEALTH_QUERY } from './queries';
import { convertToRestaurant, type RestaurantRow } from './restaurantRow';
import type { RestaurantSource } from '../RestaurantSource';

export interface CatalogSourceOptions {
  databaseUrl: string;
}

interface SearchRow extends RestaurantRow {
  distance_meters: number;
}

const CATALOG_INFO: SourceInfo = {
  attributionText: '© OpenStreetMap contributors',
  attributionUrl: 'https://www.openstreetmap.org/copyright',
  supportedFilters: ['includeUnknownHours'],
};

const PROVIDER_ID_PATTERN = /^osm-(node|way|relation)-\d+$/;

/** Connects on first use and only reads, so `databaseUrl` may name a replica. */
export function createCatalogSource({ databaseUrl }: CatalogSourceOptions): RestaurantSource {
  const pool = createPool(databaseUrl);

  return {
    info: CATALOG_INFO,

    async searchRestaurants(criteria, { now }) {
      const rows = await queryCatalog<SearchRow[]>(pool, buildSearchQuery(criteria, now));
      return {
        results: rows.slice(0, criteria.limit).map(row => ({
          ...convertToRestaurant(row, now),
          distanceMeters: Math.round(row.distance_meters),
        })),
        hasMore: rows.length > criteria.limit,
      };
    },

    async getRestaurant(providerId, { now }) {
      if (!PROVIDER_ID_PATTERN.test(providerId)) {
        return null;
      }
      const row = await queryCatalog<RestaurantRow | null>(pool, buildRestaurantQuery(providerId));
      return row && convertToRestaurant(row, now);
    },

    async checkHealth() {
      await queryCatalog(pool, HEALTH_QUERY);
    },

    close: () => pool.end(),
  };
}
