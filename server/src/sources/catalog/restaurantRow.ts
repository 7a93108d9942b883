import {
  convertToEarthCenteredPoint,
  type CategoryAlias,
  type Coordinates,
  type Restaurant,
} from '@noshwheel/contract';

import { formatSchedule, parseSchedule, type HoursColumns } from './rowHours';
import { evaluateSchedule } from '../../openingHours/evaluateSchedule';
import type { Schedule } from '../../openingHours/schedule';
import type { SearchPage } from '../RestaurantSource';

/** A restaurant as the catalog stores it. */
export interface CatalogRestaurant extends Coordinates {
  providerId: string;
  name: string;
  categoryTitles: string[];
  categoryAliases: CategoryAlias[];
  address: string | null;
  phone: string | null;
  providerUrl: string;
  timeZone: string;
  /** Null when the hours are unknown. */
  schedule: Schedule | null;
}

/** A row of the `restaurants` table. */
export interface RestaurantRow extends HoursColumns {
  provider_id: string;
  name: string;
  category_titles: string[];
  category_aliases: CategoryAlias[];
  latitude: number;
  longitude: number;
  address: string | null;
  phone: string | null;
  provider_url: string;
  time_zone: string;
}

interface InsertRow extends RestaurantRow {
  location: string;
}

export interface SearchRow extends RestaurantRow {
  distance_meters: number;
}

export function formatCube(coordinates: Coordinates): string {
  return convertToEarthCenteredPoint(coordinates).join(',');
}

export function convertToRow({ schedule, ...restaurant }: CatalogRestaurant): InsertRow {
  return {
    provider_id: restaurant.providerId,
    name: restaurant.name,
    category_titles: restaurant.categoryTitles,
    category_aliases: restaurant.categoryAliases,
    latitude: restaurant.latitude,
    longitude: restaurant.longitude,
    location: formatCube(restaurant),
    address: restaurant.address,
    phone: restaurant.phone,
    provider_url: restaurant.providerUrl,
    time_zone: restaurant.timeZone,
    ...formatSchedule(schedule),
  };
}

export function convertToRestaurant(
  row: RestaurantRow,
  now: Date,
  fetchedAt = now.toISOString(),
): Restaurant {
  return {
    providerId: row.provider_id,
    name: row.name,
    categoryTitles: row.category_titles,
    categoryAliases: row.category_aliases,
    rating: null,
    reviewCount: null,
    priceLevel: null,
    latitude: row.latitude,
    longitude: row.longitude,
    address: row.address,
    phone: row.phone,
    providerUrl: row.provider_url,
    imageUrl: null,
    ...evaluateSchedule(parseSchedule(row), row.time_zone, now),
    fetchedAt,
  };
}

/** A row beyond `limit` shows that another page follows. */
export function convertToSearchPage(rows: SearchRow[], limit: number, now: Date): SearchPage {
  const fetchedAt = now.toISOString();
  return {
    results: rows.slice(0, limit).map(row =>
      Object.assign(convertToRestaurant(row, now, fetchedAt), {
        distanceMeters: Math.round(row.distance_meters),
      }),
    ),
    hasMore: rows.length > limit,
  };
}
