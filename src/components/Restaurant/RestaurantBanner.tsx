import { calculateDistanceMeters, MAX_RADIUS_METERS } from '@noshwheel/contract';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { useServices } from '../../services/ServicesContext';
import type { UserFix } from '../../utils/restaurant/distanceText';
import { getCoordinates, type RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';

interface RestaurantBannerProps {
  restaurant: RestaurantSnapshot;
  userFix: UserFix | null;
  style?: StyleProp<ViewStyle>;
}

/** The photo, or else a still map of the restaurant and the user, or else nothing. */
export function RestaurantBanner({
  restaurant,
  userFix,
  style,
}: RestaurantBannerProps): ReactElement | null {
  const { Photo, PinMap } = useServices().components;
  const colors = useColors();
  const sizeStyle = useIsWindowShort() ? styles.short : styles.regular;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const frameStyle = [styles.frame, sizeStyle, { backgroundColor: colors.field }, style];

  const imageUrl = restaurant.source === 'found' ? restaurant.imageUrl : null;
  if (imageUrl !== null && imageUrl !== failedUrl) {
    return (
      <View aria-hidden style={frameStyle}>
        <Photo url={imageUrl} onError={() => setFailedUrl(imageUrl)} />
      </View>
    );
  }

  const coordinates = getCoordinates(restaurant);
  if (PinMap === null || coordinates === null) {
    return null;
  }
  const pin = { ...coordinates, id: 'restaurant', title: restaurant.name, color: colors.primary };
  // A map that includes a user in another city shows nothing of the restaurant's surroundings.
  const isUserNear =
    userFix && calculateDistanceMeters(userFix.coordinates, coordinates) <= MAX_RADIUS_METERS;
  return (
    <View style={frameStyle}>
      <PinMap isStill pins={[pin]} userPosition={isUserNear ? userFix.coordinates : null} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  regular: { height: 150 },
  short: { height: 120 },
});
