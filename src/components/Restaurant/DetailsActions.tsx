import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { AddAddressButton } from './AddAddressButton';
import { DirectionsButton } from './DirectionsButton';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useAppDispatch } from '../../store/hooks';
import { addEntry, addRestaurant } from '../../store/thunks/additions';
import { removeEntriesWithUndo } from '../../store/thunks/removals';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { Button } from '../UI/Button';
import { ButtonRow } from '../UI/ButtonRow';

interface DetailsActionsProps {
  restaurant: RestaurantSnapshot;
  savedEntry: WheelEntry | undefined;
}

export function DetailsActions({ restaurant, savedEntry }: DetailsActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const lastSavedEntry = useLastDefined(savedEntry);

  function addToWheel(): void {
    // An entry that was removed on this screen returns with its notes.
    if (lastSavedEntry) {
      dispatch(addEntry(lastSavedEntry));
    } else if (restaurant.source === 'found') {
      dispatch(addRestaurant(restaurant));
    }
  }

  return (
    <>
      {savedEntry && <AddAddressButton entry={savedEntry} />}
      <ButtonRow>
        <DirectionsButton restaurant={restaurant} variant={savedEntry ? 'primary' : 'outline'} />
        {savedEntry ? (
          <Button
            label="Remove from wheel"
            variant="outline"
            onPress={() => dispatch(removeEntriesWithUndo([savedEntry]))}
          />
        ) : (
          <Button label="Add to wheel" icon={Plus} onPress={addToWheel} />
        )}
      </ButtonRow>
    </>
  );
}
