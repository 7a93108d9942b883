import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { IconLine } from './IconLine';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';

interface UnconfirmedHintProps {
  restaurant: RestaurantSnapshot;
}

export function UnconfirmedHint({ restaurant }: UnconfirmedHintProps): ReactElement | null {
  if (restaurant.source === 'custom' || !restaurant.isUnconfirmed || restaurant.isUnlisted) {
    return null;
  }
  return <IconLine icon={Info} text="An old listing — check before you go" />;
}
