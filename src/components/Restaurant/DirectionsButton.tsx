import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { useRestaurantLinks } from '../../hooks/restaurant/useRestaurantLinks';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { Button } from '../UI/Button';

interface DirectionsButtonProps {
  restaurant: RestaurantSnapshot;
  variant: 'primary' | 'outline';
  isLarge?: boolean;
  hasIcon?: boolean;
}

export function DirectionsButton({
  restaurant,
  variant,
  isLarge,
  hasIcon = true,
}: DirectionsButtonProps): ReactElement {
  const { directions } = useRestaurantLinks(restaurant);
  return (
    <Button
      label="Directions"
      icon={hasIcon ? Navigation : undefined}
      variant={variant}
      isLarge={isLarge}
      isDisabled={directions === null}
      onPress={() => directions?.open()}
    />
  );
}
