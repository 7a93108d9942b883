import { showToast } from '../../services/toast';
import {
  type EntryList,
  findFreeListName,
  LIST_FULL_MESSAGE,
  LIST_LIMIT_MESSAGE,
} from '../../utils/lists/entryList';
import {
  formatRemovals,
  getItemIds,
  type ListRemoval,
  type Removal,
} from '../../utils/lists/removal';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import { selectUndoableRemovals } from '../selectors/removals';
import {
  activateList,
  addList,
  deleteList,
  removeEntries,
  restoreEntries,
  selectActiveList,
  selectLists,
} from '../slices/listsSlice';
import { discardRemovals, recordRemovals } from '../slices/removalsSlice';
import type { AppThunk } from '../store';

/** Removals that follow each other within this time share one Undo. */
const MAX_SERIES_GAP_MS = 10_000;

function getLatestSeries(removals: Removal[]): Removal[] {
  let series: Removal[] = [];
  for (const removal of removals) {
    const gapMs = removal.removedAt - (series.at(-1)?.removedAt ?? 0);
    series = gapMs > MAX_SERIES_GAP_MS ? [removal] : [...series, removal];
  }
  return series;
}

function restoreList({ item: list, index, shouldActivate }: ListRemoval): AppThunk<void> {
  return (dispatch, getState) => {
    const name = findFreeListName(selectLists(getState()), list.name);
    dispatch(addList({ list: { ...list, name }, index }));
    if (shouldActivate) {
      dispatch(activateList(list.id));
    }
  };
}

/** An item for which there is no room stays restorable, and a toast names the limit. */
export function undoRemovals(itemIds: string[]): AppThunk<void> {
  return (dispatch, getState) => {
    function getPendingRemovals(): Removal[] {
      return selectUndoableRemovals(getState()).filter(({ item }) => itemIds.includes(item.id));
    }

    const removals = getPendingRemovals();
    for (const listRemoval of removals.filter(removal => removal.kind === 'list').reverse()) {
      dispatch(restoreList(listRemoval));
    }
    dispatch(restoreEntries(removals.filter(removal => removal.kind === 'entry')));

    const failedRemovals = getPendingRemovals();
    const undoneRemovals = removals.filter(removal => !failedRemovals.includes(removal));
    dispatch(discardRemovals(getItemIds(undoneRemovals)));
    if (failedRemovals.length > 0) {
      const hasFailedList = failedRemovals.some(({ kind }) => kind === 'list');
      showToast(hasFailedList ? LIST_LIMIT_MESSAGE : LIST_FULL_MESSAGE);
    }
  };
}

function offerUndo(removals: Removal[]): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(recordRemovals(removals));
    const series = getLatestSeries(selectUndoableRemovals(getState()));
    showToast(`${formatRemovals(series)} removed`, {
      action: { label: 'Undo', onPress: () => dispatch(undoRemovals(getItemIds(series))) },
    });
  };
}

/** Removes `entries` from the active list. */
export function removeEntriesWithUndo(entries: WheelEntry[]): AppThunk<void> {
  return (dispatch, getState) => {
    const { id: listId, entries: listEntries } = selectActiveList(getState());
    const entryIds = entries.map(({ id }) => id);
    const removedAt = Date.now();
    const removals = listEntries
      .filter(({ id }) => entryIds.includes(id))
      .map((item): Removal => ({ kind: 'entry', item, listId, removedAt }));
    dispatch(removeEntries(entryIds));
    dispatch(offerUndo(removals));
  };
}

export function deleteListWithUndo({ id: listId }: EntryList): AppThunk<void> {
  return (dispatch, getState) => {
    const lists = selectLists(getState());
    const index = lists.findIndex(({ id }) => id === listId);
    const item = lists[index];
    if (item) {
      const shouldActivate = item === selectActiveList(getState());
      dispatch(deleteList(listId));
      dispatch(offerUndo([{ kind: 'list', item, index, shouldActivate, removedAt: Date.now() }]));
    }
  };
}
