import type { FoundSnapshot } from './restaurantSnapshot';

// React Native's URL class misreads an address that contains "@".
const HOST_NAME = /^https?:\/\/(?:[^/?#\\]*@)?(?:www\.)?([^/?#:\\]*)/i;

/** Omits "www.". */
export function getHostName(url: string): string {
  return HOST_NAME.exec(url)?.[1]?.toLowerCase() ?? url;
}

/** `providerUrl` is a review page only at a source that has reviews. */
export function getReviewPageUrl({
  rating,
  reviewCount,
  providerUrl,
}: FoundSnapshot): string | null {
  return rating === null && reviewCount === null ? null : providerUrl;
}

/**
 * A record that version 1.0.0 stored or served has no `websiteUrl`. Its `providerUrl` is the review
 * page, the website or else an OpenStreetMap page.
 */
export function getWebsiteUrl(restaurant: FoundSnapshot): string | null {
  const url =
    restaurant.websiteUrl ?? (getReviewPageUrl(restaurant) ? null : restaurant.providerUrl);
  return url !== null && getHostName(url) !== 'openstreetmap.org' ? url : null;
}
