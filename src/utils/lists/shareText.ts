import type { EntryList } from './entryList';
import type { RestaurantSnapshot } from '../restaurant/restaurantSnapshot';
import { joinParts } from '../text/text';

export function formatRestaurantShareText(restaurant: RestaurantSnapshot): string {
  return joinParts(
    [restaurant.name, restaurant.address, restaurant.source === 'found' && restaurant.providerUrl],
    '\n',
  );
}

export function formatResultShareText(restaurant: RestaurantSnapshot): string {
  return `The wheel says: ${formatRestaurantShareText(restaurant)}`;
}

/** `parsePastedNames` reads this format: it skips the heading and removes the bullets. */
export function formatListShareText(list: EntryList): string {
  return [`Places on ${list.name}:`, ...list.entries.map(entry => `• ${entry.name}`)].join('\n');
}
