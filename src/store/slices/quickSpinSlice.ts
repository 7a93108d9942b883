import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WheelEntry } from '../../utils/lists/wheelEntry';
import { DEFAULT_FILTERS, type SearchFilters } from '../../utils/search/searchFilters';

interface QuickSpinState {
  entries: WheelEntry[];
  filters: SearchFilters;
}

const initialState: QuickSpinState = { entries: [], filters: DEFAULT_FILTERS };

/** The temporary wheel. It is never stored. */
export const quickSpinSlice = createSlice({
  name: 'quickSpin',
  initialState,
  reducers: {
    setQuickSpin: (_state, { payload }: PayloadAction<QuickSpinState>) => payload,
    removeQuickSpinEntry(state, { payload: entryId }: PayloadAction<string>) {
      state.entries = state.entries.filter(entry => entry.id !== entryId);
    },
  },
  selectors: {
    selectQuickSpinEntries: state => state.entries,
    selectQuickSpinFilters: state => state.filters,
  },
});

export const { setQuickSpin, removeQuickSpinEntry } = quickSpinSlice.actions;
export const { selectQuickSpinEntries, selectQuickSpinFilters } = quickSpinSlice.selectors;
