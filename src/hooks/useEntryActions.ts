import { useMemo } from 'react';

import { showToast } from '../components/UI/Toast';
import { useServices } from '../services/ServicesContext';
import { useAppStore } from '../store/hooks';
import {
  addEntries,
  removeEntries,
  restoreEntries,
  selectActiveList,
  selectLists,
} from '../store/slices/wheelSlice';
import type { AppStore } from '../store/store';
import { findEntry, getInsertionError, LIST_FULL_MESSAGE } from '../utils/entryList';
import type { RandomByteSource } from '../utils/random';
import type { RestaurantSnapshot } from '../utils/restaurantSnapshot';
import { formatPlaceCount } from '../utils/text';
import { createFoundEntry, type WheelEntry } from '../utils/wheelEntry';

interface EntryActions {
  /** Returns false, after showing the reason, when the active list refuses the entry. */
  addEntry: (entry: WheelEntry) => boolean;
  addRestaurant: (restaurant: RestaurantSnapshot) => boolean;
  toggleRestaurant: (restaurant: RestaurantSnapshot) => void;
  removeWithUndo: (entries: WheelEntry[]) => void;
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
    const error = getInsertionError(selectActiveList(getState()), entry);
    if (error) {
      showToast(error === 'listFull' ? LIST_FULL_MESSAGE : `${entry.name} is already on the wheel`);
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

  function removeWithUndo(entries: WheelEntry[]): void {
    const listId = selectActiveList(getState()).id;
    dispatch(removeEntries(entries.map(entry => entry.id)));
    const subject = entries.length === 1 ? entries[0]?.name : formatPlaceCount(entries.length);
    showToast(`${subject} removed`, { label: 'Undo', onPress: () => undoRemoval(listId, entries) });
  }

  return { addEntry, addRestaurant, toggleRestaurant, removeWithUndo };
}
