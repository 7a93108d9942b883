import { readTag, readTagValues } from './readTag';
import type { Tags } from '../osm/elements';

const FOOD_AMENITIES = ['restaurant', 'fast_food', 'cafe', 'ice_cream', 'food_court'];

const FREE_TEXT_KEYS = ['note', 'description', 'opening_hours'];
const CLOSURE_PATTERN = /^"?((temporar(il)?y|permanently) closed|no public access)/i;

export function readFoodAmenities(tags: Tags): string[] {
  return readTagValues(tags, 'amenity').filter(amenity => FOOD_AMENITIES.includes(amenity));
}

export function isFoodAmenity(tags: Tags): boolean {
  return tags.amenity !== undefined && readFoodAmenities(tags).length > 0;
}

export function isOpenToPublic(tags: Tags): boolean {
  const isOutOfUse = tags.disused === 'yes' || tags.abandoned === 'yes';
  const isPrivate = tags.access === 'private' || tags.access === 'no';
  const hasClosureNote = FREE_TEXT_KEYS.some(key => CLOSURE_PATTERN.test(readTag(tags, key)));
  return !isOutOfUse && !isPrivate && !hasClosureNote;
}
