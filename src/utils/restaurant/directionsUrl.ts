import type { RestaurantSnapshot } from './restaurantSnapshot';
import { joinParts, normalizeLine } from '../text/text';

type Destination = Pick<RestaurantSnapshot, 'name' | 'address' | 'latitude' | 'longitude'>;

interface PlatformInfo {
  OS: string;
  Version: string | number;
}

interface MapsUrlPrefixes {
  directions: string;
  search: string;
  createNearbySearchUrl: (query: string, center: string) => string;
}

const GOOGLE_MAPS: MapsUrlPrefixes = {
  directions: 'https://www.google.com/maps/dir/?api=1&destination=',
  search: 'https://www.google.com/maps/search/?api=1&query=',
  // The `api=1` form has no parameter for the center, but Android's maps intent has.
  createNearbySearchUrl: (query, center) => `geo:${center}?q=${query}`,
};
const APPLE_MAPS: MapsUrlPrefixes = {
  directions: 'https://maps.apple.com/directions?destination=',
  search: 'https://maps.apple.com/search?query=',
  createNearbySearchUrl: (query, center) =>
    `https://maps.apple.com/search?query=${query}&center=${center}`,
};
const APPLE_MAPS_BEFORE_IOS_18_4: MapsUrlPrefixes = {
  directions: 'https://maps.apple.com/?daddr=',
  search: 'https://maps.apple.com/?q=',
  createNearbySearchUrl: (query, center) => `https://maps.apple.com/?q=${query}&sll=${center}`,
};

/** Finds the destination's own page in the maps app. Null when `createDirectionsUrl` is. */
export function createMapsSearchUrl(
  destination: Destination,
  platform: PlatformInfo,
): string | null {
  const { name, address, latitude, longitude } = destination;
  if (latitude === null || longitude === null) {
    return createDirectionsUrl(destination, platform);
  }
  const query = encodeURIComponent(normalizeLine(joinParts([name, address], ', ')));
  return getMapsUrlPrefixes(platform).createNearbySearchUrl(query, `${latitude},${longitude}`);
}

function getMapsUrlPrefixes(platform: PlatformInfo): MapsUrlPrefixes {
  if (platform.OS !== 'ios') {
    return GOOGLE_MAPS;
  }
  const [major = 0, minor = 0] = String(platform.Version).split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4) ? APPLE_MAPS : APPLE_MAPS_BEFORE_IOS_18_4;
}

function createMapsUrl(
  { name, address, latitude, longitude }: Destination,
  prefixes: MapsUrlPrefixes,
): string | null {
  if (latitude !== null && longitude !== null) {
    return `${prefixes.directions}${latitude},${longitude}`;
  }
  if (address === null) {
    return null;
  }
  return prefixes.search + encodeURIComponent(normalizeLine(`${name}, ${address}`));
}

/** Returns null when the destination has neither coordinates nor an address. */
export function createDirectionsUrl(
  destination: Destination,
  platform: PlatformInfo,
): string | null {
  return createMapsUrl(destination, getMapsUrlPrefixes(platform));
}

/** A link to share: it shows the place on any phone. Null when `createDirectionsUrl` is. */
export function createMapLink(destination: Destination): string | null {
  return createMapsUrl(destination, { ...GOOGLE_MAPS, directions: GOOGLE_MAPS.search });
}
