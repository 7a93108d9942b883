import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useLinking } from '../../hooks/useLinking';
import { createDirectionsUrl } from '../../utils/restaurant/directionsUrl';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { AppText } from '../UI/AppText';
import { Button } from '../UI/Button';

interface DirectionsHintProps {
  restaurant: RestaurantSnapshot;
}

interface DirectionsButtonProps extends DirectionsHintProps {
  isPrimary?: boolean;
}

export function DirectionsButton({
  restaurant,
  isPrimary = false,
}: DirectionsButtonProps): ReactElement {
  const { openUrl } = useLinking();
  const url = createDirectionsUrl(restaurant, Platform);
  return (
    <Button
      label="Directions"
      icon={Navigation}
      variant={isPrimary ? 'primary' : 'outline'}
      isLarge={isPrimary}
      isDisabled={url === null}
      onPress={() => url && openUrl(url, "Couldn't open a maps app")}
    />
  );
}

/** Explains a disabled `DirectionsButton`. */
export function DirectionsHint({ restaurant }: DirectionsHintProps): ReactElement | null {
  if (createDirectionsUrl(restaurant, Platform) !== null) {
    return null;
  }
  return (
    <AppText variant="caption" color="mutedText" isCentered>
      Add an address to get directions
    </AppText>
  );
}
