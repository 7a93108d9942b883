import type { SourceInfo } from '@noshwheel/contract';

import { createPool, queryCatalog } from './database';
import { buildRestaurantQuery, buildSearchQuery, HEALTH_QUERY } from './queries';
import {
  convertToRestaurant,
  convertToSearchPage,
  type RestaurantRow,
  type SearchRow,
} from './restaurantRow';
import type { RestaurantSource } from '../RestaurantSource';

export interface CatalogSourceOptions {
  databaseUrl: string;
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
      return convertToSearchPage(rows, criteria.limit, now);
    },

    async getRestaurant(providerId, { now }) {
      if (!PROVIDER_ID_PATTERN.test(providerId)) {
        return null;
      }
      const query = buildRestaurantQuery(providerId, now);
      const row = await queryCatalog<RestaurantRow | null>(pool, query);
      return row && convertToRestaurant(row, now);
    },

    async checkHealth() {
      await queryCatalog(pool, HEALTH_QUERY);
    },

    close: () => pool.end(),
  };
}
