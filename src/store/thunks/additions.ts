import { removeEntriesWithUndo } from './removals';
import { showToast } from '../../services/toast';
import {
  createEntryList,
  type EntryList,
  findEntry,
  findFreeListName,
  getInsertionFailure,
  LIST_FULL_MESSAGE,
  LIST_LIMIT_MESSAGE,
  MAX_LIST_COUNT,
} from '../../utils/lists/entryList';
import { createFoundEntry, type WheelEntry } from '../../utils/lists/wheelEntry';
import type { FoundSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { formatQuickSpinListName } from '../../utils/wheel/quickSpin';
import { createId } from '../../utils/wheel/random';
import { selectEligibility } from '../selectors/eligibility';
import {
  addEntries,
  addList,
  removeEntries,
  selectActiveList,
  selectEntries,
  selectLists,
} from '../slices/listsSlice';
import { selectQuickSpinRequest } from '../slices/quickSpinSlice';
import type { AppThunk } from '../store';

/** Returns false, after showing the reason, when the active list rejects the entry. */
export function addEntry(entry: WheelEntry): AppThunk<boolean> {
  return (dispatch, getState) => {
    const failure = getInsertionFailure(selectActiveList(getState()), entry);
    if (failure) {
      showToast(
        failure === 'listFull' ? LIST_FULL_MESSAGE : `${entry.name} is already on the wheel`,
      );
      return false;
    }
    dispatch(addEntries([entry]));
    return true;
  };
}

export function addRestaurant(restaurant: FoundSnapshot): AppThunk<boolean> {
  return (dispatch, _getState, { getRandomBytes }) =>
    dispatch(addEntry(createFoundEntry(restaurant, getRandomBytes)));
}

/** Handles an "On wheel" checkbox. Checking it again restores all but notes, so only they need Undo. */
export function toggleRestaurant(restaurant: FoundSnapshot): AppThunk<void> {
  return (dispatch, getState) => {
    const entry = findEntry(selectEntries(getState()), restaurant);
    if (entry === undefined) {
      dispatch(addRestaurant(restaurant));
    } else if (entry.notes === null) {
      dispatch(removeEntries([entry.id]));
    } else {
      dispatch(removeEntriesWithUndo([entry]));
    }
  };
}

/**
 * Adds a list under `preferredName`, with a number if that is taken, and does not activate it.
 * Returns null, after showing the reason, when there are `MAX_LIST_COUNT` lists.
 */
export function addListWithEntries(
  preferredName: string,
  entries: WheelEntry[],
): AppThunk<EntryList | null> {
  return (dispatch, getState, { getRandomBytes }) => {
    const lists = selectLists(getState());
    if (lists.length >= MAX_LIST_COUNT) {
      showToast(LIST_LIMIT_MESSAGE);
      return null;
    }
    const name = findFreeListName(lists, preferredName);
    const list = createEntryList(createId(getRandomBytes), name, entries);
    dispatch(addList({ list }));
    return list;
  };
}

/** Copies the temporary wheel with `addListWithEntries`. The copies get ids of their own. */
export function saveTemporaryWheel(): AppThunk<EntryList | null> {
  return (dispatch, getState, { getRandomBytes }) => {
    const { areaChoice } = selectQuickSpinRequest(getState());
    const { eligibleEntries } = selectEligibility(getState(), {
      wheelKind: 'temporary',
      now: Date.now(),
    });
    const entries = eligibleEntries.map(entry => ({ ...entry, id: createId(getRandomBytes) }));
    return dispatch(addListWithEntries(formatQuickSpinListName(areaChoice), entries));
  };
}
