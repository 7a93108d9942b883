import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { chooseNameSearchCenter } from './searchSlice';
import type { ImportedPlace } from '../../utils/listImport/importedPlace';
import { createReviewRow, type ReviewRow } from '../../utils/listImport/reviewRow';
import type { CustomEntryInput } from '../../utils/lists/wheelEntry';
import type { FoundSnapshot } from '../../utils/restaurant/restaurantSnapshot';

/** The places under review. Not persisted. */
interface ListImportState {
  rows: ReviewRow[];
  /** The user's choices by row id. Separate from `rows`, so that a choice classifies no row again. */
  checkedOverrides: Record<number, boolean>;
  /** Of an existing list or of a new one. Null is the active list. */
  targetListName: string | null;
  hasEdits: boolean;
}

const initialState: ListImportState = {
  rows: [],
  checkedOverrides: {},
  targetListName: null,
  hasEdits: false,
};

export const listImportSlice = createSlice({
  name: 'listImport',
  initialState,
  reducers: {
    startReview(_state, { payload: places }: PayloadAction<ImportedPlace[]>) {
      return { ...initialState, rows: places.map(createReviewRow) };
    },
    checkRow(state, { payload }: PayloadAction<{ rowId: number; isChecked: boolean }>) {
      state.checkedOverrides[payload.rowId] = payload.isChecked;
    },
    uncheckAllRows(state) {
      state.checkedOverrides = Object.fromEntries(state.rows.map(row => [row.id, false]));
    },
    resetCheckedRows(state) {
      state.checkedOverrides = {};
    },
    editRow(state, { payload }: PayloadAction<{ rowId: number; input: CustomEntryInput }>) {
      const { rowId, input } = payload;
      const row = state.rows[rowId];
      if (!row) {
        return;
      }
      const hasSameAddress = input.address === row.place.address;
      // As in `updateCustomEntry`, a new address replaces the coordinates.
      const coordinates = hasSameAddress ? row.place.coordinates : null;
      const place = { ...input, coordinates, nonPlaceKind: null };
      const isSamePlace = hasSameAddress && input.name === row.place.name;
      state.rows[rowId] = isSamePlace ? { ...row, place } : createReviewRow(place, rowId);
      state.hasEdits = true;
    },
    receiveMatches(state, { payload: matchedRows }: PayloadAction<ReviewRow[]>) {
      for (const row of matchedRows) {
        state.rows[row.id] = row;
      }
    },
    /** A null `restaurant` keeps the row as typed. */
    chooseRowRestaurant(
      state,
      { payload }: PayloadAction<{ rowId: number; restaurant: FoundSnapshot | null }>,
    ) {
      const row = state.rows[payload.rowId];
      if (row) {
        row.restaurant = payload.restaurant;
        row.matchStatus = payload.restaurant ? 'matched' : 'unmatched';
        state.hasEdits = true;
      }
    },
    chooseTargetList(state, { payload: name }: PayloadAction<string>) {
      state.targetListName = name;
    },
  },
  extraReducers: builder => {
    builder.addCase(chooseNameSearchCenter, state => {
      state.rows = state.rows.map(row =>
        row.restaurant ? row : createReviewRow(row.place, row.id),
      );
    });
  },
  selectors: {
    selectReviewRows: state => state.rows,
    selectCheckedOverrides: state => state.checkedOverrides,
    selectTargetListName: state => state.targetListName,
    selectHasReviewEdits: state => state.hasEdits,
  },
});

export const {
  startReview,
  checkRow,
  uncheckAllRows,
  resetCheckedRows,
  editRow,
  receiveMatches,
  chooseRowRestaurant,
  chooseTargetList,
} = listImportSlice.actions;

export const {
  selectReviewRows,
  selectCheckedOverrides,
  selectTargetListName,
  selectHasReviewEdits,
} = listImportSlice.selectors;
