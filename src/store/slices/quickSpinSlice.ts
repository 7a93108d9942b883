import { DEFAULT_FILTERS, searchFiltersSchema } from '@noshwheel/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FoundEntry } from '../../utils/lists/wheelEntry';
import { areaChoiceSchema } from '../../utils/search/areaChoice';

export const storedQuickSpinSchema = z.object({
  areaChoice: areaChoiceSchema,
  filters: searchFiltersSchema,
});

interface QuickSpinState extends z.infer<typeof storedQuickSpinSchema> {
  /** The temporary wheel. */
  entries: FoundEntry[];
}

const initialState: QuickSpinState = {
  areaChoice: { kind: 'near' },
  filters: { ...DEFAULT_FILTERS, kinds: ['meal'] },
  entries: [],
};

export const quickSpinSlice = createSlice({
  name: 'quickSpin',
  initialState,
  reducers: {
    setQuickSpinEntries(state, { payload: entries }: PayloadAction<FoundEntry[]>) {
      state.entries = entries;
    },
    removeQuickSpinEntry(state, { payload: entryId }: PayloadAction<string>) {
      state.entries = state.entries.filter(entry => entry.id !== entryId);
    },
  },
  selectors: {
    selectQuickSpinEntries: state => state.entries,
    selectQuickSpinFilters: state => state.filters,
  },
});

export const { setQuickSpinEntries, removeQuickSpinEntry } = quickSpinSlice.actions;
export const { selectQuickSpinEntries, selectQuickSpinFilters } = quickSpinSlice.selectors;
