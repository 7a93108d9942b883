import { addListWithEntries } from './additions';
import { showToast } from '../../services/toast';
import { MAX_ENTRY_COUNT } from '../../utils/lists/entryList';
import { createEntry } from '../../utils/lists/wheelEntry';
import { formatPlaceCount } from '../../utils/text/countText';
import { selectCheckedRows, selectImportCapacity, selectTargetList } from '../selectors/listImport';
import { activateList, addEntries } from '../slices/listsSlice';
import type { AppThunk } from '../store';

/** Fills and activates the target list, and puts the rest on new lists. They must all fit. */
export function addCheckedRows(): AppThunk<void> {
  return (dispatch, getState, { getRandomBytes }) => {
    const entries = selectCheckedRows(getState()).map(row =>
      createEntry(row.place, row.restaurant, getRandomBytes),
    );
    const { id, name } = selectTargetList(getState());
    const { targetCapacity } = selectImportCapacity(getState());

    const targetListId = id ?? dispatch(addListWithEntries(name, []))?.id;
    if (targetListId === undefined) {
      return;
    }
    dispatch(activateList(targetListId));
    dispatch(addEntries(entries.slice(0, targetCapacity)));
    for (let start = targetCapacity; start < entries.length; start += MAX_ENTRY_COUNT) {
      dispatch(addListWithEntries(name, entries.slice(start, start + MAX_ENTRY_COUNT)));
    }
    const overflowCount = entries.length - targetCapacity;
    const listsText = overflowCount > MAX_ENTRY_COUNT ? 'new lists' : 'a new list';
    const overflowText = overflowCount > 0 ? `, ${overflowCount} to ${listsText}` : '';
    showToast(`${formatPlaceCount(entries.length)} added${overflowText}`);
  };
}
