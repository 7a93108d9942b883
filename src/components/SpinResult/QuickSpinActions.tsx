import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { ActionRow } from './ActionRow';
import type { ShownPick } from '../../hooks/wheel/usePick';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveList } from '../../store/slices/listsSlice';
import { addRestaurant } from '../../store/thunks/additions';
import { findEntry } from '../../utils/lists/entryList';
import { shortenName } from '../../utils/lists/shortName';
import type { FoundSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { Button } from '../UI/Button';

interface QuickSpinActionsProps {
  pick: ShownPick;
  restaurant: FoundSnapshot;
}

/** The ways to keep or reject a pick from the temporary wheel. */
export function QuickSpinActions({ pick, restaurant }: QuickSpinActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const activeList = useAppSelector(selectActiveList);
  const isSaved = findEntry(activeList.entries, restaurant) !== undefined;

  return (
    <ActionRow>
      <Button
        label={`${isSaved ? 'Saved' : 'Save'} to ${shortenName(activeList.name)}`}
        icon={isSaved ? Check : Plus}
        variant="quiet"
        isDisabled={isSaved}
        onPress={() => dispatch(addRestaurant(restaurant))}
      />
      <Button
        label={pick.canReject ? 'Remove from wheel\nand spin again' : 'Find more places'}
        variant="quiet"
        onPress={() => pick.spinAgain()}
      />
    </ActionRow>
  );
}
