import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_FILTERS, type SearchFilters } from '../../utils/searchFilters';
import type { WheelEntry } from '../../utils/wheelEntry';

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
