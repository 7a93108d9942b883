import {
  type CandidatesResponse,
  getUnsupportedFilterNames,
  type SearchFilters,
} from '@noshwheel/contract';
import { createAsyncThunk } from '@reduxjs/toolkit';

import { resolveArea } from './resolveArea';
import { getApiFailure } from '../../api/apiFailure';
import { getCandidates, getSourceInfo } from '../../api/restaurantApi';
import type { Services } from '../../services/Services';
import { formatLocalDateTime } from '../../utils/hours/localTime';
import { createFoundEntry } from '../../utils/lists/wheelEntry';
import { createFoundSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { restrictFilters } from '../../utils/search/searchFilters';
import { getOriginName } from '../../utils/search/searchRequest';
import type { QuickSpinRequest } from '../../utils/wheel/quickSpin';
import { shuffleItems } from '../../utils/wheel/random';
import { selectIsOffline } from '../slices/deviceSlice';
import type { CandidateSearchOutcome, QuickSpinFailure } from '../slices/quickSpinSlice';
import { selectSourceInfo } from '../slices/searchCacheSlice';
import { selectPlannedTime, setPlannedTime } from '../slices/spinsSlice';
import type { AppThunk, RootState } from '../store';

/** With fewer, the user is offered a wider search before the spin. */
const MIN_CANDIDATE_COUNT = 4;

export function createFailedOutcome(failure: QuickSpinFailure): CandidateSearchOutcome {
  return { pool: [], failure, locationFailure: null };
}

/** Waits for `/source` only when `filters` need support that the server can have lost. */
function fetchSupportedFilters(filters: SearchFilters): AppThunk<Promise<SearchFilters>> {
  return async (dispatch, getState) => {
    const sourceQuery = dispatch(getSourceInfo.initiate(undefined, { subscribe: false }));
    const hasOptionalFilters = getUnsupportedFilterNames(filters, []).length > 0;
    if (hasOptionalFilters) {
      await sourceQuery;
    }
    return restrictFilters(filters, selectSourceInfo(getState()));
  };
}

function getPoolFailure(poolSize: number, response: CandidatesResponse): QuickSpinFailure | null {
  if (!response.isAreaCovered) {
    return { kind: 'areaUncovered' };
  }
  return poolSize < MIN_CANDIDATE_COUNT ? { kind: 'tooFewCandidates' } : null;
}

/** Finds the pool of a quick spin with one request, and moves a plan's end to the area's clock. */
export const fetchCandidatePool = createAsyncThunk<
  CandidateSearchOutcome,
  QuickSpinRequest,
  { state: RootState; extra: Services }
>('quickSpin/fetchCandidatePool', async (request, { dispatch, getState, extra, signal }) => {
  // Checked first, so the user does not wait for a position that cannot be used.
  if (selectIsOffline(getState())) {
    return createFailedOutcome({ kind: 'searchFailed', cause: 'offline' });
  }
  const [{ area, locationFailure }, filters] = await Promise.all([
    dispatch(resolveArea(request.areaChoice)),
    dispatch(fetchSupportedFilters(request.filters)),
  ]);
  if (area === null) {
    return createFailedOutcome({ kind: 'locationFailed', cause: locationFailure });
  }
  // React Native's AbortSignal has no `throwIfAborted`.
  if (signal.aborted) {
    throw new Error('signal was aborted before the request');
  }

  const plannedTime = selectPlannedTime(getState(), Date.now());
  const openAt = plannedTime === null ? undefined : formatLocalDateTime(plannedTime);
  const query = dispatch(
    getCandidates.initiate({ area, filters, openAt }, { subscribe: false, forceRefetch: true }),
  );
  signal.addEventListener('abort', () => query.abort());
  const { data: response, isSuccess, error } = await query;
  if (!isSuccess) {
    return createFailedOutcome({
      kind: 'searchFailed',
      cause: getApiFailure(error ?? 'unavailable'),
    });
  }

  if (plannedTime !== null && response.isAreaCovered) {
    dispatch(setPlannedTime(response.openAt));
    if (selectPlannedTime(getState(), Date.now()) === null) {
      return createFailedOutcome({ kind: 'timePassed', plannedTime });
    }
  }

  const originName = getOriginName(area);
  const entries = response.results
    .filter(result => !request.rejectedProviderIds.includes(result.providerId))
    .map(result => createFoundEntry(createFoundSnapshot(result, originName), extra.getRandomBytes));
  return {
    pool: shuffleItems(entries, extra.getRandomBytes),
    failure: getPoolFailure(entries.length, response),
    locationFailure,
  };
});
