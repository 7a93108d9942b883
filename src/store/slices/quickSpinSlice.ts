import { DEFAULT_FILTERS, type SearchFilters } from '@noshwheel/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiFailure } from '../../api/apiFailure';
import type { FoundEntry } from '../../utils/lists/wheelEntry';
import { type AreaChoice, NEAR_ME } from '../../utils/search/areaChoice';
import type { QuickSpinOptions, QuickSpinRequest } from '../../utils/wheel/quickSpin';
import type { LocationFailure } from '../thunks/locateDevice';

/** Why a quick spin needs a decision from the user. */
export type QuickSpinFailure =
  | { kind: 'locationFailed'; cause: LocationFailure }
  | { kind: 'searchFailed'; cause: ApiFailure }
  /** The area's clock is ahead of the device's, and already past `plannedTime`. */
  | { kind: 'timePassed'; plannedTime: string }
  | { kind: 'areaUncovered' | 'tooFewCandidates' | 'poolExhausted' };

export interface CandidateSearchOutcome {
  /** In random order, so its first entries are a uniform sample, also after a removal. */
  pool: FoundEntry[];
  failure: QuickSpinFailure | null;
  /** Why the search used the last known position, if it did. */
  locationFailure: LocationFailure | null;
}

interface QuickSpinState extends QuickSpinOptions, CandidateSearchOutcome {
  request: QuickSpinRequest;
  isSearching: boolean;
}

const DEFAULT_OPTIONS: QuickSpinOptions = {
  areaChoice: NEAR_ME,
  filters: { ...DEFAULT_FILTERS, kinds: ['meal'] },
};

function createRequest({ areaChoice, filters }: QuickSpinOptions): QuickSpinRequest {
  return { areaChoice, filters, rejectedProviderIds: [] };
}

const initialState: QuickSpinState = {
  ...DEFAULT_OPTIONS,
  request: createRequest(DEFAULT_OPTIONS),
  isSearching: false,
  pool: [],
  failure: null,
  locationFailure: null,
};

function beginSearch(state: QuickSpinState, request: QuickSpinRequest): void {
  state.request = request;
  state.isSearching = true;
  state.failure = null;
}

export const quickSpinSlice = createSlice({
  name: 'quickSpin',
  initialState,
  reducers: {
    chooseQuickSpinArea(state, { payload: areaChoice }: PayloadAction<AreaChoice>) {
      state.areaChoice = areaChoice;
    },
    chooseQuickSpinFilters(state, { payload: filters }: PayloadAction<SearchFilters>) {
      state.filters = filters;
    },
    resetQuickSpinOptions(state) {
      Object.assign(state, DEFAULT_OPTIONS);
    },
    startQuickSpin(state) {
      beginSearch(state, createRequest(state));
    },
    /** Searches again with `filters`. The rejected restaurants stay out. */
    retryQuickSpin(state, { payload: filters }: PayloadAction<SearchFilters>) {
      beginSearch(state, { ...state.request, filters });
    },
    /** Cancels the search, or dismisses its failure. */
    dismissQuickSpin(state) {
      state.isSearching = false;
      state.failure = null;
    },
    endCandidateSearch(state, { payload: outcome }: PayloadAction<CandidateSearchOutcome>) {
      Object.assign(state, outcome);
      state.isSearching = false;
    },
    rejectCandidate(state, { payload: entryId }: PayloadAction<string>) {
      const rejectedEntry = state.pool.find(entry => entry.id === entryId);
      if (rejectedEntry) {
        state.request.rejectedProviderIds.push(rejectedEntry.providerId);
        state.pool = state.pool.filter(entry => entry.id !== entryId);
      }
    },
    reportExhaustedPool(state) {
      state.failure = { kind: 'poolExhausted' };
    },
  },
  selectors: {
    selectQuickSpinArea: state => state.areaChoice,
    selectQuickSpinFilters: state => state.filters,
    selectQuickSpinRequest: state => state.request,
    selectIsSearchingCandidates: state => state.isSearching,
    selectQuickSpinFailure: state => state.failure,
    selectQuickSpinLocationFailure: state => state.locationFailure,
    selectCandidatePool: state => state.pool,
  },
});

export const {
  chooseQuickSpinArea,
  chooseQuickSpinFilters,
  resetQuickSpinOptions,
  startQuickSpin,
  retryQuickSpin,
  dismissQuickSpin,
  endCandidateSearch,
  rejectCandidate,
  reportExhaustedPool,
} = quickSpinSlice.actions;

export const {
  selectQuickSpinArea,
  selectQuickSpinFilters,
  selectQuickSpinRequest,
  selectIsSearchingCandidates,
  selectQuickSpinFailure,
  selectQuickSpinLocationFailure,
  selectCandidatePool,
} = quickSpinSlice.selectors;
