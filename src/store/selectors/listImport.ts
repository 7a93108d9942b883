import { createSelector } from '@reduxjs/toolkit';

import { type ClassifiedRow, classifyRows, type ReviewRow } from '../../utils/listImport/reviewRow';
import { MAX_ENTRY_COUNT, MAX_LIST_COUNT } from '../../utils/lists/entryList';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import {
  selectCheckedOverrides,
  selectReviewRows,
  selectTargetListName,
} from '../slices/listImportSlice';
import { selectActiveList, selectLists } from '../slices/listsSlice';

interface TargetList {
  /** Null for a list that does not exist yet. */
  id: string | null;
  name: string;
  entries: WheelEntry[];
}

export const selectTargetList = createSelector(
  [selectLists, selectActiveList, selectTargetListName],
  (lists, activeList, name): TargetList =>
    name === null
      ? activeList
      : (lists.find(list => list.name === name) ?? { id: null, name, entries: [] }),
);

/** How many entries fit on the target list, and on it together with every possible new list. */
export const selectImportCapacity = createSelector(
  [selectLists, selectTargetList],
  (lists, targetList) => {
    const targetCapacity = MAX_ENTRY_COUNT - targetList.entries.length;
    const freeListCount = MAX_LIST_COUNT - lists.length - (targetList.id === null ? 1 : 0);
    return { targetCapacity, totalCapacity: targetCapacity + freeListCount * MAX_ENTRY_COUNT };
  },
);

export const selectClassifiedRows = createSelector(
  [selectReviewRows, selectTargetList],
  (rows, targetList) => classifyRows(rows, targetList.entries),
);

export function isRowChecked(
  { row, omissionReason, isAddable }: ClassifiedRow,
  checkedOverrides: Record<number, boolean>,
): boolean {
  return isAddable && (checkedOverrides[row.id] ?? omissionReason === null);
}

export const selectCheckedRows = createSelector(
  [selectClassifiedRows, selectCheckedOverrides],
  (classifiedRows, checkedOverrides) =>
    classifiedRows.filter(item => isRowChecked(item, checkedOverrides)).map(({ row }) => row),
);

function isAnswered({ matchStatus }: ReviewRow): boolean {
  return matchStatus !== 'notRequested' && matchStatus !== 'failed';
}

export const selectRowsToMatch = createSelector([selectCheckedRows], rows =>
  rows.filter(row => !isAnswered(row)),
);

/** When most places bring coordinates, the others are looked up near them, not near the user. */
export const selectHasImportedCoordinates = createSelector([selectReviewRows], rows => {
  const places = rows.map(row => row.place).filter(place => place.nonPlaceKind === null);
  return places.filter(place => place.coordinates).length >= Math.max(1, places.length / 2);
});

/** The checked rows that stay as typed unless the user chooses a restaurant. */
export const selectAmbiguousRows = createSelector([selectCheckedRows], rows =>
  rows.filter(row => row.matchStatus === 'ambiguous'),
);

export const selectMatchCounts = createSelector([selectReviewRows], rows => ({
  foundCount: rows.filter(row => row.restaurant).length,
  answeredCount: rows.filter(isAnswered).length,
}));
