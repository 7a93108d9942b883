import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSpinNavigation } from '../../hooks/wheel/useSpinNavigation';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveList, withdrawLastPick } from '../../store/slices/listsSlice';
import { removeQuickSpinEntry } from '../../store/slices/quickSpinSlice';
import { addRestaurant } from '../../store/thunks/additions';
import { removeEntriesWithUndo } from '../../store/thunks/removals';
import { skipEntryForDay } from '../../store/thunks/skips';
import { SPACING } from '../../theme';
import { findEntry, getRestaurantKey, hasEnoughToSpin } from '../../utils/lists/entryList';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import type { WheelKind } from '../../utils/wheel/eligibility';
import { DirectionsButton, DirectionsHint } from '../Restaurant/DirectionsButton';
import { Button } from '../UI/Button';
import { ButtonRow } from '../UI/ButtonRow';

interface SpinResultActionsProps {
  entry: WheelEntry;
  /** The latest snapshot of `entry`. */
  restaurant: RestaurantSnapshot;
  wheelKind: WheelKind;
  /** The entries of the next spin. */
  wheelEntries: WheelEntry[];
}

export function SpinResultActions({
  entry,
  restaurant,
  wheelKind,
  wheelEntries,
}: SpinResultActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { spinWheel } = useSpinNavigation();
  const restaurantKey = getRestaurantKey(entry);
  const activeList = useAppSelector(selectActiveList);
  const canSpin = hasEnoughToSpin(wheelEntries);
  // Undefined after the entry is removed on the Details screen.
  const removableEntry = canSpin ? findEntry(wheelEntries, restaurantKey) : undefined;
  const isSaved = findEntry(activeList.entries, restaurantKey) !== undefined;

  function spinAgain(): void {
    if (wheelKind === 'saved') {
      dispatch(withdrawLastPick());
    }
    spinWheel(wheelKind);
  }

  function skipEntry(wheelEntry: WheelEntry): void {
    dispatch(skipEntryForDay(wheelEntry.id));
    spinAgain();
  }

  function removeEntry(wheelEntry: WheelEntry): void {
    if (wheelKind === 'saved') {
      dispatch(removeEntriesWithUndo([wheelEntry]));
    } else {
      dispatch(removeQuickSpinEntry(wheelEntry.id));
    }
    spinAgain();
  }

  return (
    <View style={styles.actions}>
      <DirectionsHint restaurant={restaurant} />
      <DirectionsButton restaurant={restaurant} isPrimary />
      <ButtonRow>
        <Button
          label="View details"
          variant="outline"
          onPress={() => navigation.navigate('RestaurantDetails', restaurantKey)}
        />
        {canSpin && (
          <Button label="Spin again" icon={RotateCw} variant="outline" onPress={spinAgain} />
        )}
      </ButtonRow>
      <View>
        {wheelKind === 'temporary' && restaurant.source === 'found' && (
          <Button
            label={`${isSaved ? 'Saved' : 'Save'} to ${activeList.name}`}
            icon={isSaved ? Check : Plus}
            variant="text"
            isDisabled={isSaved}
            onPress={() => dispatch(addRestaurant(restaurant))}
          />
        )}
        {wheelKind === 'saved' && removableEntry && (
          <Button
            label="Skip today and spin again"
            variant="text"
            onPress={() => skipEntry(removableEntry)}
          />
        )}
        {removableEntry && (
          <Button
            label="Remove from wheel and spin again"
            variant="text"
            onPress={() => removeEntry(removableEntry)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md, marginTop: 'auto' },
});
