import { restaurantFeatureSchema, type RestaurantFeature } from '@noshwheel/contract';

import { readTag, type Tags } from './readTag';

/** A diet that is tagged `only` becomes a category title instead. */
const FEATURE_RULES: Record<RestaurantFeature, { key: string; value: RegExp }> = {
  takeout: { key: 'takeaway', value: /^(yes|only)$/ },
  // Any other value says where the seats are: `sidewalk`, `patio`, `parklet`.
  outdoorSeating: { key: 'outdoor_seating', value: /^(?!no|unknown)./i },
  driveThrough: { key: 'drive_through', value: /^(yes|only)$/ },
  wheelchair: { key: 'wheelchair', value: /^(yes|designated)$/ },
  vegetarianOptions: { key: 'diet:vegetarian', value: /^yes$/ },
  veganOptions: { key: 'diet:vegan', value: /^yes$/ },
  glutenFreeOptions: { key: 'diet:gluten_free', value: /^yes$/ },
  halalOptions: { key: 'diet:halal', value: /^yes$/ },
};

export function readFeatures(tags: Tags): RestaurantFeature[] {
  return restaurantFeatureSchema.options.filter(feature => {
    const { key, value } = FEATURE_RULES[feature];
    return value.test(readTag(tags, key));
  });
}
