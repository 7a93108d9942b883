import { useMemo } from 'react';
import type { ToastPosition } from 'react-native-toast-message';

import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { useAppStore } from '../../store/hooks';
import {
  addEntries,
  removeEntries,
  restoreEntries,
  selectActiveList,
  selectLists,
} from '../../store/slices/listsSlice';
import type { AppStore } from '../../store/store';
import {
  findEntry,
  getInsertionFailure,
  getRestaurantKey,
  LIST_FULL_MESSAGE,
} from '../../utils/lists/entryList';
import { createFoundEntry, type WheelEntry } from '../../utils/lists/wheelEntry';
import type { FoundSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { formatPlaceCount } from '../../utils/text/countText';
import { truncateText } from '../../utils/text/text';
import type { RandomByteSource } from '../../utils/wheel/random';

/** Keeps the toast to one line on most phones. */
const MAX_TOAST_NAME_LENGTH = 22;

interface EntryActions {
  /** Returns false, after showing the reason, when the active list rejects the entry. */
  addEntry: (entry: WheelEntry) => boolean;
  addRestaurant: (restaurant: FoundSnapshot) => boolean;
  toggleRestaurant: (restaurant: FoundSnapshot) => void;
  removeWithUndo: (entries: WheelEntry[], toastPosition?: ToastPosition) => void;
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

  function addRestaurant(restaurant: FoundSnapshot): boolean {
    return addEntry(createFoundEntry(restaurant, getRandomBytes));
  }

  function toggleRestaurant(restaurant: FoundSnapshot): void {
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
    if (list && entries.some(entry => !findEntry(list.entries, getRestaurantKey(entry)))) {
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

  return {
    addEntry,
    addRestaurant,
    toggleRestaurant,
    removeWithUndo,
  };
}
