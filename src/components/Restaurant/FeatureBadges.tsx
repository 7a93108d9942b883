import type { RestaurantFeature } from '@noshwheel/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { Badge } from '../UI/Badge';

const FEATURE_LABELS: Record<RestaurantFeature, string> = {
  takeout: 'Takeout',
  outdoorSeating: 'Outdoor seating',
  driveThrough: 'Drive-through',
  wheelchair: 'Wheelchair access',
  vegetarianOptions: 'Vegetarian options',
  veganOptions: 'Vegan options',
  glutenFreeOptions: 'Gluten-free options',
  halalOptions: 'Halal options',
};

interface FeatureBadgesProps {
  restaurant: RestaurantSnapshot;
}

export function FeatureBadges({ restaurant }: FeatureBadgesProps): ReactElement | null {
  if (restaurant.source === 'custom' || restaurant.features.length === 0) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {restaurant.features.map(feature => (
        <Badge key={feature} label={FEATURE_LABELS[feature]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
