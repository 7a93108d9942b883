import { useEffect, useEffectEvent } from 'react';

import { useSpinNavigation } from './useSpinNavigation';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  type CandidateSearchOutcome,
  dismissQuickSpin,
  endCandidateSearch,
  type QuickSpinFailure,
  selectIsSearchingCandidates,
  selectQuickSpinFailure,
  selectQuickSpinRequest,
} from '../../store/slices/quickSpinSlice';
import { createFailedOutcome, fetchCandidatePool } from '../../store/thunks/fetchCandidatePool';
import type { QuickSpinRequest } from '../../utils/wheel/quickSpin';

interface QuickSpin {
  request: QuickSpinRequest;
  failure: QuickSpinFailure | null;
}

/** Runs the search that `startQuickSpin` or `retryQuickSpin` asked for, and spins its pool. */
export function useQuickSpin(): QuickSpin {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { spinWheel } = useSpinNavigation();
  const request = useAppSelector(selectQuickSpinRequest);
  const isSearching = useAppSelector(selectIsSearchingCandidates);

  const endSearch = useEffectEvent((outcome: CandidateSearchOutcome) => {
    dispatch(endCandidateSearch(outcome));
    if (outcome.failure === null) {
      spinWheel('temporary');
    }
  });

  useEffect(() => {
    if (!isSearching) {
      return;
    }
    const search = dispatch(fetchCandidatePool(request));
    search.then(action => {
      if (fetchCandidatePool.fulfilled.match(action)) {
        endSearch(action.payload);
      } else if (!action.meta.aborted) {
        endSearch(createFailedOutcome({ kind: 'searchFailed', cause: 'unavailable' }));
      }
    });
    return () => search.abort();
  }, [dispatch, isSearching, request]);

  useEffect(
    () => navigation.addListener('blur', () => dispatch(dismissQuickSpin())),
    [dispatch, navigation],
  );

  return { request, failure: useAppSelector(selectQuickSpinFailure) };
}
