import type { Settings } from '../settings';
import { createCatalogSource } from './catalog';
import type { RestaurantSource } from './RestaurantSource';
import { createYelpSource } from './yelp';

/** Yelp takes precedence over the catalog. Returns null when `settings` names neither. */
export function createConfiguredSource(settings: Settings): RestaurantSource | null {
  if (settings.yelpApiKey) {
    return createYelpSource({
      apiKey: settings.yelpApiKey,
      apiUrl: settings.yelpApiUrl,
      callsPerSecond: settings.yelpCallsPerSecond,
      dailyCallsPerClient: settings.yelpDailyCallsPerClient,
    });
  }
  if (settings.databaseUrl) {
    return createCatalogSource({ databaseUrl: settings.databaseUrl });
  }
  return null;
}
