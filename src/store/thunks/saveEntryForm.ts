import { addEntry } from './additions';
import { showToast } from '../../services/toast';
import { findEntry } from '../../utils/lists/entryList';
import { createEntry, type CustomEntryInput } from '../../utils/lists/wheelEntry';
import type { FoundSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { convertToFoundEntry, editEntry, selectEntries } from '../slices/listsSlice';
import type { AppThunk } from '../store';

/**
 * Edits the entry with `id`, or adds one without it. With `restaurant`, the entry becomes a found
 * one. Returns false, after showing the reason, when the active list rejects the change.
 */
export function saveEntryForm(
  id: string | undefined,
  input: CustomEntryInput,
  restaurant: FoundSnapshot | null,
): AppThunk<boolean> {
  return (dispatch, getState, { getRandomBytes }) => {
    if (id === undefined) {
      return dispatch(addEntry(createEntry(input, restaurant, getRandomBytes)));
    }
    if (restaurant && findEntry(selectEntries(getState()), restaurant)) {
      showToast(`${restaurant.name} is already on the wheel`);
      return false;
    }
    dispatch(editEntry({ id, input }));
    if (restaurant) {
      dispatch(convertToFoundEntry({ id, restaurant }));
    }
    return true;
  };
}
