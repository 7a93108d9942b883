import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEntryActions } from '../../hooks/lists/useEntryActions';
import { useOpenSearch } from '../../hooks/search/useOpenSearch';
import { useWheelEntries } from '../../hooks/wheel/useWheelEntries';
import { type RouteParams, useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveList } from '../../store/slices/listsSlice';
import { removeQuickSpinEntry } from '../../store/slices/quickSpinSlice';
import { SPACING } from '../../theme';
import { findEntry, hasEnoughToSpin } from '../../utils/lists/entryList';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { DirectionsButton, DirectionsHint } from '../Restaurant/DirectionsButton';
import { Button } from '../UI/Button';
import { ButtonRow } from '../UI/ButtonRow';

interface SpinResultActionsProps {
  result: RouteParams['SpinResult'];
  /** The latest snapshot of `result.entry`. */
  restaurant: RestaurantSnapshot;
  now: number;
}

export function SpinResultActions({
  result,
  restaurant,
  now,
}: SpinResultActionsProps): ReactElement {
  const { entry, wheelKind, selectionKind } = result;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { addRestaurant, removeWithUndo, skipEntryToday } = useEntryActions();
  const openSearch = useOpenSearch();
  const activeList = useAppSelector(selectActiveList);
  const wheelEntries = useWheelEntries(now)[wheelKind];
  const canSpin = selectionKind === 'spin' && hasEnoughToSpin(wheelEntries);
  // Undefined after the entry is removed on the Details screen.
  const removableEntry = canSpin ? findEntry(wheelEntries, entry) : undefined;
  const isSaved = findEntry(activeList.entries, entry) !== undefined;

  function spinAgain(): void {
    navigation.popTo('Wheel', { requestedSpin: wheelKind });
  }

  function selectFromOtherEntries(): void {
    const [nextEntry, ...otherEntries] = wheelEntries.filter(other => other !== removableEntry);
    if (nextEntry && otherEntries.length === 0) {
      navigation.setParams({ entry: nextEntry, selectionKind: 'lastEntry' });
    } else {
      spinAgain();
    }
  }

  function skipEntry(wheelEntry: WheelEntry): void {
    skipEntryToday(wheelEntry);
    selectFromOtherEntries();
  }

  function removeEntry(wheelEntry: WheelEntry): void {
    if (wheelKind === 'saved') {
      // At the bottom, the toast would cover the next result's buttons.
      removeWithUndo([wheelEntry], 'top');
    } else {
      dispatch(removeQuickSpinEntry(wheelEntry.id));
    }
    selectFromOtherEntries();
  }

  return (
    <View style={styles.actions}>
      <DirectionsHint restaurant={restaurant} />
      <DirectionsButton restaurant={restaurant} isPrimary />
      <ButtonRow>
        <Button
          label="View details"
          variant="outline"
          onPress={() => navigation.navigate('RestaurantDetails', { restaurant: entry })}
        />
        {canSpin && (
          <Button label="Spin again" icon={RotateCw} variant="outline" onPress={spinAgain} />
        )}
        {selectionKind === 'onlyMatch' && (
          <Button
            label="Change filters"
            variant="outline"
            onPress={() => openSearch('near', { showFilters: true })}
          />
        )}
      </ButtonRow>
      <View>
        {wheelKind === 'temporary' && (
          <Button
            label={`${isSaved ? 'Saved' : 'Save'} to ${activeList.name}`}
            icon={isSaved ? Check : Plus}
            variant="text"
            isDisabled={isSaved}
            onPress={() => addRestaurant(restaurant)}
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
