import type { ReactElement } from 'react';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAmbiguousRows } from '../../store/selectors/listImport';
import { chooseRowRestaurant } from '../../store/slices/listImportSlice';
import type { ReviewRow } from '../../utils/listImport/reviewRow';
import type { FoundSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { RestaurantRow } from '../Search/RestaurantRow';
import { Sheet } from '../Sheets/Sheet';
import { Button } from '../UI/Button';

interface BranchSheetProps {
  row: ReviewRow;
  /** After a choice, called with the next row that needs one. Null closes the sheet. */
  onChangeRow: (row: ReviewRow | null) => void;
}

export function BranchSheet({ row, onChangeRow }: BranchSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const nextRow = useAppSelector(selectAmbiguousRows).find(({ id }) => id > row.id);

  function chooseRestaurant(restaurant: FoundSnapshot | null): void {
    dispatch(chooseRowRestaurant({ rowId: row.id, restaurant }));
    onChangeRow(nextRow ?? null);
  }

  return (
    <Sheet key={row.id} title={`Which “${row.place.name}”?`} onClose={() => onChangeRow(null)}>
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
