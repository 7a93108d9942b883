import { type BackupFailure, parseBackup } from '../../utils/backup/backupFile';
import { type MergedLists, mergeLists } from '../../utils/backup/mergeLists';
import { type EntryList, MAX_LIST_COUNT } from '../../utils/lists/entryList';
import { formatPlaceCount } from '../../utils/text/countText';
import { canStoreState, parseKeptCopy } from '../persistence';
import { applyMergedLists, selectHasOnlyInitialList, selectLists } from '../slices/listsSlice';
import type { AppThunk } from '../store';

export interface RestoreOutcome {
  /** Whether every entry is now on a list. */
  isRestored: boolean;
  message: string;
}

const BACKUP_FAILURE_MESSAGES: Record<BackupFailure, string> = {
  empty: 'That file is empty',
  otherFormat: "That file isn't a Noshwheel backup. For other lists, use Add several.",
  damaged: 'That backup is damaged, so nothing was changed',
  newerVersion: 'That backup is from a newer Noshwheel. Update the app to restore it.',
};

function formatMergeMessage({ addedEntryCount, omittedEntryCount }: MergedLists): string {
  if (omittedEntryCount > 0) {
    return (
      `${formatPlaceCount(addedEntryCount)} restored, and ${omittedEntryCount} didn't fit in ` +
      `${MAX_LIST_COUNT} lists. Delete a list and restore again.`
    );
  }
  return addedEntryCount > 0
    ? `${formatPlaceCount(addedEntryCount)} restored`
    : 'No new places to restore';
}

function restoreLists(restoredLists: EntryList[]): AppThunk<RestoreOutcome> {
  return (dispatch, getState, { getRandomBytes }) => {
    // The empty list of a new installation would take the room of the backup's last list.
    const currentLists = selectHasOnlyInitialList(getState()) ? [] : selectLists(getState());
    const mergedLists = mergeLists(currentLists, restoredLists, getRandomBytes);
    if (!canStoreState({ ...getState().lists, lists: mergedLists.lists })) {
      return { isRestored: false, message: "That's more than Noshwheel can keep on a phone" };
    }
    dispatch(applyMergedLists(mergedLists.lists));
    return {
      isRestored: mergedLists.omittedEntryCount === 0,
      message: formatMergeMessage(mergedLists),
    };
  };
}

export function restoreBackup(text: string): AppThunk<RestoreOutcome> {
  return dispatch => {
    const lists = parseBackup(text);
    return typeof lists === 'string'
      ? { isRestored: false, message: BACKUP_FAILURE_MESSAGES[lists] }
      : dispatch(restoreLists(lists));
  };
}

export function restoreKeptCopy(text: string): AppThunk<RestoreOutcome> {
  return dispatch => {
    const { lists, isComplete } = parseKeptCopy(text);
    if (lists.length === 0) {
      return { isRestored: false, message: "That copy still can't be opened" };
    }
    const outcome = dispatch(restoreLists(lists));
    return isComplete
      ? outcome
      : { isRestored: false, message: `Part of that copy is still damaged. ${outcome.message}` };
  };
}
