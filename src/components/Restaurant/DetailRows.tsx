import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OpeningHoursRow } from './OpeningHoursRow';
import { PhoneRow } from './PhoneRow';
import { useAppNavigation } from '../../navigation/routes';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { Icon } from '../UI/Icon';
import { ListRow } from '../UI/ListRow';

interface DetailRowsProps {
  restaurant: RestaurantSnapshot;
  notes: string | null;
}

export function DetailRows({ restaurant, notes }: DetailRowsProps): ReactElement {
  const navigation = useAppNavigation();
  const { name, address } = restaurant;
  const isFound = restaurant.source === 'found';

  return (
    <View>
      {isFound && <OpeningHoursRow hours={restaurant} />}
      {address !== null && <ListRow icon={MapPin} label={address} />}
      {isFound && restaurant.phone !== null && <PhoneRow phone={restaurant.phone} />}
      {notes !== null && <ListRow icon={StickyNote} label={notes} />}
      {isFound && (
        <ListRow
          icon={ExternalLink}
          label={restaurant.rating === null ? 'Open website' : 'Open review page'}
          accessory={<Icon icon={ChevronRight} />}
          onPress={() =>
            navigation.navigate('ReviewPage', { title: name, url: restaurant.providerUrl })
          }
        />
      )}
    </View>
  );
}
