import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getRestaurantIcon } from './restaurantIcons';
import { useColors } from '../../hooks/useColors';
import { useServices } from '../../services/ServicesContext';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';

interface RestaurantImageProps {
  restaurant: RestaurantSnapshot;
  iconSize: number;
  style: StyleProp<ViewStyle>;
}

/** Shows the cuisine's icon, which the photo covers once it loads. */
export function RestaurantImage({
  restaurant,
  iconSize,
  style,
}: RestaurantImageProps): ReactElement {
  const { Photo } = useServices().components;
  const colors = useColors();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { icon: Glyph, tint } = getRestaurantIcon(restaurant);
  const imageUrl = restaurant.source === 'found' ? restaurant.imageUrl : null;

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={[styles.layer, styles.tint, { backgroundColor: colors[tint] }]} />
      <Glyph color={colors[tint]} size={iconSize} />
      {imageUrl !== null && imageUrl !== failedUrl && (
        <View style={styles.layer}>
          <Photo url={imageUrl} onError={() => setFailedUrl(imageUrl)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0 },
  tint: { opacity: 0.14 },
});
