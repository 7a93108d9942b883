import { useMemo } from 'react';
import type { ToastPosition } from 'react-native-toast-message';

import { showToast } from '../../components/UI/Toast';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/hooks';
import {
  addEntries,
  removeEntries,
  restoreEntries,
  selectActiveList,
  selectLists,
  setExclusions,
} from '../../store/slices/listsSlice';
import type { AppStore } from '../../store/store';
import { findEntry, getInsertionFailure, LIST_FULL_MESSAGE } from '../../utils/lists/entryList';
import { getNextDayRollover } from '../../utils/lists/skip';
import { createFoundEntry, type WheelEntry } from '../../utils/lists/wheelEntry';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { formatPlaceCount } from '../../utils/text/countText';
import { truncateText } from '../../utils/text/text';
import type { RandomByteSource } from '../../utils/wheel/random';

/** Keeps the toast to one line on most phones. */
const MAX_TOAST_NAME_LENGTH = 22;

interface EntryActions {
  /** Returns false, after showing the reason, when the active list rejects the entry. */
  addEntry: (entry: WheelEntry) => boolean;
  addRestaurant: (restaurant: RestaurantSnapshot) => boolean;
  toggleRestaurant: (restaurant: RestaurantSnapshot) => void;
  removeWithUndo: (entries: WheelEntry[], toastPosition?: ToastPosition) => void;
  skipEntryToday: (entry: WheelEntry) => void;
  includeEntries: (entries: WheelEntry[]) => void;
}

/** Changes to the active list, with their feedback. The functions keep their identity. */
export function useEntryActions(): EntryActions {
  const store = useAppStore();
  const { getRandomBytes } = useServices();
  return useMemo(() => createEntryActions(store, getRandomBytes), [store, getRandomBytes]);
}

function createEntryActions(
  { dispatch, getState }: AppStore,
  getRandomBytes: RandomByteSource,
): EntryActions {
  function addEntry(entry: WheelEntry): boolean {
    const failure = getInsertionFailure(selectActiveList(getState()), entry);
    if (failure) {
      showToast(
        failure === 'listFull' ? LIST_FULL_MESSAGE : `${entry.name} is already on the wheel`,
      );
      return false;
    }
    dispatch(addEntries([entry]));
    return true;
  }

  function addRestaurant(restaurant: RestaurantSnapshot): boolean {
    return addEntry(createFoundEntry(restaurant, getRandomBytes));
  }

  function toggleRestaurant(restaurant: RestaurantSnapshot): void {
    const entry = findEntry(selectActiveList(getState()).entries, restaurant);
    if (entry) {
      dispatch(removeEntries([entry.id]));
    } else {
      addRestaurant(restaurant);
    }
  }

  function undoRemoval(listId: string, entries: WheelEntry[]): void {
    dispatch(restoreEntries({ listId, entries }));
    const list = selectLists(getState()).find(({ id }) => id === listId);
    if (list && entries.some(entry => !findEntry(list.entries, entry))) {
      showToast(LIST_FULL_MESSAGE);
    }
  }

  function removeWithUndo(entries: WheelEntry[], toastPosition?: ToastPosition): void {
    const listId = selectActiveList(getState()).id;
    dispatch(removeEntries(entries.map(entry => entry.id)));
    const [firstEntry] = entries;
    const subject =
      firstEntry && entries.length === 1
        ? truncateText(firstEntry.name, MAX_TOAST_NAME_LENGTH)
        : formatPlaceCount(entries.length);
    showToast(`${subject} removed`, {
      action: { label: 'Undo', onPress: () => undoRemoval(listId, entries) },
      position: toastPosition,
    });
  }

  function skipEntryToday({ id }: WheelEntry): void {
    dispatch(setExclusions([{ entryId: id, excludedUntil: getNextDayRollover(Date.now()) }]));
  }

  function includeEntries(entries: WheelEntry[]): void {
    dispatch(setExclusions(entries.map(({ id }) => ({ entryId: id, excludedUntil: null }))));
  }

  return {
    addEntry,
    addRestaurant,
    toggleRestaurant,
    removeWithUndo,
    skipEntryToday,
    includeEntries,
  };
}
