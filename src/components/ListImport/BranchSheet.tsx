import type { ReactElement } from 'react';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppDispatch } from '../../store/hooks';
import { chooseRowRestaurant } from '../../store/slices/listImportSlice';
import type { ReviewRow } from '../../utils/listImport/reviewRow';
import type { FoundSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { RestaurantRow } from '../Search/RestaurantRow';
import { Sheet } from '../Sheets/Sheet';
import { Button } from '../UI/Button';

interface BranchSheetProps {
  row: ReviewRow;
  onClose: () => void;
}

export function BranchSheet({ row, onClose }: BranchSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const now = useCurrentTime();

  function chooseRestaurant(restaurant: FoundSnapshot | null): void {
    dispatch(chooseRowRestaurant({ rowId: row.id, restaurant }));
    onClose();
  }

  return (
    <Sheet title={`Which “${row.place.name}”?`} onClose={onClose}>
      {row.branches.map(branch => (
        <RestaurantRow
          key={branch.providerId}
          restaurant={branch}
          now={now}
          isStreetShown
          accessibilityHint="Chooses this restaurant"
          onPress={() => chooseRestaurant(branch)}
        />
      ))}
      <Button label="Keep as typed" variant="text" onPress={() => chooseRestaurant(null)} />
    </Sheet>
  );
}
