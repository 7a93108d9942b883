import BookOpen from 'lucide-react-native/icons/book-open';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { useRestaurantLinks } from '../../hooks/restaurant/useRestaurantLinks';
import { useAppNavigation } from '../../navigation/routes';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { ActionTiles, type TileAction } from '../UI/ActionTiles';

interface RestaurantTilesProps {
  restaurant: RestaurantSnapshot;
  savedEntry: WheelEntry | undefined;
}

/** Call, Menu, Website and Reviews, as far as the restaurant has them. */
export function RestaurantTiles({
  restaurant,
  savedEntry,
}: RestaurantTilesProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { phone, menu, website, reviewPage, mapsSearch } = useRestaurantLinks(restaurant);
  const actions = [
    { label: 'Call', icon: Phone, link: phone },
    { label: 'Menu', icon: BookOpen, link: menu },
    { label: 'Website', icon: Globe, link: website },
    { label: 'Reviews', icon: Star, link: reviewPage },
  ].flatMap<TileAction>(({ label, icon, link }) =>
    link
      ? { label, icon, accessibilityLabel: `${label}: ${link.targetName}`, onPress: link.open }
      : [],
  );

  if (!reviewPage && mapsSearch) {
    const accessibilityLabel = `Reviews in ${mapsSearch.targetName}`;
    // The whole label fits only a row of one or two tiles.
    const label = actions.length < 2 ? accessibilityLabel : 'Reviews';
    actions.push({ label, icon: Star, accessibilityLabel, onPress: mapsSearch.open });
  }
  if (savedEntry?.latitude === null) {
    actions.push({
      label: 'Find this restaurant',
      icon: Search,
      onPress: () => navigation.navigate('FindEntry', { entryId: savedEntry.id }),
    });
  }
  return actions.length > 0 ? <ActionTiles actions={actions} /> : null;
}
