import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';

import { useRestaurantLinks } from '../../hooks/restaurant/useRestaurantLinks';
import { useAppNavigation } from '../../navigation/routes';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import { Button } from '../UI/Button';

interface AddAddressButtonProps {
  entry: WheelEntry;
}

/** Explains a disabled `DirectionsButton`, and opens the entry's form. */
export function AddAddressButton({ entry }: AddAddressButtonProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { directions } = useRestaurantLinks(entry);
  if (directions !== null) {
    return null;
  }
  return (
    <Button
      label="Add an address to get directions"
      icon={MapPinPlus}
      variant="text"
      onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })}
    />
  );
}
