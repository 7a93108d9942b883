import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { showToast } from '../../services/toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/deviceSlice';
import { selectEntries } from '../../store/slices/listsSlice';
import { matchCustomEntries } from '../../store/thunks/matchPlaces';
import { getCoordinates } from '../../utils/restaurant/restaurantSnapshot';
import { formatPlaceCount } from '../../utils/text/countText';
import { getFailureContent } from '../Search/searchStatusContent';
import { Button } from '../UI/Button';

/** Looks up the custom entries that an import gave coordinates, such as those of a shared list. */
export function FindHoursButton(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [isLoading, setIsLoading] = useState(false);
  const entries = useAppSelector(selectEntries).filter(
    entry => entry.source === 'custom' && getCoordinates(entry),
  );
  const placeCountText = formatPlaceCount(entries.length);

  async function findHours(): Promise<void> {
    setIsLoading(true);
    const outcome = await dispatch(matchCustomEntries(entries));
    setIsLoading(false);
    showToast(
      'failure' in outcome
        ? getFailureContent(outcome.failure).title
        : `Found ${outcome.foundCount} of ${placeCountText}`,
    );
  }

  if (isOffline || entries.length === 0) {
    return null;
  }
  return (
    <Button
      label={`Look up hours for ${placeCountText}`}
      icon={Clock}
      variant="text"
      isLoading={isLoading}
      onPress={findHours}
    />
  );
}
