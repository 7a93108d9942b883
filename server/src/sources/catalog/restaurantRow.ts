import {
  convertToEarthCenteredPoint,
  type CategoryAlias,
  type Coordinates,
  type RestaurantFeature,
  type RestaurantKind,
} from '@noshwheel/contract';

import { formatSchedule, parseSchedule, type HoursColumns } from './rowHours';
import { normalizeName } from '../../names/normalizeName';
import type { Listing, NearbyListing } from '../listing';

/** The columns of the `restaurants` table that hold a `Listing`. */
export interface RestaurantRow extends HoursColumns {
  provider_id: string;
  name: string;
  category_titles: string[];
  category_aliases: CategoryAlias[];
  kinds: RestaurantKind[];
  brand: string | null;
  features: RestaurantFeature[];
  latitude: number;
  longitude: number;
  address: string | null;
  phone: string | null;
  provider_url: string;
  website_url: string | null;
  menu_url: string | null;
  is_unconfirmed: boolean;
  time_zone: string;
}

interface InsertRow extends RestaurantRow {
  location: string;
  normalized_name: string;
}

export interface NearbyRow extends RestaurantRow {
  distance_meters: number;
}

export function formatCube(coordinates: Coordinates): string {
  return convertToEarthCenteredPoint(coordinates).join(',');
}

export function convertToRow(listing: Listing): InsertRow {
  return {
    provider_id: listing.providerId,
    name: listing.name,
    normalized_name: normalizeName(listing.name),
    category_titles: listing.categoryTitles,
    category_aliases: listing.categoryAliases,
    kinds: listing.kinds,
    brand: listing.brand,
    features: listing.features,
    latitude: listing.latitude,
    longitude: listing.longitude,
    location: formatCube(listing),
    address: listing.address,
    phone: listing.phone,
    provider_url: listing.providerUrl,
    website_url: listing.websiteUrl,
    menu_url: listing.menuUrl,
    is_unconfirmed: listing.isUnconfirmed,
    time_zone: listing.timeZone,
    ...formatSchedule(listing.schedule),
  };
}

export function convertToListing(row: RestaurantRow): Listing {
  return {
    providerId: row.provider_id,
    name: row.name,
    categoryTitles: row.category_titles,
    categoryAliases: row.category_aliases,
    kinds: row.kinds,
    brand: row.brand,
    features: row.features,
    rating: null,
    reviewCount: null,
    priceLevel: null,
    latitude: row.latitude,
    longitude: row.longitude,
    address: row.address,
    phone: row.phone,
    providerUrl: row.provider_url,
    websiteUrl: row.website_url,
    menuUrl: row.menu_url,
    imageUrl: null,
    isUnconfirmed: row.is_unconfirmed,
    timeZone: row.time_zone,
    schedule: parseSchedule(row),
  };
}

export function convertToNearbyListing(row: NearbyRow): NearbyListing {
  return { ...convertToListing(row), distanceMeters: Math.round(row.distance_meters) };
}
