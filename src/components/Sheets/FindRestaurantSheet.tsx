import { type ReactElement, useState } from 'react';

import { Sheet } from './Sheet';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppSelector } from '../../store/hooks';
import { selectNameSearchCenter } from '../../store/slices/searchSlice';
import { createFoundSnapshot, type FoundSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { parseQueryName } from '../../utils/search/queryName';
import { SourceAttribution } from '../Restaurant/SourceAttribution';
import { NameSearch } from '../Search/NameSearch';
import { NameSearchCenterChip, NameSearchCenterSheet } from '../Search/NameSearchCenter';
import { RestaurantRow } from '../Search/RestaurantRow';
import { Button } from '../UI/Button';

interface FindRestaurantSheetProps {
  /** Sent to the server as soon as the sheet opens. */
  name: string;
  onSelect: (restaurant: FoundSnapshot) => void;
  onClose: () => void;
}

export function FindRestaurantSheet({
  name,
  onSelect,
  onClose,
}: FindRestaurantSheetProps): ReactElement {
  const now = useCurrentTime();
  const centerChoice = useAppSelector(selectNameSearchCenter);
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const queryName = parseQueryName(name);

  if (isChoosingCity) {
    return <NameSearchCenterSheet onClose={() => setIsChoosingCity(false)} />;
  }
  return (
    <Sheet title={`Find “${name.trim()}”`} onClose={onClose}>
      <NameSearchCenterChip onPress={() => setIsChoosingCity(true)} />
      <NameSearch
        centerChoice={centerChoice}
        hasTypedName={queryName !== null}
        requestedName={queryName}
        onChooseCity={() => setIsChoosingCity(true)}
        renderSuggestion={(suggestion, originName) => {
          const restaurant = createFoundSnapshot(suggestion, originName);
          return (
            <RestaurantRow
              key={restaurant.providerId}
              restaurant={restaurant}
              now={now}
              isStreetShown
              accessibilityHint="Saves this restaurant with your notes"
              onPress={() => onSelect(restaurant)}
            />
          );
        }}
      />
      <Button label="Keep as my own" variant="text" onPress={onClose} />
      <SourceAttribution />
    </Sheet>
  );
}
