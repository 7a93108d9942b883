import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OpeningHoursRows } from './OpeningHoursRows';
import { PhoneRow } from './PhoneRow';
import { useRestaurantLinks } from '../../hooks/restaurant/useRestaurantLinks';
import { useAppNavigation } from '../../navigation/routes';
import type { VisitTime } from '../../utils/hours/visitTime';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { Icon } from '../UI/Icon';
import { ListRow } from '../UI/ListRow';

interface DetailRowsProps {
  restaurant: RestaurantSnapshot;
  savedEntry: WheelEntry | undefined;
  visitTime: VisitTime;
}

export function DetailRows({ restaurant, savedEntry, visitTime }: DetailRowsProps): ReactElement {
  const { website, reviewPage } = useRestaurantLinks(restaurant);
  const isFound = restaurant.source === 'found';

  return (
    <View>
      {restaurant.address !== null && <ListRow icon={MapPin} label={restaurant.address} />}
      {isFound && restaurant.phone !== null && <PhoneRow phone={restaurant.phone} />}
      {isFound && <OpeningHoursRows hours={restaurant} visitTime={visitTime} />}
      {website && (
        <ListRow
          icon={Globe}
          label={website.targetName}
          labelColor="linkText"
          onPress={website.open}
        />
      )}
      {reviewPage && (
        <ListRow
          icon={ExternalLink}
          label="Open review page"
          labelColor="linkText"
          description={reviewPage.targetName}
          onPress={reviewPage.open}
        />
      )}
      {savedEntry && <NotesRow entry={savedEntry} />}
    </View>
  );
}

function NotesRow({ entry: { id: entryId, notes } }: { entry: WheelEntry }): ReactElement {
  const navigation = useAppNavigation();
  const openForm = (): void => navigation.navigate('EntryForm', { entryId });

  if (notes === null) {
    return <ListRow icon={StickyNote} label="Add notes" labelColor="linkText" onPress={openForm} />;
  }
  return (
    <ListRow
      icon={StickyNote}
      label={notes}
      aria-label={`Edit notes: ${notes}`}
      accessory={<Icon icon={Pencil} color="linkText" />}
      onPress={openForm}
    />
  );
}
