import BookOpen from 'lucide-react-native/icons/book-open';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { type RestaurantLink, useRestaurantLinks } from '../../hooks/restaurant/useRestaurantLinks';
import { useAppNavigation } from '../../navigation/routes';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { ActionTiles, type TileAction } from '../UI/ActionTiles';
import type { IconComponent } from '../UI/Icon';

interface RestaurantTilesProps {
  restaurant: RestaurantSnapshot;
  savedEntry: WheelEntry | undefined;
}

function createTile(
  label: string,
  icon: IconComponent,
  link: RestaurantLink | null,
): TileAction | null {
  return (
    link && { label, icon, accessibilityLabel: `${label}: ${link.targetName}`, onPress: link.open }
  );
}

/** Call, Menu, Website and Reviews, as far as the restaurant has them. */
export function RestaurantTiles({
  restaurant,
  savedEntry,
}: RestaurantTilesProps): ReactElement | null {
  const navigation = useAppNavigation();
  const links = useRestaurantLinks(restaurant);
  const actions = [
    createTile('Call', Phone, links.phone),
    createTile('Menu', BookOpen, links.menu),
    createTile('Website', Globe, links.website),
    createTile('Reviews', Star, links.reviewPage ?? links.mapsSearch),
  ].filter(action => action !== null);

  if (savedEntry?.latitude === null) {
    actions.push({
      label: 'Find this restaurant',
      icon: Search,
      onPress: () => navigation.navigate('FindEntry', { entryId: savedEntry.id }),
    });
  }
  return actions.length > 0 ? <ActionTiles actions={actions} /> : null;
}
